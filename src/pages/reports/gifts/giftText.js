import { formatDate, translate } from '../../../localization';
import { joinParts } from '../../../utilities';

export const groupTitleOf = (group, grouping, side) =>
  group.key ? group.name : translate(`gifts:unknown.${grouping === 'person' ? side : grouping}`);

/** Who, why and when, less whatever the heading above already says. */
export const describeGift = (gift, grouping) =>
  joinParts(
    grouping !== 'person' &&
      (gift.person
        ? translate(`gifts:person.${gift.side}`, { name: gift.person })
        : translate(`gifts:unknown.${gift.side}`)),
    grouping !== 'occasion' && gift.occasion,
    gift.date && formatDate(gift.date)
  );

/** Gifts as text for the family: names, people, occasions and dates; no value, place or note. */
export const giftsAsText = (title, sections, grouping) =>
  [
    title,
    ...sections.map(({ heading, gifts }) =>
      [
        heading,
        ...gifts.map(gift => `• ${joinParts(gift.piece.name, describeGift(gift, grouping))}`),
      ].join('\n')
    ),
  ].join('\n\n');
