export * from './AnniversariesPage';
export * from './GiftsReport';
export * from './PersonPage';
