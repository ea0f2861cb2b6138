import { ROUTES } from '../routes';
import { TravelPickerPage } from './TravelPickerPage';
import { WishFormPage } from './WishFormPage';
import { WishPage } from './WishPage';

export * from './ListsPage';

export const LIST_PAGES = {
  [ROUTES.travelPicker]: TravelPickerPage,
  [ROUTES.wish]: WishPage,
  [ROUTES.wishForm]: WishFormPage,
};
