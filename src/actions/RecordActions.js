import { asDeleted, copyOfCell, isPurged, planUndo, undoInCurrencyOf, undoOf } from '../records';
import { selectCurrencySetting, selectKeptUndo, selectRecord, selectTables } from '../selectors';
import { commitEdits, commitPlan } from './commitEdits';
import { storeLocal } from './storeBatch';

const newId =
  () =>
  (dispatch, getState, { device }) =>
    device.randomId();

const changeEach = (type, ids, change) =>
  commitEdits(state =>
    ids
      .map(id => selectRecord(state, type, id))
      .filter(record => record && !isPurged(record))
      .map(change)
  );

const remove = (type, idOrIds) => changeEach(type, [].concat(idOrIds), asDeleted);

/** Takes records out of Recently deleted. */
const bringBack = (type, ids) => changeEach(type, ids, record => ({ ...record, deleted: false }));

const undoPlan = (state, undoData) => {
  const { edits, erasures } = planUndo(selectTables(state), undoData);
  return { edits, records: erasures };
};

/** A value that she took from a conflict copy becomes a copy again. */
const copiesFor = changes =>
  changes.flatMap(({ after, copiedCell }) => (copiedCell ? copyOfCell(after, copiedCell) : []));

const undo = changes =>
  commitPlan(state => ({ ...undoPlan(state, undoOf(changes)), keptConflicts: copiesFor(changes) }));

/**
 * Takes back the commit that was made with `keepUndo`, however long ago. Resolves to how many of
 * the pieces that it made are `removed` and `spared`, and how many others are `reverted`.
 */
const undoKept = () => async (dispatch, getState) => {
  const kept = selectKeptUndo(getState()) ?? { steps: [] };
  const changes = await dispatch(
    commitPlan(state => undoPlan(state, undoInCurrencyOf(selectCurrencySetting(state), kept)), {
      local: { keptUndo: null },
    })
  );
  const made = kept.steps.filter(({ type, cells }) => type === 'jewelry' && !cells);
  const removed = made.filter(({ type, id }) => isPurged(selectRecord(getState(), type, id)));
  return {
    removed: removed.length,
    spared: made.length - removed.length,
    reverted: changes.filter(({ after }) => after.type === 'jewelry').length,
  };
};

const forgetKeptUndo = () => storeLocal({ keptUndo: null });

export const RecordActions = { newId, remove, bringBack, undo, undoKept, forgetKeptUndo };
