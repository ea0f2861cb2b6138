export * from './changeQueue';
export * from './filePhotos';
export * from './preparePhotos';
