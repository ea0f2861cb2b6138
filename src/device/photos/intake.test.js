import fs from 'node:fs';
import { Platform } from 'react-native';

import { phone } from '../../../test/setup/phone';
import { PaperActions } from '../../actions';
import { MAX_PAPER_BYTES, wait } from '../../utilities';
import { createDevice } from '..';

const IS_IOS = Platform.OS === 'ios';

let device;
let photos;

const launch = () => {
  device = createDevice();
  ({ photos } = device);
};
beforeEach(launch);

// The doubled picker does not slide away, so the pause before the cropper need take no time.
const startTimer = setTimeout;
jest.spyOn(global, 'setTimeout').mockImplementation(work => startTimer(work, 0));

const capture = async (...args) => (await photos.capture(...args)).fileNames[0];
const until = async isTrue => {
  while (!isTrue()) await wait(5);
};

/** A stored photo's size, which must come without a position. */
const stored = async name => {
  const bytes = await photos.readBytes(name);
  expect(phone.hasPosition(bytes)).toBe(false);
  return Object.values(phone.sizeOfPicture(bytes));
};

describe('one photo', () => {
  test.each([
    ['is scaled down', { width: 2474, height: 1471 }, [2048, 1218]],
    ['is not enlarged', { width: 473, height: 355 }, [473, 355]],
    ['is cropped before it is reduced', { crop: { width: 900, height: 1500 } }, [900, 1500]],
    ['is reduced after a large crop', { crop: { width: 3000, height: 1500 } }, [2048, 1024]],
  ])('%s', async (_, photo, size) => {
    phone.nextPhoto(photo);
    const name = await capture('library');
    expect(await stored(name)).toEqual(size);
    expect(phone.files()).toEqual([`documents/photos/${name}`]);
  });

  test('cancelling the picker or the cropper leaves nothing', async () => {
    expect(await capture('camera')).toBeUndefined();
    phone.nextPhoto({ crop: 'cancel' });
    expect(await capture('camera')).toBeUndefined();
    expect(phone.files()).toEqual([]);
  });

  test.each([
    ['device:cameraDenied', {}, () => phone.denyCamera()],
    ['device:cannotWrite', {}, () => phone.failNextWrite()],
    ['device:notAPicture', { isBroken: true }, () => {}],
    ['device:photoNotDownloaded', { isOffline: true }, () => {}],
  ])('%s leaves nothing', async (key, photo, arrange) => {
    phone.nextPhoto(photo);
    arrange();
    await expect(capture('camera')).rejects.toMatchObject({ name: 'UserError', key });
    expect(phone.files()).toEqual([]);
  });

  test('a slow pick can be given up, and no second one starts under it', async () => {
    let finishLoading;
    const loads = new Promise(resolve => {
      finishLoading = resolve;
    });
    phone.nextPhoto({ loads });
    const controller = new AbortController();
    const slow = capture('library', { signal: controller.signal });
    controller.abort();
    expect(await slow).toBeUndefined();
    await expect(capture('library')).rejects.toThrow('pickerBusy');

    finishLoading();
    await until(() => phone.files().length === 0);
    phone.nextPhoto();
    expect(await stored(await capture('library'))).toEqual([2048, 1536]);
  });
});

test('several photos are stored uncropped, and each can be cropped from its original', async () => {
  phone.nextPhotos([{}, { isBroken: true, name: 'scan.jpg' }, { width: 600, height: 900 }]);
  const { fileNames, skipped } = await photos.capture('library', { isMultiple: true });
  expect(skipped).toEqual(['scan.jpg']);
  expect(await Promise.all(fileNames.map(stored))).toEqual([
    [2048, 1536],
    [600, 900],
  ]);

  phone.nextCrop({ width: 1000, height: 1000 });
  const cropped = await photos.crop(fileNames[0]);
  expect(await stored(cropped)).toEqual([1000, 1000]);
  phone.nextCrop({ width: 2000, height: 1000 });
  expect(await stored(await photos.crop(cropped))).toEqual([2000, 1000]);

  launch();
  await photos.clearOriginals([]);
  expect(phone.files().filter(path => !path.startsWith('documents/photos'))).toEqual([]);
  phone.nextCrop({ width: 2016, height: 2016 });
  expect(await stored(await photos.crop(fileNames[0]))).toEqual([1024, 1024]);
});

describe('the same picture', () => {
  const bytes = phone.picture(4032, 3024, { withPosition: true, subject: 'ruby' });

  test('has one name by every route, unless it is cropped or a paper', async () => {
    const name = await photos.addPicture(bytes);
    phone.nextPhoto({ subject: 'ruby' });
    expect(await capture('library')).toBe(name);
    phone.nextDocuments({ 'a.jpg': bytes, 'a copy.jpg': bytes });
    expect((await photos.capture('files', { isMultiple: true })).fileNames).toEqual([name]);
    expect(await photos.list()).toEqual([name]);

    phone.nextPhoto({ subject: 'ruby', crop: { width: 900, height: 900 } });
    expect(await stored(await capture('library'))).toEqual([900, 900]);
    expect(await stored(await photos.addPicture(bytes, { isPaper: true }))).toEqual([4032, 3024]);
    expect(await stored(name)).toEqual([2048, 1536]);
  });

  test('keeps its original for the queue when a form turns it down', async () => {
    phone.nextPhoto({ subject: 'ruby' });
    const [{ fileName }] = await photos.pick('library');
    phone.nextPhoto({ subject: 'ruby', crop: 'cancel' });
    await capture('library');
    await photos.storeOriginal(fileName);
    expect(await stored(fileName)).toEqual([2048, 1536]);
  });
});

