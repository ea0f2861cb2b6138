import { findInTable } from './table';

/** The other pieces of this one's set, with those that were sold, given away or lost. */
export const setOf = (piece, table) => {
  // Links are followed onwards, as two devices may each have added a piece to the set.
  const ids = new Set([piece.id, ...(piece.goesWithIds ?? [])]);
  ids.forEach(id => findInTable(table, id)?.goesWithIds?.forEach(other => ids.add(other)));
  ids.delete(piece.id);
  return [...ids].map(id => findInTable(table, id)).filter(other => other && !other.deleted);
};
