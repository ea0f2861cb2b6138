import { DAY_MS, pickKeys } from '../utilities';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;

/** What every record has, whatever its type. */
export const STAMP_KEYS = ['type', 'id', 'createdAt', 'updatedAt', 'updatedBy', 'seen', 'deleted'];

/** Marks a change made on this device. The stamp always moves forward, whatever the clock does. */
export const stampRecord = (record, previous, { now, deviceId }) => {
  const updatedAt = previous ? Math.max(now, previous.updatedAt + 1) : now;
  return {
    ...record,
    createdAt: previous?.createdAt ?? record.createdAt ?? now,
    updatedAt,
    updatedBy: deviceId,
    seen: { ...previous?.seen, [deviceId]: updatedAt },
    deleted: record.deleted === true,
  };
};

/** A default is stamped 0, so that a new phone never beats real data. */
export const asDefault = record => ({
  ...record,
  createdAt: 0,
  updatedAt: 0,
  updatedBy: '',
  seen: {},
  deleted: false,
});

export const asDeleted = record => ({ ...record, deleted: true });

/** A tombstone without its content. Its id and stamps stay, so that no old copy can bring it back. */
export const asPurged = record => ({ ...pickKeys(record, STAMP_KEYS), deleted: true });

export const contentKeysOf = record =>
  Object.keys(record).filter(key => !STAMP_KEYS.includes(key) && record[key] !== undefined);

export const isPurged = record => record.deleted && contentKeysOf(record).length === 0;
