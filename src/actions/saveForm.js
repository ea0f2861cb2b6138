import { isPurged } from '../records';
import { selectRecord } from '../selectors';
import { commitForm } from './commitEdits';

export const DROP_DRAFT = { local: { draft: null } };

/**
 * Saves a form `{ id, values, opened }` onto its record as that is now, and drops the draft in the
 * same transaction. `finish(record, state)` gives the records to store, if more is to change.
 */
export const saveForm =
  (type, fields, { id, values, opened }, finish = record => [record]) =>
  (dispatch, getState) => {
    const stored = selectRecord(getState(), type, id);
    const form = { values, opened: stored && !isPurged(stored) ? opened : undefined };
    const build = (state, changes) =>
      finish({ ...selectRecord(state, type, id), ...changes, type, id, deleted: false }, state);
    return dispatch(commitForm(fields, form, build, DROP_DRAFT));
  };
