import { selectPhotoNamesInUse } from '../selectors';
import { storeBatch } from './storeBatch';
import { selectReleasedFiles } from './releasedFiles';

/** Removes those of these files that nothing names. It looks anew for each, as a save may intervene. */
export const removeUnusedPhotos =
  names =>
  async (dispatch, getState, { device }) => {
    for (const name of names) {
      if (!selectPhotoNamesInUse(getState()).has(name)) await device.photos.remove(name);
    }
  };

/** Removes these released files, and trims the list. A file's last user will release it again. */
export const removeReleasedFiles =
  names =>
  async (dispatch, getState, { device }) => {
    if (names.length === 0) return;
    await dispatch(removeUnusedPhotos(names));
    await dispatch(
      storeBatch(async state => {
        const stored = new Set(await device.photos.list());
        const isLeft = name => stored.has(name) && !selectPhotoNamesInUse(state).has(name);
        return { local: { releasedFiles: selectReleasedFiles(state).filter(isLeft) } };
      })
    );
  };
