import { storeBatch } from './storeBatch';
import { defaultRecordsFor, keepDeviceId } from './newDatabase';
import { removeReleasedFiles } from './removeUnusedPhotos';

/** Leaves this device as new, but for the `local` values given. No tombstone is written. */
const wipe =
  (local = {}) =>
  async (dispatch, getState, { device }) => {
    const deviceId = device.randomId();
    const batch = await dispatch(
      storeBatch(async () => {
        await device.damagedDatabase.remove();
        const releasedFiles = await device.photos.list();
        return {
          isWipe: true,
          records: defaultRecordsFor(device),
          local: { ...local, deviceId, releasedFiles },
        };
      })
    );
    await keepDeviceId(device, deviceId);
    // Again, as the wipe itself may have been the write that found the file damaged.
    await device.damagedDatabase.remove();
    await device.files.clearTemporary();
    await device.photos.clearOriginals([]);
    await dispatch(removeReleasedFiles(batch.local.releasedFiles));
  };

export const ResetActions = { wipe };
