import { DeletedActions, RecordActions } from '../../src/actions';
import { selectPieces } from '../../src/selectors';
import { DAY_MS } from '../../src/utilities';
import { aPiece } from '../support/headlessApp';
import { createMemoryCloud } from './memoryCloud';
import { filesOf, interruptNext, startPair, startSyncedApp, syncInTurn } from './syncedApp';

const PIECES = Array.from({ length: 60 }, (_, at) => aPiece(`p${at}`));

let account;
let a;
let b;

beforeEach(async () => {
  ({ account, a, b } = await startPair());
  await a.put(...PIECES);
  await syncInTurn(a, b, a);
});

const passDays = days =>
  [a, b].forEach(({ device }) => Object.assign(device, { time: device.time + days * DAY_MS }));
const piecesIn = name => account.get(name).match(/(?<="name":")p\d+/g);
const cloudText = () => [...account.values()].join();
const erase = async (app, id) => {
  await app.dispatch(RecordActions.remove('jewelry', id));
  await app.dispatch(DeletedActions.eraseNow([app.find('jewelry', id)]));
};
const callsDuring = async (app, work) => {
  const count = app.cloud.calls.length;
  await work();
  return app.cloud.calls.slice(count);
};
const joinWithout = async name => {
  const cloud = createMemoryCloud(new Map([...account].filter(([each]) => each !== name)));
  const app = await startSyncedApp(cloud);
  await app.sync();
  return app;
};

describe('the large and the small file', () => {
  test('a save sends only the records changed since the large file, also after a relaunch', async () => {
    const [large] = filesOf(a);
    await a.put(aPiece('p1', { notes: 'Before' }));
    a = await a.relaunch();
    await a.put(aPiece('p2', { notes: 'After' }));
    await syncInTurn(a, b);
    expect(filesOf(a)[0]).toBe(large);
    expect([a, b].map(app => piecesIn(filesOf(app)[1]))).toEqual(Array(2).fill(['p1', 'p2']));
    expect(b.find('jewelry', 'p1').notes).toBe('Before');
  });

  test('a save’s cycle does not look at the records that did not change', async () => {
    await a.put(aPiece('p1', { notes: 'New' }));
    const looks = jest.fn(() => 'jewelry');
    [a, b].forEach(app => Object.defineProperty(app.find('jewelry', 'p7'), 'id', { get: looks }));
    await syncInTurn(a, b, a);
    expect([b.find('jewelry', 'p1').notes, looks.mock.calls.length]).toEqual(['New', 0]);
  });

  test('the large file is written anew once the small ones add up to its size', async () => {
    const larges = new Set();
    for (const { id } of PIECES.slice(0, 30)) {
      await a.put(aPiece(id, { notes: 'New' }));
      await a.sync();
      larges.add(filesOf(a)[0]);
      expect(filesOf(a).length).toBeLessThanOrEqual(2);
    }
    expect(larges.size).toBeGreaterThan(1);
    expect(larges.size).toBeLessThan(6);
    await b.sync();
    expect(b.select(selectPieces)).toEqual(a.select(selectPieces));
  });

  test('an edit made while the large file is sent goes in the next small one', async () => {
    await erase(a, 'p0');
    interruptNext(a.cloud, 'writeText', () => a.put(aPiece('p1', { notes: 'Meanwhile' })));
    await syncInTurn(a, a, b);
    expect(b.find('jewelry', 'p1').notes).toBe('Meanwhile');
  });

  test('each can be merged alone, with the record of a conflict copy', async () => {
    await a.put(aPiece('p1', { notes: 'Earlier' }));
    passDays(1);
    await b.put(aPiece('p1', { notes: 'Later' }));
    await syncInTurn(b, a);
    filesOf(b).forEach(name => account.delete(name));
    const [large, small] = filesOf(a);

    expect((await joinWithout(small)).select(selectPieces)).toHaveLength(60);
    const app = await joinWithout(large);
    expect(app.select(selectPieces)).toEqual([a.find('jewelry', 'p1')]);
    expect(app.conflicts().map(({ record }) => record.notes)).toEqual(['Earlier']);
  });

  test('a value that the small file replaces leaves no copy on a device that reads both', async () => {
    await a.put(aPiece('p1', { notes: 'Replaced' }));
    await erase(a, 'p0');
    await a.sync();
    await a.put(aPiece('p1', { notes: 'Same' }));
    await a.sync();
    passDays(1);
    await b.put(aPiece('p1', { notes: 'Same' }));
    await b.sync();
    expect(b.conflicts()).toEqual([]);
  });

  test('a small file decides no currency while its large file is on its way', async () => {
    await a.put(aPiece('p1', { purchasePrice: 100 }));
    await a.sync();
    await a.put(aPiece('p2', { notes: 'No amount' }));
    await a.sync();
    filesOf(b).forEach(name => account.delete(name));
    const locale = { ...a.device.locale, currency: 'EUR' };
    const time = a.device.time + DAY_MS;
    const other = await startSyncedApp(createMemoryCloud(account), { locale, time });
    await other.put(aPiece('own', { purchasePrice: 200 }));
    const { readText } = other.cloud;
    other.cloud.readText = async name => (name === filesOf(a)[0] ? null : readText(name));
    await other.sync();
    expect(other.phase()).toBe('waiting');

    other.cloud.readText = readText;
    await other.sync();
    expect(other.report().currencyClash).toMatchObject({ hereCount: 1, thereCount: 1 });
  });

  test('every device that learns of an erasure writes both anew', async () => {
    await a.put(aPiece('p1', { notes: 'Secret' }));
    await syncInTurn(a, b);
    await erase(a, 'p1');
    await syncInTurn(a, b);
    expect(cloudText()).not.toMatch(/Secret|"name":"p1"/);
  });
});

describe('the files of other devices', () => {
  test('two devices that are idle for 32 days upload nothing, and read each file once', async () => {
    await a.put(aPiece('p1', { notes: 'Last' }));
    await syncInTurn(a, b, a, b);
    const before = [...account.keys()];
    const calls = await callsDuring(a, async () => {
      for (let round = 0; round < 10; round += 1) {
        passDays(4);
        await syncInTurn(a, b);
      }
    });
    expect([...account.keys()]).toEqual(before);
    expect(calls.filter(call => !call.startsWith('list'))).toEqual(
      filesOf(b).map(name => `readText ${name}`)
    );
  });

  test('a lost device’s file stays until something in it is erased', async () => {
    passDays(90);
    await a.sync();
    expect(filesOf(b)).toHaveLength(1);
    await erase(a, 'p1');
    await a.sync();
    expect([filesOf(b), cloudText().includes('"name":"p1"')]).toEqual([[], false]);
  });

  test('a replaced phone’s last upload that was cut short ages out, and is seldom read', async () => {
    await b.put(aPiece('p1', { notes: 'Cut' }));
    await b.sync();
    const [large, small] = filesOf(b);
    account.set(small, account.get(small).slice(0, -9));
    await a.sync();
    passDays(29);
    const calls = await callsDuring(a, () => syncInTurn(a, a, a));
    expect([a.phase(), calls.filter(call => call.includes(small)).length]).toEqual(['waiting', 1]);
    passDays(1);
    await a.sync();
    expect([a.phase(), filesOf(b)]).toEqual(['done', [large]]);
  });

  test.each([
    ['of a newer format', name => account.set(name, '{"format":4}')],
    [
      'not yet downloaded',
      name => {
        const { readText } = a.cloud;
        a.cloud.readText = async each => (each === name ? null : readText(each));
      },
    ],
  ])('one that is %s is never removed', async (_, spoil) => {
    await erase(b, 'p0');
    await b.sync();
    spoil(filesOf(b)[0]);
    await erase(a, 'p1');
    await a.sync();
    passDays(90);
    await a.sync();
    expect([a.phase(), filesOf(b).length]).toEqual(['waiting', 1]);
  });
});

test('a phone that cannot store what it pulled still sends its own edit', async () => {
  await b.put(aPiece('p1', { notes: 'Theirs' }));
  await b.sync();
  await a.put(aPiece('p2', { notes: 'Mine' }));
  const { openDatabase } = a.device;
  let isFull = false;
  a.device.openDatabase = async () => {
    const connection = await openDatabase();
    const refuse = () => Promise.reject(new Error('database or disk is full'));
    return {
      ...connection,
      transaction: work => (isFull ? refuse() : connection.transaction(work)),
    };
  };
  a = await a.relaunch();

  isFull = true;
  await syncInTurn(a, b);
  expect([a.phase(), b.find('jewelry', 'p2').notes]).toEqual(['failed', 'Mine']);
  isFull = false;
  await a.sync();
  expect([a.phase(), a.find('jewelry', 'p1').notes]).toEqual(['done', 'Theirs']);
});
