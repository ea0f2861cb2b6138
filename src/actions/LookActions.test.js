import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { aLook, formOver } from '../../test/support/records';
import { isPlanDue } from '../records';
import {
  selectLooks,
  selectPlans,
  selectStatistics,
  selectToday,
  selectWear,
  WEAR_RANKINGS,
} from '../selectors';
import { CalendarActions, LookActions, RecordActions } from '.';

const aPlan = (id, plannedFor, jewelryIds, fields) =>
  aLook(id, undefined, jewelryIds, { plannedFor, ...fields });
const lentOn = sentDate => ({ stays: [{ id: 'loan', reason: 'lent', sentDate }] });

let app;
const setClock = localTime => {
  app.device.time = new Date(localTime).getTime();
};
const passTo = localTime => {
  setClock(localTime);
  app.dispatch(CalendarActions.noticeDay());
};
const start = async (...records) => {
  const device = createNodeDevice();
  device.time = new Date('2027-01-06T12:00').getTime();
  app = await startHeadlessApp({ device });
  await app.put(aPiece('ring', { purchasePrice: 30000 }), aPiece('pin'), ...records);
};
const daysLogged = () => app.select(selectLooks).map(look => look.dateWorn);
const save = (look, typed) => app.dispatch(LookActions.save(formOver(look, typed)));
const NEW_LOOK = { type: 'look', id: 'new', name: 'Wedding', dateWorn: '2027-01-06' };

afterEach(() => app.close());

describe('a plan', () => {
  const figures = () => ({
    wear: app.select(selectWear).get('ring'),
    perWear: app.select(WEAR_RANKINGS.bestValue)[0].perWear,
    neverWorn: app.select(WEAR_RANKINGS.neverWorn).map(row => row.id),
    looks: app.select(selectStatistics).looks,
  });

  test('counts nowhere, even after its day, until she confirms it for that day', async () => {
    await start(aLook('lunch', '2026-12-09', ['ring']));
    const before = figures();
    await save(NEW_LOOK, { dateWorn: '', plannedFor: '1/9/2027', jewelryIds: ['ring', 'pin'] });
    expect(app.select(selectPlans)).toMatchObject([{ plannedFor: '2027-01-09' }]);
    passTo('2027-01-12T09:00');
    app = await app.relaunch();
    expect(figures()).toEqual(before);

    const changes = await app.dispatch(LookActions.confirmPlan('new'));
    expect(figures()).toMatchObject({
      wear: { days: 2, lastWorn: '2027-01-09' },
      perWear: 15000,
      neverWorn: [],
      looks: 2,
    });
    expect(await app.dispatch(LookActions.confirmPlan('new'))).toEqual([]);

    await app.dispatch(RecordActions.undo(changes));
    expect(figures()).toEqual(before);
    expect(app.select(selectPlans)).toMatchObject([{ plannedFor: '2027-01-09' }]);
  });

  test('falls due at midnight, and cannot be confirmed while the local day is earlier', async () => {
    await start(aPlan('party', '2027-01-07', ['ring']));
    const isDue = () => isPlanDue(app.find('look', 'party'), app.select(selectToday));
    passTo('2027-01-06T23:59');
    expect(isDue()).toBe(false);
    passTo('2027-01-07T00:00');
    expect(isDue()).toBe(true);

    setClock('2027-01-06T14:00');
    await expect(app.dispatch(LookActions.confirmPlan('party'))).rejects.toMatchObject({
      key: 'looks:plan.notDue',
    });
    expect(daysLogged()).toEqual([]);
  });

  test('is confirmed without a piece sold before its day, but with one lost on it', async () => {
    await start(
      aPiece('sold', { status: 'sold', soldDate: '2027-01-02' }),
      aPiece('lost', { status: 'lost', lostDate: '2027-01-03' }),
      aPiece('given', { status: 'given', givenDate: '2027-01' }),
      aPlan('party', '2027-01-03', ['sold', 'lost', 'given', 'ring'])
    );
    await app.dispatch(LookActions.confirmPlan('party'));
    expect(app.find('look', 'party').jewelryIds).toEqual(['lost', 'given', 'ring']);
  });

  test('moves with its ready-made name, and keeps a name that she wrote', async () => {
    await start(
      aPlan('plain', '2027-01-09', [], { name: 'Saturday’s look' }),
      aPlan('Gala', '2027-01-08', [])
    );
    await app.dispatch(LookActions.movePlan('plain', '2027-01-10'));
    await app.dispatch(LookActions.movePlan('Gala', '2027-01-11'));
    expect(app.select(selectPlans)).toMatchObject([
      { name: 'Sunday’s look', plannedFor: '2027-01-10' },
      { name: 'Gala', plannedFor: '2027-01-11' },
    ]);
  });
});

