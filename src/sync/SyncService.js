import { findOrWriteMarker, listAccount, writeAndCheck } from './cloudAccount';
import { readStateFile, writerOf } from './stateFile';

/**
 * One sync cycle's view of the cloud's state files. `marker` is the account that this device last
 * synced with, if any, and `writeState` comes from `createStateWriter`.
 */
export const createSyncService = ({ cloud, deviceId, marker, writeState, sha256, randomId }) => {
  let account = marker;
  /** What `pull` learned of each file: 'known', or why it could not be used. */
  const verdicts = new Map();

  const listStateFiles = async () => {
    account ??= await findOrWriteMarker(cloud, randomId);
    return (await listAccount(cloud, account)).filter(writerOf);
  };

  const read = async name => {
    try {
      const text = await cloud.readText(name);
      return text === null ? { problem: 'waiting' } : await readStateFile(name, text, sha256);
    } catch (error) {
      return { problem: 'failed', error };
    }
  };

  return {
    status: async () => ((await cloud.isSignedIn()) ? 'on' : 'off'),

    /**
     * Reads the files whose names are not in `since`. A name includes its file's checksum, so a
     * changed file has a new name. Resolves to the account's `marker`, the readable `files`, the
     * `unread` ones with their problems, and the `known` names of `since` that are still there.
     */
    pull: async since => {
      const names = await listStateFiles();
      const known = names.filter(name => since.includes(name));
      known.forEach(name => verdicts.set(name, 'known'));

      const files = [];
      const unread = [];
      for (const name of names.filter(each => !known.includes(each))) {
        const file = { name, ...(await read(name)) };
        verdicts.set(name, file.problem ?? (file.isPartial ? 'partial' : 'known'));
        if (!file.problem) files.push(file);
        // A damaged file of this device is a failed upload, which `push` replaces.
        else if (file.problem !== 'damaged' || writerOf(name) !== deviceId) unread.push(file);
      }
      return { marker: account, known, files, unread };
    },

    /**
     * Makes this device's file hold its whole state, which must include all that `pull` gave, and
     * resolves to the file's name. Its earlier files go only when the new one has read back right.
     */
    push: async (records, { conflicts = [], settledIds = [] } = {}) => {
      const file = await writeState({ records, conflicts, settledIds });
      if (verdicts.get(file.name) !== 'known') {
        await listStateFiles();
        await writeAndCheck(cloud, file.name, file.read());
      }
      for (const [name, verdict] of verdicts) {
        const isSuperseded = name !== file.name && ['known', 'damaged'].includes(verdict);
        if (isSuperseded && writerOf(name) === deviceId) await cloud.remove(name);
      }
      return file.name;
    },

    /**
     * Removes files whose content is all in this device's file. If another device has just removed
     * that file in the same way, nothing is removed, so that the cloud never loses both.
     */
    removeMerged: async (names, ownName) => {
      if (names.length === 0 || !(await listStateFiles()).includes(ownName)) return;
      for (const name of names) await cloud.remove(name);
    },
  };
};
