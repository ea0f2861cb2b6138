import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useEditGuard } from '../../hooks';
import { ActionButton, AddButton, EmptyState, RowList, SearchField } from '../../widgets';
import { useCsvImport } from '../csv';
import { ROUTES } from '../routes';
import { NoMatches, Page, useIdSelection } from '../shared';
import { JewelryFilters } from './JewelryFilters';
import { JewelryHeaderActions } from './JewelryHeaderActions';
import { JewelryRow, JewelryTile } from './JewelryItems';
import { TotalsLine } from './TotalsLine';
import { useJewelryList } from './useJewelryList';
import { useSelectionHeader } from './useSelectionHeader';

const GRID_COLUMNS = 3;

export const JewelryPage = () => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const importCsv = useCsvImport();
  const list = useJewelryList();
  const selection = useIdSelection();
  const selectionHeader = useSelectionHeader(selection, list.entries);
  const rowList = useRef();
  useScrollToTop(rowList);

  const { entries, filters, query, order, isGrid, isCollectionEmpty, changeFilters } = list;
  const { selected, setSelected, toggle } = selection;
  const addPiece = guard(() => navigation.navigate(ROUTES.pieceForm));
  const openPiece = useCallback(id => navigation.navigate(ROUTES.piece, { id }), [navigation]);

  const chips = useMemo(
    () => <JewelryFilters filters={filters} onChange={changeFilters} />,
    [filters, changeFilters]
  );

  const renderRow = ({ item, index }) => {
    const props = {
      entry: item,
      isChecked: selected?.has(item.id),
      onPress: selected ? toggle : openPiece,
      onLongPress: toggle,
    };
    return isGrid ? (
      <JewelryTile {...props} />
    ) : (
      <JewelryRow {...props} index={index} order={order} />
    );
  };

  if (isCollectionEmpty) {
    return (
      <Page title={t('title')} hasAddButton>
        <RowList
          rows={entries}
          renderRow={renderRow}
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
      <RowList
        key={String(isGrid)}
        ref={rowList}
        pinned={
          <SearchField placeholder={t('searchHint')} value={query} onChange={list.setQuery} />
        }
        controls={
          <>
            {chips}
            {entries.length > 0 && <TotalsLine entries={entries} status={filters.status} />}
          </>
        }
        rows={entries}
        columns={isGrid ? GRID_COLUMNS : 1}
        renderRow={renderRow}
        resetKey={JSON.stringify([query, filters, order])}
        empty={<NoMatches onClear={list.clearFilters} />}
      />
      {!selected && <AddButton label={t('add')} onPress={addPiece} />}
    </Page>
  );
};
