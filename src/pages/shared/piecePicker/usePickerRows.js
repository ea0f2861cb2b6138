import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { isOwned } from '../../../records';
import {
  findEntries,
  notWornLately,
  piecesWithIds,
  selectEntriesByLastWorn,
  selectLabels,
  selectTable,
  selectToday,
  selectWear,
} from '../../../selectors';

const NO_FILTERS = { query: '' };

/**
 * The picker's `rows`, each `{ id, piece }`, under its `filters`: the leading pieces, then the
 * recently worn, then the rest. A piece that is no longer owned is listed only if it was chosen
 * when the picker opened.
 */
export const usePickerRows = ({ selected, leadingIds, hiddenIds }) => {
  const entries = useSelector(selectEntriesByLastWorn);
  const pieceTable = useSelector(selectTable('jewelry'));
  const labels = useSelector(selectLabels);
  const wear = useSelector(selectWear);
  const today = useSelector(selectToday);
  const [openedWith] = useState(selected);
  const [filters, setFilters] = useState(NO_FILTERS);
  const changeFilters = useCallback(changes => setFilters(now => ({ ...now, ...changes })), []);
  const isFiltered = Object.values({ ...filters, isSearching: false }).some(Boolean);

  const found = useMemo(() => {
    const { query, category, location, isNotWornLately } = filters;
    const choices = { category, location, status: 'owned' };
    const owned = findEntries(entries, { query, filters: choices, labels });
    const shown = hiddenIds ? owned.filter(({ id }) => !hiddenIds.has(id)) : owned;
    return isNotWornLately ? notWornLately(shown, wear, today) : shown;
  }, [entries, filters, labels, hiddenIds, wear, today]);

  const rows = useMemo(() => {
    if (leadingIds.size === 0) return found;
    const foundIds = new Set(found.filter(({ id }) => leadingIds.has(id)).map(({ id }) => id));
    const isChosenButGone = piece => !isFiltered && !isOwned(piece) && openedWith.has(piece.id);
    return piecesWithIds([...leadingIds], pieceTable)
      .filter(piece => foundIds.has(piece.id) || isChosenButGone(piece))
      .map(piece => ({ id: piece.id, piece }))
      .concat(found.filter(({ id }) => !leadingIds.has(id)));
  }, [found, leadingIds, pieceTable, isFiltered, openedWith]);

  return {
    rows,
    filters,
    isFiltered,
    changeFilters,
    clearFilters: () => setFilters(NO_FILTERS),
  };
};
