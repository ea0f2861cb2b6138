import PropTypes from 'prop-types';
import { memo, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGridColumns } from '../../../hooks';
import { formatDate } from '../../../localization';
import { selectWear } from '../../../selectors';
import { AppText, EmptyState, RowList, SearchField } from '../../../widgets';
import { NoMatches } from '../filters/NoMatches';
import { markedNameOf } from '../pieces/pieceDisplay';
import { PieceTile } from '../pieces/PieceTile';
import { PickerFilters } from './PickerFilters';

const PickerTile = memo(({ piece, ticks, ...props }) => {
  const isChecked = useSyncExternalStore(ticks.subscribe, () => ticks.has(piece.id));
  return <PieceTile {...{ piece, isChecked }} title={markedNameOf(piece)} {...props} />;
});

PickerTile.propTypes = { piece: PropTypes.object.isRequired, ticks: PropTypes.object.isRequired };

/** The picker's filters and tiles. Each tile watches `ticks` itself, so a tick does not render this. */
export const PickerGrid = memo(
  ({ rows, corrected, filters, isFiltered, notes, ticks, onFilter, onClear, onToggle }) => {
    const { t } = useTranslation('looks');
    const columns = useGridColumns();
    const wear = useSelector(selectWear);
    const { isNotWornLately } = filters;

    const renderTile = useCallback(
      ({ item: { id, piece } }) => {
        const describeLastWorn = date =>
          date ? t('picker.worn', { date: formatDate(date, 'month') }) : t('wear.neverWorn.title');
        const caption = isNotWornLately ? describeLastWorn(wear.get(id)?.lastWorn) : notes?.get(id);
        return <PickerTile {...{ piece, caption, ticks }} onPress={onToggle} />;
      },
      [isNotWornLately, wear, notes, ticks, onToggle, t]
    );

    return (
      <RowList
        pinned={
          filters.isSearching && (
            <SearchField
              autoFocus
              placeholder={t('jewelry:searchHint')}
              value={filters.query}
              onChange={query => onFilter({ query })}
            />
          )
        }
        controls={
          (isFiltered || rows.length > 0) && (
            <>
              <PickerFilters filters={filters} onChange={onFilter} />
              {!!corrected && (
                <AppText variant="small" tone="quiet">
                  {t('corrected', { words: corrected })}
                </AppText>
              )}
            </>
          )
        }
        rows={rows}
        columns={columns}
        renderRow={renderTile}
        resetKey={JSON.stringify(filters)}
        empty={
          isFiltered ? (
            <NoMatches onClear={onClear} />
          ) : (
            <EmptyState
              icon="diamond-stone"
              title={t('jewelry:picker.empty')}
              message={t('jewelry:picker.emptyHint')}
            />
          )
        }
      />
    );
  }
);

PickerGrid.propTypes = {
  rows: PropTypes.array.isRequired,
  corrected: PropTypes.string,
  filters: PropTypes.object.isRequired,
  isFiltered: PropTypes.bool.isRequired,
  notes: PropTypes.instanceOf(Map),
  ticks: PropTypes.object.isRequired,
  onFilter: PropTypes.func.isRequired,
  onClear: PropTypes.func.isRequired,
  onToggle: PropTypes.func.isRequired,
};
