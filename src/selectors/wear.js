import { createSelector } from '@reduxjs/toolkit';

import { costOf, countDaysWorn, pieceIdsOf } from '../records';
import { addMonths, endOfPeriod, memoizeByObject, monthOf } from '../utilities';
import { looksWithPiece, selectLooks } from './looks';
import { selectEntries } from './pieceEntries';

// A piece keeps its list of looks until one of them changes, so a save recounts only its own pieces.
const wearIn = memoizeByObject(looks => ({
  days: countDaysWorn(looks),
  lastWorn: looks[0].dateWorn,
  looks,
}));

/** `get(pieceId)` gives `{ days, lastWorn, looks }`, or undefined for a piece that was never worn. */
export const selectWear = createSelector([selectLooks], looks => ({
  get: pieceId => {
    const own = looksWithPiece(looks, pieceId);
    return own.length > 0 ? wearIn(own) : undefined;
  },
  has: pieceId => looksWithPiece(looks, pieceId).length > 0,
}));

export const dividedByWear = (hundredths, wear) =>
  hundredths && wear ? Math.max(1, Math.round(hundredths / wear.days)) : undefined;

/** Hundredths per day worn, or undefined where the price or the wear is missing or nothing. */
export const costPerWear = (piece, wear) => dividedByWear(costOf(piece), wear);

const rankByLastWorn = memoizeByObject(looks => {
  const ranks = new Map();
  looks.forEach(look => pieceIdsOf(look).forEach(id => ranks.has(id) || ranks.set(id, ranks.size)));
  return ranks;
});

/** The most recently worn first, then those never worn. */
export const selectEntriesByLastWorn = createSelector(
  [selectEntries, selectLooks],
  (entries, looks) => {
    const ranks = rankByLastWorn(looks);
    const worn = new Array(ranks.size);
    const neverWorn = [];
    entries.forEach(entry => {
      const rank = ranks.get(entry.id);
      if (rank === undefined) neverWorn.push(entry);
      else worn[rank] = entry;
    });
    return worn.filter(Boolean).concat(neverWorn);
  }
);

/** A look dated 2026 may have been worn on any day of that year, so it counts until the year ends. */
export const mayBeWornAfter = (wear, day) =>
  !!wear?.looks.some(look => endOfPeriod(look.dateWorn) > endOfPeriod(day));

const LATELY_MONTHS = 3;

/** The entries that were not worn in the last three months, those never worn included. */
export const notWornLately = (entries, wear, today) => {
  const month = monthOf(today);
  const since = today.replace(month, addMonths(month, -LATELY_MONTHS));
  return entries.filter(({ id }) => !mayBeWornAfter(wear.get(id), since));
};
