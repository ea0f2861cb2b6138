export * from './DialogHost';
export * from './Notices';
