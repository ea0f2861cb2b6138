import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { SettingActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { findEntries, PIECE_ORDERS, selectLabels, selectLocal, selectToday } from '../../selectors';

const FIRST_VIEW = { order: 'added', isGrid: false };
const NO_FILTERS = { traits: [] };

/** What the jewelry list shows. The order and view are remembered; search and filters are not. */
export const useJewelryList = () => {
  const { attempt } = useFeedback();
  const rememberedView = useSelector(state => selectLocal(state, 'jewelryView'));
  const [view, setView] = useState(rememberedView ?? FIRST_VIEW);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);

  const all = useSelector(PIECE_ORDERS[view.order]);
  const labels = useSelector(selectLabels);
  const today = useSelector(selectToday);
  const changeFilters = useCallback(change => setFilters(now => ({ ...now, ...change })), []);

  return useMemo(
    () => ({
      ...view,
      query,
      filters,
      entries: findEntries(all, { query, filters, labels, today }),
      isCollectionEmpty: all.length === 0,
      setQuery,
      changeFilters,
      clearFilters: () => {
        setQuery('');
        setFilters(NO_FILTERS);
      },
      changeView: change => {
        setView({ ...view, ...change });
        attempt(SettingActions.rememberJewelryView({ ...view, ...change }));
      },
    }),
    [view, query, filters, all, labels, today, changeFilters, attempt]
  );
};
