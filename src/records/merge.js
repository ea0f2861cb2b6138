import { isSameValue } from '../utilities';
import { contentKeysOf } from './stamps';

export const recordKeyOf = ({ type, id }) => `${type}/${id}`;

const isSameVersion = (a, b) => a.updatedAt === b.updatedAt && a.updatedBy === b.updatedBy;

const outranks = (a, b) =>
  a.updatedAt === b.updatedAt
    ? a.updatedAt > 0 && a.updatedBy > b.updatedBy
    : a.updatedAt > b.updatedAt;

const hasSeen = (winner, loser) =>
  loser.updatedAt === 0 || winner.seen[loser.updatedBy] >= loser.updatedAt;

/** The fields in which two versions differ. When a piece joined the travel list is not her doing. */
export const differingKeys = (a, b) =>
  [...new Set([...contentKeysOf(a), ...contentKeysOf(b)])].filter(
    key => key !== 'addedAt' && !isSameValue(a[key], b[key])
  );

const saysTheSame = (a, b) =>
  a.deleted === b.deleted && (a.deleted || differingKeys(a, b).length === 0);

/** Every device gives the same version the same id, so a replay adds nothing. */
export const conflictCopyOf = record => ({
  id: `${recordKeyOf(record)}/${record.updatedAt}/${record.updatedBy}`,
  record,
});

/**
 * Decides what to store of well-formed records from another device or a backup, as a batch for
 * `storeBatch`. `findLocal(type, id)` gives the stored record, even a deleted one.
 *
 * The last writer wins. A loser that the winner had not seen becomes a conflict copy, whichever
 * side it is on and whoever wrote it: its device may since have been lost, reset or given a new id.
 * The same version is never stored twice, so a purge neither spreads early nor is undone.
 */
export const reconcile = (incomingRecords, findLocal) => {
  const winners = new Map();
  const copies = new Map();
  incomingRecords.forEach(incoming => {
    const key = recordKeyOf(incoming);
    const local = winners.get(key) ?? findLocal(incoming.type, incoming.id);
    if (!local || outranks(incoming, local)) winners.set(key, incoming);
    if (!local || isSameVersion(incoming, local)) return;

    const [winner, loser] = outranks(incoming, local) ? [incoming, local] : [local, incoming];
    if (hasSeen(winner, loser) || saysTheSame(winner, loser)) return;
    const copy = conflictCopyOf(loser);
    copies.set(copy.id, copy);
  });
  return { records: [...winners.values()], keptConflicts: [...copies.values()] };
};
