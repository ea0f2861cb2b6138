import { ROUTES } from '../../routes';
import { AnniversariesPage } from './AnniversariesPage';
import { PersonPage } from './PersonPage';

export * from './GiftsReport';

export const GIFT_PAGES = {
  [ROUTES.person]: PersonPage,
  [ROUTES.anniversaries]: AnniversariesPage,
};
