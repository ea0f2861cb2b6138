export * from './entitlement';
export * from './labels';
export * from './lock';
export * from './records';
export * from './sync';
