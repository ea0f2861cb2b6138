import fc from 'fast-check';

import { addMonths, isCalendarText, isSurelyBefore, monthOf, weeksOf, yearsBefore } from './dates';

test.each([
  ['1987', true],
  ['1987-02', true],
  ['2024-02-29', true],
  ['2023-02-29', false],
  ['1900-02-29', false],
  ['2024-13', false],
  ['2024-1-1', false],
])('%s is calendar text: %s', (text, expected) => expect(isCalendarText(text)).toBe(expected));

test('steps over the ends of years and leap days', () => {
  expect(addMonths('2026-12', 1)).toBe('2027-01');
  expect(yearsBefore('2024-02-29', 1)).toBe('2023-02-28');
});

test('the week begins as the locale says', () => {
  expect(weeksOf('2027-01', 0)[0].indexOf('2027-01-01')).toBe(5);
  expect(weeksOf('2027-01', 1)[0].indexOf('2027-01-01')).toBe(4);
  expect(weeksOf('2027-01', 6)[0].indexOf('2027-01-01')).toBe(6);
});

test('every day of any month stands under its own weekday', () => {
  const month = fc.integer({ min: -1500, max: 100 }).map(count => addMonths('2027-01', count));
  fc.assert(
    fc.property(month, fc.nat(6), (shown, firstWeekday) => {
      const cells = weeksOf(shown, firstWeekday).flat();
      const days = cells.filter(Boolean);
      expect(days.every(isCalendarText)).toBe(true);
      expect(isCalendarText(`${shown}-${days.length + 1}`)).toBe(false);
      expect(days.map(day => new Date(day).getUTCDay())).toEqual(
        days.map(day => (cells.indexOf(day) + firstWeekday) % 7)
      );
    }),
    { seed: 2 }
  );
});

test('about a year counts as that year against any other date', () => {
  const dates = fc.constantFrom('1984', '1984-12-31', '1985-01', '1985-06-01', '1986*', '1986-01');
  fc.assert(
    fc.property(dates, other => {
      expect(isSurelyBefore('1985*', other)).toBe(isSurelyBefore('1985', other));
      expect(isSurelyBefore(other, '1985*')).toBe(isSurelyBefore(other, '1985'));
      expect(other < '1985*').toBe(other < '1985');
    }),
    { seed: 1985 }
  );
  expect(monthOf('1985*')).toBe('1985');
});
