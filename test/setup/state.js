// What the doubles in native/ share: the test phone's disk, settings and waiting answers.
const fs = require('node:fs');
const { randomUUID } = require('node:crypto');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const freshInstall = () => ({
  answers: { photos: [], documents: [], shares: [], saves: [], crops: [] },
  appState: 'active',
  appStateListeners: new Set(),
  backgroundTasks: new Set(),
  biometrics: { enrolled: true, hasPasscode: true, answer: 'passed', prompts: [] },
  camera: 'granted',
  connections: new Map(),
  frozenTimers: [],
  failingWrite: null,
  hasMailApp: true,
  hasViewer: true,
  keychain: { entries: new Map(), failsToRead: false },
  openedUrls: [],
  pickerCallback: null,
  region: { tag: 'en-US', currency: 'USD', decimalMark: '.', isMetric: false },
  restoreTimers: () => {},
  saved: [],
  settingsOpened: 0,
  shared: [],
  sheets: new Set(),
  storage: new Map(),
  viewed: [],
});

const createState = () => {
  const root = join(tmpdir(), `jewelry-phone-${randomUUID()}`);
  const folders = Object.fromEntries(
    ['documents', 'caches', 'temporary', 'external', 'databases'].map(name => [
      name,
      join(root, name),
    ])
  );
  return { root, folders, ...freshInstall() };
};

// Kept on the global object, so that it outlives `jest.resetModules` as a phone outlives its app.
global.__testPhone ??= createState();
const state = global.__testPhone;

/** Folders are made on first use, which spares tests of pure logic the disk. */
const mountDisk = () =>
  Object.values(state.folders).forEach(folder => fs.mkdirSync(folder, { recursive: true }));

const wipe = () => {
  state.restoreTimers();
  state.connections.forEach(connection => connection.kill());
  fs.rmSync(state.root, { recursive: true, force: true });
  Object.assign(state, freshInstall());
};

/** Whether this write is the one that `phone.failNextWrite` asked to fail. */
const takeWriteFailure = kind => {
  if (![kind, 'any'].includes(state.failingWrite)) return false;
  state.failingWrite = null;
  return true;
};

const nativeError = (code, message = code) => Object.assign(new Error(message), { code });

/** A system screen that the user leaves open. Its library does not answer if code closes it. */
const stayOnScreen = name => {
  state.sheets.add(name);
  return new Promise(() => {});
};

module.exports = { mountDisk, nativeError, state, stayOnScreen, takeWriteFailure, wipe };
