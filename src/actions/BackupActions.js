import {
  selectAllRecords,
  selectConflicts,
  selectDeviceId,
  selectPhotoNamesInUse,
  selectRecord,
} from '../selectors';
import {
  deliverBackup,
  isEmptyBatch,
  openBackup,
  outlookOf,
  photosToRestore,
  planRestore,
  withPhotosCopied,
} from '../transfer';
import { storeBatch, storeLocal } from './commitEdits';
import { photosArrived } from './SyncActions';
import { waitUntilUnlocked } from './waitUntilUnlocked';

/** The `local` value that says when this device last made a backup. */
export const LAST_BACKUP_KEY = 'lastBackupAt';

// Nothing from `local`, the keychain or the flags: no password hash, entitlement or draft.
const contentsOf = state => ({
  records: selectAllRecords(state),
  conflicts: selectConflicts(state),
});

const hereOf = (state, device) => ({
  ...contentsOf(state),
  find: (type, id) => selectRecord(state, type, id),
  stamp: { now: device.now(), deviceId: selectDeviceId(state) },
});

/**
 * Resolves to `{ madeAt, parts, missingPhotos, malformed }`, or to null if she did not take it.
 * Here and below, `task` is `{ signal, onProgress }`.
 */
const backUp =
  (task = {}) =>
  async (dispatch, getState, { device }) => {
    const mayHandOver = () => waitUntilUnlocked(getState, task.signal);
    const made = await deliverBackup(contentsOf(getState()), device, { ...task, mayHandOver });
    if (made) await dispatch(storeLocal({ [LAST_BACKUP_KEY]: made.madeAt }));
    return made;
  };

/** Resolves to the file that she chose, which the caller must close, or to null. */
const choose =
  () =>
  (dispatch, getState, { device }) =>
    device.files.pick('zip');

/** Checks the whole file and changes nothing. Resolves to `{ backup, outlook }`. */
const inspect =
  (file, task) =>
  async (dispatch, getState, { device }) => {
    const backup = await openBackup(file, device.hashing, task);
    const storedPhotos = new Set(await device.photos.list());
    return { backup, outlook: outlookOf(backup, hereOf(getState(), device), storedPhotos) };
  };

/** Merges an inspected backup in one transaction. `bringBack` lists the types to undelete. */
const restore =
  (backup, { bringBack } = {}, task = {}) =>
  async (dispatch, getState, { device }) => {
    const storedPhotos = new Set(await device.photos.list());
    const here = hereOf(getState(), device);
    const planned = planRestore(backup, here, bringBack).batch;
    const names = photosToRestore(backup, here, planned, storedPhotos);

    // Planned again, as sync may have brought newer work while the photos were copied.
    const merge = storeBatch(state => {
      const { batch } = planRestore(backup, hereOf(state, device), bringBack);
      return isEmptyBatch(batch) ? null : batch;
    });
    const isNamed = name => selectPhotoNamesInUse(getState()).has(name);
    const copying = { backup, names, photos: device.photos, isNamed };
    const stored = await withPhotosCopied(copying, () => dispatch(merge), task);
    if (names.length > 0) dispatch(photosArrived());
    return { isChanged: !!stored || names.length > 0 };
  };

export const BackupActions = { backUp, choose, inspect, restore };
