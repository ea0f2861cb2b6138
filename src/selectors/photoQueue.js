import { createSelector } from '@reduxjs/toolkit';

import {
  EMPTY_PHOTO_QUEUE,
  findPhoto,
  isPhotoToName,
  isWaitingPhoto,
  withPhotoIds,
  withStepTaken,
} from '../records';
import { LOCAL_KEYS } from '../store/localKeys';
import { selectLocal, selectPieces, selectRecord } from './records';

export const selectPhotoQueue = createSelector(
  [state => selectLocal(state, LOCAL_KEYS.photoQueue)],
  queue => withPhotoIds(queue ?? EMPTY_PHOTO_QUEUE),
  { devModeChecks: { identityFunctionCheck: 'never' } }
);

export const selectWaitingPhotos = createSelector([selectPhotoQueue], queue =>
  queue.photos.filter(isWaitingPhoto)
);

export const selectIsSavingPhotos = state => state.photoNaming.unsavedSteps.length > 0;

/** The queue as the user sees it, which includes the steps that are still being stored. */
export const selectShownPhotoQueue = createSelector(
  [selectPhotoQueue, state => state.photoNaming.unsavedSteps],
  (queue, steps) => steps.reduce(withStepTaken, queue)
);

export const selectCurrentPhoto = createSelector(
  [selectShownPhotoQueue, state => state.photoNaming.chosenId],
  (queue, chosenId) => findPhoto(queue, chosenId) ?? queue.photos.find(isPhotoToName)
);

/** The name of a live piece, or of one that is named in the queue and not yet stored. */
export const selectQueuedPieceName = (state, pieceId) => {
  const piece = selectRecord(state, 'jewelry', pieceId);
  if (piece) return piece.deleted ? undefined : piece.name;
  const makesIt = photo => photo.isNewPiece && photo.pieceId === pieceId;
  return selectShownPhotoQueue(state).photos.find(makesIt)?.typedName;
};

export const selectLastPieceName = state =>
  selectQueuedPieceName(state, selectShownPhotoQueue(state).lastPieceId);

export const selectIdsWithoutPhoto = createSelector([selectPieces], pieces =>
  pieces.filter(piece => !piece.photos?.length).map(piece => piece.id)
);
