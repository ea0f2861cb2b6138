/** @alsoOnAndroid */
import { screen, waitFor } from '@testing-library/react-native';

import { strToU8 } from 'fflate';

import { createPhotos } from '../../src/device/photos';
import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { installPdfMaker } from '../support/pdfMaker';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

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
  await text('1 photo or paper is not on this device, so it was left out.');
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

testOnIosOnly('with no pieces, says what to do first', async () => {
  await openReport([]);
  expect(await text(/Add your jewelry first/)).toBeTruthy();
});

test('a lost piece leads to its claim, which names the owner and shares its PDFs', async () => {
  installPdfMaker();
  const lost = (id, lostReference, more) => aPiece(id, { status: 'lost', lostReference, ...more });
  const papers = [{ id: 'p', fileName: 'gia.pdf', title: 'GIA certificate' }];
  await openApp({
    records: [lost('Ring', 'CL 77', { papers }), lost('Cuff', 'cl-77'), lost('Pin', 'CL 78')],
    today: '2026-03-14',
  });
  await createPhotos().writeBytes('gia.pdf', strToU8('%PDF-gia'));
  await tap(/no longer have/, /^Ring/, 'Make a claim report');
  await fill({ 'Your name': 'Ann Lee', 'Policy number': 'HO-42' });
  await tap('Share or print PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  const [report, certificate] = phone.shared[0].files;
  expect(report.name).toBe('claim-report-2026-03-14.pdf');
  expect(report.text).toMatch(/claim report.*Ann Lee.*Policy HO-42.*Cuff.*Ring/s);
  expect(report.text).not.toContain('Pin');
  expect(certificate).toMatchObject({ name: 'piece-2-gia-certificate-1.pdf', text: '%PDF-gia' });

  await tap('Back', 'Make a claim report');
  expect(await screen.findByDisplayValue('HO-42')).toBeTruthy();
});

testOnIosOnly(
  'a minimum value says what it leaves out, and one that cannot be read makes no report',
  async () => {
    await openReport(RECORDS);
    await fill({ 'Minimum value': '1,000' });
    await text('Leaves out 1 piece that is worth less or has no value');
    await fill({ 'Minimum value': '€5' });
    await text('Enter what that was in USD');
    expect(await control('Share or print PDF')).toBeDisabled();
  }
);
