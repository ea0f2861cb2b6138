import { saveDocuments } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';

import { UserError } from '../../utilities';
import { uriOfPath } from '../disk';
import { failAs } from '../failAs';
import { claimScratchFolder } from '../scratch';
import { openShareSheet } from '../shareSheet';
import { noneOnCancel } from './chooseDocuments';

export { clearScratch as clearTemporaryFiles } from '../scratch';

// Bytes reach the disk as base64 text, which is held in memory twice.
const CHUNK_BYTES = 1024 * 1024;

/** Unlike a share, this ends only when the copy has been written. Gives `false` on cancel. */
const saveCopy = async (path, fileName, mimeType) => {
  const options = { sourceUris: [uriOfPath(path)], fileName, mimeType, copy: true };
  const [saved] = await saveDocuments(options).catch(noneOnCancel);
  if (saved?.error) throw new Error(saved.error);
  return Boolean(saved);
};

export const createTemporaryFile = async name => {
  const folder = await claimScratchFolder();
  const path = `${folder.path}/${name}`;
  let isHandedOver = false;
  let length = 0;

  await RNFS.writeFile(path, '', 'base64')
    .catch(error => folder.remove().then(() => Promise.reject(error)))
    .catch(failAs('device:cannotWrite'));

  // Android may empty the cache at any time, and the next append then starts a new, short file.
  const checkLength = async () => {
    const found = await RNFS.stat(path).catch(() => null);
    if (Number(found?.size) !== length) throw new UserError('device:cannotWrite');
  };

  return {
    append: async bytes => {
      length += bytes.length;
      for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        const chunk = fromByteArray(bytes.subarray(start, start + CHUNK_BYTES));
        await RNFS.appendFile(path, chunk, 'base64').catch(failAs('device:cannotWrite'));
      }
    },
    share: async type => {
      await checkLength();
      isHandedOver = await openShareSheet({ path, type }).finally(folder.release);
      return isHandedOver;
    },
    save: async type => {
      await checkLength();
      return saveCopy(path, name, type).catch(failAs('device:cannotSave'));
    },
    // A receiver may read the file long after the sheet closes, so it stays until the next launch.
    discard: async () => {
      if (!isHandedOver) await folder.remove();
    },
  };
};
