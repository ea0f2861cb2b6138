import moment from 'moment';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** A longer step between two looks at the clock is more likely its being set than time passing. */
export const LONGEST_TRUSTED_STEP_MS = 100 * DAY_MS;

const DAY_FORMAT = 'YYYY-MM-DD';
const CALENDAR_TEXT = /^([1-9]\d{3})(?:\*|-(0[1-9]|1[0-2])(?:-(0[1-9]|[12]\d|3[01]))?)?$/;

// "About 1985" is stored as `1985*`. This mark sorts before a hyphen, so it sorts with 1985.
const ABOUT_MARK = '*';

const daysInMonth = (year, month) => new Date(Date.UTC(year, month, 0)).getUTCDate();

/** True for a real `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, and for about a year, `YYYY*`. */
export const isCalendarText = text => {
  const match = typeof text === 'string' && CALENDAR_TEXT.exec(text);
  return !!match && !(match[3] > '28' && Number(match[3]) > daysInMonth(match[1], match[2]));
};

export const isWholeDate = date => date.length === DAY_FORMAT.length;

export const isAboutYear = date => date.endsWith(ABOUT_MARK);

export const aboutYear = year => year + ABOUT_MARK;

export const yearOf = date => date.slice(0, 4);

/** `YYYY-MM`, or the year alone for a date that has no month. */
export const monthOf = date => (isAboutYear(date) ? yearOf(date) : date.slice(0, 7));

/** The month in which a calendar shows a date: January for one that has no month. */
export const firstMonthOf = date => `${monthOf(date)}-01`.slice(0, 7);

/** The day on the user's wall calendar at that instant. */
export const localDayOf = instant => moment(instant).format(DAY_FORMAT);

/** Sunday is 0. */
export const weekdayOf = day => moment.utc(day, DAY_FORMAT).day();

export const yearsBefore = (day, years) =>
  moment.utc(day, DAY_FORMAT).subtract(years, 'years').format(DAY_FORMAT);

export const addMonths = (month, count) =>
  moment.utc(month, 'YYYY-MM').add(count, 'months').format('YYYY-MM');

/** A month as rows of seven days, with null for the days outside it. */
export const weeksOf = (month, firstWeekday) => {
  const start = moment.utc(month, 'YYYY-MM');
  const lead = (start.day() - firstWeekday + 7) % 7;
  const length = start.daysInMonth();
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (__, column) => {
      const day = week * 7 + column - lead + 1;
      return day >= 1 && day <= length ? `${month}-${String(day).padStart(2, '0')}` : null;
    })
  );
};

/** Sorts after every day of a year or a month, and before the next: "2024~". */
export const endOfPeriod = date => `${isAboutYear(date) ? yearOf(date) : date}~`;

/** False where either date is unknown, or where a rough one leaves the order open. */
export const isSurelyBefore = (date, other) => !!date && !!other && endOfPeriod(date) < other;
