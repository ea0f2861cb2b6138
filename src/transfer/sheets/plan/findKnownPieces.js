import { foldText, groupInto, inChunks, letScreenDraw, memoizeByValue } from '../../../utilities';
import { ROWS_PER_SLICE } from '../columns/columns';
import { changesFor, fieldsChangedBy } from './pieceChanges';

// Anything shorter is a hallmark such as 925, which many pieces share.
const SHORTEST_SERIAL = 5;
// Bounds the work where thousands of pieces share one name.
const MOST_COMPARED = 30;

const firstIn = (candidates, isSought) => {
  let tried = 0;
  for (const candidate of candidates ?? []) {
    if (isSought(candidate)) return candidate;
    tried += 1;
    if (tried === MOST_COMPARED) break;
  }
  return undefined;
};

// A spreadsheet drops leading zeros.
const serialOf = piece => {
  const serial = foldText(piece.serialNumber ?? '').replace(/^0+|[\s.-]/g, '');
  return serial.length >= SHORTEST_SERIAL && /\d/.test(serial) ? serial : undefined;
};

const FACT_KEYS = ['purchasePrice', 'purchaseDate', 'purchaseStore', 'giftFrom', 'giftDate'];

/** How a piece came to the user, where that is told fully enough to know it by. */
const factsOf = piece => {
  const facts = FACT_KEYS.map(key => piece[key]);
  return facts.filter(Boolean).length > 1 ? facts.join() : undefined;
};

/**
 * Resolves to a map from rows to the stored pieces that they stand for. A row is a piece if its id
 * says so, or else its serial number, its values, or a name that is unique on both sides. No piece
 * is taken twice, so ten rows of "Gold ring" over nine pieces leave one new.
 */
export const findKnownPieces = async (rows, context) => {
  const known = new Map();
  const free = new Map(context.pieces.map(piece => [piece.id, piece]));
  const pair = (row, piece) => {
    known.set(row, piece);
    free.delete(piece.id);
  };
  const rowsLeft = () => (free.size > 0 ? rows.filter(row => !known.has(row)) : []);

  const pairUnique = (keyOf, isAllowed = () => true) => {
    const rowsByKey = groupInto(rowsLeft(), row => keyOf(row.piece));
    if (rowsByKey.size === 0) return;
    groupInto([...free.values()], keyOf).forEach(([piece, ...others], key) => {
      const [row, ...otherRows] = (key && rowsByKey.get(key)) || [];
      if (row && others.length + otherRows.length === 0 && isAllowed(row, piece)) pair(row, piece);
    });
  };

  const pairByValues = async (keyOf, isAllowed) => {
    const left = rowsLeft();
    if (left.length === 0) return;
    const groups = groupInto([...free.values()], keyOf);
    const piecesByKey = new Map([...groups].map(([key, pieces]) => [key, new Set(pieces)]));
    for (const slice of inChunks(left, ROWS_PER_SLICE)) {
      slice.forEach(row => {
        const candidates = piecesByKey.get(keyOf(row.piece));
        const piece = firstIn(candidates, one =>
          isAllowed(changesFor(one, row, context), one, row)
        );
        if (!piece) return;
        pair(row, piece);
        candidates.delete(piece);
      });
      if (left.length > ROWS_PER_SLICE) await letScreenDraw();
    }
  };

  const fold = memoizeByValue(foldText);
  const nameOf = piece => fold(piece.name);
  const changesNothing = changes => Object.keys(changes).length === 0;
  const onlyAdds = (changes, piece) =>
    Object.keys(changes).every(
      key => piece[key] === undefined || (key === 'notes' && changes.notes.includes(piece.notes))
    );
  const mayShareSerial = (row, piece) =>
    !row.piece.serialNumber || !piece.serialNumber || serialOf(row.piece) === serialOf(piece);

  rows.forEach(row => free.has(row.piece.id) && pair(row, free.get(row.piece.id)));
  pairUnique(serialOf);
  await pairByValues(
    piece => `${nameOf(piece)} ${piece.purchasePrice} ${piece.purchaseDate}`,
    changesNothing
  );
  await pairByValues(nameOf, changesNothing);
  // A column added to the sheet changes every row, but contradicts none of the pieces.
  await pairByValues(nameOf, onlyAdds);
  pairUnique(nameOf, mayShareSerial);
  // One edited cell makes no new piece of a row that shares its name with others.
  const isMostlyHere = known.size > rowsLeft().length;
  const isAlike = (row, piece) =>
    mayShareSerial(row, piece) &&
    FACT_KEYS.some(key => piece[key] && piece[key] === row.piece[key]);
  await pairByValues(
    nameOf,
    (changes, piece, row) =>
      fieldsChangedBy(changes).length === 1 && (isMostlyHere || isAlike(row, piece))
  );
  // In a sheet that is otherwise here, a row that differs only in its name was renamed.
  if (known.size > rowsLeft().length) {
    pairUnique(
      factsOf,
      (row, piece) => Object.keys(changesFor(piece, row, context)).join() === 'name'
    );
  }
  return known;
};
