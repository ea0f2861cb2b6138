const { expect, chooseFile } = require('.');
const { control, tap } = require('./app');

/** Imports a sheet through More, as it is matched by itself, and returns to the Jewelry tab. */
const importSheet = async (page, file, count) => {
  await tap(page, 'More');
  await chooseFile(page, () => tap(page, 'Import CSV or Excel'), file);
  await tap(page, `Import ${count} pieces`, 'Jewelry');
  await expect(control(page, 'Sort')).toBeVisible();
};

const sheetOf = rows => ({
  name: 'sheet.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.map(row => row.join(',')).join('\n')),
});

/** Opens Reports > Statistics, and gives each card's figure by its label. */
const statistics = async page => {
  await tap(page, 'Reports', 'Statistics');
  await page.getByRole('group').first().waitFor();
  const labels = await page
    .getByRole('group')
    .evaluateAll(cards => cards.map(card => card.ariaLabel));
  return Object.fromEntries(labels.map(label => label.split(': ')));
};

module.exports = { importSheet, sheetOf, statistics };
