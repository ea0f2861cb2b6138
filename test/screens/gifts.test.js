import { act, fireEvent, screen } from '@testing-library/react-native';
import { showMessage } from 'react-native-flash-message';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { installPdfMaker } from '../support/pdfMaker';
import { aLabel, aLook, appraisedAt } from '../support/records';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';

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
      aPiece('Locket', {
        status: 'given',
        givenTo: 'grandmother ',
        givenDate: '2020',
        givenNote: 'With love',
      }),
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
  await tap('More actions', 'Show amounts');
  expect(await control(/^Pearls.*\$1,850/)).toBeOnTheScreen();

  await tap('All years', 'Undated');
  expect(await text('Leaves out 2 gifts with a date.')).toBeOnTheScreen();
  await tap('Year: Undated', '2008');
  expect(await text('Leaves out 1 undated gift.')).toBeOnTheScreen();

  await tap('More actions', /^Group by/, 'Occasion', 'Search');
  await fill({ Search: 'pearl' });
  await tap('More actions', 'Share');
  expect(phone.shared.map(({ message }) => message)).toEqual([
    'Jewelry I was given · 2008 · Matching “pearl”\n\nWedding\n• Pearls · From Grandmother · Jan 14, 2008',
  ]);

  await tap('More actions', 'This month in other years');
  expect(await control(/Pearls.*19 years/)).toBeOnTheScreen();

  await tap('Back', 'Received', 'Meant for');
  expect(await control(/^Niece 1 piece/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Slideshow')).toBeNull();
  await tap(/^Grandmother 1 piece/);
  await heading('From Grandmother');
  expect(screen.getAllByText(/^(Meant for|From|To) Grandmother$/)[0]).toHaveTextContent(/^Meant/);
  await tap('Back', 'Print who gets what');
  expect(await text(/not a will/)).toBeOnTheScreen();
});

test('a person’s page leads to a slideshow and a keepsake, which tell nothing private', async () => {
  const convert = installPdfMaker();
  await open();
  await tap(/^Grandmother/);
  expect(await heading('From Grandmother')).toBeOnTheScreen();
  expect(await heading('To Grandmother')).toBeOnTheScreen();
  expect(await heading('Meant for Grandmother')).toBeOnTheScreen();
  expect(await control(/Pearls.*She fastened them.*Last worn Dec 31, 2026/)).toBeOnTheScreen();
  expect(await control(/^Beads Inherited$/)).toBeOnTheScreen();

  await tap('Slideshow: From Grandmother');
  expect(await text('A gift from Grandmother · Wedding · 2008')).toBeOnTheScreen();
  expect(screen.queryByText(PRIVATE)).toBeNull();
  await tap('Next piece');
  expect(await text('Inherited from Grandmother')).toBeOnTheScreen();
  expect(await text('2 of 2')).toBeOnTheScreen();

  await tap('Close');
  await control('Show private details');
  expect(screen.queryByText(/Meant for|Tiara|With love/)).toBeNull();
  await tap('Slideshow: To Grandmother');
  expect(await text('1 of 1')).toBeOnTheScreen();
  await tap('Close', 'Show private details');
  expect(await text('With love')).toBeOnTheScreen();
  expect(await heading('Meant for Grandmother')).toBeOnTheScreen();

  await tap('Make a keepsake');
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
  expect(await text(/switch on “Gift/)).toBeOnTheScreen();
  await tap('Jewelry', 'Add jewelry', 'Gift or inherited');
  await fill({ Name: 'Pin' });
  await tap('Save', 'Reports');
  expect(await heading('Unknown giver')).toBeOnTheScreen();

  await tap('Pin', 'Edit', 'Inherited');
  await fill({ 'Inherited from': 'Aunt' });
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
  await tap('Reports', 'Gifts', 'Received', 'Meant for', /^Niece 3 pieces/);
  expect(screen.queryByText('Make a keepsake')).toBeNull();
  await tap('More actions');
  await control('Rename');
  expect(screen.queryByText(/^Split/)).toBeNull();
  await tap('Give the 3 pieces now');
  expect(await text('C')).toBeOnTheScreen();
  await fill({ Occasion: 'Wedding' });
  await tap('Save');
  expect(await heading('To Niece')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Wedding · /)).toHaveLength(3);
  expect(screen.queryByText('Meant for Niece')).toBeNull();
});

