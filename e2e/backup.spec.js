const { readFileSync } = require('node:fs');

const { strFromU8, unzipSync } = require('fflate');

const { chooseFile, expect, takeDownload, test } = require('./support');
const { damageDatabase } = require('./support/damage');
const { control, fill, openApp, shown, startTrial, tap } = require('./support/app');
const {
  backupFileOf,
  chooseBackup,
  drawRing,
  restoreBackup,
  stamped,
} = require('./support/backupFile');

const photosNamed = (...names) => names.map(name => ({ fileName: `${name}.jpg` }));

const RECORDS = [
  {
    type: 'jewelry',
    id: 'ring',
    name: '翡翠の指輪',
    status: 'owned',
    locationId: 'safe',
    purchasePrice: 240050,
    photos: photosNamed('a', 'b'),
  },
  {
    type: 'jewelry',
    id: 'binned',
    name: 'Binned',
    status: 'owned',
    deleted: true,
    photos: photosNamed('c'),
  },
  {
    type: 'look',
    id: 'gala',
    name: 'Gala',
    dateWorn: '2024-12-31',
    jewelryIds: ['ring'],
    photos: photosNamed('d'),
  },
  { type: 'wishItem', id: 'tiara', name: 'Tiara', priority: 1, photos: photosNamed('e') },
  { type: 'travelItem', id: 'ring', jewelryId: 'ring', packed: true, addedAt: 5 },
  { type: 'location', id: 'safe', name: 'Bedroom safe' },
  { type: 'collection', id: 'heirlooms', name: 'Heirlooms' },
  { type: 'category', id: 'built-in-anklets', name: 'Anklets', deleted: true },
  { type: 'setting', id: 'currency', currency: 'EUR' },
];

const backUp = async page => {
  await tap(page, 'More');
  const { name, path } = await takeDownload(page, () => tap(page, 'Back up'));
  return { name, mimeType: 'application/zip', buffer: readFileSync(path) };
};

const contentsOf = ({ buffer }) => {
  const under = folder =>
    Object.entries(unzipSync(buffer)).filter(([path]) => path.startsWith(folder));
  const records = under('records/').flatMap(([, bytes]) => JSON.parse(strFromU8(bytes)));
  return {
    records: Object.fromEntries(records.map(record => [`${record.type}/${record.id}`, record])),
    photos: Object.fromEntries(
      under('photos/').map(([path, bytes]) => [
        path.slice(7),
        Buffer.from(bytes).toString('base64'),
      ])
    ),
  };
};

test('a collection restored into an empty profile is equal, record for record and byte for byte', async ({
  page,
  profile,
}) => {
  await openApp(page);
  const photos = {};
  for (const [at, name] of [...'abcde'].entries())
    photos[`${name}.jpg`] = await drawRing(page, at * 70);
  await restoreBackup(page, backupFileOf(RECORDS, photos));
  await tap(page, 'Jewelry', 'Add jewelry');
  await fill(page, { Name: 'Typed here' });
  await tap(page, 'Save');
  await expect(shown(page, 'Typed here')).toBeVisible();
  await page.reload();

  const original = await backUp(page);
  expect(original.name).toMatch(/^jewelry-backup-\d{4}-\d\d-\d\d\.zip$/);
  await expect(page.getByText(/Last backup: .* not encrypted/)).toBeVisible();
  const saved = contentsOf(original);
  expect(Object.values(saved.records)).toEqual(
    expect.arrayContaining([
      ...RECORDS.map(stamped),
      expect.objectContaining({ name: 'Typed here' }),
    ])
  );
  expect(saved.photos).toEqual(contentsOf(backupFileOf([], photos)).photos);

  let other = await profile.open();
  await startTrial(other);
  await restoreBackup(other, original);
  other = await profile.restart();
  await expect(shown(other, '翡翠の指輪')).toBeVisible();
  expect(contentsOf(await backUp(other))).toEqual(saved);

  await chooseBackup(other, original);
  await expect(shown(other, 'Nothing in this backup is new to this device.')).toBeVisible();
});

test('a file that is cut short is refused, and another can be chosen on the spot', async ({
  page,
}) => {
  await openApp(page);
  const whole = backupFileOf(RECORDS);
  await chooseBackup(page, { ...whole, buffer: whole.buffer.subarray(0, -30) });
  await expect(page.getByText(/This file is cut short/)).toBeVisible();
  await expect(control(page, 'Restore')).toBeHidden();

  await chooseFile(page, () => tap(page, 'Choose another file'), whole);
  await expect(page.getByText(/5 photos or papers are not in this file/)).toBeVisible();
  await tap(page, 'Back', 'Jewelry');
  await expect(shown(page, 'No jewelry yet — add your first piece.')).toBeVisible();
});

test('a damaged database is set aside, what can be read opens, and a backup mends it', async ({
  page,
}) => {
  await openApp(page);
  const backup = backupFileOf(RECORDS);
  await restoreBackup(page, backup);
  await damageDatabase(page, '"Tiara"');
  await expect(shown(page, 'Wishes not read')).toBeVisible();
  const { path } = await takeDownload(page, () => tap(page, /^Save the damaged file/));
  expect(readFileSync(path, 'latin1')).toMatch(/^SQLite format 3\0[^]*Bedroom safe/);
  await tap(page, 'Continue');
  await expect(shown(page, '翡翠の指輪')).toBeVisible();

  await damageDatabase(page, 'SQLite format 3');
  await chooseFile(page, () => tap(page, 'Restore backup'), backup);
  await tap(page, 'Restore', 'Erase what was kept', 'Erase');
  await expect(shown(page, /^Erased/)).toBeVisible();
  await page.reload();
  await tap(page, 'Lists', /^Wish/);
  await expect(shown(page, 'Tiara')).toBeVisible();
});

test('with no room left the collection opens, and a save says why it failed', async ({
  profile,
  baseURL,
}) => {
  const page = await profile.open();
  await startTrial(page);
  await restoreBackup(page, backupFileOf(RECORDS));
  const browser = await page.context().newCDPSession(page);
  const setQuota = quotaSize =>
    browser.send('Storage.overrideQuotaForOrigin', { origin: new URL(baseURL).origin, quotaSize });
  await setQuota(1);
  await page.reload();
  await expect(shown(page, '翡翠の指輪')).toBeVisible();

  await tap(page, 'Add jewelry');
  await fill(page, { Name: 'Typed here' });
  await tap(page, 'Save');
  await expect(page.getByText(/no room left on this device/)).toBeVisible();
});
