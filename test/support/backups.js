import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BackupActions } from '../../src/actions';
import { asPurged, conflictCopyOf, recordKeyOf } from '../../src/records';
import { selectAllRecords, selectConflicts } from '../../src/selectors';
import { storeBatch } from '../../src/store';
import { aPiece } from './headlessApp';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

/** Bytes as `device.files.pick` gives them. */
export const fileOf = bytes => ({
  size: bytes.length,
  read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
});

export const backUp = async (app, task) => {
  await app.dispatch(BackupActions.backUp(task));
  return new Uint8Array(readFileSync(app.device.saved.at(-1).path));
};

/** Resolves to the preview. `bringBack` lists the groups of offers to accept, such as 'jewelry'. */
export const restore = async (app, bytes, { bringBack = [], ...answers } = {}, task = {}) => {
  const { backup, preview } = await app.dispatch(BackupActions.inspect(fileOf(bytes)));
  const keys = preview.offers
    .filter(({ group }) => bringBack.includes(group))
    .map(({ key }) => key);
  await app.dispatch(BackupActions.restore(backup, { bringBack: keys, ...answers }, task));
  return preview;
};

/** Every record, conflict copy and photo, in a form that can be compared. */
export const everythingIn = async app => {
  const keyed = (items, keyOf) => Object.fromEntries(items.map(item => [keyOf(item), item]));
  const photos = {};
  for (const name of await app.device.photos.list()) {
    photos[name] = sha256(await app.device.photos.readBytes(name));
  }
  return {
    records: keyed(app.select(selectAllRecords), recordKeyOf),
    conflicts: keyed(app.select(selectConflicts), ({ id }) => id),
    photos,
  };
};

/** Zips a backup again after `edit(files, manifest)`, with checksums that match the result. */
export const reissued = (bytes, edit) => {
  const files = unzipSync(bytes);
  const manifest = JSON.parse(strFromU8(files['backup.json']));
  edit(files, manifest);
  Object.keys(manifest.files).forEach(path => {
    if (files[path]) manifest.files[path] = sha256(files[path]);
  });
  return zipSync({ ...files, 'backup.json': strToU8(JSON.stringify(manifest)) });
};

const PHOTO_NAMES = ['front', 'hallmark', 'look', 'wish', 'binned', 'rival'];

const photo = (name, caption) => ({ fileName: `${name}.jpg`, caption });

/** Every record type, both kinds of tombstone, a conflict copy and a field from a newer version. */
export const fillCollection = async app => {
  for (const name of PHOTO_NAMES) {
    // The zip signatures inside would mislead a reader that scans for them.
    const bytes = Buffer.from(
      `\xff\xd8PK\x03\x04PK\x07\x08${name.repeat(20)}PK\x05\x06\xff\xd9`,
      'latin1'
    );
    await app.device.photos.writeBytes(`${name}.jpg`, bytes);
  }
  await app.put(
    { type: 'location', id: 'safe', name: 'Bedroom safe' },
    { type: 'collection', id: 'heirlooms', name: 'Heirlooms' },
    { type: 'category', id: 'built-in-rings', name: 'Bagues' },
    { type: 'category', id: 'built-in-anklets', deleted: true },
    { type: 'setting', id: 'currency', currency: 'EUR' },
    aPiece('ring', {
      name: 'Émeraude 指輪 💍',
      notes: 'Line one\n"Line two"',
      locationId: 'safe',
      purchasePrice: 240050,
      gemstones: [{ id: 'g', type: 'Emerald', count: 1, carat: 1.2 }],
      appraisals: [{ id: 'a', appraisedValue: 320000, appraisalDate: '2025-05' }],
      photos: [photo('front'), photo('hallmark', 'Hallmark')],
      engraving: { from: 'a newer version' },
    }),
    aPiece('cuff', { status: 'sold', soldDate: '2024-01-01', soldAmount: 0 }),
    aPiece('binned', { deleted: true, photos: [photo('binned')] }),
    aPiece('purged', { deleted: true }),
    {
      type: 'look',
      id: 'gala',
      name: 'Gala',
      dateWorn: '2025-12-31',
      jewelryIds: ['ring'],
      photos: [photo('look')],
    },
    { type: 'travelItem', id: 'ring', jewelryId: 'ring', packed: true, addedAt: 5 },
    { type: 'wishItem', id: 'tiara', name: 'Tiara', priority: 1, photos: [photo('wish')] }
  );
  const cuff = app.find('jewelry', 'cuff');
  const copy = conflictCopyOf(cuff, 'photos/rival.jpg', [cuff.updatedAt, 'tablet'], photo('rival'));
  const records = [asPurged(app.find('jewelry', 'purged'))];
  await app.dispatch(storeBatch(() => ({ records, keptConflicts: [copy] })));
};
