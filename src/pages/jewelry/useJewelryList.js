import { useCallback, useMemo, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { SettingActions } from '../../actions';
import { useOnSaved, useTask } from '../../hooks';
import { LABEL_TYPES, labelKeyOf } from '../../records';
import {
  listEntries,
  NO_LABEL,
  PIECE_ORDERS,
  searchThatReveals,
  selectFirstPageTotals,
  selectJewelryView,
  selectLabels,
  selectToday,
  withStatusOf,
} from '../../selectors';

const NO_FILTERS = { traits: [] };

/** Whether a filter other than Owned is on. A label that has been deleted no longer filters. */
const hasOtherFilter = ({ traits, status, ...choices }, labels) =>
  status !== 'owned' ||
  traits.length > 0 ||
  Object.entries(choices).some(([key, value]) =>
    LABEL_TYPES.includes(key) && value !== NO_LABEL ? labels[key].byId.has(value) : !!value
  );

/** It stops once all are found, and a new piece is usually the first. */
const entriesWithIds = (entries, ids) => {
  const found = [];
  entries.some(entry => ids.has(entry.id) && found.push(entry) === ids.size);
  return found;
};

/**
 * What the jewelry list shows. The order and view are remembered across launches, and so is a status
 * that the user chooses, unless the list opened with `firstFilters` of its own. Any part of the search
 * that would hide a newly added piece is cleared.
 */
export const useJewelryList = firstFilters => {
  const { run } = useTask();
  const store = useStore();
  const [view, setView] = useState(() => selectJewelryView(store.getState()));
  const [search, setSearch] = useState({
    query: '',
    filters: { ...NO_FILTERS, ...(firstFilters ?? { status: view.status }) },
  });

  const all = useSelector(PIECE_ORDERS[view.order]);
  const labels = useSelector(selectLabels);
  const today = useSelector(selectToday);
  const firstPageTotals = useSelector(selectFirstPageTotals);

  useOnSaved('jewelry', ({ addedIds }, state) => {
    if (addedIds.size === 0) return;
    const added = entriesWithIds(PIECE_ORDERS[view.order](state), addedIds);
    const context = { labels: selectLabels(state), today: selectToday(state) };
    if (added.length > 0) setSearch(current => searchThatReveals(added, current, context));
  });

  const hasOwnFilters = !!firstFilters;
  const remember = useCallback(
    change => run(SettingActions.rememberJewelryView(change), { mayOverlap: true }),
    [run]
  );
  const changeView = useCallback(
    change => {
      setView(now => ({ ...now, ...change }));
      remember(change);
    },
    [remember]
  );
  const setQuery = useCallback(query => setSearch(now => ({ ...now, query })), []);
  const changeFilters = useCallback(
    change => {
      setSearch(now => ({ ...now, filters: { ...now.filters, ...change } }));
      if ('status' in change && !hasOwnFilters) remember({ status: change.status ?? null });
    },
    [hasOwnFilters, remember]
  );

  // A search typed while the app is opening is applied once every piece has been read.
  const found = useMemo(
    () => (firstPageTotals ? { entries: all } : listEntries(all, search, { labels, today })),
    [firstPageTotals, all, search, labels, today]
  );

  return useMemo(
    () => ({
      order: view.order,
      isGrid: view.isGrid,
      ...search,
      ...found,
      ...{ all, labels, today, firstPageTotals },
      countWithStatus: firstPageTotals?.count ?? withStatusOf(all, search.filters.status).length,
      isFiltered: hasOtherFilter(search.filters, labels),
      /** The labels that the list is filtered by, as the fields of a piece. */
      filteredLabels: Object.fromEntries(
        LABEL_TYPES.filter(type => labels[type].byId.has(search.filters[type])).map(type => [
          labelKeyOf(type),
          labels[type].byId.get(search.filters[type]).id,
        ])
      ),
      ...{ setQuery, changeFilters, changeView },
      clearFilters: () => {
        setSearch({ query: '', filters: NO_FILTERS });
        changeFilters({ status: 'owned' });
      },
    }),
    [view, search, found, all, labels, today, firstPageTotals, setQuery, changeFilters, changeView]
  );
};
