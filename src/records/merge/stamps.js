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

// A stamp is `[time, deviceId]`, and says that an edit wrote the cell. A third item marks any other.

/** An edit to a deleted record, or to something else, such as renaming a person whom it names. */
export const INDIRECT = 'indirect';
/** The value dates from the record's creation, or from a version of format 1. */
const FROM_BASE = 'base';
/** The value was imported. */
export const WEAK = 'weak';
/** On a `base` only: format 1 wrote the whole record at that time, its blank fields included. */
export const WHOLE = 'whole';

export const STAMP_MARKS = [INDIRECT, FROM_BASE, WEAK, WHOLE];

export const NEVER_WRITTEN = [0, ''];

export const isWeak = stamp => stamp[2] === WEAK;

export const isNeverWritten = stamp => stamp[0] === 0 && stamp[1] === '';

const RANK_BY_MARK = { [WEAK]: 1, [FROM_BASE]: 2, [WHOLE]: 2 };
const EDIT_RANK = 3;

const rankOf = stamp => (isNeverWritten(stamp) ? 0 : (RANK_BY_MARK[stamp[2]] ?? EDIT_RANK));

export const isEdit = stamp => rankOf(stamp) === EDIT_RANK;

export const compareTimes = (a, b) => a[0] - b[0] || compareAscending(a[1], b[1]);

/**
 * The one order that decides every cell; positive if `a` wins. An edit beats a base, which beats an
 * import, which beats a cell that was never written. Within a rank the later wins, but for imports.
 */
export const compareStamps = (a, b) =>
  rankOf(a) - rankOf(b) || (isWeak(a) ? compareTimes(b, a) : compareTimes(a, b));

/** The one of two stamps that wins. Either may be missing. */
export const higherStamp = (a, b) => (!b || (a && compareStamps(a, b) >= 0) ? a : b);

export const latestStampOf = record => [record.updatedAt, record.updatedBy];

/** When the cells that have no stamp of their own were written. It is left out until the first edit. */
export const baseOf = record => record.base ?? latestStampOf(record);

/** The stamp that a base gives to the cells that it covers. */
export const stampOfBase = base =>
  isWeak(base) || isNeverWritten(base) ? base : [base[0], base[1], FROM_BASE];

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
  if (record.stamps?.deleted) return record.stamps.deleted;
  return record.erased && isPurged(record) ? undefined : stampOfBase(baseOf(record));
};

/** When a record was deleted. Its `updatedAt` may be later, as renaming a person changes it too. */
export const deletedAtOf = record => deletionStampOf(record)?.[0];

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
