import { CloudStorageErrorCode, CloudStorageScope } from 'react-native-cloud-storage';
import RNFS from 'react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

import { UserError } from '../../utilities';
import { failAs } from '../failAs';
import { claimScratchFolder } from '../scratch';

// Always passed: without it `downloadFile` resolves having downloaded nothing.
export const SCOPE = CloudStorageScope.AppData;

/** Long enough for a large state file on a slow line. */
export const CALL_TIMEOUT_MS = 120000;

/** iCloud's calls can hang for good after signing out and in. */
export const withinTimeout = promise =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(new UserError('sync:problems.unreachable'));
    const timer = setTimeout(giveUp, CALL_TIMEOUT_MS);
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });

const ignoring = (code, fallback) => error => {
  if (error.code !== code) throw error;
  return fallback;
};

const orNull = promise => promise.catch(ignoring(CloudStorageErrorCode.FILE_NOT_FOUND, null));

/** iCloud has one code for every failed copy, whichever way it went. */
const asDownloadFailure = error => {
  if (error.code !== CloudStorageErrorCode.WRITE_ERROR) throw error;
  return failAs('device:cannotDownload')(error);
};

/** The library moves bytes only between files. */
const withScratchFile = async work => {
  const folder = await claimScratchFolder();
  return work(`${folder.path}/transfer.jpg`).finally(folder.remove);
};

/**
 * The file calls that both clouds share, over a `CloudStorage`. Each of the library's calls goes
 * through `attempt(call)`, which words its failures. `beforeRead(path)` may start a download.
 */
export const createFileStore = (storage, { attempt, beforeRead = async () => {} }) => ({
  list: async (folder = '') => {
    if (folder && !(await attempt(() => storage.exists(`/${folder}`, SCOPE)))) return [];
    return attempt(() => storage.readdir(`/${folder}`, SCOPE));
  },

  makeFolder: folder =>
    attempt(() =>
      storage.mkdir(`/${folder}`, SCOPE).catch(ignoring(CloudStorageErrorCode.FILE_ALREADY_EXISTS))
    ),

  readText: async path => {
    await beforeRead(`/${path}`);
    return attempt(() => orNull(storage.readFile(`/${path}`, SCOPE)));
  },

  writeText: (path, text) => attempt(() => storage.writeFile(`/${path}`, text, SCOPE)),

  readBytes: path =>
    withScratchFile(async file => {
      await beforeRead(`/${path}`);
      await attempt(() =>
        orNull(storage.downloadFile(`/${path}`, file, SCOPE)).catch(asDownloadFailure)
      );
      return (await RNFS.exists(file)) ? toByteArray(await RNFS.readFile(file, 'base64')) : null;
    }),

  writeBytes: (path, bytes) =>
    withScratchFile(async file => {
      const base64 = fromByteArray(bytes);
      await RNFS.writeFile(file, base64, 'base64').catch(failAs('device:cannotWrite'));
      await attempt(() =>
        storage.uploadFile(`/${path}`, file, { mimeType: 'application/octet-stream' }, SCOPE)
      );
    }),

  remove: path => attempt(() => orNull(storage.unlink(`/${path}`, SCOPE))),
});
