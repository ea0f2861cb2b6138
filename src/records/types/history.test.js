import fc from 'fast-check';

import { appraisedValueOf, withAppraisal } from './appraisals';
import { historyOf } from './history';
import { gainOf, isPurchase } from './jewelry';

const TODAY = '2027-01-06';
const appraisal = (appraisedValue, appraisalDate) => ({ appraisedValue, appraisalDate });
const entering = (piece, ...appraisals) =>
  appraisals.reduce((next, one, id) => withAppraisal(next, { ...one, id: `new${id}` }, TODAY), {
    status: 'owned',
    ...piece,
  });
const timelineValuesOf = piece =>
  historyOf(piece)
    .filter(({ kind }) => kind === 'appraised')
    .map(({ source }) => source.appraisedValue);

test('a history runs in date order, from an undated arrival to an undated departure', () => {
  const history = historyOf({
    status: 'given',
    givenTo: 'Niece',
    giftFrom: 'Grandmother',
    appraisals: [appraisal(900, '2020-05-04'), appraisal(500, '1927')],
    stays: [
      { reason: 'lent', sentDate: '2021-02-01', backDate: '2021-03-01' },
      { reason: 'repair', backDate: '1999' },
    ],
  });
  expect(history.map(({ kind, date }) => [kind, date])).toEqual([
    ['received', undefined],
    ['appraised', '1927'],
    ['repair', undefined],
    ['appraised', '2020-05-04'],
    ['lent', '2021-02-01'],
    ['given', undefined],
  ]);
  expect(historyOf({ status: 'owned' })).toEqual([]);
});

test.each([
  ['an undated one outranks an old one entered later', [[5000], [900, '1998']], [900, 5000]],
  ['one dated today follows an undated one', [[1500], [2100, TODAY]], [1500, 2100]],
  ['those of one day keep their order', [300, 350, 300].map(sum => [sum, TODAY]), [300, 350, 300]],
])('%s', (_, entered, order) => {
  const piece = entering({}, ...entered.map(values => appraisal(...values)));
  expect(timelineValuesOf(piece)).toEqual(order);
  expect(appraisedValueOf(piece)).toBe(order.at(-1));
});

test('appraisals that do not say when they were entered keep their rank', () => {
  const createdAt = Date.UTC(2026, 5, 1, 12);
  const valueOf = (...appraisals) => appraisedValueOf({ createdAt, appraisals });
  expect(valueOf(appraisal(900, '2020-05-04'), appraisal(500, '1999'))).toBe(900);
  expect(valueOf(appraisal(900, '2020-05-04'), appraisal(700))).toBe(700);
  expect(valueOf(appraisal(900, '2025'), appraisal(700), appraisal(100, '1999'))).toBe(700);
  expect(valueOf(appraisal(5000), appraisal(900, '1998'))).toBe(900);
  expect(valueOf()).toBeUndefined();

  const stored = { createdAt, appraisals: [appraisal(5000)] };
  expect(appraisedValueOf(entering(stored, appraisal(900, '1998')))).toBe(5000);
  expect(appraisedValueOf(entering(stored, appraisal(900, '2026-12')))).toBe(900);
});

test('the last appraisal in the history is always the value', () => {
  const date = fc.option(fc.constantFrom('1998', '2020', '2020-05', '2020-05-04', TODAY), {
    nil: undefined,
  });
  const row = fc.record({
    appraisalDate: date,
    enteredDate: fc.constantFrom(undefined, '2026-03-01', TODAY),
  });
  const piece = fc.record({
    status: fc.constantFrom('owned', 'sold'),
    createdAt: fc.constant(Date.UTC(2026, 0, 1)),
    purchaseDate: date,
    soldDate: date,
    appraisals: fc
      .array(row, { minLength: 1, maxLength: 5 })
      .map(rows => rows.map((one, appraisedValue) => ({ ...one, appraisedValue }))),
  });
  fc.assert(
    fc.property(piece, one => timelineValuesOf(one).at(-1) === appraisedValueOf(one)),
    { seed: 14, numRuns: 500 }
  );
});

test('a gain needs every amount in her own currency, and a gift never cost 0', () => {
  const euros = { currency: 'EUR', amount: 100 };
  expect(gainOf({ purchasePrice: 65000, soldAmount: 90000, soldFees: 13500 })).toBe(11500);
  expect(gainOf({ purchasePrice: 20000, soldAmount: 0 })).toBe(-20000);
  expect(gainOf({ purchasePrice: 20000 })).toBeUndefined();
  expect(gainOf({ purchasePrice: 1, soldAmount: 900, soldFeesForeign: euros })).toBeUndefined();
  expect(gainOf({ giftFrom: 'Aunt', soldAmount: 100 })).toBeUndefined();
  expect(gainOf({ giftFrom: 'Aunt', purchasePrice: 0, soldAmount: 100 })).toBeUndefined();
  expect(isPurchase({ giftFrom: 'Aunt', purchasePrice: 0 })).toBe(false);
  expect(isPurchase({ purchasePriceForeign: euros })).toBe(true);
});

test('where dates leave the order open, a piece arrives before it is appraised and leaves', () => {
  const piece = { status: 'given', purchaseDate: '2024-10-05', givenDate: '2024' };
  const kindsOf = one => historyOf(one).map(event => event.kind);
  expect(kindsOf({ ...piece, appraisals: [appraisal(900)] })).toEqual([
    'bought',
    'appraised',
    'given',
  ]);
  expect(kindsOf(entering(piece, appraisal(900)))).toEqual(['bought', 'appraised', 'given']);
});
