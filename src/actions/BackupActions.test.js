import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import {
  backUp,
  everythingIn,
  fillCollection,
  reissued,
  restore,
} from '../../test/support/backups';
import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { lockMoved } from '../authentication';
import { launch } from '../launch';
import { asPurged, changedCells, reconcile } from '../records';
import {
  selectCanEdit,
  selectConflicts,
  selectDeviceId,
  selectLastBackupAt,
  selectPieces,
} from '../selectors';
import { commitEdits, storeBatch } from '../store';
import { BACKUP_LIMITS } from '../transfer/backup/backupFormat';
import { BackupActions } from './BackupActions';
import { ConflictActions, DeletedActions, RecordActions, StartupActions } from '.';

const NOON = Date.UTC(2026, 2, 14, 12);

const start = (time = NOON) => startHeadlessApp({ device: createNodeDevice({ time }) });

const filled = async () => {
  const app = await start();
  await fillCollection(app);
  return app;
};

const temporaryFiles = ({ device }) => readdirSync(join(device.folder, 'temporary'));

const abortingAtOnce = () => {
  const controller = new AbortController();
  return { signal: controller.signal, onProgress: () => controller.abort() };
};

describe('backing up', () => {
  test('names the file by its day, and remembers when it was made', async () => {
    const app = await filled();
    const onProgress = jest.fn();
    await backUp(app, { onProgress });
    expect(app.device.saved).toMatchObject([
      { name: 'jewelry-backup-2026-03-14.zip', mimeType: 'application/zip' },
    ]);
    expect(onProgress.mock.calls.map(([done]) => Math.round(done * 6))).toEqual([1, 2, 3, 4, 5, 6]);
    expect((await app.relaunch()).select(selectLastBackupAt)).toBe(NOON);
  });

  test('leaves out what belongs to this device, and the photos of an unsaved form', async () => {
    const app = await filled();
    await app.device.secrets.write('password', 'SECRET hash');
    await app.device.flags.write('entitlement', 'SECRET plan');
    await app.device.photos.writeBytes('draft.jpg', Buffer.from('SECRET photo'));
    await app.dispatch(
      storeBatch({
        local: { draft: { values: { name: 'SECRET', photos: [{ fileName: 'draft.jpg' }] } } },
      })
    );
    const text = strFromU8(await backUp(app), true);
    expect(text).toContain('Bedroom safe');
    expect(text).not.toContain('SECRET');
  });

  test('counts photos that are not on this device', async () => {
    const app = await filled();
    await app.device.photos.remove('front.jpg');
    expect(await app.dispatch(BackupActions.backUp())).toEqual({
      madeAt: NOON,
      parts: 1,
      missingFiles: 1,
    });
  });

  test('a backup that is cancelled, fails or is not taken leaves no file and does not count', async () => {
    const app = await filled();
    await expect(backUp(app, abortingAtOnce())).rejects.toMatchObject({ key: 'backup:cancelled' });
    const { create } = app.device.files;
    const createWith = parts => async name => ({ ...(await create(name)), ...parts });
    app.device.files.create = createWith({ append: () => Promise.reject(new Error('Disk full')) });
    await expect(backUp(app)).rejects.toThrow('Disk full');
    app.device.files.create = createWith({ save: async () => false });
    expect(await app.dispatch(BackupActions.backUp())).toBeNull();
    expect(temporaryFiles(app)).toEqual([]);
    expect(app.select(selectLastBackupAt)).toBeUndefined();
  });

  test.each([{ entries: 13 }, { fileBytes: 13000 }])(
    'past %j, goes on in parts that restore in any order',
    async limit => {
      const app = await filled();
      await backUp(app, { limits: { ...BACKUP_LIMITS, ...limit } });
      const parts = app.device.saved.map(({ path }) => readFileSync(path));
      expect(app.device.saved[1].name).toBe('jewelry-backup-2026-03-14-part-2.zip');
      const fresh = await start();
      const missing = [];
      for (const part of parts.reverse()) {
        expect(part.length).toBeLessThanOrEqual(limit.fileBytes ?? Infinity);
        expect(Object.keys(unzipSync(part)).length).toBeLessThanOrEqual(limit.entries ?? Infinity);
        missing.push((await restore(fresh, part)).missingFiles);
      }
      expect(missing[0]).toBeGreaterThan(0);
      expect(missing.at(-1)).toBe(0);
      expect(await everythingIn(fresh)).toEqual(await everythingIn(app));
    }
  );

  test('a backup that ends behind the lock is shared only once that is open', async () => {
    const app = await filled();
    jest.useFakeTimers();
    const backingUp = backUp(app, { onProgress: () => app.dispatch(lockMoved('password')) });
    await jest.advanceTimersByTimeAsync(5000);
    expect(temporaryFiles(app)).toHaveLength(1);
    expect(app.device.saved).toEqual([]);
    app.dispatch(lockMoved('open'));
    await jest.runOnlyPendingTimersAsync();
    jest.useRealTimers();
    await backingUp;
    expect(app.device.saved).toHaveLength(1);
  });

  test('refuses to write more text than restore would read', async () => {
    const limits = { ...BACKUP_LIMITS, recordBytes: 100 };
    await expect(backUp(await filled(), { limits })).rejects.toMatchObject({
      key: 'backup:tooMuchText',
    });
  });
});

