import { selectPhotoQueue, selectWaitingPhotos } from '../selectors';
import { removeUnusedFiles } from '../store';
import { memoizeByObject } from '../utilities';
import { changeQueue, findPhoto, withPhotoChanged } from './changeQueue';

// A decoded photo of 12 megapixels takes 48 MB.
const AT_ONCE = 2;
const UNREADABLE = ['device:notAPicture', 'device:originalGone', 'device:pictureTooLarge'];

const jobsOf = memoizeByObject(() => new Map());

const withoutUnreadable = (queue, fileName, problem) => {
  const photo = findPhoto(queue, fileName);
  if (!photo) return queue;
  return {
    ...queue,
    photos: queue.photos.filter(other => other !== photo),
    unreadable: [...queue.unreadable, { originalName: photo.originalName, problem }],
  };
};

const storeOrSkip =
  fileName =>
  async (dispatch, getState, { device }) => {
    try {
      await device.photos.storeOriginal(fileName);
      await dispatch(changeQueue(queue => withPhotoChanged(queue, fileName, { isReady: true })));
    } catch (error) {
      // A full disk is no fault of the picture, which stays in the queue.
      if (!UNREADABLE.includes(error.key)) throw error;
      await dispatch(changeQueue(queue => withoutUnreadable(queue, fileName, error.key)));
    }
    if (!findPhoto(selectPhotoQueue(getState()), fileName)) {
      await dispatch(removeUnusedFiles([fileName]));
    }
  };

/** Makes a queued picture a stored photo, once. Resolves to whether it could be read. */
export const preparePhoto =
  fileName =>
  async (dispatch, getState, { database }) => {
    const photoNow = () => findPhoto(selectPhotoQueue(getState()), fileName);
    const jobs = jobsOf(database);
    if (photoNow() && !photoNow().isReady && !jobs.has(fileName)) {
      jobs.set(
        fileName,
        dispatch(storeOrSkip(fileName)).finally(() => jobs.delete(fileName))
      );
    }
    await jobs.get(fileName);
    return Boolean(photoNow());
  };

/** Prepares the waiting photos that `isWanted`, in order. Calls that overlap share their work. */
export const preparePhotos =
  ({ isWanted = () => true, signal, onProgress } = {}) =>
  async (dispatch, getState) => {
    while (!signal?.aborted) {
      const wanted = selectWaitingPhotos(getState()).filter(isWanted);
      const left = wanted.filter(photo => !photo.isReady);
      if (left.length === 0) return;
      onProgress?.(1 - left.length / wanted.length);
      await Promise.all(
        left.slice(0, AT_ONCE).map(photo => dispatch(preparePhoto(photo.fileName)))
      );
    }
  };
