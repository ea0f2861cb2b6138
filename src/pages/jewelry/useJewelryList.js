import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { SettingActions } from '../../actions';
import { useOnSaved, useTask } from '../../hooks';
import { LABEL_TYPES, labelKeyOf } from '../../records';
import {
  findEntries,
  PIECE_ORDERS,
  searchThatShows,
  selectIsOpening,
  selectJewelryView,
  selectLabels,
  selectToday,
} from '../../selectors';

const NO_FILTERS = { traits: [] };

/**
 * What the jewelry list shows. The order and view are remembered across launches. The search and
 * filters are not, and any of them that would hide a newly added piece is cleared.
 */
export const useJewelryList = firstFilters => {
  const { run } = useTask();
  const rememberedView = useSelector(selectJewelryView);
  const [view, setView] = useState(rememberedView);
  const [search, setSearch] = useState({ query: '', filters: { ...NO_FILTERS, ...firstFilters } });
  const [addedId, setAddedId] = useState();

  const all = useSelector(PIECE_ORDERS[view.order]);
  const labels = useSelector(selectLabels);
  const today = useSelector(selectToday);
  const isOpening = useSelector(selectIsOpening);

  useOnSaved('jewelry', ({ addedIds }, state) => {
    if (addedIds.size === 0) return;
    const added = PIECE_ORDERS[view.order](state).filter(({ id }) => addedIds.has(id));
    const context = { labels: selectLabels(state), today: selectToday(state) };
    setSearch(current => searchThatShows(added, current, context));
    setAddedId(added[0]?.id);
  });

  const setQuery = useCallback(query => setSearch(now => ({ ...now, query })), []);
  const changeFilters = useCallback(
    change => setSearch(now => ({ ...now, filters: { ...now.filters, ...change } })),
    []
  );
  // A search typed while the app is opening is applied once every piece has been read.
  const entries = useMemo(
    () => (isOpening ? all : findEntries(all, { ...search, labels, today })),
    [isOpening, all, search, labels, today]
  );

  return useMemo(
    () => ({
      ...view,
      ...search,
      all,
      entries,
      addedId,
      /** The labels that the list is filtered by, as the fields of a piece. */
      filteredLabels: Object.fromEntries(
        LABEL_TYPES.filter(type => labels[type].byId.has(search.filters[type])).map(type => [
          labelKeyOf(type),
          labels[type].byId.get(search.filters[type]).id,
        ])
      ),
      setQuery,
      changeFilters,
      clearFilters: () => setSearch({ query: '', filters: NO_FILTERS }),
      changeView: change => {
        setView({ ...view, ...change });
        run(SettingActions.rememberJewelryView({ ...view, ...change }), { mayOverlap: true });
      },
    }),
    [view, search, all, entries, addedId, labels, setQuery, changeFilters, run]
  );
};
