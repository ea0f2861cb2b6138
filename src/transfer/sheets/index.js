export { AS_NEW, matchIdOf } from './plan/compareRows';
export { decideRows } from './plan/decideRows';
export { fingerprintNewRows, importedRecordsOf } from './plan/importedRecords';
export { moveImportsToIncomingIds } from './memory/movedImports';
export { planImport } from './plan/planImport';
export { MEANINGS } from './questions/meaningsInWords';
export { readSheet } from './read/readSheet';
export { storePictures } from './plan/storePictures';
export { writeCsv } from './export/writeCsv';
