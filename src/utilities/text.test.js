import fc from 'fast-check';

import { clipText, foldText, isLongerThan, sortKeyOf, tidyLine } from './text';

test.each([
  ['EMERAUDE', 'Émeraude'],
  ['Nana’s', "Nana's"],
  ['Mall Shop', 'mall  shop '],
  ['Mall\u00a0Shop', 'Mall\tShop'],
  ['STRASSE', 'Straße'],
  ['Soren', 'Søren'],
  ['ｒｉｎｇ', 'ring'],
  ['ΟΔΟΣ', 'οδός'],
])('%s and %s fold alike', (a, b) => expect(foldText(a)).toBe(foldText(b)));

test('vowel signs and voicing marks still count', () => {
  expect(foldText('がき')).not.toBe(foldText('かき'));
  expect(foldText('हीरा')).not.toBe(foldText('हार'));
});

test('a name of spaces is no name', () => expect(tidyLine(' \u00a0\u200b ')).toBe(''));

test('lengths count characters as people do', () => {
  expect(isLongerThan('👩‍👩‍👧'.repeat(80), 80)).toBe(false);
  expect(isLongerThan('e\u0301'.repeat(81), 80)).toBe(true);
  expect(clipText('💍'.repeat(5), 3)).toBe('💍💍…');
});

test('numbers in names sort as numbers', () =>
  expect(sortKeyOf('Ring 2') < sortKeyOf('ring 10')).toBe(true));

test('a word of a text is found in it, in either case and composition', () => {
  const word = fc.string({ unit: fc.constantFrom(...'abéÉçÑøß’ж1%_'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), words => {
      const typed = words[0].toUpperCase().normalize('NFD');
      expect(foldText(words.join('  '))).toContain(foldText(typed));
    }),
    { seed: 1 }
  );
});
