import { aPiece } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { configureEntitlement } from '../../test/support/subscribe';
import { startWatchedApp } from '../../test/support/watchedApp';
import { createLocalEntitlementService } from '../billing';
import { selectEntitlement, selectIsPaywallUp, selectPieces } from '../selectors';
import { DAY_MS } from '../utilities';
import { EntitlementActions, LockActions, SecurityActions } from '.';

const { askToEdit, check, dismissPaywall, listPlans, purchase, restore, startTrial } =
  EntitlementActions;
const READ_ONLY = { key: 'common:readOnly' };

const startOnTrial = async () => {
  const app = await startWatchedApp();
  await app.dispatch(startTrial());
  await app.put(aPiece('ring'));
  return app;
};

/** The local service, but each check waits until the test lets it through. */
const slowServiceOn = device => {
  const service = createLocalEntitlementService(device);
  const held = [];
  const getEntitlement = async () => {
    const answer = await service.getEntitlement();
    await new Promise(resolve => {
      held.push(resolve);
    });
    return answer;
  };
  return { ...service, getEntitlement, letThrough: () => held.forEach(resolve => resolve()) };
};

test('a fresh install shows the paywall, and can be dismissed but not edited', async () => {
  const app = await startWatchedApp();
  expect(app.select(selectEntitlement).state).toBe('none');
  expect(app.select(selectIsPaywallUp)).toBe(true);

  app.dispatch(dismissPaywall());
  await app.stayAway(1000);
  expect(app.select(selectIsPaywallUp)).toBe(false);

  await expect(app.put(aPiece('ring'))).rejects.toMatchObject(READ_ONLY);
  expect(app.select(selectPieces)).toEqual([]);
  expect(app.select(selectIsPaywallUp)).toBe(true);
});

test('the trial lasts 72 hours, and its end stops edits while the app is open', async () => {
  const app = await startOnTrial();
  expect(app.select(selectIsPaywallUp)).toBe(false);

  app.pass(3 * DAY_MS - 1);
  expect(app.dispatch(askToEdit())).toBe(true);
  app.pass(1);
  expect(app.dispatch(askToEdit())).toBe(false);
  expect(app.select(selectIsPaywallUp)).toBe(true);
});

test.each([
  ['create', aPiece('brooch')],
  ['edit', aPiece('ring', { name: 'Renamed' })],
  ['delete', aPiece('ring', { deleted: true })],
])('an answer of "expired" blocks a %s at once, with no grace', async (_, record) => {
  const app = await startOnTrial();
  await configureEntitlement(app.store, { state: 'expired' });
  await app.stayAway(1000);

  expect(app.select(selectIsPaywallUp)).toBe(true);
  await expect(app.put(record)).rejects.toMatchObject(READ_ONLY);
  expect(app.select(selectPieces).map(piece => piece.name)).toEqual(['ring']);
});

test('the trial is given once, whatever becomes of the clock or the collection', async () => {
  let app = await startOnTrial();
  await app.stayAway(3 * DAY_MS);
  app.device.time -= 3 * DAY_MS;
  await app.dispatch(LockActions.reset({ confirmation: 'RESET' }));
  app = await app.relaunch();

  expect(app.select(selectEntitlement).state).toBe('expired');
  await expect(app.dispatch(startTrial())).rejects.toMatchObject({ key: 'entitlement:trialUsed' });
});

test('a clock a year ahead for one launch does not end the trial for good', async () => {
  let app = await startOnTrial();
  app.device.time += 365 * DAY_MS;
  app = await app.relaunch();
  expect(app.select(selectEntitlement).state).toBe('expired');

  app.device.time -= 365 * DAY_MS;
  app = await app.relaunch();
  expect([app.select(selectEntitlement).state, app.dispatch(askToEdit())]).toEqual(['trial', true]);
});

test.each([365, -365])(
  'a clock wrong by %i days for one launch ends no subscription',
  async days => {
    let app = await startWatchedApp();
    await app.dispatch(purchase('monthly'));
    app.device.time += days * DAY_MS;
    app = await app.relaunch();
    expect(app.dispatch(askToEdit())).toBe(days < 0);

    app.device.time -= days * DAY_MS;
    app = await app.relaunch();
    expect(app.select(selectEntitlement).state).toBe('active');
    expect(app.dispatch(askToEdit())).toBe(true);
  }
);

