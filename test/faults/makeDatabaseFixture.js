// Writes the database of this format that later releases must open: FOLDER/jewelry.sqlite.
const fs = require('node:fs');
const { join } = require('node:path');

require('../../dev_scripts/loadSource');
const { DraftActions } = require('../../src/actions');
const { ROUTES } = require('../../src/pages/routes');
const { fillCollection } = require('../support/backups');
const { startHeadlessApp } = require('../support/headlessApp');
const { createNodeDevice } = require('../support/nodeDevice');
const { formOver } = require('../support/records');

const make = async folder => {
  if (!folder) throw new Error('Usage: node test/faults/makeDatabaseFixture.js FOLDER');
  const device = createNodeDevice({
    hasLog: true,
    time: Date.UTC(2026, 5, 1, 12),
    randomId: () => 'first-phone',
  });
  const app = await startHeadlessApp({ device });
  await fillCollection(app);
  const typed = {
    name: 'Unsaved locket',
    purchasePrice: '12.50',
    photos: [{ fileName: 'draft.jpg', caption: '' }],
  };
  const form = formOver({ type: 'jewelry', id: 'locket' }, typed);
  await app.dispatch(DraftActions.keep({ ...form, route: { name: ROUTES.pieceForm, params: {} } }));
  await app.close();
  fs.copyFileSync(join(device.folder, 'jewelry.db'), join(folder, 'jewelry.sqlite'));
  fs.rmSync(device.folder, { recursive: true });
};

make(process.argv[2]);
