import RNFS from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { listFolder, moveOnto, removeIfPresent } from '../disk';
import { claimScratchFolder, STAGING } from '../scratch';
import { isPhotoName } from '../../utilities';
import { checkPhotoName, THUMBNAIL } from './photoRules';
import { scaleJpeg } from './scaleJpeg';

// Thumbnails can be made again, so they stay out of phone backups.
const FOLDERS = {
  full: `${RNFS.DocumentDirectoryPath}/photos`,
  thumbnail: `${RNFS.CachesDirectoryPath}/thumbnails`,
};

export const photoPath = (name, size = 'full') => `${FOLDERS[size]}/${checkPhotoName(name)}`;

const has = name => RNFS.exists(photoPath(name));

/** Writes are not atomic on Android, so `writeTo` fills a staged file that is then moved in. */
const store = async (name, writeTo) => {
  const staging = await claimScratchFolder(STAGING);
  try {
    const staged = `${staging.path}/${name}`;
    await writeTo(staged);
    await RNFS.mkdir(FOLDERS.full);
    await moveOnto(staged, photoPath(name));
    await removeIfPresent(photoPath(name, 'thumbnail'));
  } finally {
    await staging.remove();
  }
};

const withScaledCopy = async (name, limits, handle) => {
  const copy = await scaleJpeg(photoPath(name), limits);
  return handle(copy).finally(() => removeIfPresent(copy));
};

export const photoStore = {
  has,
  // Not remembered, since the system may empty the cache folder at any time.
  addressOf: async (name, size) => {
    const path = photoPath(name, size);
    return (await RNFS.exists(path)) ? `file://${encodeURI(path)}` : null;
  },
  list: async () => (await listFolder(FOLDERS.full)).map(({ name }) => name).filter(isPhotoName),
  read: async name =>
    (await has(name)) ? toByteArray(await RNFS.readFile(photoPath(name), 'base64')) : null,
  write: (name, bytes) => store(name, path => RNFS.writeFile(path, fromByteArray(bytes), 'base64')),
  adopt: (name, source) => store(name, path => RNFS.moveFile(source, path)),
  remove: async name => {
    await removeIfPresent(photoPath(name));
    await removeIfPresent(photoPath(name, 'thumbnail'));
  },
  makeThumbnail: name =>
    withScaledCopy(name, THUMBNAIL, async copy => {
      const thumbnail = photoPath(name, 'thumbnail');
      await RNFS.mkdir(FOLDERS.thumbnail);
      await moveOnto(copy, thumbnail);
      // The photo may have been removed meanwhile.
      if (!(await has(name))) await removeIfPresent(thumbnail);
    }),
  scaleToBase64: (name, limits) =>
    withScaledCopy(name, limits, copy => RNFS.readFile(copy, 'base64')),
};
