import { currenciesOfMark } from './currencies';
import { parseHundredths, plainDigits } from './parseNumber';

const LONGEST_AMOUNT = 40;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
// A dot after letters, as in Rs.45, ends the abbreviation and does not start the number.
const AROUND_DIGITS = /^(\D*?)((?:(?<=^|[\s$£¥€])[.,])?\d(?:.*\d)?)(\D*)$/;
const DASH_FOR_NO_CENTS = /^(?:[.,:][-–—]{1,2}|\s?\/[-=]|[.,](?=\s|$))/;
const MINUS = /[-−–(]/;
const WITH_THOUSANDTHS = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

const inCommon = (first, second) => first.filter(code => second.includes(code));

/** The digits, and whatever stands before and after them; undefined where there are no digits. */
const partsOf = text => {
  const plain = plainDigits(text.slice(0, LONGEST_AMOUNT * 2))
    .replace(DIRECTION_MARKS, '')
    .trim();
  const match = plain.length <= LONGEST_AMOUNT && AROUND_DIGITS.exec(plain);
  if (!match) return undefined;
  const [, before, digits, rest] = match;
  const after = rest.replace(DASH_FOR_NO_CENTS, '').replace(/^\s*\((.+)\)$/, '$1');
  return { before, digits, marks: [before.trim(), after.trim()].filter(Boolean) };
};

/** The signs, codes or words around the number. */
export const currencyMarksOf = text => partsOf(text)?.marks ?? [];

export const withoutCurrencyMarks = text =>
  partsOf(text)?.digits ?? (currenciesOfMark(text) ? '' : text);

/**
 * An amount's `digits`, and the `currencies` that its marks can mean (undefined where it has none).
 * Gives `{ problem }` where other words stand around the number.
 */
export const splitAmount = (text, ownCurrency) => {
  const parts = partsOf(text);
  if (!parts) return { problem: 'notMoney' };
  if (MINUS.test(parts.before)) return { problem: 'negative' };
  const meanings = parts.marks.map(mark => currenciesOfMark(mark, ownCurrency) ?? []);
  const currencies = meanings.length > 0 ? meanings.reduce(inCommon) : undefined;
  return currencies?.length === 0 ? { problem: 'notMoney' } : { digits: parts.digits, currencies };
};

/** The amount's own signs outrank the currencies `stated` around it, which only narrow them down. */
const currencyAmong = (currencies, stated, ownCurrency) => {
  const narrowed = currencies && stated && inCommon(currencies, stated);
  const candidates = narrowed?.length > 0 ? narrowed : (currencies ?? stated);
  return !candidates || candidates.includes(ownCurrency) ? ownCurrency : candidates[0];
};

/** The currency that typed text names, where that is not the collection's. `$80 CAD` is in CAD. */
export const foreignCurrencyOf = (text, ownCurrency) => {
  const code = currencyAmong(splitAmount(text, ownCurrency).currencies, undefined, ownCurrency);
  return code === ownCurrency ? undefined : code;
};

/**
 * Gives `{ value }` in the collection's currency, `{ foreign: { currency, amount } }`, or a problem.
 * `stated` lists the currencies that a spreadsheet's heading or row allows.
 */
export const parseAmount = (text, { decimalMark, currency: ownCurrency, stated }) => {
  const { problem, digits, currencies } = splitAmount(text, ownCurrency);
  if (problem) return { problem };
  const currency = currencyAmong(currencies, stated, ownCurrency);
  const endsInThousandths = WITH_THOUSANDTHS.includes(currency) && digits.at(-4) === decimalMark;
  const result = parseHundredths(endsInThousandths ? `${digits}0` : digits, decimalMark);
  return result.problem || currency === ownCurrency
    ? result
    : { foreign: { currency, amount: result.value } };
};
