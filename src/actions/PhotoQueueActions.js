import {
  addToLastPiece,
  addToPiece,
  afterEarlierSteps,
  changeQueue,
  confirmMatches,
  dropPhoto,
  keepName,
  photoNamingSlice,
  preparePhoto,
  preparePhotos,
  releaseUnneededOriginals,
  saveAsPiece,
  takeBack,
  takeStep,
  withMatches,
} from '../photoQueue';
import {
  findPhoto,
  isWaitingPhoto,
  photoAfter,
  queuedPhotoIdOf,
  withPhotoChanged,
} from '../records';
import {
  selectDraft,
  selectPhotoQueue,
  selectShownPhotoQueue,
  selectWaitingPhotos,
} from '../selectors';
import { removeUnusedFiles } from '../store';

/** Not awaited. A photo that fails here fails again when the user reaches it, and says why. */
const prepareAhead = () => dispatch => {
  dispatch(preparePhotos()).catch(() => {});
};

const { photoChosen } = photoNamingSlice.actions;

/** A picture that is in the queue already is not added again, unless it was dropped. */
const withPictures = (queue, pictures) => {
  const photos = new Map(queue.photos.map(photo => [photo.id, photo]));
  const unreadable = [...queue.unreadable];
  pictures.forEach(({ fileName, originalName, problem, isReady }) => {
    const id = queuedPhotoIdOf({ fileName, originalName });
    if (problem) unreadable.push({ originalName, problem });
    else if (!photos.has(id)) photos.set(id, { id, fileName, originalName, isReady });
    else photos.set(id, { ...photos.get(id), isDropped: false });
  });
  return { ...queue, photos: [...photos.values()], unreadable };
};

// It may be deferred, as a camera's shot would otherwise be lost on a full disk.
const enqueue = pictures =>
  changeQueue((queue, state) => withMatches(withPictures(queue, pictures), state), {
    mayDefer: true,
  });

/** Lets the user pick or take pictures, and queues them. Resolves to their number. */
const add =
  (source, { signal } = {}) =>
  async (dispatch, getState, { device }) => {
    const pictures = await device.photos.pick(source, { isMultiple: true, signal });
    if (pictures.length > 0) await dispatch(afterEarlierSteps(enqueue(pictures)));
    dispatch(prepareAhead());
    return pictures.length;
  };

/** Matches the photos to pieces again, as a sheet may have been imported since they were picked. */
const findMatches = () => changeQueue(withMatches);

const skip = photoId => takeStep({ photoId, photoChanges: { isSkipped: true }, movesOn: true });

const showNext = photoId => (dispatch, getState) =>
  dispatch(photoChosen(photoAfter(selectShownPhotoQueue(getState()), photoId)?.id));

const setCategory = (categoryId, photoId) => (dispatch, getState) => {
  const shown = selectShownPhotoQueue(getState()).shownCategoryIds;
  const isShown = !categoryId || shown.includes(categoryId);
  const shownCategoryIds = isShown ? shown : [categoryId, ...shown.slice(0, -1)];
  return dispatch(
    takeStep({ queueChanges: { categoryId, categoryPickedFor: photoId, shownCategoryIds } })
  );
};

const setLocation = locationId => takeStep({ queueChanges: { locationId } });

const dismissUnreadable = () => changeQueue(queue => ({ ...queue, unreadable: [] }));

/** The user can go on while the photo is being prepared. A crop of one that has been filed is dropped. */
const crop =
  photoId =>
  async (dispatch, getState, { device }) => {
    const { fileName } = findPhoto(selectPhotoQueue(getState()), photoId);
    const isWaiting = () =>
      selectShownPhotoQueue(getState()).photos.some(
        photo => photo.id === photoId && isWaitingPhoto(photo)
      );
    await dispatch(preparePhoto(fileName));
    const cropped = isWaiting() && (await device.photos.crop(fileName));
    if (!cropped) return;
    await dispatch(
      changeQueue(queue =>
        isWaiting() ? withPhotoChanged(queue, photoId, { fileName: cropped }) : queue
      )
    );
    await dispatch(removeUnusedFiles([fileName, cropped]));
  };

/** Forgets the photos that are dealt with, or `all`, and brings the skipped ones up again. */
const clear =
  ({ all = false } = {}) =>
  async dispatch => {
    let cleared = [];
    const stays = photo => !all && isWaitingPhoto(photo);
    const withoutCleared = queue => {
      if (queue.photos.length === 0) return queue;
      cleared = queue.photos.filter(photo => !stays(photo)).map(photo => photo.fileName);
      const photos = queue.photos.filter(stays).map(photo => ({ ...photo, isSkipped: false }));
      return { ...queue, photos };
    };
    dispatch(photoChosen());
    await dispatch(afterEarlierSteps(changeQueue(withoutCleared)));
    await dispatch(releaseUnneededOriginals(cleared));
    await dispatch(removeUnusedFiles(cleared));
  };

/**
 * Continues the queue at launch. A photo that the camera took while the system ended the app joins
 * the queue, unless a form's draft is waiting for it.
 */
const resume =
  () =>
  async (dispatch, getState, { device }) => {
    const { fileName } = (!selectDraft(getState()) && (await device.photos.recover())) || {};
    if (fileName) await dispatch(enqueue([{ fileName, originalName: '', isReady: true }]));
    if (selectWaitingPhotos(getState()).length === 0) await dispatch(clear());
    const needsOriginal = photo => isWaitingPhoto(photo) || !photo.isReady;
    const photos = selectPhotoQueue(getState()).photos.filter(needsOriginal);
    await device.photos.clearOriginals(photos.map(photo => photo.fileName));
    dispatch(prepareAhead());
  };

export const PhotoQueueActions = {
  add,
  findMatches,
  confirmMatches,
  prepare: preparePhoto,
  saveAsPiece,
  addToPiece,
  addToLastPiece,
  takeBack,
  skip,
  drop: dropPhoto,
  keepName,
  show: photoChosen,
  showNext,
  setCategory,
  setLocation,
  dismissUnreadable,
  crop,
  clear,
  resume,
};
