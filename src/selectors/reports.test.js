import fc from 'fast-check';

import { aPiece } from '../../test/support/headlessApp';
import { stateWith } from '../../test/support/records';
import { STATUSES } from '../records';
import {
  PURCHASE_GROUPINGS,
  purchaseReport,
  salesReport,
  selectPurchases,
  selectSales,
  selectStatistics,
  yearsOfSales,
} from '.';

const bought = (id, purchasePrice, purchaseStore, purchaseDate) =>
  aPiece(id, { purchasePrice, purchaseStore, purchaseDate });
const purchases = selectPurchases(
  stateWith([
    bought('a', 900, 'Mall Shop', '2025-03-01'),
    bought('b', 10000, 'mall shop', '2026-03-09'),
    bought('c', undefined, 'Mall Shop', '2026-03'),
    bought('d', 2000, undefined, '1987'),
    bought('e', 500, 'Estate sale'),
    aPiece('gift', { giftFrom: 'Aunt' }),
  ])
);
const lines = options =>
  purchaseReport(purchases, options).groups.map(({ name, total }) => [name, total]);

test('stores fold into one, and totals sort as numbers', () => {
  expect(lines({ grouping: 'store' })).toEqual([
    ['Mall Shop', 10900],
    ['', 2000],
    ['Estate sale', 500],
  ]);
});

test('March 2025 is not March 2026, and a year alone keeps its own group', () => {
  expect(lines({ grouping: 'month' })).toEqual([
    ['2026-03', 10000],
    ['1987', 2000],
    ['2025-03', 900],
    ['', 500],
  ]);
});

test('a chosen year says how many undated pieces it leaves out', () => {
  expect(purchaseReport(purchases, { grouping: 'store', year: '2026' })).toMatchObject({
    total: 10000,
    undatedLeftOut: 1,
    groups: [{ unknown: 1 }],
  });
});

const euros = amount => ({ currency: 'EUR', amount });

test('totals add only her own currency, and a gift priced 0 is no purchase', () => {
  const state = stateWith([
    aPiece('abroad', { purchasePriceForeign: euros(240000) }),
    aPiece('converted', { purchasePrice: 10900, purchasePriceForeign: euros(10000) }),
    aPiece('gift', { giftFrom: 'Aunt', purchasePrice: 0 }),
    aPiece('free', { purchasePrice: 0 }),
    aPiece('valued', { appraisals: [{ id: 'a', appraisedValueForeign: euros(500) }] }),
  ]);
  expect(purchaseReport(selectPurchases(state), { grouping: 'store' })).toMatchObject({
    total: 10900,
    groups: [{ entries: { length: 3 }, unknown: 0, foreign: 1 }],
  });
  expect(selectStatistics(state).gaps).toMatchObject({
    spent: { noPrice: 1, foreign: 1 },
    appraised: { noAppraisal: 4, foreign: 1 },
  });
});

test('bought for 650 and sold for 900 with 135 in fees is 900 received and a gain of 115', () => {
  const sold = (id, soldDate, fields) => aPiece(id, { status: 'sold', soldDate, ...fields });
  const sales = selectSales(
    stateWith([
      sold('a', '2026-05-01', { purchasePrice: 65000, soldAmount: 90000, soldFees: 13500 }),
      sold('b', '2025-05-01', { purchasePrice: 5000, soldAmount: 2000 }),
      sold('c', '2025-06-01', { soldAmount: 700, soldFees: 100 }),
      sold('d', '2024-06-01', { purchasePrice: 5000, soldAmountForeign: euros(9000) }),
      sold('e'),
    ])
  );
  expect(salesReport(sales, { year: '2026' })).toMatchObject({
    received: 90000,
    afterFees: 76500,
    gains: [{ amount: 11500 }],
    undatedLeftOut: 1,
  });
  expect(salesReport(sales)).toMatchObject({
    received: 92700,
    unknown: 1,
    foreign: 1,
    afterFees: 79100,
    gains: [{ amount: 8500 }],
    countWithGain: 2,
  });
  expect(salesReport(sales, { year: '2024' }).gains).toEqual([]);
});

