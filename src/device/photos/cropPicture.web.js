import { failAs } from '../failAs';
import { askForPart } from './cropDialog.web';
import { PHOTO } from './photoRules';
import { photoStore } from './photoStore';
import { scaleJpeg } from './scaleJpeg';

export const CROPS_SINGLE_PHOTOS = false;

/** Lets the user crop `picture`, and stores that part as `name`. Gives `{ storedAs }`, empty on cancel. */
export const cropPicture = async (picture, name) => {
  const preview = await scaleJpeg(picture, PHOTO).catch(failAs('device:notAPicture'));
  const address = URL.createObjectURL(preview);
  const part = await askForPart(address).finally(() => URL.revokeObjectURL(address));
  if (!part) return {};
  await photoStore.writePicture(name, picture, { ...PHOTO, part });
  return { storedAs: name };
};
