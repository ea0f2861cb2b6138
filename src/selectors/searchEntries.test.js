import fc from 'fast-check';

import { aPiece } from '../../test/support/headlessApp';
import { aLabel, stateWith } from '../../test/support/records';
import { correctedQueryOf, findEntries, selectEntries, selectLabels } from '.';

const PIECES = {
  pearls: { giftFrom: 'Mom', giftDate: '1985*', giftKind: 'inherited', material: '14 karat gold' },
  locket: { giftFrom: 'Aunt', otherGivers: ['Opa'], meantFor: 'Mom', material: '14K' },
  topaz: { status: 'sold', soldTo: 'Mom', soldDate: '2014-03-02', material: '14kt yellow' },
  bracelet: { stays: [{ id: 's', reason: 'lent', withWhom: 'Amy', sentDate: '1985-06' }] },
  cuff: { purchaseStore: 'Tiffany & Co.', material: '9ct', categoryId: 'bangles' },
  pin: { stays: [{ id: 's', reason: 'lent', backDate: '2001' }], name: 'Ode to joy pin' },
};
const state = stateWith([
  aLabel('category', 'Bangles', 'bangles'),
  ...Object.entries(PIECES).map(([id, fields]) => aPiece(id, { name: id, ...fields })),
]);
const [entries, labels] = [selectEntries(state), selectLabels(state)];

test.each([
  ['gift', ['locket', 'pearls']],
  ['gifts', ['locket', 'pearls']],
  ['inherited', ['pearls']],
  ['sold', ['topaz']],
  ['lent', ['bracelet']],
  ['lent to amy', ['bracelet']],
  ['1985', ['bracelet', 'pearls']],
  ['20', []],
  ['mom', ['locket', 'pearls', 'topaz']],
  ['from mom', ['pearls']],
  ['gift from', ['locket', 'pearls']],
  ['gift from opa', ['locket']],
  ['sold to mom', ['topaz']],
  ['for mom', ['locket']],
  ['bought from tiffany', ['cuff']],
  ['to', ['pin', 'topaz']],
  ['lent to', ['bracelet']],
  ['mom to', ['topaz']],
  ['ode to joy', ['pin']],
  ...['14k', '14kt', '14 karat', '14 kar', '14-Karat'].map(query => [
    query,
    ['locket', 'pearls', 'topaz'],
  ]),
  ['9 carat', ['cuff']],
  ['karat', ['pearls']],
])('“%s” finds %j', (query, ids) => {
  const found = findEntries(entries, { query, labels });
  expect(found.map(({ id }) => id).sort()).toEqual(ids);
});

test.each([
  ['braclet', 'bracelet'],
  ['bracelwt', 'bracelet'],
  ['bracelett', 'bracelet'],
  ['lokcet gift', 'locket gift'],
  ['bangels', 'bangles'],
  ['bracelet', undefined],
  ['brclet', undefined],
  ['braclet sold', undefined],
  ['pim', undefined],
  ['1986', undefined],
])('“%s” is corrected to %j', (query, corrected) =>
  expect(correctedQueryOf(entries, query, labels)).toBe(corrected)
);

test('any text can be a query, and a correction always finds something', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), query => {
      const corrected = correctedQueryOf(entries, query, labels);
      expect(findEntries(entries, { query: corrected ?? '', labels })).not.toEqual([]);
    }),
    { seed: 14, numRuns: 500 }
  );
});
