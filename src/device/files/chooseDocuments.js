import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { pathOfUri, removeIfPresent } from '../disk';
import { failAs } from '../failAs';

// Android's file providers disagree about what these are, and grey out a type that is not listed.
const UNKNOWN = 'application/octet-stream';
const TYPES = {
  ...Platform.select({
    ios: {
      sheet: [
        types.csv,
        'public.text',
        types.xls,
        types.xlsx,
        'org.oasis-open.opendocument.spreadsheet',
        'public.spreadsheet',
      ],
      zip: [types.zip],
    },
    android: {
      sheet: [
        'text/*',
        'application/csv',
        types.xls,
        types.xlsx,
        'application/vnd.oasis.opendocument.spreadsheet',
        UNKNOWN,
      ],
      zip: [types.zip, 'application/x-zip-compressed', UNKNOWN],
    },
  }),
  paper: [types.pdf, types.images],
  picture: [types.images],
};

// Asked to import pictures, Android shows its photo picker, which has a limit and hides names. On
// iOS 'open' would give the user's own file, which `keepLocalCopy` then moves.
const modeFor = kind => (Platform.OS === 'android' && kind === 'picture' ? 'open' : 'import');

export const noneOnCancel = error => {
  if (error.code === errorCodes.OPERATION_CANCELED) return [];
  throw error;
};

/** The system's file chooser. Gives `{ uri, name, size }` for each file, and none on cancel. */
export const chooseDocuments = (kind, { isMultiple = false } = {}) =>
  pick({ type: TYPES[kind], allowMultiSelection: isMultiple, mode: modeFor(kind) })
    .catch(noneOnCancel)
    .catch(failAs('device:cannotRead'));

/** A chosen file's address can be read only briefly, and on Android not by position. */
export const copyDocument = async ({ uri, size }, path) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    // Android reports an empty file as a failed copy.
    if (size !== 0) throw new Error(copy.copyError);
    await RNFS.writeFile(path, '', 'utf8');
    return;
  }
  const copyPath = pathOfUri(copy.localUri);
  const copyFolder = copyPath.slice(0, copyPath.lastIndexOf('/'));
  await RNFS.moveFile(copyPath, path).finally(() => removeIfPresent(copyFolder));
};
