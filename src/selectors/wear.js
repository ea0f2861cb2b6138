import { createSelector } from '@reduxjs/toolkit';

import { costOf, isForeignOnly, pieceIdsOf } from '../records';
import { addMonths, compareDescending, yearsBefore } from '../utilities';
import { selectLooks } from './looks';
import { selectEntries } from './pieceEntries';
import { selectToday } from './records';

/** `{ days, lastWorn }` by piece id, the most recently worn first. Two looks on a day count once. */
export const selectWear = createSelector([selectLooks], looks => {
  const wear = new Map();
  looks.forEach(look => {
    const day = look.dateWorn;
    pieceIdsOf(look).forEach(id => {
      const known = wear.get(id);
      if (!known) wear.set(id, { days: 1, lastWorn: day, firstWorn: day, rank: wear.size });
      else if (known.firstWorn !== day) {
        known.days += 1;
        known.firstWorn = day;
      }
    });
  });
  return wear;
});

/** Hundredths per day worn, or undefined where the price or the wear is missing or nothing. */
export const costPerWear = (piece, wear) =>
  costOf(piece) && wear ? Math.max(1, Math.round(costOf(piece) / wear.days)) : undefined;

/** The most recently worn first, then those never worn. */
export const selectEntriesByLastWorn = createSelector(
  [selectEntries, selectWear],
  (entries, wear) => {
    const worn = new Array(wear.size);
    const neverWorn = [];
    entries.forEach(entry => {
      const rank = wear.get(entry.id)?.rank;
      if (rank === undefined) neverWorn.push(entry);
      else worn[rank] = entry;
    });
    return worn.filter(Boolean).concat(neverWorn);
  }
);

const LATELY_MONTHS = 3;

/** The entries that were not worn in the last three months, those never worn included. */
export const notWornLately = (entries, wear, today) => {
  const since = addMonths(today.slice(0, 7), -LATELY_MONTHS) + today.slice(7);
  return entries.filter(({ id }) => !(wear.get(id)?.lastWorn > since));
};

const selectOwnedWear = createSelector([selectEntriesByLastWorn, selectWear], (entries, wear) =>
  entries
    .filter(entry => entry.status === 'owned')
    .map(({ id, piece, value }) => {
      const worn = wear.get(id);
      const perWear = costPerWear(piece, worn);
      const worth = value ?? costOf(piece);
      return { id, piece, days: worn?.days, lastWorn: worn?.lastWorn, perWear, worth };
    })
);

const selectRanking = (isRanked, key) =>
  createSelector([selectOwnedWear], rows =>
    rows.filter(isRanked).sort((a, b) => compareDescending(a[key], b[key]))
  );

const selectWorstValue = selectRanking(row => row.perWear, 'perWear');

/**
 * Selectors of owned pieces, as `{ id, piece, days, lastWorn, perWear, worth }`, for each
 * question. `worth` is the appraised value, or else the price.
 */
export const WEAR_RANKINGS = {
  mostWorn: selectRanking(row => row.days, 'days'),
  neverWorn: selectRanking(row => !row.days, 'worth'),
  resting: createSelector([selectOwnedWear, selectToday], (rows, today) => {
    const yearAgo = yearsBefore(today, 1);
    return rows.filter(row => row.lastWorn <= yearAgo).reverse();
  }),
  bestValue: createSelector([selectWorstValue], rows => rows.slice().reverse()),
  worstValue: selectWorstValue,
};

const selectWearCounts = createSelector([selectOwnedWear], rows => {
  const worn = rows.filter(row => row.days);
  const uncosted = worn.filter(row => !row.perWear);
  const foreign = uncosted.filter(row => isForeignOnly(row.piece, 'purchasePrice')).length;
  return { owned: rows.length, worn: worn.length, foreign, unpriced: uncosted.length - foreign };
});

/** `{ owned, leftOut }`: how many pieces are owned, and how many a ranking leaves out, by reason. */
export const selectRankingScope = createSelector(
  [
    selectWearCounts,
    (state, ranking) => ranking,
    (state, ranking) => WEAR_RANKINGS[ranking](state),
  ],
  ({ owned, worn, foreign, unpriced }, ranking, rows) => {
    const neverWorn = owned - worn;
    const leftOut = {
      mostWorn: { neverWorn },
      neverWorn: { worn },
      resting: { neverWorn, wornThisYear: worn - rows.length },
    }[ranking] ?? { neverWorn, unpriced, foreign };
    return { owned, leftOut };
  }
);
