import { selectPhotoQueue } from '../../selectors';
import { createQueue, memoizeByObject } from '../../utilities';
import { commitEdits } from '../commitEdits';
import { storeLocal } from '../storeBatch';

// Photos become ready while she saves others, and each change writes the whole queue.
const turnsOf = memoizeByObject(createQueue);

/** Stores `change(queue, state)`, in one transaction with the pieces that `editPieces` gives. */
export const changeQueue =
  (change, editPieces) =>
  (dispatch, getState, { database }) =>
    turnsOf(database)(() => {
      const queue = selectPhotoQueue(getState());
      const photoQueue = change(queue, getState());
      if (photoQueue === queue) return [];
      const local = { photoQueue };
      return dispatch(editPieces ? commitEdits(editPieces, { local }) : storeLocal(local));
    });

export const findPhoto = (queue, fileName) => queue.photos.find(one => one.fileName === fileName);

/** The queue with `changes` made to one photo, or as it was if that photo has left it. */
export const withPhotoChanged = (queue, fileName, changes) =>
  findPhoto(queue, fileName)
    ? {
        ...queue,
        photos: queue.photos.map(one => (one.fileName === fileName ? { ...one, ...changes } : one)),
      }
    : queue;
