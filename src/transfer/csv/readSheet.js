import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { translate } from '../../localization';
import { UserError } from '../../utilities';
import { findHeadings } from './findHeadings';
import { withUnitBelow } from './headings';
import { isPieceId } from './rowIds';
import { MAX_ROWS, splitRows, tooManyRows } from './splitRows';

const MAX_MEGABYTES = 50;
const TOTALS = new RegExp(translate('csv:words.totalsPattern'), 'i');

const RULED_LINE = /^(?:`{3}|[-=_*]{3,})$/;

const textOf = bytes => {
  let text;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(`csv:refusals.${bytes.includes(0) ? 'notText' : 'notDecoded'}`);
  }
  if (/^[^\r\n]{0,100}\0/.test(text)) throw new UserError('csv:refusals.notText');
  return text;
};

/** A, B ... Z, AA, as a spreadsheet letters its columns. */
const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const filledWidthOf = cells => {
  let width = cells.length;
  while (!cells[width - 1]) width -= 1;
  return width;
};

const isTotalsOrLine = cells =>
  TOTALS.test(cells[0] || cells.find(Boolean)) ||
  cells.every(cell => !cell || RULED_LINE.test(cell));

/** The headings joined with a row of units under them; undefined where that row is anything else. */
const joinUnits = (headings, below) => {
  const joined = headings.map((heading, index) => withUnitBelow(heading, below?.[index] ?? ''));
  return below?.length <= headings.length && !below[0] && !joined.includes(undefined)
    ? joined
    : undefined;
};

/**
 * Makes a sheet of rows of trimmed cells, none of them empty:
 * - `headings` has a name for every column, and `headingRow` is absent where the file has none;
 * - `rows` are the pieces, and `rowNumbers` their places in the file;
 * - `otherRows` numbers the titles, totals, units, ruled lines and repeated headings;
 * - a row with more than `width` filled cells runs past the headings.
 */
const sheetOfRows = (allRows, allNumbers) => {
  if (allRows.length === 0) throw new UserError('csv:refusals.empty');
  const { at, known, isMissing } = findHeadings(allRows);
  const written = isMissing ? [] : allRows[at];
  const withUnits = joinUnits(written, allRows[at + 1]);
  const isNoPiece = cells =>
    (withUnits && cells === allRows[at + 1]) ||
    (cells[0] === written[0] && written.every((heading, index) => heading === cells[index])) ||
    (isTotalsOrLine(cells) && !cells.some(isPieceId));

  const sheet = { rows: [], rowNumbers: [], otherRows: allNumbers.slice(0, at) };
  let columnCount = written.length && filledWidthOf(written);
  for (let index = isMissing ? at : at + 1; index < allRows.length; index += 1) {
    const cells = allRows[index];
    if (isNoPiece(cells)) sheet.otherRows.push(allNumbers[index]);
    else {
      sheet.rows.push(cells);
      sheet.rowNumbers.push(allNumbers[index]);
      if (cells.length > columnCount) columnCount = Math.max(columnCount, filledWidthOf(cells));
    }
  }
  if (sheet.rows.length === 0) throw new UserError('csv:refusals.empty');
  if (sheet.rows.length > MAX_ROWS) throw tooManyRows();

  return {
    ...sheet,
    headings: Array.from(
      { length: columnCount },
      (_, index) =>
        (withUnits ?? written)[index] || translate('csv:unnamedColumn', { letter: letterOf(index) })
    ),
    headingRow: isMissing ? undefined : allNumbers[at],
    hasKnownHeading: known > 0,
    width: written.length || columnCount,
  };
};

/** Reads a picked file into a sheet, or refuses it with a `UserError` that names the fix. */
export const readSheet = async file => {
  if (file.size > MAX_MEGABYTES * 1024 * 1024) {
    throw new UserError('csv:refusals.tooLarge', { megabytes: MAX_MEGABYTES });
  }
  const { rows, rowNumbers } = await splitRows(textOf(await file.read(0, file.size)));
  return { ...sheetOfRows(rows, rowNumbers), fileName: file.name };
};
