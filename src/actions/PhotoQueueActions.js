import {
  addToPiece,
  changeQueue,
  confirmMatches,
  preparePhoto,
  preparePhotos,
  saveAsPiece,
  takeBack,
  withPhotoChanged,
} from '../photoQueue';
import { createPhotoMatcher, isWaitingPhoto } from '../records';
import { selectDraft, selectPhotoQueue, selectPieces, selectWaitingPhotos } from '../selectors';
import { removeUnusedFiles } from '../store';

/** Not awaited. A photo that fails here fails again when the user reaches it, and says why. */
const prepareAhead = () => dispatch => {
  dispatch(preparePhotos()).catch(() => {});
};

const withMatches = (queue, state) => {
  const isOpen = photo => isWaitingPhoto(photo) && !photo.isMatchSettled;
  if (!queue.photos.some(isOpen)) return queue;
  // A piece just named from one photo must not be matched to the next.
  const madeHere = new Set(queue.photos.map(photo => photo.isNewPiece && photo.pieceId));
  const matchOf = createPhotoMatcher(selectPieces(state).filter(({ id }) => !madeHere.has(id)));
  const photos = queue.photos.map(photo => {
    const matchId = isOpen(photo) ? matchOf(photo.originalName) : photo.matchId;
    return matchId === photo.matchId ? photo : { ...photo, matchId };
  });
  // The same queue is not stored again, so the page need not wait for the disk.
  return photos.every((photo, at) => photo === queue.photos[at]) ? queue : { ...queue, photos };
};

const enqueue = pictures =>
  changeQueue((queue, state) =>
    withMatches(
      {
        ...queue,
        photos: [
          ...queue.photos,
          ...pictures.filter(
            ({ problem, fileName }, at) =>
              !problem &&
              ![...queue.photos, ...pictures.slice(0, at)].some(
                other => other.fileName === fileName
              )
          ),
        ],
        unreadable: [...queue.unreadable, ...pictures.filter(picture => picture.problem)],
      },
      state
    )
  );

/** Lets the user pick or take pictures, and queues them. Resolves to their number. */
const add =
  (source, { signal } = {}) =>
  async (dispatch, getState, { device }) => {
    const pictures = await device.photos.pick(source, { isMultiple: true, signal });
    if (pictures.length > 0) await dispatch(enqueue(pictures));
    dispatch(prepareAhead());
    return pictures.length;
  };

/** Matches the photos to pieces again, as a sheet may have been imported since they were picked. */
const findMatches = () => changeQueue(withMatches);

const changePhoto = (fileName, changes) =>
  changeQueue(queue => withPhotoChanged(queue, fileName, changes));

const setCategory = categoryId =>
  changeQueue(queue => {
    const shown = queue.shownCategoryIds;
    const isShown = !categoryId || shown.includes(categoryId);
    const shownCategoryIds = isShown ? shown : [categoryId, ...shown.slice(0, -1)];
    return { ...queue, categoryId, shownCategoryIds };
  });

const setLocation = locationId => changeQueue(queue => ({ ...queue, locationId }));

const dismissUnreadable = () => changeQueue(queue => ({ ...queue, unreadable: [] }));

/** Resolves to the cropped photo's name, or to `null` if it was left as it was. */
const crop =
  fileName =>
  async (dispatch, getState, { device }) => {
    const cropped = (await dispatch(preparePhoto(fileName)))
      ? await device.photos.crop(fileName)
      : null;
    if (!cropped) return null;
    await dispatch(changePhoto(fileName, { fileName: cropped }));
    await dispatch(removeUnusedFiles([fileName]));
    return cropped;
  };

/** Forgets the photos that are dealt with, or `all`, and brings the skipped ones up again. */
const clear =
  ({ all = false } = {}) =>
  async (dispatch, getState, { device }) => {
    let cleared = [];
    const stays = photo => !all && isWaitingPhoto(photo);
    await dispatch(
      changeQueue(queue => {
        if (queue.photos.length === 0) return queue;
        cleared = queue.photos.filter(photo => !stays(photo)).map(photo => photo.fileName);
        const photos = queue.photos.filter(stays).map(photo => ({ ...photo, isSkipped: false }));
        return { ...queue, photos };
      })
    );
    for (const name of cleared) await device.photos.releaseOriginal(name);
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
    const { photos } = selectPhotoQueue(getState());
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
  takeBack,
  skip: fileName => changePhoto(fileName, { isSkipped: true }),
  drop: fileName => changePhoto(fileName, { isDropped: true }),
  keepName: (fileName, typedName) => changePhoto(fileName, { typedName }),
  setCategory,
  setLocation,
  dismissUnreadable,
  crop,
  clear,
  resume,
};
