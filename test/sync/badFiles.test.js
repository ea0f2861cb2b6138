import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { stampRecord } from '../../src/records';
import { selectAllRecords, selectFileNamesInUse, selectPieces } from '../../src/selectors';
import { writeStateFile } from '../../src/sync';
import { UserError } from '../../src/utilities';
import { aPiece } from '../support/headlessApp';
import { createMemoryCloud } from './memoryCloud';
import { interruptNext, startPair, startSyncedApp, syncInTurn } from './syncedApp';

let account;
let a;
let b;

beforeEach(async () => {
  ({ account, a, b } = await startPair());
});

const stamped = record => stampRecord(record, undefined, { now: 5, deviceId: 'other' });
const namesOn = app => app.select(selectPieces).map(piece => piece.name);

const plantFile = async (records, spoil = text => text) => {
  const content = { records: records.map(stamped) };
  const file = await writeStateFile('other', content, a.device.hashing.sha256);
  account.set(file.name, spoil(file.text));
  return file;
};

test.each([
  ['empty', () => '', 'isFileWaiting'],
  ['cut short', text => text.slice(0, -9), 'isFileWaiting'],
  ['cut at a line', text => text.slice(0, text.lastIndexOf('\n')), 'isFileWaiting'],
  ['altered', text => text.replace('p7', 'p8'), 'isFileWaiting'],
  ['not JSON', () => '<html>', 'isFileWaiting'],
  ['of a newer format', text => text.replace('"format":3', '"format":4'), 'needsUpdate'],
])(
  'a file that is %s changes nothing, holds up no other, and is retried',
  async (_, spoil, flag) => {
    const pieces = Array.from({ length: 201 }, (__, at) => aPiece(`p${at}`));
    const file = await plantFile(pieces, spoil);
    const spoiled = account.get(file.name);
    await a.put(aPiece('good'));
    await syncInTurn(a, b);
    expect([namesOn(b), b.phase(), b.report()[flag]]).toEqual([['good'], 'waiting', true]);
    expect(account.get(file.name)).toBe(spoiled);

    account.set(file.name, file.text);
    await b.sync();
    expect([namesOn(b).length, b.phase()]).toEqual([202, 'done']);
  }
);

test('a file that fails to download holds up no other', async () => {
  await plantFile([aPiece('late')]);
  await a.put(aPiece('good'));
  await a.sync();
  interruptNext(b.cloud, 'readText', () => {
    throw new UserError('sync:problems.unreachable');
  });
  await b.sync();
  expect([namesOn(b).includes('good'), b.phase()]).toEqual([true, 'failed']);
});

test('records that fail the check are left out, and no photo name leaves the folder', async () => {
  await plantFile([
    aPiece('good'),
    aPiece('price', { purchasePrice: '12' }),
    aPiece('path', { photos: [{ fileName: '../../jewelry.db' }] }),
    { type: 'location', id: 'l1', name: 'Safe', photos: [{ fileName: '../x.jpg' }] },
    { type: 'location', id: 'l2', name: 'Box', photos: 5 },
  ]);
  await a.sync();
  expect([namesOn(a), a.select(selectFileNamesInUse)]).toEqual([['good'], new Set()]);
});

test('a type from a newer version stays in its file, which is read again after an update', async () => {
  const file = await plantFile([aPiece('good'), { type: 'repair', id: 'r1', cost: 5 }]);
  const reads = () => a.cloud.calls.filter(call => call === `readText ${file.name}`).length;
  await syncInTurn(a, a);
  expect([namesOn(a), a.report().needsUpdate, reads()]).toEqual([['good'], true, 1]);
  expect(account.get(file.name)).toBe(file.text);

  a.device.appVersion = '2.0.0';
  await a.sync();
  expect(reads()).toBe(2);
});

test('a cloud that format 1 wrote still opens', async () => {
  const folder = join(__dirname, '../fixtures/format-1/sync');
  const paths = readdirSync(folder, { recursive: true }).filter(path => path !== 'photos');
  const read = path => readFileSync(join(folder, path), path.endsWith('.jpg') ? null : 'utf8');
  const app = await startSyncedApp(createMemoryCloud(new Map(paths.map(at => [at, read(at)]))));
  await app.sync();

  expect(app.phase()).toBe('done');
  expect(app.find('jewelry', 'ring')).toMatchObject({
    name: 'Émeraude ring',
    purchasePrice: 25000,
    notes: 'Resized in May',
    gemstones: [{ type: 'Emerald', count: 1, carat: 1.2 }],
  });
  expect(app.find('jewelry', 'cuff').deleted).toBe(true);
  expect(app.select(selectAllRecords).filter(record => record.updatedAt > 0)).toHaveLength(7);
  expect(app.conflicts().map(({ record }) => record.notes)).toEqual(['Needs resizing']);
  expect(await app.device.photos.list()).toEqual(['ring.jpg']);
});
