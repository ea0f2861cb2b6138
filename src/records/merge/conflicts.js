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
 * The value that one cell lost, as a `record` that holds that cell alone. Every device gives the
 * same loss the same id, so a replay adds nothing.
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

/** The record as it should become if she chooses the copy. */
export const withConflictCopy = (record, { cell, record: copy }) =>
  withCells(record, [[cell, cellsOf(copy).get(cell)]]);

/** Whether two values of a cell differ in a way that she would want to hear of. */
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

/** A copy goes when the version that it came from is erased. */
export const isErasedCopy = (conflict, record) =>
  isPurged(record) || (!!record.erased && coversStamp(record.erased, conflict.stamp));

/** Format 1 settled whole versions, and so each of their cells. */
export const isSettled = (conflict, settledIds) =>
  settledIds.has(conflict.id) || settledIds.has(versionIdOf(conflict.record, conflict.stamp));

const holdsValue = ({ record, cell }) => cellsOf(record).has(cell);

/** Of these copies, those that she has neither been shown nor settled, and whose record is here. */
export const newConflicts = (copies, { conflicts, settledIds, find }) => {
  if (copies.length === 0) return copies;
  const [shown, settled] = [new Map(conflicts.map(copy => [copy.id, copy])), new Set(settledIds)];
  // A cleared label has the stamp of its value, so two devices' copies may share an id.
  const isShown = copy =>
    shown.has(copy.id) && (holdsValue(shown.get(copy.id)) || !holdsValue(copy));
  return copies.filter(copy => {
    const record = find(copy.record.type, copy.record.id);
    return record && !isShown(copy) && !isSettled(copy, settled) && !isErasedCopy(copy, record);
  });
};
