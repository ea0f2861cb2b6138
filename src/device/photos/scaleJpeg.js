import ImageEditor from '@react-native-community/image-editor';
import { Image, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { uriOfPath } from '../disk';
import { failAs } from '../failAs';
import { sizeWithin } from './sizeWithin';
import { isSideways, isWebp, takeWebpOrientation, WEBP_HEAD_BYTES } from './webpOrientation';

// The editor's codes for failures that are no fault of the file. Android's come from our patch.
const FAILURES = {
  101: 'device:cannotWrite',
  E_CANNOT_WRITE: 'device:cannotWrite',
  E_OUT_OF_MEMORY: 'device:pictureTooLarge',
};

const isSidewaysWebp = async path =>
  isWebp(toByteArray(await RNFS.read(path, WEBP_HEAD_BYTES, 0, 'base64'))) &&
  isSideways(takeWebpOrientation(toByteArray(await RNFS.readFile(path, 'base64'))));

/** On Android the editor follows a WebP's orientation, and `getSize` does not. */
const uprightSize = async path => {
  const { width, height } = await Image.getSize(uriOfPath(path));
  const isTurned = Platform.OS === 'android' && (await isSidewaysWebp(path));
  return isTurned ? { width: height, height: width } : { width, height };
};

/** Writes a copy within the limits to the cache, and gives its path. The caller removes it. */
export const scaleJpeg = async (path, limits) => {
  const size = await uprightSize(path);
  const copy = await ImageEditor.cropImage(uriOfPath(path), {
    offset: { x: 0, y: 0 },
    size,
    displaySize: sizeWithin(size, limits),
    format: 'jpeg',
    quality: limits.quality,
  }).catch(error => failAs(FAILURES[error.code] ?? 'device:notAPicture')(error));
  return copy.path;
};
