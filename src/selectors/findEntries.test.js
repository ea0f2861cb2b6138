import fc from 'fast-check';

import { aPiece } from '../../test/support/headlessApp';
import { aLabel, stateWith } from '../../test/support/records';
import { filterByQuery, foldText, toSearchText } from '../utilities';
import { countTexts, findEntries, NO_LABEL, searchThatShows, selectEntries, selectLabels } from '.';

const LABELS = [
  aLabel('location', 'Ring box', 'box'),
  aLabel('location', 'ring  BOX', 'twin'),
  aLabel('location', 'Safe', 'safe'),
  aLabel('category', 'Rings', 'rings'),
];
const PLACES = { box: 'Ring box', twin: 'Ring box', safe: 'Safe' };
const maybe = (...values) => fc.constantFrom(undefined, ...values);
const stones = (...types) => types.map((type, at) => ({ id: `s${at}`, type, count: 1 }));

const listOf = pieces => {
  const state = stateWith([...LABELS, ...pieces.map((piece, at) => aPiece(`p${at}`, piece))]);
  return { entries: selectEntries(state), labels: selectLabels(state), today: '2027-01-06' };
};

test('any search and filters leave what a plain filter leaves, in order', () => {
  const piece = fc.record({
    name: fc.constantFrom('Ruby ring', 'Earrings', 'Safety pin'),
    status: fc.constantFrom('owned', 'sold'),
    locationId: maybe('box', 'twin', 'safe', 'deleted'),
    categoryId: maybe('rings'),
    designer: maybe('Lune', 'LUNÉ', 'Lunette'),
  });
  const filtersOf = fc.record({
    status: maybe('owned', 'sold'),
    location: maybe('box', 'safe', NO_LABEL),
    category: maybe('rings'),
    designer: maybe('lune'),
  });
  const queries = fc.constantFrom('', 'rings', 'safe', 'ring lune', 'box rubies', 'sold pin');
  fc.assert(
    fc.property(fc.array(piece), filtersOf, queries, (pieces, filters, query) => {
      const { entries, labels } = listOf(pieces);
      const placeOf = ({ status, locationId }) => status === 'owned' && (PLACES[locationId] ?? '');
      const passes = ({ piece: one }) =>
        [undefined, one.status].includes(filters.status) &&
        [undefined, one.categoryId].includes(filters.category) &&
        [undefined, foldText(one.designer ?? '')].includes(filters.designer) &&
        (!filters.location || placeOf(one) === (PLACES[filters.location] ?? ''));
      const textOf = ({ piece: one }) =>
        toSearchText(
          [one.name, one.designer, one.categoryId, placeOf(one) || one.status].join(' ')
        );
      expect(findEntries(entries, { query, filters, labels })).toEqual(
        filterByQuery(entries.filter(passes), query, textOf)
      );
    }),
    { seed: 6, numRuns: 300 }
  );
});

test('lists of people and rows are searched, and bookkeeping is not', () => {
  const { entries, labels } = listOf([
    {
      otherGivers: ['Opa', 'Tante Liesl'],
      stays: [{ id: 's', reason: 'repair', withWhom: 'Goldsmith' }],
      sheetPhotoName: 'scan.jpg',
    },
  ]);
  const count = query => findEntries(entries, { query, labels }).length;
  expect(['liesl', 'goldsmith', 'scan'].map(count)).toEqual([1, 1, 0]);
});

test('a stone counts each piece once, in any spelling', () => {
  const { entries } = listOf([
    { gemstones: stones('Diamond', 'diamond', 'Ruby') },
    { gemstones: stones('Diamond') },
  ]);
  expect(countTexts(entries, 'stone')).toMatchObject([
    { name: 'Diamond', uses: 2 },
    { name: 'Ruby', uses: 1 },
  ]);
});

test('only the parts of a search that would hide a new piece give way', () => {
  const { entries, ...context } = listOf([{ name: 'Ruby ring', locationId: 'safe' }]);
  const filters = { location: 'safe', category: 'rings', traits: ['noPhoto', 'gift'] };
  expect(searchThatShows(entries, { query: 'rubies', filters }, context)).toEqual({
    query: 'rubies',
    filters: { location: 'safe', traits: ['noPhoto'] },
  });
});
