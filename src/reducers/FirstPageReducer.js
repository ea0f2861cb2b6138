import { batchStored } from '../store';

/** The note of the first page while the store holds no more than that, and otherwise null. */
export const FirstPageReducer = (state = null, action = {}) =>
  batchStored.match(action) && action.payload.replacesEverything
    ? (action.payload.firstPage ?? null)
    : state;
