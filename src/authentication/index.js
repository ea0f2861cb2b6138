export * from './lockout';
export * from './password';
export * from './lockSlice';
