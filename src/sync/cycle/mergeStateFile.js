import {
  alignCurrencies,
  finderOf,
  isSettled,
  isUndonePiece,
  LABEL_TYPES,
  labelsReturning,
  newConflicts,
  reconcile,
  sparingPiecesInUse,
} from '../../records';
import {
  selectCollection,
  selectConflicts,
  selectCurrencySetting,
  selectRecord,
  selectSettledIds,
  selectTables,
} from '../../selectors';
import { inChunks, isSameValue, letScreenDraw } from '../../utilities';

const USUAL_RECORDS_PER_COMMIT = 400;

/** Each commit makes the screens look at the whole collection, so their number is bounded. */
const MOST_COMMITS = 25;

const unlessEmpty = batch => (Object.values(batch).some(list => list.length > 0) ? batch : null);

const onlyNewCopies = (state, copies, records) =>
  copies.length === 0
    ? copies
    : newConflicts(copies, {
        conflicts: selectConflicts(state),
        settledIds: selectSettledIds(state),
        find: finderOf(selectTables(state), records),
      });

const mergeBatch = (state, incoming, stamp) => {
  const tables = selectTables(state);
  const merged = reconcile(incoming, finderOf(tables));
  const records = sparingPiecesInUse(tables, merged.records, stamp);
  return { records, keptConflicts: onlyNewCopies(state, merged.keptConflicts, records) };
};

const settledBatch = (state, incomingIds) => {
  const known = selectSettledIds(state);
  const settled = new Set([...known, ...incomingIds]);
  if (settled.size === known.length) return null;
  const dropped = selectConflicts(state).filter(copy => isSettled(copy, settled));
  return { droppedConflictIds: dropped.map(({ id }) => id), local: { settledIds: [...settled] } };
};

/**
 * Merges another device's file in short commits with pauses between them, so that a save never
 * waits long. Resolves to `{ clash }`, having stored nothing, if a currency must be chosen first.
 */
export const mergeStateFile = async (file, { store, stamp }) => {
  let aligned;
  await store(state => {
    const setting = selectCurrencySetting(state);
    const isAligned = file.records.some(
      record => record.id === setting.id && isSameValue(record, setting)
    );
    aligned = isAligned
      ? { incoming: file }
      : alignCurrencies(selectCollection(state), file, { stamp: stamp() });
    return aligned.batch && unlessEmpty(aligned.batch);
  });
  if (aligned.clash) return aligned;

  const { records, conflicts, settledIds } = aligned.incoming;
  const labels = records.filter(({ type }) => LABEL_TYPES.includes(type));
  const others = records.filter(({ type }) => type !== 'setting' && !LABEL_TYPES.includes(type));
  const inMergeOrder = [
    ...records.filter(({ type }) => type === 'setting'),
    ...labels.filter(label => !label.deleted),
    ...others.filter(record => !isUndonePiece(record)),
  ];
  await store(state => settledBatch(state, settledIds));
  const size = Math.max(USUAL_RECORDS_PER_COMMIT, Math.ceil(records.length / MOST_COMMITS));
  // Pieces whose import was undone, and then deleted labels, are merged last. Either is kept if a
  // record still names it, which is known only once the other records are stored.
  const slices = [inMergeOrder, others.filter(isUndonePiece)].flatMap(list => inChunks(list, size));
  for (const slice of slices) {
    await store(state => unlessEmpty(mergeBatch(state, slice, stamp())));
    if (slice.length === size) await letScreenDraw();
  }
  const deletedLabels = labels.filter(label => label.deleted);
  await store(state => {
    const batch = mergeBatch(state, deletedLabels, stamp());
    const tables = selectTables(state);
    // Only a label that this file deletes can be named by a piece that is not in the file.
    const pieces =
      deletedLabels.length > 0
        ? tables.jewelry.rows
        : others
            .filter(({ type }) => type === 'jewelry')
            .flatMap(({ type, id }) => selectRecord(state, type, id) ?? []);
    const withPieces = batch.records.concat(pieces);
    const returning = labelsReturning(tables, withPieces, labels, stamp());
    const stored = [...batch.records, ...returning];
    const keptConflicts = [...batch.keptConflicts, ...onlyNewCopies(state, conflicts, stored)];
    return unlessEmpty({ records: stored, keptConflicts });
  });
  return {};
};
