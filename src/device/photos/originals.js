import RNFS from 'react-native-fs';

import { listFolder, moveOnto, removeIfPresent } from '../disk';
import { checkStoredName } from './photoRules';

// An original may hold a position, so it stays in the cache, which no backup or sync reads.
const FOLDER = `${RNFS.CachesDirectoryPath}/originals`;

const pathOf = name => `${FOLDER}/${checkStoredName(name)}`;

/** Pictures as they were picked, each under the name of its photo, for storing and for cropping. */
export const originals = {
  /** `fill(path)` puts the picture there. */
  keep: async (name, fill) => {
    await RNFS.mkdir(FOLDER);
    await fill(pathOf(name));
  },
  find: async name => ((await RNFS.exists(pathOf(name))) ? pathOf(name) : null),
  list: async () => (await listFolder(FOLDER)).map(({ name }) => name),
  rename: (name, newName) => moveOnto(pathOf(name), pathOf(newName)),
  noteStored: () => {},
  release: name => removeIfPresent(pathOf(name)),
};
