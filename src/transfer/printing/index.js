export * from './finishPage';
export * from './markup';
