import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { appraisedAt, formOver } from '../../test/support/records';
import { appraisedValueOf } from '../records';
import {
  selectDeletedPieces,
  selectPieces,
  selectStatistics,
  selectTravelList,
} from '../selectors';
import { JewelryActions, RecordActions, TravelActions } from '.';

let app;
beforeEach(async () => {
  app = await startHeadlessApp();
});
afterEach(() => app.close());

const piece = id => app.find('jewelry', id);
const statistics = () => app.select(selectStatistics);
const mark = (ids, status, values = {}) =>
  app.dispatch(JewelryActions.markGone(ids, status, { values }));
const sell = (id, soldAmount) =>
  mark([id], 'sold', { soldDate: '2026-05-01', soldTo: 'Dealer', soldAmount });

test('owned, sold and given pieces add up, before and after a sale is reverted', async () => {
  await app.put(
    aPiece('A', { purchasePrice: 10000, ...appraisedAt(50000) }),
    aPiece('B', { purchasePrice: 20000, ...appraisedAt(90000) }),
    aPiece('C', { purchasePrice: 5000, ...appraisedAt(7000) })
  );
  await sell('B', '350');
  await mark(['C'], 'given');
  expect(statistics()).toMatchObject({
    owned: 1,
    spent: 35000,
    appraised: 50000,
    sold: 1,
    received: 35000,
  });

  await app.dispatch(JewelryActions.markOwned('B'));
  app = await app.relaunch();
  expect(statistics()).toMatchObject({
    owned: 2,
    spent: 35000,
    appraised: 140000,
    sold: 0,
    received: 0,
  });
  expect(Object.keys(piece('B')).filter(key => key.startsWith('sold'))).toEqual([]);
});

test('a sale needs its date; with no amount it is still sold, and for 0 it is 0', async () => {
  await app.put(aPiece('A'), aPiece('B'));
  expect((await mark(['A'], 'sold')).problems).toEqual({ soldDate: { problem: 'required' } });
  await sell('A', '');
  await sell('B', '0');
  expect([piece('A').soldAmount, piece('B').soldAmount, statistics().sold]).toEqual([
    undefined,
    0,
    2,
  ]);
});

test('a lost piece counts as spent but not as owned, and drops the details of its sale', async () => {
  await app.put(aPiece('A', { purchasePrice: 100, ...appraisedAt(500) }));
  await sell('A', '9');
  await mark(['A'], 'lost', { lostReference: 'CR-1' });
  expect(statistics()).toMatchObject({ owned: 0, spent: 100, appraised: 0, sold: 0, received: 0 });
  expect([piece('A').soldTo, piece('A').lostReference]).toEqual([undefined, 'CR-1']);
});

test('marking many lost leaves an earlier loss as it was', async () => {
  await app.put(aPiece('A'), aPiece('B', { status: 'lost', lostReference: 'Old' }));
  await mark(['A', 'B'], 'lost', { lostReference: 'New' });
  expect([piece('A').lostReference, piece('B').lostReference]).toEqual(['New', 'Old']);
});

test.each([
  ['sold', async () => (await sell('A', '1')).changes],
  ['given', async () => (await mark(['A'], 'given')).changes],
  ['lost', async () => (await mark(['A'], 'lost')).changes],
  ['deleted', () => app.dispatch(JewelryActions.remove(['A']))],
])('a piece that is %s leaves the travel list, and Undo brings both back', async (_, leave) => {
  await app.put(aPiece('A'));
  await app.dispatch(TravelActions.add(['A']));
  await app.dispatch(TravelActions.setPacked('A', true));
  const changes = await leave();
  expect(app.find('travelItem', 'A').deleted).toBe(true);

  await app.dispatch(RecordActions.undo(changes));
  expect(app.select(selectTravelList)).toMatchObject([
    { packed: true, piece: { status: 'owned' } },
  ]);
});

test('a form saves only what changed, onto the record as it is now', async () => {
  await app.put(aPiece('A', { notes: 'Old', fromNewerVersion: [1] }));
  const form = formOver(piece('A'), { name: 'Renamed' });
  await app.put({ ...piece('A'), notes: 'Edited elsewhere' });
  await app.dispatch(JewelryActions.save(form));
  app = await app.relaunch();
  expect(piece('A')).toMatchObject({
    name: 'Renamed',
    notes: 'Edited elsewhere',
    fromNewerVersion: [1],
  });
});

test('saving one form twice makes one piece', async () => {
  const form = formOver({ type: 'jewelry', id: 'new' }, { name: 'Ring', lengthValue: '18' });
  await Promise.all([1, 2].map(() => app.dispatch(JewelryActions.save(form))));
  expect(app.select(selectPieces)).toMatchObject([
    { name: 'Ring', status: 'owned', lengthUnit: 'in' },
  ]);
});

test('Undo spares what was edited since', async () => {
  await app.put(aPiece('A', { locationId: 'box' }));
  const changes = await app.dispatch(JewelryActions.setLabel(['A'], 'location', 'safe'));
  await app.put({ ...piece('A'), notes: 'Later' });
  await app.dispatch(RecordActions.undo(changes));
  expect(piece('A')).toMatchObject({ locationId: 'box', notes: 'Later' });
});

test('a new appraisal never erases the last', async () => {
  await app.put(aPiece('A', appraisedAt(50000, '2020')));
  const values = { appraisedValue: '800', appraisalDate: '2026-02-03', appraiser: 'Assay office' };
  await app.dispatch(JewelryActions.appraise('A', { id: 'second', values }));
  expect(piece('A').appraisals).toHaveLength(2);
  expect(appraisedValueOf(piece('A'))).toBe(80000);
});

test('a deleted piece is restored with its gemstones and photos', async () => {
  const parts = { gemstones: [{ type: 'Ruby', count: 1 }], photos: [{ fileName: 'a.jpg' }] };
  await app.put(aPiece('A', parts));
  await app.dispatch(JewelryActions.remove(['A']));
  app = await app.relaunch();
  expect([statistics().owned, app.select(selectDeletedPieces).length]).toEqual([0, 1]);
  await app.dispatch(JewelryActions.restore(['A']));
  expect(app.select(selectPieces)).toMatchObject([parts]);
});
