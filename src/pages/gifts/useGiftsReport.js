import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { findGifts, GIFT_SIDES, giftSections, selectPeople } from '../../selectors';
import { useViewState } from '../shared';

const UNFILTERED = { query: '', year: undefined };

/**
 * What the Gifts report shows. `view` is `{ side, grouping, year, query }`, and `change` alters any
 * of those, `isSearching` or `showsAmounts`.
 */
export const useGiftsReport = () => {
  const [state, setState] = useViewState('gifts', {
    side: 'received',
    grouping: 'person',
    ...UNFILTERED,
  });
  const { side, year, query, isSearching, showsAmounts } = state;
  // A piece that is only meant for someone has no gift date or occasion to group by.
  const isDated = side !== 'meant';
  const grouping = isDated ? state.grouping : 'person';
  const view = useMemo(() => ({ side, grouping, year, query }), [side, grouping, year, query]);
  const all = useSelector(GIFT_SIDES[side]);
  const people = useSelector(selectPeople);

  const gifts = useMemo(() => findGifts(all, { year, query }), [all, year, query]);
  const sections = useMemo(() => giftSections(gifts, view, people), [gifts, view, people]);
  const change = changes => setState(current => ({ ...current, ...changes }));

  return {
    ...{ view, isDated, isSearching, showsAmounts, all, gifts, sections, change },
    clearFilters: () => change(UNFILTERED),
    changeSide: next => change({ side: next, isSearching: false, ...UNFILTERED }),
  };
};
