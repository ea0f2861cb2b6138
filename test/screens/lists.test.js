import { act, screen } from '@testing-library/react-native';

import { createLocalEntitlementService } from '../../src/billing';
import { createDevice } from '../../src/device';
import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';

const LINK = `https://shop.example/${'moonstone-'.repeat(40)}`;
const NOTES = 'Ask about the clasp.\nAnd the box.\nAnd the papers.';

const lapse = () => createLocalEntitlementService(createDevice()).configure({ state: 'expired' });
const leaveAndReturn = async (whileAway = () => {}) => {
  act(phone.leave);
  await whileAway();
  act(phone.comeBack);
  await settle();
};

test('typed text survives the lock, and a picker’s ticks also the paywall and a restart, and Back asks', async () => {
  let uptime = 0;
  const relaunch = await openApp({
    records: [aPiece('ring', { name: 'Ring' }), aPiece('cuff', { name: 'Cuff' })],
    services: { uptime: () => uptime },
  });
  const unlock = async () => {
    await fill({ Password: 'abcd12' });
    await tap('Unlock');
  };
  const lockAndUnlock = async () => {
    await leaveAndReturn(() => {
      uptime += 90000;
    });
    await unlock();
  };
  await tap('More', 'Security', 'Set password');
  await fill({ 'New password': 'abcd12', 'Repeat new password': 'abcd12' });
  await tap('Save');
  await control('Change password');
  await tap('Back', 'Locations', 'Add location');
  await fill({ Name: 'Attic' });
  await lockAndUnlock();
  await control('Cancel');
  expect(screen.getByDisplayValue('Attic')).toBeOnTheScreen();

  await tap('Cancel', 'Back', 'Lists', 'Add pieces', /^Ring/);
  await lockAndUnlock();
  await control('Add 1 piece');

  await leaveAndReturn(lapse);
  await tap('Monthly, $2.99', 'Back');
  await text('Discard your changes?');
  await tap('Keep editing');
  await settle(450);

  await relaunch();
  await unlock();
  expect(await control(/^Ring/)).toBeChecked();
  await tap('Add 1 piece', 'Open Ring');
  expect(screen.getByRole('heading', { name: 'Ring' })).toBeOnTheScreen();

  await relaunch();
  await unlock();
  await control('Add jewelry');
});

test('after a lapse both lists can still be read, and a wish’s price can be hidden', async () => {
  const wish = {
    ...{ type: 'wishItem', id: 'pin', name: 'Moonstone pin', priority: 1, linkText: LINK },
    ...{ notes: NOTES, priceForeign: { currency: 'EUR', amount: 240000 } },
    photos: [{ id: 'photo', fileName: 'pin.jpg' }],
  };
  const stays = [{ id: 'loan', reason: 'lent', withWhom: 'Sister' }];
  const toPack = { type: 'travelItem', id: 'Ring', jewelryId: 'Ring', packed: false, addedAt: 1 };
  await openApp({ records: [wish, aPiece('Ring', { stays }), toPack] });
  await leaveAndReturn(lapse);
  await tap('Not now', 'Lists');
  expect(await control(/Ring Sister Lent/)).toBeOnTheScreen();
  await tap('Wish list', /^Moonstone pin €2,400 High/);
  await text(NOTES);
  await text('€2,400');
  await control('Open link to shop.example');
  await tap('Open photo', 'Close', 'Edit');
  await text('Subscribe to make changes');

  await tap('Not now', 'Back', 'More', 'Hide amounts', 'Lists');
  await text('Moonstone pin');
  expect(screen.queryByText(/2,400/)).toBeNull();
  await tap(/^Moonstone pin/);
  await text(NOTES);
  expect(screen.queryByText(/2,400/)).toBeNull();
});
