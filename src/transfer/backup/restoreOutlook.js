import { CURRENCY_SETTING_ID, hasAmount } from '../../records';
import { photoNamesIn } from './backupWriter';
import { isEmptyBatch, planRestore, REVIVABLE_TYPES } from './restorePlan';

const countByType = records =>
  Object.fromEntries(
    REVIVABLE_TYPES.map(type => [
      type,
      records.filter(record => record.type === type && !record.deleted).length,
    ])
  );

const currencyIn = records =>
  records.find(({ type, id }) => type === 'setting' && id === CURRENCY_SETTING_ID)?.currency;

/** Amounts are bare numbers, so merging two currencies relabels one side's. */
const currencyClashOf = (backup, here, batch) => {
  const saved = currencyIn(backup.records);
  const local = currencyIn(here.records);
  const isClash =
    saved && saved !== local && backup.records.some(hasAmount) && here.records.some(hasAmount);
  return isClash ? { saved, local, after: currencyIn(batch.records) ?? local } : undefined;
};

/** The photos to copy: those that the backup has and the device lacks, if a record will name them. */
export const photosToRestore = (backup, here, batch, storedPhotos) =>
  photoNamesIn({
    records: batch.records.concat(here.records),
    conflicts: batch.keptConflicts.concat(here.conflicts),
  }).filter(name => backup.hasPhoto(name) && !storedPhotos.has(name));

/** What the backup holds and what restoring it would do, for her to see first. */
export const outlookOf = (backup, here, storedPhotos) => {
  const { batch, deletedSince } = planRestore(backup, here);
  const photos = photosToRestore(backup, here, batch, storedPhotos).length;
  const localOf = ({ type, id }) => here.find(type, id);
  const isHere = record => localOf(record)?.deleted === false;
  const isMissing = name => !backup.hasPhoto(name) && !storedPhotos.has(name);
  return {
    holds: { ...countByType(backup.records), photos: backup.photoCount },
    added: { ...countByType(batch.records.filter(record => !isHere(record))), photos },
    updated: batch.records.filter(record => isHere(record) && localOf(record).updatedAt > 0).length,
    conflicts: batch.keptConflicts.length,
    deletedSince: countByType(deletedSince),
    missingPhotos: photoNamesIn(backup).filter(isMissing).length,
    currencyClash: currencyClashOf(backup, here, batch),
    changesAnything: !isEmptyBatch(batch) || photos > 0,
  };
};
