import {
  ConflictActions,
  DeletedActions,
  EntitlementActions,
  RecordActions,
  ResetActions,
  SyncActions,
} from '../../src/actions';
import { isPurged, newTravelItem, RECORD_TYPES } from '../../src/records';
import {
  selectAllRecords,
  selectCurrency,
  selectDraft,
  selectLabels,
  selectLastSyncedAt,
  selectPieces,
} from '../../src/selectors';
import { storeBatch } from '../../src/store';
import { DAY_MS } from '../../src/utilities';
import { aPiece } from '../support/headlessApp';
import { configureEntitlement } from '../support/subscribe';
import { createMemoryCloud } from './memoryCloud';
import { filesOf, interruptNext, startPair, startSyncedApp, syncInTurn } from './syncedApp';

let account;
let a;
let b;

beforeEach(async () => {
  ({ account, a, b } = await startPair());
  await a.put(aPiece('ring'));
  await syncInTurn(a, b, a);
});

const notesOn = app => app.find('jewelry', 'ring').notes;
const writeNotes = (app, notes) => app.put(aPiece('ring', { notes }));
const stateFiles = () => [...account.keys()].filter(name => name.startsWith('state_'));
const erase = app => app.dispatch(DeletedActions.eraseNow([app.find('jewelry', 'ring')]));
const passDays = days =>
  [a, b].forEach(({ device }) => Object.assign(device, { time: device.time + days * DAY_MS }));

test('acceptance check 12, offline editing: the second device shows the edit within one cycle', async () => {
  a.cloud.isOnline = false;
  await writeNotes(a, 'Resized');
  await syncInTurn(a, b);
  expect([a.phase(), notesOn(a), notesOn(b)]).toEqual(['failed', 'Resized', undefined]);

  a.cloud.isOnline = true;
  await syncInTurn(a, b);
  expect([a.phase(), b.phase(), notesOn(b)]).toEqual(['done', 'done', 'Resized']);
  expect(b.select(selectLastSyncedAt)).toBe(b.device.time);
});

test('every type of record travels, with text and fields that this version does not know', async () => {
  await a.put(
    aPiece('ring', { notes: 'Émeraude 💍\n"\u2028\\', purchasePrice: 1, engraving: ['A', 1] }),
    { type: 'look', id: 'look', name: 'Gala', dateWorn: '2024-01-01', jewelryIds: ['ring'] },
    { type: 'wishItem', id: 'wish', name: 'Tiara', priority: 1 },
    { type: 'setting', id: 'currency', currency: 'CHF' },
    newTravelItem('ring', 5),
    ...['category', 'location', 'collection'].map(type => ({ type, id: type, name: type }))
  );
  await syncInTurn(a, b);
  const edited = b.select(selectAllRecords).filter(record => record.updatedAt > 0);
  expect(new Set(edited.map(record => record.type))).toEqual(new Set(RECORD_TYPES));
  expect((await b.relaunch()).select(selectAllRecords)).toEqual(
    expect.arrayContaining(a.select(selectAllRecords))
  );
});

test('a new phone’s defaults never beat real data', async () => {
  await a.put(aPiece('ring', { purchasePrice: 25000 }));
  await a.dispatch(RecordActions.remove('category', 'built-in-rings'));
  const locale = { ...a.device.locale, currency: 'EUR' };
  const fresh = await startSyncedApp(createMemoryCloud(account), { locale });
  await syncInTurn(fresh, a, fresh);
  expect([a, fresh].map(app => app.select(selectCurrency))).toEqual(['USD', 'USD']);
  expect(fresh.find('category', 'built-in-rings').deleted).toBe(true);
  expect(fresh.conflicts()).toEqual([]);
});

test('with nothing new a cycle only lists, and each device keeps at most two files', async () => {
  await writeNotes(a, 'New');
  await syncInTurn(a, b, a);
  a.cloud.calls.length = 0;
  await a.sync();
  expect(a.cloud.calls).toEqual(['list']);
  expect([a, b].map(app => filesOf(app).length)).toEqual([2, 2]);
});

