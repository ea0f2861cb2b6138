import { Platform } from 'react-native';

import { phone } from '../../test/setup/phone';
import { installPdfMaker } from '../../test/support/pdfMaker';
import { files } from './files';
import { printer } from './printer';

const print = options =>
  printer.print(
    { name: 'report', html: '<p>指輪</p>' },
    { localeTag: 'en-US', mayHandOver: async () => true, ...options }
  );

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('shares the PDF under its own name, and keeps it only until the next launch', async () => {
  installPdfMaker();
  expect(await print()).toBe(true);
  expect(phone.shared).toMatchObject([{ name: 'report.pdf', type: 'application/pdf' }]);
  expect(phone.shared[0].text).toBe('<p>指輪</p>');
  expect(phone.files()).toHaveLength(1);
  await files.clearTemporary();
  expect(phone.files()).toEqual([]);
});

test.each([
  ['en-US', 612, 792],
  ['fr-CA-u-nu-latn', 612, 792],
  ['de-DE', 595, 842],
  ['ca-ES', 595, 842],
])('in %s the paper is white and %i by %i points', async (localeTag, width, height) => {
  const convert = installPdfMaker();
  await print({ localeTag });
  expect(convert.mock.calls[0][0]).toMatchObject({ width, height, bgColor: '#FFFFFF' });
});

test('a page has one margin: the padding on iOS, and its own on Android', async () => {
  const convert = installPdfMaker();
  const html = '<head><style>@page { margin: 18mm; }</style></head>';
  await printer.print(
    { name: 'book', html },
    { localeTag: 'en-US', mayHandOver: async () => true }
  );
  const [{ html: printed, padding }] = convert.mock.calls[0];
  const margin = printed.match(/margin: \w+/g).at(-1);
  expect([margin, padding]).toEqual([Platform.OS === 'ios' ? 'margin: 0' : 'margin: 18mm', 40]);
});

test('leaves nothing when the sheet is dismissed, or the user cancels while the PDF is made', async () => {
  installPdfMaker();
  phone.nextShare('cancelled');
  expect(await print()).toBe(false);

  const sheetsOpened = phone.shared.length;
  expect(await print({ mayHandOver: async () => false })).toBe(false);
  expect(phone.shared).toHaveLength(sheetsOpened);
  expect(phone.files()).toEqual([]);
});

test('a failure is explained, and its half-written file removed', async () => {
  installPdfMaker(() => Promise.reject(new Error('PDF conversion timed out')));
  await expect(print()).rejects.toMatchObject({ key: 'insurance:cannotPrint' });
  expect(phone.files()).toEqual([]);
});

test('a web view that never answers is given up on, and the next report still prints', async () => {
  jest.useFakeTimers();
  const convert = installPdfMaker();
  convert.mockImplementationOnce(() => new Promise(() => {}));
  const outcomes = Promise.all([print().catch(error => error.key), print()]);
  await jest.advanceTimersByTimeAsync(119000);
  expect(convert).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1000);
  expect(await outcomes).toEqual(['insurance:cannotPrint', true]);
});
