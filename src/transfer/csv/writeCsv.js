import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

import { translate } from '../../localization';
import { latestAppraisalOf } from '../../records';
import { hundredthsToText, inChunks, letScreenDraw, memoizeByValue } from '../../utilities';
import { headingOf, ROWS_PER_SLICE, SHEET_FIELDS } from './columns';
import { guardText } from './formulaGuard';
import { writeGemstones, writeStoneField } from './gemstoneText';

const EXPORTED = SHEET_FIELDS.filter(field => !field.isImportOnly);
const BYTE_ORDER_MARK = '\ufeff';

const valueGetterOf = ({ key, part }, currency) => {
  if (key === 'currency') return () => currency;
  if (part === 'appraisal') return piece => latestAppraisalOf(piece)?.[key];
  return part === 'stones' ? piece => piece.gemstones : piece => piece[key];
};

const textWriterOf = ({ key, kind, part, labelType }, labels) => {
  if (part === 'stones') return stones => writeStoneField(stones, key);
  if (labelType) return id => labels[labelType].byId.get(id)?.name ?? '';
  if (kind === 'gemstones') return writeGemstones;
  if (kind === 'money') return memoizeByValue(hundredthsToText);
  if (kind === 'choice')
    return memoizeByValue(value => translate(`fields:choices.${key}.${value}`));
  return String;
};

// Semicolons and tabs too: a spreadsheet that splits there must not find a formula after one.
const NEEDS_QUOTES = /[",;\t\r\n]/;

// Papa.unparse takes three times as long on an interpreter, as it also searches every empty cell.
const cellOf = text => (NEEDS_QUOTES.test(text) ? `"${text.replace(/"/g, '""')}"` : text);

const linesOf = rows => rows.map(cells => `${cells.join(',')}\r\n`).join('');

/** Hands the file to `append(bytes)` a slice at a time. `labels` is the store's index of labels. */
export const writeCsv = async (pieces, { labels, currency }, append) => {
  const encoder = new TextEncoder();
  const cellWriters = EXPORTED.map(field => {
    const valueOf = valueGetterOf(field, currency);
    const textOf = textWriterOf(field, labels);
    return piece => {
      const value = valueOf(piece);
      return value === undefined ? '' : cellOf(guardText(textOf(value)));
    };
  });

  await append(encoder.encode(BYTE_ORDER_MARK + linesOf([EXPORTED.map(headingOf).map(cellOf)])));
  for (const slice of inChunks(pieces, ROWS_PER_SLICE)) {
    const rows = slice.map(piece => cellWriters.map(write => write(piece)));
    await append(encoder.encode(linesOf(rows)));
    await letScreenDraw();
  }
};
