import { currenciesOfMark, parseAmount, splitAmount } from '../../../utilities';

const WITH_EXPONENT = /^\d(?:[.,]\d{1,20})?e[+-]?\d{1,2}$/i;
const WITH_ROUNDING_NOISE = /^\d{1,9}[.,]\d{2,3}(?:0{6}|9{6})\d{0,12}$/;
const PLAIN_AMOUNT = /^\d{1,9}(?:\.\d\d)?$/;
const MINUS_MARKS = /[-−–()]/g;
// How an accountant's format shows an empty cell.
const SIGN_AND_DASH = /^(?:[-–—] *(\D{1,4})|(\D{1,4}?) *[-–—])$/;

/** Spells out a number as programs save it, such as 2.4E+02 or 36.980000000000004; else undefined. */
export const spellOutNumber = cell =>
  WITH_EXPONENT.test(cell) || WITH_ROUNDING_NOISE.test(cell)
    ? String(Number(Number(cell.replace(',', '.')).toPrecision(12)))
    : undefined;

const SHORT_AMOUNT = /^([$£€¥₹]?) ?(\d{1,4}(?:\.\d\d?)?) ?(k|万|lakhs?|p)(円?)$/i;
const FACTORS = { k: 1000, 万: 10000, lakh: 100000, lakhs: 100000 };

/** Spells out £2.4k, 3.3万 and 50p. Without a sign, 18k is gold. */
const spellOutShortAmount = cell => {
  const [, sign, number, word, after] = SHORT_AMOUNT.exec(cell) ?? [];
  if (word === 'p') return !sign && /^\d\d?$/.test(number) ? `£${number / 100}` : undefined;
  const factor = FACTORS[word?.toLowerCase()];
  return factor && (sign || factor > 1000) ? sign + Math.round(number * factor) + after : undefined;
};

/** A workbook's formula may give any number of decimals, so they are rounded to `count`. */
export const withDecimals = (text, count) =>
  text.replace(/\d+\.\d+/, digits =>
    String(Math.round(Number(`${digits}e${count}`)) / 10 ** count)
  );

/** Gives `{ value }` in the collection's currency, `{ foreign }`, `{ problem }` or, for `$ -`, `{}`. */
export const readMoneyCell = (cell, { decimalMark, hasSeveralSigns, currency, stated }) => {
  if (PLAIN_AMOUNT.test(cell) && (!stated || stated.includes(currency))) {
    return { value: Math.round(cell * 100) };
  }
  const [, after, before] = SIGN_AND_DASH.exec(cell) ?? [];
  if ((after ?? before) && currenciesOfMark(after ?? before, currency)) return {};
  const spelt = spellOutNumber(cell) ?? spellOutShortAmount(cell);
  if (spelt) return parseAmount(spelt, { decimalMark: '.', currency, stated });
  const result = parseAmount(cell, { decimalMark, currency, stated });
  // The dash in "approx - $300" is no minus.
  if (
    result.problem === 'negative' &&
    splitAmount(cell.replace(MINUS_MARKS, ''), currency).problem
  ) {
    return { problem: 'notMoney' };
  }
  // Each currency in a column is written in its own way, as in $1,250 beside €89,90.
  return result.problem === 'tooPrecise' && hasSeveralSigns
    ? parseAmount(cell, { decimalMark: decimalMark === '.' ? ',' : '.', currency, stated })
    : result;
};
