import { aPiece } from '../../test/support/headlessApp';
import { aLabel, aLook, stateWith } from '../../test/support/records';
import {
  findLooks,
  GIFT_SIDES,
  giftsFromPeople,
  looksWithPerson,
  piecesOfLook,
  plansBetween,
  selectLabels,
  selectLooks,
  selectLooksToRepeat,
  selectPiecesThatGoWith,
  selectPlans,
  underMonthHeadings,
  whereaboutsOf,
} from '.';

const PLANNED = ['ring', 'cuff', 'drops', 'pin', 'sold', 'lent', 'purged'];
const state = stateWith([
  aLabel('location', 'Safe'),
  aLabel('location', 'Bank'),
  aPiece('ring', { locationId: 'Safe', goesWithIds: ['drops', 'sold'] }),
  aPiece('drops', { locationId: 'Safe', goesWithIds: ['ring'], giftFrom: 'Zoé' }),
  aPiece('cuff', { giftFrom: 'Aunt', otherGivers: ['zoe'] }),
  aPiece('pin', { locationId: 'Bank' }),
  aPiece('sold', { status: 'sold', giftFrom: 'Zoé' }),
  aPiece('lent', { locationId: 'Safe', stays: [{ id: 'loan', reason: 'lent' }] }),
  aLook('old', '2025-12-01', ['ring', 'cuff'], { people: ['ZOE'] }),
  aLook('spring', '2026-05-02', ['cuff', 'ring']),
  aLook('lunch', '2026-12-09', ['ring', 'sold', 'cuff']),
  aLook('dinner', '2026-12-09', ['sold'], { occasion: 'Fête', people: ['Zoé', 'Aunt'] }),
  aLook('party', '2026-12-31', ['pin', 'ring', 'drops']),
  aLook('trip', undefined, ['ring', 'lent'], { plannedFor: '2027-02-01' }),
  aLook('wedding', undefined, PLANNED, { plannedFor: '2027-01-09' }),
]);
const table = state.records.jewelry;
const idsOf = items => items.map(item => item.id);

test('worn looks run newest first under their months, and plans earliest first', () => {
  expect(idsOf(underMonthHeadings(selectLooks(state))).join(' ')).toBe(
    '2026-12 party dinner lunch 2026-05 spring 2025-12 old'
  );
  expect(idsOf(selectPlans(state))).toEqual(['wedding', 'trip']);
  expect(idsOf(plansBetween(selectPlans(state), '2027-01-09', '2027-01-31'))).toEqual(['wedding']);
});

test.each([
  ['SOLD fete', ['dinner']],
  ['drop', ['wedding', 'party']],
  ['zoe', ['dinner', 'old']],
  ['may', ['spring']],
  ['2025', ['old']],
  ['dec 2026 rings', ['party', 'lunch']],
  ['February', ['trip']],
])('searching for "%s" finds %j', (query, ids) => {
  const all = [...selectPlans(state), ...selectLooks(state)];
  expect(idsOf(findLooks(all, table, query))).toEqual(ids);
});

test('a person is the same in any spelling, and offers the gifts that she still owns', () => {
  expect(idsOf(looksWithPerson(selectLooks(state), 'zoe'))).toEqual(['dinner', 'old']);
  const gifts = giftsFromPeople(['Stranger', 'Zoe'], GIFT_SIDES.received(state));
  expect(gifts.map(({ name, pieces }) => [name, idsOf(pieces)])).toEqual([
    ['Zoe', ['cuff', 'drops']],
  ]);
});

test('a plan’s pieces are told by location, apart from those that are out or gone', () => {
  const pieces = piecesOfLook(selectPlans(state)[0], table);
  const { places, out, gone } = whereaboutsOf(pieces, selectLabels(state));
  expect(places.map(place => [place.location?.name, idsOf(place.pieces)])).toEqual([
    ['Bank', ['pin']],
    ['Safe', ['ring', 'drops']],
    [undefined, ['cuff']],
  ]);
  expect([idsOf(out), idsOf(gone)]).toEqual([['lent'], ['sold', 'purged']]);
});

test('a chosen piece brings its set, then what was most worn with it, and nothing sold or only planned', () => {
  expect([...selectPiecesThatGoWith(state, new Set(['ring']))]).toEqual([
    ['drops', 'set'],
    ['cuff', 'together'],
    ['pin', 'together'],
  ]);
});

test('a past day is offered each recent set of pieces once, and a future day none', () => {
  expect(idsOf(selectLooksToRepeat(state, '2027-01-05'))).toEqual(['party', 'lunch']);
  expect(selectLooksToRepeat(state, '2027-01-07')).toEqual([]);
});
