import { labelOf, translate } from '../../../localization';
import {
  APPRAISAL_FIELDS,
  foreignKeyOf,
  GEMSTONE_FIELDS,
  GIFT_FIELDS,
  JEWELRY_FIELDS,
  STATUS_FIELDS,
} from '../../../records';
import { cellKindOf } from '../cells/cellKinds';
import { ANSWER_TOPICS } from '../cells/statusCells';
import { RELEASED_HEADINGS } from './releasedColumns';

/** What the Gemstones cell itself holds. Any other field of a stone has a column of its own. */
const IN_GEMSTONES_CELL = ['type', 'count', 'carat'];

/** `part` says where in a piece the value lives, when that is not the piece itself. */
const columnsOf = field => {
  if (field.key === 'appraisals') {
    return APPRAISAL_FIELDS.map(inner => ({ ...inner, part: 'appraisal' }));
  }
  if (field.fields === GEMSTONE_FIELDS) {
    const ofStones = field.fields
      .filter(({ key }) => key !== 'type')
      .map(inner => ({
        ...inner,
        part: 'stones',
        isImportOnly: IN_GEMSTONES_CELL.includes(inner.key),
      }));
    return [{ key: field.key, kind: 'gemstones' }, ...ofStones];
  }
  if (field.key === 'sheetPhotoName')
    return [{ ...field, isImportOnly: true, takesSeveralColumns: true }];
  return field.isBookkeeping || field.isLink || cellKindOf(field).hasNoColumn ? [] : [field];
};

const FIELDS_BY_TOPIC = Object.entries({ ...STATUS_FIELDS, gift: GIFT_FIELDS });

/** A field's `topic` is what it says of its piece: that it was a gift, or sold, given or lost. */
const withTopic = field => ({
  ...field,
  topic: FIELDS_BY_TOPIC.find(([, fields]) => fields.some(({ key }) => key === field.key))?.[0],
});

const PIECE_COLUMNS = JEWELRY_FIELDS.flatMap(columnsOf).map(withTopic);

const foreignColumnOf = field => ({
  key: foreignKeyOf(field.key),
  kind: 'foreign',
  part: field.part,
  topic: field.topic,
  moneyField: field,
});

const ANSWER_COLUMNS = Object.entries(ANSWER_TOPICS).map(([key, topic]) => ({
  key,
  topic,
  kind: 'answer',
  isImportOnly: true,
}));

const RELEASED_KEYS = Object.keys(RELEASED_HEADINGS);

const placeOf = ({ key }) =>
  RELEASED_KEYS.includes(key) ? RELEASED_KEYS.indexOf(key) : RELEASED_KEYS.length;

/** Everything that a spreadsheet's column can be, in the order of an export. */
export const SHEET_FIELDS = [
  ...PIECE_COLUMNS,
  ...PIECE_COLUMNS.filter(({ kind }) => kind === 'money').map(foreignColumnOf),
  { key: 'currency', kind: 'rowCurrency', part: 'row' },
  { key: 'id', kind: 'id', part: 'row' },
  { key: 'weightUnit', kind: 'unit', part: 'row', isImportOnly: true },
  { key: 'fineness', kind: 'fineness', isImportOnly: true },
  ...ANSWER_COLUMNS,
].sort((a, b) => placeOf(a) - placeOf(b));

export const FIELD_BY_KEY = Object.fromEntries(SHEET_FIELDS.map(field => [field.key, field]));

/** A column that no release has exported takes its form's label, or else a string of its own. */
export const headingOf = field =>
  RELEASED_HEADINGS[field.key] ??
  (field.moneyField
    ? translate('csv:headings.foreign', { heading: headingOf(field.moneyField) })
    : translate(`csv:headings.${field.key}`, { defaultValue: labelOf(field) }));

export const isDateField = field => !!field && !!cellKindOf(field).isDate;

/** A column that matches no field is either added to Notes or left out. */
export const TO_NOTES = 'toNotes';
export const LEFT_OUT = 'leftOut';
