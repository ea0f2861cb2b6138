import fc from 'fast-check';

import { compareAscending } from './collections';
import { isCalendarText } from './dates';
import { parseDate, readDate } from './parseDate';

const TODAY = '2026-06-15';
const SEEDED = { seed: 20260615, numRuns: 300 };
const orders = fc.constantFrom('DMY', 'MDY', 'YMD');

test.each([
  ['2024-01-01', 'MDY', '2024-01-01'],
  ['1987', 'MDY', '1987'],
  ['1987-3', 'MDY', '1987-03'],
  ['3/1987', 'DMY', '1987-03'],
  ['March 1987', 'DMY', '1987-03'],
  ['03/04/2020', 'MDY', '2020-03-04'],
  ['03/04/2020', 'DMY', '2020-04-03'],
  ['25/12/2021', 'MDY', '2021-12-25'],
  ['14.3.21', 'DMY', '2021-03-14'],
  ['14.3.87', 'DMY', '1987-03-14'],
  ['21/03/14', 'YMD', '2021-03-14'],
  ['2021年3月14日', 'YMD', '2021-03-14'],
  ['Sept 3rd, 2019', 'DMY', '2019-09-03'],
  ['3rd of May 2019', 'MDY', '2019-05-03'],
  ['14-Mar-21', 'MDY', '2021-03-14'],
  ['29/02/2024', 'DMY', '2024-02-29'],
  [TODAY, 'MDY', TODAY],
  ['2026', 'MDY', '2026'],
])('%s typed in a %s locale is %s', (text, order, value) => {
  expect(parseDate(text, order, TODAY)).toEqual({ value });
});

test.each(['31/02/2020', '2023-02-29', '2021-13', '13/13/2020', 'Mar 21', '3/4', '87', 'soon', ''])(
  '%j is no date',
  text => {
    expect(parseDate(text, 'DMY', TODAY)).toEqual({ problem: 'notDate' });
  }
);

test.each(['2026-06-16', '2026-07', '2027'])('%s is in the future', text => {
  expect(parseDate(text, 'MDY', TODAY)).toEqual({ problem: 'futureDate' });
});

test('1927-11-14 is accepted and sorts before 1970', () => {
  const dates = ['1970-01-01', '1927-11-14'].map(text => parseDate(text, 'MDY', TODAY).value);
  expect(dates.sort(compareAscending)).toEqual(['1927-11-14', '1970-01-01']);
});

test('readDate keeps to the order that it is given', () => {
  expect(readDate('25/12/2021', 'MDY', TODAY)).toBeNull();
});

test('any day reads back as its locale writes it', () => {
  const days = fc.date({ min: new Date('1700-01-01'), max: new Date(TODAY), noInvalidDate: true });
  const styles = fc.constantFrom(
    ['en-US', 'MDY', {}],
    ['en-GB', 'DMY', {}],
    ['de-DE', 'DMY', {}],
    ['ja-JP', 'YMD', {}],
    ['ko-KR', 'YMD', {}],
    ['en-US', 'DMY', { dateStyle: 'long' }],
    ['en-GB', 'MDY', { dateStyle: 'medium' }]
  );
  fc.assert(
    fc.property(days, styles, (day, [tag, order, style]) => {
      const text = day.toLocaleDateString(tag, { ...style, timeZone: 'UTC' });
      expect(parseDate(text, order, TODAY)).toEqual({ value: day.toISOString().slice(0, 10) });
    }),
    SEEDED
  );
});

test('any text gives a problem or a real date that is not in the future', () => {
  const parts = fc.constantFrom(...'0 1 2 9 12 31 2020 / - . mar th 年 ٣'.split(' '), ' ');
  const texts = fc.oneof(fc.string({ unit: parts, maxLength: 7 }), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(texts, orders, (text, order) => {
      const { value, problem } = parseDate(text, order, TODAY);
      return !!problem || (isCalendarText(value) && value <= TODAY);
    }),
    { ...SEEDED, numRuns: 3000 }
  );
});

test.each([
  'about 1985',
  'About 1985',
  'c. 1985',
  'c1985',
  'ca. 1985',
  '~1985',
  '1985?',
  '1985ish',
])('“%s” is about that year', text =>
  expect(parseDate(text, 'DMY', '2027-01-06')).toEqual({ value: '1985*' })
);

test('about a year is in the future only if that year is', () => {
  expect(parseDate('about 2027', 'MDY', '2027-01-06')).toEqual({ value: '2027*' });
  expect(parseDate('about 2028', 'MDY', '2027-01-06')).toEqual({ problem: 'futureDate' });
  expect(parseDate('about 85', 'MDY', '2027-01-06')).toEqual({ problem: 'notDate' });
});
