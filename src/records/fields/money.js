import { hundredthsToText, MAX_HUNDREDTHS, memoizeByValue, parseAmount } from '../../utilities';

/** A money field holds her own currency. An amount in another stands beside it, under this key. */
export const foreignKeyOf = memoizeByValue(key => `${key}Foreign`);

export const isHundredths = value =>
  Number.isInteger(value) && value >= 0 && value <= MAX_HUNDREDTHS;

export const isCurrencyCode = value => typeof value === 'string' && /^[A-Z]{3}$/.test(value);

const isAmountInCurrency = value => isCurrencyCode(value?.currency) && isHundredths(value.amount);

/** Its `equivalent` is what she said it came to, in a currency that is no longer the collection's. */
export const isForeignAmount = value =>
  isAmountInCurrency(value) &&
  (value.equivalent === undefined || isAmountInCurrency(value.equivalent));

/** Whether an amount is known only in another currency, so that totals leave it out. */
export const isForeignOnly = (record, key) =>
  record[key] === undefined && record[foreignKeyOf(key)] !== undefined;

/** A form holds an amount as text, or as both texts once a foreign one has its equivalent. */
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
  const typed = parseAmount(text, context);
  if (!typed.foreign || !ownText.trim()) return typed;
  const own = parseAmount(ownText, context);
  if (own.foreign) return { problem: 'notOwnCurrency', params: { currency: context.currency } };
  return own.problem ? own : { ...typed, ...own };
};
