import Papa from 'papaparse';

import { letScreenDraw, UserError } from '../../../utilities';
import { findHeadings, TOP_ROWS } from '../tables/findHeadings';

export const MAX_ROWS = 50000;
export const MAX_COLUMNS = 200;
// A spreadsheet program may save every one of its million empty rows.
const MAX_ROWS_WITH_EMPTY = 1100000;
const LONGEST_ROW = 2000000;
const SLICE_LENGTH = 100000;

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const NO_SEPARATOR = Papa.UNIT_SEP;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\r?\n/i;

// Trimming the cells takes the CR off a CRLF, so mixed line ends do no harm.
const parseRows = (text, delimiter, { preview, isCut } = {}) =>
  new Papa.Parser({ delimiter, newline: '\n', preview, fastMode: false }).parse(text, 0, isCut);

/** The start of `text`, with a lone CR as the line end that it is. No character moves. */
const startOf = (text, length = SLICE_LENGTH) =>
  text.slice(0, length).replace(/\r(?=[^\n])/g, '\n');

const isFilled = cells => cells.some(Boolean);
const trimAll = cells => cells.map(cell => cell.trim());

const rateSeparator = (sample, separator) => {
  const rows = parseRows(sample, separator, { preview: TOP_ROWS * 10 })
    .data.map(trimAll)
    .filter(isFilled);
  if (rows.length === 0) return { separator, known: 0, even: 0 };
  const { at, known } = findHeadings(rows);
  const width = rows[at].length;
  const even = rows.filter(cells => cells.length === width).length;
  // A quote opens a cell only straight after the separator, so `a, "b"` needs the space in it.
  const quotes = rows.flat().filter(cell => cell[0] === '"').length;
  return { separator, known, even: width > 1 ? even : 0, quotes };
};

/** The separator that shows the most headings, then the one that gives the most even rows. */
const chooseSeparator = text => {
  const sample = startOf(text);
  const [best] = SEPARATORS.map(separator => rateSeparator(sample, separator))
    .filter(({ even }) => even > 0)
    .sort((a, b) => b.known - a.known || b.even - a.even || a.quotes - b.quotes);
  // In a plain list of names, a comma is part of a name.
  return best && best.known >= rateSeparator(sample, NO_SEPARATOR).known
    ? best.separator
    : NO_SEPARATOR;
};

export const tooManyRows = () => new UserError('csv:refusals.tooManyRows', { count: MAX_ROWS });

export const tooManyColumns = () =>
  new UserError('csv:refusals.tooManyColumns', { count: MAX_COLUMNS });

/** How many empty rows `text` begins with, and their length. Parsing them would cost far more. */
const emptyRowsAtStart = (text, separator) => {
  const slice = startOf(text);
  const filledAt = slice.search(new RegExp(`[^\\s${separator.replace(/\W/g, '\\$&')}]`));
  const length = slice.lastIndexOf('\n', filledAt < 0 ? undefined : filledAt) + 1;
  return { count: slice.slice(0, length).split('\n').length - 1, length };
};

/** The whole rows in the first slice of `text`, and their length. Slices bound time and memory. */
const firstRows = (text, separator) => {
  for (const length of [SLICE_LENGTH, LONGEST_ROW]) {
    const slice = startOf(text, length);
    if (text.length <= length) return { ...parseRows(slice, separator), length };
    const { data, errors, meta } = parseRows(slice, separator, { isCut: true });
    if (data.length > 0) {
      return { data, errors: errors.filter(({ row }) => row < data.length), length: meta.cursor };
    }
  }
  const endless = parseRows(startOf(text, LONGEST_ROW), separator);
  if (endless.errors.length > 0) return endless;
  throw endless.data[0].length > MAX_COLUMNS
    ? tooManyColumns()
    : new UserError('csv:refusals.rowTooLong');
};

/** Quotes the cells, such as `"Love" bangle`, that only happen to begin with a quotation. */
const withQuotationsQuoted = (text, separator) => {
  const mark = separator[0].replace(/\W/, '\\$&');
  const cellEnd = `(?=[${mark}\\r\\n]|$)`;
  const quoted = `"[^"]*(?:""[^"]*){0,1000}" *${cellEnd}`;
  const quotation = `"[^"${mark}\\r\\n]{1,200}"[^"${mark}\\r\\n][^${mark}\\r\\n]{0,500}${cellEnd}`;
  return text.replace(
    new RegExp(`(?<=^|[${mark}\\r\\n] ?)(?:${quoted}|(${quotation}))`, 'g'),
    (cell, isQuotation) => (isQuotation ? `"${cell.replace(/"/g, '""')}"` : cell)
  );
};

/** The rows that are not empty, each as its trimmed `cells` and the `number` that a spreadsheet shows. */
export const splitRows = async fileText => {
  let lines = fileText.replace(/\ufeff/g, '');
  let isMended = false;
  const declared = SEPARATOR_LINE.exec(startOf(lines));
  const separator = declared?.[1] ?? chooseSeparator(lines);

  const rows = [];
  let passed = 0;
  for (let at = declared?.[0].length ?? 0; at < lines.length;) {
    const rest = lines.slice(at, at + LONGEST_ROW + 1);
    const empty = emptyRowsAtStart(rest, separator);
    const { data, errors, length } =
      empty.count > 0 ? { ...empty, data: [], errors: [] } : firstRows(rest, separator);
    passed += empty.count;
    // After a stray quote there is no telling where cells and rows end.
    if (errors.length > 0 && (isMended || withQuotationsQuoted(rest, separator) === rest)) {
      throw new UserError('csv:refusals.strayQuote', { row: passed + errors[0].row + 1 });
    }
    if (errors.length > 0) {
      lines = lines.slice(0, at) + withQuotationsQuoted(lines.slice(at), separator);
      isMended = true;
      continue; // eslint-disable-line no-continue
    }
    for (const untrimmed of data) {
      passed += 1;
      if (untrimmed.splice(MAX_COLUMNS).join('').trim()) throw tooManyColumns();
      const cells = trimAll(untrimmed);
      if (isFilled(cells)) rows.push({ number: passed, cells });
    }
    if (rows.length > MAX_ROWS + TOP_ROWS || passed > MAX_ROWS_WITH_EMPTY) throw tooManyRows();
    at += length;
    await letScreenDraw();
  }
  return rows;
};
