import { stopIfCancelled } from '../stopIfCancelled';

/**
 * Copies files out of the backup one at a time, then runs `commit`, which stores the records that
 * name them. If either fails or is cancelled, the copies are removed, but for any that `isNamed`.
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
      // The first failure is the one to tell; the next launch sweeps what cannot go now.
      if (!isNamed(name)) await photos.remove(name).catch(() => {});
    }
    throw error;
  }
};
