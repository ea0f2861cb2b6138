import { ROUTES } from '../routes';
import { AppraisalFormPage } from './AppraisalFormPage';
import { PhotoViewerPage } from './PhotoViewerPage';
import { PieceFormPage } from './PieceFormPage';
import { PiecePage } from './PiecePage';
import { StatusFormPage } from './StatusFormPage';

export * from './JewelryPage';

export const JEWELRY_PAGES = {
  [ROUTES.piece]: PiecePage,
  [ROUTES.pieceForm]: PieceFormPage,
  [ROUTES.statusForm]: StatusFormPage,
  [ROUTES.appraisalForm]: AppraisalFormPage,
  [ROUTES.photoViewer]: PhotoViewerPage,
};
