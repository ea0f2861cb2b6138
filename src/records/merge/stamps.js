import { compareAscending, DAY_MS, pickKeys } from '../../utilities';

export const TOMBSTONE_DAYS = 30;
export const TOMBSTONE_MS = TOMBSTONE_DAYS * DAY_MS;

const KEYS_OF_EVERY_RECORD = ['type', 'id', 'createdAt', 'updatedAt', 'updatedBy', 'seen'];

/** The keys of a record that are not its content. docs/database.md explains each. */
export const STAMP_KEYS = [...KEYS_OF_EVERY_RECORD, 'deleted', 'base', 'stamps', 'erased'];

const IS_STAMP_KEY = new Set(STAMP_KEYS);

export const recordKeyOf = ({ type, id }) => `${type}/${id}`;

export const contentKeysOf = record =>
  Object.keys(record).filter(key => !IS_STAMP_KEY.has(key) && record[key] !== undefined);

/** A stamp is `[time, deviceId]`. An import's is weak, and has this mark as a third item. */
export const WEAK = 'weak';

export const DEFAULT_STAMP = [0, ''];

export const isWeak = stamp => stamp[2] === WEAK;

/** Positive if `a` wins. Ordinary stamps beat weak ones, and of two weak ones the earlier wins. */
export const compareStamps = (a, b) => {
  if (isWeak(a) !== isWeak(b)) return isWeak(a) ? -1 : 1;
  const order = a[0] - b[0] || compareAscending(a[1], b[1]);
  return isWeak(a) ? -order : order;
};

export const latestStampOf = record => [record.updatedAt, record.updatedBy];

/** The stamp of the cells that have none of their own. It is left out until the first edit. */
export const baseOf = record => record.base ?? latestStampOf(record);

/** `seen` and `erased` map each device to a time, and cover that device's stamps up to it. */
export const coversStamp = (times, [time, deviceId]) => time <= (times[deviceId] ?? 0);

export const coversAll = (times, others) =>
  Object.entries(others).every(([deviceId, time]) => coversStamp(times, [time, deviceId]));

export const latestOfEach = (times, others) => {
  if (!times || !others) return times ?? others;
  const later = Object.entries(others).filter(([id, time]) => !coversStamp(times, [time, id]));
  return { ...times, ...Object.fromEntries(later) };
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

export const isPurged = record => record.deleted && contentKeysOf(record).length === 0;

/** An erased record keeps its id and stamps, so that merging an old file does not add it again. */
export const withoutContent = (record, erased, deletionStamp) => ({
  ...pickKeys(record, KEYS_OF_EVERY_RECORD),
  deleted: true,
  erased,
  ...(deletionStamp && { stamps: { deleted: deletionStamp } }),
});

/** The stamp of a record's deletion. A record whose creation was undone has none. */
export const deletionStampOf = record => {
  if (!record.deleted) return undefined;
  return record.stamps?.deleted ?? (record.erased && isPurged(record) ? undefined : baseOf(record));
};

/** Whether a record is gone because its creation was undone. */
export const isUndone = record => record.deleted && !deletionStampOf(record);

/** Erases the versions that `times` covers. A record with a later edit in it keeps its content. */
export const erasedUpTo = (record, times) => {
  const erased = latestOfEach(record.erased, times);
  return coversAll(erased, record.seen)
    ? withoutContent(record, erased, deletionStampOf(record))
    : { ...record, erased };
};

export const asPurged = record => erasedUpTo(record, record.seen);
