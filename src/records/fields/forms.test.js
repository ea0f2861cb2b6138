import fc from 'fast-check';

import { readForm, toFormValues } from './forms';
import { PIECE_FORM_FIELDS } from '../types/jewelry';

const CONTEXT = { decimalMark: '.', dateOrder: 'MDY', today: '2027-01-06', newId: () => 'new' };
const blank = toFormValues(PIECE_FORM_FIELDS, {}, CONTEXT);
const read = (values, opened, context = CONTEXT) =>
  readForm(PIECE_FORM_FIELDS, { values: { ...blank, ...values }, opened }, context);
const stone = fields => ({
  type: '',
  count: '',
  carat: '',
  color: '',
  cut: '',
  clarity: '',
  ...fields,
});

test('only the name is required, and blank is unknown rather than 0', () => {
  expect(read({ name: ' Opal  ring ' }).changes).toEqual({ name: 'Opal ring' });
  expect(read({ name: '   ' }).problems).toEqual({ name: { problem: 'nameRequired' } });
  expect(read({ name: 'Ring', purchasePrice: '0' }).changes.purchasePrice).toBe(0);
});

test('each problem stands at its field, in a gemstone row too', () => {
  const { problems } = read({
    name: 'x'.repeat(81),
    lengthValue: '0',
    purchasePrice: '-5',
    purchaseDate: '2027-01-07',
    gemstones: [stone({ type: 'Ruby' }), stone({ count: '0' })],
  });
  expect(Object.entries(problems).map(([path, { problem }]) => [path, problem])).toEqual([
    ['name', 'tooLong'],
    ['lengthValue', 'notAboveZero'],
    ['gemstones.1.type', 'required'],
    ['gemstones.1.count', 'notCount'],
    ['purchasePrice', 'negative'],
    ['purchaseDate', 'futureDate'],
  ]);
});

test('an empty gemstone row is dropped, and a blank count is 1', () => {
  const { changes } = read({ name: 'Ring', gemstones: [stone(), stone({ type: 'Ruby' })] });
  expect(changes.gemstones).toEqual([{ id: 'new', type: 'Ruby', count: 1 }]);
});

test('an edit gives only what changed, and a row keeps fields from a newer version', () => {
  const piece = {
    name: 'Ring',
    notes: 'Hi',
    gemstones: [{ id: 'g', type: 'Ruby', count: 1, mine: 'X' }],
  };
  const opened = toFormValues(PIECE_FORM_FIELDS, piece, CONTEXT);
  const gemstones = [{ ...opened.gemstones[0], count: '2' }];
  const { changes } = read({ ...opened, notes: '', gemstones }, opened);
  expect(Object.keys(changes)).toEqual(['gemstones', 'notes']);
  expect(changes.gemstones).toEqual([{ id: 'g', type: 'Ruby', count: 2, mine: 'X' }]);
});

test('any amount or measure survives a trip through the form, with either decimal mark', () => {
  const piece = fc.record({
    purchasePrice: fc.integer({ min: 0, max: 99999999999 }),
    weightGrams: fc.integer({ min: 1, max: 9999999 }).map(thousandths => thousandths / 1000),
    name: fc.constant('Ring'),
  });
  fc.assert(
    fc.property(piece, fc.constantFrom('.', ','), (record, decimalMark) => {
      const context = { ...CONTEXT, decimalMark };
      const values = toFormValues(PIECE_FORM_FIELDS, record, context);
      expect(read(values, undefined, context).changes).toEqual({ ...record });
    }),
    { seed: 3, numRuns: 300 }
  );
});

test('a carat of 1.250 on a German phone is asked about, not read as 1250', () => {
  const german = { ...CONTEXT, decimalMark: ',' };
  const caratOf = carat =>
    read({ name: 'Ring', gemstones: [stone({ type: 'Ruby', carat })] }, undefined, german);
  expect(caratOf('1.250').problems['gemstones.0.carat'].params).toEqual({
    small: '1,250',
    large: '1250',
  });
  expect(['1,250', '1.25', '0.350'].map(text => caratOf(text).changes.gemstones[0].carat)).toEqual([
    1.25, 1.25, 0.35,
  ]);
});
