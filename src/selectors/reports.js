import { createSelector } from '@reduxjs/toolkit';

import { gainOf, isForeignOnly, isPurchase } from '../records';
import { compareAscending, compareDescending, foldText, groupInto, totalOf } from '../utilities';
import { totalsOfEntries } from './inventory';
import { selectTravelList, selectWishList } from './lists';
import { selectLooks } from './looks';
import { selectEntries, selectEntriesBy } from './pieceEntries';
import { indexBy } from './sortedLists';

export const selectPurchases = selectEntriesBy(() => 0, isPurchase);

export const yearsOfPurchases = entries =>
  [...indexBy(entries, 'year').keys()].filter(Boolean).sort().reverse();

/** Each of these is also a key of a piece's entry. */
export const PURCHASE_GROUPINGS = ['store', 'month', 'year'];

const purchaseGroupOf = (id, name, entries) => {
  const count = entries.length;
  let total = 0;
  let unknown = 0;
  let foreign = 0;
  for (let at = 0; at < count; at += 1) {
    const { price } = entries[at];
    if (price !== undefined) total += price;
    else if (entries[at].isPriceForeign) foreign += 1;
    else unknown += 1;
  }
  return { id, name, entries, total, unknown, foreign };
};

/** A store's spellings make one group, under the commonest. Each is folded once, not per piece. */
const storeGroupsOf = index => {
  const byUse = (a, b) => index.get(b).length - index.get(a).length || compareAscending(a, b);
  return [...groupInto([...index.keys()], foldText)].map(([id, spellings]) => {
    const lists = spellings.sort(byUse).map(text => index.get(text));
    return purchaseGroupOf(id, spellings[0], [].concat(...lists));
  });
};

/**
 * Spending by `store`, `month` or `year`, in one `year` or in all. Each group is `{ id, name,
 * total, unknown, foreign, entries }`, the largest total first; an empty `id` is the undated or
 * storeless. `unknown` and `foreign` count the prices that a total leaves out.
 */
export const purchaseReport = (purchases, { grouping, year }) => {
  const boughtIn = when => indexBy(purchases, 'year').get(when) ?? [];
  const index = year
    ? groupInto(boughtIn(year), entry => entry[grouping])
    : indexBy(purchases, grouping);
  const groups =
    grouping === 'store'
      ? storeGroupsOf(index)
      : [...index.keys()].map(id => purchaseGroupOf(id, id, index.get(id)));
  groups.sort((a, b) => b.total - a.total || compareDescending(a.id, b.id));
  const sumOf = key => groups.reduce((sum, group) => sum + group[key], 0);
  return {
    groups,
    total: sumOf('total'),
    unknown: sumOf('unknown'),
    foreign: sumOf('foreign'),
    undatedLeftOut: year ? boughtIn('').length : 0,
  };
};

export const selectSales = selectEntriesBy(
  (a, b) => compareDescending(a.piece.soldDate, b.piece.soldDate),
  piece => piece.status === 'sold'
);

const yearOfSale = ({ piece }) => piece.soldDate?.slice(0, 4) ?? '';

export const yearsOfSales = sales => [...new Set(sales.map(yearOfSale))].filter(Boolean);

/**
 * The sales of one `year`, or of all. `received` is before fees, and leaves out the `unknown` and
 * `foreign` amounts. `gain` and the `fees` taken from it cover all but `unknownGains` of the sales.
 */
export const salesReport = (sales, { year } = {}) => {
  const soldIn = when => sales.filter(entry => yearOfSale(entry) === when);
  const entries = year ? soldIn(year) : sales;
  const pieces = entries.map(({ piece }) => piece);
  const received = totalOf(pieces, piece => piece.soldAmount);
  const foreign = pieces.filter(piece => isForeignOnly(piece, 'soldAmount')).length;
  const withGain = pieces.filter(piece => gainOf(piece) !== undefined);
  return {
    entries,
    received: received.total,
    unknown: received.unknown - foreign,
    foreign,
    gain: withGain.length > 0 ? totalOf(withGain, gainOf).total : undefined,
    fees: totalOf(withGain, piece => piece.soldFees).total,
    unknownGains: pieces.length - withGain.length,
    undatedLeftOut: year ? soldIn('').length : 0,
  };
};

/** The eight figures, and under `gaps` what each sum of money leaves out. */
export const selectStatistics = createSelector(
  [selectEntries, selectSales, selectLooks, selectTravelList, selectWishList],
  (entries, sales, looks, travelList, wishList) => {
    const totals = totalsOfEntries(entries);
    const { received, unknown, foreign } = salesReport(sales);
    return {
      owned: totals.valued,
      spent: totals.paid,
      appraised: totals.appraised,
      sold: sales.length,
      received,
      looks: looks.length,
      travel: travelList.length,
      wishes: wishList.length,
      gaps: {
        spent: { noPrice: totals.unpriced, foreign: totals.foreignPrices },
        appraised: { noAppraisal: totals.unappraised, foreign: totals.foreignValues },
        received: { noAmount: unknown, foreign },
      },
    };
  }
);
