import { aPiece } from '../../test/support/headlessApp';
import { aLook, appraisedAt, stateWith } from '../../test/support/records';
import {
  costPerWear,
  notWornLately,
  PIECE_ORDERS,
  selectRankingScope,
  selectRecord,
  selectWear,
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

test('never worn leads with the most valuable, and each ranking says what it leaves out', () => {
  const box = stateWith([
    aPiece('tiara', { purchasePrice: 900000 }),
    aPiece('crown', { purchasePrice: 100, ...appraisedAt(2000000, '2026') }),
    aPiece('bead'),
    aPiece('ring', { purchasePrice: 30000 }),
    aPiece('gift'),
    aPiece('souvenir', { purchasePriceForeign: { currency: 'EUR', amount: 5000 } }),
    aLook('lunch', '2026-12-09', ['ring', 'gift', 'souvenir']),
  ]);
  expect(idsOf(WEAR_RANKINGS.neverWorn(box))).toEqual(['crown', 'tiara', 'bead']);
  expect(selectRankingScope(box, 'worstValue')).toEqual({
    owned: 6,
    leftOut: { neverWorn: 3, unpriced: 1, foreign: 1 },
  });
  Object.entries(WEAR_RANKINGS).forEach(([ranking, select]) => {
    const counts = Object.values(selectRankingScope(box, ranking).leftOut);
    expect(counts.reduce((sum, count) => sum + count, select(box).length)).toBe(6);
  });
});

test('"not worn lately" is not in the last three months', () => {
  const resting = today =>
    idsOf(notWornLately(PIECE_ORDERS.lastWorn(state), selectWear(state), today));
  expect(resting('2027-03-08')).toEqual(['cuff', 'unworn']);
  expect(resting('2027-03-09')).toEqual(['sold', 'cuff', 'unworn']);
});
