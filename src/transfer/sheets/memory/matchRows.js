import { baseOf, isPurged, isUndone } from '../../../records';
import { forEachSlice, groupInto } from '../../../utilities';
import { comparableNameOf, isTelling, resemblanceOf, serialOf } from './resemblance';
import { memoryOf } from './sheetMemory';

// Bounds the work where thousands of pieces share a name or a price.
const MOST_COMPARED = 20;
const MOST_OFFERED = 3;

/** What a row or piece is looked up by. A name with a slip in it still has its start or its end. */
const searchKeysOf = (piece, prints, numberFact) => {
  const name = comparableNameOf(piece);
  const keys = [`name ${name}`, `start ${name.slice(0, 3)}`, `end ${name.slice(-3)}`];
  if (serialOf(piece)) keys.push(`serial ${serialOf(piece)}`);
  prints.forEach((print, fact) => {
    if (fact === 'name' || fact === numberFact || isTelling(fact)) keys.push(print);
  });
  return keys;
};

/** Returns a function that gives a row's likeliest pieces, in groups that cannot be told apart. */
const createSearch = (pieces, { printsOfPiece, printsOfRow, numberFact }) => {
  const sameness = piece =>
    `${piece.deleted} ${piece.sheetFingerprints ?? [...printsOfPiece(piece).values()]}`;
  const groupsByKey = new Map();
  groupInto(pieces, sameness).forEach(group => {
    const [piece] = group;
    const keys = searchKeysOf(piece, printsOfPiece(piece), numberFact);
    new Set([...keys, ...memoryOf(piece).values()]).forEach(key => {
      if (!groupsByKey.has(key)) groupsByKey.set(key, []);
      groupsByKey.get(key).push(group);
    });
  });
  return row => {
    const rarestFirst = searchKeysOf(row.piece, printsOfRow(row), numberFact)
      .map(key => groupsByKey.get(key) ?? [])
      .sort((a, b) => a.length - b.length);
    const found = new Set(rarestFirst.flatMap(groups => groups.slice(0, MOST_COMPARED)));
    return [...found].slice(0, MOST_COMPARED);
  };
};

const numberOfPiece = (piece, { numberFact, slotOf, printsOfPiece }) =>
  memoryOf(piece).get(slotOf(numberFact)) ?? printsOfPiece(piece).get(numberFact);

/** Each pair of a row and a group of pieces that have enough in common to be one, the best first. */
const findPairs = async (rows, allRows, pieces, isOfSheet) => {
  const pairs = [];
  for (const [table, own] of groupInto(rows, row => row.table)) {
    const { memory } = table;
    const search = createSearch(pieces, memory);
    const numberOf = row => memory.printsOfRow(row).get(memory.numberFact);
    const numbers = new Set(
      memory.numberFact && allRows.filter(row => row.table === table).map(numberOf)
    );
    const pairsOf = row =>
      search(row).flatMap(group => {
        const pair = {
          row,
          group,
          ...resemblanceOf(row, group[0]),
          isOfSheet: isOfSheet(group[0]),
        };
        pair.score = pair.shared - pair.differing - (group[0].deleted ? 0.1 : 0);
        // A piece's number is still on some row if the sheet has only been renumbered.
        const number = numberOf(row) && numberOfPiece(group[0], memory);
        pair.hasNewNumber = !!number && !numbers.has(number);
        return pair.shared > pair.differing || (pair.isOfSheet && pair.shared >= 2) ? pair : [];
      });
    await forEachSlice(own, slice => slice.forEach(row => pairs.push(...pairsOf(row))));
  }
  return pairs.sort((a, b) => b.score - a.score);
};

/** Less is needed where the piece came from this very sheet, and its own row is no longer there. */
const isClear = ({ shared, differing, hasName, hasSerial, isOfSheet }, isSheetOfNamesakes) =>
  (hasName && shared >= differing * 3) ||
  (isOfSheet && shared >= differing) ||
  ((hasSerial || (hasName && isSheetOfNamesakes)) && shared > differing);

const pairBestFirst = (pairs, rows, matches) => {
  const pairsByRow = groupInto(pairs, ({ row }) => row);
  const countRows = isSo => [...pairsByRow.values()].filter(isSo).length;
  const isEveryRowNamed = countRows(own => own.some(one => one.hasName)) === rows.length;
  const isRenumbered =
    countRows(([best, next]) => best.hasNewNumber && best.score !== next?.score) >
    Math.max(1, rows.length / 2);

  pairs.forEach(pair => {
    const { row, group } = pair;
    if (matches.has(row) || group.length === 0) return;
    const open = pairsByRow.get(row).filter(other => other.group.length > 0);
    const isTied = open[1]?.score === pair.score;
    const isInDoubt = pair.hasNewNumber && !isRenumbered;
    // A new number on one of several equal rows is one more such piece.
    if (isInDoubt && isTied) return;
    const memory = memoryOf(group[0]);
    const isOfOtherSheet = memory.size > 0 && !memory.has(row.table.memory.slotOf('name'));
    const isSure =
      isClear(pair, isEveryRowNamed && !isOfOtherSheet) &&
      !isInDoubt &&
      (!isTied || !pair.differing);
    const candidates = open.slice(0, MOST_OFFERED).map(other => other.group[0]);
    const piece = group.shift();
    if (isSure) matches.set(row, { piece });
    else if (!piece.deleted)
      matches.set(row, { candidates: candidates.filter(one => !one.deleted) });
  });
};

/**
 * Resolves to a map from rows to `{ piece }`, or to `{ candidates }` where the user must say. A row is
 * the piece that its ID names, that was read from the same cells, or else that clearly shares most
 * with it. The piece may be a deleted one. No piece is taken twice.
 */
export const matchRows = async (rows, stored, piecesUnderId) => {
  const matches = new Map();
  const free = new Set(stored.filter(piece => !isUndone(piece)));
  const rowsLeft = () => (free.size > 0 ? rows.filter(row => !matches.has(row)) : []);
  const pairWith = pieceOf =>
    rowsLeft().forEach(row => {
      const piece = pieceOf(row);
      if (free.delete(piece)) matches.set(row, { piece });
    });
  const underItsId = isWanted => row =>
    piecesUnderId(row.piece.id).find(piece => free.has(piece) && isWanted(piece, row));

  pairWith(underItsId((piece, row) => row.hasOwnId && !piece.deleted));
  // Each list is taken from its end, so the deleted pieces go first.
  const byMemory = groupInto(
    rowsLeft().length > 0 ? [...free].reverse().sort((a, b) => b.deleted - a.deleted) : [],
    piece => piece.sheetFingerprints
  );
  byMemory.delete(undefined);
  if (byMemory.size > 0) {
    await forEachSlice(rowsLeft(), slice =>
      slice.forEach(row => {
        const piece = byMemory.get(row.table.memory.textFor(row))?.pop();
        if (free.delete(piece)) matches.set(row, { piece, isAsRemembered: true });
      })
    );
  }
  pairWith(underItsId(piece => !piece.deleted));

  // The pieces of one import share their first stamp.
  const importOf = piece => baseOf(piece)[0];
  const imports = new Set([...matches.values()].map(({ piece }) => importOf(piece)));
  const pieces = [...free].filter(piece => !isPurged(piece));
  const isOfSheet = piece => imports.has(importOf(piece));
  pairBestFirst(await findPairs(rowsLeft(), rows, pieces, isOfSheet), rows, matches);
  pairWith(underItsId(piece => piece.deleted));
  return matches;
};
