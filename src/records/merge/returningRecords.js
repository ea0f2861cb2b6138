import { LABEL_TYPES, labelKeyOf } from '../types/label';
import { broughtBack } from './merge';
import { idsInUse } from '../types/recordTypes';
import { isPurged, isUndone } from './stamps';
import { finderOf, findInTable } from '../table';

/** Format 1 left a deleted label's id on its pieces, so there a piece that names it proves nothing. */
const isDeletedByFormat1 = label => label.deleted && !label.stamps?.deleted && !label.erased;

const mayReturn = (version, current) =>
  current.deleted && !isPurged(version) && ![version, current].some(isDeletedByFormat1);

/**
 * The deleted labels that a piece among `records` names once those are stored, stamped as live
 * again: she was not told of that piece when she deleted them. `incoming` may still hold an erased
 * label's name.
 */
export const labelsReturning = (tables, records, incoming, stamp) => {
  const isLabel = ({ type }) => LABEL_TYPES.includes(type);
  const findLabel = finderOf(tables, records.filter(isLabel));
  const isNamed = ({ type, id }) => {
    const key = labelKeyOf(type);
    return records.some(record => record[key] === id);
  };
  const returning = new Map();
  [...LABEL_TYPES.flatMap(type => tables[type].rows), ...incoming.filter(isLabel)].forEach(
    label => {
      const current = findLabel(label.type, label.id) ?? label;
      if (!mayReturn(label, current) || !isNamed(label)) return;
      returning.set(label.id, broughtBack(label, current, stamp));
    }
  );
  return [...returning.values()];
};

export const isUndonePiece = record => record.type === 'jewelry' && isUndone(record);

/** Undo spares a piece that is worn or packed, also where only this device knows that it is. */
export const sparingPiecesInUse = (tables, records, stamp) => {
  if (!records.some(isUndonePiece)) return records;
  const usedIds = idsInUse(tables, 'jewelry');
  return records.map(record => {
    const isInUse = isUndonePiece(record) && usedIds.has(record.id);
    const stored = isInUse && findInTable(tables.jewelry, record.id);
    return stored && !stored.deleted ? broughtBack(stored, record, stamp) : record;
  });
};
