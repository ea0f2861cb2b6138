const { expect, test } = require('./support');
const { control, openApp, tap } = require('./support/app');
const { backupFileOf, restoreBackup } = require('./support/backupFile');

const PIECES = Array.from({ length: 60 }, (_, at) => ({
  ...{ type: 'jewelry', id: `piece-${at}`, status: 'owned' },
  name: `Ring ${100 + at}`,
}));

// The `problems` fixture fails the test if FlashList throws.
test('the grid can be searched in the instant that it appears', async ({ page }) => {
  await openApp(page);
  await restoreBackup(page, backupFileOf(PIECES));
  await tap(page, 'Jewelry', 'Show as grid');
  await expect(control(page, 'Show as list')).toBeVisible();
  await page.addInitScript(() => {
    // Types the name of the fifth tile after the tiles are laid out, and before their sizes are reported.
    const tileWatcher = new MutationObserver(() => {
      const fifth = document.body?.textContent.match(/Ring 1\d\d/g)?.[4];
      if (!fifth) return;
      tileWatcher.disconnect();
      const layoutWatcher = new ResizeObserver(() => {
        layoutWatcher.disconnect();
        document.querySelector('input[aria-label=Search]').focus();
        document.execCommand('insertText', false, fifth);
      });
      layoutWatcher.observe(document.body);
    });
    tileWatcher.observe(document, { childList: true, subtree: true });
  });

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Search' })).toHaveValue(/^Ring/);
  await expect(control(page, /^Ring/)).toHaveCount(1);
});
