import { findInTable, LOOK_FIELDS, pieceIdsOf, searchTextFrom } from '../records';
import {
  compareDescending,
  foldText,
  groupInto,
  memoizeByObject,
  memoizeByValue,
  searchWords,
} from '../utilities';
import { indexBy } from './indexedLists';
import { keepSorted } from './keepSorted';
import { selectTable } from './records';

const sortLooks = keepSorted(
  look => look.dateWorn && look,
  (a, b) =>
    compareDescending(a.dateWorn, b.dateWorn) ||
    b.createdAt - a.createdAt ||
    compareDescending(a.id, b.id)
);

/** The looks that were worn, the most recent first. Plans are not among them. */
export const selectLooks = state => sortLooks(selectTable('look')(state));

export const selectLooksByDay = state => indexBy(selectLooks(state), 'dateWorn');

const unknownPiece = memoizeByValue(id => ({ id, deleted: true }));

/** A look's pieces, whatever became of them. One that was purged or has not arrived has no name. */
export const piecesOfLook = (look, pieceTable) =>
  pieceIdsOf(look).map(id => findInTable(pieceTable, id) ?? unknownPiece(id));

export const searchTextOfLook = memoizeByObject(searchTextFrom(LOOK_FIELDS));
export const foldedNameOf = memoizeByObject(piece => foldText(piece.name ?? ''));

/** The looks in whose own text, or in whose pieces' names, every word of the query stands. */
export const findLooks = (looks, pieceTable, query) =>
  searchWords(query).reduce((found, word) => {
    const named = pieceTable.rows.filter(piece => foldedNameOf(piece).includes(word));
    const ids = new Set(named.map(piece => piece.id));
    const hasWord = id => ids.has(id);
    return found.filter(
      look => searchTextOfLook(look).includes(word) || pieceIdsOf(look).some(hasWord)
    );
  }, looks);

/** The looks with a `{ kind: 'month', id }` heading before each month. */
export const underMonthHeadings = looks =>
  [].concat(
    ...[...groupInto(looks, look => look.dateWorn.slice(0, 7))].map(([id, group]) => [
      { kind: 'month', id },
      ...group,
    ])
  );

export const looksWithPiece = (looks, pieceId) =>
  looks.filter(look => pieceIdsOf(look).includes(pieceId));
