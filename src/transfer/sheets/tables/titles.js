import { translate } from '../../../localization';
import { tidyLine } from '../../../utilities';
import { readStatus } from '../cells/statusCells';
import { TO_NOTES } from '../columns/columns';
import { wordsOfHeading } from '../columns/headingKeys';
import { isEitherGift, isOneOf } from '../words';

const [isFiller, isWishWord] = ['titleFillers', 'wishes'].map(isOneOf);

const tellingPartOf = title =>
  wordsOfHeading(title)
    .filter(word => !isFiller(word))
    .join(' ');

export const isWishList = title => isWishWord(tellingPartOf(title));

/** What a title such as "Sold items" may say of the pieces under it. */
export const topicsOfTitle = title => {
  const words = tellingPartOf(title);
  if (isEitherGift(words)) return ['gift', 'given'];
  const { topic, answer } = readStatus(words);
  return answer && !['owned', 'unclear'].includes(topic) ? [topic] : [];
};

/**
 * A title never changes a piece unasked. `meaningOf(title)` gives `{ isWish }`, or else the `topic`
 * that the user chose or the `note` that stands in for it, with `onDoubt()` to ask the user.
 * `guesses()` lists the questions.
 */
export const createTitles = (flips = {}) => {
  const guesses = new Map();
  const meaningOf = (title = '') => {
    if (isWishList(title)) return { isWish: true };
    const topics = topicsOfTitle(title);
    if (topics.length === 0) return undefined;
    const id = `title.${title}`;
    const value = flips[id] ?? TO_NOTES;
    const guess = { id, name: 'topic', example: title, options: [...topics, TO_NOTES], value };
    return {
      topics,
      topic: value === TO_NOTES ? undefined : value,
      note: translate('csv:listedUnder', { title: tidyLine(title) }),
      onDoubt: () => guesses.set(id, guess),
    };
  };
  return { meaningOf, guesses: () => [...guesses.values()] };
};
