import { ROUTES } from '../routes';
import { AnniversariesPage } from './AnniversariesPage';
import { KeepsakePage } from './KeepsakePage';
import { PersonPage } from './PersonPage';
import { ShowPage } from './ShowPage';

export * from './GiftsReport';

export const GIFT_PAGES = {
  [ROUTES.person]: PersonPage,
  [ROUTES.anniversaries]: AnniversariesPage,
  [ROUTES.show]: ShowPage,
  [ROUTES.keepsake]: KeepsakePage,
};
