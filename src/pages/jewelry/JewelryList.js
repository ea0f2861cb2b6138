import { useNavigation, useScrollToTop } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { useGridColumns } from '../../hooks';
import { NOT_OWNED } from '../../selectors';
import { ActionButton, EmptyState, RowList, RowStripe, SearchField } from '../../widgets';
import { LocationCheckLink } from '../locationCheck';
import { WaitingPhotosLine } from '../photoQueue';
import { ROUTES } from '../routes';
import { NoMatches } from '../shared';
import { JewelryFilters } from './JewelryFilters';
import { JewelryRow } from './JewelryRow';
import { TotalsLine } from './TotalsLine';
import { useRowFigure } from './useRowFigure';

// As one constant element, it is not rendered again at each keystroke.
const WAITING_PHOTOS = <WaitingPhotosLine />;

/** The search, filters and rows of a `list` from `useJewelryList`. Every render measures the rows. */
export const JewelryList = memo(({ list, selected, onToggle }) => {
  const { t } = useTranslation('jewelry');
  const navigation = useNavigation();
  const gridColumns = useGridColumns();
  const rowList = useRef();
  useScrollToTop(rowList);

  const { entries, filters, query, order, isGrid, labels, today, notOwnedCount } = list;
  const { locationId } = list.filteredLabels;
  const isNarrowed = list.isFiltered || !!query.trim();
  const figureOf = useRowFigure(order, filters.traits);
  const openPiece = useCallback(id => navigation.push(ROUTES.piece, { id }), [navigation]);
  const openNotOwned = () =>
    navigation.push(ROUTES.pieceList, { filters: { ...filters, status: NOT_OWNED } });

  const renderPiece = item => (
    <JewelryRow
      piece={item.piece}
      isTile={isGrid}
      location={labels.location.byId.get(item.locationId)?.name}
      today={today}
      // The checkbox takes the figure's room.
      {...(!selected && figureOf(item))}
      isChecked={selected?.has(item.id)}
      onPress={selected ? onToggle : openPiece}
      onLongPress={onToggle}
    />
  );
  const renderRow = ({ item, index }) =>
    isGrid ? (
      renderPiece(item)
    ) : (
      <RowStripe index={index} isChecked={selected?.has(item.id)}>
        {renderPiece(item)}
      </RowStripe>
    );

  return (
    <RowList
      ref={rowList}
      pinned={
        <SearchField
          placeholder={t('searchAmong', { count: list.countWithStatus })}
          value={query}
          onChange={list.setQuery}
        />
      }
      controls={
        <>
          <JewelryFilters filters={filters} onChange={list.changeFilters} />
          {isNarrowed && entries.length > 0 && <TotalsLine list={list} />}
          {!!locationId && !selected && <LocationCheckLink locationId={locationId} />}
          {!selected && WAITING_PHOTOS}
        </>
      }
      rows={entries}
      columns={isGrid ? gridColumns : 1}
      renderRow={renderRow}
      resetKey={JSON.stringify([query, filters, order])}
      revealId={list.addedId}
      empty={
        isNarrowed ? (
          <NoMatches onClear={list.clearFilters} />
        ) : (
          <EmptyState icon="diamond-stone" title={t('noneOwned')} message={t('noneOwnedHint')} />
        )
      }
      footer={
        notOwnedCount > 0 &&
        !selected && (
          <ActionButton
            variant="plain"
            title={t('notOwned', { count: notOwnedCount })}
            onPress={openNotOwned}
            style={styles.lastRow}
          />
        )
      }
    />
  );
});

JewelryList.propTypes = {
  list: PropTypes.object.isRequired,
  selected: PropTypes.instanceOf(Set),
  onToggle: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ lastRow: { margin: SPACE.medium } });
