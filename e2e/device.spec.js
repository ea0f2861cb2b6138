/* global device */
const { readFileSync } = require('node:fs');
const { join } = require('node:path');

const { chooseFile, expect, takeDownload, test } = require('./support');
const { serveDevicePage } = require('./support/serveDevicePage');

// One worker runs this file, so the page is built once.
test.describe.configure({ mode: 'default' });

let site;
test.beforeAll(async () => {
  site = await serveDevicePage(join(test.info().project.outputDir, 'device-page'));
});
test.afterAll(() => site.close());

/** A picture whose left half is red; its right half is transparent, or black in a JPEG. */
const draw = async (page, width, height, type) =>
  Buffer.from(
    await page.evaluate(
      async ([w, h, mime]) => {
        const canvas = new OffscreenCanvas(w, h);
        Object.assign(canvas.getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, w / 2, h);
        return new Uint8Array(await (await canvas.convertToBlob({ type: mime })).arrayBuffer());
      },
      [width, height, type]
    )
  );

// An Exif block that says "turn a quarter clockwise" (orientation 6).
const TURNED = 'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000';

const capture = async (page, buffer) => {
  let result;
  const start = () => {
    result = page.evaluate(() =>
      device.photos.capture('files').then(
        ({ fileNames }) => fileNames[0],
        ({ key }) => key
      )
    );
  };
  await chooseFile(page, start, { name: 'photo', mimeType: 'image/jpeg', buffer });
  return result;
};

/** A photo's size, and the colours at its top right and bottom right. */
const look = (page, name, size) =>
  page.evaluate(
    async args => {
      const image = Object.assign(new Image(), { src: await device.photos.locate(...args) });
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(image, 0, 0);
      const [top, bottom] = [2, height - 2].map(y => {
        const [red, green] = context.getImageData(width - 2, y, 1, 1).data;
        if (red < 128) return 'black';
        return green < 128 ? 'red' : 'white';
      });
      return `${width}×${height} ${top} ${bottom}`;
    },
    [name, size]
  );

/** A browser's own WebP, with the orientation of `TURNED` in an Exif chunk. */
const turnedWebp = webp => {
  const exif = Buffer.from(TURNED, 'hex').subarray(10);
  const file = Buffer.concat([webp, Buffer.from('EXIF'), Buffer.of(exif.length, 0, 0, 0), exif]);
  file.writeUInt32LE(file.length - 8, 4);
  file[20] += 8;
  return file;
};

test('a WebP is turned upright, and a crop is cut from the original', async ({ page }) => {
  await page.goto(site.address);
  const webp = await capture(page, turnedWebp(await draw(page, 900, 600, 'image/webp')));
  expect(await look(page, webp, 'full')).toBe('600×900 red white');

  const wide = await capture(page, await draw(page, 4000, 2000, 'image/jpeg'));
  const cropping = page.evaluate(name => device.photos.crop(name), wide);
  const corner = page.getByRole('button', { name: 'Bottom right corner' });
  await corner.dragTo(page.getByRole('button', { name: 'Move the frame' }));
  await corner.press('ArrowLeft');
  await page.getByRole('button', { name: 'Keep this part' }).click();
  expect(await look(page, await cropping, 'full')).toMatch(/^15\d\d×(79|80)\d red red$/);
});

test('photos are stored upright, within 2048 px, on white and without metadata', async ({
  page,
}) => {
  await page.goto(site.address);
  const wide = await draw(page, 3000, 1500, 'image/jpeg');
  const turned = Buffer.concat([wide.subarray(0, 2), Buffer.from(TURNED, 'hex'), wide.subarray(2)]);
  const name = await capture(page, turned);
  expect(await look(page, name, 'full')).toBe('1024×2048 red black');
  expect(await look(page, name, 'thumbnail')).toBe('360×720 red black');
  const stored = await page.evaluate(async one => [...(await device.photos.readBytes(one))], name);
  expect(Buffer.from(stored).includes('Exif')).toBe(false);

  const small = await capture(page, await draw(page, 200, 100, 'image/png'));
  expect(await look(page, small, 'full')).toBe('200×100 white white');

  expect(await capture(page, Buffer.from('Name,Price'))).toBe('device:notAPicture');
  expect(await page.evaluate(() => device.photos.list())).toEqual([name, small].sort());
});

