import fs from 'node:fs';
import { join } from 'node:path';

import { LockActions, SecurityActions } from '../../src/actions';
import { describeError } from '../../src/localization';
import { selectIsLocked, selectPieces, selectWaitSeconds } from '../../src/selectors';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { createNodeDevice } from '../support/nodeDevice';
import { startWatchedApp } from '../support/watchedApp';
import { interceptCalls } from './interceptCalls';

let freeSpace = () => {};
const fillDisk = () => {
  freeSpace = interceptCalls([[fs, ['writeSync', 'writeFileSync']]], () => {
    throw Object.assign(new Error('ENOSPC: no space left on device'), { code: 'ENOSPC' });
  });
};
afterEach(() => freeSpace());

const aPhoneWithPieces = async () => {
  const app = await startHeadlessApp({
    device: createNodeDevice({ hasLog: true, time: Date.now() }),
  });
  await app.put(aPiece('ring'), aPiece('cuff'));
  await app.dispatch(SecurityActions.savePassword({ password: 'opal', repeat: 'opal' }));
  await app.close();
  return app.device;
};

const pieceIds = app => app.select(selectPieces).map(({ id }) => id);

test('wrong tries still count, the right password opens, and a failed save names the cause', async () => {
  const device = await aPhoneWithPieces();
  fillDisk();
  const app = await startWatchedApp({ device });
  const unlock = current => app.dispatch(LockActions.unlock({ current }));
  for (let tries = 0; tries < 5; tries += 1) {
    expect(await unlock('wrong')).toEqual({ current: 'wrong' });
  }
  expect(app.select(selectWaitSeconds)).toBe(30);
  expect(await unlock('opal')).toEqual({ current: 'unchecked' });
  app.pass(30000);
  expect(await unlock('opal')).toBeNull();
  expect(app.select(selectIsLocked)).toBe(false);

  expect(await app.put(aPiece('pin')).catch(describeError)).toMatch(/no room left/);
  const change = { current: 'opal', password: 'jade', repeat: 'jade' };
  expect(await app.dispatch(SecurityActions.savePassword(change)).catch(describeError)).toMatch(
    /no room left/
  );
  freeSpace();
  await app.put(aPiece('pin'));
  const reopened = await app.relaunch();
  expect(pieceIds(reopened)).toEqual(['ring', 'cuff', 'pin']);
  expect(reopened.select(selectWaitSeconds)).toBe(0);
});

test('a damaged database opens, and what was salvaged is written ahead of the next save', async () => {
  const device = await aPhoneWithPieces();
  const path = join(device.folder, 'jewelry.db');
  fs.writeFileSync(
    path,
    fs.readFileSync(path, 'latin1').replaceAll('"name":"cuff"', '"name":{cuff"'),
    'latin1'
  );
  fillDisk();
  const app = await (await startWatchedApp({ device })).relaunch();
  expect(pieceIds(app)).toEqual(['ring']);
  expect(app.select(selectIsLocked)).toBe(true);
  freeSpace();
  await app.put(aPiece('pin'));
  expect(pieceIds(await app.relaunch())).toEqual(['ring', 'pin']);
});

test('a database of format 1 opens whole, though it cannot be migrated yet', async () => {
  const device = await aPhoneWithPieces();
  const fixture = join(__dirname, '../fixtures/format-1/jewelry.sqlite');
  fs.copyFileSync(fixture, join(device.folder, 'jewelry.db'));
  fillDisk();
  const app = await startWatchedApp({ device });
  const { records, conflicts } = app.store.getState();
  expect(pieceIds(app)).toEqual(['ring', 'cuff']);
  await expect(app.put(aPiece('pin')).catch(describeError)).resolves.toMatch(/space/);

  freeSpace();
  const [{ after: clip }] = await app.put(aPiece('clip'));
  const migrated = (await app.relaunch()).store.getState();
  expect(migrated.records.jewelry.rows).toEqual([...records.jewelry.rows, clip]);
  expect(conflicts).toEqual(migrated.conflicts);
});
