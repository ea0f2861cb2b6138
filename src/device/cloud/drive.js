import { GoogleSignin } from '@react-native-google-signin/google-signin';
import {
  CloudStorage,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';

import { failAs } from '../failAs';
import { CALL_TIMEOUT_MS, createFileStore } from './fileStore';

const APP_DATA_ACCESS = 'https://www.googleapis.com/auth/drive.appdata';

/** The library reports a status in four ways: as a code, bare, wrapped, or in a native message. */
const answerIn = error => {
  if (error.code === CloudStorageErrorCode.AUTHENTICATION_FAILED) return { status: 401 };
  const { status, json } = error.details ?? error;
  return {
    status: status ?? Number(/HTTP (\d{3})/.exec(error.message)?.[1]),
    reason: json?.error?.errors?.[0]?.reason ?? /"reason":\s*"(\w+)"/.exec(error.message)?.[1],
  };
};

const problemOf = error => {
  const { status, reason } = answerIn(error);
  if (status === 401 || reason === 'insufficientPermissions') return 'signedOut';
  return reason === 'storageQuotaExceeded' ? 'driveFull' : 'unreachable';
};

const hasGranted = () => !!GoogleSignin.getCurrentUser()?.scopes.includes(APP_DATA_ACCESS);

/** The app's hidden folder in the owner's Google Drive. */
export const createDrive = () => {
  GoogleSignin.configure({ scopes: [APP_DATA_ACCESS] });
  const storage = new CloudStorage(CloudStorageProvider.GoogleDrive, { timeout: CALL_TIMEOUT_MS });

  const takeToken = async () => {
    const { accessToken } = await GoogleSignin.getTokens();
    storage.setProviderOptions({ accessToken });
  };

  const attempt = async call => {
    try {
      return await call().catch(async error => {
        if (answerIn(error).status !== 401) throw error;
        await GoogleSignin.clearCachedAccessToken(storage.getProviderOptions().accessToken);
        await takeToken();
        return call();
      });
    } catch (error) {
      return failAs(`sync:problems.${problemOf(error)}`)(error);
    }
  };

  return {
    ...createFileStore(storage, { attempt }),
    provider: 'drive',

    // The silent sign-in comes first because, once access is withdrawn, `getTokens` would open a
    // consent screen unasked.
    isSignedIn: () =>
      attempt(async () => {
        if (!hasGranted() || (await GoogleSignin.signInSilently()).type !== 'success') return false;
        await takeToken();
        return true;
      }),

    connect: async () => {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true }).catch(
        failAs('sync:problems.noPlayServices')
      );
      // Without signing out, Google would take the last account and not ask.
      await GoogleSignin.signOut()
        .then(() => GoogleSignin.signIn())
        .catch(failAs('sync:problems.cannotConnect'));
    },
  };
};
