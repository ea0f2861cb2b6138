export const SyncStatusReducer = (state = {}) => state;
