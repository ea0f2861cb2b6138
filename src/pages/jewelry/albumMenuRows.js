import { translate } from '../../localization';
import { ROUTES } from '../routes';

const ROWS = [
  { labelKey: 'gifts:show.title', icon: 'play-outline', route: ROUTES.slideshow },
  {
    labelKey: 'keepsake:make.album',
    icon: 'book-open-page-variant-outline',
    route: ROUTES.keepsake,
  },
];

/** The menu rows that show these pieces, or print them, with their stories. */
export const albumMenuRows = (navigation, pieceIds) =>
  (pieceIds.length > 0 ? ROWS : []).map(({ labelKey, icon, route }) => ({
    label: translate(labelKey),
    icon,
    onPress: () => navigation.navigate(route, { source: { pieceIds } }),
  }));
