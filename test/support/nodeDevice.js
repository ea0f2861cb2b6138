import { createHash, randomUUID, scryptSync } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { contentNameOf, isStoredFileName, UserError } from '../../src/utilities';
import { sizeOfPicture } from '../setup/picture';

const US_LOCALE = {
  tag: 'en-US',
  currency: 'USD',
  decimalMark: '.',
  dateOrder: 'MDY',
  firstWeekday: 0,
  lengthUnit: 'in',
};

/** op-sqlite's calls over a synchronous driver: `{ all(sql, params), close() }`. */
export const connectionOver = driver => {
  const execute = async (sql, params = []) => ({ rows: driver.all(sql, params) });
  return {
    execute,
    transaction: async work => {
      await execute('BEGIN');
      try {
        await work({ execute });
        await execute('COMMIT');
      } catch (error) {
        await execute('ROLLBACK').catch(() => {});
        throw error;
      }
    },
    closeAsync: async () => driver.close(),
  };
};

/**
 * node-sqlite3-wasm locks with a folder. Asked whether another writer is at work, it finds its own
 * folder and says yes, so SQLite never rolls back the journal of a write that was cut off. As its
 * lock shuts out every other connection, the true answer is always no, which `work` gets here.
 */
export const withJournalRecovery = work => {
  const { accessSync } = fs;
  fs.accessSync = (path, mode) => {
    if (path.endsWith('.lock')) throw new Error('No other writer');
    accessSync(path, mode);
  };
  try {
    return work();
  } finally {
    fs.accessSync = accessSync;
  }
};

/** Without shared memory, this driver can keep a phone's write-ahead log only in this mode. */
export const ALLOW_LOG = 'PRAGMA locking_mode = EXCLUSIVE';

const openWasmSqlite = (path, hasLog) => {
  const { Database } = require('node-sqlite3-wasm');
  // The driver locks with a folder, which a killed process leaves behind.
  fs.rmSync(`${path}.lock`, { recursive: true, force: true });
  const driver = new Database(path);
  const all = (sql, params) => withJournalRecovery(() => driver.all(sql, params));
  if (hasLog) all(ALLOW_LOG);
  // Waiting for the disk guards against power loss, which no test can cause.
  all('PRAGMA synchronous = OFF');
  return connectionOver({ all, close: () => driver.close() });
};

const jsonFilesIn = (folder, writeWhole) => ({
  read: async key =>
    fs.existsSync(join(folder, key)) ? JSON.parse(fs.readFileSync(join(folder, key))) : null,
  write: async (key, value) => writeWhole(join(folder, key), JSON.stringify(value)),
  remove: async key => fs.rmSync(join(folder, key), { force: true }),
});

const photosIn = (folder, writeWhole) => {
  const pathOf = name => {
    if (!isStoredFileName(name)) throw new UserError('device:badFileName');
    return join(folder, name);
  };
  const readBytes = async name =>
    fs.existsSync(pathOf(name)) ? new Uint8Array(fs.readFileSync(pathOf(name))) : null;
  return {
    // Node decodes no pictures, so one is known by its header and stored as it is.
    addPicture: async (bytes, { beforeStoring } = {}) => {
      if (!sizeOfPicture(bytes)) throw new UserError('device:notAPicture');
      const name = contentNameOf(createHash('sha256').update(bytes).digest('hex'), '.jpg');
      await beforeStoring?.(name);
      writeWhole(pathOf(name), bytes);
      return name;
    },
    recover: async () => null,
    releaseOriginal: async () => {},
    clearOriginals: async () => {},
    list: async () => fs.readdirSync(folder),
    readBytes,
    writeBytes: async (name, bytes) => writeWhole(pathOf(name), bytes),
    // Node has no image scaler, so the copy keeps its size.
    scaledJpeg: async name => {
      const bytes = await readBytes(name);
      return bytes && Buffer.from(bytes).toString('base64');
    },
    remove: async name => fs.rmSync(pathOf(name), { force: true }),
  };
};

/** A file on disk, as `device.files.pick` gives it. */
export const pickedFile = path => {
  const descriptor = fs.openSync(path, 'r');
  return {
    name: basename(path),
    size: fs.fstatSync(descriptor).size,
    read: async (offset, length) => {
      const bytes = new Uint8Array(length);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
    },
    close: async () => fs.closeSync(descriptor),
  };
};

