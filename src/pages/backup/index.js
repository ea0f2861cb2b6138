import { ROUTES } from '../routes';
import { RestorePage } from './RestorePage';

export * from './BackupRows';

export const BACKUP_PAGES = {
  [ROUTES.restore]: RestorePage,
};
