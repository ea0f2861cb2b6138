import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice } from '../../src/device';
import { FormPage } from '../../src/pages/shared';
import { GridTile, RowList } from '../../src/widgets';
import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel, aLook } from '../support/records';
import { control, fill, openApp, rows, settle, statistics, tap, text } from '../support/screenApp';

const RECORDS = [
  aLabel('location', 'Safe'),
  aPiece('Ring', { purchasePrice: 30000, locationId: 'Safe', setIds: ['set'] }),
  aPiece('Cuff', { status: 'sold' }),
  aPiece('Pin', { giftFrom: 'Sister', giftDate: '2027-01-02' }),
  aPiece('Drops', {
    setIds: ['set'],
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
  await fill({ 'Date worn': '1/9/2027', 'Who were you with?': 'sister' });
  await tap('Save');
  await seeAll('This date is in the future');
  await tap('Plan it for Jan 9');
  expect(screen.getByLabelText('Planned for')).toHaveDisplayValue('01/09/2027');
  await seeAll('New plan', 'Gifts from sister');

  await tap('Choose pieces');
  expect(await control(/^Pin From sister$/)).not.toBeChecked();
  const tiles = () =>
    rows()
      .getAllByText(/^(Ring|Pin|Drops|Tiara)$/)
      .map(node => node.props.children);
  const order = tiles();
  await tap(/^Ring/, 'Suggested: Drops, Lent · Same set');
  expect(await control(/^Suggested: Drops/)).toBeChecked();
  expect(await control(/^Drops/)).toBeChecked();
  expect(tiles()).toEqual(order);
  await seeAll('Planned for Jan 9 · 1 piece is out · Fetch 1 from Safe');
  await tap('Done', 'Save', /^Saturday, Jan 9 Fetch 1 from Safe/);
  await seeAll('Fetch from Safe', 'Out');
  await tap('Add “Pin”', 'Pack this look');
  await seeAll('Added 3 pieces to the travel list');

  await tap('Back', 'Pack for a trip');
  expect(await control('Nothing new to pack')).toBeDisabled();
  await tap(/^From/, 'Tuesday, January 5, 2027', 'Pack 1 piece');
  expect(await statistics()).toMatchObject({ Looks: '2', 'Travel list': '4' });
  await tap('Lists', /^Ring/, 'Looks', 'Pack for a trip', 'Pack 1 piece', /^A new trip/, 'Lists');
  expect(await control(/^Ring/)).not.toBeChecked();

  await tap('Looks', 'Change day', 'Monday, January 4, 2027', 'Drop', 'Undo', 'Yes, I wore it');
  await tap('Calendar', 'Saturday, January 9, 2027: 1 plan', 'Back');
  expect(await control('Monday, January 4, 2027: 1 look')).toBeOnTheScreen();
  await tap('Sunday, January 10, 2027');
  await fill({ 'Planned for': '3/1/2027' });
  await tap('Save', 'Monday, March 1, 2027: 1 plan');
});

test('a look is repeated on other days with one Undo, and a day that is left out is named', async () => {
  const repair = { id: 'a', reason: 'repair', sentDate: '2027-01-01', backDate: '2027-01-03' };
  await open([aPiece('Clip', { stays: [repair] }), aLook('Tea', '2026-12-21', ['Clip'])]);
  await tap('Looks', 'Calendar', 'Previous month', 'Most worn', 'Never worn');
  expect(await control(/^Tiara.*\$9,000 paid/)).toBeOnTheScreen();
  expect(await control(/^Drops.*€700 appraised/)).toBeOnTheScreen();
  await seeAll('You have worn 2 of your 5 pieces.', 'In another currency');

  const days = (...dates) => dates.map(date => new RegExp(`January ${date},`));
  await tap('Calendar', /^Tea/, 'Other days…', ...days(1, 2, 3, 4, 9), 'Log 4 days and plan 1');
  await seeAll('Is it back?', 'Jan 2, 2027: “Clip” was at repair.');
  await tap('Leave it out');
  await seeAll('Logged 3 days and planned 1. Nothing new for Jan 2.');
  await tap('Back');
  await control('Sunday, January 3, 2027: 1 look');
  await tap('Undo', 'Tuesday, January 5, 2027', /^Lunch/);
  await control('Tuesday, January 5, 2027: 1 look');
  expect(await statistics()).toMatchObject({ Looks: '4' });
});

test('an edit shows gone pieces and questions an early date, and a saved look is in sight', async () => {
  await open();
  await tap('Looks', 'Search');
  await fill({ Search: 'sistr december 20' });
  await seeAll('Showing results for “sister december 20”');
  await tap(/^Gala/, 'Edit', 'Choose pieces');
  for (const name of [/^Ring/, /^Cuff \(sold\)/, /^Bead \(deleted\)/]) {
    expect(await control(name)).toBeChecked();
  }
  await tap(/^Pin/, 'Done', 'Save');
  await seeAll('Dec 20, 2026: “Pin” was not yours yet (it came later: Jan 2, 2027).');
  await tap('Cancel', 'Save', 'I wore it anyway');
  await seeAll('4 pieces', 'Cuff (sold)');
  await tap('Sister');
  await seeAll('Last worn with Sister');

  await tap('Back', 'Back', 'Add look');
  await fill({ 'Date worn': '2027-01-05' });
  await tap('Save', /^Tuesday, Jan 5/, 'Choose pieces', /^Tiara/, 'Done');
  await seeAll('1 piece');

  await tap('More actions', 'Delete', 'Delete', 'Most worn', 'Never worn');
  await control(/^Tiara/);
  await tap('Undo', 'Cost per wear', 'Best first');
  await control('Worst first');
  expect(await control(/^Tiara.*Worn on 1 day.*\$9,000/)).toBeOnTheScreen();
});

test('a tick in the picker renders its own tile, and neither the grid nor the form', async () => {
  await open();
  await tap('Looks', 'Add look', 'Choose pieces', /^Ring/);
  // A component that its parent renders again gets a new props object.
  const propsOfAll = () =>
    [GridTile, RowList, FormPage]
      .flatMap(type => screen.UNSAFE_getAllByType(type))
      .map(node => node.props);
  const before = propsOfAll();
  await tap(/^Tiara/);
  expect(propsOfAll().filter(props => !before.includes(props))).toMatchObject([
    { title: 'Tiara', isChecked: true },
  ]);
});

test('Back during a save leaves no question behind', async () => {
  await open();
  await tap('Looks', /^Lunch/, 'Other days…', /January 4,/);
  const [log, back] = [await control('Log 1 day'), await control('Back')];
  act(() => [log, back].forEach(button => fireEvent.press(button)));
  await seeAll('Logged for Jan 4');
  await settle();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
  await control('Other days…');
});

test('Share sends a look’s name, day and photos, and no location or amount', async () => {
  const photo = id => ({ photos: [{ id, fileName: `${id}.jpg` }] });
  for (const id of ['own', 'pearls']) {
    await createDevice().photos.writeBytes(`${id}.jpg`, phone.picture(3, 4));
  }
  await open([
    aPiece('Pearls', { purchasePrice: 500, locationId: 'Safe', ...photo('pearls') }),
    aLook('Ball', undefined, ['Pearls', 'Ring'], {
      plannedFor: '2027-01-09',
      details: 'From the safe',
      ...photo('own'),
    }),
  ]);
  await tap('Looks', /^Ball/, 'Share');
  await settle(200);
  expect(phone.shared).toMatchObject([
    {
      message: 'Ball\nSaturday, January 9, 2027',
      files: [{ name: 'photo-1.jpg' }, { name: 'photo-2.jpg' }],
    },
  ]);
});

test('a plan’s draft from 2.0.0 resumes, and a past day makes it a look in one tap', async () => {
  const opened = {
    ...{ photos: [], name: 'Wednesday’s look', dateWorn: '2027-01-06', plannedFor: '' },
    ...{ occasion: '', people: [], jewelryIds: [], details: '' },
  };
  const values = { ...opened, name: 'Opera', dateWorn: '', plannedFor: '1/9/2027' };
  const draft = {
    id: 'opera',
    currency: 'USD',
    values,
    opened,
    route: { name: 'LookForm', params: {} },
  };
  await openApp({ today: '2027-01-06', local: { draft } });
  expect(await screen.findByLabelText('Planned for')).toHaveDisplayValue('01/09/2027');
  await fill({ 'Planned for': 'about 1988' });
  await tap(/^Log it for about 1988/i, 'Pick a date');
  await control('Friday, January 1, 1988');
  await tap('Cancel', 'Save', 'Looks');
  await seeAll('1988, month unknown', 'Opera');
});

test('"Wear today" tells today’s looks apart by their pieces, and ticks outlast the lock', async () => {
  let uptime = 0;
  const today = (id, pieceId) => aLook(id, '2027-01-06', [pieceId], { name: 'Wednesday’s look' });
  await open([today('morning', 'Pin'), today('evening', 'Tiara')], { uptime: () => uptime });
  await tap(/^Ring/, 'Wear today', /^Add to “Wednesday’s look” Tiara$/);
  await seeAll('$100');
  expect(await control(/^Jan 6, 2027 Tiara, Ring$/)).toBeOnTheScreen();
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
  await fill({ Search: 'rimg' });
  await seeAll('Showing results for “ring”');
  await fill({ Search: 'tiara' });
  expect(screen.queryByText('Ring')).toBeNull();
  await tap('Close search');
  expect(await control(/^Ring/)).toBeOnTheScreen();
});
