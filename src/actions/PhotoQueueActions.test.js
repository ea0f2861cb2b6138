import fs from 'node:fs';

import { phone } from '../../test/setup/phone';
import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createDevice } from '../device';
import { preparePhotos } from '../photoQueue';
import { photoNamesOf } from '../records';
import {
  selectCurrentPhoto,
  selectLastPieceName,
  selectPhotoQueue,
  selectPieces,
  selectWaitingPhotos,
} from '../selectors';
import { addReleasedPicture, storeBatch } from '../store';
import {
  DeletedActions,
  DeviceActions,
  LabelActions,
  PhotoQueueActions as Queue,
  RecordActions,
  ResetActions,
  StartupActions,
} from '.';

let app;

const launch = async () => {
  app = await startHeadlessApp({ device: createDevice() });
  await app.dispatch(StartupActions.tidyUp());
};
beforeEach(launch);

const waiting = () => app.select(selectWaitingPhotos).map(photo => photo.id);
const fileOf = id => id.split('/')[0];
const shownId = () => app.select(selectCurrentPhoto)?.id;
const originals = () => phone.files().filter(path => path.startsWith('caches/originals'));
const pieces = () => app.select(selectPieces);
const photosOf = id => photoNamesOf(app.find('jewelry', id));

const pick = async (...photos) => {
  phone.nextPhotos(photos.map(photo => (typeof photo === 'string' ? { name: photo } : photo)));
  await app.dispatch(Queue.add('library'));
  await app.dispatch(preparePhotos());
  return waiting();
};

test('photos become pieces with the labels carried over, and nothing else stays', async () => {
  const [first, second, third, fourth] = await pick({}, {}, {}, {});
  const safe = await app.dispatch(LabelActions.create('location', 'Safe'));
  await app.dispatch(Queue.setLocation(safe.id));
  await app.dispatch(Queue.setCategory('built-in-brooches'));

  expect(await app.dispatch(Queue.saveAsPiece(first, '  '))).toHaveProperty('problems.name');
  const twice = [1, 2].map(() => app.dispatch(Queue.saveAsPiece(first, ' Garnet  brooch')));
  await Promise.all(twice);
  await app.dispatch(Queue.addToLastPiece(second));
  await app.dispatch(Queue.drop(third));
  await app.dispatch(Queue.saveAsPiece(fourth, 'Cameo'));
  expect(originals()).toEqual([]);
  await app.dispatch(Queue.clear());

  const labels = { categoryId: 'built-in-brooches', locationId: safe.id, status: 'owned' };
  expect(pieces()).toMatchObject([
    { name: 'Garnet brooch', ...labels },
    { name: 'Cameo', ...labels },
  ]);
  expect(pieces().map(photoNamesOf)).toEqual([[first, second].map(fileOf), [fileOf(fourth)]]);
  expect(phone.files()).toEqual(
    [first, second, fourth].map(id => `documents/photos/${fileOf(id)}`).sort()
  );
});

test('erasing a piece takes its photo and name from a queue that is still open', async () => {
  const [first, second] = await pick({}, {});
  await app.dispatch(Queue.saveAsPiece(first, 'Cameo'));
  const [{ after }] = await app.dispatch(RecordActions.remove('jewelry', pieces()[0].id));
  await app.dispatch(DeletedActions.eraseNow([after]));
  expect(app.select(selectPhotoQueue).photos).toMatchObject([{ id: second }]);
  expect(await app.device.photos.list()).toEqual([fileOf(second)]);
});

test('a queue goes on after a restart, with pictures that were not yet read', async () => {
  const [ready] = await pick('a.jpg');
  // The app is ended before it has stored any of these.
  app.device.photos.storeOriginal = () => new Promise(() => {});
  phone.nextPhotos([
    { name: 'b.jpg' },
    { name: 'bad.jpg', isBroken: true },
    { name: 'c.jpg', isOffline: true },
  ]);
  await app.dispatch(Queue.add('library'));
  await app.dispatch(Queue.keepName(ready, 'Half a na'));

  await launch();
  await app.dispatch(preparePhotos());
  expect(app.select(selectPhotoQueue)).toMatchObject({
    photos: [{ typedName: 'Half a na' }, { originalName: 'b.jpg', isReady: true }],
    unreadable: [
      { originalName: 'c.jpg', problem: 'device:photoNotDownloaded' },
      { originalName: 'bad.jpg', problem: 'device:notAPicture' },
    ],
  });
  expect((await app.device.photos.list()).sort()).toEqual(waiting().map(fileOf).sort());
});

test('giving up on a form’s photos removes those that nothing else uses', async () => {
  const [queued] = (await pick({ subject: 'ruby' })).map(fileOf);
  phone.nextPhotos([{ subject: 'ruby' }, {}, {}, {}]);
  const controller = new AbortController();
  const taking = app.dispatch(
    DeviceActions.capturePhotos('library', { isMultiple: true, signal: controller.signal })
  );
  while ((await app.device.photos.list()).length < 2) await null;
  controller.abort();
  expect((await taking).fileNames).toEqual([]);
  expect(phone.files()).toEqual([`caches/originals/${queued}`, `documents/photos/${queued}`]);
});

