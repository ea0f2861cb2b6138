// The file is what owners have on their phones. When this fails, fix the migration, not the file.
import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { JewelryActions, StartupActions } from '../../src/actions';
import { ROUTES } from '../../src/pages/routes';
import { isPurged, isWellFormed } from '../../src/records';
import {
  selectAllRecords,
  selectConflicts,
  selectCurrency,
  selectDeviceId,
  selectDraft,
  selectFileNamesInUse,
} from '../../src/selectors';
import { DAY_MS } from '../../src/utilities';
import { startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { purgeAfter } from '../support/purge';

const MADE_AT = Date.UTC(2026, 5, 1, 12);

const open = async () => {
  const device = createNodeDevice({ hasLog: true, time: MADE_AT + DAY_MS });
  const fixture = join(__dirname, '../fixtures/format-1/jewelry.sqlite');
  copyFileSync(fixture, join(device.folder, 'jewelry.db'));
  await device.installation.writeId('first-phone');
  const app = await startHeadlessApp({ device });
  await app.dispatch(StartupActions.tidyUp());
  return app;
};

test('a database of format 1 opens with every type of record', async () => {
  const { find, select } = await open();
  expect(select(selectAllRecords).every(isWellFormed)).toBe(true);
  expect(select(selectDeviceId)).toBe('first-phone');
  expect(select(selectCurrency)).toBe('EUR');
  expect(find('jewelry', 'ring')).toMatchObject({
    name: 'Émeraude 指輪 💍',
    status: 'owned',
    notes: 'Line one\n"Line two"',
    locationId: 'safe',
    purchasePrice: 240050,
    gemstones: [{ type: 'Emerald', count: 1, carat: 1.2 }],
    appraisals: [{ appraisedValue: 320000, appraisalDate: '2025-05' }],
    photos: [{ fileName: 'front.jpg' }, { fileName: 'hallmark.jpg', caption: 'Hallmark' }],
    engraving: { from: 'a newer version' },
    createdAt: MADE_AT,
    updatedAt: MADE_AT,
    updatedBy: 'first-phone',
    seen: { 'first-phone': MADE_AT },
    deleted: false,
  });
  expect(find('jewelry', 'cuff')).toMatchObject({ status: 'sold', soldAmount: 0 });
  expect(find('look', 'gala')).toMatchObject({ dateWorn: '2025-12-31', jewelryIds: ['ring'] });
  expect(find('travelItem', 'ring')).toMatchObject({ jewelryId: 'ring', packed: true });
  expect(find('wishItem', 'tiara')).toMatchObject({ name: 'Tiara', priority: 1 });
  expect(find('category', 'built-in-rings').name).toBe('Bagues');
  expect(find('location', 'safe').name).toBe('Bedroom safe');
  expect(find('collection', 'heirlooms').name).toBe('Heirlooms');
});

test('its conflict copy is there, and no photo that it names would be tidied away', async () => {
  const { select } = await open();
  expect(select(selectConflicts)).toMatchObject([
    { cell: 'photos/rival.jpg', record: { id: 'cuff' } },
  ]);
  expect([...select(selectFileNamesInUse)].sort()).toEqual(
    ['binned', 'draft', 'front', 'hallmark', 'look', 'rival', 'wish'].map(name => `${name}.jpg`)
  );
});

test('what was deleted stays deleted, and keeps its content for 30 days', async () => {
  const app = await open();
  const { find } = app;
  await purgeAfter(app, 29);
  expect(find('jewelry', 'binned')).toMatchObject({ deleted: true, name: 'binned' });
  expect(find('category', 'built-in-anklets').deleted).toBe(true);
  expect(isPurged(find('jewelry', 'purged'))).toBe(true);
  await purgeAfter(app, 1);
  expect(isPurged(find('jewelry', 'binned'))).toBe(true);
});

test('its unsaved form can be resumed and saved', async () => {
  const app = await open();
  const { route, ...form } = app.select(selectDraft);
  expect(route.name).toBe(ROUTES.pieceForm);
  await app.dispatch(JewelryActions.save(form));
  const { find, select } = await app.relaunch();
  expect(find('jewelry', 'locket')).toMatchObject({ name: 'Unsaved locket', purchasePrice: 1250 });
  expect(select(selectDraft)).toBeUndefined();
});
