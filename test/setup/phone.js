// A test's hands on the phone.
const fs = require('node:fs');
const { join } = require('node:path');

const { createPicture, hasPosition, sizeOfPicture } = require('./picture');
const { state, wipe } = require('./state');
const { freezeTimers, thawTimers } = require('./timers');

const moveTo = appState => {
  state.appState = appState;
  if (appState === 'background') freezeTimers();
  else thawTimers();
  [...state.appStateListeners].forEach(listener => listener(appState));
};

const filesUnder = folder =>
  fs.existsSync(folder)
    ? fs
        .readdirSync(folder, { recursive: true })
        .filter(path => fs.statSync(join(folder, path)).isFile())
        .sort()
    : [];

const phone = {
  /** A fresh install on a new phone. Runs by itself before every test. */
  reset: wipe,

  /** Removes the app's data. As on iOS, the keychain stays. */
  uninstall: () => {
    const { keychain } = state;
    wipe();
    state.keychain = keychain;
  },

  /**
   * What the next camera or library visit gives; without this the owner cancels. `crop` is the
   * size to crop to, or 'cancel'. `isBroken` is a file that is no picture, `isOffline` one
   * that the cloud did not send, and `loads` a promise that the picker waits for.
   */
  nextPhoto: (photo = {}) => phone.nextPhotos([photo]),

  /** The same, for several picked at once. Each may have a `name`. Pictures differ unless they have the same `subject`. */
  nextPhotos: photos => {
    state.answers.photos.push(photos.map(photo => ({ width: 4032, height: 3024, ...photo })));
    if (photos[0].crop) phone.nextCrop(photos[0].crop);
  },

  /** The size of the next crop, 'cancel', or 'open' to leave the cropper on screen. */
  nextCrop: crop => {
    state.answers.crops.push(crop);
  },

  /** What the next file chooser gives, as text or bytes; without this the owner cancels. */
  nextDocument: (name, content, { cannotBeCopied = false } = {}) => {
    state.answers.documents.push([{ name, bytes: Buffer.from(content), cannotBeCopied }]);
  },

  /** The same, for several files as `{ name: content }`. */
  nextDocuments: files => {
    state.answers.documents.push(
      Object.entries(files).map(([name, content]) => ({ name, bytes: Buffer.from(content) }))
    );
  },

  /** How the next "Save to" ends: 'cancelled' or 'failed'. Without this it is written. */
  nextSave: outcome => {
    state.answers.saves.push(outcome);
  },

  removeViewer: () => {
    state.hasViewer = false;
  },

  /**
   * How the next share sheet ends: 'cancelled', 'failed', 'open' to leave it on screen, or
   * 'abandoned', where the user taps an app and backs out of it. Without this it is shared.
   */
  nextShare: outcome => {
    state.answers.shares.push(outcome);
  },

  denyCamera: () => {
    state.camera = 'blocked';
  },

  removeMailApp: () => {
    state.hasMailApp = false;
  },

  /** Fails one write as a full disk would: of a 'file', a scaled 'picture', the 'database', or any. */
  failNextWrite: (kind = 'any') => {
    state.failingWrite = kind;
  },

  /** For the next launch: any of `{ tag, currency, decimalMark, isMetric }`. */
  setRegion: region => {
    Object.assign(state.region, region);
  },

  leave: () => ['inactive', 'background'].forEach(moveTo),
  /** What Face ID or a glance at the app switcher does on iOS. */
  interrupt: () => ['inactive', 'active'].forEach(moveTo),
  comeBack: () => moveTo('active'),
  /** After `leave`, for a second phone in the same test. The timers that are held stay held. */
  letOtherTimersRun: () => state.restoreTimers(),

  /** Every file but the database and the device id, as paths such as `documents/photos/x.jpg`. */
  files: () =>
    filesUnder(state.root).filter(path => !/^(databases|documents\/installation)/.test(path)),

  picture: (width, height, more) => new Uint8Array(createPicture({ width, height, ...more })),
  sizeOfPicture,
  hasPosition,
};

[
  'backgroundTasks',
  'biometrics',
  'folders',
  'keychain',
  'openedUrls',
  'saved',
  'settingsOpened',
  'shared',
  'sheets',
  'viewed',
].forEach(name => Object.defineProperty(phone, name, { get: () => state[name] }));

module.exports = { phone };
