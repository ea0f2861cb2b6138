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

export default async settings => {
  const sqlite = await startSqlite(settings);
  const install = sqlite.installOpfsSAHPoolVfs;
  sqlite.installOpfsSAHPoolVfs = options => openStorage(install, options, TRIES);
  return sqlite;
};
