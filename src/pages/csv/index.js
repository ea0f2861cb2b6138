import { ROUTES } from '../routes';
import { ImportPage } from './ImportPage';

export * from './SheetRows';
export * from './useCsvImport';

export const IMPORT_PAGES = {
  [ROUTES.importPreview]: ImportPage,
};
