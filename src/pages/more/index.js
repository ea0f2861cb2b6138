import { ROUTES } from '../routes';
import { LabelsPage } from './LabelsPage';
import { RecentlyDeletedPage } from './RecentlyDeletedPage';

export * from './MorePage';

export const MORE_PAGES = {
  [ROUTES.labels]: LabelsPage,
  [ROUTES.recentlyDeleted]: RecentlyDeletedPage,
};