test('the pictures of an import that the app did not finish go, unless a piece has them', async () => {
  const add = subject => app.dispatch(addReleasedPicture(phone.picture(20, 20, { subject })));
  const [kept] = [await add('ruby'), await add('opal')];
  await app.put(aPiece('ruby', { photos: [{ id: kept, fileName: kept }] }));
  await launch();
  expect(await app.device.photos.list()).toEqual([kept]);
});

test('no more than two pictures are decoded at once', async () => {
  const { storeOriginal } = app.device.photos;
  let [open, most] = [0, 0];
  app.device.photos.storeOriginal = async name => {
    open += 1;
    most = Math.max(most, open);
    await storeOriginal(name);
    open -= 1;
  };
  expect(await pick(...Array(12).fill({}))).toHaveLength(12);
  expect(most).toBe(2);
});

test('quick steps move on at once, and a failed one comes back last, with its name', async () => {
  const [ruby, opal, back, skipped, jade] = await pick({}, {}, {}, {}, {});
  const steps = [
    id => Queue.saveAsPiece(id, 'Ruby ring'),
    id => Queue.saveAsPiece(id, 'Opal pin'),
    Queue.addToLastPiece,
    Queue.skip,
  ].map(actionFor => app.dispatch(actionFor(shownId())));
  expect([shownId(), pieces(), app.select(selectLastPieceName)]).toEqual([jade, [], 'Opal pin']);
  // The second name is written ahead of the first piece, whose write is the one to fail.
  app.dispatch(storeBatch(() => phone.failNextWrite('database')));

  await expect(steps[0]).rejects.toThrow();
  await Promise.all(steps.slice(1));
  expect([shownId(), waiting()]).toEqual([jade, [ruby, skipped, jade]]);
  expect(pieces().map(photoNamesOf)).toEqual([[opal, back].map(fileOf)]);
  await app.dispatch(Queue.saveAsPiece(jade, 'Jade cuff'));
  expect(app.select(selectCurrentPhoto)).toMatchObject({ id: ruby, typedName: 'Ruby ring' });
});

test('a name that waits behind a slow picture is there after the app is ended', async () => {
  const [ready] = await pick({});
  app.device.photos.storeOriginal = () => new Promise(() => {});
  phone.nextPhotos([{}]);
  await app.dispatch(Queue.add('library'));
  app.dispatch(Queue.saveAsPiece(waiting()[1], 'Ruby ring'));
  app.dispatch(Queue.saveAsPiece(ready, 'Opal pin'));
  await app.dispatch(storeBatch(null));

  await launch();
  const names = app.select(selectWaitingPhotos).map(photo => photo.typedName);
  expect(names).toEqual(['Opal pin', 'Ruby ring']);
  await app.dispatch(preparePhotos());
});

test('a picture that cannot be stored on a full disk stays in the queue', async () => {
  phone.failNextWrite('picture');
  await expect(pick({})).rejects.toThrow('cannotWrite');
  expect([waiting().length, originals().length]).toEqual([1, 1]);
  await app.dispatch(Queue.saveAsPiece(shownId(), 'Ring'));
  expect(await app.device.photos.list()).toEqual(photoNamesOf(pieces()[0]));
});

test('a name proposes its category, unless one is picked for that photo', async () => {
  const ids = await pick({}, {}, {}, {});
  await app.dispatch(Queue.setCategory('built-in-necklaces', ids[0]));
  for (const name of ['Pearl ring', 'Tennis bracelet', 'Cameo']) {
    await app.dispatch(Queue.saveAsPiece(shownId(), name));
  }
  await app.dispatch(Queue.setCategory(undefined, ids[3]));
  await app.dispatch(Queue.saveAsPiece(ids[3], 'Key ring'));
  expect(pieces().map(piece => piece.categoryId?.replace('built-in-', ''))).toEqual([
    'necklaces',
    'bracelets',
    'necklaces',
    undefined,
  ]);
});

test('after an Undo, the last piece is the one before', async () => {
  const ids = await pick({}, {}, {});
  for (const name of ['Ruby', 'Mistake', 'Opal']) {
    await app.dispatch(Queue.saveAsPiece(shownId(), name));
  }
  await app.dispatch(Queue.takeBack(ids[1]));
  await app.dispatch(Queue.addToLastPiece(ids[1]));
  expect(pieces().map(piece => [piece.name, piece.photos.length])).toEqual([
    ['Ruby', 2],
    ['Opal', 1],
  ]);
});

test('a file is added once, may serve two rows, and keeps its place in the cell', async () => {
  await app.put(
    aPiece('left', { sheetPhotoName: 'pair.jpg; b.jpg' }),
    aPiece('right', { sheetPhotoName: 'b 2.jpg; pair.jpg' })
  );
  const pair = { name: 'pair.jpg', subject: 'pair' };
  await pick('b.jpg', pair, 'b 2.jpg', { ...pair, name: 'pair (1).jpg' });
  const ids = await pick(pair);
  const [first, both, second] = ids.map(fileOf);
  expect(await app.dispatch(Queue.confirmMatches(() => true))).toBe(3);
  expect([photosOf('left'), photosOf('right'), originals()]).toEqual([
    [both, first],
    [second, both],
    [],
  ]);
  await app.dispatch(Queue.takeBack(ids[1]));
  expect([photosOf('left'), photosOf('right')]).toEqual([[first], [second]]);
});

