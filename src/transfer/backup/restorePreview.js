import {
  canBringBack,
  changedCells,
  CURRENCY_SETTING_ID,
  currencyChangeFrom,
  fileNamesInFields,
  fileNamesOf,
  fileNamesOfAll,
  hasAmount,
  hasNamesakeAmong,
  isKeptWhenDeleted,
  LABEL_TYPES,
  RECORD_TYPES,
  recordKeyOf,
} from '../../records';
import { forEachSlice, groupInto, mapInSlices, memoizeByValue } from '../../utilities';
import { planRestore } from './restorePlan';

const countByType = (records, types) => {
  const live = groupInto(records, ({ type, deleted }) => !deleted && type);
  return Object.fromEntries(types.map(type => [type, live.get(type)?.length ?? 0]));
};

/** Labels of one name act as one, so a second adds nothing that the user would see. */
const hasNamesakeIn = (tables, record) =>
  LABEL_TYPES.includes(record.type) &&
  !record.deleted &&
  hasNamesakeAmong(tables[record.type].rows, record);

const countFiles = (backup, names) => {
  const papers = names.filter(name => backup.folderOfFile(name) === 'papers').length;
  return { photos: names.length - papers, ...(papers > 0 && { papers }) };
};

/** The backup's waiting photos that are to wait again: those neither filed nor in the queue here. */
export const photosToQueue = (backup, here, batch, storedFiles) => {
  if (backup.waitingPhotos.length === 0) return [];
  // A piece that was undone in the queue is deleted, and names a photo that waits again.
  const undone = new Set(backup.records.filter(({ deleted }) => deleted).map(recordKeyOf));
  const counts = record => !record.deleted || !undone.has(recordKeyOf(record));
  const filed = new Set(fileNamesOfAll(batch.records.concat(here.records).filter(counts), []));
  const queued = new Set(here.photoQueue.photos.flatMap(({ id, fileName }) => [id, fileName]));
  return backup.waitingPhotos.filter(
    ({ id, fileName }) =>
      !filed.has(fileName) &&
      !queued.has(id) &&
      !queued.has(fileName) &&
      (backup.folderOfFile(fileName) || storedFiles.has(fileName))
  );
};

/** The files to copy: those that the backup has and the device lacks, if anything will name them. */
export const filesToRestore = (backup, here, batch, storedFiles) => {
  const waiting = photosToQueue(backup, here, batch, storedFiles).map(photo => photo.fileName);
  const named = fileNamesOfAll(
    batch.records.concat(here.records),
    batch.keptConflicts.concat(here.conflicts)
  );
  return [...new Set([...named, ...waiting])].filter(
    name => backup.folderOfFile(name) && !storedFiles.has(name)
  );
};

/** What the backup holds and what restoring it would do, for the user to see first. */
export const previewRestore = async (backup, here, storedFiles) => {
  const firstPlan = await planRestore(backup, here);
  const { clash } = firstPlan;
  // The same records come in whichever currency the user chooses, so either serves for counting.
  const {
    batch,
    addedCopies,
    displacedImports,
    offers,
    find: findMerged,
    findOwn: find,
  } = clash
    ? await planRestore(backup, here, { currencyAnswer: { currency: clash.here } })
    : firstPlan;
  // Each record's answer is remembered, so the questions below take no long task.
  await forEachSlice(backup.records, slice => slice.forEach(record => fileNamesOf(record)));
  const files = filesToRestore(backup, here, batch, storedFiles);
  const waitingPhotos = photosToQueue(backup, here, batch, storedFiles).length;
  const isLiveHere = ({ type, id }) => find(type, id)?.deleted === false;
  // Some records differ only in their stamps.
  const changed = await mapInSlices(batch.records, slice =>
    slice.filter(record => {
      const local = find(record.type, record.id);
      return !local || changedCells(local, record).length > 0;
    })
  );
  const added = await mapInSlices(changed, slice =>
    slice.filter(record => !isLiveHere(record) && !hasNamesakeIn(here.tables, record))
  );
  const savedKeys = memoizeByValue(() => new Set(backup.records.map(recordKeyOf)));
  const isUpdated = record =>
    record.type !== 'setting' &&
    isLiveHere(record) &&
    find(record.type, record.id).updatedAt > 0 &&
    savedKeys().has(recordKeyOf(record));
  const [before, after] = [find, findMerged].map(each => each('setting', CURRENCY_SETTING_ID));
  const isMissing = name => !backup.folderOfFile(name) && !storedFiles.has(name);
  return {
    holds: {
      ...countByType(backup.records, RECORD_TYPES.filter(isKeptWhenDeleted)),
      ...countFiles(backup, backup.fileNames),
    },
    added: {
      ...countByType(added, RECORD_TYPES.filter(canBringBack)),
      ...countFiles(backup, files),
      ...(waitingPhotos > 0 && { waitingPhotos }),
    },
    updated: changed.filter(isUpdated).length,
    conflicts: addedCopies.length,
    offers: offers.filter(
      ({ field, row }) => !row || !fileNamesInFields(field.fields, row).some(isMissing)
    ),
    missingFiles: fileNamesOfAll(backup.records, backup.conflicts).filter(isMissing).length,
    clash,
    currencyChange:
      before.currency === after.currency
        ? undefined
        : {
            ...currencyChangeFrom(before.currency, after),
            hasAmounts: here.records.some(hasAmount),
          },
    displacedImports,
    findMerged: displacedImports.length > 0 ? findMerged : undefined,
    changesAnything: changed.length + batch.keptConflicts.length + files.length + waitingPhotos > 0,
  };
};
