import { isSameValue, memoizeByValue } from '../../utilities';
import {
  cellsOf,
  contentOfCells,
  DELETED_CELL,
  describeCell,
  stampOfCell,
  withCells,
} from './cells';
import { hasShapeOf, isId, isSameInFields } from '../fields/fieldKinds';
import { FIELDS_BY_TYPE, hasSoundFiles, isStamp, RECORD_TYPES } from '../types/recordTypes';
import { coversStamp, isPurged, recordKeyOf } from './stamps';

const versionIdOf = (record, [time, deviceId]) => `${recordKeyOf(record)}/${time}/${deviceId}`;

/**
 * A conflict copy: the value that lost a merge, as a `record` with that one cell. Its id is made from
 * the losing stamp, so every device gives it the same id, and merging a file twice adds no copy.
 */
export const conflictCopyOf = ({ type, id }, cell, stamp, value) => ({
  id: `${versionIdOf({ type, id }, stamp)}/${cell}`,
  cell,
  stamp,
  record: { type, id, ...contentOfCells(type, new Map([[cell, value]])) },
});

/** A copy of what a cell of this record holds now. */
export const copyOfCell = (record, cell) => {
  const value = cellsOf(record).get(cell);
  return conflictCopyOf(record, cell, stampOfCell(record, cell, value), value);
};

/** The record as it should become if the user chooses the copy. */
export const withConflictCopy = (record, { cell, record: copy }) =>
  withCells(record, [[cell, cellsOf(copy).get(cell)]]);

/** Whether two values of a cell differ in a way that is worth showing to the user. */
export const differsInSubstance = (type, cell, a, b, find = () => undefined) => {
  const { fields, isRow, isOrder } = describeCell(type, cell);
  if (isOrder || fields[0]?.isBookkeeping || isSameValue(a, b)) return false;
  const parts = isRow ? fields[0].fields : fields;
  return !a || !b || !parts?.length || !isSameInFields(parts, a, b, { find });
};

const optionalFieldsOf = memoizeByValue(type =>
  FIELDS_BY_TYPE[type].map(field => ({ ...field, isRequired: false }))
);

export const isWellFormedConflict = conflict =>
  typeof conflict?.cell === 'string' &&
  isStamp(conflict.stamp) &&
  RECORD_TYPES.includes(conflict.record?.type) &&
  isId(conflict.record.id) &&
  conflict.id === `${versionIdOf(conflict.record, conflict.stamp)}/${conflict.cell}` &&
  hasSoundFiles(conflict.record) &&
  hasShapeOf(optionalFieldsOf(conflict.record.type), conflict.record) &&
  (conflict.cell === DELETED_CELL || !conflict.record.deleted);

/** Whether the version that a copy came from has been erased, so that the copy must go too. */
export const isErasedCopy = (conflict, record) =>
  isPurged(record) || (!!record.erased && coversStamp(record.erased, conflict.stamp));

/**
 * A copy is settled once the user has chosen or dismissed it. Format 1 noted that for a whole version
 * of a record, which settles the copy of each of its cells.
 */
export const isSettled = (conflict, settledIds) =>
  settledIds.has(conflict.id) || settledIds.has(versionIdOf(conflict.record, conflict.stamp));

const hasValue = ({ record, cell }) => cellsOf(record).has(cell);

/** The copies worth storing: not stored, settled or erased yet, and of a record that is stored. */
export const newConflicts = (copies, { conflicts, settledIds, find }) => {
  if (copies.length === 0) return copies;
  const [stored, settled] = [new Map(conflicts.map(copy => [copy.id, copy])), new Set(settledIds)];
  // Deleting a label blanks a piece's field without a new stamp, so a copy of the blank and a copy of
  // the label can have one id. The one with the label is kept.
  const isStored = copy =>
    stored.has(copy.id) && (hasValue(stored.get(copy.id)) || !hasValue(copy));
  return copies.filter(copy => {
    const record = find(copy.record.type, copy.record.id);
    return record && !isStored(copy) && !isSettled(copy, settled) && !isErasedCopy(copy, record);
  });
};
