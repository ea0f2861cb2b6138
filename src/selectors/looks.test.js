import { aPiece } from '../../test/support/headlessApp';
import { aLabel, aLook, stateWith } from '../../test/support/records';
import {
  findLooks,
  GIFT_SIDES,
  giftsFromPeople,
  looksOfMonth,
  looksWithPerson,
  piecesOfLook,
  plansBetween,
  selectLabels,
  selectLooks,
  selectLooksByDay,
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
  aPiece('ring', { locationId: 'Safe', setIds: ['set'] }),
  aPiece('drops', { locationId: 'Safe', setIds: ['set'], giftFrom: 'Zoé' }),
  aPiece('cuff', { giftFrom: 'Aunt', otherGivers: ['zoe'] }),
  aPiece('pin', { locationId: 'Bank' }),
  aPiece('sold', { status: 'sold', giftFrom: 'Zoé', setIds: ['set'] }),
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
  expect(idsOf(findLooks(all, table, query, state.today))).toEqual(ids);
});

describe('looks by date', () => {
  const dated = stateWith([
    aPiece('ring', { name: 'No. 5 ring' }),
    aLook('fifth', '2027-01-05', ['ring']),
    aLook('earlier', '2025-01-05', []),
    aLook('fifteenth', '2025-01-15', ['ring']),
    aLook('named', '2025-05-06', [], { name: 'May 5 party' }),
    aLook('day', '1988-05-02', []),
    aLook('month', '1988-05', []),
    aLook('year', '1988', []),
    aLook('about', '1988*', []),
  ]);
  const looks = selectLooks(dated);

  test.each([
    ['january 5', ['fifth', 'earlier']],
    ['5th of Jan', ['fifth', 'earlier']],
    ['Jan 5, 2025', ['earlier']],
    ['ring 5 january', ['fifth']],
    ['1/15', ['fifteenth']],
    ['1/5/2027', ['fifth']],
    ['2025-01-05', ['earlier']],
    ['may 5', ['named']],
    ['may 1988', ['day', 'month']],
    ['1988', ['day', 'month', 'about', 'year']],
    ['about 1988', ['about']],
  ])('"%s" finds %j', (query, ids) =>
    expect(idsOf(findLooks(looks, dated.records.jewelry, query, dated.today))).toEqual(ids)
  );

  test('a rough date stands under its month or year, and on no calendar day', () => {
    expect(idsOf(underMonthHeadings(looks)).slice(-6).join(' ')).toBe(
      '1988-05 day month 1988 about year'
    );
    expect(idsOf(looksOfMonth(looks, '1988-05'))).toEqual(['day', 'month', 'about', 'year']);
    expect(idsOf(looksOfMonth(looks, '1988-01'))).toEqual(['about', 'year']);
    expect(selectLooksByDay(dated).has('1988-01-01')).toBe(false);
  });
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

test('a past day is offered each recent set of pieces once, and a later day none', () => {
  expect(idsOf(selectLooksToRepeat(state, '2027-01-05'))).toEqual([
    'party',
    'dinner',
    'lunch',
    'spring',
  ]);
  expect(selectLooksToRepeat(state, '2027-01-07')).toEqual([]);
});
