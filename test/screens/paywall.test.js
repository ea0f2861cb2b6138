import { act, fireEvent, screen } from '@testing-library/react-native';

import { createLocalEntitlementService } from '../../src/billing';
import { createDevice } from '../../src/device';
import { DAY_MS } from '../../src/utilities';
import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import {
  closeScreens,
  control,
  fill,
  launchScreens,
  openApp,
  settle,
  tap,
  text,
} from '../support/screenApp';

const RING = 'Emerald ring';
const LAPSED = 'Subscribe to make changes';
const UNREACHABLE = 'The store could not be reached. Check your connection and try again.';
const TRIAL = 'Start 3-day free trial';

const configure = settings => createLocalEntitlementService(createDevice()).configure(settings);
const openWithRing = () => openApp({ records: [aPiece('ring', { name: RING })] });

test('acceptance check 10: once lapsed, "+" shows the paywall and records stay viewable', async () => {
  const relaunch = await openWithRing();
  await configure({ state: 'expired' });
  await relaunch();
  await tap('Not now');
  await text(RING);

  await tap('Add jewelry');
  await text(LAPSED);
  expect(screen.queryByText(TRIAL)).toBeNull();
  await tap('Not now', new RegExp(RING));
  await control('Mark sold');
  expect(screen.getByRole('heading', { name: RING })).toBeOnTheScreen();
});

test('a fresh install offers the trial, the plans and Restore, and charges nothing', async () => {
  launchScreens();
  await control('Monthly, $2.99');
  await text(/Nothing is charged/);
  await tap('Restore subscription');
  await text('No running subscription was found to restore.');

  await tap(TRIAL, 'More', 'Subscription');
  await text('Free trial');
  await tap('Yearly, $19.99');
  await text('Subscribed');
  expect(screen.queryByText('Monthly')).toBeNull();
});

test('a refused purchase keeps the paywall up, with a message', async () => {
  await configure({ failure: 'refused' });
  launchScreens();
  await tap('Monthly, $2.99');
  await text('The store did not accept that purchase, and nothing was charged.');
  expect(screen.queryByRole('button', { name: 'Add jewelry' })).toBeNull();
});

test('a store that cannot be reached raises no paywall, and its plans can be retried', async () => {
  await configure({ failure: 'unreachable' });
  launchScreens();
  await tap('Add jewelry');
  await text(UNREACHABLE);

  await configure({ failure: null });
  await tap('Retry');
  await control('Monthly, $2.99');
});

test('a trial that ends in mid-form keeps the draft, which is saved after subscribing', async () => {
  let shift = 0;
  launchScreens({ makeDevice: () => ({ ...createDevice(), now: () => Date.now() + shift }) });
  await tap(TRIAL, 'Add jewelry');
  await fill({ Name: 'Garnet brooch' });
  shift = 3 * DAY_MS;
  await tap('Save');
  await text(LAPSED);

  await tap('Monthly, $2.99');
  await text('Everything is unlocked');
  expect(screen.queryByText(/Start a trial or subscribe/)).toBeNull();
  expect(screen.getByDisplayValue('Garnet brooch')).toBeOnTheScreen();
  await tap('Save');
  await text('Garnet brooch');
});

test('four days past the end with no store, every page says so and offers Retry', async () => {
  const relaunch = await openWithRing();
  await configure({ expiresAt: Date.now() + DAY_MS });
  await relaunch();
  await closeScreens();
  await configure({ failure: 'unreachable' });
  launchScreens({ makeDevice: () => ({ ...createDevice(), now: () => Date.now() + 5 * DAY_MS }) });

  await tap('More', 'Subscription');
  await text('Not confirmed');
  expect(screen.queryByText('Subscribed')).toBeNull();
  await control('Retry');
  await tap('Back', 'Jewelry', 'Add jewelry');
  await text('Your subscription is not confirmed');
  await text(UNREACHABLE);

  await configure({ failure: null, delayMs: 300, expiresAt: Date.now() + 30 * DAY_MS });
  fireEvent.press(await control('Retry'));
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await text('Everything is unlocked');
  await tap('Add jewelry');
  await control('Save');
});

test('a lapse is noticed on return, and subscribing then leads Home', async () => {
  await openWithRing();
  await tap(new RegExp(RING));
  await configure({ state: 'expired' });
  act(phone.leave);
  act(phone.comeBack);
  await settle();
  await text(LAPSED);

  await tap('Monthly, $2.99');
  expect(await control('Add jewelry')).toBeOnTheScreen();
});
