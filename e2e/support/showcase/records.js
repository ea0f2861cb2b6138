const bought = (purchasePrice, purchaseDate, purchaseStore) => ({
  purchasePrice,
  purchaseDate,
  purchaseStore,
});
const gift = (giftFrom, giftDate, giftOccasion) => ({ giftFrom, giftDate, giftOccasion });
const appraised = (appraisedValue, appraisalDate = '2025-05-04') => ({
  appraisals: [{ id: 'first', appraisedValue, appraisalDate }],
});

/** Each photo as its shape, colour and ground. */
exports.DRAWINGS = {
  emerald: ['ring', '#2e9068', '#e6eee9'],
  pearls: ['strand', '#fbf7ee', '#d8d3cb'],
  drops: ['drops', '#3a62b8', '#e7e8f3'],
  cuff: ['cuff', '', '#eceff1'],
  brooch: ['brooch', '#a32d48', '#f3e7e4'],
  aqua: ['ring', '#8fcbe6', '#eeeae3'],
  tennis: ['line', '#f4f8fb', '#3d4654'],
  opal: ['pendant', '#a9dcd5', '#f1ece4'],
};

const PIECES = [
  [
    'emerald',
    'Emerald halo ring',
    'rings',
    'safe',
    {
      ...{ designer: 'Atelier Nord', material: '18k gold', size: '6', serialNumber: 'AN-20418' },
      ...bought(240000, '2021-03-12', 'Mall Shop'),
      ...appraised(320000),
      gemstones: [
        { id: 'a', type: 'Emerald', count: 1, carat: 1.2, cut: 'Oval' },
        { id: 'b', type: 'Diamond', count: 14, carat: 0.35, color: 'G', clarity: 'VS1' },
      ],
    },
  ],
  [
    'pearls',
    'Grandmother’s pearls',
    'necklaces',
    'safe',
    {
      ...gift('Grandmother', '2008-06-14', 'Wedding'),
      ...appraised(185000, '2019'),
      story: 'She fastened them herself that morning.',
      meantFor: 'Niece',
    },
  ],
  [
    'drops',
    'Sapphire drops',
    'earrings',
    'tray',
    {
      designer: 'Maison Lune',
      ...gift('Sister', '2024-01-19', 'Birthday'),
      ...appraised(94000),
      setIds: ['set'],
    },
  ],
  [
    'cuff',
    'Silver cuff',
    'bracelets',
    undefined,
    {
      ...{
        designer: 'Studio Ash',
        status: 'sold',
        soldDate: '2026-12-15',
        soldTo: 'Consignment shop',
        soldAmount: 24000,
        soldFees: 3600,
      },
      ...bought(18000, '2016-08-27', 'Harbor craft fair'),
    },
  ],
  [
    'brooch',
    'Garnet flower brooch',
    'brooches',
    'bank',
    {
      ...{ ...gift('Grandmother', '1987'), giftKind: 'inherited', ...appraised(41000) },
      material: '9k gold',
      gemstones: [{ id: 'a', type: 'Garnet', count: 1 }],
      story: 'Sewn into a coat hem for the crossing, and worn at every wedding since.',
      stays: [
        {
          id: 'a',
          reason: 'repair',
          withWhom: 'Mall Shop',
          backDate: '2021-03',
          cost: 4500,
          note: 'New clasp',
        },
        {
          id: 'b',
          reason: 'lent',
          withWhom: 'Sister',
          sentDate: '2026-12-20',
          dueDate: '2027-02-01',
        },
      ],
    },
  ],
  [
    'aqua',
    'Aquamarine solitaire',
    'rings',
    undefined,
    {
      ...{ designer: 'Atelier Nord', status: 'given', givenTo: 'Sister', givenDate: '2025-06' },
      ...gift('Grandmother', '1999-03', 'Birthday'),
    },
  ],
  [
    'tennis',
    'Tennis bracelet',
    'bracelets',
    'safe',
    {
      ...bought(148000, '2018-11-02', 'Estate sale'),
      ...appraised(210000),
      setIds: ['set'],
    },
  ],
  [
    'opal',
    'Opal pendant',
    'pendants',
    'tray',
    {
      designer: 'Studio Ash',
      ...bought(29500, '2024-10-05', 'Mall Shop'),
      purchasePriceForeign: { currency: 'EUR', amount: 27000 },
    },
  ],
];

const LOOKS = [
  ['Winter walk', '2027-01-03', 'Family', ['opal']],
  ['New Year’s Eve', '2026-12-31', 'Party', ['emerald', 'drops', 'pearls']],
  ['Winter concert', '2026-12-18', 'Evening out', ['pearls', 'brooch']],
  ['Office lunch', '2026-12-09', 'Work', ['cuff', 'emerald', 'drops', 'opal']],
  ['Sunday brunch', '2026-11-22', 'Family', ['emerald', 'tennis']],
  ['Theater', '2026-11-07', 'Evening out', ['emerald']],
];

exports.RECORDS = [
  ...Object.entries({ safe: 'Bedroom safe', tray: 'Dresser tray', bank: 'Bank box' }).map(
    ([id, name]) => ({ type: 'location', id, name })
  ),
  ...PIECES.map(([id, name, category, locationId, fields], at) => ({
    ...{ type: 'jewelry', id, name, locationId, status: 'owned', createdAt: 100 - at },
    categoryId: `built-in-${category}`,
    photos: [{ fileName: `${id}.jpg` }],
    ...fields,
  })),
  ...LOOKS.map(([name, dateWorn, occasion, jewelryIds]) => ({
    type: 'look',
    id: dateWorn,
    name,
    dateWorn,
    occasion,
    jewelryIds,
  })),
  {
    type: 'look',
    id: 'plan',
    name: 'Saturday’s wedding',
    plannedFor: '2027-01-09',
    people: ['Sister'],
    jewelryIds: ['pearls', 'drops', 'emerald'],
  },
  ...['pearls', 'opal'].map((id, at) => ({
    type: 'travelItem',
    id,
    jewelryId: id,
    packed: at === 0,
    addedAt: at,
  })),
  {
    type: 'wishItem',
    id: 'wish',
    name: 'Moonstone pin',
    store: 'Estate sale',
    price: 8000,
    priority: 1,
    notes: 'Ask about the clasp',
  },
];
