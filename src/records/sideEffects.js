import { cellsOf, changedCells, DELETED_CELL, stampOfCell } from './cells';
import { stampRecord } from './edits';
import { DEFAULT_STAMP, isWeak } from './stamps';

/**
 * Stamps a record that changes only because another did. A field that this clears keeps its stamp,
 * so the blank replaces the value that she was told of, and loses to any later edit elsewhere.
 */
export const stampSideEffect = (record, previous, stamp) => {
  const next = stampRecord(record, previous, stamp);
  const kept = changedCells(previous, record)
    .filter(name => name !== DELETED_CELL)
    .map(name => {
      const earlier = stampOfCell(previous, name, cellsOf(previous).get(name));
      // Under a weak stamp a blank would lose to the imported value.
      return [name, isWeak(earlier) ? DEFAULT_STAMP : earlier];
    });
  return kept.length > 0
    ? { ...next, stamps: { ...next.stamps, ...Object.fromEntries(kept) } }
    : next;
};
