import RNFS from 'react-native-fs';
import { fromByteArray } from 'react-native-quick-base64';

import { failAs } from '../failAs';
import { claimScratchFolder } from '../scratch';
import { openShareSheet } from '../shareSheet';

export { clearScratch as clearTemporaryFiles } from '../scratch';

// Bytes reach the disk as base64 text, which is held in memory twice.
const CHUNK_BYTES = 1024 * 1024;

export const createTemporaryFile = async name => {
  const folder = await claimScratchFolder();
  const path = `${folder.path}/${name}`;
  let isHandedOver = false;

  await RNFS.writeFile(path, '', 'base64')
    .catch(error => folder.remove().then(() => Promise.reject(error)))
    .catch(failAs('device:cannotWrite'));

  return {
    append: async bytes => {
      for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
        const chunk = fromByteArray(bytes.subarray(start, start + CHUNK_BYTES));
        await RNFS.appendFile(path, chunk, 'base64').catch(failAs('device:cannotWrite'));
      }
    },
    share: async type => {
      isHandedOver = await openShareSheet({ path, type }).finally(folder.release);
      return isHandedOver;
    },
    // A receiver may read the file long after the sheet closes, so it stays until the next launch.
    discard: async () => {
      if (!isHandedOver) await folder.remove();
    },
  };
};
