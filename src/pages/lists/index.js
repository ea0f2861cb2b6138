import { ROUTES } from '../routes';
import { TravelPickerPage } from './TravelPickerPage';
import { WishFormPage } from './WishFormPage';

export * from './ListsPage';

export const LIST_PAGES = {
  [ROUTES.travelPicker]: TravelPickerPage,
  [ROUTES.wishForm]: WishFormPage,
};
