/** A phone's screen reader and keyboard go by position on screen, so there is nothing to do. */
export const keepRowOrder = () => {};