/**
 * The device interface on plain Node, with real files and real SQLite, for running the app without
 * its screens. The same `folder` is the same phone. Set `time` to hold the clock and `nextPick` to
 * the path that the file picker gives; `shared`, `saved` and `viewed` list what left the app. SQLite keeps a
 * rollback journal, as in the browser, or with `hasLog` a write-ahead log, as on a phone.
 */
export const createNodeDevice = ({
  folder = fs.mkdtempSync(join(tmpdir(), 'jewelry-')),
  hasLog = false,
  openSqlite = path => openWasmSqlite(path, hasLog),
  ...overrides
} = {}) => {
  const subfolder = name => {
    fs.mkdirSync(join(folder, name), { recursive: true });
    return join(folder, name);
  };
  // As on a phone: staged where the next launch clears it, then moved in.
  const writeWhole = (path, content) => {
    const staged = join(subfolder('temporary'), 'staged');
    fs.writeFileSync(staged, content);
    fs.renameSync(staged, path);
  };
  const unbackedUp = jsonFilesIn(subfolder('installation'), writeWhole);
  const device = {
    folder,
    shared: [],
    saved: [],
    viewed: [],
    now: () => device.time ?? Date.now(),
    randomId: () => randomUUID(),
    appVersion: '1.0.0',
    locale: US_LOCALE,
    openDatabase: async () => openSqlite(join(folder, 'jewelry.db')),
    watchUncaughtErrors: () => () => {},
    damagedDatabase: {
      setAside: async () =>
        ['', '-wal', '-journal'].forEach(suffix => {
          const [live, damaged] = ['jewelry', 'damaged'].map(name =>
            join(folder, `${name}.db${suffix}`)
          );
          fs.rmSync(damaged, { force: true });
          if (fs.existsSync(live)) fs.renameSync(live, damaged);
        }),
      exists: async () => fs.existsSync(join(folder, 'damaged.db')),
      open: async () => openSqlite(join(folder, 'damaged.db')),
      readBytes: async () => new Uint8Array(fs.readFileSync(join(folder, 'damaged.db'))),
      remove: async () =>
        ['', '-wal'].forEach(suffix =>
          fs.rmSync(join(folder, `damaged.db${suffix}`), { force: true })
        ),
    },
    installation: {
      readId: () => unbackedUp.read('id'),
      writeId: id => unbackedUp.write('id', id),
    },
    flags: jsonFilesIn(subfolder('flags'), writeWhole),
    secrets: jsonFilesIn(subfolder('secrets'), writeWhole),
    hashing: {
      // The hash still depends on the cost, but is quick. The phone's adapter is tested at full cost.
      scrypt: async (password, salt, { N, r, p }) =>
        scryptSync(password, `${salt} ${N}`, 32, { N: 16, r, p }).toString('hex'),
      sha256: data => createHash('sha256').update(data).digest('hex'),
    },
    biometrics: { isAvailable: async () => false, checkOwner: async () => 'absent' },
    presence: { subscribe: () => () => {}, keepRunning: work => work(), dismissSheets: () => {} },
    photos: photosIn(subfolder('photos'), writeWhole),
    files: {
      pick: async () => (device.nextPick ? pickedFile(device.nextPick) : null),
      create: async name => {
        const path = join(subfolder('temporary'), name);
        fs.writeFileSync(path, '');
        const deliverTo = list => async mimeType => {
          const delivered = join(subfolder(list), name);
          fs.renameSync(path, delivered);
          device[list].push({ name, mimeType, path: delivered });
          return true;
        };
        return {
          append: async bytes => fs.appendFileSync(path, bytes),
          share: deliverTo('shared'),
          save: deliverTo('saved'),
          discard: async () => fs.rmSync(path, { force: true }),
        };
      },
      clearTemporary: async () => fs.rmSync(subfolder('temporary'), { recursive: true }),
    },
    sharing: {
      text: async content => {
        device.shared.push(content);
        return 'shared';
      },
      mail: async letter => {
        device.shared.push(letter);
        return true;
      },
      view: async (name, title) => {
        if (!(await device.photos.readBytes(name))) throw new UserError('device:paperMissing');
        device.viewed.push({ name, title });
      },
    },
    cloud: null,
    ...overrides,
  };
  return device;
};
