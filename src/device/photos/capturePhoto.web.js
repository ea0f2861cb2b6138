import { chooseFile } from '../chooseFile.web';
import { failAs } from '../failAs';
import { putPhotoBlob } from './blobStore.web';
import { PHOTO } from './photoRules';
import { scaleJpeg } from './scaleJpeg';

export const PHOTO_SOURCES = ['library'];

/** Stores a chosen picture under `name`. Gives `false` on cancel. */
export const capturePhoto = async (source, name) => {
  const picture = await chooseFile('image/*');
  if (!picture) return false;
  const jpeg = await scaleJpeg(picture, PHOTO).catch(failAs('device:notAPicture'));
  await putPhotoBlob(name, jpeg).catch(failAs('device:cannotWrite'));
  return true;
};
