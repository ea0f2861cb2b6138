import { isSameValue, memoizeByObject } from '../../utilities';
import { cellNameOf, FIELD_KINDS, storedKeysOf } from '../fields/fieldKinds';
import { hashOfText } from '../formats/hashOfText';
import { FIELDS_BY_TYPE } from '../types/recordTypes';
import { contentKeysOf } from './stamps';

// A record is merged as a set of cells, each with its own stamp. A cell is one of:
// - a field, or the fields that share a `cell` name. Its value is an object of their keys;
// - whether a list has a row, named like `stays/<row key>`. Its value is the whole row;
// - one field of a row, named like `stays/<row key>/cost`;
// - a list's order, named after the list. Its value is the keys of the rows;
// - `deleted`, whose value is true.
// A blank field, a removed row and a live record's `deleted` are cells with no value.

export const DELETED_CELL = 'deleted';

const NO_FIELDS = [];

const layoutOf = memoizeByObject(fields => {
  const byName = new Map();
  const byKey = new Map();
  fields.forEach(field => {
    const name = cellNameOf(field);
    const list = FIELD_KINDS[field.kind].isList ? field : undefined;
    const part = byName.get(name) ?? { name, fields: [], list, isOrder: !!list };
    part.fields.push(field);
    byName.set(name, part);
    storedKeysOf(field).forEach(key => byKey.set(key, part));
  });
  return { byName, byKey };
});

/**
 * Gives the `fields` that a cell stores, which are none for a cell that only a newer app knows. A
 * cell of a `list` is its order (`isOrder`), a row (`isRow`), or the `part` of the row at `rowName`.
 */
export const describeCell = (type, name) => {
  const { byName } = layoutOf(FIELDS_BY_TYPE[type]);
  if (byName.has(name)) return byName.get(name);
  const [first, rowKey, part] = name.split('/');
  const { fields = NO_FIELDS, list } = byName.get(first) ?? {};
  if (!list) return { fields };
  if (part === undefined) return { fields, list, isRow: true };
  const partFields = layoutOf(list.fields ?? NO_FIELDS).byName.get(part)?.fields ?? NO_FIELDS;
  return { fields: partFields, list, rowKey, rowName: `${first}/${rowKey}`, part };
};

/** Whether the app keeps this cell for itself, so that the user is never asked about it. */
export const isBookkeepingCell = ({ fields, list, isOrder }) =>
  !!(isOrder || list?.isBookkeeping || fields[0]?.isBookkeeping);

const positionalId = index => `#${index}`;

/** A cell's name outlives its value, so it holds a hash in place of anything that the user typed. */
const keyOfRow = (list, row) => {
  const id = typeof row === 'string' ? row : (row.id ?? row.fileName);
  if (id === undefined) return undefined;
  return list.kind === 'textList' || String(id).includes('/') ? hashOfText(String(id)) : String(id);
};

/** A list's rows in order, as a map by the key that names each in its cells. */
export const rowsByKey = (list, rows = []) => {
  const found = new Map();
  rows.forEach((row, index) => {
    const key = keyOfRow(list, row);
    if (typeof row === 'string' || (key !== undefined && !found.has(key))) found.set(key, row);
    // A row from a hand-made file may lack an id, or repeat one.
    else found.set(positionalId(index), { ...row, id: positionalId(index) });
  });
  return found;
};

const addToCell = (cells, name, key, value) => {
  const cell = cells.get(name) ?? {};
  cell[key] = value;
  cells.set(name, cell);
};

/** The fields of a row that have a value, as a map by the last part of their cell's name. */
export const partsOfRow = (list, row) => {
  const parts = new Map();
  if (!list.fields || !row) return parts;
  const { byKey } = layoutOf(list.fields);
  Object.keys(row).forEach(key => {
    if (key === 'id' || row[key] === undefined) return;
    addToCell(parts, byKey.get(key)?.name ?? key, key, row[key]);
  });
  return parts;
};

export const rowOfParts = (id, parts) =>
  Object.assign(id === undefined ? {} : { id }, ...parts.values());

