import { batchStored } from '../store';
import { syncSlice } from '../sync';

const isChange = ({ records, keptConflicts, droppedConflictIds }) =>
  [records, keptConflicts, droppedConflictIds].some(list => list?.length > 0);

/** The sync slice, which also counts each stored change. */
export const SyncStatusReducer = (previous, action) => {
  const state = syncSlice.reducer(previous, action);
  if (!batchStored.match(action)) return state;
  if (action.payload.replacesEverything)
    return { ...state, report: { provider: state.report.provider } };
  return isChange(action.payload) ? { ...state, changeCount: state.changeCount + 1 } : state;
};
