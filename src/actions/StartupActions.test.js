import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { STAMP_KEYS } from '../records';
import { selectCurrencySetting, selectDeletedPieces, selectDeviceId } from '../selectors';
import { DAY_MS } from '../utilities';
import { DraftActions, JewelryActions, StartupActions } from '.';
import { storeBatch } from './commitEdits';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
  app.device.time = Date.UTC(2027, 0, 6);
});
afterEach(() => app.close());

const withPhotos = (...names) => ({ photos: names.map(name => ({ fileName: `${name}.jpg` })) });
const tidyAfter = async days => {
  app.device.time += days * DAY_MS;
  await app.dispatch(StartupActions.tidyUp());
  return (await app.device.photos.list()).sort();
};

test('defaults are stamped 0, and the currency only until the first amount', async () => {
  expect(app.find('category', 'built-in-rings')).toMatchObject({ name: 'Rings', updatedAt: 0 });
  await app.put(aPiece('A'));
  expect(app.select(selectCurrencySetting).updatedAt).toBe(0);
  await app.put(aPiece('B', { purchasePrice: 25000 }));

  app.device.locale = { ...app.device.locale, currency: 'EUR' };
  app = await app.relaunch();
  expect(app.select(selectCurrencySetting)).toMatchObject({
    currency: 'USD',
    updatedAt: app.device.time,
  });
});

test('a stamp moves forward even when the clock goes back', async () => {
  await app.put(aPiece('A'));
  const first = app.device.time;
  app.device.time -= 365 * DAY_MS;
  await app.put(aPiece('A', { notes: 'Later' }));
  const deviceId = app.select(selectDeviceId);
  expect(app.find('jewelry', 'A')).toMatchObject({
    createdAt: first,
    updatedAt: first + 1,
    updatedBy: deviceId,
    seen: { [deviceId]: first + 1 },
  });
});

test('the device id survives a relaunch, but not a restore from a phone backup', async () => {
  const id = app.select(selectDeviceId);
  app = await app.relaunch();
  expect(app.select(selectDeviceId)).toBe(id);
  await app.device.installation.writeId(null);
  app = await app.relaunch();
  expect(app.select(selectDeviceId)).not.toBe(id);
});

test('after 30 days a tombstone loses its content, and a photo goes once nothing names it', async () => {
  for (const name of ['own', 'shared', 'conflict', 'draft', 'stray']) {
    await app.device.photos.writeBytes(`${name}.jpg`, new Uint8Array(1));
  }
  await app.put(aPiece('A', withPhotos('own', 'shared')), aPiece('B', withPhotos('shared')));
  await app.dispatch(
    storeBatch(() => ({
      keptConflicts: [{ id: 'c', record: aPiece('B', withPhotos('conflict')) }],
    }))
  );
  await app.dispatch(DraftActions.keep({ values: withPhotos('draft') }));
  await app.dispatch(JewelryActions.remove(['A']));
  const { updatedAt } = app.find('jewelry', 'A');

  expect(await tidyAfter(29)).toEqual(['conflict.jpg', 'draft.jpg', 'own.jpg', 'shared.jpg']);
  expect(app.select(selectDeletedPieces)).toHaveLength(1);
  expect(await tidyAfter(1)).toEqual(['conflict.jpg', 'draft.jpg', 'shared.jpg']);
  expect(app.select(selectDeletedPieces)).toEqual([]);
  expect(Object.keys(app.find('jewelry', 'A'))).toEqual(STAMP_KEYS);
  expect(app.find('jewelry', 'A')).toMatchObject({ deleted: true, updatedAt });
});
