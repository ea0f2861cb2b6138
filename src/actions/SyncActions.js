export const SyncActions = {};
