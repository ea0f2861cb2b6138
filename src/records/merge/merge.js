import { isSameValue } from '../../utilities';
import { fromBareTombstone, isBareTombstone } from '../formats/format1';
import { LABEL_TYPES } from '../types/label';
import { isKeptWhenDeleted } from '../types/recordTypes';
import { changedCells, DELETED_CELL, describeCell, isBookkeepingCell } from './cells';
import { stampOfCell } from './cellStamps';
import { conflictCopyOf } from './conflicts';
import { withRowsPaired } from './importedRows';
import { mergeCells, recordOfCells } from './mergeCells';
import {
  baseOf,
  compareStamps,
  compareTimes,
  coversAll,
  coversStamp,
  deletionStampOf,
  higherStamp,
  isPurged,
  isWeak,
  latestOfEach,
  latestStampOf,
  recordKeyOf,
  stampOfBase,
  WHOLE,
  withoutContent,
} from './stamps';

/** The keys that say when and where a record was written, for two versions together. */
export const joinHistories = (a, b) => {
  const latest = compareTimes(latestStampOf(a), latestStampOf(b)) >= 0 ? a : b;
  const erased = latestOfEach(a.erased, b.erased);
  return {
    type: a.type,
    id: a.id,
    createdAt: Math.min(a.createdAt, b.createdAt),
    updatedAt: latest.updatedAt,
    updatedBy: latest.updatedBy,
    seen: latestOfEach(a.seen, b.seen),
    ...(erased && { erased }),
  };
};

/** A base that covers blanks is kept before any other, as a blank has no stamp of its own to keep. */
const joinBases = (a, b) => {
  const order =
    (a[2] === WHOLE) - (b[2] === WHOLE) || compareStamps(stampOfBase(a), stampOfBase(b));
  return order >= 0 ? a : b;
};

/** The highest stamp of what the user wrote directly in a version, and `seen` does not cover. */
const unseenEditIn = (version, seen) => {
  const edits = Object.entries(version.stamps ?? {})
    .filter(([name, stamp]) => !stamp[2] && !isBookkeepingCell(describeCell(version.type, name)))
    .map(([, stamp]) => stamp);
  return [...edits, stampOfBase(baseOf(version))]
    .filter(stamp => !isWeak(stamp) && !coversStamp(seen, stamp))
    .reduce(higherStamp, undefined);
};

/** The losing cell of a live version that was edited while the other device deleted the record. */
const lossByDeletion = versions => {
  const version = versions.find(each => !each.deleted);
  const deleted = versions.find(deletionStampOf);
  const stamp = version && deleted && unseenEditIn(version, deleted.seen);
  return stamp && { stamp, version };
};

/**
 * The same, of a deleted version that outlives an erasure which is news to it. The copy that it had may have gone with
 * another device's edit, which the erasure did cover.
 */
const lossByErasure = (version, erased) => {
  const deletionStamp = deletionStampOf(version);
  const isKnownDeletion = !!deletionStamp && coversStamp(erased, deletionStamp);
  const isNews = !isSameValue(version.erased, erased);
  const stamp = isNews && isKnownDeletion && unseenEditIn(version, erased);
  return stamp && { stamp, version };
};

/** Merges a version that has content with an erased one, which can add only its deletion. */
const mergeWithErased = (history, version, deletionStamp) => {
  const cells = mergeCells([version, version], {});
  if (deletionStamp && compareStamps(deletionStamp, stampOfCell(version, DELETED_CELL)) > 0) {
    cells.set(DELETED_CELL, { value: true, stamp: deletionStamp });
  }
  return recordOfCells(history, baseOf(version), cells);
};

const mergeVersions = (local, incoming, find) => {
  const history = joinHistories(local, incoming);
  const isErased = version => !!history.erased && coversAll(history.erased, version.seen);
  const versions = [local, incoming];
  const [first, second] = versions.filter(version => !isErased(version));
  const deletionStamp = versions.filter(isErased).map(deletionStampOf).reduce(higherStamp, null);
  if (!first) {
    return { record: withoutContent(history, history.erased, deletionStamp), conflicts: [] };
  }

  const losses = new Map();
  const paired = () => [withRowsPaired(local, incoming), withRowsPaired(incoming, local)];
  const record = second
    ? recordOfCells(
        history,
        joinBases(baseOf(local), baseOf(incoming)),
        mergeCells(paired(), { find, onLoss: (name, cell) => losses.set(name, cell) })
      )
    : mergeWithErased(history, first, deletionStamp);
  const loss =
    record.deleted &&
    isKeptWhenDeleted(record.type) &&
    (lossByDeletion(versions) || (!second && lossByErasure(first, history.erased)));
  if (loss && !isErased(loss.version)) losses.set(DELETED_CELL, loss);

  const conflicts = [...losses].map(([name, { stamp, value, version }]) => ({
    ...conflictCopyOf(record, name, stamp, value),
    // This value has outlived an erasure within its version, so it goes only when that version does.
    ...(history.erased && coversStamp(history.erased, stamp) && { seen: version.seen }),
  }));
  return { record, conflicts };
};

/** The usual case, which needs a look at only the cells that differ: `later` has more edits. */
const isContinuedBy = (version, later) =>
  later.updatedAt > version.updatedAt &&
  !later.erased &&
  !version.erased &&
  !isPurged(version) &&
  coversAll(later.seen, version.seen) &&
  isSameValue(baseOf(later), baseOf(version)) &&
  Object.entries(version.stamps ?? {}).every(
    ([name, stamp]) => later.stamps?.[name] && compareStamps(later.stamps[name], stamp) >= 0
  ) &&
  changedCells(version, later).every(
    name => compareStamps(stampOfCell(later, name), stampOfCell(version, name)) > 0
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
