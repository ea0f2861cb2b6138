import { compareAscending, isSameValue } from '../../utilities';
import {
  cellsOf,
  contentOfCells,
  DELETED_CELL,
  describeCell,
  impliedStamp,
  stampOfCell,
} from './cells';
import { conflictCopyOf, differsInSubstance } from './conflicts';
import { stampCells, stampRecord } from './edits';
import { fromBareTombstone, isBareTombstone } from '../formats/format1';
import { LABEL_TYPES } from '../types/label';
import {
  baseOf,
  compareStamps,
  coversAll,
  coversStamp,
  deletionStampOf,
  isPurged,
  isWeak,
  latestOfEach,
  latestStampOf,
  recordKeyOf,
  withoutContent,
} from './stamps';

const laterStamp = (a, b) => (!b || (a && compareStamps(a, b) >= 0) ? a : b);

/** The keys that say when and where a record was written, for two versions together. */
const joinHistories = (a, b) => {
  const [updatedAt, updatedBy] = laterStamp(latestStampOf(a), latestStampOf(b));
  const erased = latestOfEach(a.erased, b.erased);
  return {
    type: a.type,
    id: a.id,
    createdAt: Math.min(a.createdAt, b.createdAt),
    updatedAt,
    updatedBy,
    seen: latestOfEach(a.seen, b.seen),
    ...(erased && { erased }),
  };
};

/** Positive if `a` wins. Between two imported cells a value beats a blank, whatever their times. */
const compareCells = (a, b) =>
  (isWeak(a.stamp) && isWeak(b.stamp) && (a.value !== undefined) - (b.value !== undefined)) ||
  compareStamps(a.stamp, b.stamp);

/**
 * Breaks the tie between different values that have one stamp, in the same way on every device. Their
 * JSON is compared, which puts a blank first, and then an amount in the collection's own currency.
 */
const compareValues = (a, b) => compareAscending(JSON.stringify(b ?? ''), JSON.stringify(a ?? ''));

/** The later order wins, and rows that only the other side lists follow it. */
const mergeOrders = (mine, theirs, rowExists) => {
  const join = (first, second) =>
    [...new Set([...(first.value ?? []), ...(second.value ?? [])])].filter(rowExists);
  const [ifMine, ifTheirs] = [join(mine, theirs), join(theirs, mine)];
  const order = compareStamps(mine.stamp, theirs.stamp) || compareValues(ifMine, ifTheirs);
  return order >= 0 ? { ...mine, value: ifMine } : { ...theirs, value: ifTheirs };
};

/** Whether a cell's losing value needs a conflict copy, as the winning side had not seen it. */
const isLostUnseen = (name, winner, loser) => {
  if (isWeak(loser.stamp) && (!isWeak(winner.stamp) || loser.value === undefined)) return false;
  // Filling a field of an imported piece overwrites nothing if the real piece never had a value there.
  const wasNeverWritten = loser.value === undefined && isSameValue(loser.stamp, loser.base);
  if (wasNeverWritten && isWeak(winner.base) && name !== DELETED_CELL) return false;
  return !coversStamp(winner.seen, loser.stamp);
};

const cellReader = record => {
  const [cells, base] = [cellsOf(record), baseOf(record)];
  return {
    names: [...cells.keys(), ...Object.keys(record.stamps ?? {})],
    read: name => {
      const value = cells.get(name);
      return { value, stamp: stampOfCell(record, name, value), seen: record.seen, base };
    },
  };
};

/** The winner of each cell of two versions that both have content, and the copies of the losers. */
const mergeCells = (local, incoming, find) => {
  const { type } = local;
  const sides = [cellReader(local), cellReader(incoming)];
  const names = [...new Set(sides.flatMap(side => side.names))];
  const orders = names.filter(name => describeCell(type, name).isOrder);
  const winners = new Map();
  const conflicts = [];

  names.forEach(name => {
    if (orders.includes(name)) return;
    const [mine, theirs] = sides.map(side => side.read(name));
    const isAgreed = mine.stamp[0] === 0 || isSameValue(mine.value, theirs.value);
    const order =
      compareCells(mine, theirs) || (isAgreed ? 0 : compareValues(mine.value, theirs.value));
    const [winner, loser] = order >= 0 ? [mine, theirs] : [theirs, mine];
    winners.set(name, winner);
    if (!isLostUnseen(name, winner, loser)) return;
    if (differsInSubstance(type, name, winner.value, loser.value, find)) {
      conflicts.push(conflictCopyOf(local, name, loser.stamp, loser.value));
    }
  });
  orders.forEach(name => {
    const rowExists = id => winners.get(`${name}/${id}`)?.value !== undefined;
    winners.set(name, mergeOrders(...sides.map(side => side.read(name)), rowExists));
  });
  return { winners, conflicts };
};

/** A record of these cells, which stores only the stamps that its base does not imply. */
const recordOfCells = (history, base, cells) => {
  const values = new Map();
  const stamps = [];
  cells.forEach(({ value, stamp }, name) => {
    values.set(name, value);
    if (!isSameValue(stamp, impliedStamp(history.type, base, name, value))) {
      stamps.push([name, stamp]);
    }
  });
  return {
    ...history,
    ...contentOfCells(history.type, values),
    ...(!isSameValue(base, latestStampOf(history)) && { base }),
    ...(stamps.length > 0 && { stamps: Object.fromEntries(stamps) }),
  };
};

