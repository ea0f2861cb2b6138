import { ROUTES } from '../routes';
import { DayPage } from './log/DayPage';
import { FormPiecesPage } from './form/FormPiecesPage';
import { LookFormPage } from './form/LookFormPage';
import { LookPage } from './LookPage';
import { LookPiecesPage } from './form/LookPiecesPage';
import { PackPlansPage } from './plans/PackPlansPage';
import { SomeLooksPage } from './log/SomeLooksPage';
import { OtherDaysPage } from './wear/OtherDaysPage';

export * from './LastWornWith';
export * from './LooksPage';
export * from './PieceLooks';
export * from './wear/useWearToday';

export const LOOK_PAGES = {
  [ROUTES.look]: LookPage,
  [ROUTES.lookDay]: DayPage,
  [ROUTES.lookForm]: LookFormPage,
  [ROUTES.lookFormPieces]: FormPiecesPage,
  [ROUTES.lookPieces]: LookPiecesPage,
  [ROUTES.packPlans]: PackPlansPage,
  [ROUTES.someLooks]: SomeLooksPage,
  [ROUTES.wearAgain]: OtherDaysPage,
};
