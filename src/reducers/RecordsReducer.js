import { EMPTY_TABLE, putInTables, RECORD_TYPES } from '../records';
import { batchStored } from '../store';

const NO_RECORDS = Object.fromEntries(RECORD_TYPES.map(type => [type, EMPTY_TABLE]));

/** Mirrors the records table. Written by hand, as Immer is several times slower at this size. */
export const RecordsReducer = (state = NO_RECORDS, action = {}) => {
  if (!batchStored.match(action)) return state;
  const { records = [], replacesEverything } = action.payload;
  const base = replacesEverything ? NO_RECORDS : state;
  return records.length > 0 ? putInTables(base, records) : base;
};
