export const LockReducer = (state = {}) => state;
