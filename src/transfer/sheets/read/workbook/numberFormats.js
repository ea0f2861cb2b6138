import { SSF } from '@e965/xlsx';

import { currenciesOfMark, memoizeByValue } from '../../../../utilities';

/** The sign in `[$$-1009]` is that of the currency of Windows' region 1009. */
const CURRENCY_BY_REGION = {
  ...{ 409: 'USD', 1009: 'CAD', c0c: 'CAD', c09: 'AUD', 1409: 'NZD', 4809: 'SGD', 1004: 'SGD' },
  ...{ c04: 'HKD', '3c09': 'HKD', '80a': 'MXN', '2c0a': 'ARS', '340a': 'CLP', '240a': 'COP' },
  ...{ 411: 'JPY', 804: 'CNY', 404: 'TWD', 406: 'DKK', 414: 'NOK', 814: 'NOK', '41d': 'SEK' },
  ...{ '40f': 'ISK', 809: 'GBP', 4009: 'INR', 420: 'PKR', '45b': 'LKR', 461: 'NPR' },
};
const BRACKETED_CURRENCY = /\[\$([^\]-]+)(?:-([^\]]+))?\]/;
// Colours and conditions, padding, and the places for digits.
const NOT_SHOWN = /"([^"]*)"|\\(.)|\[[^\]]*\]|[_*].|general|e[+-]|[#0?.,@/()+-]/gi;
const LITERALS = /"[^"]*"|\[[^\]]*\]|[\\_*]./g;

/** The currency sign or unit that a format writes beside its number, or ''. */
const markOf = format =>
  BRACKETED_CURRENCY.exec(format)?.[1].trim() ??
  format
    .replace(NOT_SHOWN, (_, quoted, escaped) => quoted ?? escaped ?? '')
    .replace(/[(),-]/g, '')
    .trim();

/** Of the currencies that share a format's sign, the one of its region: `1009` or `en-CA`. */
const currencyNamedBy = format => {
  const [, sign, region] = BRACKETED_CURRENCY.exec(format) ?? [];
  const sharing = (region && currenciesOfMark(sign)) || [];
  const named = region && CURRENCY_BY_REGION[region.toLowerCase().replace(/^0+/, '')];
  const country = region?.split('-').at(-1).toUpperCase();
  return sharing.length > 1
    ? sharing.find(code => code === named || (country.length === 2 && code.startsWith(country)))
    : undefined;
};

/** How much of `YYYY-MM-DD` a date format shows, or 0 for a time of day alone. */
const dateLengthOf = symbols => {
  if (!/y/i.test(symbols)) return /d|mmm/i.test(symbols) || !/[hs]/i.test(symbols) ? 10 : 0;
  if (/d/i.test(symbols)) return 10;
  return /m/i.test(symbols) ? 7 : 4;
};

/** What a cell's number format says about its value. */
export const describeFormat = memoizeByValue(format => {
  const [positive, , zero] = format.split(';');
  const symbols = positive.replace(LITERALS, '');
  const mark = markOf(positive);
  const isMoney = !!currenciesOfMark(mark) || BRACKETED_CURRENCY.test(positive);
  return {
    mark,
    namedCurrency: currencyNamedBy(positive),
    isDate: SSF.is_date(format),
    dateLength: dateLengthOf(symbols),
    // `0000000`, `"JW-"0000` and `000-00` show a reference number, not a quantity.
    isCode:
      !isMoney && /^[#0 -]+$/.test(symbols) && (/00/.test(symbols) || /^["\\]/.test(positive)),
    isZeroBlank: !!zero && !/0/.test(zero.replace(/\[[^\]]*\]/g, '')),
  };
});
