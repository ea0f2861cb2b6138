import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { createFormat1Device } from '../../test/sync/format1Device';
import { isWellFormed, isWellFormedConflict } from '../records';
import { selectAllRecords, selectConflicts } from '../selectors';
import { migrate, MIGRATIONS } from './migrations';

test('version 1 opens with its records as they were, and a copy of each field that differed', async () => {
  const old = createFormat1Device(new Map(), () => 50);
  const ring = old.put(aPiece('ring', { notes: 'Won', photos: [{ id: 'a', fileName: 'a.jpg' }] }));
  old.put({ type: 'travelItem', id: 'cuff', deleted: true, packed: true });
  const photos = [...ring.photos, { id: 'b', fileName: 'b.jpg' }];
  const copy = { id: 'copy', record: { ...ring, updatedBy: 'tablet', notes: 'Lost', photos } };

  const device = createNodeDevice();
  const connection = await device.openDatabase();
  await migrate(connection, MIGRATIONS.slice(0, 1));
  for (const record of old.records.values()) {
    const values = [record.type, record.id, JSON.stringify(record)];
    await connection.execute('INSERT INTO records VALUES (?, ?, 50, ?)', values);
  }
  await connection.execute('INSERT INTO conflicts VALUES (?, ?)', [copy.id, JSON.stringify(copy)]);
  await connection.closeAsync();

  const app = await startHeadlessApp({ device });
  const conflicts = app.select(selectConflicts);
  expect(app.find('jewelry', 'ring')).toEqual(ring);
  expect(conflicts.map(({ cell }) => cell).sort()).toEqual(['notes', 'photos/b']);
  expect(conflicts.every(isWellFormedConflict)).toBe(true);
  expect(app.select(selectAllRecords).every(isWellFormed)).toBe(true);
  await app.close();
});
