const { chooseFile, expect, test } = require('./support');
const { expectAccessible, expectToFit } = require('./support/accessibility');
const { control, openApp, shown, startTrial, tap } = require('./support/app');
const { drawRing } = require('./support/backupFile');

const count = length => Array.from({ length }, (_, index) => index + 1);
const asFile = (name, bytes) => ({ name, mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
// Bytes after a JPEG's end are ignored, and make it another picture.
const asPicture = (name, jpeg) =>
  asFile(name, Buffer.concat([Buffer.from(jpeg), Buffer.from(name)]));
const addFromPhotos = (page, files) => chooseFile(page, () => tap(page, 'Add from photos'), files);

/** Counts every tap from now on, across reloads. */
const countTaps = async page => {
  const taps = { count: 0 };
  await page.exposeFunction('noteTap', () => {
    taps.count += 1;
  });
  const listen = () => window.addEventListener('pointerdown', () => window.noteTap(), true);
  await page.addInitScript(listen);
  await page.evaluate(listen);
  return taps;
};

// The tests with many writes take a profile on disk, where storage is far quicker than in a private window.

test('30 photos become 30 named pieces in at most 33 taps, a restart included', async ({
  profile,
}) => {
  const page = await profile.open();
  await startTrial(page);
  const ring = await drawRing(page, 20);
  const taps = await countTaps(page);
  await addFromPhotos(page, [
    asFile('notes.jpg', 'No picture'),
    ...count(30).map(number => asPicture(`IMG_${1000 + number}.jpg`, ring)),
  ]);
  await expect(page.getByText(/could not be read as a picture: notes\.jpg/)).toBeVisible();

  for (const number of count(30)) {
    await expect(shown(page, `Photo ${number} of 30`)).toBeVisible();
    if (number === 3) {
      await expectAccessible(page, 'photo queue');
      await expectToFit(page, 'photo queue');
      await expect(control(page, 'Photo 2, added')).toBeVisible();
      await page.reload();
      await tap(page, '28 photos are waiting for a name');
    }
    await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
    await page.keyboard.insertText(`Ring ${number}`);
    await tap(page, 'Save and next');
  }
  await expect(shown(page, 'You have 30 new pieces.')).toBeVisible();
  await tap(page, 'Done');
  await expect(page.getByPlaceholder('Search 30 pieces')).toBeVisible();
  expect(taps.count).toBeLessThanOrEqual(33);
});

test('250 photos named in an imported sheet reach their pieces in at most 5 taps', async ({
  profile,
}) => {
  const page = await profile.open();
  await startTrial(page);
  const sheet = ['Name,Photo', ...count(250).map(number => `Piece ${number},DSC${number}.JPG`)];
  await tap(page, 'More');
  await chooseFile(
    page,
    () => tap(page, 'Import CSV or Excel'),
    asFile('box.csv', sheet.join('\n'))
  );
  await tap(page, 'Import 250 pieces');
  await expect(control(page, 'Import 250 pieces')).toBeHidden();
  await expect(control(page, 'Undo')).toBeVisible();
  await page.reload();

  const dot = await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 20, height: 20 } });
  const taps = await countTaps(page);
  await tap(page, 'List actions');
  await addFromPhotos(
    page,
    count(250).map(number => asPicture(`DSC${number}.jpg`, dot))
  );
  await tap(page, 'Add 250 photos to their pieces');
  await expect(shown(page, '250 photos added')).toBeVisible({ timeout: 300_000 });
  await tap(page, 'Done');
  await expect(
    control(page, /^Piece /)
      .first()
      .getByTestId('photo')
  ).toBeVisible();
  expect(taps.count).toBeLessThanOrEqual(5);
});

test('on a slow phone, no quick key or tap is lost', async ({ page }) => {
  await openApp(page);
  const ring = await drawRing(page, 20);
  await addFromPhotos(
    page,
    count(12).map(number => asPicture(`IMG_${1000 + number}.jpg`, ring))
  );
  await expect(page.getByRole('textbox', { name: 'Name' })).toBeFocused();
  const browser = await page.context().newCDPSession(page);
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  await page.keyboard.type('Ruby ring\nOpal pin\nJade cuff\n');
  await control(page, 'Same piece as last').click({ clickCount: 3 });
  await control(page, 'Skip').click({ clickCount: 5 });
  await page.keyboard.type('Cameo\n');
  await browser.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(shown(page, '7 photos added')).toBeVisible();
  await expect(page.getByText('You have 4 new pieces. 5 photos stay')).toBeVisible();
  await tap(page, 'Done');
  for (const name of [/^Ruby ring/, /^Opal pin/, /^Jade cuff/, /^Cameo/]) {
    await expect(control(page, name)).toBeVisible();
  }
});
