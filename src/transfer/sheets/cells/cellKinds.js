import { FIELD_KINDS, isId, LABEL_FIELDS } from '../../../records';
import { currenciesOfMark, foldText, hundredthsToText, memoizeByObject } from '../../../utilities';
import { isPieceId } from '../plan/rowIds';
import { answerIn } from '../words';
import { readDateCell, writeDateCell } from './dateCells';
import { readGemstones, readStoneField, writeGemstones, writeStoneField } from './gemstoneText';
import { itemsOf, unescapeItem, writeList } from './listText';
import { isUnit, MEASURES, readMeasureCell } from './measureCells';
import { readMoneyCell, withDecimals } from './numberCells';
import { readAnswer, readGiftKind, readStatus } from './statusCells';

const KARAT = /^(8|9|10|12|14|15|18|21|22|24) ?(k|kt|ct|c|[ck]arats?)?\.?$/i;

const readAsTyped = (cell, field, context) => FIELD_KINDS[field.kind].read(cell, field, context);

const showAsInApp = (value, field) => FIELD_KINDS[field.kind].show(value, field);

/** A number that a workbook stored has a decimal point, whatever the column's texts have. */
const numberReader = (decimals, read) => (cell, field, context) =>
  context.numberTexts?.has(cell)
    ? read(withDecimals(cell, decimals), { ...context, decimalMark: '.' }, field)
    : read(cell, context, field);

const readMeasure = (text, context, { key }) => readMeasureCell(text, key, context);

/** A label is named by its text. Any other record is named by its id. */
const readReference = (cell, { labelType }, { labelIdOf }) => {
  if (!labelType) return isId(cell) ? { value: cell } : { problem: 'notId' };
  const name = FIELD_KINDS.text.read(cell, LABEL_FIELDS[0]);
  return name.value ? { value: labelIdOf(labelType, name.value) } : name;
};

const writeReference = (id, { labelType }, { labels }) =>
  labelType ? (labels[labelType].byId.get(id)?.name ?? '') : id;

const readChoice = (cell, field) => {
  const value = field.choices.find(
    choice => foldText(showAsInApp(choice, field)) === foldText(cell)
  );
  return value === undefined ? { problem: 'notChoice' } : { value };
};

const readFlag = cell => {
  const value = answerIn(cell, true);
  return value === undefined ? { problem: 'notAnswer' } : { value };
};

const readFineness = cell => {
  const [, number, unit = 'k'] = KARAT.exec(cell) ?? [];
  if (!number) return { problem: 'notKarat' };
  return { value: number + (/^k/i.test(unit) ? 'k' : 'ct') };
};

const checkUnit = cell => (isUnit(cell.toLowerCase()) ? {} : { problem: 'notUnit' });

const readLengthUnit = cell => ({
  ...checkUnit(cell),
  value: MEASURES.lengthValue.units.get(cell.toLowerCase())?.storedUnit,
});

const TEXT = { read: readAsTyped, write: String, isText: true };
const DATE = { read: readDateCell, write: writeDateCell, isUnguarded: true, isDate: true };
const AMOUNT = { read: numberReader(2, readMoneyCell), isUnguarded: true, hasDecimals: true };
const NO_COLUMN = { hasNoColumn: true };

/**
 * How each kind of field is read from and written to a spreadsheet's cell:
 * - `read(cell, field, context)` gives one of the results that `createCellReader` lists;
 * - `write(value, field, { labels })` gives the cell's text;
 * - `isText`: the cell may hold any words, so in the app's own export "n/a" or "No" is its value;
 * - `hasFixedWords`: a word that the kind knows is its value in any sheet, even "None" or "No";
 * - `isUnguarded`: a spreadsheet may take it for a number or a date, so it gets no apostrophe;
 * - `isDate`, `hasDecimals`: an import must work out the column's date order or decimal mark;
 * - `hasNoColumn`: the field travels only in backups and sync.
 */
const CELL_KINDS = {
  text: TEXT,
  longText: TEXT,
  textList: {
    read: (cell, field) => FIELD_KINDS.textList.read(itemsOf(cell).map(unescapeItem), field),
    write: writeList,
    isText: true,
  },
  reference: { read: readReference, write: writeReference, isText: true },
  money: { ...AMOUNT, write: hundredths => hundredthsToText(hundredths) },
  measure: {
    read: numberReader(3, readMeasure),
    write: String,
    isUnguarded: true,
    hasDecimals: true,
  },
  count: { read: readAsTyped, write: String, isUnguarded: true },
  roughDate: DATE,
  date: DATE,
  anyDate: DATE,
  choice: { read: readChoice, write: showAsInApp, hasFixedWords: true },
  flag: { read: readFlag, write: showAsInApp, hasFixedWords: true },
  currency: { read: readAsTyped, write: String },
  references: NO_COLUMN,
  idSet: NO_COLUMN,
  rows: NO_COLUMN,
  photoName: NO_COLUMN,
  fileName: NO_COLUMN,
  instant: NO_COLUMN,

  // These are kinds of column that no stored field has. Those without `write` are only imported.
  foreign: {
    ...AMOUNT,
    write: ({ currency, amount }) => `${currency} ${hundredthsToText(amount)}`,
  },
  gemstones: { read: readGemstones, write: writeGemstones, isText: true },
  rowCurrency: {
    read: (cell, field, { currency }) =>
      currenciesOfMark(cell, currency) ? {} : { problem: 'notCurrency' },
    write: String,
    isUnguarded: true,
  },
  id: {
    read: cell => (isPieceId(cell) ? {} : { problem: 'notId' }),
    write: String,
    isUnguarded: true,
  },
  answer: { read: readAnswer },
  fineness: { read: readFineness },
  unit: { read: checkUnit },
};

/** People write these choices in many more ways than their labels. */
const READERS_BY_KEY = {
  status: readStatus,
  giftKind: readGiftKind,
  lengthUnit: readLengthUnit,
};

/** A field of the stones has one cell for all of a piece's stones. */
const FOR_EVERY_STONE = {
  read: (cell, { key }) => readStoneField(cell, key),
  write: (stones, { key }) => writeStoneField(stones, key),
  hasDecimals: false,
};

/** The entry of `CELL_KINDS` that applies to a field. */
export const cellKindOf = memoizeByObject(field => {
  const kind = CELL_KINDS[field.kind];
  if (!kind) throw new Error(`CELL_KINDS lacks the kind "${field.kind}" of "${field.key}".`);
  if (field.part === 'stones') return { ...kind, ...FOR_EVERY_STONE };
  const read = READERS_BY_KEY[field.key];
  return read ? { ...kind, read, hasFixedWords: false } : kind;
});
