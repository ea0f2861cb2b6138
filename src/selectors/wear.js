import { createSelector } from '@reduxjs/toolkit';

import { costOf, pieceIdsOf } from '../records';
import { compareDescending, yearsBefore } from '../utilities';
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

const selectOwnedWear = createSelector([selectEntriesByLastWorn, selectWear], (entries, wear) =>
  entries
    .filter(entry => entry.status === 'owned')
    .map(({ id, piece }) => {
      const worn = wear.get(id);
      const perWear = costPerWear(piece, worn);
      return { id, piece, days: worn?.days, lastWorn: worn?.lastWorn, perWear };
    })
);

const selectRanking = (isRanked, key) =>
  createSelector([selectOwnedWear], rows =>
    rows.filter(isRanked).sort((a, b) => compareDescending(a[key], b[key]))
  );

const selectWorstValue = selectRanking(row => row.perWear, 'perWear');

/** Selectors of owned pieces, as `{ id, piece, days, lastWorn, perWear }`, for each question. */
export const WEAR_RANKINGS = {
  mostWorn: selectRanking(row => row.days, 'days'),
  neverWorn: createSelector([selectOwnedWear], rows => rows.filter(row => !row.days)),
  resting: createSelector([selectOwnedWear, selectToday], (rows, today) => {
    const yearAgo = yearsBefore(today, 1);
    return rows.filter(row => row.lastWorn <= yearAgo).reverse();
  }),
  bestValue: createSelector([selectWorstValue], rows => rows.slice().reverse()),
  worstValue: selectWorstValue,
};
