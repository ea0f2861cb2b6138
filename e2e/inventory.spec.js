const { chooseFile, expect, test } = require('./support');
const { control, fill, openApp, shown, startTrial, tap } = require('./support/app');
const { importSheet, sheetOf, statistics } = require('./support/collection');
const { drawPiece } = require('./support/showcase/drawings');

test('375 pieces are moved, stolen, found, sold and restored, and add up after a restart', async ({
  profile,
}) => {
  const pieces = Array.from({ length: 375 }, (_, at) => [
    `${at < 23 ? 'Amulet' : 'Bead'} ${at}`,
    10,
    30,
  ]);
  let page = await profile.open();
  await startTrial(page);
  await importSheet(page, sheetOf([['Name', 'Price', 'Value'], ...pieces]), 375);

  await fill(page, { Search: 'amulet' });
  await tap(page, 'List actions', 'Select pieces', 'Select all', 'Move');
  await fill(page, { 'Find or add a name': 'Bedroom safe' });
  await tap(page, 'Add “Bedroom safe”');
  await expect(shown(page, 'Moved 23 pieces to Bedroom safe')).toBeVisible();
  await tap(page, 'Clear search', 'Location', 'Bedroom safe 23');
  await tap(
    page,
    'List actions',
    'Select pieces',
    'Select all',
    'More actions',
    'Mark lost or stolen'
  );
  await fill(page, { 'Police or claim number': 'CR-2027-114' });
  await tap(page, 'Save');
  await expect(shown(page, 'Nothing matches')).toBeVisible();
  await tap(page, 'Undo');
  await expect(shown(page, '23 pieces · $230 spent')).toBeVisible();

  await tap(page, /^Amulet 0 /, 'Mark sold');
  await fill(page, { 'Sale price, before fees': '45.50' });
  await tap(page, 'Save');
  await expect(shown(page, '$35.50')).toBeVisible();
  await tap(page, 'Back', /^Amulet 1 /, 'More actions', 'Delete', 'Delete');
  await expect(shown(page, /^21 pieces/)).toBeVisible();
  await tap(page, 'More', /^Recently deleted/, 'Restore');
  await expect(shown(page, 'Nothing deleted')).toBeVisible();

  page = await profile.restart();
  expect(await statistics(page)).toMatchObject({
    'Items owned': '374',
    'Money spent': '$3,750',
    'Appraised value': '$11,220',
    'Items sold': '1',
    'Money received': '$45.50',
  });
});

test('the list keeps her place after a page and in the grid, Tab follows its order, and the focus returns', async ({
  page,
}) => {
  await openApp(page);
  await importSheet(
    page,
    sheetOf([['Name'], ...Array.from({ length: 600 }, (_, at) => [`Bead ${at}`])]),
    600
  );
  const list = page.getByTestId('rows');
  await list.evaluate(element => Object.assign(element, { scrollTop: 84 * 400 }).scrollTop);
  await tap(page, 'Bead 402', 'Edit');
  await fill(page, { Name: 'Blue bead' });
  await tap(page, 'Save');
  await expect(control(page, 'Edit')).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, 'Blue bead')).toBeInViewport();
  for (const view of ['Show as grid', 'Show as list']) {
    await tap(page, view);
    await expect(control(page, 'Blue bead')).toBeInViewport();
  }

  await tap(page, 'Sort', 'Name', 'Add jewelry');
  await fill(page, { Name: 'Bead 150 b' });
  await tap(page, 'Save');
  await expect(control(page, 'Bead 150 b')).toBeInViewport();

  await tap(page, 'Sort', 'Recently added', 'Sort', 'Name');
  await expect(list.getByRole('button', { name: /^Bead/ }).first()).toHaveAccessibleName('Bead 0');
  await control(page, 'Bead 0').focus();
  for (const name of ['Bead 1', 'Bead 2', 'Bead 3']) {
    await page.keyboard.press('Tab');
    await expect(control(page, name)).toBeFocused();
  }
  await page.keyboard.press('Enter');
  await control(page, 'Edit').press('Enter');
  await control(page, 'Save').press('Enter');
  await expect(control(page, 'Edit')).toBeFocused();
  await control(page, 'Back').press('Enter');
  await expect(control(page, 'Bead 3')).toBeFocused();
});

test('the showcase restores from the empty list, whose first photo is near the top', async ({
  page,
}) => {
  await openApp(page);
  await chooseFile(
    page,
    () => tap(page, 'Restore backup'),
    require.resolve('../examples/showcase.zip')
  );
  await tap(page, 'Restore');
  await expect(control(page, /^Emerald halo ring/)).toBeVisible();
  const { y } = await page.getByTestId('photo').first().boundingBox();
  expect(y).toBeLessThan(0.22 * 844);
});

test('a second tab is told to use the first, and can take over when that closes', async ({
  profile,
}) => {
  const first = await profile.open();
  await startTrial(first);
  const second = await profile.open();
  await expect(shown(second, /already open in another tab/)).toBeVisible();
  await first.close();
  await tap(second, 'Try again');
  await expect(control(second, 'Add jewelry')).toBeVisible();
});

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a gift on New Year’s Day stays on that day, also when saved again', async ({ page }) => {
      const gifts = [
        ['Ring', 'Aunt', '2024-01-01'],
        ['Pin', 'Aunt', '1927-12-31'],
      ];
      await openApp(page);
      await importSheet(page, sheetOf([['Name', 'Gift from', 'Gift date'], ...gifts]), 2);
      await tap(page, 'Ring', 'Edit');
      await fill(page, { 'Gift occasion': 'Luck' });
      await tap(page, 'Save');
      await expect(shown(page, 'Jan 1, 2024 · Luck')).toBeVisible();
      await tap(page, 'Back', 'Reports', 'Gifts', 'More actions', /^Group by/, 'Year');
      await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2024', '1927']);
    });
  });
}

test('the browser’s Back closes a dialog, asks about a changed form, and then leaves', async ({
  page,
}) => {
  await openApp(page);
  await tap(page, 'Add jewelry');
  await fill(page, { Name: 'Ring' });
  await tap(page, /^Location/);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.goBack();
  await tap(page, 'Discard');
  await expect(control(page, 'Add jewelry')).toBeVisible();
  await page.evaluate(() => window.history.back());
  await expect(page).toHaveURL('about:blank');
});

test('the second half of a double click does not land on the page beneath', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Add jewelry');
  await fill(page, { Name: 'Ring' });
  await tap(page, 'Save');
  await control(page, 'Ring').waitFor();
  await control(page, 'Reports').dispatchEvent('click', { detail: 2 });
  await expect(control(page, 'Jewelry')).toHaveAttribute('aria-selected', 'true');
  await control(page, 'Reports').dispatchEvent('click', { detail: 1 });
  await expect(control(page, 'Reports')).toHaveAttribute('aria-selected', 'true');
});

test('Save waits for a photo that is still being stored', async ({ page }) => {
  await openApp(page);
  const buffer = await drawPiece(page, ['ring', 'teal', 'ivory']);
  await tap(page, 'Add jewelry');
  await fill(page, { Name: 'Ring' });
  await chooseFile(page, () => tap(page, 'Add photo'), {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await tap(page, 'Save', 'Ring');
  await expect(control(page, 'Open photo')).toBeVisible();
});
