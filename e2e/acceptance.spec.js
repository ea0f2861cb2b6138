const { expect, test } = require('./support');
const { control, fill, openApp, shown, tap } = require('./support/app');
const { statistics } = require('./support/collection');

// Checks 7, 9, 10 and 11 stand with their topics. Checks 8 and 12 need a phone's hardware and cloud.

const addPiece = async (page, section, values) => {
  await tap(page, 'Jewelry', 'Add jewelry', section);
  await fill(page, values);
  await tap(page, 'Save');
};

test('acceptance checks 1 to 6, as one collection grows', async ({ page }) => {
  await page.clock.setSystemTime(new Date('2027-06-15T12:00'));
  await openApp(page);

  await test.step('1: a fresh install is empty, and its statistics are all zero', async () => {
    await expect(shown(page, 'No jewelry yet — add your first piece.')).toBeVisible();
    const figures = Object.values(await statistics(page));
    expect(figures).toEqual(['0', '$0', '$0', '0', '$0', '0', '0', '0']);
  });

  await test.step('2: a new ring is listed, and reported under its store', async () => {
    await tap(page, 'Jewelry', 'Add jewelry', 'Purchase', 'Add gemstone');
    await fill(page, {
      Name: 'Ring',
      Price: '250',
      Store: 'Mall Shop',
      'Purchase date': '3/14/2027',
    });
    await fill(page, { Stone: 'Diamond' });
    await tap(page, 'Add gemstone');
    await fill(page, { Stone: 'Ruby' });
    await tap(page, 'Save', /^Ring/);
    await expect(shown(page, /^(Diamond|Ruby) × 1$/)).toHaveCount(2);
    await tap(page, 'Back', 'Reports', 'Purchases');
    await expect(control(page, 'Mall Shop 1 piece $250')).toBeVisible();
  });

  await test.step('3: two months make two groups', async () => {
    await addPiece(page, 'Purchase', {
      Name: 'Cuff',
      Price: '80.5',
      'Purchase date': 'April 2027',
    });
    await tap(page, 'Reports', 'Month');
    await expect(control(page, 'March 2027 1 piece $250')).toBeVisible();
    await expect(control(page, 'April 2027 1 piece $80.50')).toBeVisible();
  });

  await test.step('4: a sold piece leaves the travel list and is counted', async () => {
    await addPiece(page, 'Purchase', { Name: 'Locket', Price: '120' });
    await tap(page, /^Locket/, 'Add to travel list', 'Mark sold');
    await fill(page, { 'Sale price, before fees': '100' });
    await tap(page, 'Save');
    await expect(shown(page, 'Loss')).toBeVisible();
    await tap(page, 'Back', 'Lists');
    await expect(shown(page, 'Nothing to pack yet')).toBeVisible();
    await tap(page, 'Reports', 'Sold');
    await expect(control(page, 'Locket Jun 15, 2027 $100 $20 loss')).toBeVisible();
    expect(await statistics(page)).toMatchObject({ 'Items sold': '1', 'Money received': '$100' });
  });

  await test.step('5: a gift appears with its giver', async () => {
    await addPiece(page, 'Gift or inherited', { Name: 'Pearls', 'Gift from': 'Grandmother' });
    await tap(page, 'Reports', 'Gifts');
    await expect(control(page, 'Grandmother 1 gift')).toBeVisible();
    await expect(control(page, 'Pearls')).toBeVisible();
  });

  await test.step('6: a bought wish becomes a piece', async () => {
    await tap(page, 'Lists', 'Wish list', 'Add wish');
    await fill(page, { Name: 'Opal pin', Price: '80' });
    await tap(page, 'Save', 'Bought');
    await expect(page.getByRole('textbox', { name: 'Price' })).toHaveValue('80');
    await tap(page, 'Save');
    expect(await statistics(page)).toMatchObject({ 'Wish list': '0', 'Money spent': '$530.50' });
  });
});
