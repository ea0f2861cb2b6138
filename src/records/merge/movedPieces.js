import { FIELDS_BY_TYPE, RECORD_TYPES, refersTo } from '../types/recordTypes';
import { stampRecord } from './edits';
import { asDeleted, erasedUpTo } from './stamps';

const withNewReferences = (record, newIdByOld) => {
  const newIdOf = id => newIdByOld.get(id) ?? id;
  return FIELDS_BY_TYPE[record.type]
    .filter(field => record[field.key] && refersTo(field, 'jewelry'))
    .reduce((next, { key }) => {
      const value = record[key];
      if (![value].flat().some(id => newIdByOld.has(id))) return next;
      return { ...next, [key]: Array.isArray(value) ? value.map(newIdOf) : newIdOf(value) };
    }, record);
};

/**
 * The records that give pieces new ids, and make everything that names those pieces follow.
 * `find` gives the current version of each record in `tables`.
 */
export const recordsMovingPieces = (newIdByOld, { tables, find, stamp }) => {
  const stamped = record =>
    stampRecord(record, find(record.type, record.id), { ...stamp, isIndirect: true });

  return RECORD_TYPES.flatMap(type =>
    tables[type].rows.flatMap(({ id }) => {
      const current = find(type, id);
      const updated = withNewReferences(current, newIdByOld);
      if (type === 'jewelry' && newIdByOld.has(id)) {
        return [{ ...stamped(updated), id: newIdByOld.get(id) }, erasedUpTo(current, current.seen)];
      }
      if (updated === current) return [];
      if (type !== 'travelItem') return stamped(updated);
      // A travel item has its piece's id.
      return current.deleted
        ? []
        : [asDeleted(current), { ...updated, id: updated.jewelryId }].map(stamped);
    })
  );
};
