import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingActions } from '../../actions';
import { useAreAmountsHidden, useTask } from '../../hooks';
import { IconAction, useDialogs } from '../../widgets';
import { ROUTES } from '../routes';

export const JewelryHeaderActions = ({ list, onSelect }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { run } = useTask();
  const isHidden = useAreAmountsHidden();
  // A press made while the app is opening runs later, and must see the list as it is by then.
  const shown = useRef();
  useLayoutEffect(() => {
    shown.current = list.entries;
  });

  const openMenu = () => {
    const entries = shown.current;
    menu(t('title'), [
      { label: t('selection.start'), icon: 'checkbox-multiple-marked-outline', onPress: onSelect },
      entries.length > 0 && {
        label: t('insuranceReport'),
        detail: t('insuranceReportHint', { count: entries.length }),
        icon: 'file-document-outline',
        onPress: () =>
          navigation.navigate(ROUTES.insuranceReport, {
            pieceIds: entries.map(({ id }) => id),
          }),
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
      <IconAction
        icon={list.isGrid ? 'view-list-outline' : 'view-grid-outline'}
        label={t(list.isGrid ? 'showList' : 'showGrid')}
        onPress={() => list.changeView({ isGrid: !list.isGrid })}
      />
      <IconAction icon="dots-vertical" label={t('listActions')} onPress={openMenu} />
    </>
  );
};

JewelryHeaderActions.propTypes = {
  list: PropTypes.object.isRequired,
  onSelect: PropTypes.func.isRequired,
};
