import { LABEL_TYPES, labelKeyOf } from '../types/label';
import { undeletedFrom } from './restoring';
import { idsInUse } from '../types/recordTypes';
import { isPurged, isUndone } from './stamps';
import { finderOf, findInTable } from '../table';

/** Format 1 left a deleted label's id on its pieces, so such a piece must not undelete the label. */
const isDeletedByFormat1 = label => label.deleted && !label.stamps?.deleted && !label.erased;

const mayReturn = (version, current) =>
  current.deleted && !isPurged(version) && ![version, current].some(isDeletedByFormat1);

/**
 * Undeletes the labels that a piece among `records` still names. Such a piece was filed there on
 * another device, so the user did not know of it when deleting the label. If the label has been erased
 * here, its name is taken from the `incoming` records.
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
      returning.set(label.id, undeletedFrom(label, current, stamp));
    }
  );
  return [...returning.values()];
};

export const isUndonePiece = record => record.type === 'jewelry' && isUndone(record);

/**
 * Keeps a piece whose creation another device has undone, if a look or the travel list on this device
 * uses it.
 */
export const sparingPiecesInUse = (tables, records, stamp) => {
  if (!records.some(isUndonePiece)) return records;
  const usedIds = idsInUse(tables, 'jewelry');
  return records.map(record => {
    const isInUse = isUndonePiece(record) && usedIds.has(record.id);
    const stored = isInUse && findInTable(tables.jewelry, record.id);
    return stored && !stored.deleted ? undeletedFrom(stored, record, stamp) : record;
  });
};
