import {
  aboutYear,
  DAY_MS,
  isAboutYear,
  isCalendarText,
  isWholeDate,
  readDate,
  yearOf,
} from '../../../utilities';

const LONGEST_TIMESTAMP = 80;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME =
  /(?:T|,?\s(?:at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s?(?:[ap]m)?\s?(?:Z|UTC|GMT)?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const WITHOUT_SEPARATORS = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
// Spreadsheets count days from the end of 1899, which gives five digits from 1927 on. A number of
// four digits is read as a year.
const DAY_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const DAY_ZERO = Date.UTC(1899, 11, 30);
// Excel shows a month as Mar-21, and a day without a year as 21-Mar.
const MONTH_AND_YEAR = /^([a-z]{3,9})\.?(?:-| ?['’]| (?=[4-9]))(\d\d)$/i;
// "1800s" and "1900s" are centuries.
const DECADE = /^(?!1[89]00)(?:(early|mid|late)[ -])?((?:1[89]|20)\d)0['’]?s$/i;
const YEARS_INTO_DECADE = { early: 2, mid: 5, late: 8 };
// What programs write for a date that was never entered.
const PLACEHOLDERS = [
  /^[0_\s./:-]+$/,
  /^[dmy]{2,4}\W[dmy]{2}\W[dmy]{2,4}$/i,
  /^0?[01]\W(?:0?[01]|jan)\W(?:1900|0001)$/i,
  /^(?:0?1\W0?0|0?0\W(?:0?1|jan))\W00$/i,
  /^(?:12\W3[01]|3[01]\W12)\W1899$/,
  /^(?:1899-12-3[01]|1900-01-0[01]|1904-01-01|0001-01-01)$/,
];
const PLACEHOLDER = new RegExp(PLACEHOLDERS.map(({ source }) => source).join('|'), 'i');
const EARLIEST_YEAR = '1700';

/** A cell without the weekday and time of day that some programs put around a date. */
export const dateTextOf = cell =>
  cell.length > LONGEST_TIMESTAMP ? cell : cell.replace(WEEKDAY, '').replace(TIME, '');

export const isEmptyDate = cell => PLACEHOLDER.test(dateTextOf(cell));

export const isDecade = cell => DECADE.test(cell);

/** "1980s" is about 1985. */
const roughYearOfDecade = cell => {
  const [, part = 'mid', decade] = DECADE.exec(cell) ?? [];
  return decade && aboutYear(`${decade}${YEARS_INTO_DECADE[part.toLowerCase()]}`);
};

const calendarTextOf = (cell, order, today) => {
  if (isCalendarText(cell)) return cell;
  const text = dateTextOf(cell);
  const days = DAY_NUMBER.exec(text)?.[1];
  if (days) return new Date(DAY_ZERO + days * DAY_MS).toISOString().slice(0, 10);
  const [, month, year] = MONTH_AND_YEAR.exec(text) ?? [];
  if (month) return readDate(`1 ${month} ${year}`, order, today)?.slice(0, 7);
  const spelt = text.replace(WITHOUT_SEPARATORS, '$1-$2-$3').replace(/^(\d{4})\.0+$/, '$1');
  return readDate(spelt, order, today);
};

export const writeDateCell = date => (isAboutYear(date) ? `about ${yearOf(date)}` : date);

/** Reads by `dateOrder` alone. A form would also try the other order, but a column has only one. */
export const readDateCell = (cell, { kind }, { dateOrder, today, isOwnExport }) => {
  if (!isOwnExport && isEmptyDate(cell)) return {};
  const written = calendarTextOf(cell, dateOrder, today);
  const value = written ?? roughYearOfDecade(cell);
  if (!value) return { problem: 'notDate' };
  if (value < EARLIEST_YEAR && !isOwnExport) return { problem: 'tooEarly' };
  if (value > today && kind !== 'anyDate') return { problem: 'futureDate' };
  if (kind !== 'roughDate' && !isWholeDate(value)) return { problem: 'notWholeDate' };
  return written ? { value } : { value, isNoted: true };
};
