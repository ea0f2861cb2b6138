import { ConflictActions, RecordActions, StartupActions } from '../../src/actions';
import { selectNextCycle, selectPhotoArrivals, selectPieces } from '../../src/selectors';
import { storeBatch } from '../../src/store';
import { DAY_MS, UserError } from '../../src/utilities';
import { createPicture } from '../setup/picture';
import { aPiece } from '../support/headlessApp';
import { withSheets } from '../support/spreadsheets';
import { workbookOf } from '../support/workbooks';
import { interruptNext, startPair, syncInTurn } from './syncedApp';

const BYTES = Uint8Array.of(255, 216, 1, 2, 3);

let account;
let a;
let b;

beforeEach(async () => {
  ({ account, a, b } = await startPair());
});

const addPieceWithPhoto = async (app, id) => {
  await app.device.photos.writeBytes(`${id}.jpg`, BYTES);
  await app.put(aPiece(id, { photos: [{ fileName: `${id}.jpg` }] }));
};
const cloudPhotos = () => [...account.keys()].filter(path => path.startsWith('photos/'));
const passDays = days =>
  [a, b].forEach(({ device }) => Object.assign(device, { time: device.time + days * DAY_MS }));
const refuse = () => {
  throw new UserError('sync:problems.driveFull');
};

test('a photo that arrives after its record is waited for, then announced', async () => {
  await addPieceWithPhoto(a, 'ring');
  interruptNext(a.cloud, 'writeBytes', refuse);
  await syncInTurn(a, b);
  expect([b.find('jewelry', 'ring').name, await b.device.photos.list()]).toEqual(['ring', []]);
  expect([b.phase(), b.report().photosWaiting]).toEqual(['waiting', 1]);

  await syncInTurn(a, b);
  expect(await b.device.photos.readBytes('ring.jpg')).toEqual(BYTES);
  expect([b.phase(), b.select(selectPhotoArrivals)]).toEqual(['done', 1]);
});

test('the empty file of a failed upload is never stored, and is mended after a relaunch', async () => {
  await addPieceWithPhoto(a, 'ring');
  interruptNext(a.cloud, 'writeBytes', path => {
    account.set(path, new Uint8Array());
    refuse();
  });
  await syncInTurn(a, b);
  expect(await b.device.photos.list()).toEqual([]);

  await syncInTurn(await a.relaunch(), b);
  expect(await b.device.photos.readBytes('ring.jpg')).toEqual(BYTES);
});

test('a photo that was cleared away here comes back when another device still uses it', async () => {
  await addPieceWithPhoto(a, 'ring');
  await syncInTurn(a, b);
  await a.put(aPiece('ring', { photos: undefined }));
  await a.dispatch(StartupActions.tidyUp());
  await b.put(aPiece('twin', { photos: [{ fileName: 'ring.jpg' }] }));
  await syncInTurn(b, a);
  expect(await a.device.photos.readBytes('ring.jpg')).toEqual(BYTES);
});

test('a paper travels as a photo does', async () => {
  await a.device.photos.writeBytes('receipt.pdf', BYTES);
  await a.put(aPiece('ring', { papers: [{ id: 'r', fileName: 'receipt.pdf', title: 'Receipt' }] }));
  await syncInTurn(a, b);
  expect(cloudPhotos()).toEqual([expect.stringMatching(/^photos\/receipt\.\w{20}\.pdf$/)]);
  expect([await b.device.photos.readBytes('receipt.pdf'), b.phase()]).toEqual([BYTES, 'done']);
});

test('a launch with every photo on both sides does not list them again', async () => {
  await addPieceWithPhoto(a, 'ring');
  await a.sync();
  const again = await a.relaunch();
  again.cloud.calls.length = 0;
  await again.sync();
  expect([again.cloud.calls, again.phase()]).toEqual([['list'], 'done']);

  await addPieceWithPhoto(again, 'cuff');
  await again.sync();
  expect(cloudPhotos()).toHaveLength(2);
});

test('a paper whose upload is cut short without an error is sent again', async () => {
  await a.device.photos.writeBytes('receipt.pdf', BYTES);
  await a.put(aPiece('ring', { papers: [{ id: 'r', fileName: 'receipt.pdf', title: 'Receipt' }] }));
  const { writeBytes } = a.cloud;
  a.cloud.writeBytes = (path, bytes) => writeBytes(path, bytes.slice(0, 2));
  await syncInTurn(a, b);
  expect([a.phase(), await b.device.photos.list()]).toEqual(['failed', []]);

  a.cloud.writeBytes = writeBytes;
  await syncInTurn(a, b);
  expect([await b.device.photos.readBytes('receipt.pdf'), b.phase()]).toEqual([BYTES, 'done']);
});

test('a file that is damaged in the cloud is removed after a day, and sent again', async () => {
  await addPieceWithPhoto(a, 'ring');
  await a.sync();
  account.set(cloudPhotos()[0], BYTES.slice(0, 2));
  await syncInTurn(b, b);
  expect([b.phase(), cloudPhotos().length]).toEqual(['waiting', 1]);

  passDays(1);
  await syncInTurn(b, a, b);
  expect([await b.device.photos.readBytes('ring.jpg'), b.phase()]).toEqual([BYTES, 'done']);
});

test('a photo is not uploaded before the record that names it', async () => {
  await a.sync();
  await addPieceWithPhoto(a, 'ring');
  interruptNext(a.cloud, 'writeText', refuse);
  await a.sync();
  expect(cloudPhotos()).toEqual([]);
  await syncInTurn(a, b);
  expect(await b.device.photos.list()).toEqual(['ring.jpg']);
});

