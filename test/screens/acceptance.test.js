import { screen } from '@testing-library/react-native';

import { aPiece } from '../support/headlessApp';
import { control, fill, openApp, statistics, tap, text } from '../support/screenApp';

// Checks 7, 8 and 10 stand with the lock's and the paywall's tests, 9 with CSV's, 11 with the
// photos' and 12 with sync's.

test('acceptance check 1: a fresh install is empty, and its statistics are all zero', async () => {
  await openApp();
  expect(await text('No jewelry yet — add your first piece.')).toBeOnTheScreen();
  expect(await statistics()).toEqual({
    'Items owned': '0',
    'Money spent': '$0',
    'Appraised value': '$0',
    'Items sold': '0',
    'Money received': '$0',
    Looks: '0',
    'Travel list': '0',
    'Wish list': '0',
  });
});

test('acceptance check 2: a new ring is listed, and reported under its store', async () => {
  const relaunch = await openApp({ today: '2027-06-15' });
  await tap('Add jewelry', 'Purchase', 'Add gemstone');
  await fill({ Name: 'Ring', Price: '250', Store: 'Mall Shop', 'Purchase date': '2027-03-14' });
  await fill({ Stone: 'Diamond', Count: '2', 'Total carat': '0.5' });
  await tap('Add gemstone');
  await fill({ Stone: 'Ruby' });
  await tap('Save');

  await relaunch();
  await tap(/^Ring/);
  expect(await text('Diamond × 2')).toBeOnTheScreen();
  expect(await text('Ruby × 1')).toBeOnTheScreen();
  await tap('Back', 'Reports');
  expect(await control(/Mall Shop.*\$250/)).toBeOnTheScreen();
});

test('acceptance check 3: two months make two groups', async () => {
  await openApp({
    records: [
      aPiece('Ring', { purchasePrice: 25000, purchaseDate: '2025-03-14' }),
      aPiece('Cuff', { purchasePrice: 8050, purchaseDate: '2025-04-02' }),
    ],
  });
  await tap('Reports', 'Month');
  expect(await control(/April 2025.*\$80\.50/)).toBeOnTheScreen();
  await tap(/March 2025.*\$250/);
  expect(await control(/^Ring/)).toBeOnTheScreen();
  expect(screen.queryByText('Cuff')).toBeNull();
});

test('acceptance check 4: a sold piece leaves the travel list and is counted', async () => {
  await openApp({ records: [aPiece('Ring')] });
  await tap(/^Ring/, 'Add to travel list', 'Mark sold');
  await fill({ 'Sale price, before fees': '100', Buyer: 'Dealer' });
  await tap('Save');
  expect(await text('Cost unknown')).toBeOnTheScreen();

  await tap('Back', 'Lists');
  expect(await text('Nothing to pack yet')).toBeOnTheScreen();
  await tap('Reports', 'Sold');
  expect(await control(/Ring.*Dealer.*\$100/)).toBeOnTheScreen();
  expect(await statistics()).toMatchObject({ 'Items sold': '1', 'Money received': '$100' });
});

test('acceptance check 5: a gift appears with its giver', async () => {
  await openApp({ records: [aPiece('Pearls', { giftFrom: 'Grandmother' }), aPiece('Cuff')] });
  await tap('Reports', 'Gifts');
  expect(await control(/Grandmother.*1 gift/)).toBeOnTheScreen();
  expect(await control(/^Pearls/)).toBeOnTheScreen();
  expect(screen.queryByText('Cuff')).toBeNull();
});

test('acceptance check 6: a wish becomes a piece only when that piece is saved', async () => {
  await openApp();
  await tap('Lists', 'Wish list', 'Add wish');
  await fill({ Name: 'Opal pin', Price: '80', Store: 'Fair', Designer: 'Ash', Notes: 'Private' });
  await tap('Save', 'Bought', 'Back');
  expect(await statistics()).toMatchObject({ 'Wish list': '1', 'Items owned': '0' });

  await tap('Lists', 'Bought');
  ['Opal pin', '80', 'Fair', 'Ash', 'Private'].forEach(value =>
    expect(screen.getByDisplayValue(value)).toBeOnTheScreen()
  );
  await tap('Save');
  expect(await statistics()).toMatchObject({ 'Wish list': '0', 'Money spent': '$80' });
});
