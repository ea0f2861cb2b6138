import { screen } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel } from '../support/records';
import { control, fill, openApp, rows, settle, statistics, tap, text } from '../support/screenApp';

const records = [
  aLabel('location', 'Safe'),
  aLabel('location', 'Box'),
  aPiece('Ring', { createdAt: 3, locationId: 'Safe', purchasePrice: 20000, purchaseDate: '2020' }),
  aPiece('Cuff', { createdAt: 2, locationId: 'Box', purchasePrice: 90000 }),
  aPiece('Pin', { createdAt: 1, locationId: 'Box', giftFrom: 'Aunt' }),
];
const listed = () =>
  rows()
    .getAllByText(/^(Ring|Cuff|Pin)$/)
    .map(name => name.props.children)
    .sort();

test('filters combine and clear, a bulk delete has one Undo, and the view is remembered', async () => {
  const relaunch = await openApp({ records });
  await tap('Location', 'Box');
  expect(await text('2 pieces · $900 spent')).toBeOnTheScreen();
  await tap('Filters', 'Gifts');
  expect(listed()).toEqual(['Pin']);
  await fill({ Search: 'cuff' });
  await tap('Clear filters');
  expect(listed()).toEqual(['Cuff', 'Pin', 'Ring']);

  await tap('Location', 'Box', 'List actions', 'Select pieces', 'Select all');
  await tap('More actions', 'Delete');
  expect(await text('Delete 2 pieces?')).toBeOnTheScreen();
  await tap('Delete', 'Clear filter Box');
  expect(listed()).toEqual(['Ring']);
  await tap('Undo');
  await text('Undone');
  expect(listed()).toEqual(['Cuff', 'Pin', 'Ring']);

  await tap('List actions', 'Hide amounts');
  expect(screen.queryByText(/\$/)).toBeNull();
  await tap('Sort', 'Price', 'Show as grid');
  await relaunch();
  expect(await control('Show as list')).toBeOnTheScreen();
  await tap('Sort');
  expect(await control('Price')).toBeSelected();
});

test('the list opens on Owned without money, leads on to the rest, and remembers a status', async () => {
  const sold = aPiece('sold', {
    name: 'Sold ring',
    createdAt: 9,
    status: 'sold',
    purchasePrice: 5000,
  });
  const relaunch = await openApp({ records: [...records, sold] });
  const rings = () =>
    rows()
      .queryAllByText(/ring$/i)
      .map(name => name.props.children);
  expect(rings()).toEqual(['Ring']);
  expect(screen.queryByText(/\$/)).toBeNull();
  await fill({ Search: 'ring' });
  expect(rings()).toEqual(['Ring', 'Sold ring']);
  await fill({ Search: 'cuvf' });
  expect(await text('Showing 1 piece for “cuff”')).toBeOnTheScreen();
  await tap('Clear search', '1 piece that you no longer have');
  expect(rings()).toEqual(['Sold ring']);

  await tap('Back', 'Status: Owned', /^Sold 1$/, 'Sort', 'Price');
  await relaunch();
  expect(await text('1 piece · $50 spent')).toBeOnTheScreen();
  expect(await control(/^Sold ring.*\$50 paid/)).toBeOnTheScreen();
  await tap('Add jewelry');
  await fill({ Name: 'New ring' });
  await tap('Save');
  await control('Status: Owned');
  expect(rings()).toEqual(['Ring', 'New ring']);
});

test('a sale before the purchase asks, shows its gain, and clears when owned again', async () => {
  await openApp({ records });
  await tap(/^Ring/, 'Mark sold');
  await fill({ 'Sold date': '2019-05-01', 'Sale price, before fees': '350' });
  await tap('Save');
  expect(await text('Sold before you had it?')).toBeOnTheScreen();
  await tap('Save anyway');
  expect(await text('Gain')).toBeOnTheScreen();
  expect(await text('$150')).toBeOnTheScreen();

  await tap('I have it again', 'I have it again', 'Back');
  expect(await statistics()).toMatchObject({ 'Items owned': '3', 'Money received': '$0' });
});

