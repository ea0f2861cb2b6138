import { createAction } from '@reduxjs/toolkit';

import { isWellFormed } from '../records';
import { selectCollection } from '../selectors';
import { mapInSlices, UserError } from '../utilities';
import { withErasures } from './erasures';
import { isLocalKey } from './localKeys';
import { withReleasedFiles } from './releasedFiles';
import { withUnsyncedChanges } from './unsyncedChanges';

export const batchStored = createAction('Records/stored');

/** How many records are stamped or checked between two frames. */
export const RECORDS_PER_SLICE = 1000;

const checkAndComplete = async (state, batch, { isRepair }) => {
  const undeclared = Object.keys(batch.local ?? {}).find(key => !isLocalKey(key));
  if (undeclared) throw new Error(`The local key ${undeclared} is not declared`);
  if (isRepair) return batch;
  const areSound = await mapInSlices(
    batch.records ?? [],
    slice => slice.every(isWellFormed),
    RECORDS_PER_SLICE
  );
  if (areSound.includes(false)) throw new UserError('sync:malformed');
  return batch.replacesEverything ? batch : withReleasedFiles(state, withErasures(state, batch));
};

/**
 * Copies the device id to a place that phone backups do not reach. If this fails, the next launch
 * takes a new id, which is always safe.
 */
const keepDeviceId = (device, deviceId) => device.installation.writeId(deviceId).catch(() => {});

/**
 * The one place that every write passes. It stores a batch in one transaction, without stamping
 * it, and then updates the store. Resolves to the batch as it was stored.
 *
 * `batchOrBuild` is the batch, or a function of the state that returns it. No other write runs
 * between that function and the update, and a falsy result stores nothing.
 *
 * - `mayDefer` is for what must work on a full disk, such as opening and unlocking the app. The
 *   store then takes the batch at once, and the database gets it before the next write.
 * - `isRepair` stores the batch exactly as given. A value that was lost to damage was not removed
 *   by the user, so it must not release a file or drop a conflict copy.
 */
export const storeBatch =
  (batchOrBuild, { mayDefer, isRepair, onProgress } = {}) =>
  (dispatch, getState, { database, device }) =>
    database.exclusively(async () => {
      const built =
        typeof batchOrBuild === 'function' ? await batchOrBuild(getState()) : batchOrBuild;
      if (!built) return null;
      const completed = await checkAndComplete(getState(), built, { isRepair });
      const batch = withUnsyncedChanges(getState(), completed);
      const contentsInMemory = () => ({ ...selectCollection(getState()), local: getState().local });
      // eslint-disable-next-line no-restricted-properties -- This is the one place that may write.
      const isWritten = await database.commit(batch, { mayDefer, onProgress, contentsInMemory });
      dispatch(batchStored(batch));
      if (isWritten && batch.local?.deviceId) await keepDeviceId(device, batch.local.deviceId);
      return batch;
    });
