import { toSearchText } from '../utilities';

const TEXT_KINDS = ['text', 'longText', 'textList'];

const searchedFields = fields =>
  fields
    .filter(field => !field.isBookkeeping)
    .map(({ key, kind, fields: rowFields }) => ({
      key,
      isText: TEXT_KINDS.includes(kind),
      rowFields: rowFields && searchedFields(rowFields),
    }))
    .filter(({ isText, rowFields }) => isText || rowFields?.length > 0);

const joinTexts = (fields, record) => {
  let text = '';
  for (let at = 0; at < fields.length; at += 1) {
    const { key, rowFields } = fields[at];
    const value = record[key];
    if (typeof value === 'string') text += ` ${value}`;
    else if (value) {
      text += value.map(row => (rowFields ? joinTexts(rowFields, row) : ` ${row}`)).join('');
    }
  }
  return text;
};

/** Returns a function that gives the search text of a record's text fields, rows included. */
export const searchTextFrom = fields => {
  const searched = searchedFields(fields);
  return record => toSearchText(joinTexts(searched, record));
};
