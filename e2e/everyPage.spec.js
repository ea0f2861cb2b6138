const { expect, test } = require('./support');
const { expectAccessible, expectToFit, VISUAL_RULES } = require('./support/accessibility');
const { control, openApp, shown } = require('./support/app');
const { openShowcase } = require('./support/showcase');
const { tour } = require('./support/tour');

test('a full tour passes axe, and asks for nothing beyond its own address', async ({
  page,
  baseURL,
}) => {
  const origins = new Set();
  page.context().on('request', request => origins.add(new URL(request.url()).origin));
  await tour(page, await openShowcase(page), name => expectAccessible(page, name));
  expect([...origins]).toEqual([baseURL]);
});

test.describe('in the dark, 320 px wide, with text at 200%', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('every page can be reached, fits and passes axe', async ({ page }) => {
    const backup = await openShowcase(page);
    await page.evaluate(() => document.documentElement.style.setProperty('font-size', '200%'));
    await tour(page, backup, async name => {
      await expectToFit(page, name);
      await expectAccessible(page, name, VISUAL_RULES);
    });
  });
});

test('a piece is added, filed, opened and deleted by keyboard alone', async ({ page }) => {
  const tabTo = async target => {
    await target.waitFor();
    for (let stops = 0; stops < 60; stops += 1) {
      if (await target.evaluate(element => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  };
  const press = async (name, key = 'Enter') => {
    await tabTo(control(page, name));
    await page.keyboard.press(key);
  };
  await openApp(page);

  await press('Add jewelry');
  await tabTo(page.getByRole('textbox', { name: 'Name' }));
  await page.keyboard.type('Opal ring');
  await press('Category: Rings');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(control(page, 'Category: Rings')).toBeFocused();
  await press('Category: Rings');
  await press('Pendants', 'Space');
  await press('Gift or inherited', 'Space');
  await expect(control(page, 'Gift or inherited')).toBeChecked();
  await press('Save');

  await press(/^Opal ring/);
  await expect(shown(page, 'Pendants')).toBeVisible();
  await press('More actions');
  await press('Delete');
  await press('Delete');
  await press('Reports', 'Space');
  await expect(control(page, 'Purchases')).toBeVisible();
});
