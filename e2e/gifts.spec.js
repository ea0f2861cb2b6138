const { readFileSync } = require('node:fs');

const { expect, takeDownload, test } = require('./support');
const { fill, openApp, shown, tap } = require('./support/app');
const { backupFileOf, drawRing, restoreBackup } = require('./support/backupFile');

const GIFTS = Array.from({ length: 7 }, (_, at) => ({
  ...{ type: 'jewelry', id: `ring-${at}`, name: `Ring ${at}`, status: 'owned' },
  giftFrom: ['Sister', 'Aunt Margaret', 'Godfather'][at - 4] ?? 'Grandmother',
  giftDate: `${1990 + at}`,
  // From none to as much as shares a page with its photo.
  story: 'She wore it to every wedding in the family. '.repeat(at * 9) || undefined,
  photos: [{ fileName: 'ring.jpg' }],
}));

/** The top of each photo that is wholly in sight above the tab bar. */
const topsOfPhotos = async page => {
  const { y: bottom } = await page.getByRole('tab', { name: 'Reports' }).boundingBox();
  const photos = page.locator('[data-testid="photo"]:not([inert] *)');
  const boxes = await photos.evaluateAll(all =>
    all.map(one => one.getBoundingClientRect().toJSON())
  );
  return boxes
    .filter(box => box.bottom <= bottom && box.right <= page.viewportSize().width)
    .map(box => box.top);
};

test('the jewelry comes first, a slideshow turns by a swipe, and a keepsake gives each piece a page', async ({
  page,
  context,
}) => {
  await openApp(page);
  await restoreBackup(page, backupFileOf(GIFTS, { 'ring.jpg': await drawRing(page, 150) }));
  await page.setViewportSize({ width: 360, height: 640 });
  await tap(page, 'Close notice', 'Reports', 'Gifts');
  await expect.poll(async () => (await topsOfPhotos(page)).length).toBeGreaterThanOrEqual(3);
  await page.setViewportSize({ width: 390, height: 844 });
  await expect.poll(async () => (await topsOfPhotos(page)).length).toBe(6);
  expect(Math.min(...(await topsOfPhotos(page)))).toBeLessThan(0.3 * 844);

  await tap(page, /^Grandmother/, /^Slideshow/);
  await expect(shown(page, '1 of 4')).toBeVisible();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('heading', { name: 'Ring 1' })).toBeInViewport({ ratio: 1 });
  await page.mouse.move(200, 300);
  await page.mouse.wheel(300, 0);
  await expect(shown(page, '3 of 4')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ring 2' })).toBeInViewport({ ratio: 1 });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('heading', { name: 'Ring 2' })).toBeInViewport();
  await expect(shown(page, '3 of 4')).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  // The last page disables the button that has the focus.
  await tap(page, 'Next piece');
  await expect(shown(page, '4 of 4')).toBeVisible();
  await page.keyboard.press('Escape');

  await tap(page, 'Make a keepsake');
  await fill(page, { Dedication: 'For Mia,\n\nwith love\n'.repeat(4) });
  const { path } = await takeDownload(page, () => tap(page, 'Download as a web page'));
  const keepsake = await context.newPage();
  await keepsake.setContent(readFileSync(path, 'utf8'));
  for (const format of ['Letter', 'A4']) {
    const pdf = (await keepsake.pdf({ format })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(5);
  }
});
