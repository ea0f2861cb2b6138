import { createSelector } from '@reduxjs/toolkit';

import { translate } from '../localization';
import { bareNameOf } from '../records';
import { joinParts, tidyLine } from '../utilities';
import {
  findGifts,
  GIFT_SIDES,
  giftsOfPerson,
  groupGifts,
  oldestFirst,
  selectPeople,
  UNDATED_GIFTS,
} from './gifts';

const say = (key, params) => translate(`gifts:${key}`, params);

export const yearFilterName = year => (year === UNDATED_GIFTS ? say('unknown.year') : year);

/** The report's groups as `{ key, heading, gifts }`, with a `personKey` for a named person. */
export const giftSections = (gifts, { side, grouping }, people) =>
  groupGifts(gifts, grouping, people).map(({ key, name, gifts: own }) => ({
    key,
    heading: key ? name : say(`unknown.${grouping === 'person' ? side : grouping}`),
    personKey: (grouping === 'person' && key) || undefined,
    gifts: own,
  }));

const selectSides = createSelector(Object.values(GIFT_SIDES), (received, given, meant) => ({
  received,
  given,
  meant,
}));

const nameOf = (people, personKey) => bareNameOf(people.get(personKey)?.name ?? '');

const personSections = (sides, people, personKey) =>
  Object.entries(sides)
    .map(([side, all]) => ({
      key: side,
      heading: say(`person.${side}`, { name: nameOf(people, personKey) }),
      personKey,
      gifts: oldestFirst(giftsOfPerson(all, personKey)),
    }))
    .filter(({ gifts }) => gifts.length > 0);

/** What came from a person, went to them and is meant for them, as sections keyed by side. */
export const selectPersonSections = createSelector(
  [selectSides, selectPeople, (state, personKey) => personKey],
  personSections
);

const personAlbum = ({ received, given }, people, { personKey }) => {
  const sections = personSections({ received, given }, people, personKey);
  const name = nameOf(people, personKey);
  const title = sections.length === 1 ? sections[0].heading : say('albumTitle.both', { name });
  return { title, grouping: 'person', sections };
};

const reportAlbum = (sides, people, view) => {
  const { side, grouping, year, query = '' } = view;
  const matching = tidyLine(query) && say('albumTitle.matching', { query: tidyLine(query) });
  return {
    title: joinParts(say(`albumTitle.${side}`), yearFilterName(year), matching),
    grouping,
    isWishList: side === 'meant',
    sections: giftSections(findGifts(sides[side], view), view, people).map(section => ({
      ...section,
      gifts: oldestFirst(section.gifts),
    })),
  };
};

/**
 * What Show, a keepsake and shared text hold, for `{ personKey }` or for the report as shown,
 * `{ side, grouping, year, query }`. `gifts` has each gift once. A person's album never holds what
 * is meant for them.
 */
export const selectAlbum = createSelector(
  [selectSides, selectPeople, (state, source) => source],
  (sides, people, source) => {
    const album = (source.personKey ? personAlbum : reportAlbum)(sides, people, source);
    return { ...album, gifts: [...new Set(album.sections.flatMap(section => section.gifts))] };
  }
);
