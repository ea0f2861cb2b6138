import RNFS from 'react-native-fs';

import { listFolder, moveOnto, removeIfPresent } from '../disk';
import { checkStoredName, newPhotoName, photoNameOf } from './photoRules';

// An original may hold a position, so it stays in the cache, which no backup or sync reads.
const FOLDER = `${RNFS.CachesDirectoryPath}/originals`;

const pathOf = name => `${FOLDER}/${checkStoredName(name)}`;

/** Pictures as they were picked, each under the name of its photo, for storing and for cropping. */
export const originals = {
  /** `fill(path)` puts the picture there. Resolves to its `fileName`, and whether it `wasKept` already. */
  keep: async (fill, options) => {
    const unnamed = pathOf(newPhotoName());
    await RNFS.mkdir(FOLDER);
    try {
      await fill(unnamed);
      const name = photoNameOf(await RNFS.hash(unnamed, 'sha256'), options);
      const wasKept = await RNFS.exists(pathOf(name));
      if (!wasKept) await RNFS.moveFile(unnamed, pathOf(name));
      return { fileName: name, wasKept };
    } finally {
      await removeIfPresent(unnamed);
    }
  },
  find: async name => ((await RNFS.exists(pathOf(name))) ? pathOf(name) : null),
  list: async () => (await listFolder(FOLDER)).map(({ name }) => name),
  rename: (name, newName) => moveOnto(pathOf(name), pathOf(newName)),
  noteStored: () => {},
  release: name => removeIfPresent(pathOf(name)),
};