test('signed out, sync is off and the app works locally', async () => {
  a.cloud.isOn = false;
  a.cloud.calls.length = 0;
  await writeNotes(a, 'Local');
  await a.sync();
  expect([a.phase(), notesOn(a), a.cloud.calls]).toEqual(['off', 'Local', []]);
});

test('an edit made during a push is saved at once, counts as unsent and goes next', async () => {
  await writeNotes(a, 'First');
  interruptNext(a.cloud, 'writeText', () => writeNotes(a, 'Second'));
  await syncInTurn(a, b);
  expect([a.phase(), notesOn(a), notesOn(b)]).toEqual(['waiting', 'Second', 'First']);
  await syncInTurn(a, b);
  expect([a.phase(), notesOn(b), b.conflicts()]).toEqual(['done', 'Second', []]);
});

test('a push that does not read back fails, and the earlier file stays', async () => {
  const before = stateFiles();
  const { writeText } = a.cloud;
  a.cloud.writeText = (name, text) => writeText(name, text.slice(0, -5));
  await writeNotes(a, 'Cut');
  await syncInTurn(a, b);
  expect([a.phase(), b.phase(), notesOn(b)]).toEqual(['failed', 'waiting', undefined]);
  expect(stateFiles()).toEqual(expect.arrayContaining(before));

  a.cloud.writeText = writeText;
  await syncInTurn(a, b);
  expect([b.phase(), notesOn(b), filesOf(a).length]).toEqual(['done', 'Cut', 2]);
});

test('a file that vanishes deletes nothing, and its writer sends it again', async () => {
  stateFiles().forEach(name => account.delete(name));
  await syncInTurn(b, a);
  expect([b.select(selectPieces).length, stateFiles().length]).toEqual([1, 2]);
});

test('twin labels act as one', async () => {
  await a.put({ type: 'location', id: 'l1', name: 'Safe' }, aPiece('x', { locationId: 'l1' }));
  await b.put({ type: 'location', id: 'l2', name: 'safe' }, aPiece('y', { locationId: 'l2' }));
  await syncInTurn(a, b, a);
  [a, b].forEach(app => {
    const { list, byId } = app.select(selectLabels).location;
    expect(list.map(label => label.name)).toEqual(['Safe']);
    expect(['x', 'y'].map(id => byId.get(app.find('jewelry', id).locationId))).toEqual([
      list[0],
      list[0],
    ]);
  });
});

test('a device that was away for 60 days cannot bring back a purged record', async () => {
  await a.dispatch(RecordActions.remove('jewelry', 'ring'));
  await a.sync();
  passDays(60);
  await erase(a);
  await syncInTurn(a, b, a);
  expect([a, b].map(app => app.select(selectPieces))).toEqual([[], []]);
  expect([...account.values()].join()).not.toContain('"name":"ring"');
});

test('an edit that an erasure had not seen waits in Recently deleted', async () => {
  await writeNotes(b, 'Unseen');
  await a.dispatch(RecordActions.remove('jewelry', 'ring'));
  await erase(a);
  await syncInTurn(a, b, a);
  expect(a.find('jewelry', 'ring')).toMatchObject({ deleted: true, notes: 'Unseen' });
});

test('an edit that an erasure had not seen is asked about, though a later one was erased', async () => {
  const third = await startSyncedApp(createMemoryCloud(account));
  await third.sync();
  await third.put(aPiece('ring', { size: '7' }));
  passDays(1);
  await writeNotes(b, 'Later');
  await syncInTurn(b);
  // The third device has both edits when it meets the deletion, so its question names the later.
  third.cloud.account = new Map(account);
  await third.sync();
  a.cloud.account = new Map([...account].filter(([name]) => !filesOf(b).includes(name)));
  await a.dispatch(RecordActions.remove('jewelry', 'ring'));
  await a.sync();
  filesOf(a).forEach(name =>
    [account, third.cloud.account].forEach(each => each.set(name, a.cloud.account.get(name)))
  );
  await syncInTurn(third, b);
  await erase(b);
  [a, third].forEach(app => Object.assign(app.cloud, { account }));
  await syncInTurn(b, third, a, b);
  expect(a.find('jewelry', 'ring')).toMatchObject({ deleted: true, size: '7' });
  expect(a.conflicts().map(({ cell }) => cell)).toEqual(['deleted']);
});

