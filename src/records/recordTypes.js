import { hasShapeOf, isId } from './fieldKinds';
import { JEWELRY_FIELDS } from './jewelry';
import { LABEL_FIELDS, LABEL_TYPES } from './label';
import { LOOK_FIELDS } from './look';
import { PHOTOS_FIELD } from './photos';
import { SETTING_FIELDS } from './setting';
import { isPurged } from './stamps';
import { TRAVEL_ITEM_FIELDS } from './travelItem';
import { WISH_ITEM_FIELDS } from './wishItem';

export const FIELDS_BY_TYPE = {
  jewelry: JEWELRY_FIELDS,
  look: LOOK_FIELDS,
  travelItem: TRAVEL_ITEM_FIELDS,
  wishItem: WISH_ITEM_FIELDS,
  setting: SETTING_FIELDS,
  ...Object.fromEntries(LABEL_TYPES.map(type => [type, LABEL_FIELDS])),
};

export const RECORD_TYPES = Object.keys(FIELDS_BY_TYPE);

const LAST_INSTANT = 8e15;
const isStamp = value => Number.isInteger(value) && value >= 0 && value < LAST_INSTANT;

/** Whether a record from a file is safe to store and show. Fields that we do not know pass through. */
export const isWellFormed = record =>
  RECORD_TYPES.includes(record?.type) &&
  isId(record.id) &&
  isStamp(record.createdAt) &&
  isStamp(record.updatedAt) &&
  (record.updatedBy === '' || isId(record.updatedBy)) &&
  typeof record.deleted === 'boolean' &&
  !!record.seen &&
  typeof record.seen === 'object' &&
  Object.values(record.seen).every(isStamp) &&
  (isPurged(record) || hasShapeOf(FIELDS_BY_TYPE[record.type], record)) &&
  // Photos are looked for on every type of record, even one whose fields do not list them.
  hasShapeOf([PHOTOS_FIELD], record);

const holdsMoney = (fields, record) =>
  fields.some(({ key, kind, fields: rowFields }) =>
    kind === 'rows'
      ? record[key]?.some(row => holdsMoney(rowFields, row))
      : kind === 'money' && record[key] !== undefined
  );

export const hasAmount = record => holdsMoney(FIELDS_BY_TYPE[record.type], record);
