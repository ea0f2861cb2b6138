import { screen } from '@testing-library/react-native';

import { aPiece } from '../support/headlessApp';
import { aLabel } from '../support/records';
import { control, fill, openApp, rows, statistics, tap, text } from '../support/screenApp';

const diamond = [{ id: 'stone', type: 'Diamond', count: 1 }];
const lent = dueDate => [{ id: 'stay', reason: 'lent', withWhom: 'Sister', dueDate }];
const records = [
  aLabel('location', 'Safe'),
  aLabel('location', 'Box'),
  aPiece('Ring', { locationId: 'Box', designer: 'Cartier', gemstones: diamond }),
  aPiece('Earrings', { locationId: 'Box', designer: 'cartier', purchasePrice: 90000 }),
  aPiece('Pin', { locationId: 'Box', giftFrom: 'Aunt', purchasePrice: 0 }),
  aPiece('Chain', {
    locationId: 'Box',
    purchaseStore: 'Abroad',
    purchasePriceForeign: { currency: 'EUR', amount: 240000 },
  }),
  aPiece('Cuff', { locationId: 'Box', stays: lent('2026-12-01') }),
  aPiece('Watch', {
    locationId: 'Box',
    status: 'sold',
    purchasePrice: 65000,
    purchaseDate: '2020',
    soldDate: '2026-05-01',
    soldAmount: 90000,
    soldFees: 13500,
  }),
  aPiece('Locket', {
    status: 'sold',
    purchasePrice: 5000,
    purchaseStore: 'Market',
    soldDate: '2025-05-01',
    soldAmount: 5000,
  }),
];
const TODAY = '2027-01-06';
const listed = () =>
  rows()
    .queryAllByText(/^(Ring|Earrings|Pin|Chain|Cuff|Watch|Locket|Tiara)$/)
    .map(name => name.props.children)
    .sort();

test('filters count their pieces, ticks add up across searches, and a new piece is in sight', async () => {
  await openApp({ records, today: TODAY });
  await tap('Filters', 'Designer', /^Cartier 2$/);
  expect(listed()).toEqual(['Earrings', 'Ring']);
  await tap('Filters', 'Stone', /^Diamond 1$/);
  expect(listed()).toEqual(['Ring']);
  await tap('Clear filter Diamond', 'Clear filter Cartier', 'Filters', /^Overdue 1$/);
  expect(await control(/^Cuff.*overdue/i)).toBeOnTheScreen();
  await tap('Clear filter Overdue', 'Location', /^Box 5$/, 'Status: Owned', /^Sold 2$/);
  expect(listed()).toEqual(['Locket', 'Watch']);
  await tap('Location', /^Box 5$/);
  expect(listed()).toEqual(['Chain', 'Cuff', 'Earrings', 'Pin', 'Ring']);
  await tap('Clear filter Box', 'List actions', 'Select pieces');

  for (const name of ['Ring', 'Pin', 'Watch']) {
    await fill({ Search: `${name}s` });
    await tap(new RegExp(`^${name}`));
  }
  expect(await text('3 selected')).toBeOnTheScreen();
  await tap('More actions', /^Mark lost.*2 of the 3/, 'Back');
  expect(await text('2 of them are outside this search.')).toBeOnTheScreen();
  await tap('Move', 'Safe');
  expect(await text(/^Moved 2 pieces to Safe\. 1 that you no longer own/)).toBeOnTheScreen();

  await fill({ Search: 'diamonds' });
  await tap('Location', /^Safe 2$/, 'Add jewelry', 'Back');
  expect(listed()).toEqual(['Ring']);
  await tap('Add jewelry');
  await fill({ Name: 'Tiara' });
  await tap('Save and add another');
  await tap(/^Location: Safe/, 'Box');
  await fill({ Name: 'Bangle' });
  await tap('Save');
  expect(await control(/^Tiara Safe/)).toBeOnTheScreen();
  expect(await control(/^Bangle Box/)).toBeOnTheScreen();
});

test('a check keeps its ticks over a restart, and ends with the pieces not seen', async () => {
  const relaunch = await openApp({ records, today: TODAY });
  await tap('Location', /^Box 5$/, 'Check this location', 'Ring');
  expect(await text(/1 piece is out/)).toBeOnTheScreen();
  await relaunch();
  await tap('Location', /^Box 5$/, 'Go on with the check');
  expect(await text('1 of 4 seen')).toBeOnTheScreen();
  await tap('Finish');
  expect(await text('3 pieces not seen')).toBeOnTheScreen();
  await tap('Found Pin', 'Move Chain', 'Safe', 'Mark Earrings lost', 'Save');
  expect(await text('Everything is accounted for')).toBeOnTheScreen();
  await tap('Back');
  expect(await control(/^Check this location Last checked Jan 6, 2027/)).toBeOnTheScreen();
  expect(listed()).toEqual(['Cuff', 'Pin', 'Ring']);
});

test('the reports say what their totals leave out, and keep her choices', async () => {
  await openApp({ records, today: TODAY });
  await tap('Status: Owned', /^Any status/);
  expect(
    await text('7 pieces · $1,600 spent · leaves out 1 in another currency')
  ).toBeOnTheScreen();
  await tap('Reports');
  expect(await control('2 without a price, 1 in another currency')).toBeOnTheScreen();
  await tap('All years', '2020', 'Month', 'Sold');
  expect(await text('$815 after fees · $115 gain')).toBeOnTheScreen();
  expect(await control(/^Watch.*\$900 \$115 gain$/)).toBeOnTheScreen();
  await tap('All years', '2025');
  expect(await control(/^Locket.*\$50 Broke even$/)).toBeOnTheScreen();
  expect(screen.queryByText('Watch')).toBeNull();
  await tap('Purchases');
  expect(await control(/^2020, month unknown 1 piece \$650$/)).toBeOnTheScreen();

  expect(await statistics()).toMatchObject({
    'Money spent': '$1,600',
    'Money received': '$950',
  });
  expect(await control('5 not appraised')).toBeOnTheScreen();
  await tap('2 without a price, 1 in another currency');
  expect(listed()).toEqual(['Cuff', 'Ring']);

  await tap('Back', 'Purchases', /^2020, month/, /^Watch/, 'More actions', 'Delete', 'Delete');
  await tap('Back');
  expect(await text('No purchases in 2020')).toBeOnTheScreen();
  await tap('Show all years', 'Store');
  expect(await control(/^Abroad 1 piece, 1 in another currency$/)).toBeOnTheScreen();
});
