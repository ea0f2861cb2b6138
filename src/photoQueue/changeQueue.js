import { isWaitingPhoto, photoAfter, withPhotoChanged, withStepTaken } from '../records';
import { selectCurrentPhoto, selectPhotoQueue, selectShownPhotoQueue } from '../selectors';
import { commitEdits, storeBatch } from '../store';
import { createQueue, memoizeByObject } from '../utilities';
import { photoNamingSlice } from './namingSlice';

const { oldestStepEnded, stepTaken } = photoNamingSlice.actions;

/** Stores `change(queue, state)`, in one transaction with the pieces that `editPieces` gives. */
export const changeQueue = (change, { editPieces, mayDefer } = {}) => {
  const batchFor = state => {
    const queue = selectPhotoQueue(state);
    const photoQueue = change(queue, state);
    return photoQueue === queue ? null : { local: { photoQueue } };
  };
  if (!editPieces) return storeBatch(batchFor, { mayDefer });
  return commitEdits(state => {
    const batch = batchFor(state);
    return { ...batch, edits: batch ? editPieces(state) : [] };
  });
};

/** Keeps a typed name with its photo, also on a full disk. */
export const keepName = (id, typedName) =>
  changeQueue(queue => withPhotoChanged(queue, id, { typedName }), { mayDefer: true });

const turnsOf = memoizeByObject(createQueue);

/** Runs `action` once every step taken so far has been stored, or has failed. */
export const afterEarlierSteps =
  action =>
  (dispatch, getState, { database }) =>
    turnsOf(database)(() => dispatch(action));

const storeStep = step => changeQueue(queue => withStepTaken(queue, step), { mayDefer: true });

/**
 * Shows a step at once, and runs `store` for it after the earlier steps. If that fails, the step is
 * no longer shown, so its photo waits again. The photo on screen changes only here, when the step
 * `movesOn`, so that a name which is being typed stays with its photo.
 */
export const takeStep =
  ({ movesOn, ...step }, store = storeStep(step)) =>
  (dispatch, getState) => {
    const chosen = movesOn
      ? photoAfter(selectShownPhotoQueue(getState()), step.photoId)
      : selectCurrentPhoto(getState());
    dispatch(stepTaken({ step, chosenId: chosen?.id ?? null }));
    const storeAndEnd = () => dispatch(store).finally(() => dispatch(oldestStepEnded()));
    return dispatch(afterEarlierSteps(storeAndEnd));
  };

/** An original holds the position where it was taken, so it goes once no waiting photo needs it. */
export const releaseUnneededOriginals =
  fileNames =>
  async (dispatch, getState, { device }) => {
    for (const name of fileNames) {
      const needsIt = photo => photo.fileName === name && isWaitingPhoto(photo);
      if (!selectPhotoQueue(getState()).photos.some(needsIt)) {
        // The next launch removes one that is left.
        await device.photos.releaseOriginal(name).catch(() => {});
      }
    }
  };
