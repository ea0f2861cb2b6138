import { labelOf, translate } from '../../../localization';
import {
  APPRAISAL_FIELDS,
  foreignKeyOf,
  GEMSTONE_FIELDS,
  GIFT_FIELDS,
  JEWELRY_FIELDS,
  STATUS_FIELDS,
} from '../../../records';

/** What the Gemstones cell itself holds. Any other field of a stone has a column of its own. */
const IN_GEMSTONES_CELL = ['type', 'count', 'carat'];

/** People's formulas point at these columns, so they keep their places. Other fields follow them. */
const FIRST_COLUMNS = `
  name designer categoryId locationId collectionId material size lengthValue lengthUnit weightGrams
  serialNumber gemstones color cut clarity purchasePrice purchaseDate purchaseStore giftFrom
  giftDate giftOccasion appraisedValue appraisalDate appraiser details notes status soldDate soldTo
  soldAmount givenTo givenDate lostDate lostReference currency id`
  .trim()
  .split(/\s+/);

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
  if (field.key === 'sheetPhotoName') return [{ ...field, isImportOnly: true }];
  return field.isBookkeeping || ['rows', 'references'].includes(field.kind) ? [] : [field];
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

/** Columns of yes and no, each about one `topic`. */
const ANSWER_COLUMNS = Object.entries({
  ...{ isGift: 'gift', isInherited: 'inherited', isOwned: 'owned' },
  ...{ isSold: 'sold', isGiven: 'given', isLost: 'lost' },
}).map(([key, topic]) => ({ key, topic, kind: 'answer', isImportOnly: true }));

const placeOf = ({ key }) =>
  FIRST_COLUMNS.includes(key) ? FIRST_COLUMNS.indexOf(key) : FIRST_COLUMNS.length;

/** Everything that a spreadsheet's column can be, in the order of an export. */
export const SHEET_FIELDS = [
  ...PIECE_COLUMNS,
  ...PIECE_COLUMNS.filter(({ kind }) => kind === 'money').map(foreignColumnOf),
  { key: 'currency', kind: 'currency', part: 'row' },
  { key: 'id', kind: 'id', part: 'row' },
  { key: 'weightUnit', kind: 'unit', part: 'row', isImportOnly: true },
  { key: 'fineness', kind: 'fineness', isImportOnly: true },
  ...ANSWER_COLUMNS,
].sort((a, b) => placeOf(a) - placeOf(b));

export const FIELD_BY_KEY = Object.fromEntries(SHEET_FIELDS.map(field => [field.key, field]));

/** A column's heading is the form's label, or a string of our own where no form has the field. */
export const headingOf = field =>
  field.moneyField
    ? translate('csv:headings.foreign', { heading: labelOf(field.moneyField) })
    : translate(`csv:headings.${field.key}`, { defaultValue: labelOf(field) });

export const isDateField = field => field?.kind === 'date' || field?.kind === 'roughDate';

/** The two fates of a column that is no field. */
export const TO_NOTES = 'toNotes';
export const LEFT_OUT = 'leftOut';

/** Long work goes in slices of this many rows, so that the screen can draw in between. */
export const ROWS_PER_SLICE = 1000;
