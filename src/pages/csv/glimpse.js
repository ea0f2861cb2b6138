import { clipText, tidyLine } from '../../utilities';

const LONGEST = 60;

/** The start of a cell on one line. A cell can be megabytes long, so it is cut before it is tidied. */
export const glimpseOf = cell => clipText(tidyLine(cell.slice(0, LONGEST * 10)), LONGEST);
