import { backUp, restore } from '../../test/support/backups';
import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { appraisedAt, formOver } from '../../test/support/records';
import { startSheetApp } from '../../test/support/spreadsheets';
import { startPair, syncInTurn } from '../../test/sync/syncedApp';
import { isPurged, originalsOf, remadeIntoOf, remakeOf } from '../records';
import {
  findEntries,
  GIFT_SIDES,
  selectEntries,
  selectLabels,
  selectStatistics,
  selectTable,
  selectTravelList,
} from '../selectors';
import { DatedNoteActions, JewelryActions, RecordActions, TravelActions } from '.';

const stone = type => ({ gemstones: [{ id: 'stone', type, count: 1 }] });
const ORIGINALS = [
  aPiece('Brooch', { giftFrom: 'Oma', story: 'From Vienna.', ...stone('Garnet') }),
  aPiece('Ring', { purchasePrice: 10000, ...appraisedAt(50000), ...stone('Opal') }),
];

const remake = async app => {
  await app.put(...ORIGINALS);
  await app.dispatch(TravelActions.add(['Ring']));
  const prefill = { type: 'jewelry', id: 'Pendant', ...remakeOf(ORIGINALS, '2026-05-01') };
  const form = formOver(prefill, { name: 'Pendant', period: 'Art Deco', purchasePrice: '30' });
  return app.dispatch(JewelryActions.remake(['Brooch', 'Ring'], form));
};

const originalIdsIn = app =>
  originalsOf(app.find('jewelry', 'Pendant'), app.select(selectTable('jewelry'))).map(
    ({ id }) => id
  );

const idsFound = (app, search) =>
  findEntries(app.select(selectEntries), { ...search, labels: app.select(selectLabels) })
    .map(({ id }) => id)
    .sort();

test('a remade piece counts as spent, not as owned or appraised, and its gift counts once', async () => {
  const app = await startHeadlessApp();
  await remake(app);
  expect(app.find('jewelry', 'Pendant')).toMatchObject({
    story: 'Brooch: From Vienna.',
    gemstones: [{ type: 'Garnet' }, { type: 'Opal' }],
  });
  expect(app.select(selectStatistics)).toMatchObject({
    owned: 1,
    spent: 13000,
    appraised: undefined,
    sold: 0,
    travel: 0,
  });
  expect(app.select(GIFT_SIDES.received).map(({ piece }) => piece.id)).toEqual(['Brooch']);
  expect(idsFound(app, { filters: { status: 'remade' } })).toEqual(['Brooch', 'Ring']);
  expect(idsFound(app, { filters: { status: 'owned' } })).toEqual(['Pendant']);
  expect(originalIdsIn(app)).toEqual(['Brooch', 'Ring']);
});

test('Undo takes a remake back whole', async () => {
  const app = await startHeadlessApp();
  await app.dispatch(RecordActions.undo((await remake(app)).changes));
  expect(isPurged(app.find('jewelry', 'Pendant'))).toBe(true);
  expect(app.select(selectStatistics)).toMatchObject({ owned: 2, spent: 10000, appraised: 50000 });
  expect(app.select(selectTravelList)).toHaveLength(1);
});

test('"I have it again" unlinks one original, and a corrected date holds for the others', async () => {
  const app = await startHeadlessApp();
  await remake(app);
  const brooch = formOver(app.find('jewelry', 'Brooch'), { remadeDate: 'about 2025' });
  await app.dispatch(JewelryActions.correctDeparture('remade', brooch));
  expect([app.find('jewelry', 'Ring').remadeDate, app.find('jewelry', 'Pendant').madeDate]).toEqual(
    ['2025*', '2025*']
  );

  await app.dispatch(JewelryActions.markOwned('Ring'));
  expect(originalIdsIn(app)).toEqual(['Brooch']);
  await app.dispatch(
    JewelryActions.save(formOver(app.find('jewelry', 'Pendant'), { madeDate: '2024' }))
  );
  expect(ORIGINALS.map(({ id }) => app.find('jewelry', id).remadeDate)).toEqual([
    '2024',
    undefined,
  ]);

  await app.dispatch(RecordActions.remove('jewelry', 'Pendant'));
  const table = app.select(selectTable('jewelry'));
  expect(remadeIntoOf(app.find('jewelry', 'Brooch'), table)).toBeUndefined();
});

describe('a remake, a period and a dated note', () => {
  const addAll = async app => {
    await remake(app);
    const values = { note: 'Resized to six', noteDate: 'about 2026' };
    await app.dispatch(DatedNoteActions.add('Pendant', { id: 'note', values }));
  };
  const expectAll = app => {
    expect(originalIdsIn(app)).toEqual(['Brooch', 'Ring']);
    expect(app.find('jewelry', 'Pendant')).toMatchObject({
      madeDate: '2026-05-01',
      datedNotes: [{ note: 'Resized to six', noteDate: '2026*' }],
    });
    expect(idsFound(app, { query: 'resized deco' })).toEqual(['Pendant']);
    expect(idsFound(app, { query: 'remade' })).toEqual(expect.arrayContaining(['Brooch', 'Ring']));
  };

  test('are found, and survive a backup', async () => {
    const [app, other] = [await startHeadlessApp(), await startHeadlessApp()];
    await addAll(app);
    await restore(other, await backUp(app));
    expectAll(other);
  });

  test('reach another device', async () => {
    const { a, b } = await startPair();
    await addAll(a);
    await syncInTurn(a, b);
    expectAll(b);
  });

  test('go through a CSV, but for the links and the list', async () => {
    const [app, other] = [await startSheetApp(), await startSheetApp()];
    await addAll(app);
    const text = await app.exportText();
    expect(text).not.toContain('Resized');
    const { pieces, problems } = await other.importSheet(text);
    expect(problems).toEqual([]);
    const byName = Object.fromEntries(pieces.map(piece => [piece.name, piece]));
    expect(byName).toMatchObject({
      Ring: { status: 'remade', remadeDate: '2026-05-01' },
      Pendant: { status: 'owned', period: 'Art Deco' },
    });
  });
});
