import { chooseFiles } from '../chooseFiles.web';
import { originals } from './originals';

export const PHOTO_SOURCES = ['files'];

export const pickPictures = async (source, options) => {
  const pictures = [];
  for (const file of await chooseFiles('image/*', options)) {
    if (options?.signal?.aborted) break;
    const kept = await originals
      .keep(file, options)
      .catch(() => ({ problem: 'device:cannotRead' }));
    pictures.push({ ...kept, originalName: file.name });
  }
  return pictures;
};

export const clearPickerFiles = async () => {};

/** A page is not ended behind its file chooser. */
export const recoverPicture = async () => null;