describe('the form', () => {
  test.each([
    [{ dateWorn: '' }, { dateWorn: { problem: 'noDay' } }],
    [{ dateWorn: '2027-01-07' }, { dateWorn: { problem: 'futureDate' } }],
    [{ dateWorn: '', plannedFor: '2026-01-09' }, { plannedFor: { problem: 'pastPlan' } }],
    [{ dateWorn: '', plannedFor: '2027-01' }, { plannedFor: { problem: 'notWholeDate' } }],
  ])('refuses %j', async (typed, problems) => {
    await start();
    expect(await save(NEW_LOOK, typed)).toMatchObject({ problems });
    expect(app.find('look', 'new')).toBeUndefined();
  });

  test('edits an overdue plan, and leaves one day on a plan that was confirmed meanwhile', async () => {
    await start(aPlan('party', '2027-01-03', ['ring']));
    await save(app.find('look', 'party'), { people: ['Ana', 'ana '] });
    const opened = app.find('look', 'party');
    expect(opened).toMatchObject({ plannedFor: '2027-01-03', people: ['Ana'] });

    await app.dispatch(LookActions.confirmPlan('party'));
    await save(opened, { plannedFor: '2027-01-10' });
    const { dateWorn, plannedFor } = app.find('look', 'party');
    expect([dateWorn, plannedFor]).toEqual([undefined, '2027-01-10']);
  });
});

describe('wearing again', () => {
  const wedding = ids =>
    aLook('Wedding', '2026-06-01', ids, { occasion: 'Wedding', people: ['Ana'], details: 'Rain' });

  test('logs the pieces and nothing of the event, on the clock’s day just after midnight', async () => {
    await start(wedding(['ring', 'pin']));
    setClock('2027-01-07T00:00:05');
    const [{ after }] = await app.dispatch(LookActions.wearAgain('Wedding'));
    expect(after).toMatchObject({
      name: 'Thursday’s look',
      dateWorn: '2027-01-07',
      jewelryIds: ['ring', 'pin'],
    });
    expect([after.occasion, after.people, after.details].filter(Boolean)).toEqual([]);
    expect(await app.dispatch(LookActions.wearAgain('Wedding'))).toEqual([]);
  });

  test('logs several days with one Undo, skipping a day that has these pieces', async () => {
    await start(wedding(['ring']), aLook('lunch', '2027-01-02', ['pin', 'ring']));
    const days = ['2027-01-03', '2027-01-02', '2027-01-01'];
    const changes = await app.dispatch(LookActions.wearAgain('Wedding', days));
    expect(daysLogged()).toEqual([...days, '2026-06-01']);
    await app.dispatch(RecordActions.undo(changes));
    expect(daysLogged()).toEqual(['2027-01-02', '2026-06-01']);
  });

  test('leaves out a piece that is gone, or was out by that day', async () => {
    await start(
      aPiece('sold', { status: 'sold' }),
      aPiece('lent', lentOn('2027-01-04')),
      wedding(['sold', 'lent', 'purged', 'ring'])
    );
    const changes = await app.dispatch(
      LookActions.wearAgain('Wedding', ['2027-01-03', '2027-01-05'])
    );
    expect(changes.map(({ after }) => after.jewelryIds)).toEqual([['lent', 'ring'], ['ring']]);
  });

  test('a forgotten week follows each piece: sold since, or at repair for part of it', async () => {
    const repair = { id: 'a', reason: 'repair', sentDate: '2027-01-01', backDate: '2027-01-03' };
    await start(
      aPiece('sold', { status: 'sold', soldDate: '2027-01-04' }),
      aPiece('mended', { stays: [repair] }),
      wedding(['sold', 'mended'])
    );
    const days = ['2027-01-02', '2027-01-03', '2027-01-05'];
    const changes = await app.dispatch(LookActions.wearAgain('Wedding', days));
    expect(changes.map(({ after }) => after.jewelryIds)).toEqual([
      ['sold'],
      ['sold', 'mended'],
      ['mended'],
    ]);
  });

  test.each([
    ['a future day', ['ring'], '2027-01-07', 'fields:problems.futureDate'],
    ['a look with nothing left to wear', ['purged'], '2027-01-04', 'looks:nothingOwned'],
  ])('refuses %s, and logs no other day', async (name, ids, day, key) => {
    await start(wedding(ids));
    const action = LookActions.wearAgain('Wedding', ['2027-01-05', day]);
    await expect(app.dispatch(action)).rejects.toMatchObject({ key });
    expect(daysLogged()).toEqual(['2026-06-01']);
  });
});
