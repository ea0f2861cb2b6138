export { openBackup } from './backupReader';
export { deliverBackup } from './backupWriter';
export * from './restorePreview';
export * from './restoreFiles';
export * from './restorePlan';
