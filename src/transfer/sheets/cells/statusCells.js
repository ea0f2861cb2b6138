import { translate } from '../../../localization';
import { STATUSES } from '../../../records';
import { memoizeByValue } from '../../../utilities';
import { headingKeyOf } from '../columns/headingKeys';
import { answerIn, isOneOf, WORDS } from '../words';

// These cells give `{ topic, answer }`, such as `{ topic: 'sold', answer: true }`, and no value.
// A row's status and kind of gift are worked out from all such cells together.

/** The topic of each yes-or-no column that an import knows, by the column's key. */
export const ANSWER_TOPICS = {
  isGift: 'gift',
  isInherited: 'inherited',
  isOwned: 'owned',
  isSold: 'sold',
  isGiven: 'given',
  isLost: 'lost',
};

/** This topic stops the row's other cells from implying that the piece has left. */
const UNCLEAR = { topic: 'unclear', answer: true };

const [isStillOwned, isNotGift] = ['stillOwned', 'notGift'].map(isOneOf);

const choicesByWord = memoizeByValue(key => {
  const labels = translate(`fields:choices.${key}`, { returnObjects: true });
  return new Map(
    Object.entries(labels).flatMap(([choice, label]) =>
      [choice, label, ...WORDS[key][choice].split(', ')].map(word => [headingKeyOf(word), choice])
    )
  );
});

/** A cell with a figure or a question mark says more than the choice, so the user is asked. */
const choiceIn = (key, cell) => !/[\d?]/.test(cell) && choicesByWord(key).get(headingKeyOf(cell));

export const readGiftKind = cell => {
  const kind = choiceIn('giftKind', cell);
  if (kind) return { topic: kind, answer: true };
  return isNotGift(cell) ? { topic: 'gift', answer: false } : { problem: 'notChoice' };
};

export const readStatus = cell => {
  const status = choiceIn('status', cell);
  if (status) return { topic: status, answer: true };
  if (isStillOwned(cell)) return { topic: 'owned', answer: true, isNoted: true };
  const asGift = readGiftKind(cell);
  return asGift.problem ? { ...asGift, ...UNCLEAR } : asGift;
};

/** Reads a cell under a yes-or-no heading such as "Sold?". */
export const readAnswer = (cell, { topic }) => {
  const named = readStatus(cell);
  const answer = named.topic === topic ? named.answer : answerIn(cell, true);
  if (answer !== undefined) {
    return { topic, answer, isNoted: named.topic === topic && named.isNoted };
  }
  // A word such as "Listed" leaves the status unclear. A date or an amount does not.
  return { problem: 'notAnswer', ...(STATUSES.includes(topic) && !/\d/.test(cell) && UNCLEAR) };
};
