export * from './Root';
