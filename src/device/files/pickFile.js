import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { UserError } from '../../utilities';
import { pathOfUri, removeIfPresent } from '../disk';
import { failAs } from '../failAs';
import { claimScratchFolder } from '../scratch';

// Android's file providers disagree about what these are, and grey out a type that is not listed.
const TYPES = Platform.select({
  ios: { csv: [types.csv, 'public.text'], zip: [types.zip] },
  android: {
    csv: ['text/*', 'application/csv', types.xls, 'application/octet-stream'],
    zip: [types.zip, 'application/x-zip-compressed', 'application/octet-stream'],
  },
});

// react-native-fs takes positions as 32-bit integers.
const MAX_BYTES = 2 ** 31 - 1;

const checkSize = size => {
  if (size > MAX_BYTES) throw new UserError('device:fileTooLarge');
  return size;
};

const choose = kind =>
  pick({ type: TYPES[kind] }).catch(error => {
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });

/** A picked address can be read only briefly, and on Android not by position. */
const copyTo = async (uri, path) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const copyPath = pathOfUri(copy.localUri);
  const copyFolder = copyPath.slice(0, copyPath.lastIndexOf('/'));
  await RNFS.moveFile(copyPath, path).finally(() => removeIfPresent(copyFolder));
};

const openPicked = async ({ uri, name }) => {
  const folder = await claimScratchFolder();
  try {
    const path = `${folder.path}/picked`;
    await copyTo(uri, path);
    const size = checkSize(Number((await RNFS.stat(path)).size));
    const read = async (offset, length) => {
      // Asked for no bytes, iOS reads to the end; asked at the end, Android throws.
      const count = Math.min(length, size - offset);
      if (count <= 0) return new Uint8Array(0);
      return RNFS.read(path, count, offset, 'base64').then(
        toByteArray,
        failAs('device:cannotRead')
      );
    };
    return { name: name ?? '', size, read, close: folder.remove };
  } catch (error) {
    await folder.remove();
    throw error;
  }
};

export const pickFile = async kind => {
  const [picked] = await choose(kind).catch(failAs('device:cannotRead'));
  if (!picked) return null;
  checkSize(picked.size);
  return openPicked(picked).catch(failAs('device:cannotRead'));
};
