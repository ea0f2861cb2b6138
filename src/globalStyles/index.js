export * from './colors';
export * from './fonts';
export * from './measures';
export * from './themes';
