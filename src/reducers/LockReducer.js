import { lockSlice } from '../authentication';

export const LockReducer = lockSlice.reducer;
