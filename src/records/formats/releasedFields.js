// The fields of each released format. Stored data and migrations depend on these lists, so they are
// never edited: a new or changed field belongs in ../types alone.

/** The keys that format 1 had, on any type of record. */
export const FORMAT_1_KEYS = new Set(
  `deleted name photos designer categoryId locationId collectionId material size lengthValue
  weightGrams serialNumber gemstones purchasePrice purchaseDate purchaseStore giftFrom giftDate
  giftOccasion appraisals details notes status dateWorn occasion jewelryIds jewelryId packed addedAt
  store price priority linkText currency`.split(/\s+/)
);

const ofKind = (kind, ...keys) => keys.map(key => ({ key, kind }));

const inCell = (cell, fields) => fields.map(field => ({ ...field, cell }));

const rows = (key, fields) => ({ key, kind: 'rows', fields });

const NAME = { key: 'name', kind: 'text', isRequired: true };

const PHOTOS = rows('photos', [
  { key: 'fileName', kind: 'photoName', isRequired: true },
  { key: 'caption', kind: 'text' },
]);

const PAPERS = rows('papers', [
  { key: 'fileName', kind: 'fileName', isRequired: true },
  { key: 'title', kind: 'text', isRequired: true },
]);

/** Format 2 looked for these lists on every type of record. */
export const FORMAT_2_FILE_FIELDS = [PHOTOS, PAPERS];

/** Each type's fields in format 2, with only what bears on their stored shape and on merging. */
export const FORMAT_2_FIELDS = {
  jewelry: [
    NAME,
    PHOTOS,
    PAPERS,
    ...ofKind('text', 'designer', 'material', 'size', 'serialNumber', 'purchaseStore'),
    ...ofKind('text', 'giftFrom', 'giftOccasion', 'meantFor', 'story', 'details', 'notes'),
    ...ofKind('roughDate', 'purchaseDate', 'giftDate'),
    { key: 'categoryId', kind: 'reference', labelType: 'category' },
    { key: 'locationId', kind: 'reference', labelType: 'location' },
    { key: 'collectionId', kind: 'reference', labelType: 'collection' },
    { key: 'weightGrams', kind: 'measure' },
    { key: 'purchasePrice', kind: 'money' },
    { key: 'giftKind', kind: 'choice', choices: ['gift', 'inherited'] },
    { key: 'otherGivers', kind: 'textList' },
    { key: 'goesWithIds', kind: 'references' },
    { key: 'lastSeenDate', kind: 'date', isBookkeeping: true },
    { key: 'sheetPhotoName', kind: 'text', isBookkeeping: true },
    ...inCell('length', [
      { key: 'lengthValue', kind: 'measure' },
      { key: 'lengthUnit', kind: 'choice', choices: ['cm', 'in'] },
    ]),
    ...inCell('status', [
      {
        key: 'status',
        kind: 'choice',
        choices: ['owned', 'sold', 'given', 'lost'],
        isRequired: true,
      },
      { key: 'soldDate', kind: 'date' },
      ...ofKind('money', 'soldAmount', 'soldFees'),
      ...ofKind('text', 'soldTo', 'givenTo', 'givenOccasion', 'givenNote', 'lostReference'),
      ...ofKind('roughDate', 'givenDate', 'lostDate'),
    ]),
    rows('gemstones', [
      { key: 'type', kind: 'text', isRequired: true },
      { key: 'count', kind: 'count', isRequired: true },
      { key: 'carat', kind: 'measure' },
      ...ofKind('text', 'color', 'cut', 'clarity'),
    ]),
    rows('appraisals', [
      { key: 'appraisedValue', kind: 'money' },
      { key: 'appraisalDate', kind: 'roughDate' },
      { key: 'appraiser', kind: 'text' },
      { key: 'enteredDate', kind: 'date', isBookkeeping: true },
    ]),
    rows('stays', [
      {
        key: 'reason',
        kind: 'choice',
        choices: ['lent', 'repair', 'consignment'],
        isRequired: true,
      },
      { key: 'dueDate', kind: 'date' },
      { key: 'cost', kind: 'money' },
      ...ofKind('roughDate', 'sentDate', 'backDate'),
      ...ofKind('text', 'withWhom', 'note'),
    ]),
  ],
  look: [
    NAME,
    PHOTOS,
    ...inCell('day', ofKind('date', 'dateWorn', 'plannedFor')),
    ...ofKind('text', 'occasion', 'details'),
    { key: 'people', kind: 'textList' },
    { key: 'jewelryIds', kind: 'references' },
  ],
  travelItem: [
    { key: 'jewelryId', kind: 'reference', isRequired: true },
    { key: 'packed', kind: 'flag', isRequired: true },
    { key: 'addedAt', kind: 'instant', isRequired: true, isBookkeeping: true },
  ],
  wishItem: [
    NAME,
    PHOTOS,
    ...ofKind('text', 'designer', 'store', 'linkText', 'notes'),
    { key: 'price', kind: 'money' },
    { key: 'priority', kind: 'choice', choices: [1, 2, 3], isRequired: true },
    { key: 'boughtAsId', kind: 'reference', isBookkeeping: true },
  ],
  setting: [
    { key: 'currency', kind: 'currency', isBookkeeping: true },
    { key: 'foreignCurrencies', kind: 'textList', isBookkeeping: true },
  ],
  category: [NAME],
  location: [NAME, { key: 'lastCheckedDate', kind: 'date', isBookkeeping: true }],
  collection: [NAME],
};

/** The keys that a field of format 2 takes up. A foreign amount stands beside its money field. */
export const format2KeysOf = ({ key, kind }) => (kind === 'money' ? [key, `${key}Foreign`] : [key]);
