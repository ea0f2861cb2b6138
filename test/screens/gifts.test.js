import { screen } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { installPdfMaker } from '../support/pdfMaker';
import { aLabel, aLook, appraisedAt } from '../support/records';
import { control, fill, openApp, tap, text } from '../support/screenApp';

const PRIVATE = /\$|Safe|Private|Niece|Tiara/;

const open = async (...more) => {
  await openApp({
    today: '2027-01-06',
    records: [
      aLabel('location', 'Safe'),
      aPiece('Pearls', {
        ...{ giftFrom: 'Grandmother', giftDate: '2008-01-14', giftOccasion: 'Wedding' },
        ...{ locationId: 'Safe', notes: 'Private', meantFor: 'Niece', ...appraisedAt(185000) },
        story: 'She fastened them.',
      }),
      aPiece('Beads', { giftFrom: 'Grandmother', giftKind: 'inherited' }),
      aPiece('Brooch', { giftFrom: 'Gran', giftDate: '1987', status: 'sold' }),
      aPiece('Locket', { status: 'given', givenTo: 'grandmother ', givenDate: '2020' }),
      aPiece('Tiara', { meantFor: 'Grandmother' }),
      aLook('Gala', '2026-12-31', ['Pearls']),
      ...more,
    ],
  });
  await tap('Reports', 'Gifts');
};

const heading = name => screen.findByRole('heading', { name });

test('the report opens on people, and keeps values, years and search out of the way', async () => {
  await open();
  expect(await control(/^Grandmother 2 gifts · one is 19 years old this month/)).toBeOnTheScreen();
  expect(await control(/Brooch.*Sold/)).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE)).toBeNull();
  await tap('More actions', 'Show values');
  expect(await control(/^Pearls.*\$1,850/)).toBeOnTheScreen();

  await tap('More actions', 'Choose a year', 'Undated');
  expect(await text('Leaves out 2 gifts with a date.')).toBeOnTheScreen();
  await tap('Year: Undated', '2008');
  expect(await text('Leaves out 1 undated gift.')).toBeOnTheScreen();

  await tap(/^Group by/, 'Occasion', 'Search');
  await fill({ Search: 'pearl' });
  await tap('More actions', 'Share');
  expect(phone.shared.map(({ message }) => message)).toEqual([
    'Jewelry I was given · 2008 · Matching “pearl”\n\nWedding\n• Pearls · From Grandmother · Jan 14, 2008',
  ]);

  await tap('More actions', 'This month in other years');
  expect(await control(/Pearls.*19 years/)).toBeOnTheScreen();

  await tap('Back', 'Meant for');
  expect(await control(/^Niece 1 piece/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Show')).toBeNull();
  await tap(/^Grandmother 1 piece/);
  await heading('From Grandmother');
  expect(screen.getAllByText(/^(Meant for|From|To) Grandmother$/)[0]).toHaveTextContent(/^Meant/);
  await tap('Back', 'More actions', 'Make a list of wishes');
  expect(await text(/not a will/)).toBeOnTheScreen();
});

test('a person’s page leads to Show and a keepsake, which tell nothing private', async () => {
  const convert = installPdfMaker();
  await open();
  await tap(/^Grandmother/);
  expect(await heading('From Grandmother')).toBeOnTheScreen();
  expect(await heading('To Grandmother')).toBeOnTheScreen();
  expect(await heading('Meant for Grandmother')).toBeOnTheScreen();
  expect(await control(/Pearls.*She fastened them.*Last worn Dec 31, 2026/)).toBeOnTheScreen();
  expect(await control(/^Beads Inherited$/)).toBeOnTheScreen();

  await tap('Show');
  expect(await text('A gift from Grandmother · Wedding · 2008')).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE)).toBeNull();
  await tap('Next piece');
  expect(await text('Inherited from Grandmother')).toBeOnTheScreen();
  expect(await text('2 of 3')).toBeOnTheScreen();

  await tap('Close', 'Make a keepsake');
  await fill({ Dedication: 'For Mia' });
  await tap('Back', 'Keep editing', 'Share or print PDF');
  await control('Share or print PDF');
  expect(convert.mock.calls[0][0].html).toMatch(/Grandmother and me.*For Mia.*She fastened them/s);
  expect(phone.shared).toHaveLength(1);
});

test('merging always asks and counts what changes, and the page follows the person', async () => {
  const sales = ['A', 'B'].map(id => aPiece(id, { status: 'sold', soldTo: 'Gran' }));
  await open(...sales, aPiece('Pin', { giftFrom: 'Aunt and Uncle' }));
  await tap(/^Gran 1 gift/, 'More actions', 'Merge', 'Grandmother', 'Grandmother');
  expect(await text(/Gran: 2 sales and 1 gift to you\./)).toBeOnTheScreen();
  await tap('Merge');
  expect(await text('3 gifts')).toBeOnTheScreen();
  await tap('Undo');
  expect(await heading('From Gran')).toBeOnTheScreen();

  await tap('More actions', 'Rename');
  await fill({ Name: 'GRANDMOTHER' });
  await tap('Save');
  expect(await heading('Make one person, called “Grandmother”?')).toBeOnTheScreen();
  await tap('Cancel', 'More actions', 'Rename');
  await fill({ Name: 'Nana' });
  await tap('Save');
  expect(await heading('From Nana')).toBeOnTheScreen();

  await tap('Back', /^Aunt and Uncle/, /^Is this 2 people/, 'Split');
  expect(await control(/^Pin with Uncle/)).toBeOnTheScreen();
  await tap('Back');
  expect(await control(/^Uncle 1 gift/)).toBeOnTheScreen();
});

test('the Gift switch alone makes a gift, which can become an inheritance from two people', async () => {
  await openApp();
  await tap('Reports', 'Gifts');
  expect(await text(/switch on Gift/)).toBeOnTheScreen();
  await tap('Jewelry', 'Add jewelry', 'Gift or inherited');
  await fill({ Name: 'Pin' });
  await tap('Save', 'Reports');
  expect(await heading('Unknown giver')).toBeOnTheScreen();

  await tap('Pin', 'Edit', 'Inherited');
  await fill({ 'Gift from': 'Aunt' });
  await tap('Add another giver');
  await fill({ 'Other givers': 'Uncle' });
  await tap('Save', 'Back');
  await tap(/^Uncle 1 piece/);
  expect(await control(/^Pin Inherited · with Aunt/)).toBeOnTheScreen();
});

test('what is meant for someone is given to them in one form', async () => {
  await openApp({
    records: ['A', 'B', 'C'].map(id => aPiece(id, { meantFor: id === 'B' ? 'niece' : 'Niece' })),
  });
  await tap('Reports', 'Gifts', 'Meant for', /^Niece 3 pieces/);
  expect(screen.queryByText('Make a keepsake')).toBeNull();
  await tap('More actions', 'Give the 3 pieces now');
  await fill({ Occasion: 'Wedding' });
  await tap('Save');
  expect(await heading('To Niece')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Wedding · /)).toHaveLength(3);
  expect(screen.queryByText('Meant for Niece')).toBeNull();
});
