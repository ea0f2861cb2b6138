import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { isOwned } from '../../../records';
import {
  correctedQueryOf,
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
 * The picker's `rows`, each `{ id, piece }`, under its `filters`: those that were chosen when
 * it opened, `firstIds`, the recently worn, then the rest. A piece that is no longer owned is
 * listed only if it was chosen. `corrected` is the query that was used, if a letter was forgiven.
 */
export const usePickerRows = ({ selected, firstIds, hiddenIds }) => {
  const entries = useSelector(selectEntriesByLastWorn);
  const pieceTable = useSelector(selectTable('jewelry'));
  const labels = useSelector(selectLabels);
  const wear = useSelector(selectWear);
  const today = useSelector(selectToday);
  const [openedWith] = useState(selected);
  const [filters, setFilters] = useState(NO_FILTERS);
  const changeFilters = useCallback(changes => setFilters(now => ({ ...now, ...changes })), []);
  const clearFilters = useCallback(() => setFilters(NO_FILTERS), []);
  const isFiltered = Object.values({ ...filters, isSearching: false }).some(Boolean);

  const corrected = useMemo(
    () => (filters.query ? correctedQueryOf(entries, filters.query, labels) : undefined),
    [entries, filters.query, labels]
  );
  const found = useMemo(() => {
    const query = corrected ?? filters.query;
    const { category, location, isNotWornLately } = filters;
    const choices = { category, location, status: 'owned' };
    const owned = findEntries(entries, { query, filters: choices, labels });
    const shown = hiddenIds ? owned.filter(({ id }) => !hiddenIds.has(id)) : owned;
    return isNotWornLately ? notWornLately(shown, wear, today) : shown;
  }, [entries, filters, corrected, labels, hiddenIds, wear, today]);

  const rows = useMemo(() => {
    const leadingIds = new Set([...openedWith, ...(firstIds ?? [])]);
    if (leadingIds.size === 0) return found;
    const foundIds = new Set(found.filter(({ id }) => leadingIds.has(id)).map(({ id }) => id));
    const isChosenButGone = piece => !isFiltered && !isOwned(piece) && openedWith.has(piece.id);
    return piecesWithIds([...leadingIds], pieceTable)
      .filter(piece => foundIds.has(piece.id) || isChosenButGone(piece))
      .map(piece => ({ id: piece.id, piece }))
      .concat(found.filter(({ id }) => !leadingIds.has(id)));
  }, [found, firstIds, pieceTable, isFiltered, openedWith]);

  return { rows, corrected, filters, isFiltered, changeFilters, clearFilters };
};
