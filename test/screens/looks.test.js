import { act, screen } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel, aLook } from '../support/records';
import { control, fill, openApp, settle, statistics, tap, text } from '../support/screenApp';

const RECORDS = [
  aLabel('location', 'Safe'),
  aPiece('Ring', { purchasePrice: 30000, locationId: 'Safe', goesWithIds: ['Drops'] }),
  aPiece('Cuff', { status: 'sold' }),
  aPiece('Pin', { giftFrom: 'Sister', giftDate: '2027-01-02' }),
  aPiece('Drops', {
    goesWithIds: ['Ring'],
    stays: [{ id: 'loan', reason: 'lent' }],
    appraisals: [{ id: 'paris', appraisedValueForeign: { currency: 'EUR', amount: 70000 } }],
  }),
  aPiece('Tiara', { purchasePrice: 900000 }),
  aPiece('Bead', { deleted: true }),
  aLook('Gala', '2026-12-20', ['Ring', 'Cuff', 'Bead'], { occasion: 'Party', people: ['Sister'] }),
  aLook('Lunch', '2026-11-02', ['Ring']),
];

const open = (records = [], services = undefined) =>
  openApp({ today: '2027-01-06', records: [...RECORDS, ...records], services });
const seeAll = async (...texts) => {
  for (const wanted of texts) expect(await text(wanted)).toBeOnTheScreen();
};

test('she plans a look by eye, sees what to fetch, packs it, and answers for an earlier plan', async () => {
  await open([aLook('Brunch', undefined, ['Tiara'], { plannedFor: '2027-01-05' })]);
  await tap('Looks', 'Add look');
  await fill({ 'Planned for': '2027-01-09', With: 'sister' });
  await seeAll('New plan', 'Gifts from sister');
  await tap('Choose pieces');
  expect(await control(/^Pin From sister$/)).not.toBeChecked();
  await tap(/^Ring/, /^Drops Same set Lent$/);
  await seeAll('Planned for Jan 9 · 1 out · 1 in Safe');
  await tap('Done', 'Save', /^Saturday’s look Planned for Jan 9/);
  await seeAll('Fetch from Safe', 'Out');
  await tap('Add “Pin”', 'Pack this look');
  await seeAll('Added 3 pieces to the travel list');

  await tap('Back', /Pack plans/);
  expect(await control('Nothing new to pack')).toBeDisabled();
  await tap(/^From/, 'Tuesday, January 5, 2027', 'Add 1 piece to the travel list');
  expect(await statistics()).toMatchObject({ Looks: '2', 'Travel list': '4' });

  await tap('Looks', 'Move', 'Monday, January 4, 2027', 'Drop', 'Undo', 'Yes, I wore it');
  await tap('Calendar', 'Saturday, January 9, 2027: 1 plan', 'Back');
  expect(await control('Monday, January 4, 2027: 1 look')).toBeOnTheScreen();
  await tap('Sunday, January 10, 2027');
  await seeAll('New plan');
});

test('a forgotten week takes under 12 taps and one Undo, and an empty day offers recent looks', async () => {
  await open();
  await tap('Looks', 'Calendar', 'Previous month', 'Wear', 'Never worn');
  expect(await control(/^Tiara.*\$9,000 paid/)).toBeOnTheScreen();
  expect(await control(/^Drops.*€700 appraised/)).toBeOnTheScreen();
  await tap('Worst cost per wear');
  await seeAll('1 of the 4 pieces that you own. Left out: 3 never worn.');
  await tap('Calendar');
  await control('Sunday, December 20, 2026: 1 look');

  const days = (month, ...dates) => dates.map(date => new RegExp(`${month} ${date},`));
  await tap('Wear again on…', ...days('January', 1, 2, 3, 4, 5), 'Previous month');
  await tap(...days('December', 30, 31), 'Log 7 days');
  await seeAll('Logged 7 days, without 2 pieces that are out or gone');
  await control('Thursday, December 31, 2026: 1 look');
  await tap('Undo', 'Thursday, December 31, 2026', /^Gala/);
  expect(await control(/^Thursday’s look Dec 31 Ring$/)).toBeOnTheScreen();
  expect(await statistics()).toMatchObject({ Looks: '3' });
});

test('an edit shows gone pieces and questions an early date, and a saved look is in sight', async () => {
  await open();
  await tap('Looks');
  await fill({ Search: 'sister december' });
  await tap(/^Gala/, 'Edit', 'Choose pieces');
  for (const name of [/^Ring/, /^Cuff \(sold\)/, /^Bead \(deleted\)/]) {
    expect(await control(name)).toBeChecked();
  }
  await tap(/^Pin/, 'Done', 'Save');
  await seeAll('This is dated Dec 20, 2026, but “Pin” came to you later: Jan 2, 2027.');
  await tap('Save anyway');
  await seeAll('4 pieces', 'Cuff (sold)');
  await tap('Sister');
  await seeAll('Last worn with Sister');

  await tap('Back', 'Back', 'Add look');
  await fill({ 'Date worn': '2027-01-07' });
  await tap('Save');
  await seeAll('This date is in the future');
  await fill({ 'Date worn': '2027-01-05' });
  await tap('Save', /^Tuesday’s look/, 'Choose pieces', /^Tiara/, 'Done');
  await seeAll('1 piece');

  await tap('Delete', 'Delete', 'Wear', 'Never worn');
  await control(/^Tiara/);
  await tap('Undo', 'Best cost per wear');
  expect(await control(/^Tiara.*1 day.*\$9,000/)).toBeOnTheScreen();
});

test('"Wear today" tells today’s looks apart by their pieces, and ticks outlast the lock', async () => {
  let uptime = 0;
  const today = (id, pieceId) => aLook(id, '2027-01-06', [pieceId], { name: 'Wednesday’s look' });
  await open([today('morning', 'Pin'), today('evening', 'Tiara')], { uptime: () => uptime });
  await tap(/^Ring/, 'Wear today', /^Add to “Wednesday’s look” Tiara$/);
  await seeAll('$100');
  expect(await control(/^Wednesday’s look Jan 6, 2027 Tiara, Ring$/)).toBeOnTheScreen();
  await tap('Back', 'More', 'Security', 'Set password');
  await fill({ 'New password': 'abcd', 'Repeat new password': 'abcd' });
  await tap('Save');
  await control('Change password');
  await tap('Back', 'Looks', 'Add look', 'Choose pieces', /^Tiara/);

  act(phone.leave);
  uptime += 90000;
  act(phone.comeBack);
  await settle();
  await fill({ Password: 'abcd' });
  await tap('Unlock');
  expect(await control(/^Tiara/)).toBeChecked();
  await tap('Not worn lately');
  expect(await control(/^Drops Never worn/)).toBeOnTheScreen();
  expect(screen.queryByText('Pin')).toBeNull();
  await tap('Not worn lately', 'Location', /^Safe/);
  expect(await control(/^Ring/)).not.toBeChecked();
  expect(screen.queryByText('Drops')).toBeNull();
  await tap('Search');
  await fill({ Search: 'tiara' });
  expect(screen.queryByText('Ring')).toBeNull();
  await tap('Close search');
  expect(await control(/^Ring/)).toBeOnTheScreen();
});