describe('restoring into an empty profile', () => {
  test('gives the same collection, record for record and byte for byte, and only once', async () => {
    const app = await filled();
    await app.put(
      ...Array.from({ length: 40 }, (_, at) => aPiece(`long-${at}`, { notes: 'é'.repeat(9000) }))
    );
    const bytes = await backUp(app);
    expect(Object.keys(unzipSync(bytes))).toContain('records/jewelry-0003.json');

    let fresh = await start();
    const counts = { jewelry: 42, look: 1, wishItem: 1, photos: 6 };
    expect(await restore(fresh, bytes)).toMatchObject({
      holds: counts,
      added: counts,
      updated: 0,
      conflicts: 1,
      clash: undefined,
    });
    fresh = await fresh.relaunch();
    expect(await everythingIn(fresh)).toEqual(await everythingIn(app));

    const before = fresh.store.getState();
    expect(await restore(fresh, bytes, { bringBack: ['jewelry'] })).toMatchObject({
      changesAnything: false,
      offers: [],
    });
    expect(fresh.store.getState()).toBe(before);
  });

  test('a backup of format 1 still opens', async () => {
    const fresh = await start();
    await restore(fresh, readFileSync(join(__dirname, '../../test/fixtures/format-1/backup.zip')));
    expect(fresh.find('jewelry', 'ring')).toMatchObject({
      name: 'Émeraude 指輪 💍',
      purchasePrice: 240050,
    });
    expect(fresh.find('setting', 'currency').currency).toBe('EUR');
    expect(fresh.select(selectConflicts)).toHaveLength(1);
    expect(await fresh.device.photos.list()).toHaveLength(6);
  });

  test('needs no subscription, and nor does backing up', async () => {
    const app = await filled();
    const device = createNodeDevice();
    const { store } = await launch(device);
    const lapsed = { device, dispatch: store.dispatch };
    expect(selectCanEdit(store.getState(), device.now())).toBe(false);
    await restore(lapsed, await backUp(app));
    expect(strFromU8(await backUp(lapsed), true)).toContain('Bedroom safe');
  });

  test('a cancelled or failed restore leaves no record and no photo', async () => {
    const bytes = await backUp(await filled());
    const fresh = await start();
    const before = await everythingIn(fresh);
    await expect(restore(fresh, bytes, {}, abortingAtOnce())).rejects.toMatchObject({
      key: 'backup:cancelled',
    });
    expect(await everythingIn(fresh)).toEqual(before);

    await fresh.close();
    await expect(restore(fresh, bytes)).rejects.toMatchObject({
      key: 'common:database.writeFailed',
    });
    expect(await everythingIn(fresh)).toEqual(before);
  });

  test('stores no photo that no record names', async () => {
    const bytes = reissued(await backUp(await filled()), (files, manifest) => {
      Object.assign(files, { 'photos/stray.jpg': new Uint8Array(3) });
      Object.assign(manifest.files, { 'photos/stray.jpg': '' });
    });
    const fresh = await start();
    await restore(fresh, bytes);
    expect(await fresh.device.photos.list()).not.toContain('stray.jpg');
  });
});

