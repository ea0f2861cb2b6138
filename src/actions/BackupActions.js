import { waitUntilUnlocked } from '../authentication';
import { preparePhotos } from '../photoQueue';
import { asPortablePhoto } from '../records';
import {
  selectCollection,
  selectDeviceId,
  selectFileNamesInUse,
  selectPhotoQueue,
  selectSettledIds,
  selectTables,
  selectWaitingPhotos,
} from '../selectors';
import { mendRecords, releasedFilesWith, settlingBatch, storeBatch } from '../store';
import { photosArrived } from '../sync';
import {
  copyFilesThen,
  deliverBackup,
  filesToRestore,
  isEmptyBatch,
  openBackup,
  photosToQueue,
  planRestore,
  previewRestore,
} from '../transfer';

const restoreTargetOf = (state, device) => ({
  ...selectCollection(state),
  tables: selectTables(state),
  photoQueue: selectPhotoQueue(state),
  settledIds: selectSettledIds(state),
  stamp: { now: device.now(), deviceId: selectDeviceId(state) },
});

/**
 * Saves the records, the conflict copies and the photos that wait for a name. Resolves to
 * `{ madeAt, parts, missingFiles }`, or to null if the user did not save it. Here and below, `task`
 * is `{ signal, onProgress }`.
 */
const backUp =
  (task = {}) =>
  async (dispatch, getState, { device }) => {
    // One malformed record would make restore refuse the whole file.
    await dispatch(mendRecords());
    // An original holds the position where it was taken, so only a prepared photo may leave.
    await dispatch(preparePhotos({ signal: task.signal }));
    const waitingPhotos = selectWaitingPhotos(getState()).map(asPortablePhoto);
    const contents = { ...selectCollection(getState()), waitingPhotos };
    const maySave = () => waitUntilUnlocked(getState, task.signal);
    const made = await deliverBackup(contents, device, { ...task, maySave });
    if (made)
      await dispatch(storeBatch({ local: { lastBackupAt: made.madeAt } }, { mayDefer: true }));
    return made;
  };

/** Resolves to the chosen file, which the caller must close, or to null. */
const choose =
  () =>
  (dispatch, getState, { device }) =>
    device.files.pick('zip');

/** Checks the whole file and changes nothing. Resolves to `{ backup, preview }`. */
const inspect =
  (file, task) =>
  async (dispatch, getState, { device }) => {
    const backup = await openBackup(file, device.hashing, task);
    const storedFiles = new Set(await device.photos.list());
    const here = restoreTargetOf(getState(), device);
    return { backup, preview: await previewRestore(backup, here, storedFiles) };
  };

/**
 * Merges an inspected backup in one transaction, with the `choices` that `planRestore` takes.
 * Resolves to `{ isChanged }`, or stores nothing and resolves to a currency `{ clash }`.
 */
const restore =
  (backup, choices, task = {}) =>
  async (dispatch, getState, { device }) => {
    const storedFiles = new Set(await device.photos.list());
    const here = restoreTargetOf(getState(), device);
    const planned = await planRestore(backup, here, choices);
    if (planned.clash) return planned;
    const names = filesToRestore(backup, here, planned.batch, storedFiles);
    // The files are released before they are copied, so that the next launch removes them if the
    // app is ended before the records are stored.
    if (names.length > 0)
      await dispatch(storeBatch(state => ({ local: releasedFilesWith(state, names) })));

    let plan = planned;
    const merge = storeBatch(async state => {
      const latest = restoreTargetOf(state, device);
      // Sync may have brought newer work while the files were copied.
      if (latest.tables !== here.tables || latest.conflicts !== here.conflicts) {
        plan = await planRestore(backup, latest, choices);
      }
      if (plan.clash) return null;
      const waiting = photosToQueue(backup, latest, plan.batch, storedFiles);
      const batch = { ...plan.batch, ...settlingBatch(state, plan.answeredCopies) };
      if (waiting.length === 0) return isEmptyBatch(batch) ? null : batch;
      const photos = latest.photoQueue.photos.concat(
        waiting.map(photo => ({ ...asPortablePhoto(photo), isReady: true }))
      );
      const photoQueue = { ...latest.photoQueue, photos };
      return { ...batch, local: { ...batch.local, photoQueue } };
    });
    const isNamed = name => selectFileNamesInUse(getState()).has(name);
    const copying = { backup, names, photos: device.photos, isNamed };
    const stored = await copyFilesThen(copying, () => dispatch(merge), task);
    if (names.length > 0) dispatch(photosArrived());
    return plan.clash ? plan : { isChanged: !!stored || names.length > 0 };
  };

export const BackupActions = { backUp, choose, inspect, restore };
