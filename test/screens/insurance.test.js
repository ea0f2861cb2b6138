/** @alsoOnAndroid */
import { screen, waitFor } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { installPdfMaker } from '../support/pdfMaker';
import { control, openApp, settle, tap, text } from '../support/screenApp';

const RECORDS = [
  aPiece('ring', {
    name: 'Halo ring',
    notes: 'Code 4711',
    appraisals: [{ id: 'a', appraisedValue: 320000 }],
  }),
  aPiece('Pearls', { photos: [{ fileName: 'absent.jpg' }] }),
  aPiece('Cuff', { status: 'sold' }),
];

const openReport = async records => {
  await openApp({ records, today: '2026-03-14' });
  await tap('More');
  await tap('Insurance report');
};

afterEach(() => jest.restoreAllMocks());

test('shares a PDF of what is owned, with notes only when they are switched on', async () => {
  installPdfMaker();
  await openReport(RECORDS);
  await text('$3,200');
  await text('1 piece has no appraisal, and adds nothing to the total.');
  await tap('Share or print PDF');
  await text('1 photo is not on this device, so it was left out.');
  await tap('Include notes', 'Share or print PDF');
  await control('Share or print PDF');

  const [plain, withNotes] = phone.shared;
  expect(plain.name).toBe('insurance-report-2026-03-14.pdf');
  expect(plain.text).toMatch(/Halo ring.*Pearls/s);
  expect(plain.text).not.toMatch(/Cuff|Code 4711/);
  expect(withNotes.text).toContain('Code 4711');
});

test('shows progress, and Cancel shares nothing', async () => {
  let finish;
  const finished = new Promise(resolve => {
    finish = resolve;
  });
  installPdfMaker(result => finished.then(() => result));
  await openReport(RECORDS);
  await tap('Share or print PDF');
  expect(await screen.findByRole('progressbar', { name: 'Laying out the pages…' })).toBeTruthy();
  await waitFor(async () => expect(await control('Cancel')).toBeEnabled());
  await tap('Cancel');
  finish();
  await control('Share or print PDF');
  await settle();
  expect(phone.shared).toEqual([]);
  expect(phone.files()).toEqual([]);
});

test('says so when the PDF cannot be made', async () => {
  await openReport(RECORDS);
  await tap('Share or print PDF');
  expect(await text(/The PDF could not be made/)).toBeTruthy();
});

test('with no pieces, says what to do first', async () => {
  await openReport([]);
  expect(await text(/Add your jewelry first/)).toBeTruthy();
});
