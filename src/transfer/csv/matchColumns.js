import { GIFT_FIELDS, STATUS_FIELDS } from '../../records';
import { createCellReader, meansNothing } from './cellReaders';
import { SHEET_FIELDS, TO_NOTES } from './columns';
import { isFigure } from './findHeadings';
import { HEADING_KEYS, headingKeyOf, looseKeysOf } from './headings';
import { isPieceId } from './rowIds';

const SAMPLE_SIZE = 20;
const ANY_CONTEXT = { decimalMark: '.', today: '9999', labelIdOf: String };

const GROUPS = [GIFT_FIELDS, ...Object.values(STATUS_FIELDS)];

const samplesOf = (rows, index) => {
  const samples = [];
  for (let at = 0; at < rows.length && samples.length < SAMPLE_SIZE; at += 1) {
    const cell = rows[at][index];
    if (cell) samples.push(cell);
  }
  return samples;
};

// A year is evidence of a date column, even where the field wants a whole date.
const leniently = field => (field.kind === 'date' ? { ...field, kind: 'roughDate' } : field);

const readsMostly = (column, field) =>
  ['DMY', 'MDY'].some(dateOrder => {
    const read = createCellReader(
      { ...column, field: leniently(field) },
      { ...ANY_CONTEXT, dateOrder }
    );
    const telling = column.samples.filter(cell => !meansNothing(cell));
    return telling.filter(cell => read(cell).problem).length * 2 <= telling.length;
  });

const countFieldsFor = key => [...HEADING_KEYS.values()].filter(keys => keys.includes(key)).length;

/** Where a heading could mean several things ("Item", "Sold", "ID"), the cells decide. */
const suits = (column, field, matched) => {
  if (field.key === 'id') return column.samples.some(isPieceId);
  if (field.part === 'stones') return matched.has('gemstones');
  const isAmbiguous = field.key === 'name' ? column.key !== 'name' : countFieldsFor(column.key) > 1;
  if (!isAmbiguous) return true;
  return field.kind === 'text' ? !column.samples.every(isFigure) : readsMostly(column, field);
};

/** A loose heading counts only where the field has none of its own, not even over an empty column. */
const keysToTry = (field, sheetKeys, matched) => {
  const keys = HEADING_KEYS.get(field);
  const group = GROUPS.find(fields => fields.some(({ key }) => key === field.key));
  const isInCompany = group?.some(({ key }) => matched.has(key));
  return isInCompany && !keys.some(key => sheetKeys.includes(key)) ? looseKeysOf(field) : keys;
};

/**
 * The sheet's columns that hold anything, each with a `target`: a field's key, `TO_NOTES` or
 * `LEFT_OUT`. `chosen` holds the owner's own targets by column index; the rest are guessed.
 */
export const matchColumns = (sheet, chosen = {}) => {
  const sheetKeys = sheet.headings.map(headingKeyOf);
  const columns = sheet.headings
    .map((heading, index) => ({
      index,
      heading,
      key: sheetKeys[index],
      samples: samplesOf(sheet.rows, index),
    }))
    .filter(({ samples }) => samples.length > 0);

  const targets = { ...chosen };
  const matched = new Set(Object.values(chosen));
  SHEET_FIELDS.filter(({ key }) => !matched.has(key)).forEach(field => {
    const column = keysToTry(field, sheetKeys, matched)
      .flatMap(key => columns.filter(other => other.key === key && !targets[other.index]))
      .find(candidate => suits(candidate, field, matched));
    if (!column) return;
    targets[column.index] = field.key;
    matched.add(field.key);
  });

  return columns.map(({ index, heading, samples }) => ({
    index,
    heading,
    sample: samples[0],
    target: targets[index] ?? TO_NOTES,
    field: SHEET_FIELDS.find(({ key }) => key === targets[index]),
  }));
};
