import { findOrWriteMarker, listAccount, writeAndCheck } from './cloudAccount';
import { readStateFile, writerOf, writeStateFile } from './stateFile';

/**
 * One sync cycle's view of the cloud's state files. `marker` is the account that this device last
 * synced with, if any.
 */
export const createSyncService = ({ cloud, deviceId, marker, sha256, randomId }) => {
  let account = marker;
  /** The files that are known to be in the cloud, whole. */
  const sound = new Set();

  const list = async () => {
    account ??= await findOrWriteMarker(cloud, randomId);
    return (await listAccount(cloud, account)).filter(writerOf);
  };

  /** Resolves to what a file holds, or to its `problem`: waiting, damaged, newer or failed. */
  const read = async name => {
    try {
      const text = await cloud.readText(name);
      if (text === null) return { name, problem: 'waiting' };
      return { name, ...(await readStateFile(name, text, sha256)) };
    } catch (error) {
      return { name, problem: 'failed', error };
    }
  };

  return {
    list,
    read,

    status: async () => ((await cloud.isSignedIn()) ? 'on' : 'off'),

    /**
     * Reads the files whose names are in neither `since` nor `skipped`. A name includes its file's
     * checksum, so a changed file has a new name. Resolves to the account's `marker`, the `names`
     * of all files, the readable new `files`, and the `unread` ones with their problems.
     */
    pull: async (since, skipped = []) => {
      const names = await list();
      const files = [];
      const unread = [];
      for (const name of names.filter(each => !skipped.includes(each))) {
        const file = since.includes(name) ? undefined : await read(name);
        if (file) (file.problem ? unread : files).push(file);
        if (!file?.problem) sound.add(name);
      }
      return { marker: account, names, files, unread };
    },

    /**
     * Makes sure that the cloud has a file of this device with this content, which reads back
     * right. Resolves to its `name`, its `size` and whether it `wasSent` now. Resolves to null,
     * having sent nothing, if that would take more than `mostBytes`.
     */
    push: async (records, { mostBytes = Infinity, ...content } = {}) => {
      const { name, text } = await writeStateFile(deviceId, { records, ...content }, sha256);
      const wasSent = !sound.has(name);
      if (wasSent) {
        if (text.length > mostBytes) return null;
        await list();
        await writeAndCheck(cloud, name, text);
        sound.add(name);
      }
      return { name, size: text.length, wasSent };
    },
  };
};
