import { createSelector } from '@reduxjs/toolkit';

import { appraisedValueOf, isGift } from '../records';
import {
  compareAscending,
  compareDescending,
  foldText,
  hasEveryWord,
  memoizeByObject,
  searchWords,
} from '../utilities';
import { indexBy } from './indexedLists';
import { keepSorted } from './keepSorted';
import { selectTable, selectToday } from './records';
import { countUse, mergeSpellings } from './spellings';

/** The key of the group for gifts with no person, date or occasion. */
const UNKNOWN_GROUP = '';

const giftOf = (side, piece, person, date, occasion) => ({
  id: `${side}:${piece.id}`,
  side,
  piece,
  person,
  date,
  occasion,
  personKey: person ? foldText(person) : UNKNOWN_GROUP,
  yearKey: date ? date.slice(0, 4) : UNKNOWN_GROUP,
  occasionKey: occasion ? foldText(occasion) : UNKNOWN_GROUP,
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

/** Selectors of each side's gifts, the latest first. A piece can be on both. */
export const GIFT_SIDES = {
  received: selectSide(isGift, piece =>
    giftOf('received', piece, piece.giftFrom, piece.giftDate, piece.giftOccasion)
  ),
  given: selectSide(
    piece => piece.status === 'given',
    piece => giftOf('given', piece, piece.givenTo, piece.givenDate)
  ),
};

const spellingsIn = (lists, field) => {
  const uses = new Map();
  lists.forEach(gifts =>
    indexBy(gifts, field).forEach((group, text) => text && countUse(uses, text, group.length))
  );
  return mergeSpellings(uses);
};

/** Everyone who gave or received, as `{ key, name, uses }` by folded name. */
export const selectPeople = createSelector(
  [GIFT_SIDES.received, GIFT_SIDES.given],
  (received, given) => spellingsIn([received, given], 'person')
);

const searchTextOfGift = memoizeByObject(gift =>
  [foldText(gift.piece.name), gift.personKey, gift.occasionKey, gift.yearKey].join(' ')
);

export const findGifts = (gifts, { year, query = '' }) => {
  const words = searchWords(query);
  const inYear = year ? gifts.filter(gift => gift.yearKey === year) : gifts;
  return words.length > 0
    ? inYear.filter(gift => hasEveryWord(searchTextOfGift(gift), words))
    : inYear;
};

export const yearsOfGifts = gifts => [...new Set(gifts.map(gift => gift.yearKey))].filter(Boolean);

/** The number of gifts and of named people, and the appraised value of the gifts still owned. */
export const summarizeGifts = gifts => {
  const byPerson = indexBy(gifts, 'personKey');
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
  return [...indexBy(gifts, `${grouping}Key`)]
    .map(([key, group]) => ({ key, name: isByYear ? key : names.get(key)?.name, gifts: group }))
    .sort((a, b) => !a.key - !b.key || (isByYear ? b.key - a.key : byCount(a, b)));
};

/** Gifts received in this month of an earlier year, by their day of the month. */
export const selectAnniversaries = createSelector(
  [GIFT_SIDES.received, selectToday],
  (gifts, today) =>
    gifts
      .filter(({ date }) => date?.slice(5, 7) === today.slice(5, 7) && date < today.slice(0, 4))
      .sort((a, b) => compareAscending(a.date.slice(8), b.date.slice(8)))
);
