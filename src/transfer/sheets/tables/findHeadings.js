import { countKnownHeadings } from '../columns/headings';

/** The headings are sought among this many rows that are not empty. */
export const TOP_ROWS = 30;

export const countFilled = cells => cells.filter(Boolean).length;

/** A number, an amount or a date in figures. */
export const isFigure = cell => /^[#$£€]?\d[\d\s.,/-]*[$£€]?$/.test(cell);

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
  return { at, known: known[at], isMissing: known[at] === 0 && top[at].some(isFigure) };
};
