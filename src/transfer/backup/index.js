export { openBackup } from './backupReader';
export { deliverBackup } from './backupWriter';
export * from './restoreOutlook';
export * from './restorePhotos';
export * from './restorePlan';
