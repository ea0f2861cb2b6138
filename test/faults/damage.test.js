import fs from 'node:fs';
import { join } from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import {
  DamageActions,
  LockActions,
  ResetActions,
  SecurityActions,
  StartupActions,
  SyncActions,
} from '../../src/actions';
import {
  selectConflicts,
  selectDamage,
  selectDeviceId,
  selectIsLocked,
  selectPieces,
} from '../../src/selectors';
import { backUp, everythingIn, restore } from '../support/backups';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { ALLOW_LOG, connectionOver, createNodeDevice } from '../support/nodeDevice';
import { startPair, syncInTurn } from '../sync/syncedApp';

const PIECES = 1000;
const PHOTOS = 50;
const PAGE = 4096;

let original;

beforeAll(async () => {
  const app = await startHeadlessApp({ device: createNodeDevice({ hasLog: true }) });
  const pieces = Array.from({ length: PIECES }, (_, at) =>
    aPiece(`p${at}`, {
      name: `Piece ${at}`,
      purchasePrice: 100 + at,
      photos: at % (PIECES / PHOTOS) === 0 ? [{ fileName: `p${at}.jpg` }] : undefined,
    })
  );
  for (const { photos } of pieces) {
    if (photos) await app.device.photos.writeBytes(photos[0].fileName, new Uint8Array(9));
  }
  await app.put(...pieces);
  await app.dispatch(SecurityActions.savePassword({ password: 'opal', repeat: 'opal' }));
  original = {
    folder: app.device.folder,
    deviceId: app.select(selectDeviceId),
    backup: await backUp(app),
    everything: await everythingIn(app),
  };
  await app.close();
});

/** As on a phone, opening reads nothing of the file, and so cannot fail on its damage. */
const openSqlite = path => {
  const driver = new Database(path);
  driver.all(ALLOW_LOG);
  return connectionOver(driver);
};

const launchOn = async device => {
  const app = await startHeadlessApp({ device });
  await app.dispatch(StartupActions.tidyUp());
  return app;
};

