import { createSelector } from '@reduxjs/toolkit';

import { compareAscending, compareDescending, foldText, groupInto, totalOf } from '../utilities';
import { indexBy } from './sortedLists';
import { totalsOfEntries } from './inventory';
import { selectTravelList, selectWishList } from './lists';
import { selectLooks } from './looks';
import { selectEntries, selectEntriesBy } from './pieceEntries';

/** The pieces with a price, a store or a purchase date. */
export const selectPurchases = selectEntriesBy(
  () => 0,
  piece => piece.purchasePrice !== undefined || piece.purchaseStore || piece.purchaseDate
);

export const yearsOfPurchases = entries =>
  [...indexBy(entries, 'year').keys()].filter(Boolean).sort().reverse();

/** Each is a key of an entry. */
export const PURCHASE_GROUPINGS = ['store', 'month', 'year'];

/**
 * Spending by `store`, `month` or `year`, in one `year` or in all. Each group is `{ id, name,
 * total, unknown, entries }`, the largest total first; an empty `id` is the undated or storeless.
 */
export const purchaseReport = (purchases, { grouping, year }) => {
  const boughtIn = when => indexBy(purchases, 'year').get(when) ?? [];
  const index = year
    ? groupInto(boughtIn(year), entry => entry[grouping])
    : indexBy(purchases, grouping);
  const byUse = (a, b) => index.get(b).length - index.get(a).length || compareAscending(a, b);
  // Only a store has spellings. Folding each of those, not each piece, keeps this quick.
  const spellingsById = groupInto([...index.keys()], grouping === 'store' ? foldText : String);
  const groups = [];
  spellingsById.forEach((spellings, id) => {
    const entries = [].concat(...spellings.sort(byUse).map(text => index.get(text)));
    const group = { id, name: spellings[0], entries, total: 0, unknown: 0 };
    entries.forEach(({ price }) => {
      if (price === undefined) group.unknown += 1;
      else group.total += price;
    });
    groups.push(group);
  });
  groups.sort((a, b) => b.total - a.total || compareDescending(a.id, b.id));
  return {
    groups,
    total: totalOf(groups, group => group.total).total,
    undatedLeftOut: year ? boughtIn('').length : 0,
  };
};

export const selectSales = selectEntriesBy(
  (a, b) => compareDescending(a.piece.soldDate, b.piece.soldDate),
  piece => piece.status === 'sold'
);

export const selectMoneyReceived = createSelector([selectSales], sales =>
  totalOf(sales, entry => entry.piece.soldAmount)
);

export const selectStatistics = createSelector(
  [selectEntries, selectSales, selectMoneyReceived, selectLooks, selectTravelList, selectWishList],
  (entries, sales, received, looks, travelList, wishList) => {
    const { valued, paid, appraised } = totalsOfEntries(entries);
    return {
      owned: valued,
      spent: paid,
      appraised,
      sold: sales.length,
      received: received.total,
      looks: looks.length,
      travel: travelList.length,
      wishes: wishList.length,
    };
  }
);
