const { chooseFile, expect, test } = require('./support');
const { control, fill, startTrial, tap } = require('./support/app');
const { backupFileOf, restoreBackup } = require('./support/backupFile');

const PIECES = Array.from({ length: 300 }, (_, at) => ({
  ...{ type: 'jewelry', id: `piece-${at}`, name: `Piece ${at}`, status: 'owned' },
  ...{ createdAt: 1000 - at, purchasePrice: 1000 },
}));
const fileOf = (name, text) => ({ name, mimeType: 'application/pdf', buffer: Buffer.from(text) });

test('a repair, a foreign price and a paper are all there after a restart', async ({ profile }) => {
  let page = await profile.open();
  await startTrial(page);
  await restoreBackup(page, backupFileOf(PIECES));
  await tap(page, 'Jewelry', /^Piece 0/, 'Edit');
  await fill(page, { Price: '€2,400' });
  await fill(page, { 'Price in USD': '2,610' });
  await tap(page, 'Save', 'Add to history', 'Loan, repair or consignment', 'Repair');
  await fill(page, { 'With whom': 'Mall Shop' });
  await tap(page, 'Save', 'Add to history');
  await chooseFile(
    page,
    () => tap(page, 'Receipt or certificate'),
    fileOf('Notes.pdf', 'Not a PDF')
  );
  await expect(page.getByText(/neither a PDF nor a picture/)).toBeVisible();
  await tap(page, 'Close notice', 'Add to history');
  await chooseFile(
    page,
    () => tap(page, 'Receipt or certificate'),
    fileOf('Receipt.pdf', '%PDF-1.4\n')
  );
  await expect(control(page, 'Receipt')).toBeVisible();

  page = await profile.restart();
  await expect(page.getByPlaceholder('Search 300 pieces')).toBeVisible();
  await tap(page, /^Piece 0.*At repair/, 'It’s back');
  await expect(control(page, /^Sent to Mall Shop for repair/)).toBeVisible();
  await expect(page.getByText(/€2,400/)).toBeVisible();
  await expect(control(page, 'Receipt')).toBeVisible();
});
