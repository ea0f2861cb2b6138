import { LOCAL_KEYS } from '../../store';
import { DAY_MS, UserError } from '../../utilities';
import { cloudPathOf, PHOTO_FOLDER } from './photoFiles';

/**
 * Moves single photos and papers. `paths` is from `listCloudPhotos`, and is kept up to date.
 * `fetch`, `send` and `keepLowest` each resolve to whether that name needs nothing more.
 */
export const createTransfers = (guarded, paths, onArrival) => {
  const { cloud, photos, sha256, local, note } = guarded;

  const setPaths = (name, list) => (list.length > 0 ? paths.set(name, list) : paths.delete(name));

  const remove = async (name, path) => {
    await cloud.remove(path);
    setPaths(
      name,
      paths.get(name).filter(other => other !== path)
    );
  };

  const noteDamage = (path, since) =>
    note(() => {
      const { [path]: earlier, ...others } = local(LOCAL_KEYS.syncDamagedPhotos) ?? {};
      const all = since === undefined ? others : { ...others, [path]: since };
      return { syncDamagedPhotos: Object.keys(all).length > 0 ? all : null };
    });

  /**
   * A file that does not match its checksum may still be on its way. After a day it is removed, so
   * that any device which has the photo sends it again.
   */
  const removeIfLongDamaged = async (name, path) => {
    const { now } = guarded.stamp();
    const since = Math.min(local(LOCAL_KEYS.syncDamagedPhotos)?.[path] ?? now, now);
    const isGivenUp = now - since >= DAY_MS;
    if (isGivenUp) await remove(name, path);
    await noteDamage(path, isGivenUp ? undefined : since);
  };

  /** Resolves to the bytes of the whole file with the lowest checksum, and removes the higher ones. */
  const readLowest = async name => {
    for (const path of paths.get(name)) {
      const bytes = await cloud.readBytes(path);
      if (bytes && cloudPathOf(name, bytes, sha256) === path) {
        await noteDamage(path, undefined);
        for (const other of paths.get(name).filter(each => each > path)) await remove(name, other);
        return bytes;
      }
      if (bytes) await removeIfLongDamaged(name, path);
    }
    return null;
  };

  return {
    prepare: () => cloud.makeFolder(PHOTO_FOLDER),

    fetch: async name => {
      const bytes = await readLowest(name);
      if (!bytes) return false;
      await photos.writeBytes(name, bytes);
      onArrival();
      return true;
    },

    /** A file counts as sent only once it reads back the same. */
    send: async name => {
      const bytes = await photos.readBytes(name);
      if (!bytes) return false;
      const path = cloudPathOf(name, bytes, sha256);
      await cloud.writeBytes(path, bytes);
      const kept = await cloud.readBytes(path);
      if (!kept || cloudPathOf(name, kept, sha256) !== path) {
        throw new UserError('sync:problems.notKept');
      }
      setPaths(name, [...new Set([...(paths.get(name) ?? []), path])].sort());
      if (paths.get(name).length > 1) await readLowest(name);
      return true;
    },

    keepLowest: async name => !!(await readLowest(name)),
  };
};
