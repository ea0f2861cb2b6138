import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGridColumns } from '../../../hooks';
import { formatDate } from '../../../localization';
import { selectWear } from '../../../selectors';
import { EmptyState, RowList, SearchField } from '../../../widgets';
import { NoMatches } from '../filters/NoMatches';
import { Page } from '../frames/Page';
import { markedNameOf } from '../pieces/pieceDisplay';
import { PieceTile } from '../pieces/PieceTile';
import { SearchAction } from '../filters/SearchAction';
import { ChosenStrip } from './ChosenStrip';
import { PickerFilters } from './PickerFilters';
import { useLeadingPieces } from './useLeadingPieces';
import { usePickerRows } from './usePickerRows';

const NOTHING = new Set();

/**
 * A page with a grid of owned pieces to tick, under those that are `selected` and a `caption`. With
 * `isSingle` a tap chooses one piece. `firstIds` lead the grid, `noteOf(id)` may say why, and
 * `isSuggesting` brings forward what goes with the chosen pieces. Other props go to `Page`.
 */
export const PiecePicker = ({
  selected = NOTHING,
  hiddenIds,
  firstIds = [],
  noteOf,
  caption,
  isSingle,
  isSuggesting,
  onToggle,
  actions,
  ...pageProps
}) => {
  const { t } = useTranslation('looks');
  const columns = useGridColumns();
  const wear = useSelector(selectWear);
  const leading = useLeadingPieces(selected, firstIds, isSuggesting);
  const { rows, filters, isFiltered, changeFilters, clearFilters } = usePickerRows({
    selected,
    hiddenIds,
    leadingIds: leading.ids,
  });

  const captionOf = id => {
    if (filters.isNotWornLately) {
      const month = wear.get(id)?.lastWorn.slice(0, 7);
      return month ? t('picker.worn', { date: formatDate(month) }) : t('wear.neverWorn.title');
    }
    const reason = leading.reasons.get(id);
    return reason ? t(`picker.${reason}`) : noteOf?.(id);
  };
  const renderTile = ({ item: { id, piece } }) => (
    <PieceTile
      piece={piece}
      title={markedNameOf(piece)}
      caption={captionOf(id)}
      isChecked={isSingle ? undefined : selected.has(id)}
      onPress={onToggle}
    />
  );
  const hasPieces = isFiltered || rows.length > 0;

  return (
    <Page
      {...pageProps}
      actions={
        <>
          {hasPieces && <SearchAction isSearching={filters.isSearching} onChange={changeFilters} />}
          {actions}
        </>
      }
    >
      {hasPieces && !isSingle && (
        <ChosenStrip ids={selected} caption={caption} onRemove={onToggle} />
      )}
      <RowList
        pinned={
          filters.isSearching && (
            <SearchField
              autoFocus
              placeholder={t('jewelry:searchHint')}
              value={filters.query}
              onChange={query => changeFilters({ query })}
            />
          )
        }
        controls={hasPieces && <PickerFilters filters={filters} onChange={changeFilters} />}
        rows={rows}
        columns={columns}
        renderRow={renderTile}
        resetKey={JSON.stringify([filters, leading.reorders])}
        empty={
          isFiltered ? (
            <NoMatches onClear={clearFilters} />
          ) : (
            <EmptyState
              icon="diamond-stone"
              title={t('jewelry:picker.empty')}
              message={t('jewelry:picker.emptyHint')}
            />
          )
        }
      />
    </Page>
  );
};

PiecePicker.propTypes = {
  selected: PropTypes.instanceOf(Set),
  hiddenIds: PropTypes.instanceOf(Set),
  firstIds: PropTypes.arrayOf(PropTypes.string),
  noteOf: PropTypes.func,
  caption: PropTypes.string,
  isSingle: PropTypes.bool,
  isSuggesting: PropTypes.bool,
  onToggle: PropTypes.func.isRequired,
  actions: PropTypes.node,
};
