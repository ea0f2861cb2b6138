import { batchStored } from '../actions';

/** Mirrors the values that belong to this device and never sync. */
export const LocalReducer = (state = {}, action = {}) => {
  if (!batchStored.match(action)) return state;
  const { local, isWipe } = action.payload;
  const base = isWipe ? {} : state;
  return local ? { ...base, ...local } : base;
};
