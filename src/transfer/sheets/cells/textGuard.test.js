import fc from 'fast-check';

import { guardText, unguardText } from './textGuard';

test.each([
  ...['0456789', '12E45', '6.50', '1/2', '7 1/2', '1234567890123456', '123456789012', '1,250'],
  ...['21-43-81', 'Mar 5', '5th May 2020', '9:30 pm', '50%', '$5', '(5)', 'true', '=1+1', '@a'],
])('%s is guarded', text => {
  expect(guardText(text)).toBe(`'${text}`);
});

test.each(['Ring', '7', '6.5', '18k', 'AB-0123', 'Ring 2', 'May', 'Diamond×2 0.5', "'70s brooch"])(
  '%s is written as it is',
  text => {
    expect([guardText(text), unguardText(text)]).toEqual([text, text]);
  }
);

test('any text comes back as it was', () => {
  const unit = fc.constantFrom(..."' ' = \" - 0 1 . / E Mar true a".split(' '), ' ');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 6 }), text => unguardText(guardText(text)) === text),
    { seed: 5, numRuns: 3000 }
  );
});
