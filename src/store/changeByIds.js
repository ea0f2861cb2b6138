import { isPurged } from '../records';
import { selectRecord } from '../selectors';

/** What `change` makes of each of these records. Any that is missing or erased is skipped. */
export const changeByIds = (state, type, ids, change) =>
  ids
    .map(id => selectRecord(state, type, id))
    .filter(record => record && !isPurged(record))
    .map(change);
