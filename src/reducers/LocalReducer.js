import { batchStored } from '../store';

/** Mirrors the values that belong to this device and never sync. */
export const LocalReducer = (state = {}, action = {}) => {
  if (!batchStored.match(action)) return state;
  const { local, replacesEverything } = action.payload;
  const base = replacesEverything ? {} : state;
  return local ? { ...base, ...local } : base;
};
