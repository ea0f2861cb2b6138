export * from './changeQueue';
export * from './filePhotos';
export * from './matchPhotos';
export * from './namingSlice';
export * from './preparePhotos';
