export * from './backButton';
export * from './useBackButton';
