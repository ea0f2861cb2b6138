import { translate } from '../../localization';

/** The words that people use in their sheets. */
export const WORDS = translate('csv:words', { returnObjects: true });

export const wordsIn = name => WORDS[name].split(', ');

export const patternOf = name => new RegExp(WORDS[`${name}Pattern`], 'i');

const LONGEST_WORD = 30;

/** Returns a test of whether a whole cell is one of these words, in any case. */
export const isOneOf = name => {
  const words = new Set(wordsIn(name));
  return cell => cell.length <= LONGEST_WORD && words.has(cell.toLowerCase());
};

const isNothing = isOneOf('nothing');
// Nan, Na and Nil are people, so these count only as programs spell them.
const NOTHING_OR_NAME = wordsIn('nothingOrName');

export const meansNothing = cell => isNothing(cell) || NOTHING_OR_NAME.includes(cell);

const [isYes, isNo, isShortYes, isShortNo] = ['yes', 'no', 'shortYes', 'shortNo'].map(isOneOf);
const DENIAL = patternOf('denial');

/** True for a yes, false for a no, and otherwise undefined. `Y`, `x` and `1` count where `isAsked`. */
export const answerIn = (cell, isAsked) => {
  if (isYes(cell) || (isAsked && isShortYes(cell))) return true;
  return isNo(cell) || (isAsked && isShortNo(cell)) || DENIAL.test(cell) ? false : undefined;
};

export const isFormulaError = cell => cell[0] === '#' && /^#(?:[A-Z/]+0?[!?]|N\/A|#+)$/.test(cell);
