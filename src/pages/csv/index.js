export * from './ImportPage';
export * from './useCsvExport';
export * from './useCsvImport';
