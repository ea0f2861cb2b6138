const { openApp, tap } = require('../app');
const { backupFileOf, restoreBackup } = require('../backupFile');
const { drawPiece } = require('./drawings');
const { DRAWINGS, RECORDS } = require('./records');

/**
 * The backup file of a small made-up collection, with any further `records` and `drawings`.
 * `finish` may change the whole list of records.
 */
const showcaseBackup = async (page, { records = [], drawings, finish = all => all } = {}) => {
  const photos = {};
  for (const [id, drawing] of Object.entries({ ...DRAWINGS, ...drawings })) {
    photos[`${id}.jpg`] = await drawPiece(page, drawing);
  }
  return backupFileOf(finish([...RECORDS, ...records]), photos);
};

/** Opens the app on the showcase and any `more`, on 6 January 2027. Resolves to its backup file. */
exports.openShowcase = async (page, more) => {
  await page.clock.setSystemTime(new Date('2027-01-06T12:00'));
  await openApp(page);
  const backup = await showcaseBackup(page, more);
  await restoreBackup(page, backup);
  await tap(page, 'Close notice', 'Jewelry');
  return backup;
};
