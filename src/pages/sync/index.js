export * from './SyncIndicator';
export * from './SyncPage';
