import { useNavigation, useScrollToTop } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo, useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { RowList, SearchField } from '../../widgets';
import { ROUTES } from '../routes';
import { NoMatches } from '../shared';
import { JewelryFilters } from './JewelryFilters';
import { JewelryRow, JewelryTile } from './JewelryItems';
import { TotalsLine } from './TotalsLine';

const GRID_COLUMNS = 3;

/** The search, filters and rows of a `list` from `useJewelryList`. Every render measures the rows. */
export const JewelryList = memo(({ list, selected, onToggle }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const rowList = useRef();
  useScrollToTop(rowList);

  const { entries, filters, query, order, isGrid, changeFilters } = list;
  const openPiece = useCallback(id => navigation.navigate(ROUTES.piece, { id }), [navigation]);
  const chips = useMemo(
    () => <JewelryFilters filters={filters} onChange={changeFilters} />,
    [filters, changeFilters]
  );

  const renderRow = ({ item, index }) => {
    const props = {
      entry: item,
      isChecked: selected?.has(item.id),
      onPress: selected ? onToggle : openPiece,
      onLongPress: onToggle,
    };
    return isGrid ? (
      <JewelryTile {...props} />
    ) : (
      <JewelryRow {...props} index={index} order={order} />
    );
  };

  return (
    <RowList
      key={String(isGrid)}
      ref={rowList}
      pinned={<SearchField placeholder={t('searchHint')} value={query} onChange={list.setQuery} />}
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
  );
});

JewelryList.propTypes = {
  list: PropTypes.object.isRequired,
  selected: PropTypes.instanceOf(Set),
  onToggle: PropTypes.func.isRequired,
};
