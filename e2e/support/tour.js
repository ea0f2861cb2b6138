const { chooseFile } = require('.');
const { control, tap } = require('./app');
const { drawPiece } = require('./showcase/drawings');

/** Each stop is a name and the taps that lead to it from the stop before. */
const STOPS = [
  ['jewelry'],
  ['filter', 'Location'],
  ['grid', /^Bedroom safe/, 'Show as grid'],
  ['selection', 'Show as list', 'List actions', 'Select pieces', /^Tennis/],
  ['piece', 'Stop selecting', 'Clear filter Bedroom safe', /^Emerald/],
  ['viewer', 'Open photo'],
  ['piece form', 'Close', 'Edit'],
  ['date', 'Pick a date'],
  ['years', /Choose a year/],
  ['appraisal form', 'Cancel', 'Back', 'Add to history', 'Appraisal'],
  ['sale form', 'Back', 'Mark sold'],
  ['send out', 'Back', 'Add to history', 'Loan, repair or consignment'],
  ['a piece’s looks', 'Back', 'All 4 looks'],
  ['piece that is out', 'Back', 'Back', /^Garnet/],
  ['piece in a set', 'Back', /^Sapphire/],
  ['no longer owned', 'Back', '2 pieces that you no longer have'],
  ['sold piece', /^Silver cuff/],
  ['question', 'More actions', 'Delete'],
  ['notice', 'Delete'],
  ['recently deleted', 'Close notice', 'Back', 'More', /^Recently deleted/],
  ['more', 'Restore', 'Close notice', 'Back'],
  ['looks', 'Looks'],
  ['plan', /^Saturday’s wedding/],
  ['pack plans', 'Back', 'Pack for a trip'],
  ['look', 'Back', /^New Year/],
  ['wear again', 'Other days…'],
  ['look form', 'Back', 'Edit'],
  ['piece picker', 'Choose pieces'],
  ['calendar', 'Done', 'Back', 'Back', 'Calendar', 'Previous month'],
  ['wear', 'Most worn', 'Cost per wear'],
  ['travel list', 'Lists'],
  ['travel picker', 'Add pieces'],
  ['wish list', 'Back', 'Wish list'],
  ['wish', /^Moonstone/],
  ['wish form', 'Back', 'Add wish'],
  ['purchases', 'Back', 'Reports'],
  ['purchase group', /^Mall Shop/],
  ['gifts', 'Back', 'Gifts'],
  ['person', /^Grandmother(?!’)/],
  ['slideshow', /^Slideshow/],
  ['keepsake', 'Close', 'Make a keepsake'],
  ['anniversaries', 'Back', 'Back', 'More actions', /^This month/],
  ['sold', 'Back', 'Sold'],
  ['statistics', 'Statistics'],
  ['labels', 'More', 'Locations'],
  ['location check', /^Bedroom safe/, 'Check this location'],
  ['currency', 'Back', 'Back', /^Currency/],
  ['insurance report', 'Cancel', 'Insurance report'],
  ['sync', 'Back', 'Sync'],
  ['subscription', 'Back', 'Subscription'],
  ['security', 'Back', 'Security'],
  ['password', 'Set password'],
];

/** Walks through every page of the showcase, and awaits `visit(name)` on each. */
exports.tour = async (page, backup, visit) => {
  for (const [name, ...taps] of STOPS) {
    await tap(page, ...taps);
    await visit(name);
  }
  await tap(page, 'Back', 'Back');
  await chooseFile(page, () => tap(page, 'Restore backup'), backup);
  await control(page, 'Back').waitFor();
  await visit('restore');
  await tap(page, 'Back');
  await chooseFile(
    page,
    () => tap(page, 'Import CSV or Excel'),
    require.resolve('../../examples/collection.csv')
  );
  await control(page, 'They are all new').waitFor();
  await visit('import');
  await tap(page, 'Rows');
  await visit('import rows');
  await tap(page, 'Back', 'Jewelry');
  const buffer = Buffer.from(await drawPiece(page, ['ring', '#a32d48', '#f0e8e6']));
  const photo = { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
  await chooseFile(page, () => tap(page, 'List actions', 'Add from photos'), photo);
  await control(page, 'Save and next').waitFor();
  await visit('add from photos');
};
