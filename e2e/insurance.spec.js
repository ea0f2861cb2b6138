const { readFileSync } = require('node:fs');

const { expect, takeDownload, test } = require('./support');
const { fill, openApp, shown, tap } = require('./support/app');
const { backupFileOf, drawRing, restoreBackup } = require('./support/backupFile');

const NAMES = ['<b>Ring</b>', 'خاتم الجدة', '翡翠の指輪'];

/** The first 23 are of gold, appraised at $100.50, $201 and so on. */
const PIECES = Array.from({ length: 30 }, (_, at) => ({
  type: 'jewelry',
  id: `piece-${at}`,
  name: NAMES[at] ?? `Piece ${at}`,
  status: 'owned',
  material: at < 23 ? 'Gold' : 'Silver',
  locationId: 'attic',
  appraisals: [{ id: 'only', appraisedValue: 10050 * (at + 1) }],
  photos: [{ fileName: 'ring.jpg' }],
}));

test.beforeEach(async ({ page }) => {
  await openApp(page);
  const records = [...PIECES, { type: 'location', id: 'attic', name: 'Attic' }];
  await restoreBackup(page, backupFileOf(records, { 'ring.jpg': await drawRing(page, 150) }));
});

test('23 pieces marked stolen give a report of just those, whose total equals their appraisals', async ({
  page,
  context,
}) => {
  await tap(page, 'Jewelry');
  await page.getByLabel('Search', { exact: true }).first().fill('gold');
  await tap(page, 'List actions', 'Select pieces', 'Select all');
  await expect(shown(page, '23 selected')).toBeVisible();
  await tap(page, 'More actions', /lost or stolen/);
  await fill(page, { 'Lost date': '2025-12-02', 'Police or claim number': 'PD-4471' });
  await tap(page, 'Save');
  await expect(shown(page, 'Lost or stolen').first()).toBeVisible();
  await page.reload();

  await tap(page, /^Status/, /^Lost or stolen/, 'List actions', /^Insurance report/);
  await expect(shown(page, '$27,738')).toBeVisible();
  const { name, path } = await takeDownload(page, () => tap(page, 'Download as a web page'));
  expect(name).toMatch(/^insurance-report-\d{4}-\d\d-\d\d\.html$/);

  const report = await context.newPage();
  await report.setContent(readFileSync(path, 'utf8'));
  const names = await report.getByRole('heading', { level: 3 }).allTextContents();
  expect(names.sort()).toEqual(
    PIECES.slice(0, 23)
      .map(piece => piece.name)
      .sort()
  );
  await expect(report.locator('.figure')).toHaveText(['23', '$27,738', 'Not known', '0']);
  await expect(report.getByText('Lost or stolen · Dec 2, 2025 · Reference PD-4471')).toHaveCount(
    23
  );
  await expect(report.locator('body')).not.toContainText('Attic');
  const widths = await report
    .getByRole('img')
    .evaluateAll(images => images.map(image => image.naturalWidth));
  expect(widths).toEqual(Array(23).fill(1000));
});

test('from More, everything owned goes to the print dialog, and is gone from the page afterwards', async ({
  page,
}) => {
  await page.evaluate(() => {
    const watchFrame = ({ target }) => {
      target.contentWindow?.addEventListener('beforeprint', ({ target: frame }) => {
        const { body, images } = frame.document;
        window.printed = {
          text: body.textContent,
          photos: [...images].filter(image => image.naturalWidth > 0).length,
        };
      });
    };
    document.addEventListener('load', watchFrame, true);
  });
  await tap(page, 'Insurance report', 'Include storage locations', 'Print or save as PDF');
  await expect
    .poll(() => page.evaluate(() => window.printed))
    .toEqual({ text: expect.stringContaining('Kept inAttic'), photos: 30 });
  // A browser without a window never closes its dialog.
  await page.evaluate(() => window.frames[0]?.dispatchEvent(new Event('afterprint')));
  await expect(page.locator('iframe')).toHaveCount(0);
});
