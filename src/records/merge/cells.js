import { isSameValue, memoizeByValue } from '../../utilities';
import { cellNameOf, FIELD_KINDS, keysOfField } from '../fields/fieldKinds';
import { FORMAT_1_KEYS } from '../formats/releasedFields';
import { FIELDS_BY_TYPE } from '../types/recordTypes';
import { baseOf, contentKeysOf, DEFAULT_STAMP, isWeak } from './stamps';

// A record is merged as a set of cells, each with its own stamp. A cell is one of:
// - a field, or the fields that share a `cell` name. Its value is an object of their keys;
// - one row of a list, named like `photos/<row id>`;
// - a list's order, named after the list. Its value is the ids of the rows;
// - `deleted`, whose value is true.
// A blank field, a removed row and a live record's `deleted` are cells with no value.

export const DELETED_CELL = 'deleted';

const layoutOf = memoizeByValue(type => {
  const byName = new Map();
  const byKey = new Map();
  FIELDS_BY_TYPE[type].forEach(field => {
    const name = cellNameOf(field);
    const part = byName.get(name) ?? { name, fields: [], isList: !!FIELD_KINDS[field.kind].isList };
    part.fields.push(field);
    byName.set(name, part);
    keysOfField(field).forEach(key => byKey.set(key, part));
  });
  return { byName, byKey };
});

/**
 * Gives the `fields` that a cell stores, which are none for a cell that only a newer app knows, and
 * says whether it is a row of a list (`isRow`) or a list's order (`isOrder`).
 */
export const describeCell = (type, name) => {
  const [partName] = name.split('/', 1);
  const { fields = [], isList = false } = layoutOf(type).byName.get(partName) ?? {};
  return { fields, isRow: isList && partName !== name, isOrder: isList && partName === name };
};

const positionalId = index => `#${index}`;

const addRowCells = (cells, key, list) => {
  const ids = list.map((row, index) => {
    const isText = typeof row === 'string';
    const id = isText ? row : (row.id ?? row.fileName);
    if (isText || (id !== undefined && !cells.has(`${key}/${id}`))) {
      cells.set(`${key}/${id}`, row);
      return String(id);
    }
    // A row from a hand-made file may lack an id, or repeat one.
    cells.set(`${key}/${positionalId(index)}`, { ...row, id: positionalId(index) });
    return positionalId(index);
  });
  if (ids.length > 0) cells.set(key, [...new Set(ids)]);
};

/** The cells of a record that have a value, as a map by name. */
export const cellsOf = (record, keys = contentKeysOf(record)) => {
  const { byKey } = layoutOf(record.type);
  const cells = new Map(record.deleted ? [[DELETED_CELL, true]] : []);
  keys.forEach(key => {
    if (record[key] === undefined) return;
    const { name = key, isList } = byKey.get(key) ?? {};
    if (isList) addRowCells(cells, key, record[key]);
    else cells.set(name, { ...cells.get(name), [key]: record[key] });
  });
  return cells;
};

/**
 * Turns cells back into a record's fields, with `deleted`. A row that its list's order does not name
 * is put at the end of the list.
 */
export const contentOfCells = (type, cells) => {
  const entries = [];
  const rowNamesByList = new Map();
  cells.forEach((value, name) => {
    if (value === undefined || name === DELETED_CELL) return;
    const { fields, isRow, isOrder } = describeCell(type, name);
    if (isRow) {
      const { key } = fields[0];
      const ordered = () => new Set(cells.get(key)?.map(id => `${key}/${id}`));
      rowNamesByList.set(key, (rowNamesByList.get(key) ?? ordered()).add(name));
    } else if (!isOrder) entries.push(...Object.entries(value));
  });
  rowNamesByList.forEach((names, key) => {
    const rows = [...names].map(name => cells.get(name)).filter(row => row !== undefined);
    const tidy = (row, index) => (row.id === positionalId(index) ? { ...row, id: undefined } : row);
    entries.push([key, rows.map(tidy)]);
  });
  return { ...Object.fromEntries(entries), deleted: cells.get(DELETED_CELL) === true };
};

/** The record with these `[name, value]` cells written, and not yet stamped. */
export const withCells = (record, written) => ({
  type: record.type,
  id: record.id,
  ...contentOfCells(record.type, new Map([...cellsOf(record), ...written])),
});

/**
 * Whether rows were moved. Removing rows or adding some at the end does not count, so that it does
 * not overwrite a reordering made on another device.
 */
export const isReordered = (idsBefore = [], ids = []) => {
  const remaining = new Set(ids);
  return idsBefore.filter(id => remaining.has(id)).some((id, index) => id !== ids[index]);
};

/** The names of the cells in which two versions of a record differ. */
export const changedCells = (before, after) => {
  const keys = [...new Set([...contentKeysOf(before), ...contentKeysOf(after)])].filter(
    key => !isSameValue(before[key], after[key])
  );
  const [was, now] = [cellsOf(before, keys), cellsOf(after, keys)];
  return [...new Set([...was.keys(), ...now.keys()])].filter(name =>
    describeCell(after.type, name).isOrder
      ? isReordered(was.get(name), now.get(name))
      : !isSameValue(was.get(name), now.get(name))
  );
};

/**
 * The stamp of a cell that has none of its own, which is usually the record's base. Format 1 renewed
 * the base with each edit, so a blank field that format 1 did not have counts as never written.
 * Otherwise a late format 1 edit would clear it.
 */
export const impliedStamp = (type, base, name, value) => {
  if (value !== undefined || isWeak(base)) return base;
  const { fields, isOrder } = describeCell(type, name);
  return isOrder || FORMAT_1_KEYS.has(fields[0]?.key ?? name) ? base : DEFAULT_STAMP;
};

/** The stamp of one cell of a record. `value` is the record's value in that cell. */
export const stampOfCell = (record, name, value) =>
  record.stamps?.[name] ?? impliedStamp(record.type, baseOf(record), name, value);