test('a lost device’s file leaves the cloud after 30 days, and what she erased stays erased', async () => {
  await b.put(aPiece('cuff'));
  await syncInTurn(b, a);
  await a.dispatch(RecordActions.remove('jewelry', 'ring'));
  await erase(a);
  passDays(29);
  await a.sync();
  expect([...account.values()].join()).toContain('"name":"ring"');

  const fresh = await startSyncedApp(createMemoryCloud(new Map(account)));
  await fresh.sync();
  expect(isPurged(fresh.find('jewelry', 'ring'))).toBe(true);

  passDays(1);
  await a.sync();
  expect([...account.values()].join()).not.toContain('"name":"ring"');
  expect(account.get(filesOf(a)[0])).toContain('"name":"cuff"');
  await b.sync();
  expect([stateFiles().length, b.phase()]).toEqual([2, 'done']);
});

test('another device’s file stays while this one’s cannot be sent', async () => {
  const before = stateFiles();
  passDays(31);
  await a.dispatch(RecordActions.remove('jewelry', 'ring'));
  await erase(a);
  a.cloud.writeText = async () => {};
  await a.sync();
  expect([a.phase(), stateFiles()]).toEqual(['failed', before]);
});

describe('two edits made apart', () => {
  beforeEach(async () => {
    await writeNotes(a, 'Earlier');
    passDays(1);
    await writeNotes(b, 'Later');
    await syncInTurn(a, b, a);
  });

  test('the later wins, and both devices hold the other as a conflict copy', () => {
    expect([a, b].map(notesOn)).toEqual(['Later', 'Later']);
    expect(a.conflicts().map(({ record }) => record.notes)).toEqual(['Earlier']);
    expect(b.conflicts()).toEqual(a.conflicts());
  });

  test('Restore on one device brings the copy back on both', async () => {
    await a.dispatch(ConflictActions.restore([a.conflicts()[0]]));
    await syncInTurn(a, b, a);
    expect([a, b].map(notesOn)).toEqual(['Earlier', 'Earlier']);
    expect([a.conflicts(), b.conflicts()]).toEqual([[], []]);
  });

  test('Undo after Restore keeps both values', async () => {
    const changes = await a.dispatch(ConflictActions.restore([a.conflicts()[0]]));
    await a.dispatch(RecordActions.undo(changes));
    await syncInTurn(a, b);
    expect([notesOn(b), b.conflicts().map(({ record }) => record.notes)]).toEqual([
      'Later',
      ['Earlier'],
    ]);
  });

  test('erasing the piece takes the copy, the draft and the words from every device', async () => {
    await b.dispatch(storeBatch({ local: { draft: { id: 'ring', values: { notes: 'Draft' } } } }));
    await a.dispatch(RecordActions.remove('jewelry', 'ring'));
    await erase(a);
    await syncInTurn(a, b, a);
    expect([a.conflicts(), b.conflicts(), b.select(selectDraft)]).toEqual([[], [], undefined]);
    expect([...account.values()].join()).not.toMatch(/Earlier|Later/);
  });

  test('after a lapse Restore is refused, while Dismiss and sync still work', async () => {
    await configureEntitlement(a.store, { state: 'expired' });
    await a.dispatch(EntitlementActions.check());
    const [copy] = a.conflicts();
    await expect(a.dispatch(ConflictActions.restore([copy]))).rejects.toThrow('readOnly');
    expect(a.conflicts()).toEqual([copy]);

    await a.dispatch(ConflictActions.dismiss([copy]));
    await writeNotes(b, 'Latest');
    await syncInTurn(b, a, b);
    expect([notesOn(a), a.conflicts(), b.conflicts()]).toEqual(['Latest', [], []]);
  });
});

