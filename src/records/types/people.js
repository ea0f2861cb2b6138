import { distinctBy, foldText, memoizeByValue } from '../../utilities';
import { giversOf } from './gifts';
import { bareNameOf } from './giftWords';
import { FIELDS_BY_TYPE } from './recordTypes';

// A `keeper` has a piece on loan or for repair. Keepers are suggested apart, but are people too.
const PERSON_POOLS = ['person', 'keeper'];

const personFieldsIn = fields =>
  fields.flatMap(field => {
    if (PERSON_POOLS.includes(field.suggests)) return field;
    const inRows = personFieldsIn(field.fields ?? []);
    return inRows.length > 0 ? { ...field, fields: inRows } : [];
  });

const personFieldsOf = memoizeByValue(type => personFieldsIn(FIELDS_BY_TYPE[type]));

const distinct = names => distinctBy(names, foldText);

/** Returns a test of whether a name is this person's, whatever its case and accents. */
export const personMatcher = personKey => memoizeByValue(name => foldText(name) === personKey);

const namesPerson = (field, value, isPerson) =>
  value !== undefined &&
  (field.fields
    ? value.some(row => field.fields.some(inner => namesPerson(inner, row[inner.key], isPerson)))
    : [].concat(value).some(isPerson));

/** The keys of a record's fields that name the person. */
export const fieldsNaming = (record, isPerson) =>
  personFieldsOf(record.type)
    .filter(field => namesPerson(field, record[field.key], isPerson))
    .map(field => field.key);

const replaceInList = (list, isPerson, names) =>
  distinct(list.flatMap(name => (isPerson(name) ? names : name)));

const replaceInFields = (fields, record, isPerson, names) => {
  const replace = field => {
    const value = record[field.key];
    if (field.fields) return value.map(row => replaceInFields(field.fields, row, isPerson, names));
    if (Array.isArray(value)) return replaceInList(value, isPerson, names);
    return names.length === 1 ? names[0] : value;
  };
  const naming = fields.filter(field => namesPerson(field, record[field.key], isPerson));
  return { ...record, ...Object.fromEntries(naming.map(field => [field.key, replace(field)])) };
};

/**
 * The record with `names` wherever it named the person, and nobody twice. A field that holds one
 * name, such as a buyer, cannot take several, and then stays as it is.
 */
export const withPersonReplaced = (record, isPerson, names) => {
  const replaced = replaceInFields(personFieldsOf(record.type), record, isPerson, names);
  if (!giversOf(record).some(isPerson)) return replaced;
  const [giftFrom, ...others] = replaceInList(giversOf(record), isPerson, names);
  return { ...replaced, giftFrom, otherGivers: others.length > 0 ? others : undefined };
};

const SUFFIX = String.raw`\s*(?:jr|sr|ii|iii|iv)\.?\s*`;
const ONLY_A_SUFFIX = new RegExp(`^${SUFFIX}$`, 'i');
const COMMA_BETWEEN_NAMES = new RegExp(`,(?!${SUFFIX}(?:,|$))`, 'i');

/** Whether the text is the end of a name, such as "Jr.", and not a name. */
export const isNameSuffix = text => ONLY_A_SUFFIX.test(text);

/** The text's parts between commas, untrimmed. "Lee, Jr." is one part. */
export const splitAtCommas = text => text.split(COMMA_BETWEEN_NAMES);

/** The names that one name may stand for: "Aunt and Uncle" gives both. */
export const splitName = name =>
  bareNameOf(name)
    .split(/[;&+/]|\sand\s/i)
    .flatMap(splitAtCommas)
    .map(part => part.trim())
    .filter(Boolean);
