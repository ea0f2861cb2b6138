import { formatDate, translate } from '../../localization';
import { foldText, joinParts } from '../../utilities';
import { isInherited } from './gifts';
import { bareNameOf, describeOrigin, joinWithAnd } from './giftWords';
import { coverOf } from './photos';

// The Gifts report's wording. A gift here is `{ side, piece, people, date, occasion, yearKey }`.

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
  if (isInheritance(gift)) return describeOrigin(gift.piece);
  if (gift.people.length === 0) return say(`unknown.${gift.side}`);
  return say(`person.${gift.side}`, { name: joinWithAnd(gift.people.map(bareNameOf)) });
};

/** A gift's people, occasion and date, without what its section's heading already says. */
export const describeGift = (gift, { grouping, personKey } = {}) => {
  const others = personKey ? gift.people.filter(name => foldText(name) !== personKey) : [];
  return joinParts(
    grouping === 'person'
      ? isInheritance(gift) && say('origin.inherited.alone')
      : describePeople(gift),
    grouping !== 'occasion' && gift.occasion,
    gift.date && formatDate(gift.date),
    others.length > 0 && say('withOthers', { names: joinWithAnd(others.map(bareNameOf)) })
  );
};

const describeGiving = ({ people: [name] }) =>
  name ? say('givenTo', { name }) : say('sides.given');

/**
 * All that a slideshow and a keepsake say of a gift. Fields are named one by one here, so that money, a
 * location, a note or who it is meant for is never disclosed by accident.
 */
export const albumPageOf = gift => ({
  name: gift.piece.name,
  photoName: coverOf(gift.piece),
  captionParts: [
    gift.side === 'given' ? describeGiving(gift) : describeOrigin(gift.piece),
    gift.occasion,
    gift.yearKey,
  ].filter(Boolean),
  story: gift.piece.story,
});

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
