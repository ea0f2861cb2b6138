import {
  alignCurrencies,
  finderOf,
  isPurged,
  labelsReturning,
  newConflicts,
  reconcile,
  recordKeyOf,
  withoutDeletion,
} from '../../records';
import { isSameValue } from '../../utilities';
import { acceptOffers, findOffers } from './restoreOffers';

const lastOfEach = (items, keyOf) => [...new Map(items.map(item => [keyOf(item), item])).values()];

/** In an app without pieces, the backup replaces the untouched built-in categories and currency. */
const defaultsReplaced = (backup, { tables }) => {
  if (tables.jewelry.rows.length > 0) return [];
  const find = finderOf(tables, []);
  return backup.records.filter(saved => {
    const local = find(saved.type, saved.id);
    return local?.updatedAt === 0 && !isSameValue(saved, local);
  });
};

/** The backup's records, changed so that merging them deletes or erases nothing on this device. */
const withoutDeletions = (records, find) =>
  records.flatMap(saved => {
    const local = find(saved.type, saved.id);
    if (!local) return saved;
    if (local.deleted && saved.deleted) return [];
    return isPurged(local) ? saved : withoutDeletion(saved, local);
  });

/**
 * Plans a restore, which merges field by field as sync does. `here` is this device's
 * `{ tables, records, conflicts, settledIds, stamp }`.
 *
 * Gives the `batch` to store and the `offers` of what was deleted since, of which `bringBack` lists
 * the keys that the user accepts. If the backup is in another currency and the user has to say what
 * that means, it gives only `{ clash }` until it is called with a `currencyAnswer`.
 */
export const planRestore = (backup, here, { bringBack = [], currencyAnswer } = {}) => {
  const { tables, stamp } = here;
  const records = defaultsReplaced(backup, here);
  const findReplaced = finderOf(tables, records);
  const ownSide = { ...here, records: here.records.map(({ type, id }) => findReplaced(type, id)) };
  const aligned = alignCurrencies(ownSide, backup, { stamp, answer: currencyAnswer });
  if (aligned.clash) return { clash: aligned.clash };
  const saved = aligned.incoming;

  const steps = [records, aligned.batch.records];
  const recordsSoFar = () => lastOfEach(steps.flat(), recordKeyOf);
  const finderSoFar = () => finderOf(tables, recordsSoFar());

  const findAligned = finderSoFar();
  const merged = reconcile(withoutDeletions(saved.records, findAligned), findAligned);
  steps.push(merged.records);
  steps.push(labelsReturning(tables, recordsSoFar(), saved.records, stamp));

  const collection = { records: here.records, find: finderSoFar(), stamp };
  const offers = findOffers(saved.records, collection);
  const keys = new Set(bringBack);
  const accepted = offers.filter(({ key }) => keys.has(key));
  if (accepted.length > 0) {
    steps.push(acceptOffers(accepted, saved.records, collection));
    steps.push(labelsReturning(tables, recordsSoFar(), saved.records, stamp));
  }

  const copies = lastOfEach([...saved.conflicts, ...merged.keptConflicts], ({ id }) => id);
  const addedCopies = newConflicts(copies, { ...here, find: finderSoFar() });
  return {
    batch: {
      records: recordsSoFar(),
      keptConflicts: [...aligned.batch.keptConflicts, ...addedCopies],
    },
    addedCopies,
    offers,
  };
};

export const isEmptyBatch = batch => batch.records.length + batch.keptConflicts.length === 0;
