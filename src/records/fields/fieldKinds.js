import {
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  labelOf,
  translate,
} from '../../localization';
import {
  distinctBy,
  foldText,
  isCalendarText,
  isLongerThan,
  isPhotoName,
  isSameValue,
  isStoredFileName,
  isWholeDate,
  memoizeByObject,
  parseCount,
  parseDate,
  parseMeasure,
  tidyLine,
  tidyLines,
} from '../../utilities';
import {
  foreignKeyOf,
  isCurrencyCode,
  isForeignAmount,
  isHundredths,
  readMoneyInput,
  typedCurrencyKeyOf,
} from './money';

const NOT_IN_AN_ID = /[^\w.:-]/;

export const isId = value =>
  typeof value === 'string' && value !== '' && value.length <= 100 && !NOT_IN_AN_ID.test(value);

const isText = value => typeof value === 'string';
const isObject = value => !!value && typeof value === 'object' && !Array.isArray(value);
const isListOf = (value, isValid) => Array.isArray(value) && value.every(isValid);
const asIs = value => value;
const accept = value => ({ value });
const showDate = date => formatDate(date);
const joinItems = items => items.filter(Boolean).join(', ');

const nameOfReferred = (id, { labelType = 'jewelry' }, { find }) => find(labelType, id)?.name;

/** Two devices can each create a label with the same name, so labels are compared by name. */
const isSameReference = (a, b, field, context) => {
  const names = [a, b].map(id => field.labelType && nameOfReferred(id, field, context));
  return a === b || (names.every(Boolean) && foldText(names[0]) === foldText(names[1]));
};

const textKind = (tidy, usualLimit) => ({
  read: (text, { maxLength = usualLimit }) => {
    const value = tidy(text);
    if (isLongerThan(value, maxLength)) return { problem: 'tooLong', params: { count: maxLength } };
    return { value: value || undefined };
  },
  write: asIs,
  show: asIs,
  isValid: isText,
});

const readRoughDate = (text, field, { dateOrder, today }) =>
  parseDate(text.trim(), dateOrder, today);

const wholeDateKind = mayBeFuture => ({
  read: (text, field, { dateOrder, today }) => {
    const result = parseDate(text.trim(), dateOrder, today, { mayBeFuture });
    const isRefused = result.value ? !isWholeDate(result.value) : result.problem === 'notDate';
    return isRefused ? { problem: 'notWholeDate' } : result;
  },
  write: asIs,
  show: showDate,
  isValid: value => isCalendarText(value) && isWholeDate(value),
});

const fileKind = isValid => ({
  read: accept,
  write: asIs,
  show: () => '',
  isValid,
  fileNamesIn: name => [name],
});

const readTextList = (texts, field) => {
  const results = texts.map(text => FIELD_KINDS.text.read(text, field));
  const values = results.map(({ value }) => value).filter(Boolean);
  const distinct = distinctBy(values, foldText);
  return results.find(({ problem }) => problem) ?? { value: distinct[0] && distinct };
};

/**
 * Refuses "1.250" where the region groups thousands with that mark. Certificates print "1.250 ct"
 * in every country, so the user could mean either 1.25 or 1250.
 */
const readMeasure = (text, field, { decimalMark }) => {
  const [, whole, mark, rest] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text.trim()) ?? [];
  if (!mark || mark === decimalMark) return parseMeasure(text, decimalMark);
  return {
    problem: 'twoReadings',
    params: { small: whole + decimalMark + rest, large: whole + rest },
  };
};

/** Fields that share a `cell` name are merged as one, such as a length and its unit. */
export const cellNameOf = field => field.cell ?? field.key;

/** The keys under which a record stores a field. An amount has a second one for its foreign part. */
export const keysOfField = ({ key, kind }) => (kind === 'money' ? [key, foreignKeyOf(key)] : [key]);

/** `keysOfField`, with those that hold no value of the user's but go wherever the field goes. */
export const storedKeysOf = field =>
  field.kind === 'money' ? [...keysOfField(field), typedCurrencyKeyOf(field.key)] : [field.key];

const shapeOf = memoizeByObject(fields => {
  const checks = new Map();
  fields.forEach(field => {
    const { isValid } = FIELD_KINDS[field.kind];
    checks.set(field.key, isValid.length > 1 ? value => isValid(value, field) : isValid);
    if (field.kind !== 'money') return;
    checks.set(foreignKeyOf(field.key), isForeignAmount);
    checks.set(typedCurrencyKeyOf(field.key), isCurrencyCode);
  });
  return { checks, required: fields.filter(field => field.isRequired).map(({ key }) => key) };
});

/**
 * Whether a record or row has its required fields, and a valid value in each field that it has.
 * For speed this loops over the record's keys, which are far fewer than a piece's fields.
 */
export const hasShapeOf = (fields, record) => {
  const { checks, required } = shapeOf(fields);
  const keys = Object.keys(record);
  for (let at = 0; at < keys.length; at += 1) {
    const isValid = checks.get(keys[at]);
    const value = isValid && record[keys[at]];
    if (value !== undefined && !isValid(value)) return false;
  }
  for (let at = 0; at < required.length; at += 1) {
    if (record[required[at]] === undefined) return false;
  }
  return true;
};

/** Those of `fields` that can name a stored file, by themselves or in their rows. */
const fileFieldsOf = memoizeByObject(fields =>
  fields.filter(field =>
    field.fields ? fileFieldsOf(field.fields).length > 0 : FIELD_KINDS[field.kind].fileNamesIn
  )
);

