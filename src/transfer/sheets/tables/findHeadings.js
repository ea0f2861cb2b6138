import { splitAmount } from '../../../utilities';
import { countKnownHeadings } from '../columns/headings';

/** The headings are sought among this many rows that are not empty. */
export const TOP_ROWS = 30;

export const countFilled = cells => cells.filter(Boolean).length;

/** A number, an amount or a date in figures. */
export const isFigure = cell => /^[#$£€]?\d[\d\s.,/-]*[$£€]?$/.test(cell);

export const isAmount = cell => !splitAmount(cell).problem;

export const isYear = cell => /^(?:1[89]|20)\d\d$/.test(cell);

export const isFigureOrAmount = cell => isFigure(cell) || isAmount(cell);

/** The only figure that heads a column is a year, as over that year's values. */
export const mayBeHeadings = cells =>
  cells.every(cell => !cell || isYear(cell) || !isFigureOrAmount(cell));

/**
 * Tells the headings "Item, Cost, Fees, 2024" from a piece with a year. Headings have more words over
 * columns of figures than they have years, and no year over a column of years.
 */
const standsOverValues = (cells, below) => {
  const isOver = (index, isSo) => {
    const column = below.map(row => row[index]).filter(Boolean);
    return column.filter(isSo).length * 2 > column.length;
  };
  const words = cells.filter(
    (cell, index) => cell && !isYear(cell) && isOver(index, isFigureOrAmount)
  );
  return (
    words.length > cells.filter(isYear).length &&
    !cells.some((cell, index) => isYear(cell) && isOver(index, isYear))
  );
};

const looksLikeHeadings = ([cells, ...below]) =>
  mayBeHeadings(cells) && (!cells.some(isYear) || standsOverValues(cells, below));

/**
 * Finds the row of headings below any title: the one with the most headings that we know, or else
 * the first wide one. Gives its position, how many were known, and whether it is a piece instead.
 */
export const findHeadings = rows => {
  const top = rows.slice(0, TOP_ROWS);
  const widest = Math.max(...top.map(countFilled));
  const known = top.map(countKnownHeadings);
  const most = Math.max(...known);
  const at =
    most >= Math.min(2, widest)
      ? known.indexOf(most)
      : top.findIndex(cells => countFilled(cells) * 2 > widest);
  return { at, known: known[at], isMissing: known[at] === 0 && !looksLikeHeadings(top.slice(at)) };
};
