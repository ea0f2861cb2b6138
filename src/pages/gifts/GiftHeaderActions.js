import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { IconAction, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { SearchAction } from '../shared';
import { useAlbumActions } from './useAlbumActions';
import { useGiftYearFilter } from './useGiftYearFilter';

/** Search, the slideshow and the menu. The "Meant for" side has no slideshow or text to share. */
export const GiftHeaderActions = ({ report }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { view, isDated, isSearching, showsValues, change } = report;
  const { show, makeKeepsake, shareText } = useAlbumActions(view);
  const yearFilter = useGiftYearFilter(report);
  const hasGifts = report.gifts.length > 0;
  const isShowable = hasGifts && view.side !== 'meant';

  const openMenu = () =>
    menu(t(`sides.${view.side}`), [
      hasGifts && {
        label: t(`keepsake:make.${isShowable ? 'album' : 'wishes'}`),
        icon: 'book-open-page-variant-outline',
        onPress: makeKeepsake,
      },
      isShowable && { label: t('common:share'), icon: 'share-variant-outline', onPress: shareText },
      isDated && { label: t('menu.year'), icon: 'calendar-outline', onPress: yearFilter.ask },
      view.side === 'received' && {
        label: t('anniversaries.title'),
        icon: 'calendar-heart',
        onPress: () => navigation.navigate(ROUTES.anniversaries),
      },
      view.side !== 'given' && {
        label: t(showsValues ? 'menu.hideValues' : 'menu.showValues'),
        icon: 'cash',
        onPress: () => change({ showsValues: !showsValues }),
      },
    ]);

  return (
    <>
      {isShowable && <IconAction icon="play-outline" label={t('show.title')} onPress={show} />}
      <SearchAction isSearching={isSearching} onChange={change} />
      <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
    </>
  );
};

GiftHeaderActions.propTypes = { report: PropTypes.object.isRequired };
