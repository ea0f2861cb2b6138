// Each reader's own fuzz test stands beside it. These two go through the whole action.
import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';

import { i18n } from '../../src/localization';
import { FIELDS_BY_TYPE, isWellFormed, STAMP_KEYS } from '../../src/records';
import { selectAllRecords } from '../../src/selectors';
import { UserError } from '../../src/utilities';
import { backUp, fillCollection, reissued, restore } from '../support/backups';
import { startHeadlessApp } from '../support/headlessApp';
import { startSheetApp } from '../support/spreadsheets';

const SEEDED = { seed: 8, numRuns: 150 };

/** The action stores only sound records, or is refused with a sentence and stores nothing. */
const outcomeOf = async (app, action) => {
  const before = app.select(selectAllRecords);
  try {
    await action();
  } catch (error) {
    if (!(error instanceof UserError && i18n.exists(error.key))) throw error;
    expect(app.select(selectAllRecords)).toBe(before);
    return 'refused';
  }
  expect(app.select(selectAllRecords).filter(record => !isWellFormed(record))).toEqual([]);
  return 'taken';
};

test('a spreadsheet with any bytes spliced in is imported or refused', async () => {
  const app = await startSheetApp();
  const text = '\ufeffName,Price,Bought on,Stones\r\n"Émeraude",12.50,3/4/2020,Ruby×2 0.5\r\n';
  const sheet = fc.constantFrom(Buffer.from(text), Buffer.from(text, 'utf16le'));
  const added = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.string({ unit: 'binary', maxLength: 4 }).map(noise => strToU8(noise))
  );
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(sheet, fc.nat(130), fc.nat(8), added, async (bytes, at, cut, noise) => {
      const spliced = Buffer.concat([bytes.subarray(0, at), noise, bytes.subarray(at + cut)]);
      outcomes.add(await outcomeOf(app, () => app.importSheet(spliced)));
    }),
    SEEDED
  );
  expect(outcomes.size).toBe(2);
});

test('a backup with right checksums and any value in a record is restored or refused', async () => {
  const app = await startHeadlessApp();
  await fillCollection(app);
  const bytes = await backUp(app);
  const places = Object.entries(FIELDS_BY_TYPE).flatMap(([type, fields]) =>
    [...STAMP_KEYS, 'photos', ...fields.map(({ key }) => key)].map(key => [type, key])
  );
  const outcomes = new Set();
  let turn = 0;
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...places), fc.jsonValue(), async ([type, key], value) => {
      turn += 1;
      const bent = reissued(bytes, files => {
        const path = `records/${type}-0001.json`;
        const [first] = JSON.parse(strFromU8(files[path]));
        // A later stamp, so that the record is merged and not passed over.
        const record = { ...first, updatedAt: Date.now() + turn * 1000, [key]: value };
        Object.assign(files, { [path]: strToU8(JSON.stringify([record])) });
      });
      outcomes.add(await outcomeOf(app, () => restore(app, bent)));
    }),
    { ...SEEDED, numRuns: 100 }
  );
  expect(outcomes.size).toBe(2);
});
