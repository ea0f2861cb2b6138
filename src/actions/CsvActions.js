export const CsvActions = {};
