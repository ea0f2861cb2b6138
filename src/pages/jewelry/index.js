import { ROUTES } from '../routes';
import { JewelryPage } from './JewelryPage';
import { AppraisalFormPage } from './pieceForms/AppraisalFormPage';
import { DatedNoteFormPage } from './pieceForms/DatedNoteFormPage';
import { PhotoViewerPage } from './PhotoViewerPage';
import { PieceFormPage } from './pieceForms/PieceFormPage';
import { PiecePage } from './piece/PiecePage';
import { SetPickerPage } from './pieceForms/SetPickerPage';
import { StatusFormPage } from './pieceForms/StatusFormPage';
import { StayFormPage } from './pieceForms/StayFormPage';

export { JewelryPage };

export const JEWELRY_PAGES = {
  [ROUTES.piece]: PiecePage,
  [ROUTES.pieceList]: JewelryPage,
  [ROUTES.pieceForm]: PieceFormPage,
  [ROUTES.statusForm]: StatusFormPage,
  [ROUTES.appraisalForm]: AppraisalFormPage,
  [ROUTES.datedNoteForm]: DatedNoteFormPage,
  [ROUTES.stayForm]: StayFormPage,
  [ROUTES.setPicker]: SetPickerPage,
  [ROUTES.photoViewer]: PhotoViewerPage,
};
