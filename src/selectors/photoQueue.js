import { createSelector } from '@reduxjs/toolkit';

import { EMPTY_PHOTO_QUEUE, isWaitingPhoto, withPhotoIds } from '../records';
import { LOCAL_KEYS } from '../store/localKeys';
import { selectLocal, selectPieces } from './records';

export const selectPhotoQueue = createSelector(
  [state => selectLocal(state, LOCAL_KEYS.photoQueue)],
  queue => withPhotoIds(queue ?? EMPTY_PHOTO_QUEUE),
  { devModeChecks: { identityFunctionCheck: 'never' } }
);

export const selectWaitingPhotos = createSelector([selectPhotoQueue], queue =>
  queue.photos.filter(isWaitingPhoto)
);

export const selectIdsWithoutPhoto = createSelector([selectPieces], pieces =>
  pieces.filter(piece => !piece.photos?.length).map(piece => piece.id)
);
