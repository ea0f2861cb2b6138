import { isWellFormedConflict } from '../records';
import { selectRecord } from '../selectors';
import { CalendarActions } from './CalendarActions';
import { batchStored } from './storeBatch';
import { DeletedActions } from './DeletedActions';
import { defaultRecordsFor, storeWithDeviceId } from './newDatabase';
import { PhotoQueueActions } from './photoQueue';
import { selectReleasedFiles } from './releasedFiles';
import { removeReleasedFiles } from './removeUnusedPhotos';
import { findMalformedQuickly, mendRecords, planRepair } from './repairs';

/**
 * Fills the store with the database's `contents`, mended where they are damaged, and adds the
 * defaults. If the device id that phone backups cannot reach is another, this database is a copy
 * and takes a new one.
 */
const load =
  ({ records, conflicts, local }) =>
  async (dispatch, getState, { device }) => {
    const keptId = await device.installation.readId().catch(() => null);
    const isEmptied = records.length === 0 && !!keptId;
    const repair = await planRepair(findMalformedQuickly(records), { local, isEmptied }, device);
    const keptConflicts = conflicts.filter(isWellFormedConflict);
    dispatch(batchStored({ isWipe: true, records, keptConflicts, local }));
    dispatch(CalendarActions.noticeDay());

    const isMissing = ({ type, id }) => !selectRecord(getState(), type, id);
    const batch = {
      records: [...repair.records, ...defaultRecordsFor(device).filter(isMissing)],
      local: {
        ...(keptId !== local.deviceId && { deviceId: device.randomId() }),
        // Format 1 kept no such list, and removed every unused file at launch.
        ...(!local.releasedFiles && {
          releasedFiles: records.length > 0 ? await device.photos.list() : [],
        }),
        ...repair.local,
      },
    };
    if (batch.records.length + Object.keys(batch.local).length === 0) return;
    await dispatch(storeWithDeviceId(() => batch));
  };

/** Clears what has expired or was let go of. A step that fails is logged, and left to the next launch. */
const tidyUp =
  () =>
  async (dispatch, getState, { device }) => {
    await device.files.clearTemporary();
    // No file goes unless every record has been found sound, or mended.
    await dispatch(mendRecords());
    const steps = [
      DeletedActions.purgeExpired,
      () => removeReleasedFiles(selectReleasedFiles(getState())),
      PhotoQueueActions.resume,
    ];
    for (const step of steps) await dispatch(step()).catch(() => {});
  };

export const StartupActions = {
  load,
  tidyUp,
};
