import { reconcile } from '../../records';
import { selectConflicts, selectRecord, selectSettledIds } from '../../selectors';
import { inChunks, letScreenDraw } from '../../utilities';

const RECORDS_PER_COMMIT = 400;

/** Of these conflict copies, those that she has neither been shown nor settled. */
const unheardOf = (state, copies) => {
  if (copies.length === 0) return copies;
  const ids = new Set([...selectSettledIds(state), ...selectConflicts(state).map(({ id }) => id)]);
  return copies.filter(({ id }) => !ids.has(id));
};

const unlessEmpty = batch => (Object.values(batch).some(list => list.length > 0) ? batch : null);

/** Short commits with pauses between them, so that a save never waits long for the database. */
export const storeFile = async ({ records, conflicts, settledIds }, store) => {
  await store(state => {
    const settled = new Set(selectSettledIds(state));
    const droppedConflictIds = settledIds.filter(id => !settled.has(id));
    if (droppedConflictIds.length === 0) return null;
    return { droppedConflictIds, local: { settledIds: [...settled, ...droppedConflictIds] } };
  });
  for (const slice of inChunks(records, RECORDS_PER_COMMIT)) {
    await store(state => {
      const batch = reconcile(slice, (type, id) => selectRecord(state, type, id));
      return unlessEmpty({ ...batch, keptConflicts: unheardOf(state, batch.keptConflicts) });
    });
    if (slice.length === RECORDS_PER_COMMIT) await letScreenDraw();
  }
  await store(state => {
    const placed = conflicts.filter(({ record }) => selectRecord(state, record.type, record.id));
    return unlessEmpty({ keptConflicts: unheardOf(state, placed) });
  });
};
