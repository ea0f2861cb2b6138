import { foldText, isPhotoName, withoutExtension } from '../../utilities';

/**
 * The photos that are waiting to become pieces. The queue stays on this device.
 * - Each of `photos` starts as `{ fileName, originalName }`. It may gain `isReady` (its file is
 *   stored), `matchId`, `typedName` and `isSkipped`, and it ends with `isDropped` or a `pieceId`.
 * - Each of `unreadable` is `{ originalName, problem }`.
 * - Any other key is a choice that carries over from one piece to the next.
 */
export const EMPTY_PHOTO_QUEUE = {
  photos: [],
  unreadable: [],
  shownCategoryIds: ['built-in-rings', 'built-in-necklaces', 'built-in-earrings'],
};

export const isWaitingPhoto = photo => !photo.pieceId && !photo.isDropped;

/** The part of a waiting photo that a backup holds. */
export const asPortablePhoto = ({ id, fileName, originalName, typedName }) => ({
  id,
  fileName,
  originalName: originalName ?? '',
  typedName,
});

export const isPortablePhoto = photo =>
  isPhotoName(photo?.fileName) &&
  [photo.id, photo.originalName, photo.typedName ?? ''].every(text => typeof text === 'string');

/** A queue that release 2.0.0 stored knows its photos by their file names, and gives them no ids. */
export const withPhotoIds = queue =>
  queue.photos.every(photo => photo.id)
    ? queue
    : { ...queue, photos: queue.photos.map(photo => ({ id: photo.fileName, ...photo })) };

const PUNCTUATION = /[^a-z0-9\u0080-\uffff]+/g;
// "Ruby ring 2" and "Ruby ring back" are more views of the ruby ring.
const VIEW_ENDING = / (\d{1,2}|front|back|side|top|detail|hallmark|copy)$/;
const NAMED_BY_A_CAMERA = /\d{3}|^(img|image|photo|picture|scan|screenshot|untitled)\b/i;

const wordsOf = text => foldText(text).replace(/'/g, '').replace(PUNCTUATION, ' ').trim();
const lettersAndDigitsOf = text => foldText(text).replace(PUNCTUATION, '');
const withoutPictureExtension = name =>
  name.replace(/\.(jpe?g|png|hei[cf]|webp|gif|tiff?|avif)$/i, '');

/** A sheet's Photo column may hold paths or links, and several of them. */
const pictureNamesIn = sheetCell =>
  [sheetCell, ...sheetCell.split(/[,;|\n]/)].map(entry =>
    withoutPictureExtension(entry.trim().split('?')[0].split(/[/\\]/).pop().replace(/%20/g, ' '))
  );

/** Maps each key that `keysOf` finds in a piece's `field` to its id, or to null if several have it. */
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
  const bySheet = indexBy(pieces, 'sheetPhotoName', sheetCell =>
    pictureNamesIn(sheetCell).map(wordsOf)
  );
  const bySerial = indexBy(pieces, 'serialNumber', text => [lettersAndDigitsOf(text)]);
  const byName = indexBy(pieces, 'name', text => [lettersAndDigitsOf(text)]);

  return originalName => {
    const words = wordsOf(withoutPictureExtension(originalName));
    const found = [
      bySheet.get(words),
      bySerial.get(lettersAndDigitsOf(words)),
      byName.get(lettersAndDigitsOf(words)),
      byName.get(lettersAndDigitsOf(words.replace(VIEW_ENDING, ''))),
    ];
    return found.find(id => id !== undefined) ?? undefined;
  };
};

/** A piece's name made from a file's name. It is empty if a camera named the file. */
export const nameFromFile = originalName => {
  const name = withoutExtension(originalName).replace(/[_-]+/g, ' ').trim();
  return NAMED_BY_A_CAMERA.test(name) || name.length < 3
    ? ''
    : name[0].toUpperCase() + name.slice(1);
};
