import { createSelector } from '@reduxjs/toolkit';

import { compareAscending, compareDescending, yearsBefore } from '../utilities';
import { selectToday } from './records';
import { dividedByWear, mayBeWornAfter, selectEntriesByLastWorn, selectWear } from './wear';

const selectOwnedWear = createSelector([selectEntriesByLastWorn, selectWear], (entries, wear) => {
  const worn = [];
  const neverWorn = [];
  entries.forEach(entry => {
    if (entry.status !== 'owned') return;
    const row = { id: entry.id, piece: entry.piece, entry, wear: wear.get(entry.id) };
    (row.wear ? worn : neverWorn).push(row);
  });
  return { worn, neverWorn };
});

const heading = (id, rows) => (rows.length > 0 ? [{ kind: 'heading', id }] : []);

/**
 * Rows by `amount`, the largest first unless `isAscending`. An amount in another `currency` cannot
 * be compared with the user's own, so such rows follow under a heading, by currency.
 */
const rankedByAmount = (rows, isAscending) => {
  const compare = isAscending ? compareAscending : compareDescending;
  const own = rows.filter(row => row.amount !== undefined && !row.currency);
  const foreign = rows.filter(row => row.amount !== undefined && row.currency);
  own.sort((a, b) => compare(a.amount, b.amount));
  foreign.sort((a, b) => compareAscending(a.currency, b.currency) || compare(a.amount, b.amount));
  return own.concat(heading('foreign', foreign), foreign);
};

const paidFor = ({ price, isPriceForeign, piece }) =>
  isPriceForeign ? piece.purchasePriceForeign : { amount: price };

/** The appraised value or else the price, and of the two, one in the user's own currency first. */
const worthOf = entry => {
  if (entry.value !== undefined) return { amount: entry.value, isAppraised: true };
  if (entry.price !== undefined || !entry.isValueForeign) return paidFor(entry);
  return { ...entry.appraisal.appraisedValueForeign, isAppraised: true };
};

const selectCosts = createSelector([selectOwnedWear], ({ worn }) =>
  worn.map(({ id, piece, entry, wear }) => {
    const { amount: paid, currency } = paidFor(entry);
    return { id, piece, wear, paid, currency, amount: dividedByWear(paid, wear) };
  })
);

/**
 * Selectors of owned pieces, as `{ id, piece, wear }`, for each question. Where money ranks them,
 * they also have its `amount` and any foreign `currency`, and a row may be a `heading`.
 */
export const WEAR_RANKINGS = {
  mostWorn: createSelector([selectOwnedWear], ({ worn }) =>
    worn.slice().sort((a, b) => b.wear.days - a.wear.days)
  ),
  neverWorn: createSelector([selectOwnedWear], ({ neverWorn }) => {
    const rows = neverWorn.map(({ id, piece, entry }) => {
      const { amount, currency, isAppraised } = worthOf(entry);
      return { id, piece, amount, currency, isAppraised };
    });
    const ranked = rankedByAmount(rows);
    const unvalued = rows.filter(row => row.amount === undefined);
    return ranked.concat(ranked.length > 0 ? heading('unvalued', unvalued) : [], unvalued);
  }),
  resting: createSelector([selectOwnedWear, selectToday], ({ worn }, today) => {
    const yearAgo = yearsBefore(today, 1);
    return worn.filter(row => !mayBeWornAfter(row.wear, yearAgo)).reverse();
  }),
  bestValue: createSelector([selectCosts], rows => rankedByAmount(rows, true)),
  worstValue: createSelector([selectCosts], rows => rankedByAmount(rows)),
};

/** How many pieces are `owned`, and how many of those were `worn`. */
export const selectWearCounts = createSelector([selectOwnedWear], ({ worn, neverWorn }) => ({
  worn: worn.length,
  owned: worn.length + neverWorn.length,
}));
