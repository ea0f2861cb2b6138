import { batchStored, undoFilesHeld } from '../store';

const NONE = [];

/** The files that the latest notice's Undo would put back. */
export const UndoFilesReducer = (state = NONE, action = {}) => {
  if (undoFilesHeld.match(action)) return action.payload;
  return batchStored.match(action) && action.payload.replacesEverything ? NONE : state;
};
