import { SSF } from '@e965/xlsx';

import { DAY_MS } from '../../../../utilities';
import { describeFormat } from './numberFormats';

// A spreadsheet keeps 15 digits, so a longer number has lost its end.
const DIGITS_KEPT = 15;
const DAY_ZERO = Date.UTC(1899, 11, 30);
const DAYS_UNTIL_1904 = 1462;
const LAST_DAY = 2958465;
// A year typed into a date cell is stored as that many days, and shows as a day of 1904 or 1905.
const YEARS = { first: 1700, last: 2100 };
const ERRORS = { 0: '#NULL!', 7: '#DIV/0!', 23: '#REF!', 29: '#NAME?', 36: '#NUM!', 42: '#N/A' };

const textOfDate = (days, dateLength, isFrom1904) => {
  if (Number.isInteger(days) && days >= YEARS.first && days <= YEARS.last) return String(days);
  if (Math.abs(days) > LAST_DAY) return String(days);
  // A conversion can leave midnight a moment short.
  const wholeDays = Math.floor(days + 1e-6) + (isFrom1904 ? DAYS_UNTIL_1904 : 0);
  const day = new Date(DAY_ZERO + wholeDays * DAY_MS).toISOString().slice(0, 10);
  return day < '1900-01-02' ? day : day.slice(0, dateLength);
};

const textOfNumber = (number, { mark, isZeroBlank }, currency) => {
  if (number === 0 && isZeroBlank) return '';
  const exact = Number((mark === '%' ? number * 100 : number).toPrecision(DIGITS_KEPT));
  if (Math.abs(exact) >= 10 ** DIGITS_KEPT) return exact.toExponential(5).toUpperCase();
  const beside = currency ?? mark;
  if (!beside) return String(exact);
  if (/^[$£¥€]$/.test(beside)) return beside + exact;
  return beside === '%' ? `${exact}%` : `${exact} ${beside}`;
};

const textAsShown = (format, number) => {
  try {
    return SSF.format(format, number).trim();
  } catch {
    // The library throws on a format that it does not know.
    return String(number);
  }
};

/**
 * A cell of the library's as the text that a CSV file would ideally hold: dot decimals with the sign
 * of its format, or else `currency`, and ISO dates, only as precise as the cell shows them.
 */
export const textOfCell = (cell, { currency, isFrom1904 } = {}) => {
  if (cell.t === 'b') return cell.v ? 'TRUE' : 'FALSE';
  if (cell.t === 'e') return ERRORS[cell.v] ?? '#VALUE!';
  if (cell.v instanceof Date) return cell.v.toISOString().slice(0, 10);
  if (typeof cell.v !== 'number') return String(cell.v ?? '').trim();
  const format = describeFormat(String(cell.z ?? ''));
  if (format.isDate && format.dateLength > 0)
    return textOfDate(cell.v, format.dateLength, isFrom1904);
  const isCode = format.isCode && Number.isInteger(cell.v) && cell.v < 10 ** DIGITS_KEPT;
  return format.isDate || isCode
    ? textAsShown(cell.z, cell.v)
    : textOfNumber(cell.v, format, currency);
};
