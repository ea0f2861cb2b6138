import { coversAll, deletionStampOf, isPurged, withoutContent } from '../merge/stamps';

/** Format 1 left the same tombstone after a purge as after an undone import. */
export const isBareTombstone = record => !record.erased && isPurged(record);

/**
 * Gives a tombstone of format 1 the shape that a merge with `other` needs. It counts as a deletion
 * only if a device that wrote it also wrote `other`. Otherwise it is taken for an undone import,
 * which must not delete the piece that another device imported by itself.
 */
export const fromBareTombstone = (record, other) => {
  if (!isBareTombstone(record)) return record;
  const isMergedAlready = !!other.erased && coversAll(other.erased, record.seen);
  const sharesWriter = Object.keys(record.seen).some(deviceId => deviceId in other.seen);
  const isDeletion = sharesWriter && !isMergedAlready;
  return withoutContent(record, record.seen, isDeletion ? deletionStampOf(record) : undefined);
};
