import { TextEncoder } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { latestAppraisalOf } from '../../../records';
import { inChunks, letScreenDraw, memoizeByValue } from '../../../utilities';
import { cellKindOf } from '../cells/cellKinds';
import { guardText } from '../cells/textGuard';
import { headingOf, SHEET_FIELDS } from '../columns/columns';

const EXPORTED = SHEET_FIELDS.filter(field => !field.isImportOnly);
const BYTE_ORDER_MARK = '\ufeff';

const valueGetterOf = ({ key, part }, currency) => {
  if (key === 'currency') return () => currency;
  if (part === 'appraisal') return piece => latestAppraisalOf(piece)?.[key];
  return part === 'stones' ? piece => piece.gemstones : piece => piece[key];
};

/** Returns a function that gives a piece's cell in this column, or undefined for a blank one. */
const cellWriterOf = (field, context) => {
  const { write, isUnguarded } = cellKindOf(field);
  const valueOf = valueGetterOf(field, context.currency);
  const guard = isUnguarded ? String : memoizeByValue(guardText);
  const textOf = value => guard(write(value, field, context));
  // Most columns repeat a few values, whereas no two pieces share a list or an object.
  const rememberedTextOf = memoizeByValue(textOf);
  return piece => {
    const value = valueOf(piece);
    if (value === undefined) return undefined;
    return typeof value === 'object' ? textOf(value) : rememberedTextOf(value);
  };
};

// A cell with a semicolon or a tab is quoted too. Some spreadsheets split at those, and would run
// a formula that followed one.
const linesOf = rows => `${Papa.unparse(rows, { quotes: cell => /[;\t]/.test(cell) })}\r\n`;

const ROWS_PER_WRITE = 1000;

/** Hands the file to `append(bytes)` a slice at a time. `labels` is the store's index of labels. */
export const writeCsv = async (pieces, { labels, currency }, append) => {
  const encoder = new TextEncoder();
  const cellWriters = EXPORTED.map(field => cellWriterOf(field, { labels, currency }));

  await append(encoder.encode(BYTE_ORDER_MARK + linesOf([EXPORTED.map(headingOf)])));
  for (const slice of inChunks(pieces, ROWS_PER_WRITE)) {
    const rows = slice.map(piece => cellWriters.map(write => write(piece)));
    await append(encoder.encode(linesOf(rows)));
    await letScreenDraw();
  }
};
