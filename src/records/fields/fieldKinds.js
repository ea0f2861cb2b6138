import {
  formatDate,
  formatInstant,
  formatMoney,
  formatNumber,
  labelOf,
  translate,
} from '../../localization';
import {
  foldText,
  groupInto,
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
} from './money';

export const isId = value => typeof value === 'string' && /^[\w.:-]{1,100}$/.test(value);

const isText = value => typeof value === 'string';
const isObject = value => !!value && typeof value === 'object' && !Array.isArray(value);
const isListOf = (value, holds) => Array.isArray(value) && value.every(holds);
const asIs = value => value;
const accept = value => ({ value });
const showNothing = () => '';
const showDate = date => formatDate(date);
const joinItems = items => items.filter(Boolean).join(', ');

const nameOfReferred = (id, { labelType = 'jewelry' }, { find }) => find(labelType, id)?.name;

/** Two devices can each create a label of one name, and those act as one. */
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
  show: showDate,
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

export const cellNameOf = field => field.cell ?? field.key;

/** The keys of a record that a field takes up. */
export const keysOfField = ({ key, kind }) => (kind === 'money' ? [key, foreignKeyOf(key)] : [key]);

const shapeOf = memoizeByObject(fields => {
  const checks = new Map();
  fields.forEach(field => {
    const { holds } = FIELD_KINDS[field.kind];
    checks.set(field.key, value => holds(value, field));
    if (field.kind === 'money') checks.set(foreignKeyOf(field.key), isForeignAmount);
  });
  return { checks, required: fields.filter(field => field.isRequired).map(({ key }) => key) };
});

/** Visits the keys that a record has, which are far fewer than a piece's fields. */
export const hasShapeOf = (fields, record) => {
  const { checks, required } = shapeOf(fields);
  const holds = key => record[key] === undefined || (checks.get(key)?.(record[key]) ?? true);
  return Object.keys(record).every(holds) && required.every(key => record[key] !== undefined);
};

/** Whether two records or rows say the same in these fields. Bookkeeping does not count. */
export const isSameInFields = (fields, a, b, context) =>
  fields.every(field => {
    const { isSame = isSameValue } = FIELD_KINDS[field.kind];
    return (
      field.isBookkeeping || keysOfField(field).every(key => isSame(a[key], b[key], field, context))
    );
  });

/**
 * A field of a record or row as text, which is empty if the field is blank. `context` is
 * `{ currency, find(type, id) }`, with `showMoney(hundredths, currency)` in place of the usual.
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
 * - `holds(value, field)` says whether a value from a file has the right shape;
 * - `isSame(a, b, field, context)` compares two values, where equality is too strict;
 * - `isList` makes each of its items merge by itself.
 */
export const FIELD_KINDS = {
  text: textKind(tidyLine, 500),
  longText: textKind(tidyLines, 50000),
  // With a foreign amount beside it, which forms.js reads and writes as part of the same input.
  money: {
    read: (input, field, context) => readMoneyInput(input, context),
    show: (value, field, { currency, showMoney = formatMoney }) => showMoney(value, currency),
    holds: isHundredths,
  },
  measure: {
    read: readMeasure,
    write: (value, { decimalMark }) => String(value).replace('.', decimalMark),
    show: formatNumber,
    holds: value => Number.isFinite(value) && value > 0,
  },
  count: {
    read: parseCount,
    write: String,
    show: formatNumber,
    holds: value => Number.isInteger(value) && value > 0,
  },
  roughDate: { read: readRoughDate, write: asIs, show: showDate, holds: isCalendarText },
  date: wholeDateKind(false),
  anyDate: wholeDateKind(true),
  choice: {
    read: (value, { choices }) => (choices.includes(value) ? { value } : { problem: 'notChoice' }),
    write: asIs,
    show: (value, { key }) => translate(`fields:choices.${key}.${value}`),
    holds: (value, { choices }) => choices.includes(value),
  },
  currency: {
    read: text =>
      /^[a-z]{3}$/i.test(text.trim())
        ? { value: text.trim().toUpperCase() }
        : { problem: 'notCurrency' },
    write: asIs,
    show: asIs,
    holds: isCurrencyCode,
  },
  reference: {
    read: accept,
    write: asIs,
    show: nameOfReferred,
    holds: isId,
    isSame: isSameReference,
  },
  references: {
    isList: true,
    read: accept,
    write: asIs,
    show: (ids, field, context) => joinItems(ids.map(id => nameOfReferred(id, field, context))),
    holds: value => isListOf(value, isId),
  },
  photoName: { read: accept, write: asIs, show: showNothing, holds: isPhotoName },
  fileName: { read: accept, write: asIs, show: showNothing, holds: isStoredFileName },
  textList: {
    isList: true,
    read: readTextList,
    write: asIs,
    show: joinItems,
    holds: value => isListOf(value, isText),
  },
  flag: {
    read: accept,
    write: asIs,
    show: value => translate(`sync:values.${value ? 'yes' : 'no'}`),
    holds: value => typeof value === 'boolean',
  },
  instant: { read: accept, write: asIs, show: formatInstant, holds: Number.isSafeInteger },
  // A repeatable group of `field.fields`; forms.js reads and writes it row by row.
  rows: {
    isList: true,
    show: (rows, field, context) =>
      rows
        .map(row => showRow(field, row, context))
        .filter(Boolean)
        .join('\n'),
    holds: (value, field) => isListOf(value, row => isObject(row) && hasShapeOf(field.fields, row)),
  },
};
