import { readKeptPassword } from '../authentication';
import { labelOf, translate } from '../localization';
import { isWellFormed, mendRecord, recordKeyOf } from '../records';
import { selectAllRecords, selectRecord } from '../selectors';
import { inChunks, letScreenDraw } from '../utilities';
import { storeWithDeviceId } from './newDatabase';

const RECORDS_PER_SLICE = 500;

/** The database may have lost the note that it has a password. If in doubt, the lock stays. */
export const hasKeptPassword = device => readKeptPassword(device).then(Boolean, () => true);

// A travel item is only a tick, and what she had deleted is no loss.
const isNoticeable = ([found, { lostFields }]) =>
  found.type !== 'travelItem' && found.deleted !== true && lostFields.length > 0;

const describeMended = ([found, { lostFields }]) => ({
  key: recordKeyOf(found),
  title: typeof found.name === 'string' ? found.name : translate('problems:unnamed'),
  fields: lostFields.map(labelOf).join(', '),
});

/**
 * The batch that mends these records. If she must be told, its `local.damage` is the report:
 * - `isEmptied`: this device had a collection, and the database holds none;
 * - `lost`: of a file that was set aside, the unread records by type, or null if even that is unknown;
 * - `mended`: the records that lost values, each as `{ key, title, fields }`.
 */
export const planRepair = async (malformed, { local, isEmptied = false }, device) => {
  const mended = malformed.map(record => [record, mendRecord(record)]);
  const records = mended.map(([, { record }]) => record);
  const isSalvaged = !!local.damage?.isNew;
  const noticeable = mended.filter(isNoticeable).map(describeMended);
  if (!isSalvaged && !isEmptied && noticeable.length === 0) return { records, local: {} };

  // A report that she has not yet seen is added to, not replaced.
  const { isNew, ...earlier } = local.damage && !local.damage.isSeen ? local.damage : {};
  return {
    records,
    local: {
      damage: {
        isEmptied: isEmptied && !isSalvaged,
        ...earlier,
        foundAt: device.now(),
        mended: [...(earlier.mended ?? []), ...noticeable],
      },
      hasPassword: local.hasPassword || (await hasKeptPassword(device)) || null,
      // Sync then reads every cloud file again, this device's old one too, for what went missing.
      deviceId: device.randomId(),
      syncCursor: null,
      // A record that let go of a file is no proof, while another that names it may be missing.
      releasedFiles: [],
    },
  };
};

/** Checking every value would double the time to open 10,000 pieces, so a launch looks at less. */
export const findMalformedQuickly = records => {
  const isPlausible = record => typeof record.name === 'string' || isWellFormed(record);
  return records.every(isPlausible) ? [] : records.filter(record => !isWellFormed(record));
};

/** Checks every value of every record, a slice at a time, and mends what is malformed. */
export const mendRecords =
  () =>
  async (dispatch, getState, { device }) => {
    const suspects = [];
    for (const slice of inChunks(selectAllRecords(getState()), RECORDS_PER_SLICE)) {
      suspects.push(...slice.filter(record => !isWellFormed(record)));
      if (slice.length === RECORDS_PER_SLICE) await letScreenDraw();
    }
    if (suspects.length === 0) return;
    await dispatch(
      storeWithDeviceId(state => {
        const isStored = record => selectRecord(state, record.type, record.id) === record;
        return planRepair(suspects.filter(isStored), { local: state.local }, device);
      })
    );
  };
