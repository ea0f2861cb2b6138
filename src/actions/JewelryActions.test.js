import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { appraisedAt, formOver } from '../../test/support/records';
import { appraisedValueOf, moneyInputOf, setOf } from '../records';
import {
  selectPieces,
  selectRecentlyDeleted,
  selectStatistics,
  selectTable,
  selectTravelList,
} from '../selectors';
import { DeletedActions, JewelryActions, RecordActions, TravelActions } from '.';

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
  ['deleted', () => app.dispatch(RecordActions.remove('jewelry', ['A']))],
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
  await app.dispatch(RecordActions.remove('jewelry', ['A']));
  app = await app.relaunch();
  expect([statistics().owned, app.select(selectRecentlyDeleted).length]).toEqual([0, 1]);
  await app.dispatch(DeletedActions.bringBack([{ type: 'jewelry', id: 'A' }]));
  expect(app.select(selectPieces)).toMatchObject([parts]);
});

test('a foreign amount is kept as typed, and only its equivalent counts', async () => {
  const save = (record, typed) => app.dispatch(JewelryActions.save(formOver(record, typed)));
  await save({ type: 'jewelry', id: 'A' }, { name: 'Cuff', purchasePrice: '€2,400' });
  expect(piece('A').purchasePriceForeign).toEqual({ currency: 'EUR', amount: 240000 });
  expect(statistics().spent).toBeUndefined();

  await save(piece('A'), { purchasePrice: moneyInputOf('EUR 2400', '2610') });
  expect(statistics().spent).toBe(261000);
  await save(piece('A'), { purchasePrice: '$80' });
  expect([piece('A').purchasePrice, piece('A').purchasePriceForeign]).toEqual([8000, undefined]);
});

test('an undated appraisal from the form outranks an old one added later', async () => {
  const row = (appraisedValue, appraisalDate) => ({ appraisedValue, appraisalDate, appraiser: '' });
  const typed = { name: 'Ring', appraisals: [row('5000', ''), row('900', '1998')] };
  await app.dispatch(JewelryActions.save(formOver({ type: 'jewelry', id: 'A' }, typed)));
  expect(statistics().appraised).toBe(500000);
});

test('moving leaves alone where a sold piece was last kept', async () => {
  await app.put(
    aPiece('A', { locationId: 'box' }),
    aPiece('B', { locationId: 'box', status: 'sold' })
  );
  await app.dispatch(JewelryActions.setLabel(['A', 'B'], 'location', 'safe'));
  expect([piece('A').locationId, piece('B').locationId]).toEqual(['safe', 'box']);
});

describe('a set', () => {
  const change = (id, addedIds, removedIds = []) =>
    app.dispatch(JewelryActions.editSet(id, { addedIds, removedIds }));
  const sets = () =>
    [...'ABCD'].map(id =>
      setOf(piece(id), app.select(selectTable('jewelry')))
        .map(other => other.id)
        .sort()
        .join('')
    );
  beforeEach(() => app.put(...[...'ABCD'].map(id => aPiece(id))));

  test('links both ways, takes in another set whole, and keeps a piece that is sold', async () => {
    await change('A', ['B']);
    await change('C', ['D']);
    expect(sets()).toEqual(['B', 'A', 'D', 'C']);
    await change('A', ['C']);
    await sell('B', '1');
    expect(sets()).toEqual(['BCD', 'ACD', 'ABD', 'ABC']);
  });

  test('stays together when one piece is taken out, leaves or is deleted', async () => {
    await change('A', ['B', 'C', 'D']);
    await change('A', [], ['D']);
    expect(sets()).toEqual(['BC', 'AC', 'AB', '']);
    await app.dispatch(RecordActions.remove('jewelry', ['C']));
    expect(sets().slice(0, 2)).toEqual(['B', 'A']);
    await app.dispatch(DeletedActions.bringBack([{ type: 'jewelry', id: 'C' }]));
    await change('A', [], ['B', 'C']);
    expect(sets()).toEqual(['', 'C', 'B', '']);
  });
});
