import fc from 'fast-check';

import { hundredthsToText, totalOf } from './money';
import { parseAmount } from './parseAmount';
import { MAX_HUNDREDTHS, parseCount, parseMeasure } from './parseNumber';

/** The number alone, whatever its currency. */
const parseMoney = (text, decimalMark) => {
  const { foreign, ...result } = parseAmount(text, { decimalMark, currency: 'USD' });
  return foreign ? { value: foreign.amount } : result;
};

const SEEDED = { seed: 20260615, numRuns: 300 };
const marks = fc.constantFrom('.', ',');

describe('money', () => {
  test.each([
    ['1.234,56', ',', 123456],
    ['12,50', ',', 1250],
    ['12.50', ',', 1250],
    ['12,50', '.', 1250],
    ['1,234', '.', 123400],
    ['1.234', ',', 123400],
    ['1 234,5', ',', 123450],
    ['1\u202f234,56 €', ',', 123456],
    ["CHF 1'234.50", '.', 123450],
    ['₹1,23,456', '.', 12345600],
    ['$ 250', '.', 25000],
    ['.5', '.', 50],
    ['0', '.', 0],
    ['19.9900', '.', 1999],
    ['١٢٫٥', '.', 1250],
    ['１２３', '.', 12300],
    ['999,999,999.99', '.', MAX_HUNDREDTHS],
  ])('%s with the mark %s is %i hundredths', (text, mark, value) => {
    expect(parseMoney(text, mark)).toEqual({ value });
  });

  test.each([
    ['12.345', 'tooPrecise'],
    ['1.230', 'tooPrecise'],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['$-5', 'negative'],
    ['(5.00)', 'negative'],
    ['1000000000', 'tooLarge'],
    ['4,1,0', 'notMoney'],
    ['1e3', 'notMoney'],
    ['100-200', 'notMoney'],
    ['$', 'notMoney'],
    ['', 'notMoney'],
  ])('%j is refused as %s', (text, problem) => {
    expect(parseMoney(text, '.')).toMatchObject({ problem });
  });

  test('16.99 and 19.99 add up to 36.98', () => {
    const { total } = totalOf(['16.99', '19.99'], text => parseMoney(text, '.').value);
    expect(hundredthsToText(total)).toBe('36.98');
  });
});

describe('measures and counts', () => {
  test.each([
    ['0,35', '.', { value: 0.35 }],
    ['0.125', ',', { value: 0.125 }],
    ['1,125', ',', { value: 1.125 }],
    ['45', '.', { value: 45 }],
    ['0', '.', { problem: 'notAboveZero' }],
    ['-1', '.', { problem: 'notAboveZero' }],
    ['0.1234', '.', { problem: 'tooPrecise' }],
    ['7½', '.', { problem: 'notNumber' }],
  ])('%s with the mark %s gives %j', (text, mark, result) => {
    expect(parseMeasure(text, mark)).toMatchObject(result);
  });

  test('a count is a whole number from 1', () => {
    expect(['14', ' ٣ ', '0', '1.5', '-2'].map(text => parseCount(text).value)).toEqual([
      14,
      3,
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('any measure reads back as a form shows it', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 1e9 }), marks, (thousandths, mark) => {
        const value = thousandths / 1000;
        expect(parseMeasure(String(value).replace('.', mark), mark)).toEqual({ value });
      }),
      SEEDED
    );
  });
});

test('any text gives a problem or a number within bounds', () => {
  const texts = fc.oneof(
    fc.string({ unit: fc.constantFrom(..."0123456789.,' -$€e٣½"), maxLength: 16 }),
    fc.string({ unit: 'binary' })
  );
  fc.assert(
    fc.property(texts, marks, (text, mark) => {
      const money = parseMoney(text, mark);
      const measure = parseMeasure(text, mark);
      return (
        (!!money.problem ||
          (Number.isInteger(money.value) && money.value >= 0 && money.value <= MAX_HUNDREDTHS)) &&
        (!!measure.problem || (measure.value > 0 && measure.value < 1e9))
      );
    }),
    { ...SEEDED, numRuns: 3000 }
  );
});
