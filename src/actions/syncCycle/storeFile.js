import {
  alignCurrencies,
  finderOf,
  isSettled,
  LABEL_TYPES,
  labelsReturning,
  newConflicts,
  reconcile,
} from '../../records';
import { selectCollection, selectConflicts, selectSettledIds, selectTables } from '../../selectors';
import { inChunks, letScreenDraw } from '../../utilities';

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

const mergeBatch = (state, incoming) => {
  const { records, keptConflicts } = reconcile(incoming, finderOf(selectTables(state)));
  return { records, keptConflicts: onlyNewCopies(state, keptConflicts, records) };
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
 * waits long. Resolves to `{ clash }`, having stored nothing, if she must first choose a currency.
 */
export const storeFile = async (file, { store, stamp }) => {
  let aligned;
  await store(state => {
    aligned = alignCurrencies(selectCollection(state), file, { stamp: stamp() });
    return aligned.batch && unlessEmpty(aligned.batch);
  });
  if (aligned.clash) return aligned;

  const { records, conflicts, settledIds } = aligned.incoming;
  const labels = records.filter(({ type }) => LABEL_TYPES.includes(type));
  const inMergeOrder = [
    ...records.filter(({ type }) => type === 'setting'),
    ...labels.filter(label => !label.deleted),
    ...records.filter(({ type }) => type !== 'setting' && !LABEL_TYPES.includes(type)),
  ];
  await store(state => settledBatch(state, settledIds));
  const size = Math.max(USUAL_RECORDS_PER_COMMIT, Math.ceil(records.length / MOST_COMMITS));
  for (const slice of inChunks(inMergeOrder, size)) {
    await store(state => unlessEmpty(mergeBatch(state, slice)));
    if (slice.length === size) await letScreenDraw();
  }
  // Labels are deleted last, when it is known whether a piece still names them.
  await store(state => {
    const batch = mergeBatch(
      state,
      labels.filter(label => label.deleted)
    );
    const tables = selectTables(state);
    const withPieces = batch.records.concat(tables.jewelry.rows);
    const returning = labelsReturning(tables, withPieces, labels, stamp());
    const stored = [...batch.records, ...returning];
    const keptConflicts = [...batch.keptConflicts, ...onlyNewCopies(state, conflicts, stored)];
    return unlessEmpty({ records: stored, keptConflicts });
  });
  return {};
};
