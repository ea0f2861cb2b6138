import {
  alignCurrencies,
  finderOf,
  findInTable,
  isDeletionCopy,
  isImportedCopy,
  isPurged,
  LABEL_TYPES,
  labelsReturning,
  newConflicts,
  reconcile,
  recordKeyOf,
  stampRecord,
  valueOfCell,
  withCopiesChosen,
  withoutDeletion,
} from '../../records';
import { isSameValue, mapInSlices } from '../../utilities';
import { moveImportsToIncomingIds } from '../sheets';
import { acceptOffers, offersOf } from './restoreOffers';

/** In an app without pieces, the backup replaces the untouched built-in categories and currency. */
const defaultsReplaced = (backup, { tables }) => {
  if (tables.jewelry.rows.length > 0) return [];
  return backup.records.filter(saved => {
    const local = findInTable(tables[saved.type], saved.id);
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

/** The records that a restore will store so far, and a `find` that sees them over the stored ones. */
const createPlannedRecords = tables => {
  const planned = new Map();
  return {
    add: records => records.forEach(record => planned.set(recordKeyOf(record), record)),
    list: () => [...planned.values()],
    find: (type, id) => planned.get(recordKeyOf({ type, id })) ?? findInTable(tables[type], id),
  };
};

/** Merges the backup's records into the plan, and gives the conflict copies that this makes. */
const mergeInto = (planned, records) => {
  // Labels go first, as pieces are compared by the names of theirs.
  const isLabel = ({ type }) => LABEL_TYPES.includes(type);
  const ordered = records.filter(isLabel).concat(records.filter(record => !isLabel(record)));
  return mapInSlices(ordered, slice => {
    const merged = reconcile(withoutDeletions(slice, planned.find), planned.find);
    planned.add(merged.records);
    return merged.keptConflicts;
  });
};

/** Whether the copy holds a value that came here from a spreadsheet, and that the backup replaces. */
const isDisplacedImport = (copy, findOwn) => {
  const local = isImportedCopy(copy) && findOwn(copy.record.type, copy.record.id);
  return !!local && isSameValue(valueOfCell(local, copy.cell), valueOfCell(copy.record, copy.cell));
};

/**
 * Plans a restore, which merges field by field as sync does. `here` is this device's
 * `{ tables, records, conflicts, settledIds, stamp }`. Resolves to:
 * - `batch`, to store, and `answeredCopies`, to settle with it;
 * - `offers` of what was deleted or cleared since, of which `bringBack` lists the keys accepted;
 * - `displacedImports`, the values from a spreadsheet that differ in the backup. No stamp says which is
 *   newer, so they stay as conflict copies unless `newerSide` is `sheet` or `backup`;
 * - `addedCopies`, the other conflict copies;
 * - `find` for the merged records, and `findOwn` for this device's, under the ids that the backup has.
 *
 * If the backup is in another currency and the user has to say what that means, it resolves to
 * `{ clash }` alone until it is called with a `currencyAnswer`.
 */
export const planRestore = async (backup, here, choices = {}) => {
  const { bringBack = [], currencyAnswer, newerSide } = choices;
  const { tables, stamp } = here;
  const defaults = defaultsReplaced(backup, here);
  const findReplaced = finderOf(tables, defaults);
  const ownSide =
    defaults.length > 0
      ? { ...here, records: here.records.map(({ type, id }) => findReplaced(type, id)) }
      : here;
  const aligned = alignCurrencies(ownSide, backup, { stamp, answer: currencyAnswer });
  if (aligned.clash) return { clash: aligned.clash };
  const saved = aligned.incoming;

  const planned = createPlannedRecords(tables);
  const { find } = planned;
  const undeleteLabels = () =>
    planned.add(labelsReturning(tables, planned.list(), saved.records, stamp));
  planned.add(defaults.concat(aligned.batch.records));
  const moved = await moveImportsToIncomingIds(saved.records, { tables, find, stamp });
  const findOwn = finderOf(tables, moved);
  planned.add(moved);
  const madeCopies = await mergeInto(planned, saved.records);
  undeleteLabels();

  const collection = { records: here.records, find, stamp };
  const offers = await mapInSlices(saved.records, slice =>
    slice.flatMap(record => offersOf(record, collection))
  );
  const keys = new Set(bringBack);
  const accepted = offers.filter(({ key }) => keys.has(key));
  if (accepted.length > 0) {
    planned.add(acceptOffers(accepted, saved.records, collection));
    undeleteLabels();
  }

  const distinct = new Map([...saved.conflicts, ...madeCopies].map(copy => [copy.id, copy]));
  const copies = newConflicts([...distinct.values()], { ...here, find });
  const displaced = new Set(copies.filter(copy => isDisplacedImport(copy, findOwn)));
  if (newerSide === 'sheet') {
    const chosen = withCopiesChosen([...displaced], find);
    planned.add(chosen.map(record => stampRecord(record, find(record.type, record.id), stamp)));
  }
  // Bringing a record back also answers the question of whether its deletion was meant.
  const isAnswered = copy =>
    displaced.has(copy) ? !!newerSide : isDeletionCopy(copy) && keys.has(recordKeyOf(copy.record));
  const kept = copies.filter(copy => !isAnswered(copy));
  return {
    batch: { records: planned.list(), keptConflicts: [...aligned.batch.keptConflicts, ...kept] },
    answeredCopies: [...copies, ...here.conflicts].filter(isAnswered),
    addedCopies: kept.filter(copy => !displaced.has(copy)),
    displacedImports: [...displaced],
    offers,
    find,
    findOwn,
  };
};

export const isEmptyBatch = batch => batch.records.length + batch.keptConflicts.length === 0;
