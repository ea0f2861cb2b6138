import { Image, Platform } from 'react-native';
import Cropper from 'react-native-image-crop-picker';

import { wait } from '../../utilities';
import { pathOfUri, removeIfPresent, uriOfPath } from '../disk';
import { failAs } from '../failAs';
import { CROPPER_FOLDER } from '../scratch';
import { unlessDismissed } from '../sheets';
import { PHOTO } from './photoRules';
import { photoStore } from './photoStore';
import { scaleJpeg } from './scaleJpeg';

const IS_IOS = Platform.OS === 'ios';

// Android's cropper reads no HEIC, so it gets a JPEG with all the detail of a 12 megapixel photo.
const WORKING_COPY = { longestSide: 4096, quality: 1 };

// On iOS the cropper silently fails to open while the picker is still sliding away.
const PICKER_CLOSING_MS = 600;

// The croppers work out their frame in screen points, so an untouched one can be slightly off.
const ROUNDING_PIXELS = 8;

const CROP_FAILURES = {
  E_NO_LIBRARY_PERMISSION: 'device:libraryDenied',
  E_CANNOT_SAVE_IMAGE: 'device:cannotWrite',
  E_LOW_MEMORY_ERROR: 'device:pictureTooLarge',
};

const openCropper = async uri => {
  if (IS_IOS) await wait(PICKER_CLOSING_MS);
  return Cropper.openCropper({
    path: uri,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    compressImageQuality: 1,
    // Without a size iOS gives 200 × 200; with one, Android stretches the crop to it.
    ...(IS_IOS && (await Image.getSize(uri))),
  }).catch(error =>
    error.code === 'E_PICKER_CANCELLED'
      ? null
      : failAs(CROP_FAILURES[error.code] ?? 'device:notAPicture')(error)
  );
};

/** The spec asks for the cropper after every single photo, and a phone's can leave one whole. */
export const CROPS_SINGLE_PHOTOS = true;

const isWhole = async (cropRect, path) => {
  const { width, height } = await Image.getSize(uriOfPath(path));
  return [width - cropRect.width, height - cropRect.height].every(
    difference => Math.abs(difference) <= ROUNDING_PIXELS
  );
};

/**
 * Lets the user crop `picture`, and stores that part as `name`, or as `wholeName` if nothing was cut
 * off. Gives `{ storedAs }`, which is empty on cancel, or `{ isDismissed }` if the lock closed it.
 */
export const cropPicture = async (picture, name, wholeName = name) => {
  const copy = await scaleJpeg(picture, WORKING_COPY).catch(failAs('device:notAPicture'));
  try {
    const cropped = await unlessDismissed(openCropper(uriOfPath(copy)), { isDismissed: true });
    if (!cropped?.path) return cropped ?? {};
    const storedAs = (await isWhole(cropped.cropRect, copy)) ? wholeName : name;
    if (await photoStore.has(storedAs)) return { storedAs };
    // iOS enlarges a crop to the size of the whole picture. This takes it back to its own pixels.
    const { width, height } = cropped.cropRect;
    const longestSide = Math.min(PHOTO.longestSide, Math.max(width, height));
    await photoStore.writePicture(storedAs, pathOfUri(cropped.path), { ...PHOTO, longestSide });
    return { storedAs };
  } finally {
    await Promise.allSettled([copy, CROPPER_FOLDER].map(removeIfPresent));
  }
};
