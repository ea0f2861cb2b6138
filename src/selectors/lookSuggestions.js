import { findInTable, isOwned, pieceIdsOf, setOf } from '../records';
import { foldText } from '../utilities';
import { giftsOfPerson } from './gifts';
import { looksWithPiece, selectLooks } from './looks';
import { selectTable } from './records';

const MOST_WORN_TOGETHER = 6;

const mostWornWith = (ids, looks) => {
  const counts = new Map();
  [...ids]
    .flatMap(id => looksWithPiece(looks, id).flatMap(pieceIdsOf))
    .forEach(id => counts.set(id, (counts.get(id) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1]).map(([id]) => id);
};

/**
 * The owned pieces that go with the set `ids`, as a map from id to the reason: first the rest of
 * their sets (`set`), then those most often worn with them (`together`).
 */
export const selectPiecesThatGoWith = (state, ids) => {
  if (ids.size === 0) return new Map();
  const table = selectTable('jewelry')(state);
  const piecesOf = list => list.map(id => findInTable(table, id)).filter(Boolean);
  const isOffered = piece => isOwned(piece) && !ids.has(piece.id);

  const inSets = piecesOf([...ids]).flatMap(piece => setOf(piece, table));
  const reasons = new Map(inSets.filter(isOffered).map(({ id }) => [id, 'set']));
  piecesOf(mostWornWith(ids, selectLooks(state)))
    .filter(piece => isOffered(piece) && !reasons.has(piece.id))
    .slice(0, MOST_WORN_TOGETHER)
    .forEach(({ id }) => reasons.set(id, 'together'));
  return reasons;
};

/** `{ name, pieces }` for each of `people` with some of the `received` gifts that are still owned. */
export const giftsFromPeople = (people, received) =>
  people
    .filter(name => name.trim())
    .map(name => ({
      name,
      pieces: giftsOfPerson(received, foldText(name))
        .filter(gift => gift.isOwned)
        .map(gift => gift.piece),
    }))
    .filter(({ pieces }) => pieces.length > 0);
