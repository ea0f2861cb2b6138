import { currenciesOfMark } from './currencies';
import { currencyMarksOf, parseMoney } from './parseNumber';

/** The currency that typed text names, or undefined. A code outranks a sign, as in `$80 CAD`. */
export const foreignCurrencyOf = (text, ownCurrency) => {
  const [meanings] = currencyMarksOf(text)
    .map(currenciesOfMark)
    .sort((a, b) => a.length - b.length);
  return meanings && !meanings.includes(ownCurrency) ? meanings[0] : undefined;
};

/** Gives `{ value }` in her own currency, `{ foreign: { currency, amount } }`, or a problem. */
export const parseAmount = (text, { decimalMark, currency }) => {
  const result = parseMoney(text, decimalMark);
  const foreignCurrency = !result.problem && foreignCurrencyOf(text, currency);
  return foreignCurrency
    ? { foreign: { currency: foreignCurrency, amount: result.value } }
    : result;
};