/** A copy of the phone, launched after `harm({ path, sql, pageOf })`. */
const launchAfter = async harm => {
  const device = createNodeDevice({ openSqlite });
  fs.cpSync(original.folder, device.folder, { recursive: true });
  const path = join(device.folder, 'jewelry.db');
  const sql = async statement => {
    const connection = await device.openDatabase();
    return (await connection.execute(statement).finally(connection.closeAsync)).rows;
  };
  const change = edit => fs.writeFileSync(path, edit(fs.readFileSync(path)));
  const wreck = page => change(bytes => bytes.fill(0xa5, page * PAGE, (page + 1) * PAGE));
  const wreckRootOf = async name =>
    wreck((await sql(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`))[0].rootpage - 1);
  const wreckPageOf = text => wreck(Math.floor(fs.readFileSync(path).indexOf(text) / PAGE));
  await harm({ path, sql, change, wreck, wreckRootOf, wreckPageOf });
  return launchOn(device);
};

const pieceCount = app => app.select(selectPieces).length;
const breakJson = bytes => {
  bytes.write('{', bytes.indexOf('"Piece 500"'));
  return bytes;
};
const withoutStamps = ({ records, ...rest }) => ({
  ...rest,
  records: Object.values(records)
    .map(({ id, name, purchasePrice, photos, deleted }) => ({
      id,
      name,
      purchasePrice,
      photos,
      deleted,
    }))
    .sort((a, b) => a.id.localeCompare(b.id)),
});

// prettier-ignore
test.each([
  ['a row that is not JSON', 999, ({ change }) => change(breakJson)],
  ['a bad page', 975, ({ wreckPageOf }) => wreckPageOf('"Piece 500"')],
  ['a bad last page', 975, ({ wreckPageOf }) => wreckPageOf('"Piece 999"')],
  ['a file cut short', 700, ({ change }) => change(bytes => bytes.subarray(0, -12 * PAGE))],
  ['a bad page of this device’s own values', 1000, ({ wreckRootOf }) => wreckRootOf('local')],
  ['a bad root page', 0, ({ wreckRootOf }) => wreckRootOf('records')],
  ['a file that is no database', 0, ({ wreck }) => wreck(0)],
  ['a missing file', 0, ({ path }) => fs.rmSync(path)],
  ['a file of no length', 0, ({ change }) => change(() => '')],
  ['an emptied table', 0, ({ sql }) => sql('DELETE FROM records')],
  ['a row without a name', 1000, ({ sql }) => sql("UPDATE records SET record = json_remove(record, '$.name') WHERE id = 'p20'")],
  ['a row with a price as text', 1000, ({ sql }) => sql("UPDATE records SET record = json_set(record, '$.purchasePrice', 'x', '$.photos', 5) WHERE id = 'p20'")],
])('%s: %i pieces or more open, the photos and the lock stay, and a backup mends it', async (_, least, harm) => {
  let app = await launchAfter(harm);
  const opened = pieceCount(app);
  const damage = app.select(selectDamage);
  expect(opened).toBeGreaterThanOrEqual(least);
  expect(damage).toBeDefined();
  if (damage.lost) expect(opened + (damage.lost.jewelry ?? 0)).toBe(PIECES);
  expect(app.select(selectDeviceId)).not.toBe(original.deviceId);

  await app.close();
  app = await launchOn(app.device);
  expect(pieceCount(app)).toBe(opened);
  expect(app.select(selectDamage)).toEqual(damage);
  expect(app.select(selectIsLocked)).toBe(true);
  expect(await app.device.photos.list()).toHaveLength(PHOTOS);

  await restore(app, original.backup);
  expect(withoutStamps(await everythingIn(app))).toEqual(withoutStamps(original.everything));
  await app.close();
});

test('the damaged file is kept as it was, until she erases it with the photos that nothing names', async () => {
  let damaged;
  const app = await launchAfter(({ change, path }) => {
    change(bytes => {
      bytes.write('{', bytes.indexOf('"Piece 20"'));
      return bytes;
    });
    damaged = fs.readFileSync(path);
  });
  expect(app.select(selectDamage).lost).toEqual({ jewelry: 1 });
  expect(await app.dispatch(DamageActions.findKept())).toEqual({ hasFile: true, photoCount: 1 });
  await app.dispatch(LockActions.unlock({ current: 'opal' }));
  await app.dispatch(DamageActions.saveFile());
  expect(fs.readFileSync(app.device.saved[0].path).equals(damaged)).toBe(true);

  await app.dispatch(DamageActions.eraseKept());
  expect(await app.dispatch(DamageActions.findKept())).toEqual({ hasFile: false, photoCount: 0 });
  expect(await app.device.photos.list()).toHaveLength(PHOTOS - 1);
  expect(app.select(selectDamage)).toBeUndefined();
});

test('Reset takes the damaged file and the kept photos too', async () => {
  const app = await launchAfter(({ wreckPageOf }) => wreckPageOf('"Piece 500"'));
  await app.dispatch(ResetActions.wipe());
  const reopened = await app.relaunch();
  expect(await reopened.dispatch(DamageActions.findKept())).toEqual({
    hasFile: false,
    photoCount: 0,
  });
  expect([pieceCount(reopened), reopened.select(selectDamage)]).toEqual([0, undefined]);
});

test('damage that only a write meets is mended then, and the write is kept', async () => {
  const app = await launchAfter(({ wreckRootOf }) => wreckRootOf('sqlite_autoindex_records_1'));
  await app.put(aPiece('new'));
  const reopened = await app.relaunch();
  expect(pieceCount(reopened)).toBe(PIECES + 1);
  expect(reopened.select(selectDamage)).toMatchObject({ mended: [] });
});

test('damage that a save meets loses nothing that was in memory', async () => {
  let harm;
  const app = await launchAfter(tools => {
    harm = tools;
  });
  await app.close();
  // The page is wrecked under a store that has already read it.
  let isHarmed = false;
  const device = {
    ...app.device,
    openDatabase: async () => {
      const connection = await app.device.openDatabase();
      const transaction = work => {
        if (!isHarmed) return connection.transaction(work);
        isHarmed = false;
        return Promise.reject(new Error('database disk image is malformed'));
      };
      return { ...connection, transaction };
    },
  };
  const running = await launchOn(device);
  harm.wreckPageOf('"Piece 500"');
  isHarmed = true;
  await running.put(aPiece('new'));
  const reopened = await running.relaunch();
  expect([pieceCount(reopened), reopened.select(selectIsLocked)]).toEqual([PIECES + 1, true]);
  expect(reopened.select(selectDamage)).toMatchObject({ lost: {}, mended: [] });
});

test('a value that damage bent into another leaves both values on both devices', async () => {
  const { a, b } = await startPair();
  await a.put(aPiece('ring', { serialNumber: 'No. 4381' }));
  await syncInTurn(a, b);
  await a.close();
  const path = join(a.device.folder, 'jewelry.db');
  fs.writeFileSync(
    path,
    fs.readFileSync(path, 'latin1').replaceAll('No. 4381', 'No. 4181'),
    'latin1'
  );
  const app = await launchOn(a.device);
  await app.put({ type: 'jewelry', id: 'ring', size: '6' });
  for (const each of [b, app, b, app]) await each.dispatch(SyncActions.run());
  const serialsOn = phone => {
    const copies = phone.select(selectConflicts).map(({ record }) => record);
    return [phone.find('jewelry', 'ring'), ...copies].map(({ serialNumber }) => serialNumber);
  };
  expect([serialsOn(app), serialsOn(b)]).toEqual(Array(2).fill(['No. 4181', 'No. 4381']));
});

test('sync brings back what damage took, also from this phone’s own file, and spreads none of it', async () => {
  const { a, b } = await startPair();
  await a.put(aPiece('ring', { name: 'Halo ring' }));
  await syncInTurn(a, b);
  await a.put(aPiece('cuff', { name: 'Silver cuff' }));
  await a.sync();
  await a.close();
  const path = join(a.device.folder, 'jewelry.db');
  const text = fs.readFileSync(path, 'latin1');
  const bent = text
    .replace('"name":"Halo', '"namf":"Halo')
    .replace('"Silver cuff"', '{Silver cuff"');
  fs.writeFileSync(path, bent, 'latin1');

  const app = await launchOn(a.device);
  const namesIn = phone => phone.select(selectPieces).map(({ name }) => name);
  expect(namesIn(app)).toEqual(['Unnamed']);
  await app.dispatch(SyncActions.run());
  await b.sync();
  expect([namesIn(app), namesIn(b)]).toEqual(Array(2).fill(['Halo ring', 'Silver cuff']));
  expect([app.select(selectConflicts), b.conflicts()]).toEqual([[], []]);
});
