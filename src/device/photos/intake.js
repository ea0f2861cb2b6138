import { UserError } from '../../utilities';
import { flags } from '../flags';
import { hashing } from '../hashing';
import { cropPicture, CROPS_SINGLE_PHOTOS } from './cropPicture';
import { originals } from './originals';
import { checkStoredName, newPhotoName, PAPER_PICTURE, PHOTO, photoNameOf } from './photoRules';
import { photoStore } from './photoStore';
import { clearPickerFiles, PHOTO_SOURCES, pickPictures, recoverPicture } from './pickPictures';
import { createTryLimit } from './tryLimit';

// Set while the camera or the cropper is in front, as Android may end the app behind either.
const INTERRUPTED = 'photoInProgress';

const limitsFor = ({ isPaper } = {}) => (isPaper ? PAPER_PICTURE : PHOTO);

const release = name => originals.release(checkStoredName(name));

/** An original that was here before this pick may belong to the queue, which still needs it. */
const releaseIfOwn = ({ fileName, wasKept }) => fileName && !wasKept && release(fileName);

const remove = async name => {
  await photoStore.remove(checkStoredName(name));
  await release(name);
};

const crop = async name => {
  const original = await originals.find(checkStoredName(name));
  const { storedAs } = await cropPicture(
    original ?? (await photoStore.pictureOf(name)),
    newPhotoName()
  );
  if (!storedAs) return null;
  // So that a second crop can be wider than the first.
  if (original) await originals.rename(name, storedAs);
  return storedAs;
};

/** How pictures become photos. Every path ends in one encoding, which leaves the position behind. */
export const createIntake = () => {
  // The launch's clean-up may still be running when the user picks. A later one, for Reset, spares nothing.
  let pickedSinceLaunch = new Set();
  const limitTries = createTryLimit();
  let unclaimed = flags.read(INTERRUPTED).catch(() => null);

  /** A stored photo is never written again, as its copy in the cloud is known by its checksum. */
  const storeOriginal = async (name, options) => {
    if (!(await photoStore.has(checkStoredName(name)))) {
      const picture = await originals.find(name);
      if (!picture) throw new UserError('device:originalGone');
      await limitTries(name, () => photoStore.writePicture(name, picture, limitsFor(options)));
    }
    originals.noteStored(name);
  };

  const whileRecoverable = async (note, work) => {
    await flags.write(INTERRUPTED, note).catch(() => {});
    return work().finally(() => flags.remove(INTERRUPTED).catch(() => {}));
  };

  /** The picker cannot be stopped, so what it brings after `signal` is thrown away. */
  const pick = (source, options = {}) =>
    new Promise((resolve, reject) => {
      options.signal?.addEventListener('abort', () => resolve([]));
      const launch = () => pickPictures(source, options);
      const picking = source === 'camera' ? whileRecoverable({}, launch) : launch();
      picking
        .then(async pictures => {
          pictures.forEach(({ fileName }) => pickedSinceLaunch?.add(fileName));
          if (options.signal?.aborted) for (const picture of pictures) await releaseIfOwn(picture);
          resolve(pictures);
        })
        .catch(reject);
    });

  /** Resolves to the photo's name, unless the user turned the photo down. */
  const cropAndStore = async ({ fileName }) => {
    const picture = await originals.find(fileName);
    const { storedAs, isDismissed } = await whileRecoverable({ fileName }, () =>
      cropPicture(picture, newPhotoName(), fileName)
    );
    return isDismissed ? storeOriginal(fileName).then(() => fileName) : storedAs;
  };

  /** After `signal`, it resolves to the photos stored so far, for the caller to remove. */
  const capture = async (source, options = {}) => {
    const pictures = await pick(source, options);
    const isCropped = CROPS_SINGLE_PHOTOS && pictures.length === 1 && !options.isPaper;
    const storeWhole = ({ fileName }) => storeOriginal(fileName, options).then(() => fileName);
    const keep = isCropped ? cropAndStore : storeWhole;

    const [fileNames, skipped] = [new Set(), []];
    for (const picture of pictures) {
      let name;
      try {
        if (picture.problem) throw new UserError(picture.problem);
        name = !options.signal?.aborted && (await keep(picture));
        if (name) fileNames.add(name);
      } catch (error) {
        if (pictures.length === 1) throw error;
        skipped.push(picture.originalName);
      } finally {
        if (!name || isCropped) await releaseIfOwn(picture);
      }
    }
    return { fileNames: [...fileNames], skipped };
  };

  const recover = async () => {
    const claim = unclaimed;
    unclaimed = null;
    const note = await claim;
    if (!note) return null;
    const fileName = note.fileName ?? (await recoverPicture());
    const failure = await storeOriginal(fileName).catch(error => error);
    if (failure?.key === 'device:cannotWrite') {
      // The shot exists nowhere else, so it waits for a launch with room.
      await flags.write(INTERRUPTED, { fileName });
      throw failure;
    }
    await flags.remove(INTERRUPTED);
    if (fileName) await release(fileName);
    return { fileName: failure ? null : fileName };
  };

  return {
    sources: PHOTO_SOURCES,
    pick,
    storeOriginal,
    capture,
    crop,
    recover,
    remove,
    releaseOriginal: release,
    clearOriginals: async keptNames => {
      const interrupted = await flags.read(INTERRUPTED);
      if (!interrupted) await clearPickerFiles();
      const kept = new Set([...keptNames, interrupted?.fileName]);
      for (const name of await originals.list()) {
        if (!kept.has(name) && !pickedSinceLaunch?.has(name)) await originals.release(name);
      }
      pickedSinceLaunch = null;
    },
    addPicture: async (bytes, options) => {
      const name = photoNameOf(hashing.sha256(bytes), options);
      if (await photoStore.has(name)) return name;
      await options?.beforeStoring?.(name);
      await photoStore.writePictureBytes(name, bytes, limitsFor(options));
      return name;
    },
  };
};
