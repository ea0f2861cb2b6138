import { asDeleted, revertChange } from '../records';
import { selectRecord } from '../selectors';
import { commitEdits } from './commitEdits';

const newId =
  () =>
  (dispatch, getState, { device }) =>
    device.randomId();

const remove = (type, id) => commitEdits(state => [asDeleted(selectRecord(state, type, id))]);

const undo = changes =>
  commitEdits(state =>
    changes.flatMap(change => {
      const current = selectRecord(state, change.after.type, change.after.id);
      return current ? revertChange(current, change) : [];
    })
  );

export const RecordActions = { newId, remove, undo };
