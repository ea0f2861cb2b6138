import { isPurged } from '../records';
import { selectRecord } from '../selectors';

/** What `change` makes of each of these pieces, passing over any that has been erased. */
export const changePieces = (state, ids, change) =>
  ids
    .map(id => selectRecord(state, 'jewelry', id))
    .filter(piece => piece && !isPurged(piece))
    .map(change);
