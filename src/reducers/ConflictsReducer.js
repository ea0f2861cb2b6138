import { batchStored } from '../store';

const NO_CONFLICTS = [];

export const ConflictsReducer = (state = NO_CONFLICTS, action = {}) => {
  if (!batchStored.match(action)) return state;
  const { keptConflicts = [], droppedConflictIds = [], replacesEverything } = action.payload;
  const base = replacesEverything ? NO_CONFLICTS : state;
  if (keptConflicts.length + droppedConflictIds.length === 0) return base;
  const byId = new Map([...base, ...keptConflicts].map(conflict => [conflict.id, conflict]));
  droppedConflictIds.forEach(id => byId.delete(id));
  return [...byId.values()];
};
