export * from './lockout';
export * from './password';
export * from './lockSlice';
export * from './waitUntilUnlocked';
