export * from './BackupActions';
export * from './CsvActions';
export * from './EntitlementActions';
export * from './InsuranceReportActions';
export * from './LockActions';
export * from './RecordActions';
export * from './StartupActions';
export * from './SyncActions';
export { batchStored, editRefused } from './commitEdits';
