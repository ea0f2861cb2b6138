import {
  foldText,
  groupInto,
  isCalendarText,
  isLongerThan,
  isPhotoName,
  isStoredFileName,
  isWholeDate,
  parseCount,
  parseDate,
  parseMeasure,
  tidyLine,
  tidyLines,
} from '../utilities';
import {
  foreignKeyOf,
  isCurrencyCode,
  isForeignAmount,
  isHundredths,
  readMoneyInput,
} from './money';

export const isId = value => typeof value === 'string' && /^[\w.:-]{1,100}$/.test(value);

const isText = value => typeof value === 'string';
const isObject = value => !!value && typeof value === 'object' && !Array.isArray(value);
const isListOf = (value, holds) => Array.isArray(value) && value.every(holds);
const asIs = value => value;
const accept = value => ({ value });

const textKind = (tidy, usualLimit) => ({
  read: (text, { maxLength = usualLimit }) => {
    const value = tidy(text);
    if (isLongerThan(value, maxLength)) return { problem: 'tooLong', params: { count: maxLength } };
    return { value: value || undefined };
  },
  write: asIs,
  holds: isText,
});

const readRoughDate = (text, field, { dateOrder, today }) =>
  parseDate(text.trim(), dateOrder, today);

const wholeDateKind = mayBeFuture => ({
  read: (text, field, { dateOrder, today }) => {
    const result = parseDate(text.trim(), dateOrder, today, { mayBeFuture });
    return result.problem || isWholeDate(result.value) ? result : { problem: 'notWholeDate' };
  },
  write: asIs,
  holds: value => isCalendarText(value) && isWholeDate(value),
});

const readTextList = (texts, field) => {
  const results = texts.map(text => FIELD_KINDS.text.read(text, field));
  const values = results.map(({ value }) => value).filter(Boolean);
  const distinct = [...groupInto(values, foldText).values()].map(([first]) => first);
  return results.find(({ problem }) => problem) ?? { value: distinct[0] && distinct };
};

/** Certificates print 1.250 ct in every country, so a lone group mark may well be a decimal mark. */
const readMeasure = (text, field, { decimalMark }) => {
  const [, whole, mark, rest] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text.trim()) ?? [];
  if (!mark || mark === decimalMark) return parseMeasure(text, decimalMark);
  return {
    problem: 'twoReadings',
    params: { small: whole + decimalMark + rest, large: whole + rest },
  };
};

/** The keys of a record that a field takes up. */
export const keysOfField = ({ key, kind }) => (kind === 'money' ? [key, foreignKeyOf(key)] : [key]);

export const hasShapeOf = (fields, record) =>
  fields.every(field => {
    const foreign = field.kind === 'money' ? record[foreignKeyOf(field.key)] : undefined;
    if (foreign !== undefined && !isForeignAmount(foreign)) return false;
    return record[field.key] === undefined
      ? !field.isRequired
      : FIELD_KINDS[field.kind].holds(record[field.key], field);
  });

/**
 * What each kind of field does:
 * - `read(input, field, context)` turns what was typed into `{ value }` or `{ problem, params }`,
 *   where `context` is `{ decimalMark, dateOrder, today, currency }`;
 * - `write(value, context)` turns a stored value back into what a form shows;
 * - `holds(value, field)` says whether a value from a file has the right shape.
 */
export const FIELD_KINDS = {
  text: textKind(tidyLine, 500),
  longText: textKind(tidyLines, 50000),
  // With a foreign amount beside it, which forms.js reads and writes as part of the same input.
  money: { read: (input, field, context) => readMoneyInput(input, context), holds: isHundredths },
  measure: {
    read: readMeasure,
    write: (value, { decimalMark }) => String(value).replace('.', decimalMark),
    holds: value => Number.isFinite(value) && value > 0,
  },
  count: { read: parseCount, write: String, holds: value => Number.isInteger(value) && value > 0 },
  roughDate: { read: readRoughDate, write: asIs, holds: isCalendarText },
  date: wholeDateKind(false),
  anyDate: wholeDateKind(true),
  choice: {
    read: (value, { choices }) => (choices.includes(value) ? { value } : { problem: 'notChoice' }),
    write: asIs,
    holds: (value, { choices }) => choices.includes(value),
  },
  currency: {
    read: text =>
      /^[a-z]{3}$/i.test(text.trim())
        ? { value: text.trim().toUpperCase() }
        : { problem: 'notCurrency' },
    write: asIs,
    holds: isCurrencyCode,
  },
  reference: { read: accept, write: asIs, holds: isId },
  references: { isList: true, read: accept, write: asIs, holds: value => isListOf(value, isId) },
  photoName: { read: accept, write: asIs, holds: isPhotoName },
  fileName: { read: accept, write: asIs, holds: isStoredFileName },
  textList: {
    isList: true,
    read: readTextList,
    write: asIs,
    holds: value => isListOf(value, isText),
  },
  flag: { read: accept, write: asIs, holds: value => typeof value === 'boolean' },
  instant: { read: accept, write: asIs, holds: Number.isSafeInteger },
  // A repeatable group of `field.fields`; forms.js reads and writes it row by row.
  rows: {
    isList: true,
    holds: (value, field) => isListOf(value, row => isObject(row) && hasShapeOf(field.fields, row)),
  },
};
