import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks';
import { ActionButton, AddButton, EmptyState, RowList } from '../../widgets';
import { useCsvImport } from '../csv';
import { ROUTES } from '../routes';
import { Page, useIdSelection } from '../shared';
import { JewelryHeaderActions } from './JewelryHeaderActions';
import { JewelryList } from './JewelryList';
import { useJewelryList } from './useJewelryList';
import { useSelectionHeader } from './useSelectionHeader';

const noRow = () => null;

/** The first tab, and also the stacked page of the pieces that pass the route's `filters`. */
export const JewelryPage = () => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const importCsv = useCsvImport();
  const list = useJewelryList(useRoute().params?.filters);
  const selection = useIdSelection();
  const selectionHeader = useSelectionHeader(selection, list);

  const { selected, setSelected, toggle } = selection;
  const addPiece = guard(() =>
    navigation.navigate(ROUTES.pieceForm, { prefill: list.filteredLabels })
  );

  if (list.all.length === 0) {
    return (
      <Page title={t('title')} hasAddButton>
        <RowList
          rows={list.entries}
          renderRow={noRow}
          empty={
            <EmptyState icon="diamond-stone" title={t('empty')} message={t('emptyHint')}>
              <ActionButton
                title={t('more:importCsv')}
                icon="table-arrow-down"
                onPress={importCsv}
              />
            </EmptyState>
          }
        />
        <AddButton label={t('add')} onPress={addPiece} />
      </Page>
    );
  }

  return (
    <Page
      title={t('title')}
      actions={<JewelryHeaderActions list={list} onSelect={() => setSelected(new Set())} />}
      hasAddButton={!selected}
      {...selectionHeader}
    >
      <JewelryList list={list} selected={selected} onToggle={toggle} />
      {!selected && <AddButton label={t('add')} onPress={addPiece} />}
    </Page>
  );
};
