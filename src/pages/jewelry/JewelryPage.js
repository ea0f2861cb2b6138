import { useNavigation, useRoute } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks';
import { AddButton } from '../../widgets';
import { ROUTES } from '../routes';
import { Page, useIdSelection } from '../shared';
import { JewelryHeaderActions } from './JewelryHeaderActions';
import { JewelryList } from './JewelryList';
import { NoJewelryYet } from './NoJewelryYet';
import { useJewelryList } from './useJewelryList';
import { useSelectionHeader } from './useSelectionHeader';

/** The first tab, and also the stacked page of the pieces that pass the route's `filters`. */
export const JewelryPage = () => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const guard = useEditGuard();
  const list = useJewelryList(params?.filters);
  const selection = useIdSelection();
  const selectionHeader = useSelectionHeader(selection, list);
  // A press made while the app is opening runs later, and must see the list as it is by then.
  const shownEntries = useRef();
  useLayoutEffect(() => {
    shownEntries.current = list.entries;
  });

  const { selected, setSelected, toggle } = selection;
  const { order, isGrid, changeView } = list;
  const isEmpty = list.all.length === 0;
  const canAdd = isEmpty || (name === ROUTES.jewelry && !selected);
  const addPiece = guard(() =>
    navigation.navigate(ROUTES.pieceForm, { prefill: list.filteredLabels })
  );

  return (
    <Page
      title={t('title')}
      actions={
        !isEmpty && (
          <JewelryHeaderActions
            {...{ order, isGrid, canAdd, shownEntries, changeView, setSelected }}
          />
        )
      }
      hasAddButton={canAdd}
      {...(!isEmpty && selectionHeader)}
    >
      {isEmpty ? (
        <NoJewelryYet />
      ) : (
        <JewelryList list={list} selected={selected} onToggle={toggle} />
      )}
      {canAdd && <AddButton label={t('add')} onPress={addPiece} />}
    </Page>
  );
};
