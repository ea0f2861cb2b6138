import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { formOver } from '../../test/support/records';
import { startSheetApp } from '../../test/support/spreadsheets';
import {
  historyOf,
  isOverdue,
  openStayOf,
  STAY_FIELDS,
  toFormValues,
  stayPeriodsOf,
} from '../records';
import { selectStatistics } from '../selectors';
import { JewelryActions, RecordActions, StayActions } from '.';

const TODAY = '2027-01-06';

let app;
beforeEach(async () => {
  const now = () => new Date(`${TODAY}T12:00`).getTime();
  app = await startHeadlessApp({ device: { ...createNodeDevice(), now } });
});
afterEach(() => app.close());

const piece = id => app.find('jewelry', id);
const sendOut = (ids, values, id = 'stay') =>
  app.dispatch(StayActions.sendOut(ids, { id, values: { reason: 'lent', ...values } }));

test('pieces that are out stay owned and keep their home', async () => {
  await app.put(aPiece('A', { locationId: 'safe' }), aPiece('B'));
  await sendOut(['A', 'B'], { withWhom: 'Sister', sentDate: TODAY, dueDate: '2/1/27' });
  app = await app.relaunch();

  const stay = openStayOf(piece('A'));
  expect(stay).toMatchObject({ reason: 'lent', withWhom: 'Sister', dueDate: '2027-02-01' });
  expect(['2027-02-01', '2027-02-02'].map(day => isOverdue(stay, day))).toEqual([false, true]);
  expect([piece('A').locationId, piece('B').stays.length]).toEqual(['safe', 1]);
  expect(app.select(selectStatistics).owned).toBe(2);
});

test('a stay cannot be due, or end, before it began', async () => {
  await app.put(aPiece('A'));
  const { problems } = await sendOut(['A'], { sentDate: TODAY, dueDate: '2027-01-05' });
  expect(problems).toEqual({ dueDate: { problem: 'beforeSent' } });
  expect(piece('A').stays).toBeUndefined();
});

test('coming back takes one action, which Undo reverses; a repair is not money spent', async () => {
  await app.put(aPiece('A', { purchasePrice: 10000 }));
  await sendOut(['A'], { reason: 'repair', sentDate: '2026-12-01' });
  await app.dispatch(RecordActions.undo(await app.dispatch(StayActions.markReturned('A'))));
  const opened = toFormValues(STAY_FIELDS, openStayOf(piece('A')), { decimalMark: '.' });
  const values = { ...opened, backDate: TODAY, cost: '45', note: 'Clasp' };
  await app.dispatch(StayActions.edit('A', openStayOf(piece('A')), { values }));
  await sendOut(['A'], { reason: 'repair', backDate: '1999', cost: '5' }, 'old');

  expect(openStayOf(piece('A'))).toBeUndefined();
  expect(historyOf(piece('A')).map(({ kind, source }) => [kind, source.cost])).toEqual([
    ['bought', undefined],
    ['repair', 500],
    ['repair', 4500],
  ]);
  expect(app.select(selectStatistics).spent).toBe(10000);
});

test('sending out again ends the earlier stay, and a second save of one form adds nothing', async () => {
  await app.put(aPiece('A'));
  await sendOut(['A'], { sentDate: '2026-03-01' }, 'first');
  await sendOut(['A'], { reason: 'repair', sentDate: '2026-04-01' }, 'second');
  await sendOut(['A'], { reason: 'repair', sentDate: '2026-04-01' }, 'second');
  expect(piece('A').stays.map(stay => stay.backDate)).toEqual(['2026-04-01', undefined]);
});

test('a consignment ends with its sale, and does not reopen when the sale is reverted', async () => {
  await app.put(aPiece('A', { purchasePrice: 65000 }));
  await sendOut(['A'], { reason: 'consignment', sentDate: '2026-03-01' });
  const values = { soldDate: '2026-05-01', soldAmount: '900', soldFees: '135' };
  await app.dispatch(JewelryActions.markGone(['A'], 'sold', { values }));
  expect(stayPeriodsOf(piece('A'))).toMatchObject([
    { endedBy: 'departure', endDate: '2026-05-01' },
  ]);
  expect(app.select(selectStatistics).received).toBe(90000);

  await app.dispatch(JewelryActions.markOwned('A'));
  expect([openStayOf(piece('A')), piece('A').soldFees]).toEqual([undefined, undefined]);
});

test('a consignment follows a corrected sale, and ends with a sale that is imported', async () => {
  await app.close();
  app = await startSheetApp();
  await app.put(aPiece('A'), aPiece('B'));
  await sendOut(['A', 'B'], { reason: 'consignment', sentDate: '2026-03-01' });
  await app.dispatch(
    JewelryActions.markGone(['A'], 'sold', { values: { soldDate: '2026-06-01' } })
  );
  const correction = formOver(piece('A'), { soldDate: '2026-04-01' });
  await app.dispatch(JewelryActions.correctDeparture('sold', correction));
  await app.importSheet('Name,Status,Sold date,ID\nB,Sold,2026-04-01,B', {
    updatesAll: true,
  });
  ['A', 'B'].forEach(id =>
    expect(stayPeriodsOf(piece(id))).toMatchObject([
      { endedBy: 'departure', endDate: '2026-04-01' },
    ])
  );
});

test('one stay is open at a time, also when an open one is restored over another', async () => {
  await app.put(aPiece('A'));
  await sendOut(['A'], { sentDate: '2026-03-01' }, 'first');
  const removal = await app.dispatch(StayActions.remove('A', 'first'));
  await sendOut(['A'], { sentDate: '2026-04-01' }, 'second');
  await app.dispatch(RecordActions.undo(removal));
  expect(piece('A').stays).toHaveLength(2);
  expect(historyOf(piece('A')).map(({ endDate }) => endDate)).toEqual(['2026-04-01', undefined]);

  await app.dispatch(StayActions.markReturned('A'));
  expect(historyOf(piece('A')).map(({ endDate }) => endDate)).toEqual(['2026-04-01', TODAY]);
});
