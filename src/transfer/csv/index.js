export { planImport } from './planImport';
export { readSheet } from './readSheet';
export { writeCsv } from './writeCsv';
