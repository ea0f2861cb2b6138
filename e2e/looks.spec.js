const { expect, test } = require('./support');
const { control, fill, openApp, shown, tap } = require('./support/app');
const { backupFileOf, restoreBackup } = require('./support/backupFile');

const PIECES = ['Ring', 'Pin', 'Cuff', 'Drops'].map((name, at) => ({
  ...{ type: 'jewelry', id: name, name, status: 'owned', createdAt: 10 - at },
  ...(['Cuff', 'Drops'].includes(name) && { setIds: ['set'] }),
}));

test('a plan keeps its day across time zones and midnight, and waits for her answer', async ({
  page,
}) => {
  const session = await page.context().newCDPSession(page);
  const flyTo = timezoneId => session.send('Emulation.setTimezoneOverride', { timezoneId });
  const passTo = async instant => {
    await page.clock.setSystemTime(new Date(instant));
    await page.clock.fastForward('01:01');
  };
  await flyTo('Pacific/Auckland');
  await page.clock.install({ time: new Date('2027-01-08T23:30+13:00') });
  await openApp(page);
  await restoreBackup(page, backupFileOf(PIECES));

  await tap(page, 'Looks', 'Add look');
  await fill(page, { 'Date worn': '2027-01-09' });
  await tap(page, 'Plan it for Jan 9', 'Choose pieces');
  const place = await control(page, /^Drops/).boundingBox();
  await tap(page, /^Cuff/);
  await expect(control(page, 'Suggested: Drops, Same set')).toBeVisible();
  expect(await control(page, /^Drops/).boundingBox()).toEqual(place);
  await tap(page, 'Done', 'Save');
  await expect(shown(page, 'Saturday, Jan 9')).toBeVisible();
  await expect(shown(page, 'Did you wear it?')).toBeHidden();

  await passTo('2027-01-09T00:00+13:00');
  await expect(shown(page, 'Did you wear it?')).toBeVisible();

  await flyTo('Pacific/Honolulu');
  await passTo('2027-01-08T10:00-10:00');
  await expect(shown(page, 'Saturday, Jan 9')).toBeVisible();
  await expect(shown(page, 'Did you wear it?')).toBeHidden();

  await passTo('2027-01-10T08:00-10:00');
  await tap(page, 'Yes, I wore it', 'Calendar');
  await expect(control(page, 'Saturday, January 9, 2027: 1 look')).toBeVisible();
});
