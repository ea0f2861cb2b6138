import { letScreenDraw } from '../../../utilities';
import { stopIfCancelled } from '../../stopIfCancelled';

/** Resolves to the photo's file name, or to undefined for a damaged picture or a drawing. */
const storePicture = async (picture, addPicture) => {
  const bytes = await picture.read().catch(() => undefined);
  try {
    return bytes && (await addPicture(bytes));
  } catch (error) {
    if (error.key === 'device:notAPicture') return undefined;
    throw error;
  }
};

/**
 * Makes photos of the pictures over these rows, one at a time. Resolves to `photoNamesByRow`, and the
 * places of the rows with `unreadablePictures`.
 */
export const storePictures = async (rows, addPicture, { signal, onProgress }) => {
  const photoNamesByRow = new Map();
  const unreadablePictures = [];
  for (const [at, row] of rows.entries()) {
    const fileNames = [];
    for (const picture of row.pictures) {
      const fileName = await storePicture(picture, addPicture);
      if (fileName) fileNames.push(fileName);
    }
    if (fileNames.length > 0) photoNamesByRow.set(row, fileNames);
    if (fileNames.length < row.pictures.length) unreadablePictures.push(row.place);
    onProgress?.((at + 1) / rows.length);
    await letScreenDraw();
    stopIfCancelled(signal);
  }
  return { photoNamesByRow, unreadablePictures };
};
