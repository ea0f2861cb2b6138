export * from './abandonedFiles';
export * from './cloudAccount';
export * from './photoExchange';
export * from './photoSweep';
export * from './stateFile';
export * from './SyncService';
export * from './syncSlice';
