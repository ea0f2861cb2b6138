import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { selectCurrencySetting, selectDeviceId } from '../selectors';
import { DAY_MS } from '../utilities';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
  app.device.time = Date.UTC(2027, 0, 6);
});
afterEach(() => app.close());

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
