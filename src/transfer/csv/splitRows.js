import Papa from 'papaparse';

import { letScreenDraw, UserError } from '../../utilities';
import { ROWS_PER_SLICE } from './columns';
import { findHeadings, TOP_ROWS } from './findHeadings';

export const MAX_ROWS = 50000;
export const MAX_COLUMNS = 200;
// A spreadsheet program may save every one of its million empty rows.
const MAX_ROWS_WITH_EMPTY = 1100000;
const SAMPLE_LENGTH = 100000;

const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
const NO_SEPARATOR = Papa.UNIT_SEP;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*\r?\n/i;

// Trimming the cells takes the CR off a CRLF, so mixed line ends do no harm.
const parseRows = (text, delimiter, preview) =>
  Papa.parse(text, { delimiter, newline: '\n', preview, fastMode: false });

const isFilled = cells => cells.some(Boolean);
const trimAll = cells => cells.map(cell => cell.trim());

const rateSeparator = (sample, separator) => {
  const rows = parseRows(sample, separator, TOP_ROWS * 10)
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
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [best] = SEPARATORS.map(separator => rateSeparator(sample, separator))
    .filter(({ even }) => even > 0)
    .sort((a, b) => b.known - a.known || b.even - a.even || a.quotes - b.quotes);
  // In a plain list of names, a comma is part of a name.
  return best && best.known >= rateSeparator(sample, NO_SEPARATOR).known
    ? best.separator
    : NO_SEPARATOR;
};

export const tooManyRows = () => new UserError('csv:refusals.tooManyRows', { count: MAX_ROWS });

/** The rows that are not empty, as trimmed cells, and the number that a spreadsheet shows for each. */
export const splitRows = async fileText => {
  const lines = fileText.replace(/\ufeff/g, '').replace(/\r(?!\n)/g, '\n');
  const declared = SEPARATOR_LINE.exec(lines);
  let rest = declared ? lines.slice(declared[0].length) : lines;
  const separator = declared?.[1] ?? chooseSeparator(rest);

  const rows = [];
  const rowNumbers = [];
  let passed = 0;
  while (rest) {
    // Empty rows are cheap, so the longer a run of them, the bigger the stride.
    const stride = ROWS_PER_SLICE + passed - (rowNumbers.at(-1) ?? 0);
    const { data, errors, meta } = parseRows(rest, separator, stride);
    // After a stray quote there is no telling where cells and rows end.
    if (errors.length > 0) {
      throw new UserError('csv:refusals.strayQuote', { row: passed + errors[0].row + 1 });
    }
    for (const untrimmed of data) {
      passed += 1;
      const cells = trimAll(untrimmed);
      if (isFilled(cells)) {
        rows.push(cells);
        rowNumbers.push(passed);
      }
    }
    if (rows.length > MAX_ROWS + TOP_ROWS || passed > MAX_ROWS_WITH_EMPTY) throw tooManyRows();
    rest = meta.truncated ? rest.slice(meta.cursor) : '';
    await letScreenDraw();
  }
  return { rows, rowNumbers };
};