test('Undo and dropping leave a picture with the piece that had it before', async () => {
  await app.dispatch(Queue.saveAsPiece((await pick({ subject: 'ruby' }))[0], 'Ruby'));
  await app.dispatch(Queue.clear());
  const [id] = await pick({ subject: 'ruby' });
  for (const actionFor of [Queue.addToLastPiece, Queue.takeBack, Queue.drop]) {
    await app.dispatch(actionFor(id));
  }
  await app.dispatch(Queue.clear());
  expect(pieces()[0].photos).toEqual([{ id: fileOf(id), fileName: fileOf(id) }]);
  expect(phone.files()).toEqual([`documents/photos/${fileOf(id)}`]);
});

test('a queue that release 2.0.0 stored opens whole', async () => {
  await app.put(aPiece('cuff', { photos: [{ id: 'row', fileName: 'filed.jpg' }] }));
  for (const name of ['filed.jpg', 'named.jpg', 'matched.jpg']) {
    await app.device.photos.writeBytes(name, phone.picture(20, 20));
  }
  fs.mkdirSync(`${phone.folders.caches}/originals`);
  fs.writeFileSync(`${phone.folders.caches}/originals/unread.jpg`, phone.picture(30, 30));
  const photos = [
    { fileName: 'filed.jpg', originalName: '', isReady: true, pieceId: 'cuff' },
    { fileName: 'named.jpg', originalName: '', isReady: true, typedName: 'Half a na' },
    { fileName: 'matched.jpg', originalName: 'cuff.jpg', isReady: true, matchId: 'cuff' },
    { fileName: 'unread.jpg', originalName: 'x.jpg', isSkipped: true },
  ];
  const labels = { shownCategoryIds: ['built-in-rings'], categoryId: 'built-in-rings' };
  const photoQueue = { photos, unreadable: [], lastPieceId: 'cuff', ...labels };
  await app.dispatch(storeBatch({ local: { photoQueue } }));

  await launch();
  await app.dispatch(Queue.findMatches());
  expect(await app.dispatch(Queue.confirmMatches(() => true))).toBe(1);
  expect(app.select(selectCurrentPhoto).typedName).toBe('Half a na');
  await app.dispatch(Queue.addToLastPiece('unread.jpg'));
  await app.dispatch(Queue.takeBack('filed.jpg'));
  expect(photosOf('cuff')).toEqual(['matched.jpg', 'unread.jpg']);
  expect(await app.device.photos.list()).toHaveLength(4);
});

test('matches are confirmed together, but for one refused and one whose piece has gone', async () => {
  const [back, front, wrong, late, other] = await pick(
    'ruby 2.jpg',
    'ruby.jpg',
    'S-1.jpg',
    'cuff.jpg',
    'x.jpg'
  );
  await app.put(aPiece('ruby'), aPiece('pin', { serialNumber: 's1' }), aPiece('cuff'));
  await app.dispatch(Queue.findMatches());
  await app.put(aPiece('cuff', { deleted: true }));

  expect(await app.dispatch(Queue.confirmMatches(photo => photo.id !== wrong))).toBe(2);
  expect([photosOf('ruby'), photosOf('pin'), photosOf('cuff')]).toEqual([
    [front, back].map(fileOf),
    [],
    [],
  ]);
  await app.dispatch(Queue.findMatches());
  expect(waiting()).toEqual([wrong, late, other]);
  expect(app.select(selectWaitingPhotos).filter(photo => photo.matches)).toEqual([]);
});

test('each step can be taken back, and a piece that she had is never deleted', async () => {
  await app.put(aPiece('old'));
  const names = await pick({}, {}, {});
  await app.dispatch(Queue.saveAsPiece(names[0], 'Mistake'));
  await app.dispatch(Queue.addToPiece(names[1], 'old'));
  await app.dispatch(Queue.drop(names[2]));
  for (const name of names) await app.dispatch(Queue.takeBack(name));
  expect([waiting(), pieces().map(piece => piece.name), photosOf('old')]).toEqual([
    names,
    ['old'],
    [],
  ]);
});

test('a crop replaces the queued photo, and a reset leaves no picture', async () => {
  await pick({});
  phone.nextCrop({ width: 1200, height: 1200 });
  await app.dispatch(Queue.crop(waiting()[0]));
  const [{ fileName: cropped }] = app.select(selectWaitingPhotos);
  expect(await app.device.photos.list()).toEqual([cropped]);
  const size = phone.sizeOfPicture(await app.device.photos.readBytes(cropped));
  expect(size).toEqual({ width: 1200, height: 1200 });

  app.device.photos.storeOriginal = () => new Promise(() => {});
  phone.nextPhoto();
  await app.dispatch(Queue.add('library'));
  await app.dispatch(ResetActions.wipe());
  expect([waiting(), phone.files()]).toEqual([[], []]);
});
