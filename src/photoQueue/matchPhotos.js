import { compareMatches, createPhotoMatcher, isWaitingPhoto, withPhotos } from '../records';
import { selectPieces, selectWaitingPhotos } from '../selectors';
import { groupInto, isSameValue } from '../utilities';
import { afterEarlierSteps, changeQueue, releaseUnneededOriginals } from './changeQueue';
import { idsLacking, livePiece } from './filePhotos';
import { preparePhotos } from './preparePhotos';

/** The queue, with the `matches` of each photo about which the user has not been asked yet. */
export const withMatches = (queue, state) => {
  const isOpen = photo => isWaitingPhoto(photo) && !photo.isMatchSettled;
  if (!queue.photos.some(isOpen)) return queue;
  // A piece just named from one photo must not be matched to the next.
  const madeHere = new Set(queue.photos.map(photo => photo.isNewPiece && photo.pieceId));
  const matchesOf = createPhotoMatcher(selectPieces(state).filter(({ id }) => !madeHere.has(id)));
  const photos = queue.photos.map(photo => {
    if (!isOpen(photo)) return photo;
    const matches = matchesOf(photo.originalName);
    return isSameValue(matches, photo.matches ?? []) ? photo : { ...photo, matches };
  });
  // The same queue is not stored again, so the page need not wait for the disk.
  return photos.every((photo, at) => photo === queue.photos[at]) ? queue : { ...queue, photos };
};

const storeMatches = (isTicked, task) => async dispatch => {
  const tickedOf = photo => photo.matches?.filter(match => isTicked(photo, match)) ?? [];
  await dispatch(preparePhotos({ ...task, isWanted: photo => tickedOf(photo).length > 0 }));
  if (task?.signal.aborted) return 0;

  const givenIn = state =>
    selectWaitingPhotos(state).flatMap(photo =>
      tickedOf(photo).flatMap(match => {
        const piece = livePiece(state, match.pieceId);
        return piece ? { photo, match, piece } : [];
      })
    );
  let byPhoto;
  const withMatchDecided = ({ matches, ...photo }) => {
    const pieces = byPhoto.get(photo.id)?.map(({ piece }) => piece);
    return {
      ...photo,
      ...(pieces && { pieceId: pieces[0].id, addedToIds: idsLacking(pieces, photo.fileName) }),
      ...(matches?.length > 0 && { isMatchSettled: true }),
    };
  };
  const markDecided = (queue, state) => {
    byPhoto = groupInto(givenIn(state), ({ photo }) => photo.id);
    return { ...queue, photos: queue.photos.map(withMatchDecided) };
  };
  const editPieces = state =>
    [...groupInto(givenIn(state), ({ piece }) => piece)].map(([piece, given]) =>
      withPhotos(
        piece,
        given.sort(compareMatches).map(({ photo }) => photo.fileName)
      )
    );
  await dispatch(changeQueue(markDecided, { editPieces }));
  const fileNames = [...byPhoto.values()].map(([{ photo }]) => photo.fileName);
  await dispatch(releaseUnneededOriginals(fileNames));
  return byPhoto.size;
};

/**
 * Gives each photo to those of its matches for which `isTicked(photo, match)`. The other photos wait
 * to be named. Resolves to how many photos it gave.
 */
export const confirmMatches = (isTicked, task) => afterEarlierSteps(storeMatches(isTicked, task));