test('offline, the cache is trusted until 3 days after its end, with no paywall', async () => {
  let app = await startOnTrial();
  await configureEntitlement(app.store, { failure: 'unreachable' });
  app.pass(6 * DAY_MS - 1);
  app = await app.relaunch();
  expect(app.select(selectIsPaywallUp)).toBe(false);
  await app.put(aPiece('brooch'));

  app.pass(1);
  await expect(app.put(aPiece('cuff'))).rejects.toMatchObject(READ_ONLY);
});

test('a paywall raised at the very end goes again when the store cannot be reached', async () => {
  const app = await startOnTrial();
  await configureEntitlement(app.store, { failure: 'unreachable' });
  app.pass(3 * DAY_MS);
  app.dispatch(askToEdit());
  await app.dispatch(check());

  expect(app.select(selectIsPaywallUp)).toBe(false);
  expect(app.dispatch(askToEdit())).toBe(true);
});

test('a slow check holds up neither the launch nor edits, until it answers', async () => {
  let app = await startOnTrial();
  const entitlementService = slowServiceOn(app.device);
  app.pass(4 * DAY_MS);
  app = await app.relaunch({ entitlementService });
  expect(app.select(selectIsPaywallUp)).toBe(false);
  await app.put(aPiece('brooch'));

  entitlementService.letThrough();
  await app.settle();
  expect(app.select(selectIsPaywallUp)).toBe(true);
  await expect(app.put(aPiece('cuff'))).rejects.toMatchObject(READ_ONLY);
});

test('a late answer does not undo a purchase made meanwhile', async () => {
  const device = createNodeDevice();
  const entitlementService = slowServiceOn(device);
  const app = await startWatchedApp({ device, services: { entitlementService } });
  await app.dispatch(purchase('monthly'));
  entitlementService.letThrough();
  await app.settle();

  expect(app.select(selectEntitlement).state).toBe('active');
  expect(app.select(selectIsPaywallUp)).toBe(false);
});

test('the local service answers after the delay that is set', async () => {
  const app = await startOnTrial();
  await configureEntitlement(app.store, { state: 'expired', delayMs: 5000 });
  jest.useFakeTimers();
  app.dispatch(check());
  await jest.advanceTimersByTimeAsync(4999);
  const stateBefore = app.select(selectEntitlement).state;
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();

  expect([stateBefore, app.select(selectEntitlement).state]).toEqual(['trial', 'expired']);
});

test.each([
  ['monthly', 31],
  ['yearly', 365],
])('the %s plan runs for %i days from 1 March', async (planId, days) => {
  const app = await startWatchedApp();
  expect((await app.dispatch(listPlans())).map(plan => plan.id)).toContain(planId);
  await app.dispatch(purchase(planId));

  const { state, expiresAt, checkedAt } = app.select(selectEntitlement);
  expect([state, Math.round((expiresAt - checkedAt) / DAY_MS)]).toEqual(['active', days]);
});

test.each(['refused', 'unreachable'])('a purchase that is %s keeps the paywall', async failure => {
  const app = await startWatchedApp();
  await configureEntitlement(app.store, { failure });

  await expect(app.dispatch(purchase('yearly'))).rejects.toMatchObject({
    key: `entitlement:${failure}`,
  });
  expect(app.select(selectIsPaywallUp)).toBe(true);
  expect(app.dispatch(askToEdit())).toBe(false);
});

test('Restore finds a running subscription, and says so when there is none', async () => {
  const app = await startWatchedApp();
  await expect(app.dispatch(restore())).rejects.toMatchObject({
    key: 'entitlement:nothingToRestore',
  });

  await configureEntitlement(app.store, { state: 'active', expiresAt: app.device.time + DAY_MS });
  await app.dispatch(restore());
  expect(app.select(selectIsPaywallUp)).toBe(false);
  expect(app.dispatch(askToEdit())).toBe(true);
});

test('the password can be set without a subscription', async () => {
  const app = await startWatchedApp();
  const form = { password: 'abcd12', repeat: 'abcd12' };
  expect(await app.dispatch(SecurityActions.savePassword(form))).toBeNull();
});
