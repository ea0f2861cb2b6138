import { chooseFiles } from '../chooseFiles.web';
import { originals } from './originals';
import { newPhotoName } from './photoRules';

export const PHOTO_SOURCES = ['files'];

export const pickPictures = async (source, options) =>
  (await chooseFiles('image/*', options)).map(file => {
    const fileName = newPhotoName();
    originals.keep(fileName, file);
    return { fileName, originalName: file.name };
  });

export const clearPickerFiles = async () => {};

/** A page is not ended behind its file chooser. */
export const recoverPicture = async () => null;