/** Merges a version that has content with an erased one, which can add only its deletion. */
const mergeWithErased = (history, withContent, deletionStamp) => {
  const { names, read } = cellReader(withContent);
  const cells = new Map(names.map(name => [name, read(name)]));
  if (deletionStamp && compareStamps(deletionStamp, read(DELETED_CELL).stamp) > 0) {
    cells.set(DELETED_CELL, { value: true, stamp: deletionStamp });
  }
  return recordOfCells(history, baseOf(withContent), cells);
};

const mergeVersions = (local, incoming, find) => {
  const history = joinHistories(local, incoming);
  const isErased = version => !!history.erased && coversAll(history.erased, version.seen);
  const [first, second] = [local, incoming].filter(version => !isErased(version));
  if (second) {
    const { winners, conflicts } = mergeCells(local, incoming, find);
    const base = laterStamp(baseOf(local), baseOf(incoming));
    return { record: recordOfCells(history, base, winners), conflicts };
  }
  const deletionStamp = [local, incoming].filter(isErased).map(deletionStampOf).reduce(laterStamp);
  const record = first
    ? mergeWithErased(history, first, deletionStamp)
    : withoutContent(history, history.erased, deletionStamp);
  return { record, conflicts: [] };
};

/** The usual case, which needs no look at the cells: `later` is `version` with more edits. */
const isContinuedBy = (version, later) =>
  later.updatedAt > version.updatedAt &&
  !later.erased &&
  !version.erased &&
  !isPurged(version) &&
  coversAll(later.seen, version.seen) &&
  isSameValue(baseOf(later), baseOf(version)) &&
  Object.entries(version.stamps ?? {}).every(
    ([name, stamp]) => later.stamps?.[name] && compareStamps(later.stamps[name], stamp) >= 0
  );

const addsNothingTo = (version, other) =>
  isBareTombstone(other)
    ? !version.erased && coversAll(other.seen, version.seen)
    : isContinuedBy(version, other);

/**
 * Merges two versions of a record, cell by cell, into `{ record, conflicts }`. The record is
 * `local` itself if nothing is new. `find(type, id)` looks up labels, as two with one name do
 * not conflict.
 */
export const mergeByCell = (local, incoming, find) => {
  if (isSameValue(local, incoming) || addsNothingTo(incoming, local)) {
    return { record: local, conflicts: [] };
  }
  if (addsNothingTo(local, incoming)) return { record: incoming, conflicts: [] };
  const { record, conflicts } = mergeVersions(
    fromBareTombstone(local, incoming),
    fromBareTombstone(incoming, local),
    find
  );
  return { record: isSameValue(record, local) ? local : record, conflicts };
};

/**
 * Decides what to store of well-formed records from another device or a backup, as a batch to
 * write. `findLocal(type, id)` gives the stored record, even a deleted one.
 */
export const reconcile = (incomingRecords, findLocal) => {
  const changed = new Map();
  const copies = new Map();
  const find = (type, id) => changed.get(recordKeyOf({ type, id })) ?? findLocal(type, id);
  const merge = incoming => {
    const local = find(incoming.type, incoming.id);
    const { record, conflicts } = local
      ? mergeByCell(local, incoming, find)
      : { record: incoming, conflicts: [] };
    if (record !== local) changed.set(recordKeyOf(record), record);
    conflicts.forEach(copy => copies.set(copy.id, copy));
  };
  // Labels go first, as pieces are compared by the names of theirs.
  incomingRecords.filter(({ type }) => LABEL_TYPES.includes(type)).forEach(merge);
  incomingRecords.filter(({ type }) => !LABEL_TYPES.includes(type)).forEach(merge);
  return { records: [...changed.values()], keptConflicts: [...copies.values()] };
};

/** A backup's version of a record that is live here, changed so that merging it deletes nothing. */
export const withoutDeletion = (saved, local) => {
  if (isPurged(saved)) return local;
  const { erased, ...rest } = saved;
  if (!saved.deleted) return rest;
  const stamps = { ...saved.stamps, [DELETED_CELL]: stampOfCell(local, DELETED_CELL) };
  return { ...rest, deleted: false, stamps };
};

/**
 * Undoes a deletion as an ordinary edit. If the record was erased here, its content comes from
 * `saved` and keeps those older stamps, so that newer work on another device is not overwritten.
 */
export const undeletedFrom = (saved, local, stamp) => {
  if (!isPurged(local)) {
    const { record } = mergeByCell(local, withoutDeletion(saved, local));
    return stampRecord({ ...record, deleted: false }, record, stamp);
  }
  const previous = { ...saved, ...joinHistories(saved, local), base: baseOf(saved) };
  return stampCells({ ...previous, deleted: false }, previous, [DELETED_CELL], stamp);
};

/** The rows, each as `{ field, row }`, that `saved` has and `current` lacks. */
export const removedRowsOf = (saved, current) => {
  const remaining = cellsOf(current);
  return [...cellsOf(saved)].flatMap(([name, row]) => {
    const { fields, isRow } = describeCell(saved.type, name);
    return isRow && !remaining.has(name) ? { field: fields[0], row } : [];
  });
};
