import { finderOf, recordKeyOf, withCopiesChosen } from '../records';
import { selectTables } from '../selectors';
import { commitEdits, settlingBatch, storeBatch } from '../store';
import { groupInto } from '../utilities';

/** Keeps the values that are in use, and drops these copies on every device. */
const dismiss = copies => storeBatch(state => settlingBatch(state, copies));

/** Writes the copies' values as an ordinary edit. Resolves to the changes for Undo. */
const restore = copies => async dispatch => {
  const changes = await dispatch(
    commitEdits(state => ({
      edits: withCopiesChosen(copies, finderOf(selectTables(state))),
      ...settlingBatch(state, copies),
    }))
  );
  const byRecord = groupInto(copies, ({ record }) => recordKeyOf(record));
  return changes.map(change => ({
    ...change,
    copiedCells: byRecord.get(recordKeyOf(change.after))?.map(({ cell }) => cell),
  }));
};

export const ConflictActions = { dismiss, restore };
