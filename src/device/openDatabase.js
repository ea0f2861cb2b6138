import { ANDROID_DATABASE_PATH, IOS_LIBRARY_PATH, openAsync } from '@op-engineering/op-sqlite';
import RNFS from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { moveOnto, removeIfPresent } from './disk';

const LIVE = 'jewelry.sqlite';
const DAMAGED = 'damaged.sqlite';
const SUFFIXES = ['', '-wal', '-shm', '-journal'];

const pathOf = name => `${(IOS_LIBRARY_PATH ?? ANDROID_DATABASE_PATH).replace(/\/$/, '')}/${name}`;

const openNamed = async name => {
  const connection = await openAsync({ name });
  // Up to Android 12 SQLite finds no temporary folder, and a large import fails for want of one.
  await connection.execute('PRAGMA temp_store = MEMORY');
  return connection;
};

export const openDatabase = () => openNamed(LIVE);

const remove = async () => {
  for (const suffix of SUFFIXES) await removeIfPresent(pathOf(DAMAGED + suffix));
};

/** The last database that was found damaged. */
export const damagedDatabase = {
  /** Moves the closed database here, so that `openDatabase` starts a new one. */
  setAside: async () => {
    await remove();
    for (const suffix of SUFFIXES) {
      const path = pathOf(LIVE + suffix);
      if (await RNFS.exists(path)) await moveOnto(path, pathOf(DAMAGED + suffix));
    }
  },
  exists: () => RNFS.exists(pathOf(DAMAGED)),
  open: () => openNamed(DAMAGED),
  readBytes: async () => toByteArray(await RNFS.readFile(pathOf(DAMAGED), 'base64')),
  remove,
};