test('a sale in one foreign currency gains in it, and a rough sale date has its year', () => {
  const sold = (id, soldDate, fields) => aPiece(id, { status: 'sold', soldDate, ...fields });
  const abroad = { purchasePriceForeign: euros(20000), soldAmountForeign: euros(35000) };
  const sales = selectSales(
    stateWith([
      sold('a', '1985*', abroad),
      sold('b', '1985-03', { ...abroad, soldFeesForeign: euros(5000) }),
      sold('c', '1985', { purchasePrice: 900, soldAmount: 400 }),
      sold('d', '1986', { soldAmount: 400, soldFees: 10 }),
      sold('e', '1986', { soldAmount: 400, soldFeesForeign: euros(10) }),
    ])
  );
  expect(yearsOfSales(sales)).toEqual(['1986', '1985']);
  expect(salesReport(sales, { year: '1985' }).gains).toEqual([
    { amount: -500 },
    { currency: 'EUR', amount: 25000 },
  ]);
  expect(salesReport(sales, { year: '1986' }).afterFees).toBeUndefined();
});

test('a sum is not known where there are pieces and none has an amount, and 0 in an empty app', () => {
  const sums = pieces => {
    const { spent, appraised, received } = selectStatistics(stateWith(pieces));
    return [spent, appraised, received];
  };
  expect(sums([])).toEqual([0, 0, 0]);
  expect(sums([aPiece('a')])).toEqual([undefined, undefined, 0]);
  expect(sums([aPiece('a', { status: 'sold', purchasePrice: 0 })])).toEqual([0, 0, undefined]);
});

test('a gift is not missing a price', () => {
  const state = stateWith([aPiece('a'), aPiece('b', { giftFrom: 'Aunt', purchaseStore: 'Mall' })]);
  expect(selectStatistics(state).gaps.spent.noPrice).toBe(1);
});

test('a group’s total follows a change to one of its pieces', () => {
  const pieces = [bought('a', 900, 'Mall', '2025'), bought('b', 100, 'MALL', '2025')];
  const totalIn = list =>
    purchaseReport(selectPurchases(stateWith(list)), { grouping: 'store', year: '2025' }).total;
  expect(totalIn(pieces)).toBe(1000);
  expect(totalIn([pieces[0], { ...pieces[1], purchasePrice: 50 }])).toBe(950);
});

test('for any collection, the store, month and year groups each add up to Money spent', () => {
  const fields = fc.record(
    {
      status: fc.constantFrom(...STATUSES),
      deleted: fc.boolean(),
      purchasePrice: fc.integer({ min: 0, max: 99999999999 }),
      purchaseStore: fc.constantFrom('Mall Shop', 'MALL SHOP', 'Étsy', 'constructor', '2020'),
      purchaseDate: fc.constantFrom('1987', '1987-03', '2025-03-01', '2026-03-01', '1927-11-14'),
    },
    { requiredKeys: ['status', 'deleted'] }
  );
  fc.assert(
    fc.property(fc.array(fields, { maxLength: 60, size: 'max' }), list => {
      const state = stateWith(list.map((piece, at) => aPiece(`p${at}`, piece)));
      const spent = list.reduce(
        (sum, piece) => sum + (piece.deleted ? 0 : (piece.purchasePrice ?? 0)),
        0
      );
      expect(selectStatistics(state).spent ?? 0).toBe(spent);
      PURCHASE_GROUPINGS.forEach(grouping => {
        const { groups, total } = purchaseReport(selectPurchases(state), { grouping });
        expect([total, groups.reduce((sum, group) => sum + group.total, 0)]).toEqual([
          spent,
          spent,
        ]);
      });
    }),
    { seed: 5 }
  );
});