test('deleting a label says how many use it, keeps them, and leaves the active filter', async () => {
  await openApp({ records });
  await tap('Location', 'Box', 'More', 'Locations', /^Box/, 'Delete');
  expect(await text('2 pieces use it. They all stay, without it.')).toBeOnTheScreen();
  await tap('Delete', 'Back', 'Jewelry');
  expect(await control('Location')).toBeOnTheScreen();
  expect(listed()).toEqual(['Cuff', 'Pin', 'Ring']);
});

test('labels are added, renamed and merged, and a taken name is refused', async () => {
  await openApp({ records });
  await tap('More', 'Locations', 'Add location');
  await fill({ Name: 'SAFE' });
  await tap('Save');
  expect(await text('“Safe” is already in the list')).toBeOnTheScreen();
  await fill({ Name: 'Bank' });
  await tap('Save', /^Box/, 'Merge', 'Safe', /^Safe/, 'Rename');
  await fill({ Name: 'Vault' });
  await tap('Save');
  expect(await control(/Vault.*3 pieces/)).toBeOnTheScreen();
  expect(await control(/Bank.*0 pieces/)).toBeOnTheScreen();
});

test('the currency is relabelled, not converted', async () => {
  await openApp({ records });
  await tap('More', /^Currency/);
  expect(await text(/not convert/)).toBeOnTheScreen();
  await fill({ Search: 'gbp' });
  await tap(/GBP/);
  expect(await statistics()).toMatchObject({ 'Money spent': '£1,100' });
});

test('the travel list offers each owned piece once, and "Clear packed" removes nothing', async () => {
  await openApp({ records: [...records, aPiece('Gone', { status: 'sold' })] });
  await tap('Lists', 'Add pieces', /Ring/, /Cuff/, 'Add 2 pieces', /Ring.*Safe/);
  expect(await text('1 of 2 packed')).toBeOnTheScreen();
  await tap('Clear packed');
  expect(await text('0 of 2 packed')).toBeOnTheScreen();
  await tap('Remove Cuff', 'Add pieces');
  await control('Choose pieces to add');
  expect(listed()).toEqual(['Cuff', 'Pin']);
  expect(screen.queryByText('Gone')).toBeNull();
});

test('a selection goes on the travel list, deleting says that it comes off, and the list can be emptied', async () => {
  await openApp({ records });
  await tap('List actions', 'Select pieces', 'Select all', 'More actions', 'Add to travel list');
  await text('Added 3 pieces to the travel list');
  await tap('List actions', 'Select pieces', /^Pin/, 'More actions', 'Delete');
  expect(await text(/It comes off the travel list/)).toBeOnTheScreen();
  await tap('Delete', 'Lists');
  await text('0 of 2 packed');
  await tap('More actions', 'Empty the travel list');
  await text('Nothing to pack yet');
  await tap('Undo');
  expect(await text('0 of 2 packed')).toBeOnTheScreen();
});

test('a wish’s form returns to its tab after a restart, and its link opens', async () => {
  const relaunch = await openApp();
  await tap('Lists', 'Wish list', 'Add wish');
  await fill({ Name: 'Opal pin', Link: 'shop.example/opal' });
  await settle(600);
  await relaunch();
  await tap('Save', 'Open link to shop.example');
  expect(phone.openedUrls).toEqual(['https://shop.example/opal']);
  await tap('More actions', 'Delete', 'Delete');
  expect(await text('No wishes yet')).toBeOnTheScreen();
});

test('a shared wish has its photo, but not her notes', async () => {
  await openApp();
  phone.nextPhoto();
  await tap('Lists', 'Wish list', 'Add wish', 'Add photo', 'Choose from library', 'High');
  await control('Photo 1');
  await fill({ Name: 'Opal pin', Price: '80', Link: 'shop.example/opal', Notes: 'Private' });
  await tap('Save', 'Share');
  expect(phone.shared).toMatchObject([
    { message: 'On my wish list: Opal pin\n$80\nshop.example/opal', type: 'image/jpeg' },
  ]);
});

test('the support mail holds the version alone, and the address shows without a mail app', async () => {
  await openApp({ records });
  await tap('More', 'E-mail developer');
  expect(phone.openedUrls.map(decodeURIComponent)).toEqual([
    expect.stringMatching(/^mailto:\S+\?subject=Jewelry Inventory (\S+)&body=\s+App version: \1$/),
  ]);
  phone.removeMailApp();
  await tap('E-mail developer');
  expect(await text('support@jewelry-inventory.example')).toBeOnTheScreen();
});
