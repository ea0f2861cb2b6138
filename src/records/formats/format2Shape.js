import { isCalendarText } from '../../utilities';
import { FORMAT_2_FIELDS, FORMAT_2_FILE_FIELDS } from './releasedFields';

// What made a record valid in format 2, and so in format 1. The app's own checks may change with
// each release; these may not, as a released migration depends on them.

const STAMP_KEYS = new Set(
  'type id createdAt updatedAt updatedBy seen deleted base stamps erased'.split(' ')
);

const isString = value => typeof value === 'string';
const matches = pattern => value => isString(value) && pattern.test(value);
const isIntegerIn = (least, most) => value =>
  Number.isInteger(value) && value >= least && value <= most;
const listOf = isItem => value => Array.isArray(value) && value.every(isItem);
const mapOf = isItem => value =>
  !!value && typeof value === 'object' && Object.values(value).every(isItem);
const isAbsentOr = (isValid, value) => value === undefined || isValid(value);

const isId = matches(/^[\w.:-]{1,100}$/);
const isTime = isIntegerIn(0, 8e15 - 1);
const isDeviceId = value => value === '' || isId(value);
const isAmount = isIntegerIn(0, 99999999999);
const isCurrency = matches(/^[A-Z]{3}$/);
const hasCurrency = value => isCurrency(value?.currency) && isAmount(value.amount);
const isForeignAmount = value => hasCurrency(value) && isAbsentOr(hasCurrency, value.equivalent);
const isRow = value => !!value && typeof value === 'object' && !Array.isArray(value);

const CHECKS_BY_KIND = {
  text: isString,
  money: isAmount,
  measure: value => Number.isFinite(value) && value > 0,
  count: isIntegerIn(1, Infinity),
  roughDate: isCalendarText,
  date: value => isCalendarText(value) && value.length === 'YYYY-MM-DD'.length,
  choice: (value, { choices }) => choices.includes(value),
  currency: isCurrency,
  reference: isId,
  references: listOf(isId),
  photoName: matches(/^[\w-]{1,100}\.jpg$/),
  fileName: matches(/^[\w-]{1,100}\.(jpg|png|heic|webp|pdf)$/),
  textList: listOf(isString),
  flag: value => typeof value === 'boolean',
  instant: Number.isSafeInteger,
  rows: listOf(isRow),
};

const fitsFields = (fields, object) =>
  fields.every(field => {
    const { key, kind, isRequired, fields: rowFields } = field;
    if (kind === 'money' && !isAbsentOr(isForeignAmount, object[`${key}Foreign`])) return false;
    if (object[key] === undefined) return !isRequired;
    if (!CHECKS_BY_KIND[kind](object[key], field)) return false;
    return !rowFields || object[key].every(row => fitsFields(rowFields, row));
  });

const hasValidStamps = ({ createdAt, updatedAt, updatedBy, seen, base, stamps, erased }) => {
  const isStamp = stamp =>
    Array.isArray(stamp) &&
    isIntegerIn(0, updatedAt)(stamp[0]) &&
    isDeviceId(stamp[1]) &&
    (stamp.length === 2 || (stamp.length === 3 && stamp[2] === 'weak'));
  return (
    [createdAt, updatedAt].every(isTime) &&
    isDeviceId(updatedBy) &&
    mapOf(isTime)(seen) &&
    isAbsentOr(isStamp, base) &&
    isAbsentOr(mapOf(isStamp), stamps) &&
    isAbsentOr(mapOf(isTime), erased)
  );
};

export const format2ContentKeysOf = record =>
  Object.keys(record).filter(key => !STAMP_KEYS.has(key) && record[key] !== undefined);

/** Whether only the id and stamps of a deleted record are left. */
export const isFormat2Purged = record =>
  record.deleted && format2ContentKeysOf(record).length === 0;

const hasValidContent = record =>
  fitsFields([...FORMAT_2_FIELDS[record.type], ...FORMAT_2_FILE_FIELDS], record) &&
  (record.type !== 'look' || !!(record.dateWorn ?? record.plannedFor));

export const isFormat2Record = record =>
  Object.keys(FORMAT_2_FIELDS).includes(record?.type) &&
  isId(record.id) &&
  typeof record.deleted === 'boolean' &&
  hasValidStamps(record) &&
  (isFormat2Purged(record) || hasValidContent(record));
