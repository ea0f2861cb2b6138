import { screen } from '@testing-library/react-native';

import { aPiece } from '../support/headlessApp';
import { aLabel, aLook } from '../support/records';
import { control, fill, openApp, statistics, tap, text } from '../support/screenApp';

const open = () =>
  openApp({
    today: '2027-01-06',
    records: [
      aLabel('location', 'Safe'),
      aPiece('Ring', { purchasePrice: 30000, locationId: 'Safe' }),
      aPiece('Cuff', { status: 'sold' }),
      aPiece('Pin'),
      aLook('Gala', '2026-12-31', ['Ring', 'Cuff'], { occasion: 'Party' }),
      aLook('Lunch', '2026-11-02', ['Ring']),
    ],
  });

test('"Wear today" counts a third day at 100 per wear, and another piece can join it', async () => {
  await open();
  await tap(/^Ring/, 'Wear today');
  expect(await text('$100')).toBeOnTheScreen();
  await tap('Back', /^Pin/, 'Wear today', 'Add to “Wednesday’s look”', 'Worn today');
  expect(await text('2 pieces')).toBeOnTheScreen();
  expect(await control(/Ring.*Safe/)).toBeOnTheScreen();
});

test('a sold piece stays in its look after an edit, but is not offered or worn again', async () => {
  await open();
  await tap('Looks', /^Gala/, 'Edit', 'Choose pieces');
  expect(await control(/Ring/)).toBeChecked();
  expect(screen.queryByText('Cuff')).toBeNull();
  await tap(/Pin/, 'Done', 'Save');
  expect(await text('3 pieces')).toBeOnTheScreen();
  expect(await text('Cuff (sold)')).toBeOnTheScreen();

  await tap('Wear again');
  expect(await text('Logged for today, without 1 piece that you no longer have')).toBeOnTheScreen();
  await tap('Wear again', 'Back');
  expect(await control(/^Gala.*Jan 6 · Party.*Ring, Pin$/)).toBeOnTheScreen();
  expect(await statistics()).toMatchObject({ Looks: '3' });
});

test('a calendar day opens its looks or starts one, and a future date is refused', async () => {
  await open();
  await tap('Looks', 'Calendar', 'Monday, January 4, 2027');
  expect(await screen.findByDisplayValue('Monday’s look')).toBeOnTheScreen();
  await fill({ 'Date worn': '2027-01-07' });
  await tap('Save');
  expect(await text('This date is in the future')).toBeOnTheScreen();
  await fill({ 'Date worn': '2027-01-05' });
  await tap('Save', 'Tuesday, January 5, 2027: 1 look');
  expect(await control(/^Tuesday’s look/)).toBeOnTheScreen();
});

test('a deleted look no longer counts, until it is undone', async () => {
  await open();
  await tap('Looks', /^Gala/, 'Delete', 'Delete', 'Wear');
  expect(await control(/Ring.*Nov 2, 2026.*1 day/)).toBeOnTheScreen();
  await tap('Undo', 'Best cost per wear');
  expect(await control(/Ring.*2 days.*\$150\.00/)).toBeOnTheScreen();
});
