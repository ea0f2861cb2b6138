export * from './reportDocument';
export * from './reportPhotos';
export * from './reportSummary';