/** The stored files that a record or row names in these fields. */
export const fileNamesInFields = (fields, record) => {
  const names = [];
  fileFieldsOf(fields).forEach(field => {
    const value = record[field.key];
    if (value) names.push(...FIELD_KINDS[field.kind].fileNamesIn(value, field));
  });
  return names;
};

/** Whether two records or rows are equal in these fields, apart from those marked `isBookkeeping`. */
export const isSameInFields = (fields, a, b, context) =>
  fields.every(field => {
    const { isSame = isSameValue } = FIELD_KINDS[field.kind];
    return (
      field.isBookkeeping || keysOfField(field).every(key => isSame(a[key], b[key], field, context))
    );
  });

/**
 * A field of a record or row as text, which is empty if the field is blank. `context` is
 * `{ currency, find(type, id) }`, and may have a `showMoney(hundredths, currency)` of its own.
 */
export const showValue = (field, record, context) => {
  const value = record[field.key];
  const own = value === undefined ? '' : FIELD_KINDS[field.kind].show(value, field, context);
  const foreign = field.kind === 'money' && record[foreignKeyOf(field.key)];
  if (!foreign) return own ?? '';
  const [typed, earlier] = [foreign, foreign.equivalent].map(
    each => each && FIELD_KINDS.money.show(each.amount, field, { ...context, ...each })
  );
  if (!own && !earlier) return typed;
  return translate('sync:values.withEquivalent', { typed, own: own || earlier });
};

/** One row of a list of rows, as its labelled values. */
export const showRow = (field, row, context) =>
  joinItems(
    field.fields.map(part => {
      const value = !part.isBookkeeping && showValue(part, row, context);
      return value && translate('sync:values.labelled', { label: labelOf(part), value });
    })
  );

/**
 * What each kind of field does:
 * - `read(input, field, context)` turns what was typed into `{ value }` or `{ problem, params }`,
 *   where `context` is `{ decimalMark, dateOrder, today, currency }`;
 * - `write(value, context)` turns a stored value back into what a form shows;
 * - `show(value, field, context)` gives the text that `showValue` shows;
 * - `isValid(value, field)` says whether a value from a file has the right shape;
 * - `isSame(a, b, field, context)` compares two values, where equality is too strict;
 * - `fileNamesIn(value, field)` lists the stored files that a value names;
 * - `join(a, b)` combines two values that were written apart, in place of a conflict;
 * - `isList` makes each of its items merge by itself.
 * `CELL_KINDS` in transfer/sheets says how each kind is read from and written to a spreadsheet.
 */
export const FIELD_KINDS = {
  text: textKind(tidyLine, 500),
  longText: textKind(tidyLines, 50000),
  // An amount may have a foreign amount beside it. forms.js reads and writes both as one input.
  money: {
    read: (input, field, context) => readMoneyInput(input, context),
    show: (value, field, { currency, showMoney = formatMoney }) => showMoney(value, currency),
    isValid: isHundredths,
  },
  measure: {
    read: readMeasure,
    write: (value, { decimalMark }) => String(value).replace('.', decimalMark),
    show: formatNumber,
    isValid: value => Number.isFinite(value) && value > 0,
  },
  count: {
    read: parseCount,
    write: String,
    show: formatNumber,
    isValid: value => Number.isInteger(value) && value > 0,
  },
  roughDate: { read: readRoughDate, write: asIs, show: showDate, isValid: isCalendarText },
  date: wholeDateKind(false),
  anyDate: wholeDateKind(true),
  choice: {
    read: (value, { choices }) => (choices.includes(value) ? { value } : { problem: 'notChoice' }),
    write: asIs,
    show: (value, { key }) => translate(`fields:choices.${key}.${value}`),
    isValid: (value, { choices }) => choices.includes(value),
  },
  currency: {
    read: text =>
      /^[a-z]{3}$/i.test(text.trim())
        ? { value: text.trim().toUpperCase() }
        : { problem: 'notCurrency' },
    write: asIs,
    show: asIs,
    isValid: isCurrencyCode,
  },
  reference: {
    read: accept,
    write: asIs,
    show: nameOfReferred,
    isValid: isId,
    isSame: isSameReference,
  },
  references: {
    isList: true,
    read: accept,
    write: asIs,
    show: (ids, field, context) => joinItems(ids.map(id => nameOfReferred(id, field, context))),
    isValid: value => isListOf(value, isId),
  },
  idSet: {
    read: accept,
    write: asIs,
    show: () => '',
    isValid: value => isListOf(value, isId),
    join: (a, b) => [...new Set([...a, ...b])].sort(),
  },
  photoName: fileKind(isPhotoName),
  fileName: fileKind(isStoredFileName),
  textList: {
    isList: true,
    read: readTextList,
    write: asIs,
    show: joinItems,
    isValid: value => isListOf(value, isText),
  },
  flag: {
    read: accept,
    write: asIs,
    show: value => translate(`sync:values.${value ? 'yes' : 'no'}`),
    isValid: value => typeof value === 'boolean',
  },
  instant: { read: accept, write: asIs, show: formatInstant, isValid: Number.isSafeInteger },
  // A repeatable group of `field.fields`; forms.js reads and writes it row by row.
  rows: {
    isList: true,
    show: (rows, field, context) =>
      rows
        .map(row => showRow(field, row, context))
        .filter(Boolean)
        .join('\n'),
    isValid: (value, field) =>
      isListOf(value, row => isObject(row) && hasShapeOf(field.fields, row)),
    fileNamesIn: (rows, field) => rows.flatMap(row => fileNamesInFields(field.fields, row)),
  },
};
