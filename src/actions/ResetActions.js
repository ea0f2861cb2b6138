import { defaultRecordsFor, removeReleasedFiles, storeBatch } from '../store';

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
          replacesEverything: true,
          records: defaultRecordsFor(device),
          local: { ...local, deviceId, releasedFiles },
        };
      })
    );
    // The write above may itself have found the database damaged, and set a new copy aside.
    await device.damagedDatabase.remove();
    await device.files.clearTemporary();
    await device.photos.clearOriginals([]);
    await dispatch(removeReleasedFiles(batch.local.releasedFiles));
  };

export const ResetActions = { wipe };
