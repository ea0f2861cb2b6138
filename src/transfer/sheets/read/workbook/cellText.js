import { currenciesOfMark, memoizeByValue } from '../../../../utilities';

// A spreadsheet keeps 15 digits, so a longer number has lost its end.
const DIGITS_KEPT = 15;

/** The dollar in `[$$-1009]` is that of Windows' region 1009. */
const DOLLAR_BY_REGION = {
  ...{ 409: 'USD', 1009: 'CAD', c0c: 'CAD', c09: 'AUD', 1409: 'NZD', 4809: 'SGD', 1004: 'SGD' },
  ...{ c04: 'HKD', '3c09': 'HKD', '80a': 'MXN', '2c0a': 'ARS', '340a': 'CLP', '240a': 'COP' },
};
const BRACKETED_CURRENCY = /\[\$([^\]-]+)(?:-([^\]]+))?\]/;
// Colours and conditions, padding, and the places for digits.
const NOT_SHOWN = /"([^"]*)"|\\(.)|\[[^\]]*\]|[_*].|general|e[+-]|[#0?.,@/()+-]/gi;

/** The currency or unit that a number format writes beside its number, or ''. */
const markOfFormat = format => {
  const [, sign, region = ''] = BRACKETED_CURRENCY.exec(format) ?? [];
  if (sign === '$') {
    const named = DOLLAR_BY_REGION[region.toLowerCase()];
    return named ?? currenciesOfMark(`${region.split('-').at(-1)}$`)?.[0] ?? sign;
  }
  if (sign) return sign.trim();
  const shown = format.replace(NOT_SHOWN, (_, quoted, escaped) => quoted ?? escaped ?? '');
  return shown.replace(/[()-]/g, '').trim();
};

const describeFormat = memoizeByValue(format => {
  const [positive, , zero] = format.split(';');
  const dateParts = positive.replace(/"[^"]*"|\[[^\]]*\]|\\./g, '');
  let dateLength = 10;
  if (/y/i.test(dateParts) && !/d/i.test(dateParts)) dateLength = /m/i.test(dateParts) ? 7 : 4;
  return {
    mark: markOfFormat(positive),
    dateLength,
    leastDigits: /^0+$/.test(positive) ? positive.length : 0,
    isZeroBlank: !!zero && !/0/.test(zero.replace(/\[[^\]]*\]/g, '')),
  };
});

const textOfNumber = (number, { mark, leastDigits, isZeroBlank }, currency) => {
  if (number === 0 && isZeroBlank) return '';
  const exact = Number((mark === '%' ? number * 100 : number).toPrecision(DIGITS_KEPT));
  if (Math.abs(exact) >= 10 ** DIGITS_KEPT) return exact.toExponential(5).toUpperCase();
  const digits = String(exact).padStart(Number.isInteger(exact) ? leastDigits : 0, '0');
  const beside = currency ?? mark;
  if (!beside) return digits;
  if (/^[$£¥€]$/.test(beside)) return beside + digits;
  return beside === '%' ? `${digits}%` : `${digits} ${beside}`;
};

/**
 * A typed value as the text that a CSV file would ideally hold: dot decimals with any currency of
 * the cell's format, and ISO dates, only as precise as the cell shows them.
 */
export const textOfCell = (value, details) => {
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  const format = describeFormat(details?.style?.numFmt ?? '');
  if (typeof value === 'number') return textOfNumber(value, format, details?.currency);
  if (Number.isNaN(value.getTime())) return '#VALUE!';
  const day = value.toISOString().slice(0, 10);
  return day < '1900-01-02' ? day : day.slice(0, format.dateLength);
};
