import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { launch } from '../launch';
import { migrate, MIGRATIONS } from './migrations';

const fileOf = device => join(device.folder, 'jewelry.db');
const query = async (device, sql) => {
  const connection = await device.openDatabase();
  const { rows } = await connection.execute(sql);
  await connection.closeAsync();
  return rows;
};

test('text stays text', async () => {
  const name = `'); DROP TABLE records; -- \u0000 💍 "`;
  const first = await startHeadlessApp();
  await first.put(aPiece('A', { name, purchasePrice: 99999999999 }));
  const app = await first.relaunch();
  expect(app.find('jewelry', 'A')).toMatchObject({ name, purchasePrice: 99999999999 });
});

test('a database from a newer version is refused and left as it was', async () => {
  const device = createNodeDevice();
  await query(device, `PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const before = readFileSync(fileOf(device));
  await expect(launch(device)).rejects.toMatchObject({ key: 'common:database.newer' });
  expect(readFileSync(fileOf(device))).toEqual(before);
});

test('migrations run in order, and one that fails leaves the version before it', async () => {
  const device = createNodeDevice();
  const connection = await device.openDatabase();
  const steps = [['CREATE TABLE a (x)'], ['CREATE TABLE b (x)', 'INSERT INTO nowhere VALUES (1)']];
  await expect(migrate(connection, steps)).rejects.toThrow(/nowhere/);
  await connection.closeAsync();
  expect(await query(device, 'PRAGMA user_version')).toEqual([{ user_version: 1 }]);
  expect(await query(device, 'SELECT name FROM sqlite_schema')).toEqual([{ name: 'a' }]);
});
