import { findInTable } from '../table';
import { withStatus } from './status';

const findPiece = (table, id) => {
  const piece = id && findInTable(table, id);
  return piece && !piece.deleted ? piece : undefined;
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

const storyOf = originals => {
  const told = originals.filter(original => original.story);
  if (originals.length === 1) return told[0]?.story;
  return told.map(({ name, story }) => `${name}: ${story}`).join('\n\n') || undefined;
};

/**
 * Prefills the form for a piece that is made from these. Their prices and gifts are not copied, as
 * each goes on counting on its original.
 */
export const remakeOf = (originals, today) => ({
  madeDate: today,
  locationId: originals[0]?.locationId,
  gemstones: originals.flatMap(({ gemstones = [] }) =>
    gemstones.map(gemstone => ({ ...gemstone, id: undefined }))
  ),
  story: storyOf(originals),
});

/** The new piece and its originals, each linked to the other. */
export const linkRemake = (piece, originals) => [
  { ...piece, remadeFromIds: originals.map(({ id }) => id) },
  ...originals.map(original =>
    withStatus(original, 'remade', { remadeDate: piece.madeDate, remadeIntoId: piece.id })
  ),
];

/** A remake is one event, so its date changes on the new piece and on every original together. */
export const withRemakeDate = (piece, date, table) => [
  { ...piece, madeDate: date },
  ...originalsOf(piece, table).map(original => ({ ...original, remadeDate: date })),
];
