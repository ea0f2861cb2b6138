import { aPiece } from '../../test/support/headlessApp';
import { aLook, stateWith } from '../../test/support/records';
import {
  costPerWear,
  findLooks,
  PIECE_ORDERS,
  selectLooks,
  selectRecord,
  selectWear,
  underMonthHeadings,
  WEAR_RANKINGS,
} from '.';

const state = stateWith([
  aPiece('ring', { purchasePrice: 30000 }),
  aPiece('cuff', { purchasePrice: 50000 }),
  aPiece('heirloom', { giftFrom: 'Aunt' }),
  aPiece('unworn', { purchasePrice: 100 }),
  aPiece('sold', { status: 'sold', purchasePrice: 100 }),
  aLook('lunch', '2026-12-09', ['ring', 'sold']),
  aLook('dinner', '2026-12-09', ['ring'], { occasion: 'Fête' }),
  aLook('party', '2026-12-31', ['heirloom', 'ring']),
  aLook('old', '2025-12-01', ['ring', 'cuff']),
  aLook('binned', '2027-01-02', ['ring', 'unworn'], { deleted: true }),
]);
const idsOf = items => items.map(item => item.id);
const perWear = id => costPerWear(selectRecord(state, 'jewelry', id), selectWear(state).get(id));

test('300 over 3 different days is 100 per wear; two looks on a day and a deleted look add none', () => {
  expect(selectWear(state).get('ring')).toMatchObject({ days: 3, lastWorn: '2026-12-31' });
  expect(perWear('ring')).toBe(10000);
});

test('no price or no wears gives no figure', () => {
  expect([perWear('heirloom'), perWear('unworn')]).toEqual([undefined, undefined]);
  expect(costPerWear({ purchasePrice: 0 }, { days: 2 })).toBeUndefined();
});

test.each([
  ['mostWorn', ['ring', 'heirloom', 'cuff']],
  ['neverWorn', ['unworn']],
  ['resting', ['cuff']],
  ['bestValue', ['ring', 'cuff']],
  ['worstValue', ['cuff', 'ring']],
])('%s lists the owned pieces %j', (ranking, ids) =>
  expect(idsOf(WEAR_RANKINGS[ranking](state))).toEqual(ids)
);

test('the jewelry list can sort by last worn', () => {
  expect(idsOf(PIECE_ORDERS.lastWorn(state)).slice(2)).toEqual(['sold', 'cuff', 'unworn']);
});

test('looks run newest first under their months, and are found by occasion or piece', () => {
  const looks = selectLooks(state);
  expect(idsOf(underMonthHeadings(looks))).toEqual([
    '2026-12',
    'party',
    'dinner',
    'lunch',
    '2025-12',
    'old',
  ]);
  expect(idsOf(findLooks(looks, state.records.jewelry, 'RING fete'))).toEqual(['dinner']);
  expect(idsOf(findLooks(looks, state.records.jewelry, 'cuff'))).toEqual(['old']);
});
