import { LABEL_TYPES, pieceIdsOf } from '../records';
import { PIECE_ORDERS, selectJewelryView, totalsOfEntries } from './inventory';
import { withStatusOf } from './jewelryList';
import { selectLooks } from './looks';
import { selectTable } from './records';
import { selectWear } from './wear';

/** More pieces than the tallest window shows, in whole lines of a grid. */
export const FIRST_PAGE_SIZE = 48;

/** Whether the store holds only the jewelry list's first page, as the rest is still being read. */
export const selectIsOpening = state => !!state.firstPage;

/** The whole list's totals while the store holds only its first page. */
export const selectFirstPageTotals = state => state.firstPage?.totals;

/** The looks that put these pieces in the order "last worn". */
const latestLooksOf = (state, pieces) =>
  pieces
    .filter(({ id }) => selectWear(state).has(id))
    .map(({ id }) => selectLooks(state).find(look => pieceIdsOf(look).includes(id)));

/**
 * The `keys` of the records from which the list's own selectors give its first page, and its
 * `totals`. Null for a collection so small that a launch may as well read it all.
 */
export const firstPageNoteOf = (state, appVersion) => {
  const { order, status } = selectJewelryView(state);
  const all = PIECE_ORDERS[order](state);
  if (all.length <= FIRST_PAGE_SIZE) return null;
  const entries = withStatusOf(all, status);
  const pieces = entries.slice(0, FIRST_PAGE_SIZE).map(({ piece }) => piece);
  const records = new Set([
    ...pieces,
    ...(order === 'lastWorn' ? latestLooksOf(state, pieces) : []),
    ...['setting', ...LABEL_TYPES].flatMap(type =>
      selectTable(type)(state).rows.filter(({ deleted }) => !deleted)
    ),
  ]);
  const keys = [...records].map(({ type, id }) => [type, id]);
  return { appVersion, order, status, totals: totalsOfEntries(entries), keys };
};

/** Another version of the app may sort or total by other rules. */
export const isFirstPageCurrent = ({ firstPage, local }, appVersion) =>
  firstPage.totals?.count > 0 &&
  firstPage.appVersion === appVersion &&
  ['order', 'status'].every(key => firstPage[key] === selectJewelryView({ local })[key]);
