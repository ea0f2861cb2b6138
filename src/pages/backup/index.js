export const BackupRows = () => null;
export const RestorePage = () => null;
