import { pickKeys } from '../../utilities';
import { NEW_APPRAISAL_FIELDS, STORED_APPRAISAL_FIELDS } from './appraisals';
import { DATED_NOTES_FIELD } from './datedNotes';
import { GIFT_FIELDS, isGift, MEANT_FOR_FIELD } from './gifts';
import { foreignKeyOf, isForeignOnly } from '../fields/money';
import { PAPERS_FIELD } from './papers';
import { PHOTOS_FIELD } from './photos';
import { SET_FIELD } from './sets';
import { STATUS_FIELDS, STATUSES } from './status';
import { STAYS_FIELD } from './stays';

export const NAME_FIELD = { key: 'name', kind: 'text', isRequired: true, maxLength: 80 };

export const GEMSTONE_FIELDS = [
  { key: 'type', label: 'stone', kind: 'text', isRequired: true, suggests: 'stone' },
  { key: 'count', kind: 'count', isRequired: true, whenBlank: 1 },
  { key: 'carat', kind: 'measure' },
  { key: 'color', kind: 'text' },
  { key: 'cut', kind: 'text' },
  { key: 'clarity', kind: 'text' },
];

const PURCHASE_FIELDS = [
  { key: 'purchasePrice', kind: 'money' },
  { key: 'purchaseDate', kind: 'roughDate' },
  { key: 'purchaseStore', kind: 'text', suggests: 'store' },
];

/** Each of these gets a line under Description, in the piece's form and on its page. */
export const DESCRIPTION_FIELDS = [{ key: 'serialNumber', kind: 'text', isVerbatim: true }];

/** Fields with the same `suggests` offer each other's earlier values as suggestions. */
const pieceFields = appraisalFields => [
  PHOTOS_FIELD,
  NAME_FIELD,
  { key: 'designer', kind: 'text', suggests: 'designer' },
  { key: 'categoryId', kind: 'reference', labelType: 'category' },
  { key: 'locationId', kind: 'reference', labelType: 'location' },
  { key: 'collectionId', kind: 'reference', labelType: 'collection' },
  { key: 'material', kind: 'text', suggests: 'material' },
  { key: 'period', kind: 'text', suggests: 'period', placeholder: 'period' },
  { key: 'size', kind: 'text' },
  { key: 'lengthValue', kind: 'measure', cell: 'length' },
  { key: 'lengthUnit', kind: 'choice', choices: ['cm', 'in'], cell: 'length' },
  { key: 'weightGrams', kind: 'measure' },
  ...DESCRIPTION_FIELDS,
  { key: 'gemstones', kind: 'rows', fields: GEMSTONE_FIELDS, pairedBy: 'type' },
  { key: 'madeDate', kind: 'roughDate', isLink: true },
  ...PURCHASE_FIELDS,
  ...GIFT_FIELDS,
  { key: 'appraisals', kind: 'rows', fields: appraisalFields, pairedBy: 'appraisalDate' },
  MEANT_FOR_FIELD,
  { key: 'story', kind: 'longText', hint: 'story' },
  { key: 'details', kind: 'longText', hint: 'details' },
  { key: 'notes', kind: 'longText', hint: 'notes' },
];

export const PIECE_FORM_FIELDS = pieceFields(NEW_APPRAISAL_FIELDS);

/**
 * Every stored field of a piece. Fewer are required than in forms: an imported sale may lack its
 * date. A field marked `isLink` ties the piece to another, so it has no column in a spreadsheet.
 */
export const JEWELRY_FIELDS = [
  ...pieceFields(STORED_APPRAISAL_FIELDS),
  { key: 'status', kind: 'choice', choices: STATUSES, isRequired: true, cell: 'status' },
  ...Object.values(STATUS_FIELDS).flatMap(fields =>
    fields.map(field => ({ ...field, isRequired: false, cell: 'status' }))
  ),
  STAYS_FIELD,
  DATED_NOTES_FIELD,
  { key: 'remadeFromIds', kind: 'references' },
  PAPERS_FIELD,
  SET_FIELD,
  { key: 'lastSeenDate', kind: 'date', isBookkeeping: true },
  { key: 'notSeenDate', kind: 'date', isBookkeeping: true },
  { key: 'sheetPhotoName', kind: 'text', isBookkeeping: true },
  { key: 'sheetFingerprints', kind: 'text', isBookkeeping: true },
];

/** What the user paid, or undefined. A gift with a price of 0 counts as having no price. */
export const costOf = piece =>
  piece.purchasePrice === 0 && isGift(piece) ? undefined : piece.purchasePrice;

export const isPurchase = piece =>
  (costOf(piece) ??
    piece[foreignKeyOf('purchasePrice')] ??
    piece.purchaseDate ??
    piece.purchaseStore) !== undefined;

/** The gain on a sale after fees, negative for a loss; undefined unless every amount is known. */
export const gainOf = piece =>
  piece.soldAmount === undefined || costOf(piece) === undefined || isForeignOnly(piece, 'soldFees')
    ? undefined
    : piece.soldAmount - (piece.soldFees ?? 0) - costOf(piece);

/** The gain as `{ currency, amount }`, where the price, the sale and any fees are in one foreign currency. */
export const foreignGainOf = piece => {
  const [paid, received, fees] = ['purchasePrice', 'soldAmount', 'soldFees'].map(
    key => piece[foreignKeyOf(key)]
  );
  const currency = paid?.currency;
  const areFeesKnown = fees ? fees.currency === currency : !piece.soldFees;
  return paid && received?.currency === currency && areFeesKnown
    ? { currency, amount: received.amount - (fees?.amount ?? 0) - paid.amount }
    : undefined;
};

/** Prefills the form for a similar piece. The story, serial number and appraisals are not copied. */
export const duplicateOf = piece => ({
  ...pickKeys(
    piece,
    PIECE_FORM_FIELDS.map(field => field.key)
  ),
  photos: piece.photos?.slice(0, 1),
  gemstones: piece.gemstones?.map(gemstone => ({ ...gemstone, id: undefined })),
  purchasePriceForeign: piece.purchasePriceForeign,
  madeDate: undefined,
  story: undefined,
  serialNumber: undefined,
  appraisals: undefined,
});
