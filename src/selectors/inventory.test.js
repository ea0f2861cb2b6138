import { aPiece } from '../../test/support/headlessApp';
import { aLabel, appraisedAt, stateWith } from '../../test/support/records';
import {
  findEntries,
  NO_LABEL,
  PIECE_ORDERS,
  selectLabels,
  selectPool,
  suggestionsFor,
  totalsOfEntries,
} from '.';

const state = stateWith([
  aLabel('location', 'Bedroom safe', 'safe'),
  aLabel('location', 'bedroom  SAFE', 'twin'),
  { ...aLabel('location', 'Attic'), deleted: true },
  aPiece('emerald', {
    name: 'Émeraude ring 10',
    designer: 'Maison Lune',
    locationId: 'safe',
    purchasePrice: 1699,
    purchaseDate: '1927-11-14',
    photos: [{ fileName: 'a.jpg', caption: 'Hallmark' }],
    gemstones: [{ type: 'Diamond', count: 2, clarity: 'VS1' }],
    ...appraisedAt(50000, '2024-01-05'),
  }),
  aPiece('pearls', {
    name: 'Emeraude ring 2',
    notes: "Nana's, 100% real",
    serialNumber: 'GIA-77',
    locationId: 'twin',
    giftFrom: 'Nana',
    ...appraisedAt(90000, '2024'),
  }),
  aPiece('cuff', {
    name: 'Cuff',
    designer: 'maison lune',
    status: 'sold',
    locationId: 'Attic',
    purchasePrice: 1999,
    purchaseDate: '1970',
  }),
  aPiece('binned', { name: 'Emeraude', deleted: true }),
]);
const found = (query, filters) =>
  findEntries(PIECE_ORDERS.added(state), {
    query,
    filters,
    labels: selectLabels(state),
    today: state.today,
  });
const idsOf = entries => entries.map(entry => entry.id);

test.each([
  ['EMERAUDE', ['pearls', 'emerald']],
  ['Nana’s', ['pearls']],
  ['%', ['pearls']],
  ['rings', ['pearls', 'emerald']],
  ['ing', []],
  ['vs1 lune diamond', ['emerald']],
  ['hallmark', ['emerald']],
  ['gia-77', ['pearls']],
  ['ring bedroom', ['pearls', 'emerald']],
  ['attic', []],
  ['jpg', []],
])('searching for %s finds %j', (query, ids) => expect(idsOf(found(query))).toEqual(ids));

test.each([
  [{ location: 'safe' }, ['pearls', 'emerald']],
  [{ location: NO_LABEL }, []],
  [{ location: 'Attic' }, ['cuff', 'pearls', 'emerald']],
  [{ status: 'sold' }, ['cuff']],
  [{ traits: ['gift'] }, ['pearls']],
  [{ traits: ['noPhoto'], status: 'owned' }, ['pearls']],
  [{ traits: ['noAppraisal'] }, ['cuff']],
  [{ traits: ['staleAppraisal'] }, ['emerald']],
])('the filters %j leave %j', (filters, ids) => expect(idsOf(found('', filters))).toEqual(ids));

test.each([
  ['name', ['cuff', 'pearls', 'emerald']],
  ['purchaseDate', ['cuff', 'emerald', 'pearls']],
  ['price', ['cuff', 'emerald', 'pearls']],
  ['value', ['pearls', 'emerald', 'cuff']],
])('sorting by %s gives %j', (order, ids) =>
  expect(idsOf(PIECE_ORDERS[order](state))).toEqual(ids)
);

test('16.99 and 19.99 total 36.98, and the unknown are counted', () => {
  expect(totalsOfEntries(found(''))).toMatchObject({
    count: 3,
    paid: 3698,
    unpriced: 1,
    appraised: 140000,
  });
});

test('suggestions offer one spelling of what was used before', () => {
  const pool = selectPool('designer')(state);
  expect(suggestionsFor(pool, 'LUN')).toEqual(['Maison Lune']);
  expect(suggestionsFor(pool, 'Maison Lune')).toEqual([]);
  expect(suggestionsFor(selectPool('stone')(state), '')).toEqual(['Diamond']);
});
