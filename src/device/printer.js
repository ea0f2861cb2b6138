export const printer = null;
