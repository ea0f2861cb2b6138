import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BackupActions,
  CsvActions,
  DraftActions,
  JewelryActions,
  TravelActions,
} from '../../src/actions';
import { MIGRATIONS } from '../../src/database/migrations';
import { launch } from '../../src/launch';
import { selectPieces } from '../../src/selectors';
import { backUp, fillCollection } from '../support/backups';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice, pickedFile } from '../support/nodeDevice';
import { formOver } from '../support/records';

const NOW = Date.UTC(2026, 5, 1, 12);
const NOTES = 'Kept in its own box. '.repeat(10);

const numbered = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const pieces = (count, prefix) => numbered(count, at => aPiece(`${prefix}${at}`, { notes: NOTES }));
const jpeg = name => Buffer.from(`\xff\xd8${name.repeat(500)}\xff\xd9`, 'latin1');

const pick = (device, path) =>
  Object.assign(device, { files: { ...device.files, pick: async () => pickedFile(path) } });

/** Holds the clock and restarts the ids, so that every run of an action stores the same. */
export const repeatable = device => {
  let count = 0;
  const randomId = () => {
    count += 1;
    return `id-${count}`;
  };
  return Object.assign(device, { now: () => NOW, randomId });
};

/** The collection that the actions start from: pieces on a trip, a wish and an open form. */
export const prepareCollection = async (device, size) => {
  const app = await startHeadlessApp({ device: repeatable(device) });
  const owned = pieces(size, 'owned');
  await device.photos.writeBytes('wished.jpg', jpeg('wished'));
  const photos = [{ fileName: 'wished.jpg' }];
  await app.put(...owned, { type: 'wishItem', id: 'brooch', name: 'Brooch', priority: 1, photos });
  await app.dispatch(TravelActions.add(owned.slice(0, size / 4).map(({ id }) => id)));
  await app.dispatch(DraftActions.keep({ id: 'bought', values: { name: 'Broo', photos } }));
  await app.close();
};

/** Writes a spreadsheet, and another phone's backup that conflicts with the collection. */
export const prepareInputs = async (folder, size) => {
  const rows = numbered(size, at => `Pin ${at},Drawer ${at % 3},€${at},${NOTES}`);
  writeFileSync(join(folder, 'sheet.csv'), ['Name,Location,Price,Notes', ...rows].join('\n'));

  const other = await startHeadlessApp({
    device: createNodeDevice({ folder: join(folder, 'other'), time: NOW + 1 }),
  });
  await fillCollection(other);
  await other.put(...pieces(size, 'restored'), aPiece('owned0', { name: 'Renamed elsewhere' }));
  writeFileSync(join(folder, 'backup.zip'), await backUp(other));
  await other.close();
};

/** What the owner does in an open app. Each changes several kinds of record at once. */
export const ACTIONS = {
  save: async ({ device, dispatch }) => {
    await device.photos.writeBytes('taken.jpg', jpeg('taken'));
    const photos = ['wished.jpg', 'taken.jpg'].map(fileName => ({ fileName, caption: '' }));
    const typed = { name: 'Brooch', purchasePrice: '80', notes: NOTES.repeat(50), photos };
    await dispatch(
      JewelryActions.save(formOver({ type: 'jewelry', id: 'bought' }, typed), 'brooch')
    );
  },
  'bulk change': ({ dispatch, select }) => {
    const ids = select(selectPieces).map(({ id }) => id);
    const values = { soldDate: '2026-05-01', soldTo: 'Auction', soldAmount: '10' };
    return dispatch(JewelryActions.markGone(ids, 'sold', { values }));
  },
  import: async ({ device, dispatch }, inputs) => {
    pick(device, join(inputs, 'sheet.csv'));
    const plan = await dispatch(CsvActions.previewSheet(await dispatch(CsvActions.pickSheet())));
    await dispatch(CsvActions.importPlan(plan));
  },
  restore: async ({ dispatch }, inputs) => {
    const file = pickedFile(join(inputs, 'backup.zip'));
    try {
      const { backup } = await dispatch(BackupActions.inspect(file));
      await dispatch(BackupActions.restore(backup));
    } finally {
      await file.close();
    }
  },
};

// Neither statement can run twice unnoticed, nor be left half done.
const LATER_STEP = [
  'CREATE TABLE later (value)',
  `UPDATE records SET record = json_set(record, '$.name', (record ->> 'name') || ' II')
   WHERE type = 'jewelry'`,
];

/** Launches that migrate: of a new install, and of a later release that rewrites every piece. */
export const LAUNCHES = {
  'first launch': { isNewInstall: true, steps: [] },
  upgrade: { isNewInstall: false, steps: [LATER_STEP] },
};

/** Launches the release that this scenario belongs to. */
export const launchFor = async (scenario, device) => {
  const released = MIGRATIONS.length;
  MIGRATIONS.push(...(LAUNCHES[scenario]?.steps ?? []));
  try {
    return await launch(device);
  } finally {
    MIGRATIONS.splice(released);
  }
};
