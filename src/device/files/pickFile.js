import RNFS from 'react-native-fs';
import { toByteArray } from 'react-native-quick-base64';

import { UserError } from '../../utilities';
import { failAs } from '../failAs';
import { claimScratchFolder } from '../scratch';
import { chooseDocuments, copyDocument } from './chooseDocuments';

// react-native-fs takes positions as 32-bit integers.
const MAX_BYTES = 2 ** 31 - 1;

const checkSize = size => {
  if (size > MAX_BYTES) throw new UserError('device:fileTooLarge');
  return size;
};

const openPicked = async picked => {
  const folder = await claimScratchFolder();
  try {
    const path = `${folder.path}/picked`;
    await copyDocument(picked, path);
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
    return { name: picked.name ?? '', size, read, close: folder.remove };
  } catch (error) {
    await folder.remove();
    throw error;
  }
};

export const pickFile = async kind => {
  const [picked] = await chooseDocuments(kind);
  if (!picked) return null;
  checkSize(picked.size);
  return openPicked(picked).catch(failAs('device:cannotRead'));
};
