import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { aLook, formOver } from '../../test/support/records';
import { dayOfLook, isPlanDue, whereaboutsOn } from '../records';
import {
  selectLooks,
  selectPlans,
  selectStatistics,
  selectTables,
  selectToday,
  selectTravelList,
  selectWear,
  WEAR_RANKINGS,
} from '../selectors';
import { CalendarActions, LookActions, RecordActions, TravelActions } from '.';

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
    perWear: app.select(WEAR_RANKINGS.bestValue)[0].amount,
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
    [{ dateWorn: '2/3/28' }, { dateWorn: { problem: 'futureDate' } }],
    [{ dateWorn: '', plannedFor: '2026-01-09' }, { plannedFor: { problem: 'pastPlan' } }],
    [{ dateWorn: '', plannedFor: '2027-02' }, { plannedFor: { problem: 'notWholeDate' } }],
  ])('refuses %j', async (typed, problems) => {
    await start();
    expect(await save(NEW_LOOK, typed)).toMatchObject({ problems });
    expect(app.find('look', 'new')).toBeUndefined();
  });

  test.each([
    ['1988', '1988'],
    ['May 1988', '1988-05'],
    ['about 1985', '1985*'],
  ])('takes %s as the date worn', async (typed, dateWorn) => {
    await start();
    await save(NEW_LOOK, { dateWorn: typed });
    expect(daysLogged()).toEqual([dateWorn]);
  });

  test('edits a look that was logged a time zone ahead', async () => {
    await start(aLook('early', '2027-01-07', ['ring']));
    await save(app.find('look', 'early'), { name: 'Flight' });
    expect(app.find('look', 'early')).toMatchObject({ name: 'Flight', dateWorn: '2027-01-07' });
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

  test('confirms today’s plan of the same pieces, and no other plan', async () => {
    await start(
      wedding(['ring', 'pin', 'purged']),
      aPlan('more', '2027-01-06', ['ring']),
      aPlan('same', '2027-01-06', ['pin', 'ring'], { occasion: 'Gala' })
    );
    await app.dispatch(LookActions.wearAgain('Wedding'));
    expect(app.select(selectLooks)[0]).toMatchObject({ id: 'same', occasion: 'Gala' });
    expect(daysLogged()).toEqual(['2027-01-06', '2026-06-01']);
    expect(app.select(selectPlans)).toMatchObject([{ id: 'more' }]);
  });

  test('logs past days and plans later ones, each once', async () => {
    await start(aPiece('sold', { status: 'sold' }), wedding(['ring', 'sold', 'purged']));
    const repeat = () =>
      app.dispatch(LookActions.wearAgain('Wedding', ['2027-01-09', '2027-01-05']));
    await repeat();
    expect(daysLogged()).toEqual(['2027-01-05', '2026-06-01']);
    expect(app.select(selectPlans)).toMatchObject([
      { name: 'Saturday’s look', plannedFor: '2027-01-09', jewelryIds: ['ring'] },
    ]);
    expect(await repeat()).toEqual([]);
  });
});

