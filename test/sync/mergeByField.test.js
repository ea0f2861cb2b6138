import {
  DeletedActions,
  JewelryActions,
  LabelActions,
  RecordActions,
  TravelActions,
} from '../../src/actions';
import { isPurged, isWellFormed, withStatus } from '../../src/records';
import { selectAllRecords, selectFileNamesInUse, selectLabels } from '../../src/selectors';
import { storeBatch } from '../../src/store';
import { writerOf } from '../../src/sync';
import { backUp, restore } from '../support/backups';
import { aPiece } from '../support/headlessApp';
import { aLabel, aLook, formOver } from '../support/records';
import { createFormat1Device, format1File } from './format1Device';
import { createMemoryCloud } from './memoryCloud';
import { startPair, startSyncedApp, syncInTurn } from './syncedApp';

let account;
let a;
let b;

const photo = id => ({ id, fileName: `${id}.jpg` });
const appraisal = (id, appraisedValue) => ({ id, appraisedValue });
const ringOn = app => app.find('jewelry', 'ring');
const editRing = (app, fields) => app.put({ type: 'jewelry', id: 'ring', ...fields });
const copiesOn = app => app.conflicts().map(({ cell, record }) => [cell, record[cell]]);
const erase = (app, type, id) => app.dispatch(DeletedActions.eraseNow([app.find(type, id)]));
const meet = async () => {
  await syncInTurn(a, b, a, b);
  expect(ringOn(a)).toEqual(ringOn(b));
};

beforeEach(async () => {
  ({ account, a, b } = await startPair());
  await a.put(aLabel('location', 'Safe'), aPiece('ring', { photos: [photo('front')] }));
  await syncInTurn(a, b, a);
});

describe('edits made apart', () => {
  test('B adds a photo and an appraisal while A moves the piece and adds a photo', async () => {
    const appraisals = [appraisal('b', 500000)];
    await editRing(b, { photos: [photo('front'), photo('b')], appraisals });
    await editRing(a, { photos: [photo('front'), photo('a')], locationId: 'Safe' });
    await meet();
    const photos = ['front', 'a', 'b'].map(photo);
    expect(ringOn(a)).toMatchObject({ photos, appraisals, locationId: 'Safe' });
    expect(a.conflicts()).toEqual([]);
  });

  test('A moves 200 pieces while B writes 20 notes, sells one and deletes one', async () => {
    const ids = Array.from({ length: 200 }, (_, at) => `p${at}`);
    await a.put(...ids.map(id => aPiece(id)));
    await meet();
    await b.put(...ids.slice(0, 10).map(id => aPiece(id, { notes: id })));
    await b.put(withStatus(b.find('jewelry', 'p50'), 'sold', { soldAmount: 1 }));
    await b.dispatch(RecordActions.remove('jewelry', 'p51'));
    a.device.time += 1000;
    await a.put(...ids.map(id => aPiece(id, { locationId: 'Safe' })));
    b.device.time += 2000;
    await b.put(...ids.slice(10, 20).map(id => aPiece(id, { notes: id })));
    await meet();

    const pieces = ids.map(id => a.find('jewelry', id));
    expect(pieces.filter(piece => piece.locationId === 'Safe')).toHaveLength(200);
    expect(pieces.filter(piece => piece.notes === piece.id)).toHaveLength(20);
    expect([pieces[50].status, pieces[51].deleted]).toEqual(['sold', true]);
    expect(a.conflicts()).toMatchObject([{ cell: 'deleted', record: { id: 'p51' } }]);
  });

  test('each adds a piece to one look', async () => {
    await a.put(aLook('gala', '2025-12-31', ['ring']), aPiece('cuff'), aPiece('pin'));
    await meet();
    await a.put(aLook('gala', '2025-12-31', ['ring', 'cuff']));
    await b.put(aLook('gala', '2025-12-31', ['ring', 'pin']));
    await meet();
    expect([b.find('look', 'gala').jewelryIds, b.conflicts()]).toEqual([
      ['ring', 'cuff', 'pin'],
      [],
    ]);
  });

  test.each([
    ['deletes', () => {}],
    ['deletes and erases', () => erase(a, 'location', 'Safe')],
  ])('A %s a location while B files a piece there', async (_, finish) => {
    await a.dispatch(LabelActions.remove('location', 'Safe'));
    await finish();
    await editRing(b, { locationId: 'Safe' });
    await meet();
    const { byId } = a.select(selectLabels).location;
    expect([byId.get(ringOn(a).locationId).name, a.conflicts()]).toEqual(['Safe', []]);
  });

  test.each(['A', 'B'])('A deletes a location while B moves its piece, %s first', async first => {
    await editRing(a, { locationId: 'Safe' });
    await meet();
    Object.assign(first === 'A' ? b.device : a.device, { time: a.device.time + 9000 });
    await a.dispatch(LabelActions.remove('location', 'Safe'));
    await b.put(aLabel('location', 'Bank'), { type: 'jewelry', id: 'ring', locationId: 'Bank' });
    await meet();
    expect([ringOn(a).locationId, a.find('location', 'Safe').deleted]).toEqual(['Bank', true]);
    expect(a.conflicts()).toEqual([]);
  });

  test('a filing that loses to a move is the same copy on a device that had cleared it', async () => {
    const c = await startSyncedApp(createMemoryCloud(account), { time: a.device.time + 9000 });
    await c.sync();
    await editRing(a, { locationId: 'Safe' });
    await syncInTurn(a, b);
    await b.dispatch(LabelActions.remove('location', 'Safe'));
    await c.put(aLabel('location', 'Bank'), { type: 'jewelry', id: 'ring', locationId: 'Bank' });
    // C's file reaches the others before it has read A's.
    [...account.keys()].filter(writerOf).forEach(name => account.delete(name));
    await syncInTurn(c, b, a, b, c);
    expect([a, b, c].map(copiesOn)).toEqual(Array(3).fill([['locationId', 'Safe']]));
  });

  test('a location stays deleted when she was told of all its pieces', async () => {
    await editRing(b, { locationId: 'Safe' });
    await meet();
    await a.dispatch(LabelActions.remove('location', 'Safe'));
    await editRing(b, { notes: 'Polished' });
    await meet();
    expect([b.select(selectLabels).location.list, ringOn(b).locationId]).toEqual([[], undefined]);
  });
});

