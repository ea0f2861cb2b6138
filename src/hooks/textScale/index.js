export * from './useTextScale';
