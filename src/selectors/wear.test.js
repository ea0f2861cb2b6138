import { aPiece } from '../../test/support/headlessApp';
import { aLook, appraisedAt, stateWith } from '../../test/support/records';
import { putInTables } from '../records';
import {
  costPerWear,
  notWornLately,
  PIECE_ORDERS,
  selectRecord,
  selectWear,
  selectWearCounts,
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

test('an amount in another currency is ranked apart, and never as nothing', () => {
  const euros = amount => ({ purchasePriceForeign: { currency: 'EUR', amount } });
  const box = stateWith([
    aPiece('tiara', { purchasePrice: 900000 }),
    aPiece('crown', { purchasePrice: 100, ...appraisedAt(2000000, '2026') }),
    aPiece('collar', euros(2400000)),
    aPiece('bead'),
    aPiece('ring', { purchasePrice: 30000 }),
    aPiece('gift'),
    aPiece('souvenir', euros(5000)),
    aLook('lunch', '2026-12-09', ['ring', 'gift', 'souvenir']),
    aLook('dinner', '2026-12-10', ['souvenir']),
  ]);
  expect(idsOf(WEAR_RANKINGS.neverWorn(box)).join(' ')).toBe(
    'crown tiara foreign collar unvalued bead'
  );
  expect(WEAR_RANKINGS.worstValue(box)).toMatchObject([
    { id: 'ring', amount: 30000 },
    { kind: 'heading' },
    { id: 'souvenir', amount: 2500, currency: 'EUR' },
  ]);
  expect(selectWearCounts(box)).toEqual({ owned: 7, worn: 3 });
});

test('each look with a rough date is one day worn, and may be as late as its period ends', () => {
  const box = stateWith([
    aPiece('ring'),
    aPiece('pin'),
    aLook('wedding', '1988', ['ring', 'pin']),
    aLook('christening', '1988', ['ring']),
    aLook('prom', '1985*', ['ring', 'pin']),
    aLook('new year', '2026-01-01', ['ring']),
    aLook('sometime', '2026', ['ring']),
  ]);
  expect(selectWear(box).get('ring')).toMatchObject({ days: 5, lastWorn: '2026-01-01' });
  expect(selectWear(box).get('pin')).toMatchObject({ days: 2, lastWorn: '1988' });
  expect(idsOf(WEAR_RANKINGS.resting(box))).toEqual(['pin']);
});

test('a saved look recounts its own pieces and no others', () => {
  const box = stateWith([aLook('a', '2026-01-01', ['ring', 'pin'])]);
  const pin = selectWear(box).get('pin');
  const added = { ...aLook('b', '2026-02-01', ['ring']), createdAt: 9 };
  const wear = selectWear({ ...box, records: putInTables(box.records, [added]) });
  expect(wear.get('ring')).toMatchObject({ days: 2, lastWorn: '2026-02-01' });
  expect(wear.get('pin')).toBe(pin);
});

test('"not worn lately" is not in the last three months', () => {
  const resting = today =>
    idsOf(notWornLately(PIECE_ORDERS.lastWorn(state), selectWear(state), today));
  expect(resting('2027-03-08')).toEqual(['cuff', 'unworn']);
  expect(resting('2027-03-09')).toEqual(['sold', 'cuff', 'unworn']);
});
