import { strToU8 } from 'fflate';

import { UserError } from '../../utilities';
import { scalePhotos, SMALLEST_PHOTO_BYTES } from './scalePhotos';

/** The whole page is held in memory, and Android gives it 30 seconds to become a PDF. */
export const MOST_PRINTED_PIECES = 1000;

// Android's web view encodes a page as base64, and prints a blank one above 20 MiB of that.
const MOST_PAGE_BYTES = 15e6;
// A PDF should fit in an e-mail, and each piece's text and tags for screen readers take their part.
const MOST_PDF_BYTES = 18e6;
const PDF_BYTES_PER_PIECE = 10e3;

const bytesOf = text => strToU8(text).length;

/**
 * Fills a document with photos that are as large as its text leaves room for. The document is
 * `{ pieceCount, photos, toHtml(jpegOf), tooLongKey }`, with `photos` as `scalePhotos` takes them.
 * Resolves to `{ html, missingPhotos }`, and refuses a page that a phone could not print.
 */
export const finishPage = async ({ pieceCount, photos, toHtml, tooLongKey }, photoStore, task) => {
  // Each photo is replaced by one character, so that its tags and caption are measured too.
  const room = MOST_PAGE_BYTES - bytesOf(toHtml(() => 'A'));
  if (room < photos.length * SMALLEST_PHOTO_BYTES) throw new UserError(tooLongKey);

  const budget = Math.min(room, MOST_PDF_BYTES - pieceCount * PDF_BYTES_PER_PIECE);
  const jpegs = await scalePhotos(photos, budget, photoStore, task);
  const html = toHtml(photo => jpegs.get(photo));
  if (bytesOf(html) > MOST_PAGE_BYTES) throw new UserError(tooLongKey);
  const missing = new Set(photos.filter(photo => !jpegs.get(photo)).map(photo => photo.fileName));
  return { html, missingPhotos: missing.size };
};
