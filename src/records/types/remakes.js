import { isPurged } from '../merge/stamps';
import { findInTable } from '../table';

const findPiece = (table, id) => {
  const piece = id && findInTable(table, id);
  return piece && !piece.deleted && !isPurged(piece) ? piece : undefined;
};

/** The piece that a remade one became, unless that has been deleted. */
export const remadeIntoOf = (piece, table) => findPiece(table, piece.remadeIntoId);

/**
 * The pieces that this one was made from. The original's own link decides, so one that the user
 * has again drops out without an edit to this piece.
 */
export const originalsOf = (piece, table) =>
  (piece.remadeFromIds ?? [])
    .map(id => findPiece(table, id))
    .filter(original => original?.remadeIntoId === piece.id);
