import { isPurged } from '../records';
import { createQueue } from '../utilities';
import { commit } from './commit';
import { explainWriteFailure, isDamage, isDiskRefusal } from './failures';
import { isNoted, readFirstPage } from './firstPage';
import { migrate } from './migrations';
import { inCurrentFormat, NO_CONTENTS, readContents, readVersion } from './readContents';
import { salvage } from './salvage';

const prepare = async connection => {
  await migrate(connection);
  // A save then waits for the disk once. The browser's storage has no such mode, and ignores this.
  await connection.execute('PRAGMA journal_mode = WAL');
  // Purged and reset records are overwritten in the file, not merely unlinked.
  await connection.execute('PRAGMA secure_delete = ON');
};

/**
 * Empties the write-ahead log, which still has earlier versions of what was just erased. If this
 * fails, later saves overwrite them.
 */
const emptyLog = connection =>
  connection.execute('PRAGMA wal_checkpoint(TRUNCATE)').catch(() => {});

const ifDamaged = recover => error => (isDamage(error) ? recover() : Promise.reject(error));

const salvageSetAside = async ({ damagedDatabase }) => {
  const { format, lost, local, ...contents } = await damagedDatabase.open().then(
    connection => salvage(connection).finally(connection.closeAsync),
    ifDamaged(() => ({ ...NO_CONTENTS, lost: null }))
  );
  const { firstPage, ...kept } = local;
  const damage = { lost, isNew: true };
  return inCurrentFormat(format, { ...contents, local: { ...kept, damage } });
};

/**
 * The device's database, opened and migrated by its first read. A full disk does not stop that.
 * A damaged file is set aside and what it still yields goes into a new one, with `local.damage`
 * saying so; with `isGivenUp`, any failure to read counts as damage.
 */
export const openStorage = (device, { isGivenUp = false } = {}) => {
  let connecting;
  let connection;
  let isPrepared = false;
  // Batches that the store already holds, to be written before any other.
  let deferred = [];

  const prepareOnce = async () => {
    if (!isPrepared) await prepare(connection);
    isPrepared = true;
  };

  const connectOnce = async () => {
    connecting ??= device.openDatabase();
    connection = await connecting;
  };

  const readLive = async () => {
    await connectOnce();
    try {
      await prepareOnce();
    } catch (error) {
      if (!isDiskRefusal(error)) throw error;
      // In this mode SQLite reads its log without making a side file.
      await connection.execute('PRAGMA locking_mode = EXCLUSIVE');
      const format = await readVersion(connection);
      return format === 0 ? NO_CONTENTS : inCurrentFormat(format, await readContents(connection));
    }
    return readContents(connection);
  };

  // What was salvaged is written in one transaction. If the app is ended before that, the new
  // database is still empty, and the next launch salvages again.
  const read = async () => {
    const contents = await readLive();
    if (contents.records.length > 0 || !(await device.damagedDatabase.exists())) return contents;
    const salvaged = await salvageSetAside(device);
    const { records, conflicts, local } = salvaged;
    deferred = [
      { replacesEverything: true, records, keptConflicts: conflicts, local },
      ...deferred,
    ];
    return salvaged;
  };

  const setAside = async () => {
    await connection?.closeAsync().catch(() => {});
    [connecting, isPrepared] = [undefined, false];
    await device.damagedDatabase.setAside();
  };

  const startAfresh = () => setAside().then(read);

  /** The store holds all that the damaged file did, so a new file is filled from it and loses nothing. */
  const rebuildFrom = async ({ records, conflicts, local }) => {
    await setAside();
    await connectOnce();
    const { firstPage, ...kept } = local;
    const unseen = kept.damage?.isSeen ? undefined : kept.damage;
    const damage = { lost: {}, ...unseen, isNew: true };
    deferred = [
      { replacesEverything: true, records, keptConflicts: conflicts, local: { ...kept, damage } },
    ];
  };

  const writeInOrder = async (batch, options) => {
    await prepareOnce();
    while (deferred.length > 0) {
      await commit(connection, deferred[0]);
      deferred.shift();
    }
    await commit(connection, batch, options);
    if (batch.replacesEverything || batch.records?.some(isPurged)) await emptyLog(connection);
  };

  // Reading every row does not touch every page, so a write may be the first to meet damage.
  const write = (batch, { contentsInMemory, ...options }) =>
    writeInOrder(batch, options).catch(
      ifDamaged(() => rebuildFrom(contentsInMemory()).then(() => writeInOrder(batch, options)))
    );

  return {
    /** Resolves to null on any failure, which `load` will meet again and deal with. */
    readFirstPage: () =>
      connectOnce()
        .then(prepareOnce)
        .then(() => readFirstPage(connection))
        .catch(() => null),
    /** Resolves to all the contents. */
    load: () => read().catch(isGivenUp ? startAfresh : ifDamaged(startAfresh)),
    /** Runs work that reads the store and then commits, with no other such work in between. */
    exclusively: createQueue(),
    /**
     * Resolves to whether the batch was written. With `mayDefer`, a batch that the disk refuses is
     * kept in memory and written before the next one. `contentsInMemory()` gives the store's
     * `{ records, conflicts, local }`, in case the write finds the file damaged.
     */
    commit: async (batch, { mayDefer, ...options }) => {
      try {
        await write(batch, options);
        return true;
      } catch (error) {
        if (!mayDefer || !isDiskRefusal(error)) explainWriteFailure(error);
        deferred.push(batch);
        return false;
      }
    },
    hasFirstPageNote: note => isNoted(connection, note),
    close: async () => connection?.closeAsync(),
  };
};
