import { createSelector } from '@reduxjs/toolkit';

import { translate } from '../localization';
import { bareNameOf, findInTable, giversOf, isGift, originalsOf } from '../records';
import { distinctBy, joinParts, tidyLine } from '../utilities';
import {
  findGifts,
  GIFT_SIDES,
  giftOf,
  giftsOfPerson,
  groupGifts,
  oldestFirst,
  selectPeople,
  UNDATED_GIFTS,
  withCommonSpellings,
} from './gifts';
import { selectTable } from './records';

const say = (key, params) => translate(`gifts:${key}`, params);

export const yearFilterName = year => (year === UNDATED_GIFTS ? say('unknown.year') : year);

/** The report's groups as `{ key, heading, gifts }`, with a `personKey` for a named person. */
export const giftSections = (gifts, { side, grouping }, people) =>
  groupGifts(gifts, grouping, people).map(({ key, name, gifts: own }) => ({
    key,
    heading: key ? name : say(`unknown.${grouping === 'person' ? side : grouping}`),
    personKey: (grouping === 'person' && key) || undefined,
    gifts: own.map(gift => withCommonSpellings(gift, people)),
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
      gifts: oldestFirst(giftsOfPerson(all, personKey)).map(gift =>
        withCommonSpellings(gift, people)
      ),
    }))
    .filter(({ gifts }) => gifts.length > 0);

/** What came from a person, went to them and is meant for them, as sections keyed by side. */
export const selectPersonSections = createSelector(
  [selectSides, selectPeople, (state, personKey) => personKey],
  personSections
);

/** A gift that went back to its giver stays among what came from them, and says that it went back. */
const withReturnsJoined = sections => {
  if (sections.length < 2) return sections;
  const [received, given] = sections;
  const piecesOf = ({ gifts }) => new Set(gifts.map(gift => gift.piece));
  const [receivedPieces, givenPieces] = sections.map(piecesOf);
  const markReturned = gift =>
    givenPieces.has(gift.piece) ? { ...gift, isGivenBack: true } : gift;
  return [
    { ...received, gifts: received.gifts.map(markReturned) },
    { ...given, gifts: given.gifts.filter(gift => !receivedPieces.has(gift.piece)) },
  ].filter(({ gifts }) => gifts.length > 0);
};

const personAlbum = ({ sides: { received, given }, people }, { personKey, side }) => {
  const sections = withReturnsJoined(
    personSections({ received, given }, people, personKey).filter(
      ({ key }) => !side || key === side
    )
  );
  const name = nameOf(people, personKey);
  const title = sections.length === 1 ? sections[0].heading : say('albumTitle.both', { name });
  return { title, grouping: 'person', sections };
};

/** A piece as a page of an album. One that was no gift is dated by its making or its purchase. */
const albumEntryOf = (piece, table) =>
  isGift(piece)
    ? giftOf('received', piece, giversOf(piece), piece.giftDate, piece.giftOccasion)
    : {
        ...giftOf('own', piece, [], piece.madeDate ?? piece.purchaseDate),
        originalNames: originalsOf(piece, table).map(original => original.name),
      };

const reportAlbum = ({ sides, people, table }, view) => {
  const { side, grouping, year, query = '' } = view;
  const matching = tidyLine(query) && say('albumTitle.matching', { query: tidyLine(query) });
  const isMeantForList = side === 'meant';
  const withOrigin = gift => withCommonSpellings(albumEntryOf(gift.piece, table), people);
  return {
    title: joinParts(say(`albumTitle.${side}`), yearFilterName(year), matching),
    grouping,
    isMeantForList,
    sections: giftSections(findGifts(sides[side], view), view, people).map(section => ({
      ...section,
      gifts: isMeantForList ? section.gifts.map(withOrigin) : oldestFirst(section.gifts),
    })),
  };
};

const familyAlbum = ({ people, table }, { pieceIds }) => {
  const gifts = pieceIds
    .map(id => findInTable(table, id))
    .filter(piece => piece && !piece.deleted)
    .map(piece => withCommonSpellings(albumEntryOf(piece, table), people));
  return { title: say('albumTitle.own'), sections: [{ gifts }] };
};

const albumMakerFor = ({ pieceIds, personKey }) => {
  if (pieceIds) return familyAlbum;
  return personKey ? personAlbum : reportAlbum;
};

/**
 * What a slideshow, a keepsake and shared text hold. `source` is `{ pieceIds }` in their order,
 * `{ personKey }` with an optional `side`, or the report as shown, `{ side, grouping, year, query }`.
 * `gifts` has each piece once. A person's album never holds what is meant for them.
 */
export const selectAlbum = createSelector(
  [selectSides, selectPeople, selectTable('jewelry'), (state, source) => source],
  (sides, people, table, source) => {
    const album = albumMakerFor(source)({ sides, people, table }, source);
    const gifts = album.sections.flatMap(section => section.gifts);
    return { ...album, gifts: distinctBy(gifts, gift => gift.piece) };
  }
);
