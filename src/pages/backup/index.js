export * from './BackupRows';
export * from './RestorePage';
