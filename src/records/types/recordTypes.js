import { translate } from '../../localization';
import { memoizeByValue } from '../../utilities';
import { hasShapeOf, isId } from '../fields/fieldKinds';
import { JEWELRY_FIELDS } from './jewelry';
import { LABEL_FIELDS, LOCATION_FIELDS, piecesClearedOf } from './label';
import { dayOfLook, LOOK_FIELDS } from './look';
import { foreignKeyOf } from '../fields/money';
import { PAPERS_FIELD } from './papers';
import { PHOTOS_FIELD } from './photos';
import { SETTING_FIELDS } from './setting';
import { piecesSeenIn } from './sightings';
import { isPurged, STAMP_MARKS } from '../merge/stamps';
import { TRAVEL_ITEM_FIELDS, travelItemsLeavingWith } from './travelItem';
import { STORED_WISH_ITEM_FIELDS } from './wishItem';

const KEPT_WHEN_DELETED = { canBringBack: true, isKeptWhenDeleted: true };

const labelRules = fields => ({ fields, canBringBack: true, changesWith: piecesClearedOf });

/**
 * What each type of record says about itself, besides its `fields`:
 * - `changesWith(record, tables)` gives the other records that change when it becomes `record`;
 * - `canBringBack`: restoring a backup offers to bring it back, if it has been deleted since;
 * - `isKeptWhenDeleted`: Recently deleted lists it;
 * - `whenUndeleted` holds the fields that change when it stops being deleted;
 * - `isUndoneByDeleting`: undoing its creation removes it even if it has been edited since;
 * - `isComplete(record)` checks what no single field can;
 * - `titleOf(record, find)` names one that has no name of its own.
 */
export const RECORD_RULES = {
  jewelry: { fields: JEWELRY_FIELDS, ...KEPT_WHEN_DELETED, changesWith: travelItemsLeavingWith },
  look: {
    fields: LOOK_FIELDS,
    ...KEPT_WHEN_DELETED,
    changesWith: piecesSeenIn,
    isComplete: look => !!dayOfLook(look),
  },
  travelItem: {
    fields: TRAVEL_ITEM_FIELDS,
    isUndoneByDeleting: true,
    titleOf: (item, find) => find('jewelry', item.id)?.name,
  },
  wishItem: {
    fields: STORED_WISH_ITEM_FIELDS,
    ...KEPT_WHEN_DELETED,
    whenUndeleted: { boughtAsId: undefined },
  },
  setting: { fields: SETTING_FIELDS },
  category: labelRules(LABEL_FIELDS),
  location: labelRules(LOCATION_FIELDS),
  collection: labelRules(LABEL_FIELDS),
};

export const RECORD_TYPES = Object.keys(RECORD_RULES);

export const FIELDS_BY_TYPE = Object.fromEntries(
  RECORD_TYPES.map(type => [type, RECORD_RULES[type].fields])
);

export const canBringBack = type => !!RECORD_RULES[type].canBringBack;

export const isKeptWhenDeleted = type => !!RECORD_RULES[type].isKeptWhenDeleted;

export const asUndeleted = record => ({
  ...record,
  ...RECORD_RULES[record.type].whenUndeleted,
  deleted: false,
});

export const typeNameOf = type => translate(`sync:types.${type}`);

export const titleOf = (record, find) =>
  RECORD_RULES[record.type].titleOf?.(record, find) ?? record.name ?? typeNameOf(record.type);

export const refersTo = ({ kind, labelType = 'jewelry' }, type) =>
  kind.startsWith('reference') && labelType === type;

/** The ids of this `type` that records of other types refer to, counting those in Recently deleted. */
export const idsInUse = (tables, type) => {
  const ids = new Set();
  RECORD_TYPES.filter(other => other !== type).forEach(other => {
    const fields = FIELDS_BY_TYPE[other].filter(field => refersTo(field, type));
    fields.forEach(({ key }) =>
      tables[other].rows.forEach(record => {
        if (record[key] === undefined || (record.deleted && !isKeptWhenDeleted(other))) return;
        [].concat(record[key]).forEach(id => ids.add(id));
      })
    );
  });
  return ids;
};

const LAST_INSTANT = 8e15;
const isInstant = value => Number.isInteger(value) && value >= 0 && value < LAST_INSTANT;
// A collection has few writers, and every record and stamp names one.
const isWriterText = memoizeByValue(value => value === '' || isId(value));
const isWriter = value => typeof value === 'string' && isWriterText(value);
const isMapOf = (value, isValid) =>
  !!value && typeof value === 'object' && Object.values(value).every(isValid);

export const isTimeByDevice = value => isMapOf(value, isInstant);

export const isStamp = value =>
  Array.isArray(value) &&
  isInstant(value[0]) &&
  isWriter(value[1]) &&
  (value.length === 2 || (value.length === 3 && STAMP_MARKS.includes(value[2])));

const hasSoundStamps = record => {
  // A stamp later than `updatedAt` would win over the next edit, so it is not accepted.
  const isPast = stamp => isStamp(stamp) && stamp[0] <= record.updatedAt;
  return (
    isInstant(record.createdAt) &&
    isInstant(record.updatedAt) &&
    isWriter(record.updatedBy) &&
    isTimeByDevice(record.seen) &&
    (record.base === undefined || isPast(record.base)) &&
    (record.stamps === undefined || isMapOf(record.stamps, isPast)) &&
    (record.erased === undefined || isTimeByDevice(record.erased))
  );
};

const PHOTO_AND_PAPER_FIELDS = [PHOTOS_FIELD, PAPERS_FIELD];

/** Photos and papers are checked on every type of record, even one whose fields do not list them. */
export const hasSoundFiles = record => hasShapeOf(PHOTO_AND_PAPER_FIELDS, record);

const CHECKED_FIELDS_BY_TYPE = Object.fromEntries(
  RECORD_TYPES.map(type => [type, [...PHOTO_AND_PAPER_FIELDS, ...FIELDS_BY_TYPE[type]]])
);

const hasSoundContent = record =>
  hasShapeOf(CHECKED_FIELDS_BY_TYPE[record.type], record) &&
  (RECORD_RULES[record.type].isComplete?.(record) ?? true);

/** Whether a record is safe to store and show. Fields that this version does not know pass. */
export const isWellFormed = record =>
  RECORD_TYPES.includes(record?.type) &&
  isId(record.id) &&
  typeof record.deleted === 'boolean' &&
  hasSoundStamps(record) &&
  (isPurged(record) || hasSoundContent(record));

const holdsMoney = (fields, record) =>
  fields.some(({ key, kind, fields: rowFields }) =>
    kind === 'rows'
      ? record[key]?.some(row => holdsMoney(rowFields, row))
      : kind === 'money' && (record[key] ?? record[foreignKeyOf(key)]) !== undefined
  );

/** Whether a record holds an amount of money, in any currency. */
export const hasAmount = record => holdsMoney(FIELDS_BY_TYPE[record.type], record);
