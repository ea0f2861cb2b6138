import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { listFolder, removeIfPresent } from './disk';
import { failAs } from './failAs';
import { randomId } from './hashing';

const SCRATCH = `${RNFS.CachesDirectoryPath}/scratch`;

/** Beside the photos, because only a move within one volume is all or nothing. */
export const STAGING = `${RNFS.DocumentDirectoryPath}/staging`;

/** Where the cropper keeps copies of the owner's photos. */
export const CROPPER_FOLDER = `${RNFS.TemporaryDirectoryPath}/react-native-image-crop-picker`;

/** Where the PDF library writes, and the name that we give to what it writes there. */
export const PRINTER_DRAFTS = {
  folder: Platform.select({ ios: RNFS.TemporaryDirectoryPath, android: RNFS.CachesDirectoryPath }),
  prefix: 'printed-',
};

// Libraries leave these when the app is killed behind them.
const LIBRARY_LEFTOVERS = [
  PRINTER_DRAFTS,
  ...Platform.select({
    ios: [{ folder: `${RNFS.CachesDirectoryPath}/ReactNative_cropped_image_`, prefix: '' }],
    android: [{ folder: `${RNFS.ExternalDirectoryPath}/Pictures`, prefix: '' }],
  }),
];

const claimed = new Set();

/** A new folder that `clearScratch` spares until it is released or removed. */
export const claimScratchFolder = async (parent = SCRATCH) => {
  const name = randomId();
  const path = `${parent}/${name}`;
  claimed.add(name);
  await RNFS.mkdir(path).catch(failAs('device:cannotWrite'));
  const release = () => {
    claimed.delete(name);
  };
  return { path, release, remove: () => removeIfPresent(path).finally(release) };
};

export const removeLeftovers = async ({ folder, prefix }) => {
  for (const { name, path } of await listFolder(folder)) {
    if (name.startsWith(prefix) && !claimed.has(name)) await removeIfPresent(path);
  }
};

export const clearScratch = async () => {
  const places = [SCRATCH, STAGING, CROPPER_FOLDER].map(folder => ({ folder, prefix: '' }));
  for (const place of [...places, ...LIBRARY_LEFTOVERS]) await removeLeftovers(place);
};
