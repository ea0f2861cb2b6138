export { decideRows } from './decideRows';
export { planImport } from './planImport';
export { readSheet } from './readSheet';
export { storePictures } from './storePictures';
export { writeCsv } from './writeCsv';
