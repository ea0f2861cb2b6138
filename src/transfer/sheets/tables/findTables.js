import { translate } from '../../../localization';
import { memoizeByValue } from '../../../utilities';
import { countFilled, findHeadings, isFigure, mayBeHeadings, TOP_ROWS } from './findHeadings';
import { headingKeyOf } from '../columns/headingKeys';
import {
  countKnownHeadings,
  isKnownHeading,
  isNameHeading,
  withUnitBelow,
} from '../columns/headings';
import { isFormulaError } from '../words';

const RULED_LINE = /^(?:`{3}|[-=_*]{3,})$/;
const HAS_DIGIT = /\d/;

/** A, B ... Z, AA, as a spreadsheet letters its columns. */
const letterOf = index =>
  (index >= 26 ? letterOf(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

const filledWidthOf = cells => {
  let width = cells.length;
  while (width > 0 && !cells[width - 1]) width -= 1;
  return width;
};

const saysNothing = ({ cells }) =>
  cells.every(cell => !cell || RULED_LINE.test(cell) || isFormulaError(cell));

/** The headings joined with a row of units under them; undefined where that row is anything else. */
const joinUnits = (headings, below) => {
  const joined = headings.map((heading, index) => withUnitBelow(heading, below?.[index] ?? ''));
  return below &&
    filledWidthOf(below) <= headings.length &&
    !below[0] &&
    !joined.includes(undefined)
    ? joined
    : undefined;
};

/**
 * "Appraisal" over "Date" and "Value". Undefined unless the upper row explains the lower: it makes
 * headings that we know, or tells apart the repeats in a row that surely holds headings.
 */
const joinGroups = (upper, lower, isLowerSure) => {
  if (!upper || !lower || lower.number !== upper.number + 1) return undefined;
  if (
    !upper.cells.slice(1).some(Boolean) ||
    upper.cells.some(isFigure) ||
    !mayBeHeadings(lower.cells)
  ) {
    return undefined;
  }
  let group;
  let joinedCount = 0;
  const repeats = [];
  const width = Math.max(upper.cells.length, lower.cells.length);
  const headings = Array.from({ length: width }, (_, index) => {
    const [above, own] = [upper.cells[index] ?? '', lower.cells[index]];
    group = above || group;
    if (!own || !group) return own || above;
    const joined = `${group} ${own}`;
    if (isKnownHeading(joined)) joinedCount += 1;
    // A bare "Date" under "Repair" must not pass for the day that the piece came.
    const isRepeated = lower.cells.indexOf(own) !== lower.cells.lastIndexOf(own);
    if (isRepeated) repeats.push(joined);
    return isKnownHeading(joined) || isRepeated || !isKnownHeading(own) ? joined : own;
  });
  const spansColumns = lower.cells.some(
    (cell, index) => cell && (!upper.cells[index] || upper.cells[index] === upper.cells[index - 1])
  );
  const isExplained =
    countKnownHeadings(lower.cells) > 1
      ? joinedCount > 0
      : isLowerSure && repeats.length > 1 && new Set(repeats).size === repeats.length;
  return isExplained && spansColumns ? headings : undefined;
};

/** The headings at this row, which may take up the row above or below it too, and their last row. */
const headingsAt = (rows, at) => {
  const withLower = joinGroups(rows[at], rows[at + 1]);
  const withUpper = withLower ? undefined : joinGroups(rows[at - 1], rows[at], true);
  const written = withLower ?? withUpper ?? rows[at].cells;
  const last = withLower ? at + 1 : at;
  const withUnits = joinUnits(written, rows[last + 1]?.cells);
  return {
    written: withUnits ?? written,
    last: withUnits ? last + 1 : last,
    takesUpper: !!withUpper,
  };
};

/** Returns a test of whether a row heads another table. Most rows fail it at their first digit. */
const createHeadingTest = () => {
  const isKnown = memoizeByValue(isKnownHeading);
  return cells => {
    if (cells.some(cell => cell && HAS_DIGIT.test(cell))) return false;
    const filled = cells.filter(Boolean);
    const allowed = Math.floor(filled.length / 3);
    let unknown = 0;
    const isMostlyKnown = filled.every(cell => {
      if (!isKnown(cell)) unknown += 1;
      return unknown <= allowed;
    });
    return filled.length > 1 && isMostlyKnown && filled.some(isNameHeading);
  };
};

/**
 * Headings in any language are known by sharing half of their words with the headings above. The first
 * must be one of them, since a piece's row may well say "Sold" under "Sold".
 */
const resemblesHeadings = (cells, headings) => {
  const first = cells.findIndex(Boolean);
  if (cells[first] !== headings[first] || cells.some(cell => cell && isFigure(cell))) return false;
  const shared = cells.filter((cell, index) => cell && cell === headings[index]);
  return shared.length > 1 && shared.length * 2 >= countFilled(cells);
};

/** The columns at which the same headings begin again, as in Item, Price, Item, Price. */
const startsOfBlocks = headings => {
  const keys = headings.map(headingKeyOf);
  const name = headings.findIndex(isNameHeading);
  const repeatsBy = shift =>
    keys[name + shift] === keys[name] &&
    headings
      .slice(0, shift)
      .some(
        (heading, at) => at !== name && keys[at + shift] === keys[at] && isKnownHeading(heading)
      );
  return [0, ...[...keys.keys()].filter(shift => name >= 0 && shift > name && repeatsBy(shift))];
};

/** Tables that stand side by side become one each. Their cells keep their columns. */
const splitBlocks = table => {
  const starts = startsOfBlocks(table.written);
  if (starts.length === 1) return table;
  return starts.map((start, at) => {
    const isInside = column => column >= start && column < (starts[at + 1] ?? Infinity);
    const inside = cells => cells.map((cell, column) => (isInside(column) ? cell : ''));
    const rows = table.rows.map(row => {
      const pictures = row.pictures?.filter(({ column }) => isInside(column));
      const notes = row.notes?.filter(({ column }) => isInside(column));
      return { ...row, cells: inside(row.cells), pictures: pictures?.[0] && pictures, notes };
    });
    return {
      ...table,
      title: undefined,
      written: inside(table.written),
      rows: rows.filter(({ cells }) => cells.some(Boolean)),
    };
  });
};

const finishTable = ({ written, rows, ...table }) => {
  const columnCount = rows.reduce(
    (most, { cells }) => (cells.length > most ? Math.max(most, filledWidthOf(cells)) : most),
    filledWidthOf(written)
  );
  return {
    ...table,
    rows,
    written,
    headings: Array.from(
      { length: columnCount },
      (_, index) => written[index] || translate('csv:unnamedColumn', { letter: letterOf(index) })
    ),
    knownHeadings: countKnownHeadings(written),
    width: written.length || columnCount,
  };
};

/**
 * Divides a sheet's rows, none of them empty, into `tables` and `otherRows`: titles, ruled
 * lines and repeated headings. In a table:
 * - `headings` has a name for every column, and `written` only those that the sheet gives;
 * - `headingRow` is absent where the sheet has none;
 * - `title` is the lone cell above the headings, if any, and `isOneOfSeveral` if tables follow
 *   one another;
 * - a row with more than `width` filled cells runs past the headings.
 */
export const findTables = rows => {
  if (rows.length === 0) return { tables: [], otherRows: [] };
  const first = findHeadings(rows.slice(0, TOP_ROWS).map(({ cells }) => cells));
  const headsTable = createHeadingTest();
  const otherRows = rows.slice(0, first.at);
  const tables = first.isMissing ? [{ written: [], rows: [] }] : [];
  let headingCells = [];

  const repeatsHeadings = cells =>
    headingCells.length > 0 && headingCells.every((cell, index) => cell === (cells[index] ?? ''));

  for (let { at } = first; at < rows.length; at += 1) {
    const row = rows[at];
    const table = tables.at(-1);
    const isRepeat = repeatsHeadings(row.cells);
    if (!table || isRepeat || headsTable(row.cells) || resemblesHeadings(row.cells, headingCells)) {
      const above = table?.rows.at(-1);
      const { written, last, takesUpper } = headingsAt(rows, at);
      const titleRow = rows[at - (takesUpper ? 2 : 1)];
      const hasTitle = !!titleRow && countFilled(titleRow.cells) === 1;
      if (hasTitle) titleRow.isAboveHeadings = true;
      const title = hasTitle ? titleRow.cells.find(Boolean) : undefined;
      if (takesUpper) (above === rows[at - 1] ? table.rows : otherRows).pop();
      // After an empty row, a lone cell is the new table's title and no piece of the one above.
      const [beforeTitle, lastRow] = table?.rows.slice(-2) ?? [];
      if (
        hasTitle &&
        !isRepeat &&
        lastRow === titleRow &&
        lastRow.number > beforeTitle.number + 1
      ) {
        otherRows.push(table.rows.pop());
      }
      if (!isRepeat) tables.push({ title, written, headingRow: row.number, rows: [] });
      if (isRepeat) otherRows.push(row);
      headingCells = row.cells;
      at = last;
    } else if (saysNothing(row)) otherRows.push(row);
    else table.rows.push(row);
  }
  return {
    tables: tables
      .flatMap(splitBlocks)
      .filter(table => table.rows.length > 0)
      .map(table => finishTable({ ...table, isOneOfSeveral: tables.length > 1 })),
    otherRows,
  };
};
