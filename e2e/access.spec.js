const { expect, test } = require('./support');
const { expectAccessible } = require('./support/accessibility');
const { control, fill, openApp, shown, tap } = require('./support/app');

const PASSWORD = 'abcd12';
const RING = 'Emerald ring';

const addRing = async page => {
  await tap(page, 'Add jewelry');
  await fill(page, { Name: RING });
  await tap(page, 'Save');
  await expect(shown(page, RING).first()).toBeVisible();
  await expect(control(page, 'Save')).toBeHidden();
  await page.reload();
};

const choosePassword = async (page, password) => {
  await fill(page, { 'New password': password, 'Repeat new password': password });
  await tap(page, 'Save');
};

const openWithPassword = async page => {
  await openApp(page);
  await addRing(page);
  await tap(page, 'More', 'Security', 'Set password');
  await choosePassword(page, PASSWORD);
  await expect(control(page, 'Change password')).toBeVisible();
};

/** The lock's field takes the focus by itself. */
const typePassword = async (page, password) => {
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.type(password);
  await page.keyboard.press('Enter');
};

const setVisibility = (page, value) =>
  page.evaluate(visibility => {
    Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

test('acceptance check 7: a password has 4 to 10 characters, and locks the next launch', async ({
  page,
}) => {
  await openApp(page);
  await addRing(page);
  await tap(page, 'More', 'Security');
  await expect(shown(page, 'Unavailable on this device.')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Set password');
  await choosePassword(page, 'abc');
  await expect(page.getByRole('alert')).toHaveText(/too short/);
  await choosePassword(page, 'abcdefghijk');
  await expect(page.getByRole('alert')).toHaveText(/too long/);
  await expectAccessible(page);
  await choosePassword(page, PASSWORD);
  await expect(control(page, 'Change password')).toBeVisible();

  await page.reload();
  await expect(shown(page, 'Locked')).toBeVisible();
  expect(await page.content()).not.toContain(RING);
  await expectAccessible(page);
  await typePassword(page, PASSWORD);
  await expect(shown(page, RING)).toBeVisible();
});

test('after a minute away the lock covers a form, which no key reaches and which survives', async ({
  page,
}) => {
  await openWithPassword(page);
  await tap(page, 'Back', 'Jewelry', 'Add jewelry');
  await fill(page, { Name: 'Garnet brooch' });
  await setVisibility(page, 'hidden');
  await page.clock.setSystemTime(Date.now() + 90_000);
  await setVisibility(page, 'visible');

  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Garnet|Emerald/);
  await expect(page.getByText('New piece')).toBeHidden();
  const stops = new Set();
  for (let presses = 0; presses < 10; presses += 1) {
    await page.keyboard.press('Tab');
    stops.add(await page.evaluate(() => document.activeElement.innerText));
  }
  expect([...stops].join()).toContain('Unlock');
  expect([...stops].join()).not.toMatch(/Save|Emerald/);

  await fill(page, { Password: PASSWORD });
  await tap(page, 'Unlock');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Garnet brooch');
});

test('the wait outlasts a reload and a moved clock, and Reset takes the typed word', async ({
  page,
}) => {
  await openWithPassword(page);
  await page.reload();
  for (let tries = 0; tries < 5; tries += 1) {
    await typePassword(page, 'nope');
    await expect(page.getByRole('alert')).toHaveText('That password is wrong.');
  }
  await page.addInitScript(() => {
    const { now } = Date;
    Date.now = () => now() + 3_600_000;
  });
  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/Try again in \d+ seconds/);
  await expect(control(page, 'Unlock')).toBeDisabled();

  await tap(page, 'Forgot password? Reset');
  await expectAccessible(page);
  await fill(page, { 'Type RESET to confirm': 'RESET' });
  await tap(page, 'Reset');
  await expect(page.getByText(/No jewelry yet/)).toBeVisible();
  await page.reload();
  await tap(page, 'More', 'Subscription');
  await expect(shown(page, 'Free trial')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 10: once lapsed, "+" shows the paywall and records stay viewable', async ({
  page,
}) => {
  await openApp(page);
  await addRing(page);
  await page.evaluate(() =>
    localStorage.setItem('localEntitlementService', JSON.stringify({ state: 'expired' }))
  );
  await page.reload();
  await tap(page, 'Not now', 'Add jewelry');
  await expect(shown(page, 'Subscribe to make changes')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Not now', new RegExp(RING));
  await expect(page.getByRole('heading', { name: RING })).toBeVisible();
});
