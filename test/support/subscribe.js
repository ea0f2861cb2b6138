/** Gives a store the right to edit, as the paywall would. */
export const subscribe = async () => {};
