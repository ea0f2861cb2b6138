import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { aLabel, aLook } from '../../test/support/records';
import { notSeenDateOf } from '../records';
import {
  selectLabels,
  selectLastChecked,
  selectLocationCheck,
  selectNotSeenCounts,
  selectToday,
} from '../selectors';
import { commitEdits, locationCheckKeyOf, storeBatch } from '../store';
import { JewelryActions, LabelActions, LocationCheckActions } from '.';

const { finish, forget, markFound, reopen, toggle } = LocationCheckActions;

test('a check dates what was ticked, and expects neither what is out nor what has gone', async () => {
  const app = await startHeadlessApp();
  const kept = (id, fields) => aPiece(id, { locationId: 'Box', ...fields });
  await app.put(
    aLabel('location', 'Box'),
    aLabel('location', 'box', 'twin'),
    ...['early', 'seen', 'unticked'].map(id => kept(id)),
    kept('seenSince', { lastSeenDate: '2021-06-01' }),
    kept('inTwin', { locationId: 'twin' }),
    kept('lent', { stays: [{ id: 'stay', reason: 'lent' }] }),
    kept('sold', { status: 'sold' })
  );
  const ticks = { early: '2020-01-01', seenSince: '2020-01-01' };
  await app.dispatch(storeBatch({ local: { [locationCheckKeyOf('Box')]: { ticks } } }));
  await Promise.all(['seen', 'unticked', 'unticked'].map(id => app.dispatch(toggle('Box', id))));
  await app.dispatch(finish('Box'));

  const today = app.select(selectToday);
  const lastSeen = id => app.find('jewelry', id).lastSeenDate;
  expect(['early', 'seenSince', 'seen', 'unticked'].map(lastSeen)).toEqual([
    '2020-01-01',
    '2021-06-01',
    today,
    undefined,
  ]);
  expect(app.select(selectLastChecked, 'twin')).toBe(today);
  expect(app.select(selectLocationCheck, 'Box').notSeenIds).toEqual(['inTwin', 'unticked']);

  await app.dispatch(markFound('unticked'));
  await app.dispatch(reopen('Box'));
  expect(lastSeen('unticked')).toBe(today);
  const check = app.select(selectLocationCheck, 'Box');
  expect(check.ticks).toEqual({ ...ticks, seen: today, unticked: today });
  expect(check.notSeenIds).toBeUndefined();
  await app.close();
});

describe('after a check', () => {
  let app;
  let today;
  const piece = id => app.find('jewelry', id);
  const play = async (...actions) => {
    for (const action of actions) await app.dispatch(action);
  };

  beforeEach(async () => {
    app = await startHeadlessApp();
    today = app.select(selectToday);
    await app.put(
      aLabel('location', 'Box'),
      aLabel('location', 'Tray'),
      ...['A', 'B', 'C', 'D'].map(id =>
        aPiece(id, { locationId: 'Box', lastSeenDate: '2020-01-01' })
      ),
      aPiece('T', { locationId: 'Tray' })
    );
  });
  afterEach(() => app.close());

  test('a piece is not seen until it is found, ticked, moved or worn', async () => {
    await play(finish('Box'), forget('Box'));
    expect(notSeenDateOf(piece('A'))).toBe(today);
    const counts = [];
    for (const action of [
      markFound('A'),
      toggle('Box', 'B'),
      JewelryActions.setLabel(['C'], 'location', 'Tray'),
      commitEdits(() => [aLook('look', today, ['D'])]),
    ]) {
      await play(action);
      counts.push([...app.select(selectNotSeenCounts)]);
    }
    expect(counts).toEqual([[['Box', 3]], [['Box', 2]], [['Box', 1]], []]);
  });

  test.each([
    ['2021', undefined],
    ['2021*', undefined],
    ['2021-01', undefined],
    ['2020', '2020-06-15'],
    ['2020-06', '2020-06-15'],
  ])('a look of %s is saved, and finds a piece only if it is surely later', async (worn, left) => {
    await app.put({ ...piece('A'), notSeenDate: '2020-06-15' });
    await play(commitEdits(() => [aLook('look', worn, ['A'])]));
    expect([piece('A').lastSeenDate, notSeenDateOf(piece('A'))]).toEqual(['2020-01-01', left]);
  });

  test('taking back a tick takes back its date', async () => {
    await play(toggle('Box', 'A'), finish('Box'), reopen('Box'), toggle('Box', 'A'));
    expect(piece('A').lastSeenDate).toBe('2020-01-01');
    await play(finish('Box'), reopen('Box'), toggle('Box', 'A'), toggle('Box', 'A'));
    expect([piece('A').lastSeenDate, notSeenDateOf(piece('A'))]).toEqual(['2020-01-01', today]);
  });

  test.each([
    ['Box', 'Tray'],
    ['Tray', 'Box'],
  ])('merging %s into %s keeps the ticks of both, and is not checked whole', async (from, into) => {
    await play(toggle('Tray', 'T'), finish('Tray'), toggle('Box', 'A'));
    await play(LabelActions.rename('location', from, into));
    const { id } = app.select(selectLabels).location.byId.get(into);
    expect(app.select(selectLastChecked, id)).toBeUndefined();
    expect(app.select(selectLocationCheck, id).notSeenIds).toBeUndefined();

    await play(toggle(id, 'B'), finish(id));
    expect(app.select(selectLastChecked, id)).toBe(today);
    expect(app.select(selectLocationCheck, id).notSeenIds).toEqual(['C', 'D']);
  });
});
