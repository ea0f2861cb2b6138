export const GIFT_FIELDS = [
  { key: 'giftKind', kind: 'choice', choices: ['gift', 'inherited'] },
  { key: 'giftFrom', kind: 'text', suggests: 'person' },
  { key: 'otherGivers', kind: 'textList', suggests: 'person' },
  { key: 'giftDate', kind: 'roughDate' },
  { key: 'giftOccasion', kind: 'text', suggests: 'occasion' },
];

export const MEANT_FOR_FIELD = { key: 'meantFor', kind: 'text', suggests: 'person' };

/** Whether the user received the piece as a gift, or inherited it. */
export const isGift = piece =>
  (piece.giftKind ??
    piece.giftFrom ??
    piece.otherGivers ??
    piece.giftDate ??
    piece.giftOccasion) !== undefined;

export const isInherited = piece => piece.giftKind === 'inherited';

export const giversOf = piece => [piece.giftFrom, ...(piece.otherGivers ?? [])].filter(Boolean);
