import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { IconAction, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { SearchAction } from '../shared';
import { useAlbumActions } from './useAlbumActions';

const GROUPINGS = ['person', 'year', 'occasion'];

/** Search and the menu. What is meant for others is never shared as text. */
export const GiftHeaderActions = ({ report }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const { choose, menu } = useDialogs();
  const { view, isDated, isSearching, showsAmounts, change } = report;
  const { makeKeepsake, shareText } = useAlbumActions();
  const hasAlbum = report.gifts.length > 0 && view.side !== 'meant';

  const chooseGrouping = async () => {
    const options = GROUPINGS.map(value => ({
      value,
      label: t(`groupings.${value}`),
      isSelected: value === view.grouping,
    }));
    change({ grouping: (await choose({ title: t('groupBy'), options })) ?? view.grouping });
  };

  const openMenu = () =>
    menu(t(`sides.${view.side}`), [
      hasAlbum && {
        label: t('keepsake:make.album'),
        icon: 'book-open-page-variant-outline',
        onPress: () => makeKeepsake(view),
      },
      hasAlbum && {
        label: t('common:share'),
        icon: 'share-variant-outline',
        onPress: () => shareText(view),
      },
      isDated && {
        label: t('groupBy'),
        detail: t(`groupings.${view.grouping}`),
        icon: 'format-list-group',
        onPress: chooseGrouping,
      },
      view.side === 'received' && {
        label: t('anniversaries.title'),
        icon: 'calendar-heart',
        onPress: () => navigation.navigate(ROUTES.anniversaries),
      },
      view.side !== 'given' && {
        label: t(showsAmounts ? 'menu.hideAmounts' : 'menu.showAmounts'),
        icon: 'cash',
        onPress: () => change({ showsAmounts: !showsAmounts }),
      },
    ]);

  return (
    <>
      <SearchAction isSearching={isSearching} onChange={change} />
      <IconAction icon="dots-vertical" label={t('common:moreActions')} onPress={openMenu} />
    </>
  );
};

GiftHeaderActions.propTypes = { report: PropTypes.object.isRequired };
