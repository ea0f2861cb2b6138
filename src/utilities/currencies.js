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

export const CURRENCY_CODES = [...KNOWN_CODES].sort();

export const isKnownCurrency = code => KNOWN_CODES.has(code);

export const isCurrencySign = text => CODES_BY_SIGN.has(text);

/** The currencies that a sign or code can mean, the likeliest first. */
export const currenciesOfMark = mark => CODES_BY_SIGN.get(mark) ?? [mark.slice(0, 3).toUpperCase()];
