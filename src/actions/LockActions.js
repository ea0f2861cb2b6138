export const LockActions = {};
