import { isWellFormed } from '../records';
import { selectCollection } from '../selectors';
import { forEachSlice, UserError } from '../utilities';
import { withErasures } from './erasures';
import { isLocalKey } from './localKeys';
import { mirrorBatch } from './mirrorBatch';
import { withReleasedFiles } from './releasedFiles';
import { withUnsyncedChanges } from './unsyncedChanges';

const checkAndComplete = async (state, batch, { isRepair }) => {
  const undeclared = Object.keys(batch.local ?? {}).find(key => !isLocalKey(key));
  if (undeclared) throw new Error(`The local key ${undeclared} is not declared`);
  if (isRepair) return batch;
  await forEachSlice(batch.records ?? [], slice => {
    if (!slice.every(isWellFormed)) throw new UserError('sync:malformed');
  });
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
      await dispatch(mirrorBatch(batch));
      if (isWritten && batch.local?.deviceId) await keepDeviceId(device, batch.local.deviceId);
      return batch;
    });
