import { stopIfCancelled } from '../stopIfCancelled';

const QUALITY = 0.7;
// What a detailed photo takes in base64 at that quality, per pixel of a square on its longest side.
const CHARACTERS_PER_PIXEL = 0.14;
const SMALLEST_SIDE = 96;

/** About the least that a photo can be brought down to, in base64. */
export const SMALLEST_PHOTO_BYTES = CHARACTERS_PER_PIXEL * SMALLEST_SIDE ** 2;

const scaleWithin = async (photoStore, name, allowance, wantedSide) => {
  const side = Math.max(SMALLEST_SIDE, Math.floor(wantedSide));
  const jpeg = await photoStore.scaledJpeg(name, side, QUALITY);
  if (!jpeg || jpeg.length <= allowance || side === SMALLEST_SIDE) return jpeg;
  return scaleWithin(photoStore, name, allowance, 0.9 * side * Math.sqrt(allowance / jpeg.length));
};

/** A damaged photo counts as missing, so that the rest of the document can still be made. */
const skipUnreadable = error => {
  if (error.key !== 'device:notAPicture') throw error;
  return null;
};

/**
 * A map from each of `photos`, `{ fileName, shares, largestSide }`, to a JPEG in base64, or to null
 * where the file is missing. The photos divide `budget`, in base64 characters, by their `shares`.
 * What one does not use goes to those after it.
 */
export const scalePhotos = async (photos, budget, photoStore, { signal, onProgress }) => {
  const allShares = photos.reduce((sum, photo) => sum + photo.shares, 0);
  let sharesLeft = allShares;
  let budgetLeft = budget;

  const jpegs = new Map();
  for (const photo of photos) {
    stopIfCancelled(signal);
    const { fileName, shares, largestSide } = photo;
    const allowance = (Math.max(0, budgetLeft) * shares) / sharesLeft;
    const side = Math.min(largestSide, Math.sqrt(allowance / CHARACTERS_PER_PIXEL));
    const jpeg = await scaleWithin(photoStore, fileName, allowance, side).catch(skipUnreadable);
    jpegs.set(photo, jpeg);
    budgetLeft -= jpeg?.length ?? 0;
    sharesLeft -= shares;
    onProgress?.(1 - sharesLeft / allShares);
  }
  stopIfCancelled(signal);
  return jpegs;
};
