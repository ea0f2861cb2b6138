import { isPurged, reconcile, recordKeyOf, stampRecord } from '../../records';
import { isSameValue } from '../../utilities';

/** What she may want back. A deleted label or travel item was tidying, not a loss. */
export const REVIVABLE_TYPES = ['jewelry', 'look', 'wishItem'];

/**
 * Undoes a deletion with a fresh stamp, so that sync keeps it. A tombstone that still has its
 * content may hold newer work than the backup does.
 */
const revive = (saved, tombstone, stamp) => {
  if (!isPurged(tombstone)) return stampRecord({ ...tombstone, deleted: false }, tombstone, stamp);
  const seen = { ...tombstone.seen };
  Object.entries(saved.seen).forEach(([deviceId, at]) => {
    seen[deviceId] = Math.max(at, seen[deviceId] ?? 0);
  });
  return stampRecord(saved, { ...tombstone, seen }, stamp);
};

/**
 * What restoring `backup` would store, as `batch`, and the records `deletedSince` it was made.
 * It is sync's rule, except that a deletion in the backup never touches a record that is here.
 * `here` is `{ records, find(type, id), conflicts, stamp }`; `bringBack` lists record types.
 */
export const planRestore = (backup, here, bringBack = []) => {
  const localOf = ({ type, id }) => here.find(type, id);
  const hasPieces = here.records.some(({ type }) => type === 'jewelry');
  // A new profile's built-in categories and currency are not her work, so the backup's replace them.
  const isUnusedDefault = saved => !hasPieces && localOf(saved)?.updatedAt === 0;
  const replacedDefaults = backup.records.filter(
    saved => isUnusedDefault(saved) && !isSameValue(saved, localOf(saved))
  );
  const offered = backup.records.filter(
    saved => !isUnusedDefault(saved) && !(saved.deleted && localOf(saved))
  );

  const deletedSince = offered.filter(
    saved =>
      REVIVABLE_TYPES.includes(saved.type) &&
      localOf(saved)?.deleted &&
      reconcile([saved], here.find).records.length === 0
  );
  const revived = new Map(
    deletedSince
      .filter(({ type }) => bringBack.includes(type))
      .map(saved => [recordKeyOf(saved), revive(saved, localOf(saved), here.stamp)])
  );
  const merged = reconcile(
    offered,
    (type, id) => revived.get(recordKeyOf({ type, id })) ?? here.find(type, id)
  );

  const copies = new Map(
    [...backup.conflicts, ...merged.keptConflicts].map(copy => [copy.id, copy])
  );
  here.conflicts.forEach(({ id }) => copies.delete(id));
  return {
    batch: {
      records: [...replacedDefaults, ...merged.records, ...revived.values()],
      keptConflicts: [...copies.values()],
    },
    deletedSince,
  };
};

export const isEmptyBatch = batch => batch.records.length + batch.keptConflicts.length === 0;
