import fc from 'fast-check';

import { hundredthsToText } from './money';
import { foreignCurrencyOf, parseAmount } from './parseAmount';
import { MAX_HUNDREDTHS } from './parseNumber';

const read = (text, currency = 'USD', stated = undefined) =>
  parseAmount(text, { decimalMark: '.', currency, stated });

test.each([
  ['€2,400', 'EUR', 240000],
  ['$80.00 CAD', 'CAD', 8000],
  ['$80 (cad)', 'CAD', 8000],
  ['80 gbp', 'GBP', 8000],
  ['eur80', 'EUR', 8000],
  ['CA$80', 'CAD', 8000],
  ['80 $ CA', 'CAD', 8000],
  ['AUD $.50', 'AUD', 50],
  ['80 euros', 'EUR', 8000],
  ['Rs. 45,000/-', 'INR', 4500000],
  ['Rs.45', 'INR', 4500],
  ['R 1 250,00', 'ZAR', 125000],
  ['120,- kr.', 'SEK', 12000],
  ['KWD 12.500', 'KWD', 1250],
  ['900 DEM', 'DEM', 90000],
])('to someone with US dollars, %s is foreign', (text, currency, amount) => {
  expect(read(text)).toEqual({ foreign: { currency, amount } });
  expect(foreignCurrencyOf(text, 'USD')).toBe(currency);
});

test.each([
  ['$80', 'USD'],
  ['$80', 'CAD'],
  ['usd 80', 'USD'],
  ['80 kr', 'NOK'],
  ['K80', 'ZMW'],
  ['Ksh 80/=', 'KES'],
  ['80.', 'USD'],
])('%s is her own money where she has %s', (text, currency) => {
  expect(read(text, currency)).toEqual({ value: 8000 });
});

test.each(['80 OBO', 'abt 80', '80 all', '18K', '5 ft', '€80 USD', '~$500', '$1.2k'])(
  '%s is no amount',
  text => {
    expect(read(text)).toEqual({ problem: 'notMoney' });
    expect(foreignCurrencyOf(text, 'USD')).toBeUndefined();
  }
);

test('a stated currency settles a bare amount or sign, and yields to another', () => {
  const currencies = ['5', '$5', '€5'].map(text => read(text, 'USD', ['CAD']).foreign.currency);
  expect(currencies).toEqual(['CAD', 'CAD', 'EUR']);
});

const REGIONS = `
  en-US:USD en-CA:CAD fr-CA:CAD en-AU:AUD en-GB:GBP de-DE:EUR fr-FR:EUR nl-NL:EUR de-CH:CHF
  en-IN:INR ur-PK:PKR si-LK:LKR ne-NP:NPR bn-BD:BDT en-ZA:ZAR en-KE:KES en-NG:NGN en-GH:GHS
  en-ZM:ZMW en-BW:BWP ar-EG:EGP ar-MA:MAD ar-SA:SAR ar-AE:AED ar-KW:KWD fa-IR:IRR he-IL:ILS
  tr-TR:TRY ru-RU:RUB uk-UA:UAH kk-KZ:KZT pl-PL:PLN cs-CZ:CZK hu-HU:HUF ro-RO:RON sr-RS:RSD
  sv-SE:SEK nb-NO:NOK da-DK:DKK ja-JP:JPY zh-CN:CNY zh-TW:TWD zh-HK:HKD ko-KR:KRW th-TH:THB
  vi-VN:VND my-MM:MMK ms-MY:MYR id-ID:IDR en-PH:PHP es-MX:MXN pt-BR:BRL es-AR:ARS es-PE:PEN
  es-GT:GTQ es-CR:CRC es-DO:DOP es-PY:PYG fr-SN:XOF`;

test('any amount reads back as each region writes its own money', () => {
  const amounts = fc.sample(fc.integer({ min: 0, max: MAX_HUNDREDTHS }), { seed: 1, numRuns: 20 });
  for (const region of REGIONS.trim().split(/\s+/)) {
    const [tag, currency] = region.split(':');
    const format = new Intl.NumberFormat(tag, {
      style: 'currency',
      currency,
      minimumFractionDigits: 2,
    });
    const decimalMark = format.format(0.5).includes(',') ? ',' : '.';
    for (const value of amounts) {
      for (const text of [format.format(value / 100), hundredthsToText(value)]) {
        expect([text, parseAmount(text, { decimalMark, currency })]).toEqual([text, { value }]);
      }
    }
  }
});
