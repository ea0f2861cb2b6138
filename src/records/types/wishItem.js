import { NAME_FIELD } from './jewelry';
import { PHOTOS_FIELD } from './photos';

export const WISH_ITEM_FIELDS = [
  PHOTOS_FIELD,
  NAME_FIELD,
  { key: 'designer', kind: 'text', suggests: 'designer' },
  { key: 'store', kind: 'text', suggests: 'store' },
  { key: 'price', kind: 'money' },
  { key: 'priority', kind: 'choice', choices: [1, 2, 3], isRequired: true, whenBlank: 2 },
  { key: 'linkText', kind: 'text', maxLength: 2000, isVerbatim: true },
  { key: 'notes', kind: 'longText' },
];

/** A wish that the user bought is deleted, and `boughtAsId` names the piece that it became. */
export const STORED_WISH_ITEM_FIELDS = [
  ...WISH_ITEM_FIELDS,
  { key: 'boughtAsId', kind: 'reference', isBookkeeping: true },
];

export const pieceFromWish = (
  { name, designer, store, price, priceForeign, linkText, notes, photos },
  today
) => ({
  name,
  designer,
  notes,
  photos,
  details: linkText,
  purchaseStore: store,
  purchasePrice: price,
  purchasePriceForeign: priceForeign,
  purchaseDate: today,
});
