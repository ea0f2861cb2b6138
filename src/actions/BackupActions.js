export const BackupActions = {};