test('a photo that another device swept from the cloud is sent again', async () => {
  await addPieceWithPhoto(a, 'ring');
  await a.sync();
  account.delete(cloudPhotos()[0]);
  passDays(1);
  await syncInTurn(await a.relaunch(), b);
  expect([await b.device.photos.list(), b.phase()]).toEqual([['ring.jpg'], 'done']);
});

test('of two cloud files with one name, the lower checksum stays', async () => {
  await addPieceWithPhoto(a, 'ring');
  await b.device.photos.writeBytes('ring.jpg', BYTES.slice(1));
  await b.put(aPiece('twin', { photos: [{ fileName: 'ring.jpg' }] }));
  await Promise.all([a.sync(), b.sync()]);
  const both = cloudPhotos().sort();
  expect(both).toHaveLength(2);
  passDays(1);
  await syncInTurn(a, b, a);
  expect([cloudPhotos(), a.phase(), b.phase()]).toEqual([[both[0]], 'done', 'done']);
});

test('two devices that import one workbook with 50 pictures get no copies, and 50 files', async () => {
  const numbers = Array.from({ length: 50 }, (_, at) => at + 1);
  const rows = [['Name', 'Photo'], ...numbers.map(at => [`Ring ${at}`])];
  const pictures = numbers.map(row => ({
    bytes: createPicture({ width: 400, height: 300, subject: `ring ${row}` }),
    row,
    column: 1,
  }));
  const workbook = workbookOf([{ rows, pictures }]);
  b.device.time += 1000;
  for (const app of [a, b]) await withSheets(app).importSheet(workbook);
  await syncInTurn(a, b, a, b);

  for (const app of [a, b]) {
    expect(app.select(selectPieces).map(({ photos }) => photos.length)).toEqual(Array(50).fill(1));
    expect([app.conflicts(), app.phase()]).toEqual([[], 'done']);
    expect(await app.device.photos.list()).toHaveLength(50);
  }
  expect(cloudPhotos()).toHaveLength(50);
});

test('a photo that is taken off a piece leaves the cloud, though nothing else changes', async () => {
  await addPieceWithPhoto(a, 'ring');
  await syncInTurn(a, b, a);
  await a.put(aPiece('ring', { photos: undefined }));
  for (let week = 0; week < 7; week += 1) {
    await syncInTurn(a, b);
    expect(cloudPhotos()).toHaveLength(week < 6 ? 1 : 0);
    passDays(7);
  }
});

test('a full cloud still gives records and photos', async () => {
  await addPieceWithPhoto(a, 'ring');
  await addPieceWithPhoto(b, 'cuff');
  await a.sync();
  Object.assign(b.cloud, { writeText: refuse, writeBytes: refuse });
  await b.sync();
  expect(b.report().problem).toMatch('Your Google Drive is full');
  expect(await b.device.photos.list()).toEqual(['cuff.jpg', 'ring.jpg']);
});

test('many photos go in rounds that follow each other at once', async () => {
  for (let at = 0; at < 45; at += 1) await addPieceWithPhoto(a, `p${at}`);
  await a.sync();
  expect([cloudPhotos().length, a.select(selectNextCycle)]).toEqual([40, { delay: 0 }]);
  await syncInTurn(a, b, b);
  expect([(await b.device.photos.list()).length, b.phase()]).toEqual([45, 'done']);
});

test('the photo of a conflict copy travels, and that of an unsaved form does not', async () => {
  await addPieceWithPhoto(a, 'ring');
  await a.device.photos.writeBytes('draft.jpg', BYTES);
  await a.dispatch(
    storeBatch({ local: { draft: { values: { photos: [{ fileName: 'draft.jpg' }] } } } })
  );
  const photos = [{ fileName: 'ring.jpg', caption: 'Front' }];
  await syncInTurn(a, b);
  await a.put(aPiece('ring', { photos }));
  passDays(1);
  await b.put(aPiece('ring', { photos: undefined }));
  await b.dispatch(StartupActions.tidyUp());
  await syncInTurn(a, b, a);
  expect([cloudPhotos().length, await b.device.photos.list()]).toEqual([1, ['ring.jpg']]);

  await b.dispatch(ConflictActions.restore(b.conflicts()));
  expect(b.find('jewelry', 'ring').photos).toEqual(photos);
});

describe('a deleted piece’s photo', () => {
  const liveFor = async (weeks, ...apps) => {
    for (let week = 0; week < weeks; week += 1) {
      for (const { device, dispatch, sync } of apps) {
        device.time += 7 * DAY_MS;
        await dispatch(StartupActions.tidyUp());
        await sync();
      }
    }
  };

  beforeEach(async () => {
    await addPieceWithPhoto(a, 'ring');
    await addPieceWithPhoto(a, 'kept');
    await syncInTurn(a, b);
    await a.dispatch(RecordActions.remove('jewelry', 'ring'));
    await a.sync();
  });

  test('leaves the cloud once no file has named it for 30 days', async () => {
    await b.sync();
    await liveFor(9, a, b);
    expect(cloudPhotos()).toHaveLength(2);
    await liveFor(3, a, b);
    expect(cloudPhotos()).toEqual([expect.stringMatching('photos/kept.')]);
  });

  test('stays while the file of a device that is away names it, and goes after that file', async () => {
    await liveFor(10, a);
    expect(cloudPhotos()).toHaveLength(2);
    await liveFor(2, a);
    expect(cloudPhotos()).toHaveLength(1);
  });

  test('stays while a file cannot be read', async () => {
    account.set(`state_other_${'0'.repeat(20)}.jsonl`, '{"format":4}');
    await liveFor(20, b, a);
    expect(cloudPhotos()).toHaveLength(2);
  });
});
