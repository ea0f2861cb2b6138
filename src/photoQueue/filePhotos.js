import { asDeleted, isWaitingPhoto, NAME_FIELD, readField, withPhotoRows } from '../records';
import { selectLabels, selectPhotoQueue, selectRecord, selectWaitingPhotos } from '../selectors';
import { groupInto, UserError } from '../utilities';
import { changeQueue, findPhoto, withPhotoChanged } from './changeQueue';
import { preparePhoto, preparePhotos } from './preparePhotos';

const livePiece = (state, id) => {
  const piece = selectRecord(state, 'jewelry', id);
  return piece && !piece.deleted ? piece : undefined;
};

const withPhotos = (piece, fileNames) => ({
  ...piece,
  photos: withPhotoRows(piece.photos, fileNames),
});

/**
 * Gives a waiting photo to the piece that `pieceIn(state)` returns, and resolves to the changes. A
 * second call does nothing.
 */
const filePhoto = (fileName, outcome, pieceIn) => async dispatch => {
  if (!(await dispatch(preparePhoto(fileName)))) return [];
  const markFiled = queue =>
    queue.photos.some(photo => photo.fileName === fileName && isWaitingPhoto(photo))
      ? { ...withPhotoChanged(queue, fileName, outcome), lastPieceId: outcome.pieceId }
      : queue;
  return dispatch(changeQueue(markFiled, state => [withPhotos(pieceIn(state), [fileName])]));
};

/**
 * Makes a piece of a photo, in the queue's category and location. May resolve to `{ problems }`.
 */
export const saveAsPiece =
  (fileName, typedName) =>
  (dispatch, getState, { device }) => {
    const read = readField(NAME_FIELD, typedName);
    if (read.problem) return { problems: { name: read } };
    const id = device.randomId();
    const newPiece = state => {
      const { categoryId, locationId } = selectPhotoQueue(state);
      const { category, location } = selectLabels(state);
      return {
        type: 'jewelry',
        id,
        deleted: false,
        status: 'owned',
        name: read.value,
        categoryId: category.byId.get(categoryId)?.id,
        locationId: location.byId.get(locationId)?.id,
      };
    };
    return dispatch(filePhoto(fileName, { pieceId: id, isNewPiece: true, typedName }, newPiece));
  };

export const addToPiece = (fileName, pieceId) =>
  filePhoto(fileName, { pieceId }, state => {
    if (!livePiece(state, pieceId)) throw new UserError('photoQueue:pieceGone');
    return livePiece(state, pieceId);
  });

/**
 * Gives each matched photo to its piece, but for those in `refused`, which wait to be named.
 * Resolves to how many it gave.
 */
export const confirmMatches = (refused, task) => async (dispatch, getState) => {
  const isWanted = photo => photo.matchId && !refused.has(photo.fileName);
  await dispatch(preparePhotos({ ...task, isWanted }));
  if (task?.signal.aborted) return 0;

  const given = selectWaitingPhotos(getState()).filter(
    photo => isWanted(photo) && livePiece(getState(), photo.matchId)
  );
  const givenNames = new Set(given.map(photo => photo.fileName));
  const withMatchDecided = ({ matchId, ...photo }) => ({
    ...photo,
    ...(givenNames.has(photo.fileName) && { pieceId: matchId }),
    ...(matchId && { isMatchSettled: true }),
  });
  // "Ruby ring" is the cover, and "Ruby ring 2" follows it.
  const shortestFirst = given.slice().sort((a, b) => a.originalName.length - b.originalName.length);
  const editPieces = state =>
    [...groupInto(shortestFirst, photo => photo.matchId)].map(([id, photos]) =>
      withPhotos(
        selectRecord(state, 'jewelry', id),
        photos.map(photo => photo.fileName)
      )
    );
  await dispatch(
    changeQueue(queue => ({ ...queue, photos: queue.photos.map(withMatchDecided) }), editPieces)
  );
  return given.length;
};

/** Makes a filed or dropped photo wait again. A piece that was made of it alone is deleted. */
export const takeBack = fileName => (dispatch, getState) => {
  const { pieceId, isNewPiece } = findPhoto(selectPhotoQueue(getState()), fileName);
  const editPiece = state => {
    const piece = livePiece(state, pieceId);
    if (!piece) return [];
    const others = piece.photos?.filter(photo => photo.fileName !== fileName) ?? [];
    if (others.length > 0) return [{ ...piece, photos: others }];
    return [isNewPiece ? asDeleted(piece) : { ...piece, photos: undefined }];
  };
  const waiting = { pieceId: undefined, isNewPiece: false, isDropped: false, isSkipped: false };
  return dispatch(
    changeQueue(queue => withPhotoChanged(queue, fileName, waiting), pieceId && editPiece)
  );
};
