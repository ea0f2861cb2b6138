import { createSelector } from '@reduxjs/toolkit';

import { findInTable, isAtHomeOn, pieceIdsOf } from '../records';
import {
  compareDescending,
  foldText,
  memoizeByObject,
  memoizeByValue,
  monthOf,
} from '../utilities';
import { selectTable, selectToday } from './records';
import { indexBy, keepSorted } from './sortedLists';

const byRecency = (a, b) =>
  compareDescending(a.dateWorn, b.dateWorn) ||
  b.createdAt - a.createdAt ||
  compareDescending(a.id, b.id);

const sortLooks = keepSorted(look => look.dateWorn && look, byRecency);

/** The looks that were worn, the most recent first. Plans are not among them. */
export const selectLooks = state => sortLooks(selectTable('look')(state));

export const selectLooksByDay = state => indexBy(selectLooks(state), 'dateWorn');

/** A piece's page needs only these, and so does not wait for every look to be sorted. */
export const selectLooksOfToday = createSelector(
  [selectTable('look'), selectToday],
  ({ rows }, today) => rows.filter(look => look.dateWorn === today && !look.deleted).sort(byRecency)
);

const unknownPiece = memoizeByValue(id => ({ id, deleted: true }));

/** These pieces, whatever became of them. One that was purged or has not arrived has no name. */
export const piecesWithIds = (ids, pieceTable) =>
  ids.map(id => findInTable(pieceTable, id) ?? unknownPiece(id));

export const piecesOfLook = (look, pieceTable) => piecesWithIds(pieceIdsOf(look), pieceTable);

/** The looks with a `{ kind: 'month', id }` heading before each month, or year without one. */
export const underMonthHeadings = memoizeByObject(looks => {
  const rows = [];
  let month;
  looks.forEach(look => {
    if (monthOf(look.dateWorn) !== month) {
      month = monthOf(look.dateWorn);
      rows.push({ kind: 'month', id: month });
    }
    rows.push(look);
  });
  return rows;
});

/** The looks that may have been worn in a month: those of its days, and those dated only by it or its year. */
export const looksOfMonth = (looks, month) =>
  looks.filter(look => month.startsWith(monthOf(look.dateWorn)));

const NONE = [];

export const looksWithPiece = (looks, pieceId) => indexBy(looks, 'jewelryIds').get(pieceId) ?? NONE;

export const looksWithPerson = (looks, personKey) =>
  looks.filter(look => look.people?.some(name => foldText(name) === personKey));

const MOST_RECENT_LOOKS = 6;

/** The latest looks that could be logged again on a past day, each set of pieces once. */
export const selectLooksToRepeat = (state, day) => {
  const today = selectToday(state);
  if (day > today) return [];
  const isOffered = piece => !piece.deleted && isAtHomeOn(piece, day, today);
  const pieceTable = selectTable('jewelry')(state);
  const byPieces = new Map();
  for (const look of selectLooks(state)) {
    const wearable = piecesOfLook(look, pieceTable).filter(isOffered);
    const key = wearable
      .map(piece => piece.id)
      .sort()
      .join();
    if (key && !byPieces.has(key)) byPieces.set(key, look);
    if (byPieces.size === MOST_RECENT_LOOKS) break;
  }
  return [...byPieces.values()];
};
