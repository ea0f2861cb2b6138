import fc from 'fast-check';

import { GEMSTONE_FIELDS, hasShapeOf } from '../../../records';
import { readGemstones, readStoneField, writeGemstones, writeStoneField } from './gemstoneText';

test('stones are written as type×count carat', () => {
  const stones = [
    { type: 'Diamond', count: 2, carat: 0.5 },
    { type: 'Ruby', count: 1, color: 'Red' },
  ];
  expect(writeGemstones(stones)).toBe('Diamond×2 0.5; Ruby×1');
  expect(writeStoneField(stones, 'color')).toBe('; Red');
  expect(writeStoneField(stones, 'cut')).toBe('');
});

test.each([
  ['Diamond×2 0,5; Ruby×1;', 'Diamond×2 0.5; Ruby×1'],
  ['Diamond×2, Ruby×1', 'Diamond×2; Ruby×1'],
  ['Diamond x2 0.5ct', 'Diamond×2 0.5'],
  ['Diamond, Ruby & Onyx', 'Diamond×1; Ruby×1; Onyx×1'],
  ['2 diamonds (0.5 ct), 3 x Ruby', 'diamonds×2 0.5; Ruby×3'],
  ['1.25 carat emerald', 'emerald×1 1.25'],
  ['Diamond, 0.5 ct', 'Diamond×1 0.5'],
  ['4 rubies 0.15 ct each', 'rubies×4 0.6'],
  ['Diamond, 3 x 0.1ct', 'Diamond×3 0.3'],
  ['4 rubies, 0.15ct ea.', 'rubies×4 0.6'],
  ['4 rubies 0.6 ct total', 'rubies×4 0.6'],
  ['Diamond in 18ct white gold', 'Diamond in 18ct white gold×1'],
  ['Pearl, 7mm, cultured', 'Pearl, 7mm, cultured×1'],
  ['Onyx 2', 'Onyx 2×1'],
  ['7 mm pearl', '7 mm pearl×1'],
  ['Opal 8 x 6 mm', 'Opal 8 x 6 mm×1'],
  ['Opal 8×6 mm', 'Opal 8\\×6 mm×1'],
  ['Diamond 1/2 ct', 'Diamond×1 0.5'],
  ['1 1/2 ct sapphire', 'sapphire×1 1.5'],
  ['10 pt diamond', 'diamond×1 0.1'],
  ['approx 2ct aquamarine', 'aquamarine×1 2'],
  ['two rubies and a pearl', 'rubies×2; pearl×1'],
  ['Ruby 1ct and diamond 0.5ct', 'Ruby×1 1; diamond×1 0.5'],
  ['black and white diamond', 'black and white diamond×1'],
  ['40 diamonds 9 ct total', 'diamonds×40 9'],
  ['Diamond×1 18', 'Diamond×1 18'],
])('%s reads as %s', (cell, written) => {
  expect(writeGemstones(readGemstones(cell).value)).toBe(written);
});

test.each([
  ['Diamond, 0.7ct, H, VS2', { carat: 0.7, color: 'H', clarity: 'VS2' }],
  ['Diamond 0.7ct H VS2', { carat: 0.7, color: 'H', clarity: 'VS2' }],
  ['Diamond (0.7 ct, G-H/SI1)', { carat: 0.7, color: 'G-H', clarity: 'SI1' }],
  ['Diamond (G VS1)', { color: 'G', clarity: 'VS1' }],
  ['Diamond; F; VVS1', { color: 'F', clarity: 'VVS1' }],
  ['Diamond, yellow, oval', { color: 'yellow', cut: 'oval' }],
])('%s is one stone', (cell, grades) => {
  expect(readGemstones(cell).value).toEqual([
    { id: 'stone-1', type: 'Diamond', count: 1, ...grades },
  ]);
});

test.each(['Ruby×0', '0.5 ct', ';', 'Ruby×1 0.12345'])('%s is a problem', cell => {
  expect(readGemstones(cell)).toEqual({ problem: 'notGemstones' });
});

test('any text gives a problem or stones that can be stored', () => {
  const unit = fc.constantFrom(...'Ruby × x ; , \\ 2 0 .5 ct ( ) & - \n'.split(' '), ' ');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit }), fc.string({ unit: 'binary' })), cell => {
      const stones = readGemstones(cell);
      const carats = readStoneField(cell, 'carat');
      return (
        (!!stones.problem || stones.value.every(stone => hasShapeOf(GEMSTONE_FIELDS, stone))) &&
        (!!carats.problem || carats.value.every(carat => carat === undefined || carat > 0))
      );
    }),
    { seed: 7, numRuns: 3000 }
  );
});
