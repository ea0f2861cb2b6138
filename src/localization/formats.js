import { isAboutYear, isWholeDate, memoizeByValue, yearOf } from '../utilities';
import { translate } from './i18n';

let locale;
let formatters;

const DATE_PARTS = {
  month: { year: 'numeric', month: 'short' },
  longMonth: { year: 'numeric', month: 'long' },
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  longDay: { year: 'numeric', month: 'long', day: 'numeric', weekday: 'long' },
  dayOfMonth: { month: 'short', day: 'numeric' },
  monthName: { month: 'short' },
  weekday: { weekday: 'narrow' },
  longWeekday: { weekday: 'long' },
};
const MONTH_STYLES = ['month', 'longMonth', 'monthName'];

/** Sets the device's `locale` for every format below. Formatters are slow to build, so each is built on first use. */
export const adoptLocale = deviceLocale => {
  locale = deviceLocale;
  // Stored dates are Gregorian, whatever the region prefers. Hermes reads the calendar from the tag
  // on iOS, and from the options on Android.
  const tag = `${locale.tag.split('-u-')[0]}-u-ca-gregory`;
  const dateFormat = options => new Intl.DateTimeFormat(tag, { ...options, calendar: 'gregory' });
  const money = digits =>
    memoizeByValue(
      currency => new Intl.NumberFormat(tag, { style: 'currency', currency, ...digits })
    );
  formatters = {
    dateSeparator: memoizeByValue(() => /[./-]/.exec(dateFormat().format(0))?.[0] ?? '/'),
    usualMoney: money({}),
    exactMoney: money({ minimumFractionDigits: 2, maximumFractionDigits: 2 }),
    wholeMoney: money({ minimumFractionDigits: 0, maximumFractionDigits: 0 }),
    number: memoizeByValue(() => new Intl.NumberFormat(tag, { maximumFractionDigits: 3 })),
    date: memoizeByValue(style => dateFormat({ ...DATE_PARTS[style], timeZone: 'UTC' })),
    instant: memoizeByValue(() =>
      dateFormat({ ...DATE_PARTS.day, hour: 'numeric', minute: '2-digit' })
    ),
  };
};

export const currentLocale = () => locale;

/**
 * A whole amount has no ".00", and a fraction that was entered always shows, even in yen. A figure
 * that `isComputed` is rounded to the currency's own digits instead.
 */
export const formatMoney = (hundredths, currency, { isComputed } = {}) => {
  const fractional = isComputed && hundredths > 100 ? formatters.usualMoney : formatters.exactMoney;
  return (hundredths % 100 ? fractional : formatters.wholeMoney)(currency).format(hundredths / 100);
};

export const formatNumber = number => formatters.number().format(number);

const formatAboutYear = date => translate('fields:aboutYear', { year: yearOf(date) });

/** Shows calendar text the same in every time zone, and never more precisely than it is known. */
export const formatDate = (date, style = 'day') => {
  if (isAboutYear(date)) return formatAboutYear(date);
  if (date === yearOf(date)) return date;
  const knownStyle = isWholeDate(date) || MONTH_STYLES.includes(style) ? style : 'month';
  const [year, month, day = 15] = date.split('-').map(Number);
  return formatters.date(knownStyle).format(Date.UTC(year, month - 1, day, 12));
};

/** The heading of a month, as `monthOf` gives it, which is a year alone where the month is unknown. */
export const formatMonthHeading = month =>
  month === yearOf(month)
    ? translate('fields:monthUnknown', { year: month })
    : formatDate(month, 'longMonth');

/** As `formatDate`, for a date that does not start its sentence. */
export const formatDateInSentence = date =>
  isAboutYear(date)
    ? translate('fields:aboutYearInSentence', { year: yearOf(date) })
    : formatDate(date);

/** Calendar text as a field shows it: in digits, in the order in which typing is read. */
export const formatDateInput = date => {
  if (isAboutYear(date)) return formatAboutYear(date);
  const [year, month, day] = date.split('-');
  const parts = { Y: year, M: month, D: day };
  return [...locale.dateOrder]
    .map(letter => parts[letter])
    .filter(Boolean)
    .join(formatters.dateSeparator());
};

export const formatInstant = instant => formatters.instant().format(instant);

adoptLocale({
  tag: 'en-US',
  currency: 'USD',
  decimalMark: '.',
  dateOrder: 'MDY',
  firstWeekday: 0,
  lengthUnit: 'in',
});
