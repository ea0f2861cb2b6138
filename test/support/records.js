import { currentLocale } from '../../src/localization';
import {
  EMPTY_TABLE,
  FIELDS_BY_TYPE,
  putInTable,
  RECORD_TYPES,
  toFormValues,
} from '../../src/records';

export const aLook = (id, dateWorn, jewelryIds, fields) => ({
  ...{ type: 'look', id, name: id, dateWorn, jewelryIds },
  ...fields,
});

export const aLabel = (type, name, id = name.replace(/\W/g, '')) => ({ type, id, name });

export const appraisedAt = (appraisedValue, appraisalDate) => ({
  appraisals: [{ id: 'appraisal', appraisedValue, appraisalDate }],
});

/** What a form hands to its action after `typed` was entered over `record`. */
export const formOver = (record, typed) => {
  const opened = toFormValues(FIELDS_BY_TYPE[record.type], record, currentLocale());
  return { id: record.id, opened, values: { ...opened, ...typed } };
};

/** A store's state holding these records, added in this order, for testing selectors. */
export const stateWith = (records, today = '2027-01-06') => {
  const stamped = records.map((record, createdAt) => ({ createdAt, deleted: false, ...record }));
  const tableOf = type =>
    putInTable(
      EMPTY_TABLE,
      stamped.filter(record => record.type === type)
    );
  return { today, records: Object.fromEntries(RECORD_TYPES.map(type => [type, tableOf(type)])) };
};
