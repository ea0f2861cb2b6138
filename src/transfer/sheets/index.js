export { decideRows } from './plan/decideRows';
export { planImport } from './plan/planImport';
export { readSheet } from './read/readSheet';
export { storePictures } from './plan/storePictures';
export { writeCsv } from './export/writeCsv';
