import { ROUTES } from '../routes';
import { SyncPage } from './SyncPage';

export * from './describeConflict';
export * from './SyncIndicator';

export const SYNC_PAGES = {
  [ROUTES.sync]: SyncPage,
};
