import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';

import { failAs } from '../failAs';
import { createFileStore, SCOPE, withinTimeout } from './fileStore';

const PLACEHOLDER = /^\.(.+)\.icloud$/;

const PROBLEM_BY_CODE = {
  // There is no container when iCloud Drive is switched off for this app.
  [CloudStorageErrorCode.DIRECTORY_NOT_FOUND]: 'signedOut',
  [CloudStorageErrorCode.WRITE_ERROR]: 'notKept',
};

const attempt = call =>
  withinTimeout(call()).catch(error =>
    failAs(`sync:problems.${PROBLEM_BY_CODE[error.code] ?? 'unreachable'}`)(error)
  );

/** Plain files in this phone's mirror of the app's iCloud container. The system does the rest. */
export const createICloud = () => {
  const storage = new CloudStorage(CloudStorageProvider.ICloud);
  const store = createFileStore(storage, {
    attempt,
    // This only starts a download, and is refused for some files that are here already.
    beforeRead: path => withinTimeout(storage.triggerSync(path, SCOPE).catch(() => {})),
  });

  return {
    ...store,
    provider: 'icloud',
    isSignedIn: () => attempt(() => storage.isCloudAvailable()),
    list: async folder => [
      ...new Set((await store.list(folder)).map(name => name.replace(PLACEHOLDER, '$1'))),
    ],
    // A file that is not downloaded has only its placeholder. One that will not go is no reason to
    // stop: a later cycle lists it again.
    remove: path =>
      store
        .remove(path)
        .catch(() => store.remove(path.replace(/[^/]+$/, '.$&.icloud')))
        .catch(() => {}),
  };
};
