import { FORMAT_1_KEYS } from '../formats/releasedFields';
import { describeCell, valueOfCell } from './cells';
import { baseOf, coversStamp, higherStamp, NEVER_WRITTEN, stampOfBase, WHOLE } from './stamps';

/**
 * The stamp of a cell that has none of its own. A value dates from its row, or else from the record's
 * base. A blank was never written, unless format 1 had the field and rewrote the whole record.
 */
export const impliedStamp = (record, name, value) => {
  const base = baseOf(record);
  const { fields, list, isOrder, rowName } = describeCell(record.type, name);
  if (value !== undefined || isOrder) {
    return (rowName && record.stamps?.[rowName]) || stampOfBase(base);
  }
  const isCovered = base[2] === WHOLE && FORMAT_1_KEYS.has((list ?? fields[0])?.key ?? name);
  return isCovered ? stampOfBase(base) : NEVER_WRITTEN;
};

/** The stamp of one cell of a record. A caller that has the cell's `value` at hand may pass it. */
export const stampOfCell = (record, name, value) =>
  record.stamps?.[name] ?? impliedStamp(record, name, value ?? valueOfCell(record, name));

/** The stamp of a cell and, if it is a row, those of its fields that have their own. */
const stampsWithin = (record, name) => [
  stampOfCell(record, name),
  ...Object.keys(record.stamps ?? {})
    .filter(other => name.includes('/') && other.startsWith(`${name}/`))
    .map(other => record.stamps[other]),
];

/** The highest stamp of a cell, which for a row counts its fields. */
export const highestStampIn = (record, name) => stampsWithin(record, name).reduce(higherStamp);

/** As `highestStampIn`, of the stamps that `seen` does not cover. Undefined if it covers them all. */
export const unseenStampIn = (record, name, seen) =>
  stampsWithin(record, name)
    .filter(stamp => !coversStamp(seen, stamp))
    .reduce(higherStamp, undefined);
