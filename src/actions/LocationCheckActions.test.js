import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { aLabel } from '../../test/support/records';
import { selectLastChecked, selectLocationCheck, selectToday } from '../selectors';
import { locationCheckKeyOf, storeBatch } from '../store';
import { LocationCheckActions } from '.';

const { finish, markFound, reopen, toggle } = LocationCheckActions;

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
