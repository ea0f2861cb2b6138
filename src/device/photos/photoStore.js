import RNFS from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { isStoredFileName } from '../../utilities';
import { listFolder, moveOnto, removeIfPresent, uriOfPath } from '../disk';
import { failAs } from '../failAs';
import { claimScratchFolder, STAGING } from '../scratch';
import { checkStoredName, THUMBNAIL } from './photoRules';
import { scaleJpeg } from './scaleJpeg';

// Thumbnails can be made again, so they stay out of phone backups.
const FOLDERS = {
  full: `${RNFS.DocumentDirectoryPath}/photos`,
  thumbnail: `${RNFS.CachesDirectoryPath}/thumbnails`,
};

export const photoPath = (name, size = 'full') => `${FOLDERS[size]}/${checkStoredName(name)}`;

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

const writePicture = async (name, picture, limits) => {
  const copy = await scaleJpeg(picture, limits).catch(failAs('device:notAPicture'));
  await store(name, path => RNFS.moveFile(copy, path))
    .catch(failAs('device:cannotWrite'))
    .finally(() => removeIfPresent(copy));
};

const writePictureBytes = async (name, bytes, limits) => {
  const folder = await claimScratchFolder();
  try {
    const picture = `${folder.path}/${name}`;
    await RNFS.writeFile(picture, fromByteArray(bytes), 'base64').catch(
      failAs('device:cannotWrite')
    );
    await writePicture(name, picture, limits);
  } finally {
    await folder.remove();
  }
};

/** On a phone a picture is a file's path. */
export const photoStore = {
  has,
  writePicture,
  writePictureBytes,
  pictureOf: async name => photoPath(name),
  // Not remembered, since the system may empty the cache folder at any time.
  addressOf: async (name, size) => {
    const path = photoPath(name, size);
    return (await RNFS.exists(path)) ? uriOfPath(path) : null;
  },
  list: async () =>
    (await listFolder(FOLDERS.full)).map(({ name }) => name).filter(isStoredFileName),
  read: async name =>
    (await has(name)) ? toByteArray(await RNFS.readFile(photoPath(name), 'base64')) : null,
  write: (name, bytes) => store(name, path => RNFS.writeFile(path, fromByteArray(bytes), 'base64')),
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
