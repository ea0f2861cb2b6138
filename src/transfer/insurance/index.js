export * from './reportDocument';
export * from './reportSummary';
