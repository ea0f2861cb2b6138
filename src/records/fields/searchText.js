import { toSearchText } from '../../utilities';

const asIs = text => text;

/** Returns a function that joins a record's texts. For speed it loops over the record's own keys. */
export const textsJoinerFor = fields => {
  const readers = new Map();
  fields.forEach(({ key, kind, fields: rowFields, isBookkeeping }) => {
    if (isBookkeeping) return;
    if (kind === 'text' || kind === 'longText') readers.set(key, asIs);
    else if (kind === 'textList') readers.set(key, texts => texts.join(' '));
    else if (rowFields) {
      const joinRow = textsJoinerFor(rowFields);
      readers.set(key, rows => rows.map(joinRow).join('').trimEnd());
    }
  });
  return record => {
    const keys = Object.keys(record);
    let text = '';
    for (let at = 0; at < keys.length; at += 1) {
      const read = readers.get(keys[at]);
      const value = read && record[keys[at]];
      if (value) text += `${read(value)} `;
    }
    return text;
  };
};

/** Returns a function that gives the search text of a record's text fields, rows included. */
export const searchTextFrom = fields => {
  const joinTexts = textsJoinerFor(fields);
  return record => toSearchText(joinTexts(record));
};
