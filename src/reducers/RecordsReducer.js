import { batchStored, EMPTY_TABLES } from '../store';

/** Mirrors the records table. Written by hand, as Immer is several times slower at this size. */
export const RecordsReducer = (state = EMPTY_TABLES, action = {}) =>
  batchStored.match(action) ? action.payload.tables : state;
