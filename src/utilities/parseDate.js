import moment from 'moment';

import { aboutYear, isCalendarText } from './dates';
import { plainDigits } from './parseNumber';

const MONTH_NAMES = moment.months().map(name => name.toLowerCase());
const LONGEST_DATE = 40;
const YEARS_AHEAD = 20;
const ABOUT_WORDS =
  'about|abt|around|approx|approximately|roughly|circa|ca|c|um|etwa|vers|environ|hacia';
const ABOUT_YEAR = new RegExp(
  `^(?:(?:${ABOUT_WORDS})\\.?|[~≈])\\s*([1-9]\\d{3})\\??$|^([1-9]\\d{3})\\s*(?:\\?|~|-?ish|or so|年?頃)$`
);

const monthNumberOf = word =>
  word.length < 3 ? 0 : MONTH_NAMES.findIndex(name => name.startsWith(word)) + 1;

/** A two-digit year is the latest such year that has begun. */
const fullYearOf = (digits, today) => {
  if (digits.length !== 2) return digits;
  const year = Number(today.slice(0, 2) + digits);
  return String(year > Number(today.slice(0, 4)) ? year - 100 : year);
};

/** Puts a date's parts in year, month, day order; null where they cannot be a date. */
const arrange = (parts, order) => {
  const numbers = parts.filter(part => /^\d+$/.test(part));
  const words = parts.filter(part => !numbers.includes(part));
  if (parts.length > 3 || words.length > 1) return null;
  const [first, second, third] = numbers;
  const isYearFirst = first?.length === 4;

  if (words.length === 1) {
    const month = String(monthNumberOf(words[0]));
    // "Mar 21" could be a day or a year.
    if (numbers.length < 2) return isYearFirst ? [first, month] : null;
    return isYearFirst ? [first, month, second] : [second, month, first];
  }
  if (isYearFirst) return numbers;
  if (numbers.length < 3) return second?.length === 4 ? [second, first] : null;
  if (order === 'YMD' && third.length < 4) return numbers;
  return order === 'MDY' ? [third, first, second] : [third, second, first];
};

/** Calendar text for a date read in exactly this order (`DMY`, `MDY` or `YMD`), or null. */
export const readDate = (text, order, today) => {
  if (isCalendarText(text)) return text;
  if (text.length > LONGEST_DATE) return null;
  const plain = plainDigits(text).toLowerCase();
  const about = ABOUT_YEAR.exec(plain);
  if (about) return aboutYear(about[1] ?? about[2]);
  const parts = plain
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of\b)?/, '$1')
    .split(/[\s,./年月日-]+/)
    .filter(Boolean);
  const arranged = arrange(parts, order);
  if (!arranged) return null;
  const [year, ...rest] = arranged;
  const date = [fullYearOf(year, today), ...rest.map(part => part.padStart(2, '0'))].join('-');
  return isCalendarText(date) ? date : null;
};

/** Reads a typed date in the locale's order or, where only that makes a date, the other way. */
export const parseDate = (text, order, today, { mayBeFuture } = {}) => {
  // Where a date may lie ahead, a two-digit year may too.
  const latest = mayBeFuture ? String(Number(today.slice(0, 4)) + YEARS_AHEAD) : today;
  const value =
    readDate(text, order, latest) ?? readDate(text, order === 'MDY' ? 'DMY' : 'MDY', latest);
  if (!value) return { problem: 'notDate' };
  return value > today && !mayBeFuture ? { problem: 'futureDate' } : { value };
};
