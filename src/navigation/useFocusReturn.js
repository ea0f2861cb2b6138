/** A phone's navigator moves the focus between pages by itself. */
export const useFocusReturn = () => undefined;
