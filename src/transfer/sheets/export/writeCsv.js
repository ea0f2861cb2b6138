import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { translate } from '../../../localization';
import { latestAppraisalOf } from '../../../records';
import { hundredthsToText, inChunks, letScreenDraw, memoizeByValue } from '../../../utilities';
import { headingOf, ROWS_PER_SLICE, SHEET_FIELDS } from '../columns/columns';
import { writeGemstones, writeStoneField } from '../cells/gemstoneText';
import { writeList } from '../cells/listText';
import { guardText } from '../cells/textGuard';

const EXPORTED = SHEET_FIELDS.filter(field => !field.isImportOnly);
const BYTE_ORDER_MARK = '\ufeff';

/** Numbers and dates are meant to be numbers and dates. Every other kind is guarded as text. */
const VALUE_KINDS = [
  'money',
  'foreign',
  'measure',
  'date',
  'roughDate',
  'choice',
  'currency',
  'id',
];

const valueGetterOf = ({ key, part }, currency) => {
  if (key === 'currency') return () => currency;
  if (part === 'appraisal') return piece => latestAppraisalOf(piece)?.[key];
  return part === 'stones' ? piece => piece.gemstones : piece => piece[key];
};

const textWriterOf = ({ key, kind, part, labelType }, labels) => {
  if (part === 'stones') return stones => writeStoneField(stones, key);
  if (labelType) return id => labels[labelType].byId.get(id)?.name ?? '';
  switch (kind) {
    case 'gemstones':
      return writeGemstones;
    case 'textList':
      return writeList;
    case 'money':
      return memoizeByValue(hundredthsToText);
    case 'foreign':
      return ({ currency, amount }) => `${currency} ${hundredthsToText(amount)}`;
    case 'choice':
      return memoizeByValue(value => translate(`fields:choices.${key}.${value}`));
    default:
      return String;
  }
};

// Semicolons and tabs too: a spreadsheet that splits there must not find a formula after one.
const linesOf = rows => `${Papa.unparse(rows, { quotes: cell => /[;\t]/.test(cell) })}\r\n`;

/** Hands the file to `append(bytes)` a slice at a time. `labels` is the store's index of labels. */
export const writeCsv = async (pieces, { labels, currency }, append) => {
  const encoder = new TextEncoder();
  const cellWriters = EXPORTED.map(field => {
    const valueOf = valueGetterOf(field, currency);
    const textOf = textWriterOf(field, labels);
    const guard = memoizeByValue(guardText);
    const write = VALUE_KINDS.includes(field.kind) ? textOf : value => guard(textOf(value));
    return piece => {
      const value = valueOf(piece);
      return value === undefined ? undefined : write(value);
    };
  });

  await append(encoder.encode(BYTE_ORDER_MARK + linesOf([EXPORTED.map(headingOf)])));
  for (const slice of inChunks(pieces, ROWS_PER_SLICE)) {
    const rows = slice.map(piece => cellWriters.map(write => write(piece)));
    await append(encoder.encode(linesOf(rows)));
    await letScreenDraw();
  }
};