describe('a form that was open while the piece changed', () => {
  const NEW_APPRAISAL = { appraisedValue: '900', appraisalDate: '', appraiser: '' };
  const SHOWN_PHOTO = { ...photo('front'), caption: '' };
  let save;

  beforeEach(() => {
    const opened = ringOn(a);
    save = typed => a.dispatch(JewelryActions.save(formOver(opened, typed)));
  });

  test('adds its rows to those that arrived, once if Save is tapped twice', async () => {
    await editRing(b, {
      photos: [photo('front'), photo('b')],
      appraisals: [appraisal('b', 500000)],
    });
    await meet();
    const typed = { photos: [SHOWN_PHOTO, photo('a')], appraisals: [NEW_APPRAISAL] };
    await Promise.all([save(typed), save(typed)]);
    expect(ringOn(a).appraisals.map(row => row.appraisedValue)).toEqual([500000, 90000]);
    expect([...a.select(selectFileNamesInUse)]).toEqual(['front.jpg', 'b.jpg', 'a.jpg']);
    expect(a.conflicts()).toEqual([]);
  });

  test('keeps a copy of a value that it replaces unseen, and leaves the others alone', async () => {
    await editRing(b, { notes: 'From B', size: '6', photos: undefined });
    await meet();
    await save({ notes: 'From A', photos: [SHOWN_PHOTO, photo('a')] });
    await meet();
    expect(ringOn(b)).toMatchObject({ notes: 'From A', size: '6', photos: [photo('a')] });
    expect(copiesOn(b)).toEqual([['notes', 'From B']]);
  });

  test('is saved whole if the piece has been erased', async () => {
    await b.dispatch(RecordActions.remove('jewelry', 'ring'));
    await erase(b, 'jewelry', 'ring');
    await meet();
    await save({ notes: 'Typed' });
    await meet();
    expect(ringOn(b)).toMatchObject({ name: 'ring', notes: 'Typed', deleted: false });
  });
});

describe('Undo', () => {
  test('takes back only what still stands, and returns a row to its place', async () => {
    await editRing(a, { photos: ['front', 'x', 'y'].map(photo) });
    const changes = await editRing(a, { notes: 'A', size: '5', photos: ['x', 'y'].map(photo) });
    await meet();
    await editRing(b, { size: '6', photos: ['x', 'y', 'b'].map(photo) });
    await meet();
    await a.dispatch(RecordActions.undo(changes));
    await meet();
    expect(ringOn(b)).toMatchObject({ size: '6', photos: ['front', 'x', 'y', 'b'].map(photo) });
    expect(ringOn(b).notes).toBeUndefined();
  });

  test('add to the travel list, Undo, add, tick, Undo leaves nothing malformed', async () => {
    await a.dispatch(RecordActions.undo(await a.dispatch(TravelActions.add(['ring']))));
    const changes = await a.dispatch(TravelActions.add(['ring']));
    await a.put({ type: 'travelItem', id: 'ring', packed: true });
    await a.dispatch(RecordActions.undo(changes));
    await meet();
    expect(a.select(selectAllRecords).every(isWellFormed)).toBe(true);
    expect([b.find('travelItem', 'ring').deleted, b.report().needsUpdate]).toEqual([true, false]);
  });
});

