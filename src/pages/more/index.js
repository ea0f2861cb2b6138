export * from './LabelsPage';
export * from './MorePage';
export * from './RecentlyDeletedPage';
