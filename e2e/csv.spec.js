const { readFileSync } = require('node:fs');
const { join } = require('node:path');
const Papa = require('papaparse');

const { workbookOf } = require('../test/support/workbooks');
const { chooseFile, expect, takeDownload, test } = require('./support');
const { control, openApp, shown, startTrial, tap } = require('./support/app');

const EXAMPLE = join(__dirname, '../examples/collection.csv');

const importFile = (page, file) => chooseFile(page, () => tap(page, 'Import CSV or Excel'), file);
const fileOf = text => ({ name: 'sheet.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
const rowsIn = path =>
  Papa.parse(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;

test('a spreadsheet comes in, survives a restart and goes out with its values', async ({
  profile,
}) => {
  let page = await profile.open();
  await startTrial(page);
  await importFile(page, EXAMPLE);
  await expect(shown(page, '$5,604.50')).toBeVisible();
  await tap(page, 'Import 15 pieces');
  await expect(shown(page, 'Imported 15 pieces')).toBeVisible();

  page = await profile.restart();
  await expect(shown(page, 'Emerald halo ring')).toBeVisible();
  await tap(page, 'More');
  const { name, path } = await takeDownload(page, () => tap(page, 'Export CSV'));
  expect(name).toMatch(/^jewelry-\d{4}-\d\d-\d\d\.csv$/);
  expect(rowsIn(path)).toMatchObject(
    rowsIn(EXAMPLE).map(row => ({
      Name: row.Item,
      Location: row['Kept in'],
      Gemstones: row.Stones,
      Price: row['Price paid'].replace(',', ''),
      'Gift from': row['Given by'],
      'Gift date': row['Date received'],
      'Sold amount': row['Sold for'],
      Notes: row.Notes,
    }))
  );

  await importFile(page, path);
  await expect(page.getByText('This file is already in')).toBeVisible();
});

test('the preview is corrected by keyboard', async ({ page }) => {
  await openApp(page);
  await importFile(page, fileOf('Objet;Date;Prix\nBague;03/04/2020;1.234,56'));
  await expect(page.getByRole('alert')).toContainText('Every piece needs a name');
  const press = name => control(page, name).press('Enter');
  for (const name of ['Objet (“Bague”) · suggested', 'Price', 'Apr 3, 2020']) {
    await press(name);
  }
  await expect(shown(page, '$1,234.56').first()).toBeVisible();
  await press('Import 1 piece');
  await expect(shown(page, 'Imported 1 piece')).toBeVisible();
  await expect(control(page, 'Back')).toBeHidden();
  await tap(page, /^Bague/);
  await expect(page.getByText('Apr 3, 2020')).toHaveCount(1);
});

test('a workbook’s sheets come in with the picture over a row', async ({ page }) => {
  const bytes = readFileSync(join(__dirname, '../docs/screens.png'));
  const pictures = [{ bytes, row: 1, column: 2 }];
  const sheets = [
    {
      name: 'Rings',
      rows: [
        ['Name', 'Price'],
        ['Signet', 95.5],
      ],
      pictures,
    },
    {
      name: 'Pins',
      rows: [
        ['Item', 'Cost'],
        ['Bar pin', 4],
      ],
    },
  ];
  await openApp(page);
  await importFile(page, { ...fileOf(workbookOf(sheets)), name: 'box.xlsx' });
  await expect(page.getByText('The sheet “Pins” is left out')).toBeVisible();
  await expect(control(page, 'Import 1 piece from 1 of 2 sheets')).toBeVisible();
  await tap(page, 'Pins');
  await expect(shown(page, '$99.50')).toBeVisible();
  await tap(page, 'Import 2 pieces');
  await expect(control(page, /^Signet/).locator('img')).toHaveJSProperty('complete', true);
});

test('a file past the row limit is refused with what to do', async ({ page }) => {
  await openApp(page);
  await importFile(page, fileOf(`Name\n${'Ring\n'.repeat(50001)}`));
  await expect(page.getByText('more than 50,000 rows. Split it')).toBeVisible();
});
