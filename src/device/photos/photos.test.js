import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { phone } from '../../../test/setup/phone';
import { createDevice } from '..';

const { photos, files } = createDevice();

const storedSize = async name => phone.sizeOfPicture(await photos.readBytes(name));
const sizeAt = address => phone.sizeOfPicture(fs.readFileSync(fileURLToPath(address)));

describe('stored photos', () => {
  test('are written, replaced, listed and removed', async () => {
    expect(await photos.list()).toEqual([]);
    await photos.writeBytes('a.jpg', phone.picture(10, 10));
    await photos.writeBytes('a.jpg', phone.picture(20, 20));
    expect(await photos.list()).toEqual(['a.jpg']);
    expect(await photos.readBytes('a.jpg')).toEqual(phone.picture(20, 20));

    await photos.locate('a.jpg', 'thumbnail');
    await photos.remove('a.jpg');
    await photos.remove('a.jpg');
    expect(phone.files()).toEqual([]);
    expect(await photos.readBytes('a.jpg')).toBeNull();
  });

  test('a failed write keeps the earlier file whole', async () => {
    await photos.writeBytes('a.jpg', phone.picture(10, 10));
    phone.failNextWrite();
    await expect(photos.writeBytes('a.jpg', phone.picture(20, 20))).rejects.toMatchObject({
      key: 'device:cannotWrite',
    });
    expect(await storedSize('a.jpg')).toEqual({ width: 10, height: 10 });
    expect(phone.files()).toEqual(['documents/photos/a.jpg']);
  });

  test('clearing temporary files spares a write in progress', async () => {
    await Promise.all([photos.writeBytes('a.jpg', phone.picture(1, 1)), files.clearTemporary()]);
    expect(await photos.list()).toEqual(['a.jpg']);
  });

  test.each(['../a.jpg', 'a.html', 'a/b.jpg', '.jpg', 'a.jpg\n', '', null, [['a.jpg']]])(
    'the name %j is refused by every call',
    async name => {
      for (const call of ['locate', 'readBytes', 'writeBytes', 'scaledJpeg', 'remove']) {
        await expect(photos[call](name)).rejects.toMatchObject({ key: 'device:badFileName' });
      }
    }
  );

  test('a scaled copy is base64 and leaves no file', async () => {
    await photos.writeBytes('a.jpg', phone.picture(2000, 1000));
    const copy = Buffer.from(await photos.scaledJpeg('a.jpg', 600, 0.6), 'base64');
    expect(phone.sizeOfPicture(copy)).toEqual({ width: 600, height: 300 });
    expect(await photos.scaledJpeg('missing.jpg', 600, 0.6)).toBeNull();
    expect(phone.files()).toEqual(['documents/photos/a.jpg']);
  });
});

describe('thumbnails', () => {
  test('appear once a missing photo arrives, and again after the cache is emptied', async () => {
    expect(await photos.locate('a.jpg', 'thumbnail')).toBeNull();
    await photos.writeBytes('a.jpg', phone.picture(2048, 1536));
    expect(sizeAt(await photos.locate('a.jpg', 'thumbnail'))).toEqual({ width: 480, height: 360 });
    expect(sizeAt(await photos.locate('a.jpg', 'full'))).toEqual({ width: 2048, height: 1536 });

    fs.rmSync(phone.folders.caches, { recursive: true });
    expect(sizeAt(await photos.locate('a.jpg', 'thumbnail'))).toEqual({ width: 480, height: 360 });
  });

  test('give way to the photo itself on a full disk', async () => {
    await photos.writeBytes('a.jpg', phone.picture(2048, 1536));
    phone.failNextWrite();
    expect(await photos.locate('a.jpg', 'thumbnail')).toBe(await photos.locate('a.jpg', 'full'));
    expect(phone.files()).toEqual(['documents/photos/a.jpg']);
  });

  test('do not outlive a photo that is removed meanwhile', async () => {
    for (let ticks = 0; ticks < 40; ticks += 1) {
      await photos.writeBytes('a.jpg', phone.picture(2048, 1536));
      const locating = photos.locate('a.jpg', 'thumbnail');
      for (let tick = 0; tick < ticks; tick += 1) await null;
      await photos.remove('a.jpg');
      await locating;
      expect(phone.files()).toEqual([]);
    }
  });
});
