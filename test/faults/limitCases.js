import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BackupActions,
  CsvActions,
  InsuranceReportActions,
  JewelryActions,
} from '../../src/actions';
import { selectPieces } from '../../src/selectors';
import { createZipWriter } from '../../src/transfer/backup/zipWriter';
import { sha256 } from '../support/backups';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice, pickedFile } from '../support/nodeDevice';
import { formOver } from '../support/records';

const MB = 1e6;
const numbered = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const pieceCount = app => `${app.select(selectPieces).length} pieces`;

// Each case lays out its input, and gives the work to be timed, which gives its outcome as text.

const typed = values => app => async () => {
  const form = formOver({ type: 'jewelry', id: 'new' }, { name: 'Ring', ...values() });
  const { problems } = await app.dispatch(JewelryActions.save(form));
  return problems ? Object.values(problems)[0].problem : pieceCount(app);
};

const sheet = contentOf => app => {
  const nextPick = join(app.device.folder, 'sheet.csv');
  writeFileSync(nextPick, contentOf());
  Object.assign(app.device, { nextPick });
  return async () => {
    const picked = await app.dispatch(CsvActions.pickSheet());
    await app.dispatch(CsvActions.importPlan(await app.dispatch(CsvActions.previewSheet(picked))));
    return pieceCount(app);
  };
};

const filledWith = (unit, bytes = 45 * MB) =>
  sheet(() => Buffer.concat([Buffer.from('Name,Notes\n'), Buffer.alloc(bytes - 11, unit)]));
const LONG_ROW = `Ring,${'a'.repeat(2042)}\n`;
const rowsOf = (count, row) => sheet(() => `Name,Notes\n${row.repeat(count)}`);

const restoreOnNewPhone = async (app, paths) => {
  const device = createNodeDevice({ folder: join(app.device.folder, 'new') });
  const fresh = await startHeadlessApp({ device });
  for (const path of paths) {
    const { backup } = await fresh.dispatch(BackupActions.inspect(pickedFile(path)));
    await fresh.dispatch(BackupActions.restore(backup));
  }
  const reopened = await fresh.relaunch();
  return `${pieceCount(reopened)}, ${(await device.photos.list()).length} photos`;
};

/** Gives the app `photos` photos, five to a piece, all read from one buffer. */
const withPhotos = (app, photos, bytes) => {
  const jpeg = new Uint8Array(bytes);
  Object.assign(app.device.photos, { readBytes: async () => jpeg, scaledJpeg: async () => 'AAAA' });
  const pieces = numbered(Math.ceil(photos / 5), at =>
    aPiece(`p${at}`, {
      photos: numbered(Math.min(5, photos - at * 5), of => ({ fileName: `${at}-${of}.jpg` })),
    })
  );
  return app.put(...pieces);
};

const withNotes = (app, count, length) => {
  const notes = 'a'.repeat(length);
  return app.put(...numbered(count, at => aPiece(`p${at}`, { notes })));
};

const roundTrip = fill => async app => {
  await fill(app);
  return async () => {
    const { parts, missingFiles } = await app.dispatch(BackupActions.backUp());
    const paths = app.device.saved.map(({ path }) => path);
    return `${parts} parts, ${missingFiles} left out, ${await restoreOnNewPhone(app, paths)}`;
  };
};

/** A backup that this app would not write, with `count` entries of `bytes` each. */
const oversized = (pathOf, count, bytes) => async app => {
  const file = await app.device.files.create('oversized.zip');
  const zip = createZipWriter(file, 0);
  const content = new Uint8Array(bytes);
  const hash = sha256(content);
  const files = Object.fromEntries(numbered(count, at => [pathOf(at), hash]));
  for (const path of Object.keys(files)) await zip.add(path, content);
  const manifest = { format: 'jewelry-inventory-backup', version: 1, madeAt: 0, part: 1, files };
  await zip.add('backup.json', Buffer.from(JSON.stringify(manifest)));
  await zip.finish();
  await file.share();
  return () => restoreOnNewPhone(app, [app.device.shared[0].path]);
};

const report = fill => async app => {
  await fill(app);
  return async () => {
    await app.dispatch(InsuranceReportActions.make({ output: 'download' }));
    return app.device.shared[0].mimeType;
  };
};

