import { createSelector } from '@reduxjs/toolkit';

import { compareAscending, compareDescending, foldText, groupInto, totalOf } from '../utilities';
import { totalsOfEntries } from './inventory';
import { selectTravelList, selectWishList } from './lists';
import { selectLooks } from './looks';
import { selectEntries, selectEntriesBy } from './pieceEntries';

/** The pieces with a price, a store or a purchase date. */
export const selectPurchases = createSelector([selectEntries], entries =>
  entries.filter(
    entry => entry.price !== undefined || entry.store || entry.purchaseDate !== undefined
  )
);

export const yearsOfPurchases = entries =>
  [...new Set(entries.map(entry => entry.purchaseDate?.slice(0, 4)))]
    .filter(Boolean)
    .sort()
    .reverse();

// A year-only date keeps its four digits as its month: "1987, month unknown".
const GROUP_TEXT = {
  store: entry => entry.store ?? '',
  month: entry => entry.purchaseDate?.slice(0, 7) ?? '',
  year: entry => entry.purchaseDate?.slice(0, 4) ?? '',
};

export const PURCHASE_GROUPINGS = Object.keys(GROUP_TEXT);

/**
 * Spending by `store`, `month` or `year`, in one `year` or in all. Each group is `{ id, name,
 * total, unknown, entries }`, the largest total first; an empty `id` is the undated or storeless.
 */
export const purchaseReport = (purchases, { grouping, year }) => {
  const shown = year ? purchases.filter(entry => entry.purchaseDate?.startsWith(year)) : purchases;
  // Folding each distinct spelling, not each piece, is what keeps this quick.
  const spellings = [...groupInto(shown, GROUP_TEXT[grouping])].sort(
    (a, b) => b[1].length - a[1].length || compareAscending(a[0], b[0])
  );
  const groups = [...groupInto(spellings, ([text]) => foldText(text))]
    .map(([id, parts]) => {
      const entries = [].concat(...parts.map(part => part[1]));
      return { id, name: parts[0][0], entries, ...totalOf(entries, entry => entry.price) };
    })
    .sort((a, b) => b.total - a.total || compareDescending(a.id, b.id));
  return {
    groups,
    total: totalOf(groups, group => group.total).total,
    undatedLeftOut: year ? purchases.filter(entry => !entry.purchaseDate).length : 0,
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