test('a slideshow shows no notice, and keeps its page when the phone turns', async () => {
  await open();
  await tap(/^Gran 1 gift/, 'More actions', 'Rename');
  await fill({ Name: 'Nana' });
  await tap('Save');
  await control('Undo');
  await tap('Back', 'Slideshow');
  await text('1 of 3');
  await act(async () => showMessage({ message: 'Synced' }));
  expect(screen.queryByText(/Undo|Synced/)).toBeNull();

  const layOut = width =>
    fireEvent(screen.getByTestId('slides'), 'layout', {
      nativeEvent: { layout: { width, height: 300 } },
    });
  const scroll = (x, width) =>
    fireEvent.scroll(screen.getByTestId('slides').children[0], {
      nativeEvent: {
        contentOffset: { x },
        layoutMeasurement: { width },
        contentSize: { width: 3 * width },
      },
    });
  await layOut(390);
  await scroll(780, 390);
  await text('3 of 3');
  await scroll(330, 840);
  await layOut(840);
  expect(await text('3 of 3')).toBeOnTheScreen();
  expect(await heading('Brooch')).toBeOnTheScreen();
});

test('a remade gift stays with its giver, and "Lee, Jr." is typed as one giver', async () => {
  await openApp({
    records: [
      aPiece('Studs', { giftFrom: 'Bo', status: 'remade', remadeIntoId: 'Pendant' }),
      aPiece('Pendant', { remadeFromIds: ['Studs'] }),
    ],
  });
  await tap(
    'Reports',
    'Gifts',
    /^Bo 1 gift/,
    /^Studs.*Remade into Pendant/,
    'Edit',
    'Add another giver'
  );
  for (const typed of ['Lee,', 'J', 'Jr', 'Lee, Jr.']) await fill({ 'Other givers': typed });
  await tap('Save', 'Back');
  expect(await control(/^Studs with Lee, Jr\. Remade/)).toBeOnTheScreen();
});

test('a gift that left says whether it went back or on, in one spelling of each name', async () => {
  const given = givenTo => ({ giftFrom: 'Mom', status: 'given', givenTo, givenDate: '2020' });
  await openApp({
    records: [
      aPiece('Studs', given('MOM')),
      aPiece('Cuff', given('ann')),
      aPiece('Chain', { ...given('Ann'), givenDate: '1985*' }),
      ...['Pin', 'Clip'].map(name => aPiece(name, { giftFrom: 'Ann' })),
    ],
  });
  await tap('Reports', 'Gifts', /^Mom/);
  expect(await text('Given back in 2020')).toBeOnTheScreen();
  expect(await text('Given on to Ann in 2020')).toBeOnTheScreen();
  expect(await text('Given on to Ann in about 1985')).toBeOnTheScreen();
});

test('the jewelry list makes a family book, whose words survive a restart', async () => {
  const convert = installPdfMaker();
  const relaunch = await openApp({
    records: [
      aPiece('Ring', { purchaseStore: 'Atelier', story: 'My first pay.', meantFor: 'Mia' }),
    ],
  });
  await tap('List actions', /^Slideshow/);
  expect(await text('Bought at Atelier')).toBeOnTheScreen();
  await tap('Close', 'List actions', 'Select pieces', 'Select all', 'More actions');
  await tap('Make a keepsake');
  await fill({ Dedication: 'For you all' });
  await settle(500);
  await relaunch();
  expect(await text('For you all')).toBeOnTheScreen();
  await tap('Who should have each piece');
  expect(await text(/This book is not a will/)).toBeOnTheScreen();
  await tap('Share or print PDF');
  await control('Share or print PDF');
  expect(convert.mock.lastCall[0].html).toMatch(/For you all.*Meant for Mia.*My first pay/s);
});
