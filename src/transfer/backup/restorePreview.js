import {
  canBringBack,
  changedCells,
  fileNamesInFields,
  finderOf,
  isKeptWhenDeleted,
  fileNamesOfAll,
  RECORD_TYPES,
  recordKeyOf,
} from '../../records';
import { planRestore } from './restorePlan';

const countByType = (records, types) =>
  Object.fromEntries(
    types.map(type => [
      type,
      records.filter(record => record.type === type && !record.deleted).length,
    ])
  );

const countFiles = (backup, names) => {
  const papers = names.filter(name => backup.folderOfFile(name) === 'papers').length;
  return { photos: names.length - papers, ...(papers > 0 && { papers }) };
};

/** The files to copy: those that the backup has and the device lacks, if a record will name them. */
export const filesToRestore = (backup, here, batch, storedFiles) =>
  fileNamesOfAll(
    batch.records.concat(here.records),
    batch.keptConflicts.concat(here.conflicts)
  ).filter(name => backup.folderOfFile(name) && !storedFiles.has(name));

/** What the backup holds and what restoring it would do, for the user to see first. */
export const previewRestore = (backup, here, storedFiles) => {
  const firstPlan = planRestore(backup, here);
  const { clash } = firstPlan;
  // The same records come in whichever currency the user chooses, so either serves for counting.
  const { batch, addedCopies, offers } = clash
    ? planRestore(backup, here, { currencyAnswer: { currency: clash.here } })
    : firstPlan;
  const files = filesToRestore(backup, here, batch, storedFiles);
  const find = finderOf(here.tables, []);
  const isLiveHere = ({ type, id }) => find(type, id)?.deleted === false;
  // Some records differ only in their stamps.
  const changed = batch.records.filter(record => {
    const local = find(record.type, record.id);
    return !local || changedCells(local, record).length > 0;
  });
  const savedKeys = new Set(backup.records.map(recordKeyOf));
  const isUpdated = record =>
    isLiveHere(record) &&
    find(record.type, record.id).updatedAt > 0 &&
    savedKeys.has(recordKeyOf(record));
  const isMissing = name => !backup.folderOfFile(name) && !storedFiles.has(name);
  return {
    holds: {
      ...countByType(backup.records, RECORD_TYPES.filter(isKeptWhenDeleted)),
      ...countFiles(backup, backup.fileNames),
    },
    added: {
      ...countByType(
        changed.filter(record => !isLiveHere(record)),
        RECORD_TYPES.filter(canBringBack)
      ),
      ...countFiles(backup, files),
    },
    updated: changed.filter(isUpdated).length,
    conflicts: addedCopies.length,
    offers: offers.filter(
      ({ field, row }) => !row || !fileNamesInFields(field.fields, row).some(isMissing)
    ),
    missingFiles: fileNamesOfAll(backup.records, backup.conflicts).filter(isMissing).length,
    clash,
    changesAnything: changed.length + addedCopies.length + files.length > 0,
  };
};