describe('a piece that was not at home', () => {
  const DAY = '2027-01-04';
  const WORN = ['away', 'ring'];
  // Each route is the records that it needs, and the action that says `away` was worn on DAY.
  const ROUTES = {
    'confirming a plan': [[aPlan('new', DAY, WORN)], ask => LookActions.confirmPlan('new', ask)],
    'wearing again': [
      [aLook('old', '2026-06-01', WORN)],
      ask => LookActions.wearAgain('old', [DAY], ask),
    ],
    'choosing pieces on a saved look': [
      [aLook('new', DAY, ['ring'])],
      ask => LookActions.addAndRemovePieces('new', { added: ['away'] }, ask),
    ],
    'moving a plan to a past day': [
      [aPlan('new', '2027-01-09', WORN)],
      ask => LookActions.movePlan('new', DAY, ask),
    ],
    'a new look’s form': [
      [],
      ask => LookActions.save(formOver(NEW_LOOK, { dateWorn: '1/4/2027', jewelryIds: WORN }), ask),
    ],
    'dating a look anew': [
      [aLook('new', '2026-06-01', WORN)],
      ask => LookActions.save(formOver(app.find('look', 'new'), { dateWorn: DAY }), ask),
    ],
  };
  const piecesOnDay = () =>
    [...app.select(selectLooks), ...app.select(selectPlans)]
      .filter(look => dayOfLook(look) === DAY)
      .flatMap(look => look.jewelryIds)
      .sort();
  const answering = answer => jest.fn(async () => answer);
  const asked = ask =>
    ask.mock.calls.map(([conflicts]) =>
      conflicts.map(({ piece, day, whereabouts }) => [piece.id, day, whereabouts.state])
    );
  const stateOn = day => whereaboutsOn(app.find('jewelry', 'away'), day, '2027-01-06').state;

  describe.each(Object.entries(ROUTES))('%s', (name, [records, actionFor]) => {
    test.each([
      ['out', lentOn('2027-01-01')],
      ['gone', { status: 'sold', soldDate: '2027-01-02' }],
      ['notYetOwned', { purchaseDate: '2027-01-05' }],
    ])('asks once about one that was %s, and follows each answer', async (state, fields) => {
      await start(aPiece('away', fields), ...records);
      const before = app.select(selectTables);
      const cancel = answering(undefined);
      expect(await app.dispatch(actionFor(cancel))).toBeUndefined();
      expect(asked(cancel)).toEqual([[['away', DAY, state]]]);
      expect(app.select(selectTables)).toBe(before);

      const outcomes = {
        leaveOut: [['ring'], state],
        back: state === 'out' ? [WORN, 'atHome'] : [['ring'], state],
        anyway: [WORN, state],
      };
      for (const [answer, outcome] of Object.entries(outcomes)) {
        await app.close();
        await start(aPiece('away', fields), ...records);
        const result = await app.dispatch(actionFor(answering(answer)));
        expect([piecesOnDay(), stateOn(DAY)]).toEqual(outcome);
        await app.dispatch(RecordActions.undo(result.changes ?? result));
        expect(stateOn(DAY)).toBe(state);
      }
    });
  });

  test('"Wear today" asks too, and brings the piece back today', async () => {
    await start(aPiece('away', lentOn('2027-01-01')));
    expect(await app.dispatch(LookActions.wearToday('away', answering('leaveOut')))).toEqual([]);
    await app.dispatch(LookActions.wearToday('away', answering('back')));
    expect(daysLogged()).toEqual(['2027-01-06']);
    expect([stateOn('2027-01-05'), stateOn('2027-01-06')]).toEqual(['out', 'atHome']);
  });

  test('is not asked about again on the same day, nor if it was lost on that very day', async () => {
    await start(
      aPiece('away', lentOn('2027-01-01')),
      aPiece('lost', { status: 'lost', lostDate: DAY }),
      aPlan('party', '2027-01-09', ['away', 'lost', 'purged'])
    );
    const ask = answering('anyway');
    await app.dispatch(LookActions.movePlan('party', DAY, ask));
    await app.dispatch(LookActions.confirmPlan('party', ask));
    await app.dispatch(
      LookActions.save(formOver(app.find('look', 'party'), { name: 'Gala' }), ask)
    );
    expect(asked(ask)).toEqual([[['away', DAY, 'out']]]);
    expect(app.select(selectLooks)).toMatchObject([{ jewelryIds: ['away', 'lost', 'purged'] }]);
  });

  test('of four days, the three on which it was at home are logged', async () => {
    const repair = { id: 'a', reason: 'repair', sentDate: '2027-01-01', backDate: '2027-01-03' };
    await start(aPiece('away', { stays: [repair] }), aLook('old', '2026-06-01', ['away']));
    const days = ['2027-01-04', '2027-01-03', '2027-01-02', '2027-01-01'];
    const ask = answering('leaveOut');
    await app.dispatch(LookActions.wearAgain('old', days, ask));
    expect(asked(ask)).toEqual([[['away', '2027-01-02', 'out']]]);
    expect(daysLogged()).toEqual(['2027-01-04', '2027-01-03', '2027-01-01', '2026-06-01']);
  });

  test('is back from the first of several days', async () => {
    await start(aPiece('away', lentOn('2027-01-01')), aLook('old', '2026-06-01', ['away']));
    await app.dispatch(LookActions.wearAgain('old', ['2027-01-05', DAY], answering('back')));
    expect(app.find('jewelry', 'away').stays).toMatchObject([{ backDate: DAY }]);
  });
});

test('packing for a new trip clears the last trip’s ticks, and Undo brings them back', async () => {
  await start();
  const ticks = () =>
    Object.fromEntries(app.select(selectTravelList).map(item => [item.id, item.packed]));
  await app.dispatch(TravelActions.add(['ring']));
  await app.dispatch(TravelActions.setPacked('ring', true));
  const changes = await app.dispatch(TravelActions.add(['ring', 'pin'], { isNewTrip: true }));
  expect(ticks()).toEqual({ ring: false, pin: false });
  await app.dispatch(RecordActions.undo(changes));
  expect(ticks()).toEqual({ ring: true });
});
