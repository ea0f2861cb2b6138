import { translate } from '../localization';
import {
  giversOf,
  isGift,
  isInherited,
  isPurchase,
  JEWELRY_FIELDS,
  openStayOf,
  textsJoinerFor,
} from '../records';
import { memoizeByValue, toSearchText, yearOf } from '../utilities';

const joinTexts = textsJoinerFor(JEWELRY_FIELDS);
const wordsFor = memoizeByValue(fact => `${translate(`search:facts.${fact}`)} `);

/** What a search reads of a piece: its texts, and words for what its page says, such as "sold". */
export const searchableTextOf = piece => {
  let text = joinTexts(piece);
  if (isPurchase(piece)) text += wordsFor('bought');
  if (isGift(piece)) text += wordsFor('gift');
  if (isInherited(piece)) text += wordsFor('inherited');
  if (piece.status !== 'owned') text += wordsFor(piece.status);
  const stay = openStayOf(piece);
  return stay ? text + wordsFor(stay.reason) : text;
};

const isPastDate = ({ kind }) => kind === 'roughDate';
const DATE_KEYS = JEWELRY_FIELDS.filter(isPastDate).map(({ key }) => key);
const ROW_DATE_KEYS = JEWELRY_FIELDS.flatMap(({ key, fields = [] }) =>
  fields.filter(isPastDate).map(field => [key, field.key])
);

/** The years of the dates in a piece's History. */
export const yearsInHistoryOf = piece => {
  const years = [];
  const add = date => date && years.push(yearOf(date));
  DATE_KEYS.forEach(key => add(piece[key]));
  ROW_DATE_KEYS.forEach(([list, key]) => piece[list]?.forEach(row => add(row[key])));
  return years;
};

const NAMES_BY_RELATION = {
  from: piece => [...giversOf(piece), piece.purchaseStore],
  to: piece => [piece.soldTo, piece.givenTo, openStayOf(piece)?.withWhom],
  for: piece => [piece.meantFor, piece.giftOccasion, piece.givenOccasion],
  by: piece => [piece.designer],
};

const searchTextOfName = memoizeByValue(toSearchText);

/**
 * For a word such as the "from" of "from Mom", a function that gives the search text of the names
 * that it refers to on a piece. False for any other word.
 */
export const relatedNamesFor = memoizeByValue(word => {
  const relation = Object.keys(NAMES_BY_RELATION).find(
    key => translate(`search:relations.${key}`) === word
  );
  const namesOf = NAMES_BY_RELATION[relation];
  return (
    !!namesOf &&
    (piece =>
      namesOf(piece)
        .filter(Boolean)
        .map(name => searchTextOfName(name))
        .join(''))
  );
});
