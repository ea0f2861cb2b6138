import { labelOf, translate } from '../../localization';
import { APPRAISAL_FIELDS, GEMSTONE_FIELDS, JEWELRY_FIELDS } from '../../records';

/** What the Gemstones cell itself holds. Any other field of a stone has a column of its own. */
const IN_GEMSTONES_CELL = ['type', 'count', 'carat'];

const NOT_IN_SHEETS = [
  'photos',
  'stays',
  'papers',
  'goesWithIds',
  'giftKind',
  'otherGivers',
  'meantFor',
  'story',
  'soldFees',
  'givenOccasion',
  'givenNote',
];

/** `part` says where in a piece the value lives, when that is not the piece itself. */
const columnsOf = field => {
  if (NOT_IN_SHEETS.includes(field.key) || field.isBookkeeping) return [];
  if (field.key === 'appraisals') {
    return APPRAISAL_FIELDS.map(inner => ({ ...inner, part: 'appraisal' }));
  }
  if (field.fields !== GEMSTONE_FIELDS) return [field];
  return [
    { key: field.key, kind: 'gemstones' },
    ...field.fields
      .filter(({ key }) => key !== 'type')
      .map(inner => ({
        ...inner,
        part: 'stones',
        isImportOnly: IN_GEMSTONES_CELL.includes(inner.key),
      })),
  ];
};

/** Everything that a spreadsheet's column can be, in the order of an export. */
export const SHEET_FIELDS = [
  ...JEWELRY_FIELDS.flatMap(columnsOf),
  { key: 'weightUnit', kind: 'unit', part: 'row', isImportOnly: true },
  { key: 'currency', kind: 'currency', part: 'row' },
  { key: 'id', kind: 'id', part: 'row' },
];

/** A column's heading is the form's label, or a string of our own where no form has the field. */
export const headingOf = field =>
  translate(`csv:headings.${field.key}`, { defaultValue: labelOf(field) });

/** The two fates of a column that is no field. */
export const TO_NOTES = 'toNotes';
export const LEFT_OUT = 'leftOut';

/** Long work goes in slices of this many rows, so that the screen can draw in between. */
export const ROWS_PER_SLICE = 1000;
