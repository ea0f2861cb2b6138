import { aPiece } from './headlessApp';

const dayOf = at => `20${10 + (at % 15)}-0${1 + (at % 9)}-1${at % 7}`;

/** More pieces than a first page holds, on which no two orders agree, with locations and looks. */
export const largeCollection = (count = 70) => [
  { type: 'location', id: 'safe', name: 'Safe' },
  { type: 'location', id: 'safe-twin', name: 'SAFE' },
  ...Array.from({ length: count }, (_, at) =>
    aPiece(`piece-${at}`, {
      name: `${['Opal', 'émeraude', 'Jade'][at % 3]} ${at}`,
      locationId: ['safe', 'safe-twin'][at % 2],
      purchaseDate: dayOf(at * 7),
      purchasePrice: ((at * 37) % 50) * 100 + 100,
      appraisals: [
        { id: 'a', appraisalDate: '2020', appraisedValue: ((at * 11) % 60) * 100 + 100 },
      ],
    })
  ),
  ...Array.from({ length: count }, (_, at) => ({
    type: 'look',
    id: `look-${at}`,
    name: `Look ${at}`,
    dateWorn: dayOf(at),
    jewelryIds: [`piece-${(at * 3) % 61}`, `piece-${61 + (at % 4)}`],
  })),
];
