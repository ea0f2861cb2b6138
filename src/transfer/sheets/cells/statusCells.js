import { translate } from '../../../localization';
import { STATUSES } from '../../../records';
import { memoizeByValue } from '../../../utilities';
import { headingKeyOf } from '../columns/headingKeys';
import { answerIn, isEitherGift, isOneOf, WORDS } from '../words';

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

const [isStillOwned, isNotGift] = ['stillOwned', 'notGift'].map(isOneOf);

const choicesByWord = memoizeByValue(key => {
  const labels = translate(`fields:choices.${key}`, { returnObjects: true });
  return new Map(
    Object.entries(labels).flatMap(([choice, label]) =>
      [choice, label, ...WORDS[key][choice].split(', ')].map(word => [headingKeyOf(word), choice])
    )
  );
});

export const readGiftKind = cell => {
  const kind = choicesByWord('giftKind').get(headingKeyOf(cell));
  if (kind) return { topic: kind, answer: true, isNoted: /\d/.test(cell) };
  return isNotGift(cell) ? { topic: 'gift', answer: false } : { problem: 'notChoice' };
};

/**
 * An unreadable status has the topic `unclear`, which stops the row's other cells from implying a
 * sale. `meaning` is the key of the yes-or-no column that the user said "Gifted" stands for.
 */
export const readStatus = (cell, { meaning } = {}) => {
  if (isEitherGift(cell)) {
    const topic = ANSWER_TOPICS[meaning];
    return topic ? { topic, answer: true } : { topic: 'unclear', answer: true, isNoted: true };
  }
  // "Lost?" is not taken as lost. "Sold 2019" also goes to Notes, so that its year is kept.
  const status = !cell.includes('?') && choicesByWord('status').get(headingKeyOf(cell));
  if (status) return { topic: status, answer: true, isNoted: /\d/.test(cell) };
  if (isStillOwned(cell)) return { topic: 'owned', answer: true, isNoted: true };
  const asGift = readGiftKind(cell);
  return asGift.problem ? { ...asGift, topic: 'unclear', answer: true } : asGift;
};

/** Reads a cell under a yes-or-no heading such as "Sold?". */
export const readAnswer = (cell, { topic }) => {
  const named = readStatus(cell);
  const answer = named.topic === topic ? named.answer : answerIn(cell, true);
  if (answer !== undefined) {
    return { topic, answer, isNoted: named.topic === topic && named.isNoted };
  }
  // A word such as "Listed" leaves the status unclear. A date or an amount does not.
  const isUnclear = STATUSES.includes(topic) && !/\d/.test(cell);
  return { problem: 'notAnswer', ...(isUnclear && { topic: 'unclear', answer: true }) };
};
