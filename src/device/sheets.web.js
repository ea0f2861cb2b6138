export const dismissSheets = () => {};
