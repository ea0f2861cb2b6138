import { currencyMarkOf, groupInto } from '../../utilities';

/** The currencies that each sign can mean, the likeliest first. */
const CODES_BY_SIGN = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP BRL UYU DOP JMD TTD BSD BBD BZD FJD NAD XCD',
    ...{ US$: 'USD', C$: 'CAD', CA$: 'CAD', A$: 'AUD', AU$: 'AUD', NZ$: 'NZD', S$: 'SGD' },
    ...{ HK$: 'HKD', NT$: 'TWD', MX$: 'MXN', R$: 'BRL', '€': 'EUR', '£': 'GBP EGP' },
    ...{ '¥': 'JPY CNY', 円: 'JPY', 元: 'CNY TWD', '₹': 'INR', Rs: 'INR PKR LKR NPR', '₩': 'KRW' },
    ...{ '₽': 'RUB', '₺': 'TRY', '₪': 'ILS', '฿': 'THB', '₫': 'VND', '₴': 'UAH', '₦': 'NGN' },
    ...{ '₱': 'PHP', kr: 'SEK NOK DKK ISK', zł: 'PLN', Kč: 'CZK', Fr: 'CHF' },
  }).map(([sign, codes]) => [sign, codes.split(' ')])
);
const KNOWN_CODES = new Set([
  ...[...CODES_BY_SIGN.values()].flat(),
  ...'AED SAR QAR KWD ZAR KES MAD HUF RON BGN IDR MYR BDT PEN'.split(' '),
]);
const ROWS_THAT_VOTE = 200;

export const isKnownCurrency = code => KNOWN_CODES.has(code);

const codesOf = mark => CODES_BY_SIGN.get(mark) ?? [mark.slice(0, 3).toUpperCase()];

/** Whether an amount with this sign or code, or with none, can be in that currency. */
const canMean = (mark, currency) => !mark || codesOf(mark).includes(currency);

/** The sign or code of an amount that is not in `currency`. `stated` is its row's or heading's. */
export const foreignMarkOf = (mark, stated, currency) => {
  if (mark && !canMean(mark, currency)) return mark;
  // "$" under a Currency of CAD is not a US dollar.
  if (mark && !(stated && canMean(mark, stated))) return undefined;
  return canMean(stated, currency) ? undefined : stated;
};

/** The sign or code in a Currency cell. */
export const markOfCurrencyCell = cell =>
  /^[a-z]{3}$/i.test(cell) ? cell.toUpperCase() : currencyMarkOf(cell);

/** The sign or code in "Price (€)" or "cost_eur". */
export const markOfHeading = heading =>
  heading
    .split(/[\s()[\]_,/-]+/)
    .map(word => (isKnownCurrency(word.toUpperCase()) ? word.toUpperCase() : word))
    .find(word => isKnownCurrency(word) || CODES_BY_SIGN.has(word));

/** The currency of most of the sheet's first rows. Amounts with no sign count for `usual`. */
export const currencyOfSheet = (rows, columns, usual) => {
  const currencyIndex = columns.find(({ field }) => field?.key === 'currency')?.index;
  const moneyColumns = columns.filter(({ field }) => field?.kind === 'money');
  const votes = [];
  for (let at = 0; at < rows.length && votes.length < ROWS_THAT_VOTE; at += 1) {
    const cells = rows[at];
    const filled = moneyColumns.filter(({ index }) => /\d/.test(cells[index]));
    const mark =
      markOfCurrencyCell(cells[currencyIndex] ?? '') ??
      filled
        .map(({ index, heading }) => currencyMarkOf(cells[index]) ?? markOfHeading(heading))
        .find(Boolean);
    if (mark || filled.length > 0) votes.push(canMean(mark, usual) ? usual : codesOf(mark)[0]);
  }
  const [winner] = [...groupInto(votes, code => code).values()].sort((a, b) => b.length - a.length);
  return winner && /^[A-Z]{3}$/.test(winner[0]) ? winner[0] : usual;
};
