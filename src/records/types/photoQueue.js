import { isPhotoName, withoutExtension } from '../../utilities';
import { copiedNameOf } from './photoMatches';
import { categoryProposedBy } from './proposedCategory';

/**
 * The photos that are waiting to become pieces. The queue does not sync.
 * - Each of `photos` starts as `{ id, fileName, originalName }`, and several may share a file. It
 *   may gain `isReady` (its file is stored), `matches`, `typedName` and `isSkipped`, and it ends
 *   with `isDropped` or a `pieceId`.
 * - Each of `unreadable` is `{ originalName, problem }`, with any `typedName`.
 * - Any other key is a choice that carries over from one piece to the next.
 */
export const EMPTY_PHOTO_QUEUE = {
  photos: [],
  unreadable: [],
  shownCategoryIds: ['built-in-rings', 'built-in-necklaces', 'built-in-earrings'],
};

export const isWaitingPhoto = photo => !photo.pieceId && !photo.isDropped;

export const isPhotoToName = photo => isWaitingPhoto(photo) && !photo.isSkipped;

export const findPhoto = (queue, id) => queue.photos.find(photo => photo.id === id);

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

/** The same picture under the same name, or under a copy's name, is queued once. */
export const queuedPhotoIdOf = ({ fileName, originalName }) =>
  `${fileName}/${copiedNameOf(originalName ?? '')}`;

/** The photo to name after this one: the next that waits, or else one that was passed over. */
export const photoAfter = ({ photos }, id) => {
  const at = photos.findIndex(photo => photo.id === id);
  return [...photos.slice(at + 1), ...photos.slice(0, Math.max(at, 0))].find(isPhotoToName);
};

/** The queue with `changes` made to one photo, or as it was if that photo has left it. */
export const withPhotoChanged = (queue, id, changes) =>
  findPhoto(queue, id)
    ? { ...queue, photos: queue.photos.map(one => (one.id === id ? { ...one, ...changes } : one)) }
    : queue;

/** A step is one choice of the user's: `photoChanges` to the photo `photoId`, and `queueChanges`. */
export const withStepTaken = (queue, { photoId, photoChanges, queueChanges }) => ({
  ...(photoChanges ? withPhotoChanged(queue, photoId, photoChanges) : queue),
  ...queueChanges,
});

/**
 * The category of the piece that a photo will become. The user's pick for this photo comes first,
 * then what the name proposes, and then the category that was last picked.
 */
export const categoryOfNewPiece = (queue, photoId, name, categories) =>
  (queue.categoryPickedFor !== photoId && categoryProposedBy(name, categories)) ||
  categories.byId.get(queue.categoryId)?.id;

const NAMED_BY_A_CAMERA = /\d{3}|^(img|image|photo|picture|scan|screenshot|untitled)\b/i;

/** A piece's name made from a file's name. It is empty if a camera named the file. */
export const nameFromFile = originalName => {
  const name = withoutExtension(originalName).replace(/[_-]+/g, ' ').trim();
  return NAMED_BY_A_CAMERA.test(name) || name.length < 3
    ? ''
    : name[0].toUpperCase() + name.slice(1);
};
