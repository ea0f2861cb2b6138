export { planImport } from './planImport';
export { readSheet, sheetOfRows } from './readSheet';
export { writeCsv } from './writeCsv';
