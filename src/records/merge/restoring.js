import { cellsOf, DELETED_CELL, describeCell } from './cells';
import { stampOfCell } from './cellStamps';
import { stampCells, stampRecord } from './edits';
import { withRowsPaired } from './importedRows';
import { joinHistories, mergeByCell } from './merge';
import { baseOf, isPurged } from './stamps';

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
  // An imported row that has become one of the real rows is not missing.
  const paired = cellsOf(withRowsPaired(saved, { ...current, seen: {} }));
  return [...cellsOf(saved)].flatMap(([name, row]) => {
    const { list, isRow } = describeCell(saved.type, name);
    return isRow && paired.has(name) && !remaining.has(name) ? { field: list, row } : [];
  });
};
