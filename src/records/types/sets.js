import { memoizeByObject } from '../../utilities';
import { isPurged } from '../merge/stamps';
import { findInTable } from '../table';

/**
 * The name of the set that a piece is in. A piece that joined two sets on two devices has both names,
 * which makes those sets one.
 */
export const SET_FIELD = { key: 'setIds', kind: 'idSet', isBookkeeping: true };

const piecesBySetId = memoizeByObject(table => {
  const found = new Map();
  table.rows.forEach(piece =>
    piece.setIds?.forEach(setId => found.set(setId, [...(found.get(setId) ?? []), piece]))
  );
  return found;
});

/** These pieces and all that share a set with them, those in Recently deleted included. */
const withTheirSets = (pieces, table) => {
  const members = new Map(pieces.map(piece => [piece.id, piece]));
  const setIds = new Set(pieces.flatMap(piece => piece.setIds ?? []));
  setIds.forEach(setId =>
    (piecesBySetId(table).get(setId) ?? []).forEach(member => {
      members.set(member.id, member);
      member.setIds.forEach(other => setIds.add(other));
    })
  );
  return { members: [...members.values()], setIds: [...setIds].sort() };
};

/** The other pieces of this one's set, with those that were sold, given away or lost. */
export const setOf = (piece, table) =>
  piece.setIds
    ? withTheirSets([piece], table).members.filter(other => other.id !== piece.id && !other.deleted)
    : [];

const outOfSet = piece => ({ ...piece, setIds: undefined });

/**
 * The pieces to store so that this one's set gains `addedIds`, with their own sets, and loses
 * `removedIds`. `newId()` names a new set.
 */
export const changeSet = (pieceId, { addedIds, removedIds }, table, newId) => {
  const pieces = [pieceId, ...addedIds]
    .map(id => findInTable(table, id))
    .filter(piece => piece && !isPurged(piece));
  const { members, setIds } = withTheirSets(pieces, table);
  const removed = members.filter(({ id }) => removedIds.includes(id));
  const staying = members.filter(member => !removed.includes(member));
  // Where this piece is the one that leaves, the others still go with each other.
  const isLeaving = staying.every(({ id, deleted }) => id === pieceId || deleted);
  if (isLeaving && removed.length === 0) return [];
  const leaving = isLeaving ? members.filter(({ id }) => id === pieceId) : removed;
  const names = setIds.length > 0 ? setIds : [newId()];
  return members.map(piece =>
    leaving.includes(piece) ? outOfSet(piece) : { ...piece, setIds: names }
  );
};
