import { parseDate } from '../utilities';
import { adoptLocale, currentLocale, formatDate, formatDateInput, formatMoney } from './formats';
import { translate } from './i18n';

const usual = currentLocale();
afterEach(() => adoptLocale(usual));

test('whole amounts show no fraction, and a fraction that is there is never hidden', () => {
  expect(formatMoney(150000, 'JPY')).toBe('¥1,500');
  expect(formatMoney(150050, 'JPY')).toBe('¥1,500.50');
  expect(formatMoney(333333, 'JPY', { isComputed: true })).toBe('¥3,333');
  expect(formatMoney(25000, 'USD')).toBe('$250');
  expect(formatMoney(25050, 'USD')).toBe('$250.50');
  expect(formatMoney(99999999999, 'USD')).toBe('$999,999,999.99');
});

test.each([
  ['en-US', 'MDY', '03/04/2021'],
  ['en-GB', 'DMY', '04/03/2021'],
  ['de-DE', 'DMY', '04.03.2021'],
  ['sv-SE', 'YMD', '2021-03-04'],
])(
  'in %s a field shows a date in the region’s form, and reads it back',
  (tag, dateOrder, shown) => {
    adoptLocale({ ...usual, tag, dateOrder });
    expect(formatDateInput('2021-03-04')).toBe(shown);
    ['1987', '1985*', '1999-03', '1927-11-14', '2012-12-01', '2001-02-03'].forEach(date =>
      expect(parseDate(formatDateInput(date), dateOrder, '2026-01-01').value).toBe(date)
    );
  }
);

test('a Thai phone shows Gregorian years, though Android drops the calendar from the tag', () => {
  const { DateTimeFormat } = Intl;
  const onAndroid = jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((tag, options) => new DateTimeFormat(tag.split('-u-')[0], options));
  adoptLocale({ ...usual, tag: 'th-TH' });
  expect(formatDate('2021-03-04')).toContain('2021');
  onAndroid.mockRestore();
});

test('a date shows as precisely as it is known', () => {
  expect(formatDate('1999-03', 'longDay')).toBe('Mar 1999');
  expect(['1985*', '1987', '1999-03', '1927-11-14'].map(date => formatDate(date))).toEqual([
    'About 1985',
    '1987',
    'Mar 1999',
    'Nov 14, 1927',
  ]);
});

test('a region with another calendar shows the year that was typed', () => {
  adoptLocale({ ...usual, tag: 'th-TH' });
  expect(formatDate('2024-01-01')).toContain('2024');
});

test('a name that looks like a placeholder stays as typed', () => {
  const name = '$t(save) {{count}} <b>';
  expect(translate('deleted', { name })).toBe(`Deleted “${name}”`);
});
