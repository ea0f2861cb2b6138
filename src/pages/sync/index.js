export const SyncPage = () => null;
export const SyncIndicator = () => null;
