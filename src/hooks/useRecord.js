import { useSelector } from 'react-redux';

import { selectRecord } from '../selectors';

export const useRecord = (type, id) => useSelector(state => selectRecord(state, type, id));
