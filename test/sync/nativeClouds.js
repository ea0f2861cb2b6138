// Stand-ins for the native modules under the cloud adapters, written from the libraries' source.
// The libraries take their modules on import, so a test file imports this one first.
import * as fs from 'node:fs';
import { NativeModules } from 'react-native';

import { wait } from '../../src/utilities';
import { nativeError } from '../setup/state';
import { startDriveServer } from './driveServer';

const APP_DATA_ACCESS = 'https://www.googleapis.com/auth/drive.appdata';

const refuse = (code, message) => {
  throw nativeError(code, message);
};

/** The phone's mirror of the container. Paths in `notDownloaded` show only their placeholders. */
export const iCloud = {};

/** The Google account on the phone, and `drive`, the server behind it. */
export const google = {};

const isFolder = path => path === '/' || iCloud.folders.has(path);
const readMirror = path =>
  iCloud.files.has(path) && !iCloud.notDownloaded.has(path)
    ? iCloud.files.get(path)
    : refuse('ERR_FILE_NOT_FOUND');

NativeModules.CloudStorageCloudKit = {
  isCloudAvailable: async () => iCloud.isSignedIn,
  fileExists: async path => isFolder(path),
  createDirectory: async path => iCloud.folders.add(path),
  listFiles: async folder => {
    if (iCloud.hangs) await new Promise(() => {});
    if (!iCloud.hasContainer) refuse('ERR_DIRECTORY_NOT_FOUND');
    if (!isFolder(folder)) refuse('ERR_READ_ERROR');
    const prefix = folder.replace(/\/?$/, '/');
    return [...iCloud.files.keys(), ...iCloud.folders]
      .filter(path => path.startsWith(prefix) && !path.includes('/', prefix.length))
      .map(path => [path.slice(prefix.length), iCloud.notDownloaded.has(path)])
      .map(([name, isPlaceholder]) => (isPlaceholder ? `.${name}.icloud` : name));
  },
  triggerSync: async path =>
    iCloud.notDownloaded.has(path)
      ? iCloud.requested.add(path)
      : refuse('ERR_FILE_NOT_DOWNLOADABLE'),
  readFile: async path => readMirror(path).toString(),
  createFile: async (path, text) => iCloud.files.set(path, Buffer.from(text)),
  downloadFile: async (path, file) =>
    iCloud.failsToCopy
      ? refuse('ERR_WRITE_ERROR')
      : fs.writeFileSync(file, readMirror(path), { flag: 'wx' }),
  uploadFile: async (path, file) => iCloud.files.set(path, fs.readFileSync(file)),
  deleteFile: async path => {
    const realPath = path.replace(/\/\.([^/]+)\.icloud$/, '/$1');
    const isThere = iCloud.notDownloaded.has(realPath) === (realPath !== path);
    if (!isThere || !iCloud.files.delete(realPath)) refuse('ERR_DELETE_ERROR');
  },
};

NativeModules.RNGoogleSignin = {
  getConstants: () => ({ SIGN_IN_CANCELLED: '12501', SIGN_IN_REQUIRED: '4' }),
  configure: async () => {},
  playServicesAvailable: async () =>
    google.hasPlayServices || refuse('PLAY_SERVICES_NOT_AVAILABLE'),
  getCurrentUser: () => google.user,
  signIn: async () => {
    if (google.signInError) refuse(google.signInError);
    google.user = { scopes: [APP_DATA_ACCESS] };
    return google.user;
  },
  signInSilently: async () => (google.isWithdrawn ? refuse('4') : google.user),
  signOut: async () => {
    google.user = null;
  },
  getTokens: async () => {
    google.cachedToken ??= google.drive.token;
    return { accessToken: google.cachedToken };
  },
  clearCachedAccessToken: async () => {
    google.cachedToken = null;
  },
};

const transfer = async (kind, address, options) => {
  const response = await fetch(address, options);
  const body = Buffer.from(await response.arrayBuffer());
  if (response.ok) return body;
  // The patch adds the answer's body to a failed upload alone.
  const details = kind === 'Upload' ? ` ${body}` : '';
  return refuse(
    'ERR_NETWORK_ERROR',
    `${kind} error for path ${address}: HTTP ${response.status}: ${details}`
  );
};

NativeModules.CloudStorageLocalFileSystem = {
  downloadFile: async (address, file, { headers }) =>
    fs.writeFileSync(file, await transfer('Download', address, { headers })),
  uploadFile: (file, address, { method, headers }) =>
    transfer('Upload', address, { method, headers, body: fs.readFileSync(file) }),
};

/** Gives each test of the file an empty iCloud and an empty Drive, with the phone signed in. */
export const setUpNativeClouds = () => {
  const { fetch: realFetch, setTimeout: realSetTimeout } = global;

  beforeEach(async () => {
    Object.assign(iCloud, {
      isSignedIn: true,
      hasContainer: true,
      hangs: false,
      failsToCopy: false,
    });
    Object.assign(iCloud, { files: new Map(), folders: new Set() });
    Object.assign(iCloud, { notDownloaded: new Set(), requested: new Set() });
    Object.assign(google, { hasPlayServices: true, isWithdrawn: false, signInError: null });
    Object.assign(google, { user: { scopes: [APP_DATA_ACCESS] }, cachedToken: null });
    google.drive = await startDriveServer();

    // Whatever host is asked for, the request goes to loopback.
    global.fetch = async (address, options) => {
      const { pathname, search } = new URL(address);
      const response = await realFetch(`${google.drive.origin}${pathname}${search}`, options);
      // React Native's `fetch` answers from a timer.
      await wait(0);
      return response;
    };
    // The Drive client never clears its timers, which would keep Jest from ending.
    global.setTimeout = (work, delay, ...args) => {
      const timer = realSetTimeout(work, delay, ...args);
      return delay >= 60000 ? timer.unref() : timer;
    };
  });

  afterEach(async () => {
    global.setTimeout = realSetTimeout;
    await google.drive.stop();
  });
};
