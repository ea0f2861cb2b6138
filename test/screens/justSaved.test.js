import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLook } from '../support/records';
import { control, fill, openApp, settle, tap } from '../support/screenApp';

const records = [aPiece('Ring'), aLook('Gala', '2026-12-20', ['Ring'])];

test('a piece named in the photo queue ends a search that would hide it', async () => {
  await openApp({ records });
  await fill({ Search: 'ring' });
  phone.nextPhoto();
  await tap('List actions', 'Add from photos', 'Take a photo');
  await fill({ Name: 'Tiara' });
  await tap('Save and next', 'Done');
  expect(await control(/^Tiara/)).toBeOnTheScreen();
});

test('a look that is logged on another tab ends a search that would hide it', async () => {
  await openApp({ records, today: '2027-01-06' });
  await tap('Looks', 'Search');
  await fill({ Search: 'gala' });
  await tap('Jewelry', /^Ring/, 'Wear today', 'Back', 'Looks');
  expect(await control(/^Wednesday, Jan 6/)).toBeOnTheScreen();
});

test('ticks in a look’s picker are in the form’s draft before Done', async () => {
  const relaunch = await openApp({ records });
  await tap('Looks', 'Add look', 'Choose pieces', /^Ring/);
  await settle(600);
  await relaunch();
  expect(await control('Remove Ring')).toBeOnTheScreen();
});
