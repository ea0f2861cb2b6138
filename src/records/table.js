import { groupInto } from '../utilities';
import { recordKeyOf } from './merge/stamps';

/**
 * A table is the records of one type, tombstones included. No row is ever removed or moved, so a new
 * version of a table can share `positions` with the old one, and a save need not copy that map.
 */
export const EMPTY_TABLE = { rows: [], positions: new Map() };

export const findInTable = (table, id) => {
  const position = table.positions.get(id);
  return position === undefined ? undefined : table.rows[position];
};

// For each version of a table's rows, the version before it and the positions at which they differ.
const lastChanges = new WeakMap();

/** The positions that were written, if `rows` is the version straight after `earlierRows`. */
export const positionsWrittenSince = (earlierRows, rows) => lastChanges.get(rows)?.get(earlierRows);

export const putInTable = (table, records) => {
  const rows = table.rows.slice();
  const isLatest = rows.length > 0 && table.positions.size === rows.length;
  const positions = isLatest ? table.positions : new Map(rows.map(({ id }, at) => [id, at]));
  const written = records.map(record => {
    const position = positions.get(record.id) ?? rows.length;
    if (position === rows.length) positions.set(record.id, position);
    rows[position] = record;
    return position;
  });
  lastChanges.set(rows, new WeakMap([[table.rows, written]]));
  return { rows, positions };
};

/** `tables` holds a table for each type. */
export const putInTables = (tables, records) => {
  const next = { ...tables };
  groupInto(records, record => record.type).forEach((group, type) => {
    next[type] = putInTable(tables[type], group);
  });
  return next;
};

/** Gives `find(type, id)` over these tables, as they will be once `records` are stored. */
export const finderOf = (tables, records = []) => {
  const byKey = new Map(records.map(record => [recordKeyOf(record), record]));
  return (type, id) => byKey.get(recordKeyOf({ type, id })) ?? findInTable(tables[type], id);
};
