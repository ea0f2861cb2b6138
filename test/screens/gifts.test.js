import { screen } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel, aLook, appraisedAt } from '../support/records';
import { control, fill, openApp, tap, text } from '../support/screenApp';

const open = async () => {
  await openApp({
    today: '2027-01-06',
    records: [
      aLabel('location', 'Safe'),
      aPiece('Pearls', {
        ...{ giftFrom: 'Grandmother', giftDate: '2008-01-14', giftOccasion: 'Wedding' },
        ...{ locationId: 'Safe', notes: 'Private', ...appraisedAt(185000) },
      }),
      aPiece('Brooch', { giftFrom: 'Gran', giftDate: '1987', status: 'sold' }),
      aPiece('Locket', { status: 'given', givenTo: 'grandmother ', givenDate: '2020' }),
      aLook('Gala', '2026-12-31', ['Pearls']),
    ],
  });
  await tap('Reports', 'Gifts');
};

test('a person’s page goes both ways, and says when each gift was last worn', async () => {
  await open();
  expect(await control(/Brooch.*Sold/)).toBeOnTheScreen();
  await tap(/^Grandmother/);
  expect(await control(/Pearls.*Last worn Dec 31, 2026/)).toBeOnTheScreen();
  expect(await control(/Locket.*2020/)).toBeOnTheScreen();
});

test('the page follows a person through a merge and its Undo', async () => {
  await open();
  await tap(/^Gran 1 gift/, 'Merge', 'Grandmother', 'Grandmother');
  expect(await text('2 gifts')).toBeOnTheScreen();
  await tap('Undo');
  expect(await screen.findByRole('heading', { name: 'Gran' })).toBeOnTheScreen();
  await tap('Rename');
  await fill({ Name: 'Nana' });
  await tap('Save', 'Back');
  expect(await control(/^Nana/)).toBeOnTheScreen();
});

test('the report is shared as shown, without values, locations or notes', async () => {
  await open();
  await tap('Occasion', 'All years', '2008', 'Share');
  expect(phone.shared.map(({ message }) => message)).toEqual([
    'Jewelry I was given · 2008\n\nWedding\n• Pearls · From Grandmother · Jan 14, 2008',
  ]);
});

test('this month’s anniversaries say how many years', async () => {
  await open();
  await tap('This month in other years');
  expect(await control(/Pearls.*19 years/)).toBeOnTheScreen();
  expect(screen.queryByText('Brooch')).toBeNull();
});

test('the empty report says how a piece becomes a gift', async () => {
  await openApp();
  await tap('Reports', 'Gifts');
  expect(await text(/switch on Gift/)).toBeOnTheScreen();
  await tap('Given away');
  expect(await text(/Mark given away/)).toBeOnTheScreen();
});

test('a large report shows every giver, with a few gifts each until she asks for all', async () => {
  const beads = Array.from({ length: 30 }, (_, at) => aPiece(`Bead-${at}`, { giftFrom: 'Aunt' }));
  await openApp({ records: [...beads, aPiece('Pin', { giftFrom: 'Niece' })] });
  await tap('Reports', 'Gifts');
  expect(await control(/^Niece 1 gift/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Bead/)).toHaveLength(3);
  await tap('Show all 30');
  expect(screen.getAllByText(/^Bead/).length).toBeGreaterThan(3);
});
