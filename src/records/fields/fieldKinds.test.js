import { FIELD_KINDS, showValue } from './fieldKinds';
import { JEWELRY_FIELDS } from '../types/jewelry';

const NAMES = { safe: 'Safe', a: 'Ring', b: 'Cuff' };
const CONTEXT = { currency: 'USD', find: (type, id) => NAMES[id] && { name: NAMES[id] } };
const show = (key, piece) =>
  showValue(
    JEWELRY_FIELDS.find(field => field.key === key),
    piece,
    CONTEXT
  );

test('every kind says how it is shown and checked', () => {
  Object.values(FIELD_KINDS).forEach(kind =>
    expect(kind).toMatchObject({ show: expect.any(Function), isValid: expect.any(Function) })
  );
});

test.each([
  ['giftDate', '1987-03', 'Mar 1987'],
  ['purchasePrice', 0, '$0'],
  ['purchasePrice', undefined, ''],
  ['locationId', 'safe', 'Safe'],
  ['locationId', 'gone', ''],
  ['remadeFromIds', ['a', 'gone', 'b'], 'Ring, Cuff'],
  ['otherGivers', ['Mum', 'Dad'], 'Mum, Dad'],
  [
    'gemstones',
    [{ type: 'Ruby', count: 2 }, { type: 'Opal' }],
    'Stone: Ruby, Count: 2\nStone: Opal',
  ],
])('%s %j shows as %j', (key, value, text) => {
  expect(show(key, { [key]: value })).toBe(text);
});

test('a foreign amount shows in its own currency, before any equivalent', () => {
  const purchasePriceForeign = { currency: 'EUR', amount: 240000 };
  expect(show('purchasePrice', { purchasePriceForeign })).toBe('€2,400');
  expect(show('purchasePrice', { purchasePriceForeign, purchasePrice: 260000 })).toBe(
    '€2,400 ($2,600)'
  );
});
