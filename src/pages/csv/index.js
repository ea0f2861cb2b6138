export const ImportPage = () => null;
export const useCsvImport = () => () => {};
export const useCsvExport = () => () => {};
