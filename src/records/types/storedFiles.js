import { isStoredFileName, memoizeByObject, memoizeByValue } from '../../utilities';
import { fileNamesInFields } from '../fields/fieldKinds';
import { FIELDS_BY_TYPE } from './recordTypes';

/** A form's draft and the photo queue have no type, so they are read by the fields of every type. */
const FIELDS_OF_ANY_TYPE = [...new Set(Object.values(FIELDS_BY_TYPE).flat())];

const layoutOf = memoizeByValue(type => {
  const fields = FIELDS_BY_TYPE[type] ?? FIELDS_OF_ANY_TYPE;
  return { fields, knownKeys: new Set(fields.map(({ key }) => key)) };
});

/**
 * The stored files that a record names, in any of its fields. A list that this version does not
 * know counts too, by its rows' `fileName`, so that the files of a newer version are not deleted.
 * The answer is remembered, as every write asks several times.
 */
export const fileNamesOf = memoizeByObject(record => {
  const { fields, knownKeys } = layoutOf(record.type);
  const names = fileNamesInFields(fields, record);
  Object.keys(record).forEach(key => {
    if (!Array.isArray(record[key]) || knownKeys.has(key)) return;
    record[key].forEach(row => isStoredFileName(row?.fileName) && names.push(row.fileName));
  });
  return names;
});

/** The stored files that these records and conflict copies name, each once. */
export const fileNamesOfAll = (records, conflicts) => {
  const names = new Set();
  const addName = name => names.add(name);
  records.forEach(record => fileNamesOf(record).forEach(addName));
  conflicts.forEach(({ record }) => fileNamesOf(record).forEach(addName));
  return [...names];
};
