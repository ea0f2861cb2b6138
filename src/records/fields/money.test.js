import fc from 'fast-check';

import { moneyInputOf, readMoneyInput, writeMoneyInput } from './money';

const USD = { currency: 'USD', decimalMark: '.' };
const foreign = (currency, amount) => ({ currency, amount });

test.each([
  ['€2,400', { foreign: foreign('EUR', 240000) }],
  ['$80 CAD', { foreign: foreign('CAD', 8000) }],
  ['$80', { value: 8000 }],
  ['USD 80', { value: 8000 }],
  [moneyInputOf('€2,400', '2,610.50'), { foreign: foreign('EUR', 240000), value: 261050 }],
  [moneyInputOf('€2,400', '£9'), { problem: 'notOwnCurrency', params: { currency: 'USD' } }],
])('%j in a collection of dollars', (input, expected) => {
  expect(readMoneyInput(input, USD)).toEqual(expected);
});

test('any foreign amount, with or without its equivalent, survives a trip through a form', () => {
  const hundredths = fc.integer({ min: 0, max: 99999999999 });
  fc.assert(
    fc.property(
      fc.option(hundredths, { nil: undefined }),
      fc.constantFrom('EUR', 'JPY', 'CAD', 'ISK'),
      hundredths,
      fc.constantFrom('.', ','),
      (value, currency, amount, decimalMark) => {
        const context = { ...USD, decimalMark };
        const input = writeMoneyInput(value, { currency, amount }, context);
        expect(readMoneyInput(input, context)).toEqual({ value, foreign: { currency, amount } });
      }
    ),
    { seed: 7, numRuns: 300 }
  );
});
