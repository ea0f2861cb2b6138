export { readMarkupTables, readWorkbook } from './readWorkbook';
