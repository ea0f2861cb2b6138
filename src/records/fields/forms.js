import { foreignCurrencyOf, isSameValue, withoutCurrencyMarks } from '../../utilities';
import { cellNameOf, FIELD_KINDS } from './fieldKinds';
import { foreignKeyOf, textsOfMoneyInput, writeMoneyInput } from './money';

const isBlank = input => (typeof input === 'string' ? !input.trim() : !input || input.length === 0);

/** What a form shows for a record: text for most fields, and lists for rows and references. */
export const toFormValues = (fields, record, context = {}) =>
  Object.fromEntries(
    fields.map(field => {
      const { isList, write } = FIELD_KINDS[field.kind];
      const value = record[field.key];
      if (field.kind === 'money') {
        return [field.key, writeMoneyInput(value, record[foreignKeyOf(field.key)], context)];
      }
      if (value === undefined) return [field.key, isList ? [] : ''];
      if (field.kind !== 'rows') return [field.key, write(value, context)];
      // A row keeps its id, and any field that a newer version wrote.
      const rows = value.map(row => ({ ...row, ...toFormValues(field.fields, row, context) }));
      return [field.key, rows];
    })
  );

/**
 * Writes `currency` in front of each of a form's amounts that names none, so that the amounts keep
 * their meaning when the collection's currency changes while the form is open.
 */
export const withCurrencyNamed = (fields, values, currency) => {
  const name = ({ kind, fields: rowFields }, input) => {
    if (kind === 'rows') return input.map(row => withCurrencyNamed(rowFields, row, currency));
    if (kind !== 'money') return input;
    // The conversion of a foreign amount is dropped, or it would be read in the new currency.
    const { text } = textsOfMoneyInput(input);
    if (isBlank(text) || foreignCurrencyOf(text, currency)) return text;
    return `${currency} ${withoutCurrencyMarks(text)}`;
  };
  const named = fields.map(field => [field.key, name(field, values[field.key])]);
  return { ...values, ...Object.fromEntries(named) };
};

export const isFormBlank = (fields, values) => fields.every(({ key }) => isBlank(values[key]));

/** Reads one input, blank or not, into `{ value }` or `{ problem, params }`. */
export const readField = (field, input, context) => {
  const result = isBlank(input) ? {} : FIELD_KINDS[field.kind].read(input, field, context);
  if (result.problem || result.foreign || result.value !== undefined) return result;
  if (field.whenBlank !== undefined) return { value: field.whenBlank };
  if (field.isRequired) return { problem: field.key === 'name' ? 'nameRequired' : 'required' };
  return result;
};

const readFields = (fields, values, context, problems, path = '') =>
  Object.fromEntries(
    fields.flatMap(field => {
      const input = values[field.key];
      if (field.kind !== 'rows') {
        const result = readField(field, input, context);
        if (result.problem) problems.set(path + field.key, result);
        const own = [field.key, result.value];
        return field.kind === 'money' ? [own, [foreignKeyOf(field.key), result.foreign]] : [own];
      }
      const rows = input.flatMap((row, index) => {
        if (isFormBlank(field.fields, row)) return [];
        const read = readFields(field.fields, row, context, problems, `${field.key}.${index}.`);
        return { ...row, ...read, id: row.id ?? context.newId() };
      });
      return [[field.key, rows.length > 0 ? rows : undefined]];
    })
  );

/**
 * Reads the fields that differ from `opened`, the values that the form began with (none for a new
 * record), and those that merge together with them. Gives `{ changes }`, or `{ problems }` by field
 * key; a row's is keyed like `gemstones.0.count`.
 */
export const readForm = (fields, { values, opened }, context) => {
  const isChanged = ({ key }) => !opened || !isSameValue(values[key], opened[key]);
  const cells = new Set(fields.filter(isChanged).map(cellNameOf));
  const changed = fields.filter(field => cells.has(cellNameOf(field)));
  const problems = new Map();
  const changes = readFields(changed, values, context, problems);
  return problems.size > 0 ? { problems: Object.fromEntries(problems) } : { changes };
};
