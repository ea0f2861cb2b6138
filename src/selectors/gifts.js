import { createSelector } from '@reduxjs/toolkit';

import { appraisedValueOf, giversOf, isGift } from '../records';
import {
  compareAscending,
  compareDescending,
  filterByQuery,
  foldText,
  memoizeByObject,
  memoizeByValue,
  toSearchText,
  yearOf,
} from '../utilities';
import { selectTable, selectToday } from './records';
import { indexBy, keepSorted } from './sortedLists';
import { countUse, mergeSpellings } from './spellings';

/** The key of the group for gifts with no person, date or occasion. */
const UNKNOWN_GROUP = '';
const NO_GIFTS = [];

/** The year filter's value for gifts with no date. */
export const UNDATED_GIFTS = 'undated';

// Thousands of gifts share a few people and occasions.
const foldName = memoizeByValue(foldText);

const personKeysOf = people =>
  people.length > 1
    ? [...new Set(people.map(name => foldName(name)))]
    : [foldName(people[0] ?? UNKNOWN_GROUP)];

export const giftOf = (side, piece, people, date, occasion) => ({
  id: `${side}:${piece.id}`,
  side,
  piece,
  people,
  date,
  occasion,
  personKeys: personKeysOf(people),
  yearKey: date ? yearOf(date) : UNKNOWN_GROUP,
  occasionKey: occasion ? foldName(occasion) : UNKNOWN_GROUP,
  isOwned: piece.status === 'owned',
  value: appraisedValueOf(piece),
});

const selectSide = (isOnSide, build) => {
  const cached = memoizeByObject(build);
  const sort = keepSorted(
    piece => isOnSide(piece) && cached(piece),
    (a, b) =>
      compareDescending(a.date, b.date) ||
      b.piece.createdAt - a.piece.createdAt ||
      compareAscending(a.id, b.id)
  );
  return state => sort(selectTable('jewelry')(state));
};

/** Selectors of each side's gifts, the latest first. A piece can be on two sides. */
export const GIFT_SIDES = {
  received: selectSide(isGift, piece =>
    giftOf('received', piece, giversOf(piece), piece.giftDate, piece.giftOccasion)
  ),
  given: selectSide(
    piece => piece.status === 'given',
    piece =>
      giftOf('given', piece, [piece.givenTo].filter(Boolean), piece.givenDate, piece.givenOccasion)
  ),
  meant: selectSide(
    piece => piece.status === 'owned' && !!piece.meantFor,
    piece => giftOf('meant', piece, [piece.meantFor])
  ),
};

/** A gift from several people is listed under each of them. */
const indexByPerson = gifts => indexBy(gifts, 'personKeys');

export const giftsOfPerson = (gifts, personKey) => indexByPerson(gifts).get(personKey) ?? NO_GIFTS;

const spellingsIn = (lists, field) => {
  const uses = new Map();
  lists.forEach(gifts =>
    indexBy(gifts, field).forEach((group, text) => text && countUse(uses, text, group.length))
  );
  return mergeSpellings(uses);
};

/** Everyone on any side of the report, as `{ key, name, uses }` by folded name. */
export const selectPeople = createSelector(Object.values(GIFT_SIDES), (...sides) =>
  spellingsIn(sides, 'people')
);

/** The gift with each of its people named once, in the spelling that `people` has for them. */
export const withCommonSpellings = (gift, people) => {
  const names = gift.personKeys.filter(Boolean).map(key => people.get(key).name);
  const isSame = gift.people.every((name, at) => name === names[at]);
  return isSame ? gift : { ...gift, people: names };
};

const searchTextOfGift = memoizeByObject(({ piece, people, occasion, yearKey }) =>
  toSearchText([piece.name, piece.story, ...people, occasion, yearKey].join(' '))
);

export const findGifts = (gifts, { year, query = '' }) => {
  const yearKey = year === UNDATED_GIFTS ? UNKNOWN_GROUP : year;
  const inYear = year ? (indexBy(gifts, 'yearKey').get(yearKey) ?? NO_GIFTS) : gifts;
  return filterByQuery(inYear, query, searchTextOfGift);
};

/** The years that these gifts have, the latest first. */
export const yearsOfGifts = gifts =>
  [...indexBy(gifts, 'yearKey').keys()].filter(Boolean).sort(compareDescending);

/** The number of gifts and of named people, and the appraised value of the gifts still owned. */
export const summarizeGifts = gifts => {
  const byPerson = indexByPerson(gifts);
  const people = byPerson.size - (byPerson.has(UNKNOWN_GROUP) ? 1 : 0);
  let appraised = 0;
  let owned = 0;
  let unappraised = 0;
  gifts.forEach(({ isOwned, value }) => {
    if (!isOwned) return;
    owned += 1;
    if (value === undefined) unappraised += 1;
    else appraised += value;
  });
  return { count: gifts.length, people, owned, appraised, unappraised };
};

const byCount = (a, b) => b.gifts.length - a.gifts.length || compareAscending(a.key, b.key);

/**
 * `{ key, name, gifts }` by `person`, `year` or `occasion`: years from the latest, the others from
 * the largest. The group without a name comes last.
 */
export const groupGifts = (gifts, grouping, people) => {
  const names = grouping === 'occasion' ? spellingsIn([gifts], 'occasion') : people;
  const isByYear = grouping === 'year';
  const groups = grouping === 'person' ? indexByPerson(gifts) : indexBy(gifts, `${grouping}Key`);
  return [...groups]
    .map(([key, group]) => ({ key, name: isByYear ? key : names.get(key)?.name, gifts: group }))
    .sort((a, b) => !a.key - !b.key || (isByYear ? b.key - a.key : byCount(a, b)));
};

/** The same gifts in an album's order: the oldest first, and the undated last. */
export const oldestFirst = gifts => [
  ...gifts.filter(gift => gift.date).reverse(),
  ...gifts.filter(gift => !gift.date),
];

export const hasAnniversary = ({ date }, today) =>
  date?.slice(5, 7) === today.slice(5, 7) && date < today.slice(0, 4);

/** Gifts received in this month of an earlier year, by their day of the month. */
export const selectAnniversaries = createSelector(
  [GIFT_SIDES.received, selectPeople, selectToday],
  (gifts, people, today) =>
    gifts
      .filter(gift => hasAnniversary(gift, today))
      .map(gift => withCommonSpellings(gift, people))
      .sort((a, b) => compareAscending(a.date.slice(8), b.date.slice(8)))
);
