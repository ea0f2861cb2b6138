const { expect } = require('.');

/** Any control by its accessible name: the whole of a string, or a pattern. */
const control = (page, name) =>
  ['tab', 'radio', 'checkbox', 'switch'].reduce(
    (found, role) => found.or(page.getByRole(role, { name, exact: true })),
    page.getByRole('button', { name, exact: true })
  );

const tap = async (page, ...names) => {
  for (const name of names) await control(page, name).click();
};

/** Types into fields by label. Where a label repeats, the last such field takes it. */
const fill = async (page, valuesByLabel) => {
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).last().fill(value);
  }
};

/** Text on the page in front. Pages behind it stay in the document, inert. */
const shown = (page, text) =>
  page.getByText(text, { exact: true }).and(page.locator(':not([inert] *)'));

const startTrial = async page => {
  await tap(page, 'Start 3-day free trial');
  await expect(control(page, 'Add jewelry')).toBeVisible();
};

/** Opens a fresh install and starts its trial. */
const openApp = async page => {
  await page.goto('/');
  await startTrial(page);
};

module.exports = { control, fill, openApp, shown, startTrial, tap };
