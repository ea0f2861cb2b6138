export * from './finishPage';
export * from './markup';
export * from './plainFileName';
