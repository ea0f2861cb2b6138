import { copyFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  BackupActions,
  CsvActions,
  DraftActions,
  JewelryActions,
  TravelActions,
} from '../../src/actions';
import { migrate, MIGRATIONS } from '../../src/database/migrations';
import { selectPieces } from '../../src/selectors';
import { backUp, fillCollection } from '../support/backups';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice, pickedFile } from '../support/nodeDevice';
import { formOver } from '../support/records';

const NOW = Date.UTC(2026, 5, 1, 12);
const FORMAT_1_DATABASE = join(process.cwd(), 'test/fixtures/format-1/jewelry.sqlite');
const FORMAT_1_PHOTOS = ['binned', 'draft', 'front', 'hallmark', 'look', 'rival', 'wish'];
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
const prepareCollection = async (device, size) => {
  const app = await startHeadlessApp({ device: repeatable(device) });
  const owned = pieces(size, 'owned');
  await device.photos.writeBytes('wished.jpg', jpeg('wished'));
  const photos = [{ fileName: 'wished.jpg' }];
  await app.put(...owned, { type: 'wishItem', id: 'brooch', name: 'Brooch', priority: 1, photos });
  await app.dispatch(TravelActions.add(owned.slice(0, size / 4).map(({ id }) => id)));
  await device.photos.writeBytes('taken.jpg', jpeg('taken'));
  const values = { name: 'Broo', photos: [...photos, { fileName: 'taken.jpg' }] };
  await app.dispatch(DraftActions.keep({ id: 'bought', values }));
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
  save: async ({ dispatch }) => {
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
      await dispatch(BackupActions.restore(backup, { currencyAnswer: { currency: 'EUR' } }));
    } finally {
      await file.close();
    }
  },
};

/** The released database's rows, and `size` more pieces with a conflict copy on every tenth. */
const prepareFormat1 = async (device, size) => {
  const released = createNodeDevice({ hasLog: true });
  copyFileSync(FORMAT_1_DATABASE, join(released.folder, 'jewelry.db'));
  const from = await released.openDatabase();
  const rowsOf = async columns => (await from.execute(`SELECT ${columns}`)).rows.map(Object.values);
  const rows = {
    records: await rowsOf('type, id, storedAt, record FROM records'),
    conflicts: await rowsOf('* FROM conflicts'),
    local: await rowsOf('* FROM local'),
  };
  await from.closeAsync();
  rmSync(released.folder, { recursive: true });

  const by = id => ({
    createdAt: 1,
    updatedAt: 1,
    updatedBy: id,
    seen: { [id]: 1 },
    deleted: false,
  });
  pieces(size, 'owned').forEach((piece, at) => {
    rows.records.push(['jewelry', piece.id, NOW, JSON.stringify({ ...piece, ...by('tablet') })]);
    const copy = { id: `copy${at}`, record: { ...piece, ...by('laptop'), name: 'Renamed' } };
    if (at % 10 === 0) rows.conflicts.push([copy.id, JSON.stringify(copy)]);
  });
  const connection = await device.openDatabase();
  await migrate(connection, MIGRATIONS.slice(0, 1));
  await connection.execute('PRAGMA journal_mode = WAL');
  for (const [table, list] of Object.entries(rows)) {
    const blanks = list.map(row => `(${row.map(() => '?')})`);
    await connection.execute(`INSERT INTO ${table} VALUES ${blanks}`, list.flat());
  }
  await connection.closeAsync();
  for (const name of FORMAT_1_PHOTOS) await device.photos.writeBytes(`${name}.jpg`, jpeg(name));
  await device.installation.writeId('first-phone');
};

const prepareDamage = async (device, size) => {
  await prepareCollection(device, size);
  const connection = await device.openDatabase();
  await connection.execute("INSERT INTO local VALUES ('bent', '{')");
  await connection.closeAsync();
};

/** Launches that write, each with what prepares its phone. */
export const LAUNCHES = {
  'first launch': async () => {},
  upgrade: prepareFormat1,
  repair: prepareDamage,
};

/** The name of the prepared phone that a scenario starts from. */
export const phoneOf = scenario => (scenario in LAUNCHES ? scenario : 'collection');

export const PHONES = { ...LAUNCHES, collection: prepareCollection };
