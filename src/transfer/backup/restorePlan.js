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

/** A new profile's built-in categories and currency are not her work, so the backup's replace them. */
const defaultsReplaced = (backup, { tables }) => {
  if (tables.jewelry.rows.length > 0) return [];
  const find = finderOf(tables, []);
  return backup.records.filter(saved => {
    const local = find(saved.type, saved.id);
    return local?.updatedAt === 0 && !isSameValue(saved, local);
  });
};

/** The backup's records as they may be merged: none deletes or erases a record that is here. */
const withoutDeletions = (records, find) =>
  records.flatMap(saved => {
    const local = find(saved.type, saved.id);
    if (!local) return saved;
    if (local.deleted && saved.deleted) return [];
    return isPurged(local) ? saved : withoutDeletion(saved, local);
  });

/**
 * Plans a restore, which merges field by field as sync does. `here` is
 * `{ tables, records, conflicts, settledIds, stamp }`.
 *
 * Gives the `batch` to store and the `offers` of what was deleted since, of which `bringBack` lists
 * the keys that she accepts. Gives only `{ clash }` while two currencies need her `currencyAnswer`.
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
