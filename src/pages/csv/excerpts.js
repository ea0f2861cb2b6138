import { clipText, tidyLine } from '../../utilities';

const LONGEST = 60;

/** The start of a cell on one line. A cell can be megabytes long, so it is cut before it is tidied. */
export const excerptOf = cell => clipText(tidyLine(cell.slice(0, LONGEST * 10)), LONGEST);

const ROWS_NAMED = 12;

/** The `count` and the first few `rows` of a sentence about these places in the sheet. */
export const listPlaces = places => ({
  count: places.length,
  rows: places.slice(0, ROWS_NAMED).join(', ') + (places.length > ROWS_NAMED ? '…' : ''),
});
