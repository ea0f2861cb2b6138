import { selectRecord } from '../selectors';
import { CalendarActions } from './CalendarActions';
import { batchStored } from './storeBatch';
import { DeletedActions } from './DeletedActions';
import { findDamage } from './findDamage';
import { defaultRecordsFor, keepDeviceId } from './newDatabase';
import { PhotoQueueActions } from './photoQueue';
import { selectReleasedFiles } from './releasedFiles';
import { removeReleasedFiles } from './removeUnusedPhotos';
import { ResetActions } from './ResetActions';
import { storeWhenPossible } from './storeWhenPossible';

/**
 * Fills the store with the database's `contents`, mended where they are damaged, and adds the
 * defaults. If the device id that phone backups cannot reach is another, this database is a copy
 * and takes a new one.
 */
const load =
  contents =>
  async (dispatch, getState, { device }) => {
    const keptId = await device.installation.readId().catch(() => null);
    const { records, conflicts, repair } = await findDamage(contents, { device, keptId });
    const { local } = contents;
    dispatch(batchStored({ isWipe: true, records, keptConflicts: conflicts, local }));
    dispatch(CalendarActions.noticeDay());

    const batch = { records: [...repair.records], local: { ...repair.local } };
    const isMissing = ({ type, id }) => !selectRecord(getState(), type, id);
    batch.records.push(...defaultRecordsFor(device).filter(isMissing));
    // After damage, sync must read this device's old file as another's before it writes its own.
    if (keptId !== local.deviceId || repair.local.damage) batch.local.deviceId = device.randomId();
    // Format 1 kept no such list, and removed every unused file at launch.
    if (!local.releasedFiles) {
      const isIntact = records.length > 0 && !repair.local.damage;
      batch.local.releasedFiles = isIntact ? await device.photos.list() : [];
    }
    if (batch.records.length + Object.keys(batch.local).length === 0) return;

    const { isWritten } = await dispatch(storeWhenPossible(() => batch));
    if (isWritten && batch.local.deviceId) await keepDeviceId(device, batch.local.deviceId);
  };

/** Clears what has expired or was let go of. A step that fails is logged, and left to the next launch. */
const tidyUp =
  () =>
  async (dispatch, getState, { device }) => {
    await device.files.clearTemporary();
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
  purgeTombstones: DeletedActions.purgeExpired,
  wipe: ResetActions.wipe,
};
