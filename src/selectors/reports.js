import { createSelector } from '@reduxjs/toolkit';

import { coverOf, foreignGainOf, gainOf, isForeignOnly, isPurchase } from '../records';
import {
  compareAscending,
  compareDescending,
  foldText,
  groupInto,
  memoizeByObject,
  memoizeByValue,
  totalOf,
  yearOf,
} from '../utilities';
import { lacksPrice } from './findEntries';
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

/**
 * The sums of one group of an index. A save replaces only the groups that it touches, so the others
 * are not added up again.
 */
const sumsOf = memoizeByObject(entries => {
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
  return { total, unknown, foreign };
});

const addUp = sums => {
  let total = 0;
  let unknown = 0;
  let foreign = 0;
  sums.forEach(sum => {
    total += sum.total;
    unknown += sum.unknown;
    foreign += sum.foreign;
  });
  return { total, unknown, foreign };
};

const purchaseGroupOf = (id, name, entries, { total, unknown, foreign } = sumsOf(entries)) => ({
  id,
  name,
  entries,
  total,
  unknown,
  foreign,
});

const foldStore = memoizeByValue(foldText);

/** A store's spellings make one group, under the commonest. Each is folded once, not per piece. */
const storeGroupsOf = index => {
  const byUse = (a, b) => index.get(b).length - index.get(a).length || compareAscending(a, b);
  return [...groupInto([...index.keys()], foldStore)].map(([id, spellings]) => {
    const lists = spellings.sort(byUse).map(text => index.get(text));
    return lists.length === 1
      ? purchaseGroupOf(id, spellings[0], lists[0])
      : purchaseGroupOf(id, spellings[0], [].concat(...lists), addUp(lists.map(sumsOf)));
  });
};

/**
 * Spending by `store`, `month` or `year`, in one `year` or in all. Each group is `{ id, name,
 * total, unknown, foreign, entries }`, the largest total first; an empty `id` is the undated or
 * storeless. `unknown` and `foreign` count the prices that a total leaves out.
 */
export const purchaseReport = (purchases, { grouping, year }) => {
  const boughtIn = when => indexBy(purchases, 'year').get(when) ?? [];
  const index = indexBy(year ? boughtIn(year) : purchases, grouping);
  const groups =
    grouping === 'store'
      ? storeGroupsOf(index)
      : [...index.keys()].map(id => purchaseGroupOf(id, id, index.get(id)));
  groups.sort((a, b) => b.total - a.total || compareDescending(a.id, b.id));
  return { groups, ...addUp(groups), undatedLeftOut: year ? boughtIn('').length : 0 };
};

export const selectSales = selectEntriesBy(
  (a, b) => compareDescending(a.piece.soldDate, b.piece.soldDate),
  piece => piece.status === 'sold'
);

const yearOfSale = ({ piece }) => yearOf(piece.soldDate ?? '');

export const yearsOfSales = sales => [...new Set(sales.map(yearOfSale))].filter(Boolean);

/** A sale's gain as `{ amount }`, with its `currency` where it is known only in a foreign one. */
export const gainOfSale = piece => {
  const amount = gainOf(piece);
  return amount === undefined ? foreignGainOf(piece) : { amount };
};

/** One gain for each currency, the collection's first. */
const addUpGains = gains =>
  [...groupInto(gains, gain => gain.currency ?? '')]
    .sort(([a], [b]) => compareAscending(a, b))
    .map(([, group]) => ({ ...group[0], amount: totalOf(group, gain => gain.amount).total }));

/**
 * The sales of one `year`, or of all. `received` is before fees, and leaves out the `unknown` and
 * `foreign` amounts. `afterFees` is undefined unless there were fees and all are known. `gains`
 * cover `countWithGain` of the sales.
 */
export const salesReport = (sales, { year } = {}) => {
  const soldIn = when => sales.filter(entry => yearOfSale(entry) === when);
  const entries = year ? soldIn(year) : sales;
  const pieces = entries.map(({ piece }) => piece);
  const counted = pieces.filter(piece => piece.soldAmount !== undefined);
  const received = totalOf(counted, piece => piece.soldAmount).total;
  const fees = totalOf(counted, piece => piece.soldFees).total;
  const areFeesKnown = !counted.some(piece => isForeignOnly(piece, 'soldFees'));
  const foreign = pieces.filter(piece => isForeignOnly(piece, 'soldAmount')).length;
  const gains = pieces.map(gainOfSale).filter(Boolean);
  return {
    entries,
    received,
    unknown: pieces.length - counted.length - foreign,
    foreign,
    afterFees: fees > 0 && areFeesKnown ? received - fees : undefined,
    gains: addUpGains(gains),
    countWithGain: gains.length,
    undatedLeftOut: year ? soldIn('').length : 0,
  };
};

/** A sum of money is undefined where there are `entries` and none of them `hasAmount`. */
const knownTotal = (total, entries, hasAmount) =>
  entries.length === 0 || entries.some(hasAmount) ? total : undefined;

const selectTotals = createSelector([selectEntries], entries => totalsOfEntries(entries));

/** Money spent in all years, and what it leaves out. Purchases and Statistics both show this. */
export const selectSpending = createSelector([selectEntries, selectTotals], (entries, totals) => ({
  total: knownTotal(totals.paid, entries, entry => entry.price !== undefined),
  gaps: { noPrice: entries.filter(lacksPrice).length, foreign: totals.foreignPrices },
}));

const MOST_PICTURED = 5;

/** The eight figures, under `gaps` what each sum of money leaves out, and a few pieces to picture. */
export const selectStatistics = createSelector(
  [
    selectEntries,
    selectTotals,
    selectSpending,
    selectSales,
    selectLooks,
    selectTravelList,
    selectWishList,
  ],
  (entries, totals, spending, sales, looks, travelList, wishList) => {
    const owned = indexBy(entries, 'status').get('owned') ?? [];
    const { received, afterFees, unknown, foreign } = salesReport(sales);
    return {
      owned: totals.valued,
      spent: spending.total,
      appraised: knownTotal(totals.appraised, owned, entry => entry.value !== undefined),
      sold: sales.length,
      received: knownTotal(received, sales, ({ piece }) => piece.soldAmount !== undefined),
      afterFees,
      looks: looks.length,
      travel: travelList.length,
      wishes: wishList.length,
      gaps: {
        spent: spending.gaps,
        appraised: { noAppraisal: totals.unappraised, foreign: totals.foreignValues },
        received: { noAmount: unknown, foreign },
      },
      pictured: owned
        .filter(({ piece }) => coverOf(piece))
        .slice(0, MOST_PICTURED)
        .map(({ piece }) => piece),
    };
  }
);
