import { isWholeDate } from '../../utilities';
import { findInTable } from '../table';
import { isOwned } from './status';

const wasOutSince = (piece, day) =>
  !!piece.stays?.some(({ backDate }) => backDate === undefined || backDate >= day);

/** The day of the check that did not find the piece, unless the piece has turned up since. */
export const notSeenDateOf = piece => {
  const { notSeenDate: day } = piece;
  if (!day || !isOwned(piece)) return undefined;
  return piece.lastSeenDate > day || wasOutSince(piece, day) ? undefined : day;
};

export const withSeenOn = (piece, day) => ({
  ...piece,
  lastSeenDate: piece.lastSeenDate > day ? piece.lastSeenDate : day,
  notSeenDate: undefined,
});

/** A piece that the user files in another location is no longer missing from its old one. */
export const withLocation = (piece, locationId) =>
  locationId === piece.locationId ? piece : { ...piece, locationId, notSeenDate: undefined };

/**
 * Wearing a piece that a check did not find counts as seeing it. A look with a rough date gives no
 * day to note as the last seen.
 */
export const piecesSeenIn = ({ deleted, dateWorn, jewelryIds = [] }, tables) =>
  jewelryIds
    .map(id => findInTable(tables.jewelry, id))
    .filter(piece => !deleted && piece && dateWorn >= notSeenDateOf(piece))
    .map(piece =>
      isWholeDate(dateWorn) ? withSeenOn(piece, dateWorn) : { ...piece, notSeenDate: undefined }
    );
