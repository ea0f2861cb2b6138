const { openApp, tap } = require('../app');
const { backupFileOf, restoreBackup } = require('../backupFile');
const { drawPiece } = require('./drawings');
const { DRAWINGS, RECORDS } = require('./records');

/** Opens the app on a small made-up collection, on 6 January 2027. Resolves to its backup file. */
exports.openShowcase = async page => {
  await page.clock.setSystemTime(new Date('2027-01-06T12:00'));
  await openApp(page);
  const photos = {};
  for (const [id, drawing] of Object.entries(DRAWINGS)) {
    photos[`${id}.jpg`] = await drawPiece(page, drawing);
  }
  const backup = backupFileOf(RECORDS, photos);
  await restoreBackup(page, backup);
  await tap(page, 'Close notice', 'Jewelry');
  return backup;
};
