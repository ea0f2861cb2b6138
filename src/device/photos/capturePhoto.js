import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import Cropper from 'react-native-image-crop-picker';

import { UserError, wait } from '../../utilities';
import { pathOfUri, removeIfPresent } from '../disk';
import { failAs } from '../failAs';
import { CROPPER_FOLDER } from '../scratch';
import { PHOTO } from './photoRules';
import { photoStore } from './photoStore';
import { pickPicture } from './pickPicture';
import { scaleJpeg } from './scaleJpeg';

export const PHOTO_SOURCES = ['camera', 'library'];

const IS_IOS = Platform.OS === 'ios';

// On iOS the cropper silently fails to open while the picker is still sliding away.
const PICKER_CLOSING_MS = 600;

const CROP_FAILURES = {
  E_NO_LIBRARY_PERMISSION: 'device:libraryDenied',
  E_CANNOT_SAVE_IMAGE: 'device:cannotWrite',
  E_LOW_MEMORY_ERROR: 'device:pictureTooLarge',
};

const crop = async ({ uri, width, height }) => {
  if (IS_IOS) {
    await wait(PICKER_CLOSING_MS);
  }
  return Cropper.openCropper({
    path: uri,
    mediaType: 'photo',
    freeStyleCropEnabled: true,
    compressImageMaxWidth: PHOTO.longestSide,
    compressImageMaxHeight: PHOTO.longestSide,
    compressImageQuality: PHOTO.quality,
    // Without a size iOS gives 200 × 200; with one, Android stretches the crop to it.
    ...(IS_IOS && { width, height }),
  }).catch(error =>
    error.code === 'E_PICKER_CANCELLED'
      ? null
      : failAs(CROP_FAILURES[error.code] ?? 'device:notAPicture')(error)
  );
};

/** iOS enlarges a crop to the size of the whole picture. This takes it back to its own pixels. */
const atOwnSize = async ({ path, width, height, cropRect }) => {
  const longestSide = Math.max(cropRect.width, cropRect.height);
  return Math.max(width, height) > longestSide + 1
    ? scaleJpeg(pathOfUri(path), { ...PHOTO, longestSide })
    : pathOfUri(path);
};

// Where Android's picker cannot make a copy it hands over the original, which must stay.
const isPickersCopy = path => IS_IOS || path.startsWith(RNFS.CachesDirectoryPath);

/** Stores a picked and cropped picture under `name`. Gives `false` on cancel. */
export const capturePhoto = async (source, name) => {
  const picture = await pickPicture(source);
  if (!picture) return false;
  const leftovers = [CROPPER_FOLDER, ...[pathOfUri(picture.uri)].filter(isPickersCopy)];
  try {
    if (!(picture.width > 0)) throw new UserError('device:notAPicture');
    const cropped = await crop(picture);
    if (!cropped) return false;
    leftovers.push(pathOfUri(cropped.path));
    const path = await atOwnSize(cropped).catch(failAs('device:cannotWrite'));
    leftovers.push(path);
    await photoStore.adopt(name, path).catch(failAs('device:cannotWrite'));
    return true;
  } finally {
    await Promise.allSettled(leftovers.map(removeIfPresent));
  }
};
