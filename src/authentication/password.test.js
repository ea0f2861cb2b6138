import { findPasswordProblems } from './password';

const FAMILY = '👨‍👩‍👧';

test.each([
  ['abc', 'tooShort'],
  ['abcd', undefined],
  ['abcdefghij', undefined],
  ['abcdefghijk', 'tooLong'],
  ['    ', undefined],
  [FAMILY.repeat(3), 'tooShort'],
  [FAMILY.repeat(10), undefined],
  ['e\u0301'.repeat(10), undefined],
  ['ab\tcd', 'unprintable'],
])('the password %j has the problem %s', (password, problem) => {
  expect(findPasswordProblems({ password, repeat: password })?.password).toBe(problem);
});

test('the two entries must be the same, however an accent was typed', () => {
  expect(findPasswordProblems({ password: 'abcd', repeat: 'abcD' })).toEqual({
    repeat: 'different',
  });
  expect(findPasswordProblems({ password: 'caf\u00e9', repeat: 'cafe\u0301' })).toBeNull();
});
