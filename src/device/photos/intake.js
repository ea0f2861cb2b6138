import { UserError } from '../../utilities';
import { flags } from '../flags';
import { cropPicture, CROPS_SINGLE_PHOTOS } from './cropPicture';
import { originals } from './originals';
import { checkStoredName, newPhotoName, PAPER_PICTURE, PHOTO } from './photoRules';
import { photoStore } from './photoStore';
import { clearPickerFiles, PHOTO_SOURCES, pickPictures, recoverPicture } from './pickPictures';

// Set while the camera or the cropper is in front, as Android may end the app behind either.
const INTERRUPTED = 'photoInProgress';

const limitsFor = ({ isPaper } = {}) => (isPaper ? PAPER_PICTURE : PHOTO);

const storeOriginal = async (name, options) => {
  const picture = await originals.find(checkStoredName(name));
  if (picture) await photoStore.writePicture(name, picture, limitsFor(options));
  else if (!(await photoStore.has(name))) throw new UserError('device:originalGone');
  originals.noteStored(name);
};

const release = name => originals.release(checkStoredName(name));

const remove = async name => {
  await photoStore.remove(checkStoredName(name));
  await release(name);
};

const crop = async name => {
  const original = await originals.find(checkStoredName(name));
  const newName = newPhotoName();
  const outcome = await cropPicture(original ?? (await photoStore.pictureOf(name)), newName);
  if (outcome !== 'cropped') return null;
  // So that a second crop can be wider than the first.
  if (original) await originals.rename(name, newName);
  return newName;
};

/** How pictures become photos. Every path ends in one encoding, which leaves the position behind. */
export const createIntake = () => {
  // The launch's clean-up may still be running when she picks. A later one, for Reset, spares nothing.
  let pickedSinceLaunch = new Set();
  let unclaimed = flags.read(INTERRUPTED).catch(() => null);

  const whileRecoverable = async (note, work) => {
    await flags.write(INTERRUPTED, note).catch(() => {});
    return work().finally(() => flags.remove(INTERRUPTED).catch(() => {}));
  };

  const pick = async (source, options) => {
    const launch = () => pickPictures(source, options);
    const pictures = await (source === 'camera' ? whileRecoverable({}, launch) : launch());
    pictures.forEach(({ fileName }) => pickedSinceLaunch?.add(fileName));
    return pictures;
  };

  /** Resolves to whether she kept the photo. */
  const cropAndStore = async fileName => {
    const picture = await originals.find(fileName);
    const outcome = await whileRecoverable({ fileName }, () => cropPicture(picture, fileName));
    // The lock took the cropper away; she did not turn the photo down.
    if (outcome === 'dismissed') await storeOriginal(fileName);
    await release(fileName);
    return outcome !== 'cancelled';
  };

  const capture = async (source, { signal, isMultiple, isPaper } = {}) => {
    const pictures = await pick(source, { signal, isMultiple });
    const isCropped = CROPS_SINGLE_PHOTOS && pictures.length === 1 && !isPaper;
    const keep = isCropped
      ? cropAndStore
      : fileName => storeOriginal(fileName, { isPaper }).then(() => true);

    const [fileNames, skipped] = [[], []];
    for (const { fileName, originalName, problem } of pictures) {
      try {
        if (problem) throw new UserError(problem);
        if (!signal?.aborted && (await keep(fileName))) fileNames.push(fileName);
      } catch (error) {
        await release(fileName);
        if (pictures.length === 1) throw error;
        skipped.push(originalName);
      }
    }
    if (!signal?.aborted) return { fileNames, skipped };
    for (const { fileName } of pictures) await remove(fileName);
    return { fileNames: [], skipped: [] };
  };

  const recover = async () => {
    const claim = unclaimed;
    unclaimed = null;
    const note = await claim;
    if (!note) return null;
    const fileName = note.fileName ?? (await recoverPicture());
    const isStored = await storeOriginal(fileName).then(
      () => true,
      () => false
    );
    await flags.remove(INTERRUPTED);
    if (fileName) await release(fileName);
    return { fileName: isStored ? fileName : null };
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
      const name = newPhotoName();
      await photoStore.writePictureBytes(name, bytes, limitsFor(options));
      return name;
    },
  };
};
