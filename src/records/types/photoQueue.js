import { foldText, withoutExtension } from '../../utilities';

/**
 * The photo queue belongs to this device. Each of its `photos` is `{ fileName, originalName }` and,
 * as it gets on, `isReady` (stored), `matchId`, `typedName`, `isSkipped`, and at last `isDropped` or
 * `pieceId`. `unreadable` holds `{ originalName, problem }`. The rest carries over to the next piece.
 */
export const EMPTY_PHOTO_QUEUE = {
  photos: [],
  unreadable: [],
  shownCategoryIds: ['built-in-rings', 'built-in-necklaces', 'built-in-earrings'],
};

export const isWaitingPhoto = photo => !photo.pieceId && !photo.isDropped;

const PUNCTUATION = /[^a-z0-9\u0080-\uffff]+/g;
// "Ruby ring 2" and "Ruby ring back" are more views of the ruby ring.
const VIEW_ENDING = / (\d{1,2}|front|back|side|top|detail|hallmark|copy)$/;
const NAMED_BY_A_CAMERA = /\d{3}|^(img|image|photo|picture|scan|screenshot|untitled)\b/i;

const wordsOf = text => foldText(text).replace(/'/g, '').replace(PUNCTUATION, ' ').trim();
const signsOf = text => foldText(text).replace(PUNCTUATION, '');
const withoutPictureExtension = name =>
  name.replace(/\.(jpe?g|png|hei[cf]|webp|gif|tiff?|avif)$/i, '');

/** A sheet's Photo cell may hold paths or links, and several of them. */
const fileNamesIn = cell =>
  [cell, ...cell.split(/[,;|\n]/)].map(entry =>
    withoutPictureExtension(entry.trim().split('?')[0].split(/[/\\]/).pop().replace(/%20/g, ' '))
  );

/** The id of the piece that has each key of its `field`, or null where several share a key. */
const indexBy = (pieces, field, keysOf) => {
  const ids = new Map();
  pieces.forEach(({ id, [field]: text }) => {
    if (!text) return;
    keysOf(text).forEach(
      key => key && ids.set(key, ids.has(key) && ids.get(key) !== id ? null : id)
    );
  });
  return ids;
};

/**
 * Returns a function that gives the id of the piece that a file name stands for: by the sheet's Photo
 * column, the serial number or the name. A name that several pieces share stands for none.
 */
export const createPhotoMatcher = pieces => {
  const bySheet = indexBy(pieces, 'sheetPhotoName', cell => fileNamesIn(cell).map(wordsOf));
  const bySerial = indexBy(pieces, 'serialNumber', text => [signsOf(text)]);
  const byName = indexBy(pieces, 'name', text => [signsOf(text)]);

  return originalName => {
    const words = wordsOf(withoutPictureExtension(originalName));
    const found = [
      bySheet.get(words),
      bySerial.get(signsOf(words)),
      byName.get(signsOf(words)),
      byName.get(signsOf(words.replace(VIEW_ENDING, ''))),
    ];
    return found.find(id => id !== undefined) ?? undefined;
  };
};

/** A piece's name from a file that she named herself, or nothing. */
export const nameFromFile = originalName => {
  const name = withoutExtension(originalName).replace(/[_-]+/g, ' ').trim();
  return NAMED_BY_A_CAMERA.test(name) || name.length < 3
    ? ''
    : name[0].toUpperCase() + name.slice(1);
};
