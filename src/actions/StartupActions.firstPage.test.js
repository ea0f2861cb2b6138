import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { largeCollection } from '../../test/support/largeCollection';
import { launch } from '../launch';
import {
  FIRST_PAGE_SIZE,
  PIECE_ORDERS,
  selectDamage,
  selectFirstPageTotals,
  selectIsLocked,
  selectIsOpening,
  selectJewelryView,
  selectLabels,
  selectRecord,
  selectWear,
  totalsOfEntries,
  withStatusOf,
} from '../selectors';
import { commitEdits, storeBatch } from '../store';
import { DraftActions, ResetActions, SecurityActions, SettingActions, StartupActions } from '.';

const shownBy = state => {
  const { order, status } = selectJewelryView(state);
  const entries = withStatusOf(PIECE_ORDERS[order](state), status);
  return {
    totals: selectFirstPageTotals(state) ?? totalsOfEntries(entries),
    rows: entries.slice(0, FIRST_PAGE_SIZE).map(({ id, piece }) => ({
      piece,
      location: selectLabels(state).location.byId.get(piece.locationId)?.name,
      lastWorn: order === 'lastWorn' && selectWear(state).get(id)?.lastWorn,
    })),
  };
};

const startNoted = async (count, prepare) => {
  const app = await startHeadlessApp();
  await app.put(...largeCollection(count));
  await prepare?.(app);
  await app.dispatch(StartupActions.noteFirstPage());
  return app;
};

const runSql = async (device, sql) => {
  const connection = await device.openDatabase();
  const { rows } = await connection.execute(sql);
  await connection.closeAsync();
  return rows;
};

/** Launches, and gives the state at the first page, if there was one, and in the end. */
const reopen = async (device, meanwhile) => {
  let first;
  const onFirstPage = store => {
    first = store.getState();
    meanwhile?.(store);
  };
  const { store, close } = await launch(device, {}, { onFirstPage });
  await close();
  return { first, whole: store.getState() };
};

test.each(Object.keys(PIECE_ORDERS))('by %s, the first page is that of the whole', async order => {
  const app = await startNoted(70, async ({ dispatch, put }) => {
    await dispatch(SettingActions.rememberJewelryView({ order, isGrid: false }));
    await put(aPiece('piece-3', { deleted: true }), { type: 'look', id: 'look-14', deleted: true });
  });
  await app.close();
  const { first, whole } = await reopen(app.device);
  expect([selectIsOpening(first), selectIsOpening(whole)]).toEqual([true, false]);
  expect(first.records.jewelry.rows).toHaveLength(FIRST_PAGE_SIZE);
  expect(shownBy(first)).toEqual(shownBy(whole));
  expect(shownBy(first).totals.count).toBe(69);
});

test.each([
  ['owned', 60],
  ['sold', 10],
  [null, 70],
])('with the status %s, the first page is that of its %i pieces', async (status, count) => {
  const app = await startNoted(60, async ({ dispatch, put }) => {
    await dispatch(SettingActions.rememberJewelryView({ status }));
    await put(...Array.from({ length: 10 }, (_, at) => aPiece(`gone-${at}`, { status: 'sold' })));
  });
  await app.close();
  const { first, whole } = await reopen(app.device);
  expect(shownBy(first)).toEqual(shownBy(whole));
  expect(shownBy(first).totals.count).toBe(count);
});

test.each([
  ['another status', app => app.dispatch(SettingActions.rememberJewelryView({ status: null }))],
  ['a save', app => app.put(aPiece('new'))],
  [
    'a record from elsewhere',
    app => app.dispatch(storeBatch(() => ({ records: [app.find('look', 'look-1')] }))),
  ],
  ['another order', app => app.dispatch(SettingActions.rememberJewelryView({ order: 'name' }))],
  ['an update', app => Object.assign(app.device, { appVersion: '99.0.0' })],
  ['an open form', app => app.dispatch(DraftActions.keep({ values: {}, route: { name: 'form' } }))],
  ['a Reset', app => app.dispatch(ResetActions.wipe({}))],
])('a launch that follows %s before a new note reads everything first', async (_, change) => {
  const app = await startNoted();
  await change(app);
  await app.close();
  expect((await reopen(app.device)).first).toBeUndefined();
});

test('the note holds none of her words, and goes when a piece is deleted', async () => {
  const readNote = device => runSql(device, "SELECT value FROM local WHERE key = 'firstPage'");
  const first = await startNoted();
  await first.close();
  expect((await readNote(first.device))[0].value).not.toMatch(/Opal|Safe/);
  const app = await startHeadlessApp({ device: first.device });
  await app.put(aPiece('piece-3', { deleted: true }));
  await app.close();
  expect(await readNote(app.device)).toEqual([]);
});

test('an edit made at the first page is built on the whole collection', async () => {
  const app = await startNoted();
  await app.close();
  const count = state => [aPiece('count', { name: `${state.records.jewelry.rows.length} before` })];
  const { whole } = await reopen(app.device, ({ dispatch }) => dispatch(commitEdits(count)));
  expect(selectRecord(whole, 'jewelry', 'count').name).toBe('70 before');
});

test('the first page is locked, even where damage has hidden that there is a password', async () => {
  const { device, close } = await startNoted(70, ({ dispatch }) =>
    dispatch(SecurityActions.savePassword({ password: 'opal', repeat: 'opal' }))
  );
  await close();
  expect(selectIsLocked((await reopen(device)).first)).toBe(true);

  await runSql(device, "DELETE FROM local WHERE key = 'hasPassword'");
  await runSql(device, "UPDATE records SET record = '{' WHERE type = 'look' AND id = 'look-1'");
  const { first, whole } = await reopen(device);
  expect([first, selectIsLocked(whole)]).toEqual([undefined, true]);
});

test.each([
  ["UPDATE local SET value = '{\"keys\":5}' WHERE key = 'firstPage'", 70],
  ["UPDATE local SET value = json_remove(value, '$.totals') WHERE key = 'firstPage'", 70],
  ["DELETE FROM records WHERE id = 'piece-0'", 69],
  ["UPDATE records SET record = '{' WHERE id = 'piece-0'", 69],
])('there is no first page after %s', async (sql, count) => {
  const { device, close } = await startNoted();
  await close();
  await runSql(device, sql);
  const { first, whole } = await reopen(device);
  expect([first, shownBy(whole).totals.count]).toEqual([undefined, count]);
});

test('damage beyond the first page is reported, and the note does not outlive it', async () => {
  const { device, close } = await startNoted();
  await close();
  await runSql(device, "UPDATE records SET record = '{' WHERE id = 'piece-9'");
  const { first, whole } = await reopen(device);
  expect(first).toBeDefined();
  expect(selectDamage(whole).lost).toEqual({ jewelry: 1 });
  expect(await runSql(device, "SELECT 1 FROM local WHERE key = 'firstPage'")).toEqual([]);
});

test('a collection that is parsed in several slices comes whole', async () => {
  const notes = '},\n{ ,\n'.repeat(250);
  const pieces = Array.from({ length: 900 }, (_, at) => aPiece(`p${at}`, { notes: notes + at }));
  const first = await startHeadlessApp();
  await first.put(...pieces);
  const app = await first.relaunch();
  expect(app.store.getState().records.jewelry.rows).toEqual(
    first.store.getState().records.jewelry.rows
  );
});
