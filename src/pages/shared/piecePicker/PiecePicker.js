import PropTypes from 'prop-types';

import { SearchAction } from '../filters/SearchAction';
import { Page } from '../frames/Page';
import { ChosenStrip } from './ChosenStrip';
import { PickerGrid } from './PickerGrid';
import { SuggestionStrip } from './SuggestionStrip';
import { usePickerRows } from './usePickerRows';
import { useTicks } from './useTicks';

const NOTHING = new Set();

/**
 * A page with a grid of owned pieces to tick, under those that are `selected` and a `caption`. No
 * tick moves a tile. With `isSingle` a tap chooses one piece. `firstIds` lead the grid,
 * `notes` may say why by id, and `isSuggesting` offers what goes with the chosen pieces below it.
 * Other props go to `Page`.
 */
export const PiecePicker = ({
  selected = NOTHING,
  hiddenIds,
  firstIds,
  notes,
  caption,
  isSingle,
  isSuggesting,
  onToggle,
  actions,
  footer,
  ...pageProps
}) => {
  const ticks = useTicks(isSingle ? undefined : selected);
  const { rows, corrected, filters, isFiltered, changeFilters, clearFilters } = usePickerRows({
    selected,
    hiddenIds,
    firstIds,
  });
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
      footer={
        // The keyboard leaves no room for suggestions.
        isSuggesting && hasPieces && !filters.isSearching ? (
          <>
            <SuggestionStrip {...{ selected, onToggle }} />
            {footer}
          </>
        ) : (
          footer
        )
      }
    >
      {hasPieces && !isSingle && (
        <ChosenStrip ids={selected} caption={caption} onRemove={onToggle} />
      )}
      <PickerGrid
        {...{ rows, corrected, filters, isFiltered, notes, ticks, onToggle }}
        onFilter={changeFilters}
        onClear={clearFilters}
      />
    </Page>
  );
};

PiecePicker.propTypes = {
  selected: PropTypes.instanceOf(Set),
  hiddenIds: PropTypes.instanceOf(Set),
  firstIds: PropTypes.arrayOf(PropTypes.string),
  notes: PropTypes.instanceOf(Map),
  caption: PropTypes.string,
  isSingle: PropTypes.bool,
  isSuggesting: PropTypes.bool,
  onToggle: PropTypes.func.isRequired,
  actions: PropTypes.node,
  footer: PropTypes.node,
};
