import { ROUTES } from '../routes';
import { DamagePage } from './DamagePage';
import { RestorePage } from './RestorePage';

export * from './MakeBackupRow';
export * from './BackupRows';
export { useBackupChooser } from './useBackupChooser';

export const BACKUP_PAGES = {
  [ROUTES.damage]: DamagePage,
  [ROUTES.restore]: RestorePage,
};
