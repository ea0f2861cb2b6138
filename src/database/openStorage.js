import { isPurged } from '../records';
import { createQueue, UserError } from '../utilities';
import { commit } from './commit';
import { migrate } from './migrations';

/** One string and one parse cross to JavaScript several times faster than 10,000 row objects. */
const readJsonColumn = async (connection, table, column) => {
  const { rows } = await connection.execute(
    `SELECT '[' || ifnull(group_concat(${column}), '') || ']' AS list FROM ${table}`
  );
  return JSON.parse(rows[0].list);
};

const readAll = async connection => {
  const { rows } = await connection.execute('SELECT key, value FROM local');
  return {
    local: Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
    conflicts: await readJsonColumn(connection, 'conflicts', 'conflict'),
    records: await readJsonColumn(connection, 'records', 'record'),
  };
};

const explainWriteFailure = error => {
  const isFull = /full|quota|no space/i.test(error.message);
  throw new UserError(`common:database.${isFull ? 'full' : 'writeFailed'}`);
};

/** The log holds earlier versions of what was just erased. If this fails, later saves overwrite them. */
const emptyLog = connection =>
  connection.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});

/** Migrates an open SQLite connection and wraps it as the app's `database`. */
export const openStorage = async connection => {
  await migrate(connection);
  // A save then waits for the disk once. The browser's storage has no such mode, and ignores this.
  await connection.execute('PRAGMA journal_mode = WAL');
  // Purged and reset records are overwritten in the file, not merely unlinked.
  await connection.execute('PRAGMA secure_delete = ON');

  return {
    /** Runs work that reads the store and then commits, with no other such work in between. */
    exclusively: createQueue(),
    commit: async (batch, options) => {
      await commit(connection, batch, options).catch(explainWriteFailure);
      if (batch.isWipe || batch.records?.some(isPurged)) await emptyLog(connection);
    },
    readAll: () => readAll(connection),
    tombstonesStoredBefore: async instant => {
      const { rows } = await connection.execute(
        'SELECT type, id FROM records WHERE storedAt <= ? AND deleted',
        [instant]
      );
      return rows;
    },
    close: () => connection.closeAsync(),
  };
};
