import { useCallback, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { SettingActions } from '../../actions';
import { useFeedback } from '../../hooks';
import { LABEL_TYPES, labelKeyOf } from '../../records';
import { findEntries, PIECE_ORDERS, selectLabels, selectLocal, selectToday } from '../../selectors';
import { isSameValue, pickKeys } from '../../utilities';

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
      /** So that a new piece is not saved out of sight: gives it the filtered labels, and drops the rest. */
      makeRoomForNew: () => {
        const types = LABEL_TYPES.filter(type => labels[type].byId.has(filters[type]));
        setQuery('');
        const kept = { ...NO_FILTERS, ...pickKeys(filters, types) };
        if (!isSameValue(filters, kept)) setFilters(kept);
        return Object.fromEntries(types.map(type => [labelKeyOf(type), filters[type]]));
      },
      changeView: change => {
        setView({ ...view, ...change });
        attempt(SettingActions.rememberJewelryView({ ...view, ...change }));
      },
    }),
    [view, query, filters, all, labels, today, changeFilters, attempt]
  );
};
