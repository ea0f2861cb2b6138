import {
  asDeleted,
  cellsOf,
  copiesInNewCurrency,
  copyOfCell,
  isPurged,
  planUndo,
  undoInCurrencyOf,
  undoOf,
} from '../records';
import {
  selectConflicts,
  selectCurrency,
  selectCurrencySetting,
  selectKeptUndo,
  selectRecord,
  selectTables,
} from '../selectors';
import { changeByIds, commitEdits, holdFilesForUndo } from '../store';
import { isSameValue } from '../utilities';

const newId =
  () =>
  (dispatch, getState, { device }) =>
    device.randomId();

const remove = (type, idOrIds) =>
  commitEdits(state => changeByIds(state, type, [].concat(idOrIds), asDeleted));

const undoPlan = (state, undoData) => {
  const { edits, erasures } = planUndo(selectTables(state), undoData);
  return { edits, records: erasures };
};

/** Undoing the restore of a conflict copy makes its value a copy again. */
const copiesOfChosen = changes =>
  changes.flatMap(({ after, copiedCells = [] }) =>
    [...new Set(copiedCells)].map(cell => copyOfCell(after, cell))
  );

/** Undoing a correction of the currency also takes the conflict copies back to the earlier one. */
const copiesInEarlierCurrency = (state, edits) => {
  const [from, to] = [selectCurrency(state), edits.find(edit => edit.currency)?.currency];
  return to ? copiesInNewCurrency(selectConflicts(state), { from, to, isMislabelled: true }) : [];
};

const undo = changes =>
  commitEdits(state => {
    const plan = undoPlan(state, undoOf(changes));
    const copies = [...copiesOfChosen(changes), ...copiesInEarlierCurrency(state, plan.edits)];
    return { ...plan, keptConflicts: copies };
  });

const shownCellsOf = piece =>
  Object.fromEntries(cellsOf({ ...piece, sheetFingerprints: undefined }));

/** A declined change alters only what the piece remembers of its row. */
const isChangeToPiece = ({ before, after }) =>
  after.type === 'jewelry' && !isSameValue(shownCellsOf(before), shownCellsOf(after));

/**
 * Takes back the commit that was made with `keepUndo`, however long ago. Resolves to how many of
 * the pieces that it made are `removed` and `spared`, and how many others are `reverted`.
 */
const undoKept = () => async (dispatch, getState) => {
  const kept = selectKeptUndo(getState()) ?? { steps: [] };
  const changes = await dispatch(
    commitEdits(state => undoPlan(state, undoInCurrencyOf(selectCurrencySetting(state), kept)), {
      local: { keptUndo: null },
    })
  );
  const made = kept.steps.filter(({ type, cells }) => type === 'jewelry' && !cells);
  const removed = made.filter(({ type, id }) => isPurged(selectRecord(getState(), type, id)));
  return {
    removed: removed.length,
    spared: made.length - removed.length,
    reverted: changes.filter(isChangeToPiece).length,
  };
};

export const RecordActions = { holdFilesForUndo, newId, remove, undo, undoKept };
