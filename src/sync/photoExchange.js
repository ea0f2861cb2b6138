import { cloudPathOf, listCloudPhotos, PHOTO_FOLDER } from './photoFiles';

/** The limit in each direction. Records sync between two rounds, however many photos wait. */
const PHOTOS_PER_ROUND = 40;

/**
 * Returns a function that copies the named photos to whichever side lacks them, one round a call.
 * It remembers what is on both sides, so a round with nothing new does not call the cloud.
 *
 * Its `services` include two stored values, each with the function that stores it:
 * - `unfinished` and `keepUnfinished`: the uploads that began and may have left an empty file;
 * - `lastComplete` and `keepComplete`: a checksum of the names when all were last on both sides.
 *   A launch that finds the same names need not list the cloud.
 *
 * A round resolves to how many photos are still `waiting`, and to `hasMore` if another round would
 * move some at once.
 */
export const createPhotoExchange = sha256 => {
  const onBothSides = new Set();
  let cloudPaths;
  /** Names that an earlier launch found in the cloud. */
  let knownInCloud;
  const checksumOf = names => sha256(names.join());

  const download = async (names, { cloud, photos, onArrival }) => {
    let count = 0;
    for (const name of names) {
      if (count === PHOTOS_PER_ROUND) return true;
      const bytes = await cloud.readBytes(cloudPaths.get(name));
      if (bytes && cloudPathOf(name, bytes, sha256) === cloudPaths.get(name)) {
        await photos.writeBytes(name, bytes);
        onBothSides.add(name);
        onArrival();
        count += 1;
      }
    }
    return false;
  };

  const upload = async (names, { cloud, photos, unfinished, keepUnfinished }) => {
    if (names.length === 0) return false;
    const round = names.slice(0, PHOTOS_PER_ROUND);
    const open = new Set([...unfinished, ...round]);
    await keepUnfinished([...open]);
    try {
      await cloud.makeFolder(PHOTO_FOLDER);
      for (const name of round) {
        const bytes = await photos.readBytes(name);
        if (bytes) {
          const path = cloudPathOf(name, bytes, sha256);
          await cloud.writeBytes(path, bytes);
          cloudPaths.set(name, path);
          onBothSides.add(name);
          open.delete(name);
        }
      }
    } finally {
      await keepUnfinished([...open]);
    }
    return names.length > round.length;
  };

  return async (photoNames, services) => {
    // Another device's record may name again a photo that was removed here.
    if (services.hasNewRecords) onBothSides.clear();
    const open = photoNames.filter(name => !onBothSides.has(name));
    if (open.length === 0) return { waiting: 0, hasMore: false };

    const here = new Set(await services.photos.list());
    knownInCloud ??= new Set(services.lastComplete === checksumOf(photoNames) ? photoNames : []);
    if (!cloudPaths && open.every(name => here.has(name) && knownInCloud.has(name))) {
      open.forEach(name => onBothSides.add(name));
      return { waiting: 0, hasMore: false };
    }
    if (!cloudPaths || open.some(name => !here.has(name) && !cloudPaths.has(name))) {
      cloudPaths = await listCloudPhotos(services.cloud);
    }
    const unfinished = new Set(services.unfinished);
    const toFetch = [];
    const toSend = [];
    open.forEach(name => {
      if (!here.has(name)) {
        if (cloudPaths.has(name)) toFetch.push(name);
      } else if (!cloudPaths.has(name) || unfinished.has(name)) toSend.push(name);
      else onBothSides.add(name);
    });

    // A full cloud must not stop downloads, nor a full phone uploads.
    const fetched = await download(toFetch, services).then(
      hasMore => ({ hasMore }),
      error => ({ error })
    );
    const hasMoreToSend = await upload(toSend, services);
    if (fetched.error) throw fetched.error;
    const waiting = open.filter(name => !onBothSides.has(name)).length;
    if (waiting === 0) await services.keepComplete(checksumOf(photoNames));
    return { waiting, hasMore: fetched.hasMore || hasMoreToSend };
  };
};
