import { ROUTES } from '../routes';
import { SyncPage } from './SyncPage';

export * from './SyncIndicator';

export const SYNC_PAGES = {
  [ROUTES.sync]: SyncPage,
};
