export * from './reportDocument';
export * from './reportSummary';
export * from './reportPieces';