test('nothing malformed can be committed, stamped or not', async () => {
  const before = a.store.getState().records;
  await expect(a.put(aPiece('cuff'), aPiece('pin', { name: undefined }))).rejects.toThrow(
    'malformed'
  );
  const unstamped = storeBatch(() => ({ records: [{ ...ringOn(a), purchasePrice: '5' }] }));
  await expect(a.dispatch(unstamped)).rejects.toThrow('malformed');
  expect((await a.relaunch()).store.getState().records).toEqual(before);
});

describe('a file that was left in format 1', () => {
  test('displaces no edit of a later format', async () => {
    const old = createFormat1Device(account, () => a.device.time);
    old.put(aPiece('cuff'));
    old.sync();
    await a.sync();
    await a.put(aPiece('cuff', { story: 'From Oma', size: '6' }));
    a.device.time += 1000;
    old.put(aPiece('cuff', { notes: 'Old phone' }));
    old.sync();
    await a.sync();
    expect(a.find('jewelry', 'cuff')).toMatchObject({
      story: 'From Oma',
      size: '6',
      notes: 'Old phone',
    });
    expect(copiesOn(a)).toEqual([]);
  });

  test('leaves a later sale and photos in place, though its note is later still', async () => {
    const old = createFormat1Device(account, () => a.device.time);
    old.put(aPiece('cuff', { serialNumber: '12' }));
    old.sync();
    await a.sync();
    const sale = { status: 'sold', soldAmount: 90000, photos: [photo('a'), photo('b')] };
    await a.put(aPiece('cuff', sale));
    a.device.time += 1000;
    old.put(aPiece('cuff', { notes: 'Old phone', serialNumber: undefined }));
    old.sync();
    await meet();
    expect(b.find('jewelry', 'cuff')).toMatchObject({ ...sale, notes: 'Old phone' });
    expect(b.find('jewelry', 'cuff').serialNumber).toBeUndefined();
    expect(copiesOn(b)).toEqual([]);
  });

  test('keeps its own gift as a copy beside a later sale', async () => {
    const old = createFormat1Device(account, () => a.device.time);
    old.put(aPiece('cuff'));
    old.sync();
    await a.sync();
    await a.put(aPiece('cuff', { status: 'sold' }));
    old.put(aPiece('cuff', { status: 'given' }));
    old.sync();
    await meet();
    expect(b.find('jewelry', 'cuff').status).toBe('sold');
    expect(copiesOn(b)).toEqual([['status', 'given']]);
  });

  test('deletes nothing by undoing an import, however often its file is read', async () => {
    const old = createFormat1Device(account, () => a.device.time + 1000);
    old.put(aPiece('ring', { deleted: true }));
    old.purge('ring');
    old.sync();
    await meet();
    old.put(aPiece('cuff'));
    old.sync();
    await meet();
    expect([ringOn(a).deleted, isPurged(ringOn(a))]).toEqual([false, false]);
  });

  test('does not get back a location that it deleted, though its pieces keep the id', async () => {
    const old = createFormat1Device(account, () => a.device.time);
    old.put(aPiece('cuff', { locationId: 'Box' }));
    old.put({ ...aLabel('location', 'Box'), deleted: true });
    old.sync();
    await meet();
    await erase(a, 'location', 'Box');
    await meet();
    expect(b.select(selectLabels).location.list.map(({ name }) => name)).toEqual(['Safe']);
  });

  test('nor by restoring an older backup, which offers the location instead', async () => {
    const old = createFormat1Device(account, () => a.device.time);
    old.put(aPiece('cuff', { locationId: 'Box' }));
    old.put(aLabel('location', 'Box'));
    old.sync();
    await a.sync();
    const backup = await backUp(a);
    old.put({ ...aLabel('location', 'Box'), deleted: true });
    old.sync();
    await a.sync();
    await erase(a, 'location', 'Box');
    const { offers } = await restore(a, backup);
    expect([offers.map(({ title }) => title), a.find('location', 'Box').deleted]).toEqual([
      ['Box'],
      true,
    ]);
  });

  test('has its whole copies split by field, unless they were settled', async () => {
    const old = createFormat1Device(account, () => 50);
    const winners = ['cuff', 'pin'].map(id => old.put(aPiece(id, { notes: 'Won' })));
    const conflicts = winners.map(piece => ({
      ...piece,
      updatedBy: 'c',
      notes: 'Lost',
      size: '6',
    }));
    const stray = old.put({ type: 'travelItem', id: 'ring', deleted: true, packed: true });
    const content = { records: [...winners, stray], conflicts, settledIds: ['jewelry/pin/50/c'] };
    account.set(...format1File('format1', content));
    await a.sync();
    expect([copiesOn(a), a.report().needsUpdate]).toEqual([
      [
        ['notes', 'Lost'],
        ['size', '6'],
      ],
      false,
    ]);
  });
});
