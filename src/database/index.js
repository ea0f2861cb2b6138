export * from './migrations';
export * from './openStorage';
