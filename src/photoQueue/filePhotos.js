import {
  asDeleted,
  categoryOfNewPiece,
  findPhoto,
  isWaitingPhoto,
  NAME_FIELD,
  photoNamesOf,
  readField,
  withPhotos,
  withStepTaken,
} from '../records';
import {
  selectIsSavingPhotos,
  selectLabels,
  selectPhotoQueue,
  selectQueuedPieceName,
  selectRecord,
  selectShownPhotoQueue,
} from '../selectors';
import { UserError } from '../utilities';
import { changeQueue, keepName, releaseUnneededOriginals, takeStep } from './changeQueue';
import { preparePhoto } from './preparePhotos';

export const livePiece = (state, id) => {
  const piece = selectRecord(state, 'jewelry', id);
  return piece && !piece.deleted ? piece : undefined;
};

/** The ids of those pieces that do not have this file yet. Undo takes it from them alone. */
export const idsLacking = (pieces, fileName) =>
  pieces.filter(piece => !photoNamesOf(piece).includes(fileName)).map(({ id }) => id);

const storeFiling = (step, pieceIn) => async (dispatch, getState) => {
  const photo = findPhoto(selectPhotoQueue(getState()), step.photoId);
  if (!photo || !(await dispatch(preparePhoto(photo.fileName)))) return [];
  const markFiled = (queue, state) => {
    const addedToIds = idsLacking([pieceIn(state)], photo.fileName);
    return withStepTaken(queue, { ...step, photoChanges: { ...step.photoChanges, addedToIds } });
  };
  const editPieces = state => [withPhotos(pieceIn(state), [photo.fileName])];
  const changes = await dispatch(changeQueue(markFiled, { editPieces }));
  await dispatch(releaseUnneededOriginals([photo.fileName]));
  return changes;
};

/**
 * Gives a waiting photo to the piece that `pieceIn(state)` returns, and moves on at once. Resolves
 * to the changes when they are stored. A second call does nothing.
 */
const filePhoto = (photoId, outcome, pieceIn) => (dispatch, getState) => {
  const queue = selectShownPhotoQueue(getState());
  const photo = findPhoto(queue, photoId);
  if (!photo || !isWaitingPhoto(photo)) return [];
  const step = {
    photoId,
    photoChanges: { ...outcome, previousPieceId: queue.lastPieceId },
    queueChanges: { lastPieceId: outcome.pieceId },
  };
  const keepTypedName = async () =>
    outcome.typedName && dispatch(keepName(photoId, outcome.typedName)).catch(() => {});
  // Preparing and the earlier steps take a while, and the app may be ended meanwhile.
  if (!photo.isReady || selectIsSavingPhotos(getState())) keepTypedName();
  const store = () =>
    dispatch(storeFiling(step, pieceIn)).catch(async error => {
      await keepTypedName();
      throw error;
    });
  return dispatch(takeStep({ ...step, movesOn: true }, store));
};

/** Makes a piece of a photo, with the labels that are shown now. May give `{ problems }`. */
export const saveAsPiece =
  (photoId, typedName) =>
  (dispatch, getState, { device }) => {
    const read = readField(NAME_FIELD, typedName);
    if (read.problem) return { problems: { name: read } };
    const queue = selectShownPhotoQueue(getState());
    const { category, location } = selectLabels(getState());
    const piece = {
      type: 'jewelry',
      id: device.randomId(),
      deleted: false,
      status: 'owned',
      name: read.value,
      categoryId: categoryOfNewPiece(queue, photoId, typedName, category),
      locationId: location.byId.get(queue.locationId)?.id,
    };
    return dispatch(
      filePhoto(photoId, { pieceId: piece.id, isNewPiece: true, typedName }, () => piece)
    );
  };

export const addToPiece = (photoId, pieceId) =>
  filePhoto(photoId, { pieceId }, state => {
    if (!livePiece(state, pieceId)) throw new UserError('photoQueue:pieceGone');
    return livePiece(state, pieceId);
  });

export const addToLastPiece = photoId => (dispatch, getState) =>
  dispatch(addToPiece(photoId, selectShownPhotoQueue(getState()).lastPieceId));

/** The photo is prepared all the same, so that the drop can be undone without its original. */
export const dropPhoto = photoId => async (dispatch, getState) => {
  const { fileName } = findPhoto(selectPhotoQueue(getState()), photoId);
  await dispatch(takeStep({ photoId, photoChanges: { isDropped: true }, movesOn: true }));
  if (await dispatch(preparePhoto(fileName)).catch(() => false)) {
    await dispatch(releaseUnneededOriginals([fileName]));
  }
};

/** The piece that was the last one when this photo was filed, or else the nearest before it. */
const pieceIdBefore = (state, photo) => {
  const { photos } = selectShownPhotoQueue(state);
  const earlierIds = photos.slice(0, photos.indexOf(photo)).map(({ pieceId }) => pieceId);
  return [photo.previousPieceId, ...earlierIds.reverse()].find(
    id => id && selectQueuedPieceName(state, id)
  );
};

const piecesWithout = (state, { fileName, pieceId, isNewPiece, addedToIds = [pieceId] }) =>
  addedToIds.flatMap(id => {
    const piece = id && livePiece(state, id);
    if (!piece) return [];
    const others = piece.photos?.filter(row => row.fileName !== fileName) ?? [];
    if (others.length > 0) return { ...piece, photos: others };
    return isNewPiece ? asDeleted(piece) : { ...piece, photos: undefined };
  });

/** Makes a filed or dropped photo wait again. A piece that was made of it alone is deleted. */
export const takeBack = photoId => (dispatch, getState) => {
  const photo = findPhoto(selectShownPhotoQueue(getState()), photoId);
  const step = {
    photoId,
    photoChanges: {
      pieceId: undefined,
      addedToIds: undefined,
      isNewPiece: false,
      isDropped: false,
      isSkipped: false,
    },
    queueChanges: photo.pieceId && { lastPieceId: pieceIdBefore(getState(), photo) },
  };
  const editPieces = state =>
    piecesWithout(state, findPhoto(selectPhotoQueue(state), photoId) ?? {});
  const store = photo.pieceId && changeQueue(queue => withStepTaken(queue, step), { editPieces });
  return dispatch(takeStep(step, store));
};
