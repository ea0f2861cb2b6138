export * from './LookFormPage';
export * from './LookPage';
export * from './LookPiecesPage';
export * from './LooksPage';
export * from './SomeLooksPage';
export * from './useWearToday';
