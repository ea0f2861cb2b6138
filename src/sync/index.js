export * from './cloudAccount';
export * from './cycle/runCycle';
export * from './stateFile';
export * from './syncSlice';
