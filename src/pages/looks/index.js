import { ROUTES } from '../routes';
import { LookFormPage } from './LookFormPage';
import { LookPage } from './LookPage';
import { LookPiecesPage } from './LookPiecesPage';
import { SomeLooksPage } from './SomeLooksPage';

export * from './LooksPage';
export * from './useWearToday';

export const LOOK_PAGES = {
  [ROUTES.look]: LookPage,
  [ROUTES.lookForm]: LookFormPage,
  [ROUTES.lookPieces]: LookPiecesPage,
  [ROUTES.someLooks]: SomeLooksPage,
};