/** `[name, outcome, layOut]`. A refusal's outcome is its problem or its key. */
// prettier-ignore
export const LIMIT_CASES = [
  ['name of 80 characters', '1 pieces', typed(() => ({ name: '👩‍👩‍👧'.repeat(80) }))],
  ['name of 81 characters', 'tooLong', typed(() => ({ name: '👩‍👩‍👧'.repeat(81) }))],
  ['notes of 50,000 characters', '1 pieces', typed(() => ({ notes: 'é'.repeat(50000) }))],
  ['notes of 50,001 characters', 'tooLong', typed(() => ({ notes: 'é'.repeat(50001) }))],
  ['notes of 5 MB', 'tooLong', typed(() => ({ notes: 'é \n'.repeat(1.25 * MB) }))],
  ['price of 999,999,999.99', '1 pieces', typed(() => ({ purchasePrice: '999,999,999.99' }))],
  ['price of 1,000,000,000', 'tooLarge', typed(() => ({ purchasePrice: '1,000,000,000' }))],

  ['sheet of 50 MB', '25600 pieces', filledWith(LONG_ROW, 50 * 2 ** 20)],
  ['sheet of 50 MB and a byte', 'csv:refusals.tooLarge', filledWith(LONG_ROW, 50 * 2 ** 20 + 1)],
  ['sheet of 50,000 rows', '50000 pieces', rowsOf(50000, 'Ring,Gold\n')],
  ['sheet of 50,001 rows', 'csv:refusals.tooManyRows', rowsOf(50001, 'Ring,Gold\n')],
  ['sheet of 200 columns', '1000 pieces', rowsOf(1000, `Ring${',a'.repeat(199)}\n`)],
  ['sheet of 201 columns', 'csv:refusals.tooManyColumns', rowsOf(1000, `Ring${',a'.repeat(200)}\n`)],
  ['row of 2,000,000 characters', '2 pieces', rowsOf(2, `Ring,${'a'.repeat(2 * MB - 6)}\n`)],
  ['row of 2,000,001 characters', 'csv:refusals.rowTooLong', rowsOf(2, `Ring,${'a'.repeat(2 * MB - 5)}\n`)],
  ['sheet of 45 MB of commas', 'csv:refusals.tooManyColumns', filledWith(',')],
  ['sheet of 45 MB of stray quotes', 'csv:refusals.strayQuote', filledWith('"a')],
  ['sheet of 45 MB of carriage returns', 'csv:refusals.tooManyRows', filledWith('\r')],
  ['sheet of 45 MB of empty rows', 'csv:refusals.tooManyRows', filledWith(`${','.repeat(30)}\n`)],
  ['sheet of 45 MB of short rows', 'csv:refusals.tooManyRows', filledWith('a\n')],

  ['backup with a photo of 32 MB', '1 parts, 0 left out, 1 pieces, 1 photos', roundTrip(app => withPhotos(app, 1, 32 * MB))],
  ['backup with a photo of 32 MB and a byte', '1 parts, 1 left out, 1 pieces, 0 photos', roundTrip(app => withPhotos(app, 1, 32 * MB + 1))],
  ['backup of 59,900 photos', '1 parts, 0 left out, 11980 pieces, 59900 photos', roundTrip(app => withPhotos(app, 59900, 10))],
  ['backup of 60,001 photos', '2 parts, 0 left out, 12001 pieces, 60001 photos', roundTrip(app => withPhotos(app, 60001, 10))],
  ['backup of 1,995 MB', '1 parts, 0 left out, 80 pieces, 399 photos', roundTrip(app => withPhotos(app, 399, 5 * MB))],
  ['backup of 2,005 MB', '2 parts, 0 left out, 81 pieces, 401 photos', roundTrip(app => withPhotos(app, 401, 5 * MB))],
  ['backup of 199 MB of records', '1 parts, 0 left out, 3960 pieces, 0 photos', roundTrip(app => withNotes(app, 3960, 50000))],
  ['backup of 201 MB of records', 'backup:tooMuchText', roundTrip(app => withNotes(app, 4000, 50000))],
  ['restore of an entry of 32 MB and a byte', 'backup:refused.tooLarge', oversized(at => `photos/${at}.jpg`, 1, 32 * MB + 1)],
  ['restore of 201 MB of records', 'backup:refused.tooLarge', oversized(at => `records/jewelry-${at}.json`, 67, 3 * MB)],
  ['restore of 2,005 MB', 'backup:refused.tooLarge', oversized(at => `photos/${at}.jpg`, 401, 5 * MB)],

  ['report of 1,000 pieces', 'text/html', report(app => withNotes(app, 1000, 100))],
  ['report of 1,001 pieces', 'insurance:refused.pieces', report(app => withNotes(app, 1001, 100))],
  ['report of 4,000 photos', 'text/html', report(app => withPhotos(app, 4000, 10))],
  ['report of 4,001 photos', 'insurance:refused.photos', report(app => withPhotos(app, 4001, 10))],
];
