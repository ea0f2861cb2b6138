import { isPurged } from '../merge/stamps';
import { findInTable } from '../table';

/** Each piece of a set lists all the others, so that deleting one keeps the set. Hence a limit. */
export const MOST_IN_SET = 50;

/** Follows the links of linked pieces too, as two devices may each have added a piece to the set. */
const linkedIdsOf = (pieceId, table) => {
  const ids = new Set([pieceId]);
  ids.forEach(id => findInTable(table, id)?.goesWithIds?.forEach(other => ids.add(other)));
  return [...ids];
};

const storedPieces = (ids, table) =>
  ids.map(id => findInTable(table, id)).filter(piece => piece && !isPurged(piece));

/** The other pieces of this one's set, with those that were sold, given away or lost. */
export const setOf = (piece, table) =>
  piece.goesWithIds
    ? storedPieces(linkedIdsOf(piece.id, table).slice(1), table).filter(other => !other.deleted)
    : [];

const linkedTogether = pieces =>
  pieces.map(piece => {
    const others = pieces.filter(other => other !== piece).map(other => other.id);
    return { ...piece, goesWithIds: others.length > 0 ? others : undefined };
  });

/**
 * The pieces to store so that this one's set gains `addedIds`, with their own sets, and loses
 * `removedIds`. Gives undefined where the set would be too large.
 */
export const changeSet = (pieceId, { addedIds, removedIds }, table) => {
  const linked = new Set([pieceId, ...addedIds].flatMap(id => linkedIdsOf(id, table)));
  const staying = [...linked].filter(id => !removedIds.includes(id));
  if (staying.length > MOST_IN_SET) return undefined;
  // Where this piece is the one that leaves, the others still go with each other.
  const members = storedPieces(staying, table);
  const isLeaving = members.every(({ id, deleted }) => id === pieceId || deleted);
  const removed = storedPieces(removedIds, table);
  return [
    ...linkedTogether(members),
    ...(isLeaving ? linkedTogether(removed) : removed.flatMap(piece => linkedTogether([piece]))),
  ];
};
