import { readKeptPassword } from '../authentication';
import { labelOf, translate } from '../localization';
import { isWellFormed, mendRecord, recordKeyOf } from '../records';
import { selectAllRecords, selectRecord } from '../selectors';
import { mapInSlices } from '../utilities';
import { storeBatch } from './storeBatch';

/**
 * Whether the keychain has a password, for a damaged database that may have lost `hasPassword`. A
 * keychain that cannot be read counts as having one, so that the app stays locked.
 */
export const hasKeptPassword = device => readKeptPassword(device).then(Boolean, () => true);

// The report leaves out travel items and deleted records, whose values the user will not miss.
const isNoticeable = ([found, { lostFields }]) =>
  found.type !== 'travelItem' && found.deleted !== true && lostFields.length > 0;

const describeMended = ([found, { lostFields }]) => ({
  key: recordKeyOf(found),
  title: typeof found.name === 'string' ? found.name : translate('problems:unnamed'),
  fields: lostFields.map(labelOf).join(', '),
});

/**
 * The batch that mends these records. If data was lost, its `local.damage` is the report to show:
 * - `isEmptied`: this device had a collection, and the database holds none;
 * - `lost`: how many records of each type could not be salvaged, or null if that is unknown;
 * - `mended`: the records that lost values, each as `{ key, title, fields }`.
 */
export const planRepair = async (malformed, { local, isEmptied = false }, device) => {
  const mended = malformed.map(record => [record, mendRecord(record)]);
  const records = mended.map(([, { record }]) => record);
  const isSalvaged = !!local.damage?.isNew;
  const noticeable = mended.filter(isNoticeable).map(describeMended);
  if (!isSalvaged && !isEmptied && noticeable.length === 0) return { records, local: {} };

  // A report that the user has not yet seen is added to, not replaced.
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
      // With a new id and no cursor, sync reads every cloud file again, including the one that this
      // device wrote, and so recovers what went missing.
      deviceId: device.randomId(),
      syncCursor: null,
      // A released file may still belong to a record that the damage has hidden, so none is removed.
      releasedFiles: [],
    },
  };
};

/**
 * The launch's check, which trusts any record that has a name unless another is malformed. Checking
 * every value would double the time to open 10,000 pieces, so `mendRecords` does that later.
 */
export const findMalformedQuickly = records => {
  const isPlausible = record => typeof record.name === 'string' || isWellFormed(record);
  return records.every(isPlausible) ? [] : records.filter(record => !isWellFormed(record));
};

/** Checks every value of every record, a slice at a time, and mends what is malformed. */
export const mendRecords =
  () =>
  async (dispatch, getState, { device }) => {
    const suspects = await mapInSlices(selectAllRecords(getState()), slice =>
      slice.filter(record => !isWellFormed(record))
    );
    if (suspects.length === 0) return;
    await dispatch(
      storeBatch(
        state => {
          const isStored = record => selectRecord(state, record.type, record.id) === record;
          return planRepair(suspects.filter(isStored), { local: state.local }, device);
        },
        { isRepair: true, mayDefer: true }
      )
    );
  };
