import { parseMoney } from '../../utilities';
import { currencyMarkOf } from './currencies';

const WITH_EXPONENT = /^\d(?:[.,]\d{1,20})?e[+-]?\d{1,2}$/i;
const WITH_ROUNDING_NOISE = /^\d{1,9}[.,]\d{2,3}(?:0{6}|9{6})\d{0,12}$/;
const PLAIN_AMOUNT = /^\d{1,9}(?:\.\d\d)?$/;
const DASH_FOR_NO_CENTS = /(\d)[.,][-–—]{1,2}/;

/** Spells out a number as programs save it, such as 2.4E+02 or 36.980000000000004; else undefined. */
export const spellOutNumber = cell =>
  WITH_EXPONENT.test(cell) || WITH_ROUNDING_NOISE.test(cell)
    ? String(Number(Number(cell.replace(',', '.')).toPrecision(12)))
    : undefined;

/** Gives `{ value, mark }`, the mark being any currency sign or code, or else `{ problem }`. */
export const readMoneyCell = (cell, { decimalMark }) => {
  if (PLAIN_AMOUNT.test(cell)) return { value: Math.round(cell * 100) };
  const spelt = spellOutNumber(cell);
  if (spelt) return parseMoney(spelt, '.');
  const text = cell.replace(DASH_FOR_NO_CENTS, '$1');
  return { ...parseMoney(text, decimalMark), mark: currencyMarkOf(text) };
};
