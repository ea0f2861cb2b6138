import { DAY_MS, isCalendarText, isWholeDate, readDate } from '../../utilities';

const LONGEST_TIMESTAMP = 80;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME =
  /(?:T|,?\s(?:at )?)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s?(?:[ap]m)?\s?(?:Z|UTC|GMT)?(?:[+-]\d\d:?(?:\d\d)?)?$/i;
const WITHOUT_SEPARATORS = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
// Spreadsheets count days from the end of 1899. Five digits begin in 1927; four are a year.
const DAY_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const DAY_ZERO = Date.UTC(1899, 11, 30);

/** A cell without the weekday and time of day that some programs put around a date. */
export const dateTextOf = cell =>
  cell.length > LONGEST_TIMESTAMP ? cell : cell.replace(WEEKDAY, '').replace(TIME, '');

const calendarTextOf = (cell, order, today) => {
  if (isCalendarText(cell)) return cell;
  const text = dateTextOf(cell);
  const days = DAY_NUMBER.exec(text)?.[1];
  if (days) return new Date(DAY_ZERO + days * DAY_MS).toISOString().slice(0, 10);
  const spelt = text.replace(WITHOUT_SEPARATORS, '$1-$2-$3').replace(/^(\d{4})\.0+$/, '$1');
  return readDate(spelt, order, today);
};

/** Unlike a form, this never tries the other order: the whole column has settled it. */
export const readDateCell = (cell, { kind }, { dateOrder, today }) => {
  const value = calendarTextOf(cell, dateOrder, today);
  if (!value) return { problem: 'notDate' };
  if (value > today) return { problem: 'futureDate' };
  return kind === 'date' && !isWholeDate(value) ? { problem: 'notWholeDate' } : { value };
};
