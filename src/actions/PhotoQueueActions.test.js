import { phone } from '../../test/setup/phone';
import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createDevice } from '../device';
import { preparePhotos } from '../photoQueue';
import { photoNamesOf } from '../records';
import { selectPhotoQueue, selectPieces, selectWaitingPhotos } from '../selectors';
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

const waiting = () => app.select(selectWaitingPhotos).map(photo => photo.fileName);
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
  await app.dispatch(Queue.addToPiece(second, app.select(selectPhotoQueue).lastPieceId));
  await app.dispatch(Queue.drop(third));
  await app.dispatch(Queue.saveAsPiece(fourth, 'Cameo'));
  await app.dispatch(Queue.clear());

  const labels = { categoryId: 'built-in-brooches', locationId: safe.id, status: 'owned' };
  expect(pieces()).toMatchObject([
    { name: 'Garnet brooch', ...labels },
    { name: 'Cameo', ...labels },
  ]);
  expect(pieces().map(photoNamesOf)).toEqual([[first, second], [fourth]]);
  expect(phone.files()).toEqual(
    [first, second, fourth].map(name => `documents/photos/${name}`).sort()
  );
});

test('erasing a piece takes its photo and name from a queue that is still open', async () => {
  const [first, second] = await pick({}, {});
  await app.dispatch(Queue.saveAsPiece(first, 'Cameo'));
  const [{ after }] = await app.dispatch(RecordActions.remove('jewelry', pieces()[0].id));
  await app.dispatch(DeletedActions.eraseNow([after]));
  expect(app.select(selectPhotoQueue).photos).toMatchObject([{ fileName: second }]);
  expect(await app.device.photos.list()).toEqual([second]);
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
  expect((await app.device.photos.list()).sort()).toEqual(waiting().sort());
});

test('giving up on a form’s photos removes those that nothing else uses', async () => {
  const [queued] = await pick({ subject: 'ruby' });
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

test('a full disk loses neither the photo nor its place in the queue', async () => {
  const [name] = await pick({});
  phone.failNextWrite('database');
  await expect(app.dispatch(Queue.saveAsPiece(name, 'Ring'))).rejects.toThrow();
  expect([pieces(), waiting()]).toEqual([[], [name]]);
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

  expect(await app.dispatch(Queue.confirmMatches(new Set([wrong])))).toBe(2);
  expect([photosOf('ruby'), photosOf('pin'), photosOf('cuff')]).toEqual([[front, back], [], []]);
  await app.dispatch(Queue.findMatches());
  expect(waiting()).toEqual([wrong, late, other]);
  expect(app.select(selectWaitingPhotos).filter(photo => photo.matchId)).toEqual([]);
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
  const cropped = await app.dispatch(Queue.crop(waiting()[0]));
  expect([waiting(), await app.device.photos.list()]).toEqual([[cropped], [cropped]]);
  const size = phone.sizeOfPicture(await app.device.photos.readBytes(cropped));
  expect(size).toEqual({ width: 1200, height: 1200 });

  app.device.photos.storeOriginal = () => new Promise(() => {});
  phone.nextPhoto();
  await app.dispatch(Queue.add('library'));
  await app.dispatch(ResetActions.wipe());
  expect([waiting(), phone.files()]).toEqual([[], []]);
});
