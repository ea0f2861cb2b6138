import { stopIfCancelled } from '../stopIfCancelled';

/**
 * Copies files out of the backup one at a time, then runs `commit`, which stores the records that
 * name them. If either fails or is cancelled, the copies are removed, except those that
 * `isNamed` says a stored record uses.
 */
export const copyFilesThen = async ({ backup, names, photos, isNamed }, commit, task) => {
  let copied = 0;
  try {
    for (const name of names) {
      stopIfCancelled(task.signal);
      await photos.writeBytes(name, await backup.readFile(name));
      copied += 1;
      task.onProgress?.(copied / names.length);
    }
    stopIfCancelled(task.signal);
    return await commit();
  } catch (error) {
    for (const name of names.slice(0, copied)) {
      // Only the first error is reported. The next launch removes any file that is left.
      if (!isNamed(name)) await photos.remove(name).catch(() => {});
    }
    throw error;
  }
};
