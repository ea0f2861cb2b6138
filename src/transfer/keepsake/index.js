export * from './keepsakeDocument';
