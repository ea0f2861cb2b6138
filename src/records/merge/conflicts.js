import { groupInto, isSameValue, memoizeByValue } from '../../utilities';
import { hasShapeOf, isId, isSameInFields } from '../fields/fieldKinds';
import {
  asUndeleted,
  FIELDS_BY_TYPE,
  hasSoundFiles,
  isStamp,
  isTimeByDevice,
  RECORD_TYPES,
} from '../types/recordTypes';
import {
  DELETED_CELL,
  describeCell,
  isBookkeepingCell,
  recordOfCell,
  valueOfCell,
  withCells,
} from './cells';
import { highestStampIn } from './cellStamps';
import { coversAll, coversStamp, isPurged, isWeak, recordKeyOf } from './stamps';

const versionIdOf = (record, [time, deviceId]) => `${recordKeyOf(record)}/${time}/${deviceId}`;

/**
 * A conflict copy: the value that lost a merge, as a `record` with that one cell. Its id is made from
 * the losing stamp, so every device gives it the same id, and merging a file twice adds no copy.
 */
export const conflictCopyOf = (record, cell, stamp, value) => ({
  id: `${versionIdOf(record, stamp)}/${cell}`,
  cell,
  stamp,
  record: recordOfCell(record, cell, value),
});

/** A copy of what a cell of this record holds now. */
export const copyOfCell = (record, cell) =>
  conflictCopyOf(record, cell, highestStampIn(record, cell), valueOfCell(record, cell));

/** Whether the copy holds a value from a spreadsheet, which lost to the real piece's or another sheet's. */
export const isImportedCopy = ({ stamp }) => isWeak(stamp);

/** Whether the copy says that its record was being edited while another device deleted it. */
export const isDeletionCopy = ({ cell, record }) => cell === DELETED_CELL && !record.deleted;

/** The keys of the records that may not be purged, as the user has a deletion copy to answer. */
export const keysAwaitingAnswer = conflicts =>
  new Set(conflicts.filter(isDeletionCopy).map(({ record }) => recordKeyOf(record)));

/** The records as they should become if the user chooses these copies. `find` gives stored records. */
export const withCopiesChosen = (copies, find) =>
  [...groupInto(copies, ({ record }) => recordKeyOf(record)).values()].flatMap(group => {
    const current = find(group[0].record.type, group[0].record.id);
    if (!current || isPurged(current)) return [];
    const written = group.map(({ cell, record }) => [cell, valueOfCell(record, cell)]);
    const chosen = withCells(current, written);
    return group.some(isDeletionCopy) ? asUndeleted(chosen) : chosen;
  });

/** Whether two values of a cell differ in a way that is worth showing to the user. */
export const differsInSubstance = (type, cell, a, b, find = () => undefined) => {
  const description = describeCell(type, cell);
  if (isBookkeepingCell(description) || isSameValue(a, b)) return false;
  const parts = description.isRow ? description.list.fields : description.fields;
  return !a || !b || !parts?.length || !isSameInFields(parts, a, b, { find });
};

const asOptional = field => ({ ...field, isRequired: false });

const optionalFieldsOf = memoizeByValue(type => FIELDS_BY_TYPE[type].map(asOptional));

const withOptionalPartsOf = memoizeByValue(type =>
  optionalFieldsOf(type).map(field => ({ ...field, fields: field.fields?.map(asOptional) }))
);

/** A copy of one field of a row lacks the row's required fields. */
const hasShapeOfCell = ({ cell, record }) =>
  describeCell(record.type, cell).rowName
    ? hasShapeOf(withOptionalPartsOf(record.type), record)
    : hasSoundFiles(record) && hasShapeOf(optionalFieldsOf(record.type), record);

export const isWellFormedConflict = conflict =>
  typeof conflict?.cell === 'string' &&
  isStamp(conflict.stamp) &&
  RECORD_TYPES.includes(conflict.record?.type) &&
  isId(conflict.record.id) &&
  conflict.id === `${versionIdOf(conflict.record, conflict.stamp)}/${conflict.cell}` &&
  (conflict.seen === undefined || isTimeByDevice(conflict.seen)) &&
  hasShapeOfCell(conflict) &&
  (conflict.cell === DELETED_CELL || !conflict.record.deleted);

/** Whether the version that a copy came from has been erased, so that the copy must go too. */
export const isErasedCopy = ({ stamp, seen = {} }, record) =>
  isPurged(record) ||
  (!!record.erased && coversStamp(record.erased, stamp) && coversAll(record.erased, seen));

/**
 * A copy is settled once the user has chosen or dismissed it. Format 1 noted that for a whole version
 * of a record and format 2 for a whole row, which settles the copy of each cell within.
 */
export const isSettled = ({ id, cell, record, stamp }, settledIds) => {
  const versionId = versionIdOf(record, stamp);
  const { rowName } = describeCell(record.type, cell);
  return (
    settledIds.has(id) ||
    settledIds.has(versionId) ||
    (!!rowName && settledIds.has(`${versionId}/${rowName}`))
  );
};

const hasValue = ({ record, cell }) => valueOfCell(record, cell) !== undefined;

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
