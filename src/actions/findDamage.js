import { readKeptPassword } from '../authentication';
import { labelOf, translate } from '../localization';
import { isWellFormed, isWellFormedConflict, mendRecord, recordKeyOf } from '../records';

/** The database may have lost the note that it has a password. If in doubt, the lock stays. */
const hasKeptPassword = device => readKeptPassword(device).then(Boolean, () => true);

// A travel item is only a tick, and what she had deleted is no loss.
const isNoticeable = ([found, { lostFields }]) =>
  found.type !== 'travelItem' && found.deleted !== true && lostFields.length > 0;

const describeMended = ([found, { lostFields }]) => ({
  key: recordKeyOf(found),
  title: typeof found.name === 'string' ? found.name : translate('problems:unnamed'),
  fields: lostFields.map(labelOf).join(', '),
});

/**
 * Looks over a database's contents at launch. Gives the `records` and `conflicts` that are safe to
 * show, and the `repair` to store. Its `local.damage` is the report that she is shown:
 * - `isEmptied`: this device had a collection, and the database holds none;
 * - `lost`: of a file that was set aside, the unread records by type, or null if even that is unknown;
 * - `mended`: the records that lost values, each as `{ key, title, fields }`.
 */
export const findDamage = async ({ records, conflicts, local }, { device, keptId }) => {
  const malformed = records.filter(record => !isWellFormed(record));
  const mended = new Map(malformed.map(record => [record, mendRecord(record)]));
  const isSalvaged = !!local.damage?.isNew;
  const damage = {
    foundAt: device.now(),
    isEmptied: records.length === 0 && !!keptId && !isSalvaged,
    lost: isSalvaged ? local.damage.lost : undefined,
    mended: [...mended].filter(isNoticeable).map(describeMended),
  };
  const report = (isSalvaged || damage.isEmptied || damage.mended.length > 0) && {
    damage,
    hasPassword: local.hasPassword || (await hasKeptPassword(device)) || null,
    // Every cloud file is read again, for what went missing here.
    syncCursor: null,
    // A record that let go of a file is no proof, while another that names it may be missing.
    releasedFiles: [],
  };
  return {
    records:
      mended.size > 0 ? records.map(record => mended.get(record)?.record ?? record) : records,
    conflicts: conflicts.filter(isWellFormedConflict),
    repair: { records: [...mended.values()].map(({ record }) => record), local: report || {} },
  };
};
