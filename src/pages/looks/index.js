import { ROUTES } from '../routes';
import { DayPage } from './DayPage';
import { FormPiecesPage } from './FormPiecesPage';
import { LookFormPage } from './LookFormPage';
import { LookPage } from './LookPage';
import { LookPiecesPage } from './LookPiecesPage';
import { PackPlansPage } from './PackPlansPage';
import { SomeLooksPage } from './SomeLooksPage';
import { WearAgainPage } from './WearAgainPage';

export * from './LastWornWith';
export * from './LooksPage';
export * from './PieceLooks';
export * from './useWearToday';

export const LOOK_PAGES = {
  [ROUTES.look]: LookPage,
  [ROUTES.lookDay]: DayPage,
  [ROUTES.lookForm]: LookFormPage,
  [ROUTES.lookFormPieces]: FormPiecesPage,
  [ROUTES.lookPieces]: LookPiecesPage,
  [ROUTES.packPlans]: PackPlansPage,
  [ROUTES.someLooks]: SomeLooksPage,
  [ROUTES.wearAgain]: WearAgainPage,
};
