import { stopIfCancelled } from '../stopIfCancelled';

// Counted as base64, which is how the document carries photos, to keep it and its PDF under 20 MB.
const BUDGET_CHARACTERS = 18e6;
// What a piece's text and its tags for screen readers take from that in a PDF.
const CHARACTERS_PER_PIECE = 10e3;
const QUALITY = 0.7;
// What a detailed photo takes at that quality, per square of its longest side.
const CHARACTERS_PER_PIXEL = 0.14;
const SMALLEST_SIDE = 96;

// A cover is printed larger than the other photos, so it gets more shares of the budget.
const COVER = { shares: 3, largestSide: 1000 };
const OTHER = { shares: 1, largestSide: 800 };

const scaleWithin = async (photos, name, allowance, wantedSide) => {
  const side = Math.max(SMALLEST_SIDE, Math.floor(wantedSide));
  const jpeg = await photos.scaledJpeg(name, side, QUALITY);
  if (!jpeg || jpeg.length <= allowance || side === SMALLEST_SIDE) return jpeg;
  return scaleWithin(photos, name, allowance, 0.9 * side * Math.sqrt(allowance / jpeg.length));
};

/** One damaged photo must not cost her the report, which says that it is missing. */
const skipUnreadable = error => {
  if (error.key !== 'device:notAPicture') throw error;
  return null;
};

/**
 * For each piece, its photos with a small `jpeg` in base64, or null where the file is missing.
 * What one photo leaves of its share goes to those after it.
 */
export const scaleReportPhotos = async (pieces, photos, { signal, onProgress }) => {
  const rolesOf = piece => (piece.photos ?? []).map((photo, at) => (at === 0 ? COVER : OTHER));
  const allShares = pieces.flatMap(rolesOf).reduce((sum, role) => sum + role.shares, 0);
  let sharesLeft = allShares;
  let budgetLeft = BUDGET_CHARACTERS - pieces.length * CHARACTERS_PER_PIECE;

  const scaledByPiece = new Map();
  for (const piece of pieces) {
    const scaled = [];
    for (const { shares, largestSide } of rolesOf(piece)) {
      stopIfCancelled(signal);
      const { fileName, caption } = piece.photos[scaled.length];
      const allowance = (Math.max(0, budgetLeft) * shares) / sharesLeft;
      const side = Math.min(largestSide, Math.sqrt(allowance / CHARACTERS_PER_PIXEL));
      const jpeg = await scaleWithin(photos, fileName, allowance, side).catch(skipUnreadable);
      scaled.push({ jpeg, caption });
      budgetLeft -= jpeg?.length ?? 0;
      sharesLeft -= shares;
      onProgress?.(1 - sharesLeft / allShares);
    }
    scaledByPiece.set(piece.id, scaled);
  }
  stopIfCancelled(signal);
  return scaledByPiece;
};
