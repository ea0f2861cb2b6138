import { cellNameOf } from '../fields/fieldKinds';
import { changedCells, DELETED_CELL, describeCell, partsOfRow, valueOfCell } from './cells';
import { stampOfCell } from './cellStamps';
import { importedCellsRemovedBy, listsWithContentIds } from './importedRows';
import { baseOf, deletionStampOf, INDIRECT, isPurged, WEAK } from './stamps';

/** Copying all but a few keys is slow, so it is done only for a record that has them. */
const withoutCellStamps = ({ base, stamps, erased, ...content }) => content;

/** A new copy of a record, stamped later than its previous version even if the clock was set back. */
const withLatestStamp = (record, previous, { now, deviceId }) => {
  const updatedAt = previous ? Math.max(now, previous.updatedAt + 1) : now;
  const hasCellStamps = record.base || record.stamps || record.erased;
  // Assigning is several times faster than spreading into a literal, which an import does per piece.
  // eslint-disable-next-line prefer-object-spread
  const next = hasCellStamps ? withoutCellStamps(record) : Object.assign({}, record);
  next.createdAt = previous?.createdAt ?? record.createdAt ?? now;
  next.updatedAt = updatedAt;
  next.updatedBy = deviceId;
  next.seen = previous ? { ...previous.seen } : {};
  next.seen[deviceId] = updatedAt;
  next.deleted = record.deleted === true;
  if (previous?.erased) next.erased = previous.erased;
  return next;
};

/** Marks these cells of `record` as written on this device. `stamp` is `{ now, deviceId }`. */
export const stampCells = (record, previous, names, stamp) => {
  const next = withLatestStamp(record, previous, stamp);
  // An edit that leaves a record in Recently deleted, such as an Undo, does not contest its deletion.
  const isIndirect = stamp.isIndirect || (previous.deleted && next.deleted);
  const written = [next.updatedAt, next.updatedBy, ...(isIndirect ? [INDIRECT] : [])];
  const stamps = { ...previous.stamps };
  // A row's own stamp covers its fields, so adding or removing a row drops their earlier stamps.
  const rewritten = new Set(names);
  Object.keys(stamps).forEach(name => {
    if (rewritten.has(describeCell(record.type, name).rowName)) delete stamps[name];
  });
  names.forEach(name => {
    stamps[name] = written;
  });
  return Object.assign(next, { base: baseOf(previous), stamps });
};

const stampCreation = (record, previous, stamp) => {
  const next = withLatestStamp(record, previous, stamp);
  // A base loses to any deletion, so a record that is made again needs an edit to be live.
  if (previous && deletionStampOf(previous)) {
    next.stamps = { [DELETED_CELL]: [next.updatedAt, next.updatedBy] };
  }
  if (!stamp.isImport) return next;
  next.base = [next.updatedAt, next.updatedBy, WEAK];
  return Object.assign(next, listsWithContentIds(next));
};

/**
 * What else is stamped when a removed row is added again: its list's order and its blank fields.
 * Otherwise a device that still has the old row would give it back its old place and values.
 */
const cellsOfReturningRows = (record, previous, names) =>
  names.flatMap(name => {
    const { list, isRow } = describeCell(record.type, name);
    const row = isRow && previous.stamps?.[name] && valueOfCell(record, name);
    if (!row) return [];
    const parts = partsOfRow(list, row);
    const blanks = (list.fields ?? []).map(cellNameOf).filter(part => !parts.has(part));
    return [list.key, ...blanks.map(part => `${name}/${part}`)];
  });

export const isCreation = previous => !previous || isPurged(previous);

/**
 * Marks a change made on this device, from the record as it should become and as it is stored.
 * Gives `previous` itself if nothing differs. With `stamp.isImport`, a new record gets a weak
 * stamp, which loses to every ordinary one. With `stamp.isIndirect`, the edit is marked as such.
 */
export const stampRecord = (record, previous, stamp) => {
  if (isCreation(previous)) {
    return previous && record.deleted ? previous : stampCreation(record, previous, stamp);
  }
  const names = changedCells(previous, record);
  if (names.length === 0) return previous;
  const written = names.concat(cellsOfReturningRows(record, previous, names));
  const next = stampCells(record, previous, written, stamp);
  importedCellsRemovedBy(record, previous)
    .filter(name => !names.includes(name))
    .forEach(name => {
      next.stamps[name] = [next.updatedAt, next.updatedBy, INDIRECT];
    });
  return next;
};

/**
 * Stamps a record that changes only because another did, such as a piece whose location is deleted.
 * A label that this clears keeps its old stamp, so the blank replaces that one value on every device,
 * and loses to any newer value.
 */
export const stampSideEffect = (record, previous, stamp) => {
  const next = stampRecord(record, previous, { ...stamp, isIndirect: true });
  const kept = changedCells(previous, record)
    .filter(name => describeCell(record.type, name).fields[0]?.labelType)
    .map(name => [name, stampOfCell(previous, name)]);
  return kept.length > 0
    ? { ...next, stamps: { ...next.stamps, ...Object.fromEntries(kept) } }
    : next;
};
