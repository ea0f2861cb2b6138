/** @alsoOnAndroid */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { closeScreens, control, openApp, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

const BACKUP = readFileSync(join(__dirname, '../fixtures/format-1/backup.zip'));

const tapInMore = async name => {
  await tap('More');
  await tap(name);
};

const choose = async bytes => {
  phone.nextDocument('backup.zip', bytes);
  await tapInMore('Restore backup');
};

const storedPhotos = () => phone.files().filter(path => path.startsWith('documents/photos'));

test('a backup counts once it is written, and restores on a new phone', async () => {
  await openApp({ records: [aPiece('ring', { name: 'Halo ring' })], today: '2026-03-14' });
  phone.nextSave('cancelled');
  await tapInMore('Back up');
  await text('The backup was not saved.');
  await text(/^No backup made on this device yet\. The file is not encrypted/);
  await tap('Back up');
  await text(/^Last backup: Mar 14, 2026.* not encrypted/);
  const { bytes } = phone.saved.at(-1);

  await closeScreens();
  phone.reset();
  await openApp();
  await choose(bytes);
  await text(/^Backup made Mar 14, 2026/);
  await tap('Restore');
  await text('Backup restored.');
  await tap('Jewelry');
  await text('Halo ring');
  expect(phone.files()).toEqual([]);
});

testOnIosOnly(
  'names what it would bring back, and asks which currency is the collection’s',
  async () => {
    await openApp({
      records: [
        aPiece('ring', { name: 'Old ring', deleted: true }),
        aPiece('pin', { name: 'Jade pin', purchasePrice: 8000 }),
        { type: 'location', id: 'safe', name: 'Bedroom safe', deleted: true },
      ],
      today: '2026-04-01',
    });
    await choose(BACKUP);
    expect(await control('Bring back 1 piece')).not.toBeChecked();
    await text('Old ring');
    await text(/amounts are in EUR, and those here are in USD/);
    await tap('Bring back 1 piece', 'Restore', /^USD/, /^Yes, keep/);
    await text('Backup restored.');
    await tap('Jewelry');
    await text('Old ring');
    await tap('Sort', 'Price');
    await text('$80');
  }
);

testOnIosOnly(
  'Recently deleted brings back a look, and erases a wish only after asking',
  async () => {
    await openApp({
      records: [
        { type: 'look', id: 'gala', name: 'Gala', dateWorn: '2025-12-31', deleted: true },
        { type: 'wishItem', id: 'tiara', name: 'Tiara', priority: 1, deleted: true },
      ],
    });
    await tapInMore(/^Recently deleted 2/);
    await tap('Erase Tiara now', 'Cancel');
    await text(/^Wish, deleted/);
    await tap('Erase Tiara now', 'Erase now', 'Restore');
    await text('Restored “Gala”');
    await text('Nothing deleted');
  }
);

test('a failed write is told and leaves no photo, and trying again works', async () => {
  await openApp();
  await choose(BACKUP);
  await control('Restore');
  phone.failNextWrite('database');
  await tap('Restore');
  await text(/There is no room left/);
  expect(storedPhotos()).toEqual([]);
  await tap('Restore');
  await text('Backup restored.');
  expect(storedPhotos()).toHaveLength(6);
});

test('a foreign file is refused with the reason, and its copy is removed', async () => {
  await openApp();
  await choose('Name,Price');
  await text(/This file is not a Jewelry Inventory backup/);
  expect(screen.queryByRole('button', { name: 'Restore' })).toBeNull();
  await tap('Back');
  await waitFor(() => expect(phone.files()).toEqual([]));
});

testOnIosOnly('after an import on a new phone, asks once which side is newer', async () => {
  const id = '0f8fad5b-d9cb-469f-a165-70867728950e';
  await openApp({ records: [aPiece(id, { name: 'Halo ring', notes: 'Old note' })] });
  await tapInMore('Back up');
  await text('Backup made.');
  const { bytes } = phone.saved.at(-1);

  await closeScreens();
  phone.reset();
  await openApp();
  phone.nextDocument('jewelry.csv', `ID,Name,Notes\n${id},Halo ring,New note`);
  await tap('Import CSV or Excel', 'Import 1 piece');
  await text(/^Imported 1 piece/);
  await choose(bytes);
  await text('Spreadsheet: New note');
  await text('Backup: Old note');
  await tap('Restore');
  await text('Choose one, then tap Restore.');
  await tap('Spreadsheet', 'Restore', 'Jewelry', /^Halo ring/);
  await text('New note');
});

test('Erase now also removes the copy of a file that was handed over', async () => {
  await openApp({
    records: [aPiece('ring', { name: 'Ring' }), aPiece('pin', { name: 'Pin', deleted: true })],
  });
  await tapInMore('Export CSV');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(phone.files()).toHaveLength(1);
  await tap(/^Recently deleted/, 'Erase Pin now', 'Erase now');
  await waitFor(() => expect(phone.files()).toEqual([]));
});
