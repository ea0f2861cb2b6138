import RNFS from 'react-native-fs';

const FOLDER = `${RNFS.DocumentDirectoryPath}/installation`;
const FILE = `${FOLDER}/id`;

/**
 * An id that no phone backup carries. The keychain would not do: iOS puts even its device-only
 * items back when a phone is restored from its own backup. Android's rules leave this folder out.
 */
export const installation = {
  readId: async () => ((await RNFS.exists(FILE)) ? RNFS.readFile(FILE, 'utf8') : null),
  writeId: async id => {
    await RNFS.mkdir(FOLDER, { NSURLIsExcludedFromBackupKey: true });
    await RNFS.writeFile(FILE, id, 'utf8');
  },
};