/** The cells of a record that have a value, as a map by name. A row's fields are within the row. */
export const cellsOf = (record, keys = contentKeysOf(record)) => {
  const { byKey } = layoutOf(FIELDS_BY_TYPE[record.type]);
  const cells = new Map(record.deleted ? [[DELETED_CELL, true]] : []);
  keys.forEach(key => {
    if (record[key] === undefined) return;
    const { name = key, list } = byKey.get(key) ?? {};
    if (!list) {
      addToCell(cells, name, key, record[key]);
      return;
    }
    const rows = rowsByKey(list, record[key]);
    rows.forEach((row, rowKey) => cells.set(`${key}/${rowKey}`, row));
    if (rows.size > 0) cells.set(key, [...rows.keys()]);
  });
  return cells;
};

/** The value of any one cell of a record. */
export const valueOfCell = (record, name) => {
  if (name === DELETED_CELL) return record.deleted || undefined;
  const { fields, list, rowName, part } = describeCell(record.type, name);
  if (rowName) return partsOfRow(list, valueOfCell(record, rowName)).get(part);
  return cellsOf(record, fields.length > 0 ? fields.flatMap(storedKeysOf) : [name]).get(name);
};

/**
 * Turns the result of `cellsOf` back into a record's fields, with `deleted`. A row that its list's
 * order does not name is put at the end of the list.
 */
export const contentOfCells = (type, cells) => {
  const content = {};
  const rowNamesByList = new Map();
  cells.forEach((value, name) => {
    if (value === undefined || name === DELETED_CELL) return;
    const { list, isRow } = describeCell(type, name);
    if (isRow) {
      const { key } = list;
      const ordered = () => new Set(cells.get(key)?.map(rowKey => `${key}/${rowKey}`));
      rowNamesByList.set(key, (rowNamesByList.get(key) ?? ordered()).add(name));
    } else if (!list) Object.assign(content, value);
  });
  rowNamesByList.forEach((names, key) => {
    const rows = [...names].map(name => cells.get(name)).filter(row => row !== undefined);
    const tidy = (row, index) => (row.id === positionalId(index) ? { ...row, id: undefined } : row);
    content[key] = rows.map(tidy);
  });
  return { ...content, deleted: cells.get(DELETED_CELL) === true };
};

/**
 * The record with these `[name, value]` cells written, and not yet stamped. A field of a row that
 * the record lacks is skipped.
 */
export const withCells = (record, written) => {
  const cells = cellsOf(record);
  written.forEach(([name, value]) => {
    const { list, rowName, part } = describeCell(record.type, name);
    const row = cells.get(rowName);
    if (!rowName) cells.set(name, value);
    else if (row) cells.set(rowName, rowOfParts(row.id, partsOfRow(list, row).set(part, value)));
  });
  return { type: record.type, id: record.id, ...contentOfCells(record.type, cells) };
};

/** A record that holds this one cell, and from which `valueOfCell` reads it back. */
export const recordOfCell = ({ type, id }, name, value) => {
  const { list, rowKey } = describeCell(type, name);
  return rowKey === undefined
    ? { type, id, ...contentOfCells(type, new Map([[name, value]])) }
    : { type, id, [list.key]: [{ id: rowKey, ...value }], deleted: false };
};

/**
 * Whether rows were moved. Removing rows or adding some at the end does not count, so that it does
 * not overwrite a reordering made on another device.
 */
export const isReordered = (keysBefore = [], keys = []) => {
  const remaining = new Set(keys);
  return keysBefore.filter(key => remaining.has(key)).some((key, index) => key !== keys[index]);
};

export const keysOfBoth = (a, b) => [...new Set([...a.keys(), ...b.keys()])];

/** The last parts of the names of the cells in which two versions of a row differ. */
export const changedParts = (list, before, after) => {
  const [was, now] = [partsOfRow(list, before), partsOfRow(list, after)];
  return keysOfBoth(was, now).filter(part => !isSameValue(was.get(part), now.get(part)));
};

/** The names of the cells in which two versions differ. A row that only one has is a single name. */
export const changedCells = (before, after) => {
  const keys = [...new Set([...contentKeysOf(before), ...contentKeysOf(after)])].filter(
    key => !isSameValue(before[key], after[key])
  );
  const [was, now] = [cellsOf(before, keys), cellsOf(after, keys)];
  return keysOfBoth(was, now).flatMap(name => {
    const [a, b] = [was.get(name), now.get(name)];
    if (isSameValue(a, b)) return [];
    const { list, isRow, isOrder } = describeCell(after.type, name);
    if (isOrder) return isReordered(a, b) ? name : [];
    return isRow && a && b ? changedParts(list, a, b).map(part => `${name}/${part}`) : name;
  });
};