test('a restored phone has a new id, and its unsent edit that loses is still kept', async () => {
  await writeNotes(a, 'Unsent');
  await a.device.installation.writeId(null);
  const restored = await a.relaunch();
  passDays(1);
  await writeNotes(b, 'Later');
  await syncInTurn(b, restored);
  expect(restored.conflicts().map(({ record }) => record.notes)).toEqual(['Unsent']);
});

describe('Reset on one of two devices', () => {
  const reset = app => app.dispatch(ResetActions.wipe({ isSyncPaused: true }));

  test('leaves the cloud and the other device alone until she resumes', async () => {
    const before = new Map(account);
    await reset(a);
    const again = await a.relaunch();
    await syncInTurn(again, b);
    expect([again.phase(), again.select(selectPieces), account]).toEqual(['paused', [], before]);
    expect(b.select(selectPieces)).toHaveLength(1);

    await again.dispatch(SyncActions.resume());
    expect([again.phase(), again.select(selectPieces)]).toEqual(['done', b.select(selectPieces)]);
  });

  test.each(['list', 'readText', 'readBytes'])('during %s stores and sends nothing', async call => {
    await b.device.photos.writeBytes('p.jpg', Uint8Array.of(1));
    await b.put(aPiece('new', { photos: [{ fileName: 'p.jpg' }] }));
    await b.sync();
    let before;
    interruptNext(a.cloud, call, async () => {
      await reset(a);
      before = new Map(account);
    });
    await a.sync();
    expect([a.phase(), a.select(selectPieces), account]).toEqual(['paused', [], before]);
    expect(await a.device.photos.list()).toEqual([]);
    expect(Object.keys(a.store.getState().local).filter(key => /^sync|Synced/.test(key))).toEqual(
      []
    );
  });
});

describe('a changed cloud account', () => {
  let stranger;

  beforeEach(async () => {
    stranger = await startSyncedApp(createMemoryCloud());
    await stranger.put(aPiece('theirs'));
    await stranger.sync();
  });

  test.each(['empty', 'in use'])(
    'that is %s gets and gives nothing until she agrees',
    async kind => {
      a.cloud.account = kind === 'empty' ? new Map() : stranger.cloud.account;
      const before = new Map(a.cloud.account);
      await a.sync();
      expect([a.phase(), a.cloud.account]).toEqual(['accountChanged', before]);
      expect(a.select(selectPieces)).toHaveLength(1);

      await a.dispatch(SyncActions.acceptAccount());
      const third = await startSyncedApp(createMemoryCloud(a.cloud.account));
      await third.sync();
      expect([a.phase(), third.find('jewelry', 'ring').name]).toEqual(['done', 'ring']);
    }
  );

  test('in the middle of a cycle gets nothing either, and signing back in resumes', async () => {
    await writeNotes(b, 'News');
    await b.sync();
    await a.device.photos.writeBytes('p.jpg', Uint8Array.of(1));
    await a.put(aPiece('new', { photos: [{ fileName: 'p.jpg' }] }));
    interruptNext(a.cloud, 'readText', () => Object.assign(a.cloud, { account: new Map() }));
    await a.sync();
    expect([a.phase(), a.cloud.account.size]).toEqual(['accountChanged', 0]);

    a.cloud.account = account;
    await a.sync();
    expect([a.phase(), notesOn(a)]).toEqual(['done', 'News']);
  });

  test('is not suspected when two devices first start at the same moment', async () => {
    const pair = await startPair();
    await Promise.all([pair.a.sync(), pair.b.sync()]);
    await syncInTurn(pair.a, pair.b);
    expect([...pair.account.keys()].filter(name => name.startsWith('account_'))).toHaveLength(2);
    expect([pair.a.phase(), pair.b.phase()]).toEqual(['done', 'done']);
  });
});