test('a photo that arrives later is found, and a removed one is gone', async ({ page }) => {
  await page.goto(site.address);
  const locate = () => page.evaluate(() => device.photos.locate('a.jpg', 'thumbnail'));
  expect(await locate()).toBeNull();
  const bytes = [...(await draw(page, 1000, 500, 'image/jpeg'))];
  await page.evaluate(list => device.photos.writeBytes('a.jpg', Uint8Array.from(list)), bytes);
  expect(await look(page, 'a.jpg', 'thumbnail')).toBe('720×360 black black');
  expect(await locate()).toBe(await locate());
  expect(await page.evaluate(() => device.photos.scaledJpeg('a.jpg', 90, 0.5))).toMatch(/^\/9j\//);
  await page.evaluate(() => device.photos.remove('a.jpg'));
  expect(await locate()).toBeNull();
});

const addRow = page =>
  page.evaluate(async () => {
    try {
      const db = await device.openDatabase();
      await db.execute('CREATE TABLE IF NOT EXISTS visit (n)');
      await db.execute('INSERT INTO visit VALUES (1)');
      return (await db.execute('SELECT * FROM visit')).rows.length;
    } catch (error) {
      return error.key ?? error.message;
    }
  });

test('data outlives reloads and a restart, and a second tab is told to wait', async ({
  profile,
}) => {
  const first = await profile.open(site.address);
  for (let visit = 1; visit <= 3; visit += 1) {
    await first.reload();
    expect(await addRow(first)).toBe(visit);
  }
  const second = await profile.open(site.address);
  expect(await addRow(second)).toBe('device:secondTab');
  await first.close();
  expect(await addRow(second)).toBe(4);
  await second.evaluate(async () => {
    await device.photos.writeBytes('a.jpg', Uint8Array.of(1, 2));
    await device.flags.write('view', ['grid']);
    await device.secrets.write('hash', 'abc');
  });

  const later = await profile.restart(site.address);
  expect(await addRow(later)).toBe(5);
  expect(
    await later.evaluate(async () => [
      [...(await device.photos.readBytes('a.jpg'))],
      await device.flags.read('view'),
      await device.secrets.read('hash'),
    ])
  ).toEqual([[1, 2], ['grid'], 'abc']);
});

test('the database waits for files that are still held, and keeps them', async ({ profile }) => {
  const page = await profile.open(site.address);
  expect(await addRow(page)).toBe(1);
  await page.reload();
  await expect(() =>
    page.evaluate(async () => {
      const root = await navigator.storage.getDirectory();
      const pool = await root.getDirectoryHandle('.opsqlite-opfs-sahpool');
      const [file] = await Array.fromAsync((await pool.getDirectoryHandle('.opaque')).values());
      const hold = await file.createWritable();
      setTimeout(() => hold.abort(), 1500);
    })
  ).toPass();
  expect(await addRow(page)).toBe(2);
});

test('files come in by range, go out as downloads and are cleared', async ({ page }) => {
  await page.goto(site.address);
  let picked;
  const pick = () => {
    picked = page.evaluate(async () => {
      const file = await device.files.pick('sheet');
      return [file.name, file.size, [...(await file.read(1, 9))]];
    });
  };
  await chooseFile(page, pick, { name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.of(1, 2, 3) });
  expect(await picked).toEqual(['a.csv', 3, [2, 3]]);

  const download = await takeDownload(page, () =>
    page.evaluate(async () => {
      await (await device.files.create('dropped.csv')).discard();
      const file = await device.files.create('jewelry.csv');
      await file.append(Uint8Array.of(0, 65, 66).subarray(1));
      await device.files.clearTemporary();
      await file.append(Uint8Array.of(67));
      await file.share('text/csv');
      await file.discard();
    })
  );
  expect([download.name, readFileSync(download.path, 'utf8')]).toEqual(['jewelry.csv', 'ABC']);

  const left = await page.evaluate(async () => {
    await device.files.clearTemporary();
    const root = await navigator.storage.getDirectory();
    return Array.fromAsync((await root.getDirectoryHandle('scratch')).keys());
  });
  expect(left).toEqual([]);
});

test('the locale is the browser’s', async ({ profile }) => {
  const page = await profile.open(site.address);
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });
  expect(await page.evaluate(() => device.locale)).toEqual({
    tag: 'en-US',
    currency: 'USD',
    decimalMark: '.',
    dateOrder: 'MDY',
    firstWeekday: 0,
    lengthUnit: 'in',
  });
});
