export * from './UserError';
