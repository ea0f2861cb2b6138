import { formatDate, formatDateInSentence, translate } from '../../localization';
import { foldText, isAboutYear, joinParts, yearOf } from '../../utilities';
import { isInherited } from './gifts';
import { bareNameOf, describeOrigin, joinWithAnd } from './giftWords';
import { coverOf } from './photos';
import { openStayOf } from './stays';

// The Gifts report's wording. A gift here is `{ side, piece, people, date, occasion, yearKey }`.
// In an album from the jewelry list, a piece that was no gift has the same shape, on the side `own`.

const say = (key, params) => translate(`gifts:${key}`, params);

const isInheritance = gift => gift.side === 'received' && isInherited(gift.piece);

/** "16 gifts", or "16 pieces" where they were all inherited or are not yet given. */
export const countGifts = gifts =>
  translate(
    gifts.every(gift => gift.side === 'meant' || isInheritance(gift))
      ? 'common:pieces'
      : 'gifts:count',
    { count: gifts.length }
  );

/** "1968 to 2008", one year, or undefined where no gift is dated. */
export const yearSpanOf = gifts => {
  const years = [...new Set(gifts.map(gift => gift.yearKey))].filter(Boolean).sort();
  return years.length > 1 ? say('years', { first: years[0], last: years.at(-1) }) : years[0];
};

/** "From Aunt and Uncle", "Inherited from Grandmother" or "To Niece". */
export const describePeople = gift => {
  if (isInheritance(gift)) return describeOrigin(gift.piece, gift.people);
  if (gift.people.length === 0) return say(`unknown.${gift.side}`);
  return say(`person.${gift.side}`, { name: joinWithAnd(gift.people.map(bareNameOf)) });
};

/** The year alone, which keeps its "about". */
const yearAloneOf = date => (isAboutYear(date) ? date : yearOf(date));

export const yearInSentenceOf = date => date && formatDateInSentence(yearAloneOf(date));

/** Says that a gift went back to its giver, if it `isGivenBack`. */
export const describeReturn = ({ isGivenBack, piece }) =>
  isGivenBack &&
  say(piece.givenDate ? 'givenBack.inYear' : 'givenBack.alone', {
    year: yearInSentenceOf(piece.givenDate),
  });

/** A gift's people, occasion and date, without what its section's heading already says. */
export const describeGift = (gift, { grouping, personKey } = {}) => {
  const others = personKey ? gift.people.filter(name => foldText(name) !== personKey) : [];
  return joinParts(
    grouping === 'person'
      ? isInheritance(gift) && say('origin.inherited.alone')
      : describePeople(gift),
    grouping !== 'occasion' && gift.occasion,
    gift.date && formatDate(gift.date),
    others.length > 0 && say('withOthers', { names: joinWithAnd(others.map(bareNameOf)) }),
    describeReturn(gift)
  );
};

const describeSource = ({ side, piece, people, originalNames = [] }) => {
  if (side === 'given') return people[0] ? say('givenTo', { name: people[0] }) : say('sides.given');
  if (side === 'received') return describeOrigin(piece, people);
  if (originalNames.length > 0) return say('origin.remade', { names: joinWithAnd(originalNames) });
  if (piece.purchaseStore) return say('origin.bought.at', { store: piece.purchaseStore });
  return piece.purchaseDate && say('origin.bought.alone');
};

/**
 * All that a slideshow says of a piece, and a keepsake unless the user asks for more. Fields are named
 * one by one here, so that money, a location, a note or who it is meant for is never disclosed by
 * accident.
 */
export const albumPageOf = gift => ({
  name: gift.piece.name,
  photoName: coverOf(gift.piece),
  captionParts: [
    describeSource(gift),
    gift.occasion,
    gift.date && formatDate(yearAloneOf(gift.date)),
    describeReturn(gift),
  ].filter(Boolean),
  story: gift.piece.story,
});

/** Where an owned piece is kept and who should have it, each only if `includes` switches it on. */
export const privatePartsOf = (piece, { includes, labels, people }) => {
  if (piece.status !== 'owned') return [];
  const location = includes.locations && labels.location.byId.get(piece.locationId)?.name;
  const name = includes.meantFor && piece.meantFor && people.get(foldText(piece.meantFor)).name;
  return [
    location && say(openStayOf(piece) ? 'kept.usually' : 'kept.now', { location }),
    name && say('person.meant', { name }),
  ].filter(Boolean);
};

/** An album as text for the family: names, people, occasions and dates. */
export const albumAsText = ({ title, grouping, sections }) =>
  [
    title,
    ...sections.map(({ heading, personKey, gifts }) =>
      [
        ...(heading === title ? [] : [heading]),
        ...gifts.map(
          gift => `• ${joinParts(gift.piece.name, describeGift(gift, { grouping, personKey }))}`
        ),
      ].join('\n')
    ),
  ].join('\n\n');
