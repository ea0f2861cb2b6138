import { findEntries } from './findEntries';
import { selectLabels } from './labels';
import { looksWithPiece, selectLooks, selectLooksByDay, underMonthHeadings } from './looks';
import { selectPlans } from './plans';
import { selectEntriesByLastWorn, selectRankingScope } from './wear';

/** Short steps, each a function of the state, that fill the caches behind the first screens of Looks. */
export const LOOK_PREPARATIONS = [
  selectPlans,
  selectLooksByDay,
  state => underMonthHeadings(selectLooks(state)),
  state => looksWithPiece(selectLooks(state)),
  state =>
    findEntries(selectEntriesByLastWorn(state), {
      filters: { status: 'owned' },
      labels: selectLabels(state),
    }),
  state => selectRankingScope(state, 'mostWorn'),
];
