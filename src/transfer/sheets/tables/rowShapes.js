import { countFilled } from './findHeadings';

// An unticked box, or a formula's zero, runs down its whole column and through any heading.
const FILLED_DOWN = /^(?:false|☐|[$£€]?0(?:[.,]0+)?(?: ?€)?)$/i;
const MOST_CELLS_IN_FOOTER = 3;
const MOST_ROWS_IN_FOOTER = 10;

export const isTyped = cell => !!cell && !FILLED_DOWN.test(cell);

/** Whether somebody typed only one of a row's cells. */
export const isLone = ({ cells, pictures }) => {
  const first = cells.findIndex(isTyped);
  return !pictures && first >= 0 && !cells.some((cell, index) => index > first && isTyped(cell));
};

/**
 * The short rows that end a table and stand apart from it, as a gold rate or a budget does: they are
 * half as full as the rows above, or follow the only empty row.
 */
export const footerOf = rows => {
  const sizes = rows.slice(0, 200).map(({ cells }) => countFilled(cells));
  const usual = sizes.sort((a, b) => a - b)[Math.floor(sizes.length / 2)];
  const afterGaps = rows.filter((row, at) => at > 0 && row.number > rows[at - 1].number + 1);
  const gapEnd = afterGaps.length === 1 && !isLone(afterGaps[0]) ? afterGaps[0].number : Infinity;
  const isOfTable = ({ cells, number }) =>
    countFilled(cells) > MOST_CELLS_IN_FOOTER ||
    (countFilled(cells) * 2 > usual && number < gapEnd);
  const lastFirst = rows.slice(-MOST_ROWS_IN_FOOTER - 1).reverse();
  return lastFirst.slice(0, Math.max(0, lastFirst.findIndex(isOfTable)));
};
