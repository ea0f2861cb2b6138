import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { findGifts, GIFT_SIDES, groupGifts, selectPeople } from '../../../selectors';
import { groupTitleOf } from './giftText';

// A piece that she gave away has no occasion on record.
const GROUPINGS = { received: ['person', 'year', 'occasion'], given: ['person', 'year'] };
const UNFILTERED = { query: '', year: undefined };

/** What the Gifts report shows, and `change` to alter its `side`, `grouping`, `year` or `query`. */
export const useGiftsReport = () => {
  const [view, setView] = useState({ side: 'received', grouping: 'person', ...UNFILTERED });
  const { side, year, query } = view;
  const grouping = GROUPINGS[side].includes(view.grouping) ? view.grouping : 'person';
  const all = useSelector(GIFT_SIDES[side]);
  const people = useSelector(selectPeople);

  const gifts = useMemo(() => findGifts(all, { year, query }), [all, year, query]);
  const sections = useMemo(
    () =>
      groupGifts(gifts, grouping, people).map(group => ({
        ...group,
        heading: groupTitleOf(group, grouping, side),
      })),
    [gifts, grouping, people, side]
  );
  const change = changes => setView(current => ({ ...current, ...changes }));

  return {
    ...{ side, year, query, grouping, all, gifts, sections, change },
    groupings: GROUPINGS[side],
    clearFilters: () => change(UNFILTERED),
    changeSide: next => change({ side: next, ...UNFILTERED }),
  };
};
