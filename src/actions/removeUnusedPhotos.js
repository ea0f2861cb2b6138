import { selectPhotoNamesInUse } from '../selectors';

/** Removes those of these files that nothing names. It looks anew for each, as a save may intervene. */
export const removeUnusedPhotos =
  names =>
  async (dispatch, getState, { device }) => {
    for (const name of names) {
      if (!selectPhotoNamesInUse(getState()).has(name)) await device.photos.remove(name);
    }
  };
