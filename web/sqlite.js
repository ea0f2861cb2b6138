// Stands between op-sqlite's worker and SQLite (see vite.config.mjs). By default, SQLite deletes
// its whole storage folder when it cannot open it, as can happen just after a reload, while the
// page before still holds the files. Here it keeps the folder and tries again.
// eslint-disable-next-line import-x/no-extraneous-dependencies -- It ships inside the build.
import startSqlite from '@sqlite.org/sqlite-wasm';

const TRIES = 50;
const PAUSE_MS = 100;

const openStorage = async (install, options, triesLeft) => {
  try {
    return await install({
      ...options,
      preserveOnInitFailure: true,
      forceReinitIfPreviouslyFailed: true,
    });
  } catch (error) {
    if (triesLeft === 0) throw error;
    await new Promise(resolve => {
      setTimeout(resolve, PAUSE_MS);
    });
    return openStorage(install, options, triesLeft - 1);
  }
};

const PROBE = '.opfs-sahpool-sync-check-';

/** SQLite tests the browser by making a file, which a full disk refuses. Here it reuses one. */
const reuseProbeFile = () => {
  const { prototype } = FileSystemDirectoryHandle;
  const { getFileHandle, removeEntry } = prototype;
  Object.assign(prototype, {
    getFileHandle(name, options) {
      return getFileHandle.call(this, name.startsWith(PROBE) ? PROBE : name, options);
    },
    async removeEntry(name, options) {
      if (!name.startsWith(PROBE)) await removeEntry.call(this, name, options);
    },
  });
};

const SIGNATURE = new TextEncoder().encode('SQLite format 3');
const SECTOR_BYTES = 512;

/** The pool takes in only whole sectors that begin as a database does, which a damaged one may not. */
const asImportable = bytes => {
  const padded = new Uint8Array(Math.ceil((bytes.length || 1) / SECTOR_BYTES) * SECTOR_BYTES);
  padded.set(bytes);
  padded.set(SIGNATURE);
  return padded;
};

/** op-sqlite's worker only runs SQL, so the database `:files:` has the pool's files as functions. */
const withFileFunctions = (sqlite, pool) => {
  const read = name => pool.exportFile(`/${name}`);
  const remove = name => ['', '-journal'].forEach(suffix => pool.unlink(`/${name}${suffix}`));
  const openFiles = () =>
    new sqlite.oo1.DB(':memory:')
      .createFunction('has_file', (_, name) => pool.getFileNames().includes(`/${name}`))
      .createFunction('read_file', (_, name) => read(name))
      .createFunction('remove_file', (_, name) => remove(name))
      .createFunction('move_file', (_, from, to) => {
        pool.importDb(`/${to}`, asImportable(read(from)));
        remove(from);
      });
  return {
    OpfsSAHPoolDb: new Proxy(pool.OpfsSAHPoolDb, {
      construct: (Database, [name]) => (name === ':files:' ? openFiles() : new Database(name)),
    }),
  };
};

export default async settings => {
  const sqlite = await startSqlite(settings);
  reuseProbeFile();
  const install = sqlite.installOpfsSAHPoolVfs;
  sqlite.installOpfsSAHPoolVfs = async options =>
    withFileFunctions(sqlite, await openStorage(install, options, TRIES));
  return sqlite;
};
