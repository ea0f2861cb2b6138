import { shallowEqual, useSelector } from 'react-redux';

import { isPurged } from '../../../records';
import { selectRecord } from '../../../selectors';

/** The pieces with these ids, without any that was erased while the form was open. */
export const usePieces = ids =>
  useSelector(
    state =>
      ids.map(id => selectRecord(state, 'jewelry', id)).filter(piece => piece && !isPurged(piece)),
    shallowEqual
  );
