import { FIELD_KINDS, foreignKeyOf, STATUSES } from '../../../records';
import { parseDate } from '../../../utilities';
import { amountsIn } from '../cells/figuresInWords';
import { readMoneyCell } from '../cells/numberCells';
import { patternOf, WORDS } from '../words';

export const DEPARTURES = STATUSES.filter(status => status !== 'owned');

export const GIFT_MEANINGS = ['gift', 'inherited'];

/** What a value or a title can say of a piece. */
export const MEANINGS = [...DEPARTURES, ...GIFT_MEANINGS];

/** Nobody reads through more of one column's values. */
export const MOST_VALUES_OFFERED = 300;

const HINTS = Object.entries(WORDS.hintPatterns).map(([meaning, source]) => ({
  proposal: MEANINGS.includes(meaning) ? meaning : undefined,
  pattern: new RegExp(source, 'i'),
}));
const ANY_HINT = new RegExp(Object.values(WORDS.hintPatterns).join('|'), 'i');
const [NOT_YET, GIVER, YES] = ['notYet', 'giver', 'leadingYes'].map(patternOf);
const [PLAIN_OPENING, PLAIN_DEPARTURE] = ['plainOpening', 'plainDeparture'].map(patternOf);
const [QUALIFIED, GIFT_TO_ANOTHER] = ['qualified', 'giftToAnother'].map(patternOf);
const LONGEST_SEARCHED = 300;

/**
 * Whether words may say that a piece has left or was a gift: undefined if not, or else `{ proposal }`,
 * which is blank for a word such as "Gifted". In a cell that names a source, a relative is a giver.
 */
export const hintIn = (cell, { isSource } = {}) => {
  const text = cell.slice(0, LONGEST_SEARCHED);
  if (!ANY_HINT.test(text)) return isSource && GIVER.test(text) ? { proposal: 'gift' } : undefined;
  return HINTS.find(({ pattern }) => {
    const at = text.search(pattern);
    return at >= 0 && !NOT_YET.test(text.slice(0, at));
  });
};

/**
 * Suggestions can be taken all at once, unread. So one that a piece has left needs words that say so
 * outright: "Sold to Ann", but not "man who sold it to us" or "lost its shine".
 * Nor is "Xmas present to Mom" suggested as a gift that was received.
 */
export const isSafeToSuggest = (meaning, cell) => {
  const text = cell.slice(0, LONGEST_SEARCHED);
  if (!DEPARTURES.includes(meaning)) return !GIFT_TO_ANOTHER.test(text);
  const at = text.search(HINTS.find(({ proposal }) => proposal === meaning).pattern);
  return (
    at >= 0 &&
    PLAIN_OPENING.test(text.slice(0, at)) &&
    PLAIN_DEPARTURE.test(text.slice(at)) &&
    !QUALIFIED.test(text)
  );
};

/** "Yes - from Mom", "Oui" and "○". */
export const startsWithYes = cell => YES.test(cell);

export const DETAIL_KEYS = {
  sold: { person: 'soldTo', date: 'soldDate' },
  given: { person: 'givenTo', date: 'givenDate' },
  lost: { date: 'lostDate' },
  remade: { date: 'remadeDate' },
  gift: { person: 'giftFrom', date: 'giftDate' },
  inherited: { person: 'giftFrom', date: 'giftDate' },
};

const AMOUNT_AFTER_FOR = /(?<=\bfor )\d(?:[\d.,]*\d)?(?![\d/])/i;
const DATE =
  /\d{1,4}[./-]\d\d?[./-]\d{2,4}|(?:\b(?:\d\d? )?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}\.? )?\b(?:19|20)\d\d\b/i;
const [BEFORE_GIVER, BEFORE_TAKER, AFTER_PERSON] = [
  'beforeGiver',
  'beforeTaker',
  'afterPerson',
].map(patternOf);

const personIn = (text, key, mayBeWholeCell) => {
  const lead = (key === 'giftFrom' ? BEFORE_GIVER : BEFORE_TAKER).exec(text);
  const isWholeCell = mayBeWholeCell && !hintIn(text) && !startsWithYes(text);
  if (!lead && !isWholeCell) return undefined;
  const [words] = text.slice(lead ? lead.index + lead[0].length : 0).split(AFTER_PERSON);
  return FIELD_KINDS.text.read(words, {}).value;
};

const withoutBlanks = entries =>
  Object.fromEntries(entries.filter(([key, value]) => key && value !== undefined));

/** The fields that the text of a sale's amount gives. */
export const amountOfSale = (text, { locale, currency }) => {
  const { value, foreign } = readMoneyCell(text, { ...locale, currency, hasSeveralSigns: true });
  return withoutBlanks([
    ['soldAmount', value],
    [foreignKeyOf('soldAmount'), foreign],
  ]);
};

/**
 * The fields that words such as "Sold to Ann, $250 (2021)" give, once their meaning is known. Of
 * several amounts none is taken, since one may be the price that was paid.
 */
export const detailsIn = (cell, meaning, context) => {
  const { locale, today, currency, mayBePerson } = context;
  const keys = DETAIL_KEYS[meaning];
  const signed = amountsIn(cell, currency).filter(({ hasSign }) => hasSign);
  let rest = signed.reduce(
    (text, { written }) => text.replace(written, ';'),
    cell.slice(0, LONGEST_SEARCHED)
  );
  const take = pattern => {
    const found = pattern.exec(rest)?.[0];
    if (found) rest = rest.replace(pattern, ';');
    return found;
  };
  const date = take(DATE);
  const amount = signed.length > 0 ? signed.length === 1 && signed[0].text : take(AMOUNT_AFTER_FOR);
  return {
    ...withoutBlanks([
      [keys.person, personIn(rest, keys.person, mayBePerson)],
      [keys.date, date && parseDate(date, locale.dateOrder, today).value],
    ]),
    ...(meaning === 'sold' && amount && amountOfSale(amount, context)),
  };
};
