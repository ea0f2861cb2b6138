import { foldText, isSameValue } from '../../utilities';
import { format2ContentKeysOf, isFormat2Purged, isFormat2Record } from './format2Shape';
import { FORMAT_2_FIELDS, format2KeysOf } from './releasedFields';

// A record of format 1 is a valid record of format 2. Only the conflict copies differ: format 1
// kept the whole record that lost, and format 2 keeps one copy for each cell that lost.
//
// Step 2 of the database's migrations runs this file. It must give format 2 in every later release,
// so it describes that format's cells itself and uses nothing from ../merge or ../types.

const LIST_KINDS = ['rows', 'references', 'textList'];

const keyOf = ({ type, id }) => `${type}/${id}`;

/** Undo could leave a tick on a travel item's bare tombstone, which made it malformed. */
const mendFormat1Record = record => {
  if (record?.type !== 'travelItem' || !record.deleted || record.jewelryId) return record;
  const { packed, addedAt, ...tombstone } = record;
  return tombstone;
};

const addRows = (cells, field, rows) =>
  rows.forEach((row, index) => {
    const isText = typeof row === 'string';
    const ownId = isText ? row : (row.id ?? row.fileName);
    // A row from a hand-made file may lack an id, or repeat one. Its position then stands in.
    const isUsable = isText || (ownId !== undefined && !cells.has(`${field.key}/${ownId}`));
    const id = isUsable ? ownId : `#${index}`;
    const value = isUsable ? row : { ...row, id };
    cells.set(`${field.key}/${id}`, {
      fields: field.fields ?? [],
      isBookkeeping: field.isBookkeeping,
      value,
      content: { [field.key]: [value.id === '#0' ? { ...value, id: undefined } : value] },
    });
  });

/**
 * A record's cells by name. Each has the `value` to compare, the `fields` to compare it by, and the
 * `content` that a copy of it holds. A list's order is left out, as it never gets a copy.
 */
const cellsOf = record => {
  const fields = FORMAT_2_FIELDS[record.type];
  const cells = new Map();
  if (record.deleted) cells.set('deleted', { fields: [], value: true, content: { deleted: true } });
  format2ContentKeysOf(record).forEach(key => {
    const field = fields.find(each => format2KeysOf(each).includes(key));
    if (LIST_KINDS.includes(field?.kind)) {
      addRows(cells, field, record[key]);
      return;
    }
    const name = field?.cell ?? field?.key ?? key;
    const value = { ...cells.get(name)?.value, [key]: record[key] };
    cells.set(name, {
      fields: fields.filter(each => (each.cell ?? each.key) === name),
      isBookkeeping: field?.isBookkeeping,
      value,
      content: value,
    });
  });
  return cells;
};

/** Two labels with one name count as the same value. */
const isSameInField = (field, a, b, find) =>
  format2KeysOf(field).every(key => {
    const names = [a, b].map(side => field.labelType && find(field.labelType, side[key])?.name);
    const isSameLabel = names.every(Boolean) && foldText(names[0]) === foldText(names[1]);
    return isSameLabel || isSameValue(a[key], b[key]);
  });

const isWorthACopy = (lost, kept, find) => {
  const cell = lost ?? kept;
  if (cell.isBookkeeping || isSameValue(lost?.value, kept?.value)) return false;
  if (!lost || !kept || cell.fields.length === 0) return true;
  return cell.fields.some(
    field => !field.isBookkeeping && !isSameInField(field, lost.value, kept.value, find)
  );
};

const copiesOfCells = (loser, winner, find) => {
  const { type, id, updatedAt, updatedBy } = loser;
  const [lost, kept] = [cellsOf(loser), cellsOf(winner)];
  // A delete says nothing about fields, and its tombstone may no longer have any.
  const names = loser.deleted ? ['deleted'] : [...new Set([...kept.keys(), ...lost.keys()])];
  return names
    .filter(name => isWorthACopy(lost.get(name), kept.get(name), find))
    .map(name => ({
      id: `${keyOf(loser)}/${updatedAt}/${updatedBy}/${name}`,
      cell: name,
      stamp: [updatedAt, updatedBy],
      record: {
        type,
        id,
        ...lost.get(name)?.content,
        deleted: name === 'deleted' && loser.deleted,
      },
    }));
};

/**
 * Turns the `records` of a database, backup or cloud file of format 1, and the whole records that
 * it kept as `conflicts`, into those of format 2. Malformed records are passed on, to be reported.
 */
export const upgradeFormat1 = ({ records: found, conflicts: losers }) => {
  const records = found.map(mendFormat1Record);
  if (losers.length === 0) return { records, conflicts: [] };
  const byKey = new Map(records.filter(Boolean).map(record => [keyOf(record), record]));
  const find = (type, id) => byKey.get(keyOf({ type, id }));
  const conflicts = losers.filter(isFormat2Record).flatMap(loser => {
    const winner = find(loser.type, loser.id);
    const hasContent = isFormat2Record(winner) && !isFormat2Purged(winner);
    return hasContent ? copiesOfCells(loser, winner, find) : [];
  });
  return { records, conflicts };
};
