// What the doubles in native/ share: the test phone's disk, settings and waiting answers.
const fs = require('node:fs');
const { randomUUID } = require('node:crypto');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const freshInstall = () => ({
  answers: { photos: [], documents: [], shares: [] },
  appState: 'active',
  appStateListeners: new Set(),
  biometrics: { enrolled: true, hasPasscode: true, answer: 'passed', prompts: [] },
  camera: 'granted',
  connections: new Map(),
  failingWrite: null,
  hasMailApp: true,
  keychain: { entries: new Map(), failsToRead: false },
  openedUrls: [],
  region: { tag: 'en-US', currency: 'USD', decimalMark: '.', isMetric: false },
  settingsOpened: 0,
  shared: [],
  storage: new Map(),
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

module.exports = { mountDisk, nativeError, state, takeWriteFailure, wipe };
