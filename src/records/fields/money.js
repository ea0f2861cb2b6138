import { hundredthsToText, MAX_HUNDREDTHS, memoizeByValue, parseAmount } from '../../utilities';

/** A money field is in the collection's currency. An amount in any other is stored under this key. */
export const foreignKeyOf = memoizeByValue(key => `${key}Foreign`);

/**
 * A foreign amount moves into its field when its currency becomes the collection's. This key then
 * names that currency, so that the amount is foreign again if the collection's currency changes.
 */
export const typedCurrencyKeyOf = memoizeByValue(key => `${key}Currency`);

export const isHundredths = value =>
  Number.isInteger(value) && value >= 0 && value <= MAX_HUNDREDTHS;

export const isCurrencyCode = value => typeof value === 'string' && /^[A-Z]{3}$/.test(value);

const isAmountInCurrency = value => isCurrencyCode(value?.currency) && isHundredths(value.amount);

/**
 * A foreign amount is `{ currency, amount }`. If the collection's currency has changed since the
 * user converted it, `equivalent` keeps that conversion in the earlier currency.
 */
export const isForeignAmount = value =>
  isAmountInCurrency(value) &&
  (value.equivalent === undefined || isAmountInCurrency(value.equivalent));

/** Whether an amount is known only in another currency, so that totals leave it out. */
export const isForeignOnly = (record, key) =>
  record[key] === undefined && record[foreignKeyOf(key)] !== undefined;

/** A form's input for an amount: its text, or `{ text, ownText }` for a foreign one with its conversion. */
export const moneyInputOf = (text, ownText) => (ownText ? { text, ownText } : text);

export const textsOfMoneyInput = input =>
  typeof input === 'string' ? { text: input, ownText: '' } : input;

export const writeMoneyInput = (value, foreign, { decimalMark }) => {
  const textOf = hundredths =>
    hundredthsToText(hundredths).replace(/\.00$/, '').replace('.', decimalMark);
  const ownText = value === undefined ? '' : textOf(value);
  return foreign ? moneyInputOf(`${foreign.currency} ${textOf(foreign.amount)}`, ownText) : ownText;
};

/** Gives `{ value, foreign }`, or `{ problem, params }`. */
export const readMoneyInput = (input, context) => {
  const { text, ownText } = textsOfMoneyInput(input);
  const isOnlyConverted = !text.trim();
  const typed = isOnlyConverted ? {} : parseAmount(text, context);
  if (!(typed.foreign || isOnlyConverted) || !ownText.trim()) return typed;
  const own = parseAmount(ownText, context);
  if (own.foreign) return { problem: 'notOwnCurrency', params: { currency: context.currency } };
  return own.problem ? own : { ...typed, ...own };
};
