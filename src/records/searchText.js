import { foldText } from '../utilities';

const collectText = (fields, record, texts) => {
  fields.forEach(({ key, kind, fields: rowFields }) => {
    const value = record[key];
    if (value === undefined) return;
    if (kind === 'rows') value.forEach(row => collectText(rowFields, row, texts));
    else texts.push(value);
  });
  return texts;
};

/** Returns a function that gives every text field of a record, rows included, folded as one. */
export const searchTextFrom = fields => {
  const textual = list =>
    list
      .filter(({ kind }) => ['text', 'longText', 'rows'].includes(kind))
      .map(field => (field.fields ? { ...field, fields: textual(field.fields) } : field));
  const textFields = textual(fields);
  return record => foldText(collectText(textFields, record, []).join(' '));
};
