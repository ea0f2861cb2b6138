import { ConflictActions, JewelryActions, RecordActions, StayActions } from '../../src/actions';
import { setOf, STAY_FIELDS, toFormValues, withStatus } from '../../src/records';
import { selectTable } from '../../src/selectors';
import { backUp, restore } from '../support/backups';
import { aPiece } from '../support/headlessApp';
import { aLook, formOver } from '../support/records';
import { startPair, syncInTurn } from './syncedApp';

let account;
let a;
let b;

const REPAIR = { id: 'repair', reason: 'repair', sentDate: '2026-05-01' };
const RUBY = { id: 'ruby', type: 'Ruby', count: 1 };

const ringOn = app => app.find('jewelry', 'ring');
const editRing = (app, fields) => app.put({ type: 'jewelry', id: 'ring', ...fields });
const meet = async () => {
  await syncInTurn(a, b, a, b);
  expect([ringOn(a), a.conflicts().length]).toEqual([ringOn(b), b.conflicts().length]);
};
const editRepair = (app, typed) => {
  const values = { ...toFormValues(STAY_FIELDS, REPAIR, { decimalMark: '.' }), ...typed };
  return app.dispatch(StayActions.edit('ring', REPAIR, { values }));
};

beforeEach(async () => {
  ({ account, a, b } = await startPair());
  await a.put(aPiece('ring', { stays: [REPAIR], gemstones: [RUBY] }));
  await meet();
  b.device.time += 9000;
});

describe('the fields of a row', () => {
  test('A marks a repair back while B enters its cost', async () => {
    await a.dispatch(StayActions.markReturned('ring'));
    await editRepair(b, { cost: '40' });
    await meet();
    expect([ringOn(a).stays, a.conflicts()]).toEqual([
      [{ ...REPAIR, backDate: expect.any(String), cost: 4000 }],
      [],
    ]);
  });

  test('two costs leave a copy of the cost alone, which can be chosen and undone', async () => {
    await editRepair(a, { cost: '35', note: 'Clasp' });
    await editRepair(b, { cost: '40' });
    await meet();
    expect(a.conflicts().map(({ cell, record }) => [cell, record.stays])).toEqual([
      ['stays/repair/cost', [{ id: 'repair', cost: 3500 }]],
    ]);
    const changes = await a.dispatch(ConflictActions.restore(a.conflicts()));
    expect(ringOn(a).stays).toEqual([{ ...REPAIR, cost: 3500, note: 'Clasp' }]);
    await a.dispatch(RecordActions.undo(changes));
    await meet();
    expect([ringOn(b).stays[0].cost, b.conflicts()[0].record.stays[0].cost]).toEqual([4000, 3500]);
  });

  test('a row that A removes while B edits it goes, and leaves a copy of all of it', async () => {
    await a.dispatch(StayActions.remove('ring', 'repair'));
    await editRepair(b, { cost: '40' });
    await meet();
    expect([ringOn(a).stays, a.conflicts().length]).toEqual([undefined, 1]);
    await a.dispatch(ConflictActions.restore(a.conflicts()));
    await meet();
    expect([ringOn(b).stays, b.conflicts()]).toEqual([[{ ...REPAIR, cost: 4000 }], []]);
  });

  test('Undo spares an added row that another device has since edited', async () => {
    const opal = { id: 'opal', type: 'Opal', count: 1 };
    const changes = await editRing(a, { gemstones: [RUBY, opal] });
    await meet();
    await editRing(b, { gemstones: [RUBY, { ...opal, carat: 2 }] });
    await meet();
    await a.dispatch(RecordActions.undo(changes));
    expect(ringOn(a).gemstones).toEqual([RUBY, { ...opal, carat: 2 }]);
  });

  test.each([
    ['edits another field', [{ cut: 'Oval' }], [{ ...RUBY, carat: 2, cut: 'Oval' }], []],
    ['edits that field', [{ carat: '3' }], [{ ...RUBY, carat: 3 }], [{ id: 'ruby', carat: 2 }]],
    ['removes the row', [], undefined, [{ ...RUBY, carat: 2 }]],
  ])('a form that was open while a carat arrived %s', async (_, typedRows, rows, copied) => {
    const form = formOver(ringOn(a));
    await editRing(b, { gemstones: [{ ...RUBY, carat: 2 }] });
    await meet();
    const gemstones = typedRows.map(typed => ({ ...form.opened.gemstones[0], ...typed }));
    await a.dispatch(JewelryActions.save({ ...form, values: { ...form.values, gemstones } }));
    expect(ringOn(a).gemstones).toEqual(rows);
    expect(a.conflicts().flatMap(({ record }) => record.gemstones)).toEqual(copied);
  });

  test('dated notes that are added apart both stay, and a remake is one value with its date', async () => {
    const remade = withStatus(ringOn(a), 'remade', { remadeDate: '2026', remadeIntoId: 'pendant' });
    await a.put({ ...remade, datedNotes: [{ id: 'a', note: 'Resized' }] });
    const sold = withStatus(ringOn(b), 'sold', { soldDate: '2026-05-02' });
    await b.put({ ...sold, datedNotes: [{ id: 'b', note: 'Cleaned' }] });
    await meet();
    const { status, remadeIntoId, datedNotes } = ringOn(a);
    expect([status, remadeIntoId, datedNotes.length]).toEqual(['sold', undefined, 2]);
    expect(a.conflicts()).toMatchObject([
      { record: { status: 'remade', remadeDate: '2026', remadeIntoId: 'pendant' } },
    ]);
  });
});

test('a name that is taken off a look is nowhere on the look or in the cloud', async () => {
  await a.put(aLook('gala', '2025-12-31', ['ring'], { people: ['Ann', 'Secret Friend'] }));
  await meet();
  await a.put({ type: 'look', id: 'gala', people: ['Ann'] });
  await b.put({ type: 'look', id: 'gala', people: ['Ann', 'Secret Friend', 'Cy'] });
  await meet();
  expect(b.find('look', 'gala').people).toEqual(['Ann', 'Cy']);
  expect(JSON.stringify([b.find('look', 'gala'), ...account.values()])).not.toMatch('Secret');
});

describe('a set', () => {
  const change = (app, id, addedIds, removedIds = []) =>
    app.dispatch(JewelryActions.editSet(id, { addedIds, removedIds }));
  const othersOf = (app, id) =>
    setOf(app.find('jewelry', id), app.select(selectTable('jewelry')))
      .map(other => other.id)
      .sort()
      .join('');
  const expectSets = sets =>
    [a, b].forEach(app =>
      expect([[...'ABCDE'].map(id => othersOf(app, id)), app.conflicts()]).toEqual([sets, []])
    );

  beforeEach(async () => {
    await a.put(...[...'ABCDE'].map(id => aPiece(id)));
    await meet();
  });

  test('that loses C on one device and gains D on the other is A, B and D', async () => {
    await change(a, 'A', ['B', 'C']);
    await meet();
    const backup = await backUp(a);
    await change(a, 'A', [], ['C']);
    await change(b, 'A', ['D']);
    await meet();
    await restore(a, backup);
    expectSets(['BD', 'AD', '', 'AB', '']);
  });

  test('that one piece joined on each device is one set, also once that piece leaves', async () => {
    await change(a, 'A', ['B', 'C']);
    await change(b, 'D', ['C']);
    await meet();
    expectSets(['BCD', 'ACD', 'ABD', 'ABC', '']);
    await change(a, 'A', [], ['C']);
    await change(b, 'D', ['E']);
    await meet();
    expectSets(['BDE', 'ADE', '', 'ABE', 'ABD']);
  });
});
