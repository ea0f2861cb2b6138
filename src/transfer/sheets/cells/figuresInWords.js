import { currenciesOfMark } from '../../../utilities';

const LONGEST_SEARCHED = 300;
const DATE_IN_FIGURES = /\b\d{1,4}([./-])\d\d?\1\d{2,4}\b|\b\d\d?\/\d{1,4}\b/g;
const NUMBER = /(\d{1,3}(?:\s\d{3})+(?!\d)(?:[.,]\d\d?)?|\d(?:[\d.,'’]*\d)?)(k\b| ?万| ?lakhs?)?/gi;
const WORD_BEFORE = /([^\s\d(~≈:;,=+/–—-]+)\s?$/;
const WORD_AFTER = /^\s?([^\s\d():;,.!?+/–—-]+)/;
const BETWEEN_ENDS = /^\s?(?:[-–—~〜]|to)\s?$/;
const YEAR = /(?<![\d.,])(?:19|20)\d\d(?![\ds])/g;

/** The sign of a currency that a word is, or has at this `edge`. Bob and Ron are no currencies. */
const signIn = (word, edge, currency) => {
  if (!word) return undefined;
  const code = word.toUpperCase();
  const isPlainWord = /^[A-Z]{3}$/.test(code) && word !== code && code !== currency;
  const codes = currenciesOfMark(word, currency);
  if (codes && !(isPlainWord && codes[0] === code)) return word;
  return /\W/.test(word.at(edge)) && currenciesOfMark(word.at(edge)) ? word.at(edge) : undefined;
};

/** 2019 is far likelier a year than an amount, whereas 2000 could be either. */
const isLikelyYear = digits => /^(?:19|20)\d\d$/.test(digits) && digits % 50 > 0;

/** Each number with its sign `before` or `after` it. Both together run `from` and `to` in the text. */
const numbersIn = (text, currency) => {
  let to = 0;
  return [...text.matchAll(NUMBER)].map(({ 0: written, 1: digits, 2: factor, index: start }) => {
    const end = start + written.length;
    const before = signIn(WORD_BEFORE.exec(text.slice(to, start))?.[1], -1, currency);
    const [wordAfter, word] = WORD_AFTER.exec(text.slice(end)) ?? [''];
    // In "2023 $25" and "2023 Rs 250" the sign is the next number's.
    const nextNumber = isLikelyYear(digits) ? /^\.?\s?\d/ : /^\d/;
    const isOwn = !before && !nextNumber.test(text.slice(end + wordAfter.length));
    const after = isOwn ? signIn(word, 0, currency) : undefined;
    const isInWord = /[a-z#]/i.test(text[start - 1] ?? '') || /[a-z%"]/i.test(text[end] ?? '');
    const from = before ? text.lastIndexOf(before, start) : start;
    to = after ? text.indexOf(after, end) + after.length : end;
    return { digits, factor, start, end, from, to, before, after, isInWord };
  });
};

/** The ends of a range share their signs, as in £2-3k. */
const withSignsOfRange = (number, at, numbers, text) => {
  const isRange = (low, high) => low && high && BETWEEN_ENDS.test(text.slice(low.end, high.start));
  const [previous, next] = [numbers[at - 1], numbers[at + 1]];
  if (isRange(previous, number)) return { ...number, before: previous.before };
  return isRange(number, next) ? { ...number, after: next.after, factor: next.factor } : number;
};

const isThousands = ({ factor = '' }) => /^k/i.test(factor);

const mayBeKarat = number => isThousands(number) && /^(?:[89]|1\d|2[0-4])$/.test(number.digits);

/** Without a sign, 18k is gold and 45cm is a length. */
const mayBeAmount = number =>
  !number.isInWord && !mayBeKarat(number) && !isLikelyYear(number.digits);

const amountTextOf = number => {
  const { digits, factor = '', before = '', after = '' } = number;
  const thousands = !before && isThousands(number) && Number(digits.replace(',', '.'));
  const figure = thousands ? Math.round(thousands * 1000) : digits + factor;
  return `${before}${figure}${/[a-z]/i.test(after) ? ' ' : ''}${after}`;
};

/**
 * The amounts that stand among other words, each as `{ text, written, hasSign }`. `text` reads as an
 * amount by itself. Numbers without a currency's sign count only where no number has one, and
 * those that are likelier something else only if it `takesAnyNumber`.
 */
export const amountsIn = (cell, currency, { takesAnyNumber } = {}) => {
  const text = cell.slice(0, LONGEST_SEARCHED).replace(DATE_IN_FIGURES, ';');
  const numbers = numbersIn(text, currency).map((...each) => withSignsOfRange(...each, text));
  const signed = numbers.filter(({ before, after }) => before || after);
  const unsigned = takesAnyNumber ? numbers : numbers.filter(mayBeAmount);
  return (signed.length > 0 ? signed : unsigned).map(number => ({
    text: amountTextOf(number),
    written: text.slice(number.from, number.to),
    hasSign: signed.length > 0,
  }));
};

/** The years in words such as "Xmas 2015". A date in figures is either right or a problem. */
export const yearsIn = cell =>
  /[^\d\s./-]/.test(cell) ? (cell.slice(0, LONGEST_SEARCHED).match(YEAR) ?? []) : [];
