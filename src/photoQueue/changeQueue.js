import { selectPhotoQueue } from '../selectors';
import { commitEdits, storeBatch } from '../store';

/** Stores `change(queue, state)`, in one transaction with the pieces that `editPieces` gives. */
export const changeQueue = (change, editPieces) => {
  const batchFor = state => {
    const queue = selectPhotoQueue(state);
    const photoQueue = change(queue, state);
    return photoQueue === queue ? null : { local: { photoQueue } };
  };
  if (!editPieces) return storeBatch(batchFor);
  return commitEdits(state => {
    const batch = batchFor(state);
    return { ...batch, edits: batch ? editPieces(state) : [] };
  });
};

export const findPhoto = (queue, fileName) => queue.photos.find(one => one.fileName === fileName);

/** The queue with `changes` made to one photo, or as it was if that photo has left it. */
export const withPhotoChanged = (queue, fileName, changes) =>
  findPhoto(queue, fileName)
    ? {
        ...queue,
        photos: queue.photos.map(one => (one.fileName === fileName ? { ...one, ...changes } : one)),
      }
    : queue;
