import { selectPhotoQueue, selectWaitingPhotos } from '../selectors';
import { removeUnusedFiles } from '../store';
import { memoizeByObject } from '../utilities';
import { changeQueue, releaseUnneededOriginals } from './changeQueue';

// A decoded photo of 12 megapixels takes 48 MB.
const AT_ONCE = 2;
const UNREADABLE = ['device:notAPicture', 'device:originalGone', 'device:pictureTooLarge'];

const jobsOf = memoizeByObject(() => new Map());

const photosOfFile = (queue, fileName) => queue.photos.filter(photo => photo.fileName === fileName);

const withFileReady = (queue, fileName) => ({
  ...queue,
  photos: queue.photos.map(one => (one.fileName === fileName ? { ...one, isReady: true } : one)),
});

const withoutUnreadable = (queue, fileName, problem) => ({
  ...queue,
  photos: queue.photos.filter(photo => photo.fileName !== fileName),
  unreadable: queue.unreadable.concat(
    photosOfFile(queue, fileName).map(({ originalName, typedName }) => ({
      originalName,
      typedName,
      problem,
    }))
  ),
});

const storeOrSkip =
  fileName =>
  async (dispatch, getState, { device }) => {
    const isQueued = queue => photosOfFile(queue, fileName).length > 0;
    const change = edit => dispatch(changeQueue(queue => (isQueued(queue) ? edit(queue) : queue)));
    try {
      await device.photos.storeOriginal(fileName);
      await change(queue => withFileReady(queue, fileName));
    } catch (error) {
      // A full disk is no fault of the picture, which stays in the queue.
      if (!UNREADABLE.includes(error.key)) throw error;
      await change(queue => withoutUnreadable(queue, fileName, error.key));
    }
    if (!isQueued(selectPhotoQueue(getState()))) {
      await dispatch(releaseUnneededOriginals([fileName]));
      await dispatch(removeUnusedFiles([fileName]));
    }
  };

/** Makes a queued picture a stored photo, once. Resolves to whether it could be read. */
export const preparePhoto =
  fileName =>
  async (dispatch, getState, { database }) => {
    const photosNow = () => photosOfFile(selectPhotoQueue(getState()), fileName);
    const jobs = jobsOf(database);
    if (photosNow().some(photo => !photo.isReady) && !jobs.has(fileName)) {
      jobs.set(
        fileName,
        dispatch(storeOrSkip(fileName)).finally(() => jobs.delete(fileName))
      );
    }
    await jobs.get(fileName);
    return photosNow().length > 0;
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
