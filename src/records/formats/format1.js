import { cellsOf, changedCells, DELETED_CELL } from '../merge/cells';
import { conflictCopyOf, differsInSubstance } from '../merge/conflicts';
import { isWellFormed } from '../types/recordTypes';
import { coversAll, isPurged, latestStampOf, recordKeyOf, withoutContent } from '../merge/stamps';

// A record of format 1 is a valid record of format 2 with no cell stamped. This is what differs.

/** Format 1 left the same tombstone after a purge as after an undone import. */
export const isBareTombstone = record => !record.erased && isPurged(record);

/** It counts as a deletion only against a version that one of its own writers had a part in. */
export const fromBareTombstone = (record, other) => {
  if (!isBareTombstone(record)) return record;
  const isMergedAlready = !!other.erased && coversAll(other.erased, record.seen);
  const sharesWriter = Object.keys(record.seen).some(deviceId => deviceId in other.seen);
  const isDeletion = sharesWriter && !isMergedAlready;
  return withoutContent(record, record.seen, isDeletion ? latestStampOf(record) : undefined);
};

/** Undo could leave a tick on a travel item's bare tombstone, which made it malformed. */
export const mendFormat1Record = record => {
  if (record?.type !== 'travelItem' || !record.deleted || record.jewelryId) return record;
  const { packed, addedAt, ...tombstone } = record;
  return tombstone;
};

const copiesOfCells = (loser, winner, find) => {
  const [lost, kept] = [cellsOf(loser), cellsOf(winner)];
  // A delete says nothing about fields, and its tombstone may no longer have any.
  const names = loser.deleted ? [DELETED_CELL] : changedCells(winner, loser);
  return names
    .filter(name => differsInSubstance(loser.type, name, lost.get(name), kept.get(name), find))
    .map(name => conflictCopyOf(loser, name, latestStampOf(loser), lost.get(name)));
};

/**
 * Turns the `records` of a database, backup or cloud file of format 1, and the whole records that
 * it kept as `conflicts`, into those of format 2. Malformed records are passed on, to be reported.
 */
export const upgradeFormat1 = ({ records: found, conflicts: losers }) => {
  const records = found.map(mendFormat1Record);
  if (losers.length === 0) return { records, conflicts: [] };
  const byKey = new Map(records.filter(Boolean).map(record => [recordKeyOf(record), record]));
  const find = (type, id) => byKey.get(recordKeyOf({ type, id }));
  const conflicts = losers.filter(isWellFormed).flatMap(loser => {
    const winner = find(loser.type, loser.id);
    return isWellFormed(winner) && !isPurged(winner) ? copiesOfCells(loser, winner, find) : [];
  });
  return { records, conflicts };
};