test('files keep their names, and one that is empty is skipped', async () => {
  phone.nextDocuments({ 'Ruby ring.jpg': phone.picture(30, 20), 'Empty.jpg': '' });
  const { fileNames, skipped } = await photos.capture('files', { isMultiple: true });
  expect([await stored(fileNames[0]), skipped]).toEqual([[30, 20], ['Empty.jpg']]);
});

test('a full disk is not blamed on the picture', async () => {
  phone.failNextWrite('picture');
  await expect(photos.addPicture(phone.picture(30, 20))).rejects.toThrow('cannotWrite');
});

test('bytes become a photo like any other', async () => {
  const name = await photos.addPicture(phone.picture(3000, 1500, { withPosition: true }));
  expect(await stored(name)).toEqual([2048, 1024]);
  await expect(photos.addPicture(Buffer.from('<svg/>'))).rejects.toThrow('notAPicture');
  expect(phone.files()).toEqual([`documents/photos/${name}`]);
});

describe('when the app is ended', () => {
  test('twice by decoding a picture, that picture is refused, and no other', async () => {
    phone.nextPhotos([{ subject: 'ends the app' }, {}]);
    const [huge, sound] = await photos.pick('library', { isMultiple: true });
    for (const tries of [1, 2]) {
      photos.storeOriginal(huge.fileName);
      while ((await device.flags.read(`unfinishedDecodings:${huge.fileName}`)) !== tries)
        await wait(1);
      launch();
    }
    await expect(photos.storeOriginal(huge.fileName)).rejects.toThrow('pictureTooLarge');
    await photos.storeOriginal(sound.fileName);
    expect(await photos.list()).toEqual([sound.fileName]);
  });

  test('behind the cropper, the photo comes back whole, and once', async () => {
    phone.nextPhoto({ crop: 'open' });
    capture('camera').catch(() => {});
    await until(() => phone.sheets.has('cropper'));
    launch();
    await photos.clearOriginals([]);
    expect(await stored((await photos.recover()).fileName)).toEqual([2048, 1536]);
    expect(await photos.recover()).toBeNull();
  });

  test.each([
    ['what she took comes back', phone.picture(4032, 3024, { withPosition: true }), true],
    ['she is told that nothing arrived', '', false],
  ])('behind Android’s camera, %s', async (_, written, isRecovered) => {
    await device.flags.write('photoInProgress', {});
    fs.mkdirSync(phone.folders.caches, { recursive: true });
    fs.writeFileSync(`${phone.folders.caches}/rn_image_picker_lib_temp_1.jpg`, written);
    launch();
    await device.files.clearTemporary();
    await photos.clearOriginals([]);
    const { fileName } = await photos.recover();
    expect(fileName && (await stored(fileName))).toEqual(isRecovered ? [2048, 1536] : null);
    expect(phone.files()).toHaveLength(Number(isRecovered));
  });
});

if (IS_IOS) {
  test('a photo whose cropper is closed for the lock is kept uncropped', async () => {
    phone.nextPhoto({ crop: 'open' });
    const taking = capture('camera');
    await until(() => phone.sheets.has('cropper'));
    device.presence.dismissSheets();
    expect(await stored(await taking)).toEqual([2048, 1536]);
  });
}

describe('a paper', () => {
  const choose = source => PaperActions.choose(source)(null, null, { device });

  test('that is a PDF is kept as it is, whatever it is called', async () => {
    phone.nextDocument('Tiffany receipt.dat', '%PDF-1.7 receipt');
    const { fileName, title } = await choose();
    expect([fileName, title]).toEqual([expect.stringMatching(/\.pdf$/), 'Tiffany receipt']);
    expect(Buffer.from(await photos.readBytes(fileName)).toString()).toBe('%PDF-1.7 receipt');
    expect(await photos.list()).toEqual([fileName]);
  });

  test('that is a picture keeps its detail and loses its position', async () => {
    phone.nextDocument('scan.png', phone.picture(3024, 4032, { withPosition: true }));
    expect(await stored((await choose()).fileName)).toEqual([3024, 4032]);
    phone.nextPhoto();
    expect(await stored((await choose('camera')).fileName)).toEqual([4032, 3024]);
    expect(phone.files()).toHaveLength(2);
  });

  test.each([
    ['notAPaper', () => '<html>Receipt</html>'],
    ['notAPaper', () => ''],
    ['paperTooLarge', () => Buffer.alloc(MAX_PAPER_BYTES + 1, '%PDF-')],
  ])('is refused as %s, and leaves nothing', async (key, content) => {
    phone.nextDocument('receipt.pdf', content());
    await expect(choose()).rejects.toThrow(key);
    expect(phone.files()).toEqual([]);
  });
});