describe('restoring beside other work', () => {
  let old;
  let here;
  beforeEach(async () => {
    old = await filled();
    here = await start(NOON + 1000);
    await restore(here, await backUp(old));
  });

  const ring = fields => ({ type: 'jewelry', id: 'ring', ...fields });
  const offersIn = ({ offers }) => offers.map(({ group, title }) => `${group}: ${title}`).sort();
  const rivals = () => here.select(selectConflicts).filter(({ record }) => record.id === 'ring');

  test('keeps newer work, and takes what is newer in the backup', async () => {
    await here.put(ring({ name: 'Renamed here' }));
    await old.put({ type: 'wishItem', id: 'tiara', price: 100 });
    expect(await restore(here, await backUp(old))).toMatchObject({ updated: 1, conflicts: 0 });
    expect(here.find('jewelry', 'ring').name).toBe('Renamed here');
    expect(here.find('wishItem', 'tiara').price).toBe(100);
  });

  test.each([
    [500, 'Here', 'There'],
    [2000, 'There', 'Here'],
  ])(
    'of two edits, the other made at +%i, "%s" wins and "%s" is kept as a copy',
    async (delay, winner, loser) => {
      await here.put(ring({ name: 'Here' }));
      old.device.time += delay;
      await old.put(ring({ name: 'There' }));
      await restore(here, await backUp(old));
      expect(here.find('jewelry', 'ring').name).toBe(winner);
      expect(rivals().map(({ record }) => record.name)).toEqual([loser]);
    }
  );

  test('a later deletion or erasure in the backup removes nothing', async () => {
    old.device.time += 5000;
    await old.put(ring({ deleted: true }), {
      type: 'category',
      id: 'built-in-sets',
      deleted: true,
    });
    await old.put({ type: 'look', id: 'gala', deleted: true });
    await here.put({ type: 'wishItem', id: 'tiara', deleted: true });
    await old.put({ type: 'wishItem', id: 'tiara', deleted: true });
    await old.dispatch(
      DeletedActions.eraseNow([old.find('look', 'gala'), old.find('wishItem', 'tiara')])
    );
    await restore(here, await backUp(old));
    expect(here.find('look', 'gala')).toMatchObject({ name: 'Gala', deleted: false });
    expect(here.find('wishItem', 'tiara').name).toBe('Tiara');
    expect(here.find('jewelry', 'ring').deleted).toBe(false);
    expect(here.find('category', 'built-in-sets').deleted).toBe(false);
  });

  test('what was deleted here is counted, and comes back only if asked, with its last edit', async () => {
    const bytes = await backUp(old);
    await here.put(ring({ name: 'Last edit', deleted: true }), {
      type: 'look',
      id: 'gala',
      deleted: true,
    });
    expect(offersIn(await restore(here, bytes))).toEqual(['jewelry: Last edit', 'look: Gala']);
    expect(here.find('jewelry', 'ring').deleted).toBe(true);

    await restore(here, bytes, { bringBack: ['jewelry'] });
    expect(here.find('jewelry', 'ring')).toMatchObject({ name: 'Last edit', deleted: false });
    expect(here.find('look', 'gala').deleted).toBe(true);
  });

  test('a purged piece comes back with its photos, and outranks its tombstone in sync', async () => {
    const bytes = await backUp(old);
    await here.put(ring({ deleted: true }));
    const tombstone = asPurged(here.find('jewelry', 'ring'));
    await here.dispatch(storeBatch(() => ({ records: [tombstone] })));
    await here.device.photos.remove('front.jpg');

    await restore(here, bytes, { bringBack: ['jewelry'] });
    const revived = here.find('jewelry', 'ring');
    expect(revived).toMatchObject({
      purchasePrice: 240050,
      updatedBy: here.select(selectDeviceId),
    });
    expect(await here.device.photos.list()).toContain('front.jpg');
    expect(reconcile([revived], () => tombstone)).toMatchObject({
      records: [{ deleted: false, purchasePrice: 240050 }],
      keptConflicts: [],
    });
    expect(rivals()).toEqual([]);
  });

  test('puts back a photo file that was lost', async () => {
    await here.device.photos.remove('look.jpg');
    expect((await restore(here, await backUp(old))).added.photos).toBe(1);
    expect(await everythingIn(here)).toEqual(await everythingIn(old));
  });

  test('edits to different fields of a piece all stand, with no copy', async () => {
    await here.put(ring({ locationId: undefined, notes: 'Here' }));
    const appraisal = { id: 'b', appraisedValue: 500000 };
    await old.put(ring({ appraisals: [...old.find('jewelry', 'ring').appraisals, appraisal] }));
    await restore(here, await backUp(old));
    const { locationId, notes, appraisals } = here.find('jewelry', 'ring');
    expect([locationId, notes, appraisals.length, rivals()]).toEqual([undefined, 'Here', 2, []]);
  });

  test('names a deleted location and a removed photo, and puts both back on the piece', async () => {
    const bytes = await backUp(old);
    const { photos } = here.find('jewelry', 'ring');
    await here.put(ring({ photos: photos.slice(1), appraisals: undefined, notes: 'Later' }));
    await here.dispatch(RecordActions.remove('location', 'safe'));
    await here.dispatch(StartupActions.tidyUp());
    expect(await here.device.photos.list()).not.toContain('front.jpg');

    const preview = await restore(here, bytes);
    const name = 'Émeraude 指輪 💍';
    expect(offersIn(preview)).toEqual([
      `appraisals: ${name}`,
      'location: Bedroom safe',
      `photos: ${name}`,
    ]);
    expect(preview.changesAnything).toBe(false);

    await restore(here, bytes, { bringBack: ['location', 'photos'] });
    await here.dispatch(StartupActions.tidyUp());
    expect(here.find('location', 'safe').deleted).toBe(false);
    expect(here.find('jewelry', 'ring')).toMatchObject({
      locationId: 'safe',
      photos,

      notes: 'Later',
    });
    expect(await here.device.photos.list()).toContain('front.jpg');
  });

  test('never offers a wish that she bought, even once it is erased', async () => {
    const bytes = await backUp(old);
    const { photos } = here.find('wishItem', 'tiara');
    await here.put(aPiece('crown', { photos }), {
      type: 'wishItem',
      id: 'tiara',
      boughtAsId: 'crown',
      deleted: true,
    });
    expect((await restore(here, bytes)).offers).toEqual([]);
    await here.dispatch(DeletedActions.eraseNow([here.find('wishItem', 'tiara')]));
    expect((await restore(here, bytes)).offers).toEqual([]);
  });

  test('a conflict copy that she dismissed stays away', async () => {
    await here.dispatch(ConflictActions.dismiss([here.select(selectConflicts)[0]]));
    expect((await restore(here, await backUp(old))).changesAnything).toBe(false);
  });

  test('the real pieces win over an import of the same ids', async () => {
    const fresh = await start(NOON + 9000);
    const imported = aPiece('ring', { name: old.find('jewelry', 'ring').name });
    await fresh.dispatch(commitEdits(() => [imported], { isImport: true }));
    await restore(fresh, await backUp(old));
    expect(changedCells(old.find('jewelry', 'ring'), fresh.find('jewelry', 'ring'))).toEqual([]);
    expect(fresh.select(selectConflicts)).toEqual(old.select(selectConflicts));
  });

  test.each([
    [{ currency: 'USD' }, 10000, { currency: 'EUR', amount: 240050 }, undefined],
    [{ currency: 'EUR' }, undefined, undefined, 240050],
    [{ currency: 'USD', isMislabelled: true }, 10000, undefined, 240050],
  ])('two currencies wait for her answer, here %j', async (currencyAnswer, pin, foreign, own) => {
    const dollars = await start(NOON + 9000);
    await dollars.put(aPiece('pin', { purchasePrice: 10000 }));
    const bytes = await backUp(old);
    const before = await everythingIn(dollars);
    expect((await restore(dollars, bytes)).clash).toMatchObject({ here: 'USD', there: 'EUR' });
    expect(await everythingIn(dollars)).toEqual(before);

    await restore(dollars, bytes, { currencyAnswer });
    const { purchasePrice, purchasePriceForeign } = dollars.find('jewelry', 'ring');
    expect([purchasePrice, purchasePriceForeign]).toEqual([own, foreign]);
    expect(dollars.find('jewelry', 'pin').purchasePrice).toBe(pin);
    expect(dollars.find('setting', 'currency').currency).toBe(currencyAnswer.currency);
    expect(await restore(dollars, bytes)).toMatchObject({
      clash: undefined,
      changesAnything: false,
    });
  });

  test('papers travel in a folder of their own', async () => {
    await old.device.photos.writeBytes('receipt.pdf', Buffer.from('%PDF'));
    await old.put(ring({ papers: [{ id: 'r', fileName: 'receipt.pdf', title: 'Receipt' }] }));
    const bytes = await backUp(old);
    expect(strFromU8(unzipSync(bytes)['papers/receipt.pdf'])).toBe('%PDF');
    expect((await restore(here, bytes)).added).toMatchObject({ papers: 1, photos: 0 });
    expect((await everythingIn(here)).photos).toEqual((await everythingIn(old)).photos);
  });

  test('after any edits on both sides, nothing is lost and a second restore changes nothing', async () => {
    const edit = fc.record({
      isHere: fc.boolean(),
      id: fc.constantFrom('a', 'b', 'c'),
      deleted: fc.boolean(),
      clock: fc.nat(9000),
    });
    let edits = 0;
    const property = fc.asyncProperty(
      fc.array(edit, { maxLength: 6 }),
      fc.subarray(['jewelry']),
      async (history, bringBack) => {
        for (const { isHere, id, deleted, clock } of history) {
          const app = isHere ? here : old;
          app.device.time = NOON + clock;
          edits += 1;
          await app.put(aPiece(id, { name: `Edit ${edits}`, deleted }));
        }
        const before = here.select(selectPieces);
        const bytes = await backUp(old);
        await restore(here, bytes, { bringBack });

        const copies = here.select(selectConflicts).map(({ record }) => record.name);
        before.forEach(piece => {
          const now = here.find('jewelry', piece.id);
          expect(now.deleted).toBe(false);
          expect(now.updatedAt).toBeGreaterThanOrEqual(piece.updatedAt);
          expect(
            [now.name, ...copies].includes(piece.name) ||
              now.seen[piece.updatedBy] >= piece.updatedAt
          ).toBe(true);
        });
        const once = here.store.getState();
        await restore(here, bytes, { bringBack });
        expect(here.store.getState()).toBe(once);
      }
    );
    await fc.assert(property, { seed: 7, numRuns: 40 });
  });
});
