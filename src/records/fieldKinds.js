import {
  hundredthsToText,
  isCalendarText,
  isLongerThan,
  isPhotoName,
  isWholeDate,
  MAX_HUNDREDTHS,
  parseCount,
  parseDate,
  parseMeasure,
  parseMoney,
  tidyLine,
  tidyLines,
} from '../utilities';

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

/** Certificates print 1.250 ct in every country, so a lone group mark may well be a decimal mark. */
const readMeasure = (text, field, { decimalMark }) => {
  const [, whole, mark, rest] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text.trim()) ?? [];
  if (!mark || mark === decimalMark) return parseMeasure(text, decimalMark);
  return {
    problem: 'twoReadings',
    params: { small: whole + decimalMark + rest, large: whole + rest },
  };
};

export const hasShapeOf = (fields, record) =>
  fields.every(field =>
    record[field.key] === undefined
      ? !field.isRequired
      : FIELD_KINDS[field.kind].holds(record[field.key], field)
  );

/**
 * What each kind of field does:
 * - `read(input, field, context)` turns what was typed into `{ value }` or `{ problem, params }`,
 *   where `context` is `{ decimalMark, dateOrder, today }`;
 * - `write(value, context)` turns a stored value back into what a form shows;
 * - `holds(value, field)` says whether a value from a file has the right shape.
 */
export const FIELD_KINDS = {
  text: textKind(tidyLine, 500),
  longText: textKind(tidyLines, 50000),
  money: {
    read: (text, field, { decimalMark }) => parseMoney(text, decimalMark),
    write: (value, { decimalMark }) =>
      hundredthsToText(value).replace(/\.00$/, '').replace('.', decimalMark),
    holds: value => Number.isInteger(value) && value >= 0 && value <= MAX_HUNDREDTHS,
  },
  measure: {
    read: readMeasure,
    write: (value, { decimalMark }) => String(value).replace('.', decimalMark),
    holds: value => Number.isFinite(value) && value > 0,
  },
  count: { read: parseCount, write: String, holds: value => Number.isInteger(value) && value > 0 },
  roughDate: { read: readRoughDate, write: asIs, holds: isCalendarText },
  date: {
    read: (...args) => {
      const result = readRoughDate(...args);
      return result.problem || isWholeDate(result.value) ? result : { problem: 'notWholeDate' };
    },
    write: asIs,
    holds: value => isCalendarText(value) && isWholeDate(value),
  },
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
    holds: value => isText(value) && /^[A-Z]{3}$/.test(value),
  },
  reference: { read: accept, write: asIs, holds: isId },
  references: { isList: true, read: accept, write: asIs, holds: value => isListOf(value, isId) },
  photoName: { read: accept, write: asIs, holds: isPhotoName },
  flag: { read: accept, write: asIs, holds: value => typeof value === 'boolean' },
  instant: { read: accept, write: asIs, holds: Number.isSafeInteger },
  // A repeatable group of `field.fields`; forms.js reads and writes it row by row.
  rows: {
    isList: true,
    holds: (value, field) => isListOf(value, row => isObject(row) && hasShapeOf(field.fields, row)),
  },
};
