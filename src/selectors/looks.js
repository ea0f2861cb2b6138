import { formatDate } from '../localization';
import {
  dayOfLook,
  findInTable,
  isWearableOn,
  LOOK_FIELDS,
  pieceIdsOf,
  searchTextFrom,
} from '../records';
import {
  compareDescending,
  foldText,
  hasTerm,
  memoizeByObject,
  memoizeByValue,
  searchTermsOf,
  toSearchText,
} from '../utilities';
import { selectTable, selectToday } from './records';
import { indexBy, keepSorted } from './sortedLists';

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

/** These pieces, whatever became of them. One that was purged or has not arrived has no name. */
export const piecesWithIds = (ids, pieceTable) =>
  ids.map(id => findInTable(pieceTable, id) ?? unknownPiece(id));

export const piecesOfLook = (look, pieceTable) => piecesWithIds(pieceIdsOf(look), pieceTable);

const ownTextOf = searchTextFrom(LOOK_FIELDS);
const monthTextOf = memoizeByValue(month => toSearchText(formatDate(month, 'longMonth')));

export const searchTextOfLook = memoizeByObject(
  look => ownTextOf(look) + monthTextOf(dayOfLook(look).slice(0, 7))
);
export const foldedNameOf = memoizeByObject(piece => toSearchText(piece.name ?? ''));

/** The looks in whose own text, month or pieces' names every word of the query stands. */
export const findLooks = (looks, pieceTable, query) =>
  searchTermsOf(query).reduce((found, term) => {
    if (found.length === 0) return found;
    const named = pieceTable.rows.filter(piece => hasTerm(foldedNameOf(piece), term));
    const ids = new Set(named.map(piece => piece.id));
    const isNamed = id => ids.has(id);
    return found.filter(
      look => hasTerm(searchTextOfLook(look), term) || pieceIdsOf(look).some(isNamed)
    );
  }, looks);

/** The looks with a `{ kind: 'month', id }` heading before each month. */
export const underMonthHeadings = memoizeByObject(looks => {
  const rows = [];
  let month;
  looks.forEach(look => {
    if (!month || !look.dateWorn.startsWith(month)) {
      month = look.dateWorn.slice(0, 7);
      rows.push({ kind: 'month', id: month });
    }
    rows.push(look);
  });
  return rows;
});

const NONE = [];

export const looksWithPiece = (looks, pieceId) => indexBy(looks, 'jewelryIds').get(pieceId) ?? NONE;

export const looksWithPerson = (looks, personKey) =>
  looks.filter(look => look.people?.some(name => foldText(name) === personKey));

const MOST_RECENT_LOOKS = 6;

/** The latest looks that could be logged again on a past day, each set of pieces once. */
export const selectLooksToRepeat = (state, day) => {
  if (day > selectToday(state)) return [];
  const pieceTable = selectTable('jewelry')(state);
  const byPieces = new Map();
  for (const look of selectLooks(state)) {
    const wearable = piecesOfLook(look, pieceTable).filter(piece => isWearableOn(piece, day));
    const key = wearable
      .map(piece => piece.id)
      .sort()
      .join();
    if (key && !byPieces.has(key)) byPieces.set(key, look);
    if (byPieces.size === MOST_RECENT_LOOKS) break;
  }
  return [...byPieces.values()];
};
