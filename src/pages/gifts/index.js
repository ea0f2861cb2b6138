import { ROUTES } from '../routes';
import { AnniversariesPage } from './AnniversariesPage';
import { KeepsakePage } from './KeepsakePage';
import { PersonPage } from './PersonPage';
import { SlideshowPage } from './SlideshowPage';

export * from './GiftsReport';

export const GIFT_PAGES = {
  [ROUTES.person]: PersonPage,
  [ROUTES.anniversaries]: AnniversariesPage,
  [ROUTES.slideshow]: SlideshowPage,
  [ROUTES.keepsake]: KeepsakePage,
};
