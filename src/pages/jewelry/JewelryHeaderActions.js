import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingActions } from '../../actions';
import { useAreAmountsHidden, useTask } from '../../hooks';
import { PIECE_ORDERS } from '../../selectors';
import { IconAction, useDialogs } from '../../widgets';
import { useAddFromPhotos } from '../photoQueue';
import { ROUTES } from '../routes';
import { albumMenuRows } from './albumMenuRows';

/** `shownEntries` is a ref, so that a keystroke in the search does not render the header. */
export const JewelryHeaderActions = memo(
  ({ order, isGrid, canAdd, shownEntries, changeView, setSelected }) => {
    const { t } = useTranslation('jewelry');
    const navigation = useNavigation();
    const { menu } = useDialogs();
    const { run } = useTask();
    const addFromPhotos = useAddFromPhotos().start;
    const isHidden = useAreAmountsHidden();

    const openOrders = () =>
      menu(
        t('sortBy'),
        Object.keys(PIECE_ORDERS).map(key => ({
          label: t(`orders.${key}`),
          isSelected: key === order,
          onPress: () => changeView({ order: key }),
        }))
      );

    const openMenu = () => {
      const pieceIds = shownEntries.current.map(({ id }) => id);
      const detail = t('forShown', { count: pieceIds.length });
      menu(t('title'), [
        canAdd && {
          label: t('photoQueue:title'),
          icon: 'image-multiple-outline',
          onPress: addFromPhotos,
        },
        {
          label: t('selection.start'),
          icon: 'checkbox-multiple-marked-outline',
          onPress: () => setSelected(new Set()),
        },
        ...albumMenuRows(navigation, pieceIds).map(row => ({ ...row, detail })),
        pieceIds.length > 0 && {
          label: t('insuranceReport'),
          detail,
          icon: 'file-document-outline',
          onPress: () => navigation.navigate(ROUTES.insuranceReport, { pieceIds }),
        },
        {
          label: t(isHidden ? 'showAmounts' : 'hideAmounts'),
          icon: isHidden ? 'eye-outline' : 'eye-off-outline',
          onPress: () => run(SettingActions.hideAmounts(!isHidden), { mayOverlap: true }),
        },
      ]);
    };

    return (
      <>
        <IconAction icon="sort" label={t('sort')} onPress={openOrders} />
        <IconAction
          icon={isGrid ? 'view-list-outline' : 'view-grid-outline'}
          label={t(isGrid ? 'showList' : 'showGrid')}
          onPress={() => changeView({ isGrid: !isGrid })}
        />
        <IconAction icon="dots-vertical" label={t('listActions')} onPress={openMenu} />
      </>
    );
  }
);

JewelryHeaderActions.propTypes = {
  order: PropTypes.string.isRequired,
  isGrid: PropTypes.bool.isRequired,
  canAdd: PropTypes.bool.isRequired,
  shownEntries: PropTypes.object.isRequired,
  changeView: PropTypes.func.isRequired,
  setSelected: PropTypes.func.isRequired,
};
