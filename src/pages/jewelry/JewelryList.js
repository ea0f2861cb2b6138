import { useNavigation, useScrollToTop } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { useGridColumns } from '../../hooks';
import { PIECE_ORDERS } from '../../selectors';
import { IconAction, RowList, SearchField, useDialogs } from '../../widgets';
import { LocationCheckLink } from '../locationCheck';
import { WaitingPhotosLine } from '../photoQueue';
import { ROUTES } from '../routes';
import { NoMatches, PieceTile } from '../shared';
import { JewelryFilters } from './JewelryFilters';
import { JewelryRow } from './JewelryRow';
import { TotalsLine } from './TotalsLine';

/** The search, filters and rows of a `list` from `useJewelryList`. Every render measures the rows. */
export const JewelryList = memo(({ list, selected, onToggle }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const gridColumns = useGridColumns();
  const rowList = useRef();
  useScrollToTop(rowList);

  const { entries, filters, query, order, isGrid } = list;
  const { locationId } = list.filteredLabels;
  const openPiece = useCallback(id => navigation.push(ROUTES.piece, { id }), [navigation]);
  const openOrders = () =>
    menu(
      t('sortBy'),
      Object.keys(PIECE_ORDERS).map(key => ({
        label: t(`orders.${key}`),
        isSelected: key === order,
        onPress: () => list.changeView({ order: key }),
      }))
    );

  const renderRow = ({ item, index }) => {
    const props = {
      isChecked: selected?.has(item.id),
      onPress: selected ? onToggle : openPiece,
      onLongPress: onToggle,
    };
    return isGrid ? (
      <PieceTile {...props} piece={item.piece} />
    ) : (
      <JewelryRow {...props} entry={item} index={index} order={order} />
    );
  };

  return (
    <RowList
      ref={rowList}
      pinned={
        <View style={styles.searchLine}>
          <View style={styles.search}>
            <SearchField placeholder={t('searchHint')} value={query} onChange={list.setQuery} />
          </View>
          <IconAction icon="sort" label={t('sort')} onPress={openOrders} />
        </View>
      }
      controls={
        <>
          {!selected && <WaitingPhotosLine />}
          <JewelryFilters filters={filters} onChange={list.changeFilters} />
          {entries.length > 0 && <TotalsLine entries={entries} status={filters.status} />}
          {!!locationId && !selected && <LocationCheckLink locationId={locationId} />}
        </>
      }
      rows={entries}
      columns={isGrid ? gridColumns : 1}
      renderRow={renderRow}
      resetKey={JSON.stringify([query, filters, order])}
      revealId={list.addedId}
      empty={<NoMatches onClear={list.clearFilters} />}
    />
  );
});

JewelryList.propTypes = {
  list: PropTypes.object.isRequired,
  selected: PropTypes.instanceOf(Set),
  onToggle: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.medium },
  search: { flex: 1, marginRight: SPACE.small },
});
