// Plays seeded runs of every action that touches a status, a stay or a look. After each one, the
// selectors behind the screens must agree with `whereaboutsOn` about every piece.
import fc from 'fast-check';

import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { aLabel, aLook, formOver } from '../../test/support/records';
import {
  historyOf,
  isOwned,
  isPlanDue,
  newConflictOf,
  openStayOf,
  originalsOf,
  pieceIdsOf,
  remadeIntoOf,
  STAY_FIELDS,
  STAYS_FIELD,
  toFormValues,
  whereaboutsByDatesOn,
  whereaboutsOn,
  withRow,
  withStatus,
} from '../records';
import {
  findEntries,
  GIFT_SIDES,
  looksWithPiece,
  selectEntries,
  selectExpectedAt,
  selectLabels,
  selectLooks,
  selectPlans,
  selectSales,
  selectStatistics,
  selectTable,
  selectTravelList,
  whereaboutsOf,
} from '../selectors';
import { JewelryActions, LookActions, RecordActions, StayActions, TravelActions } from '.';

const TODAY = '2027-01-06';
const DAYS = ['2026-02-01', '2026-04-10', '2026-04-20', '2026-09-09', '2027-01-05', TODAY];
const DATES = [...DAYS, '2026', '2026-04', '2025*'];
const RUNS = 12;
const STEPS_PER_RUN = 60;

const idsOf = items => items.map(item => (item.piece ?? item).id).sort();
const livePieces = app => app.select(selectEntries).map(({ piece }) => piece);
const wornDaysOf = (app, { id }) =>
  looksWithPiece(app.select(selectLooks), id).map(look => look.dateWorn);

/**
 * Each gives the action for a random `step`, or nothing where no screen would offer it. `goesAhead`
 * answers the question that a piece's forms ask, and `ask` the one that looks ask.
 */
const ACTIONS = {
  sendOut: ({ piece, date, otherDate, pick, id, goesAhead }) => {
    const reason = pick(['lent', 'repair', 'consignment']);
    const values = { reason, sentDate: date, backDate: pick([undefined, otherDate]) };
    return (
      goesAhead(withRow(piece, STAYS_FIELD, { ...values, id })) &&
      StayActions.sendOut([piece.id], { id, values })
    );
  },
  editStay: ({ piece, stay, date, pick, goesAhead }) => {
    const edited = {
      ...stay,
      ...pick([{ sentDate: date }, { backDate: date }, { backDate: undefined }]),
    };
    return (
      stay &&
      goesAhead(withRow(piece, STAYS_FIELD, edited)) &&
      StayActions.edit(piece.id, stay, { values: toFormValues(STAY_FIELDS, edited) })
    );
  },
  markReturned: ({ pieceOut }) => pieceOut && StayActions.markReturned(pieceOut.id),
  removeStay: ({ piece, stay }) => stay && StayActions.remove(piece.id, stay.id),
  leave: ({ piece, date, pick, goesAhead }) => {
    const status = pick(['sold', 'given', 'lost', piece.status]);
    const values = { [`${status}Date`]: date };
    if (status === 'owned' || !goesAhead(withStatus(piece, status, values))) return undefined;
    // A remake's date changes on other pieces too, each of which would have its own question.
    if (status === 'remade' && !goesAhead()) return undefined;
    return status === piece.status
      ? JewelryActions.correctDeparture(status, formOver(piece, values))
      : JewelryActions.markGone([piece.id], status, { values });
  },
  markOwned: ({ piece }) => JewelryActions.markOwned(piece.id),
  redatePurchase: ({ piece, date, goesAhead }) =>
    goesAhead({ ...piece, purchaseDate: date }) &&
    JewelryActions.save(formOver(piece, { purchaseDate: date })),
  remake: ({ piece, date, id, goesAhead }) =>
    isOwned(piece) &&
    goesAhead(withStatus(piece, 'remade', { remadeDate: date })) &&
    JewelryActions.remake(
      [piece.id],
      formOver(aPiece(id, { locationId: 'Safe' }), { madeDate: date })
    ),
  pack: ({ piece }) => isOwned(piece) && TravelActions.add([piece.id]),
  wearToday: ({ piece, ask }) => isOwned(piece) && LookActions.wearToday(piece.id, ask),
  logLook: ({ piece, date, id, ask }) =>
    LookActions.save(formOver(aLook(id), { dateWorn: date, jewelryIds: [piece.id] }), ask),
  redateLook: ({ look, date, ask }) =>
    look && LookActions.save(formOver(look, { dateWorn: date }), ask),
  wearAgain: ({ look, day, ask }) =>
    look && LookActions.wearAgain(look.id, [day, '2027-02-01'], ask),
  addToLook: ({ look, piece, ask }) =>
    look && LookActions.addAndRemovePieces(look.id, { added: [piece.id] }, ask),
  movePlan: ({ plan, day, ask }) => plan && LookActions.movePlan(plan.id, day, ask),
  confirmPlan: ({ plan, ask }) =>
    plan && isPlanDue(plan, TODAY) && LookActions.confirmPlan(plan.id, ask),
  undo: ({ changes }) => changes && RecordActions.undo(changes),
};

const expectListsToAgree = app => {
  const pieces = livePieces(app);
  const labels = app.select(selectLabels);
  const where = test => idsOf(pieces.filter(piece => test(whereaboutsOn(piece, TODAY, TODAY))));
  const [atHome, out, gone] = ['atHome', 'out', 'gone'].map(one =>
    where(({ state }) => state === one)
  );
  const owned = [...atHome, ...out].sort();
  const listed = search => idsOf(findEntries(app.select(selectEntries), { ...search, labels }));
  const forPlan = whereaboutsOf(pieces, labels);

  expect({
    ownedFilter: listed({ filters: { status: 'owned' } }),
    outFilter: listed({ filters: { traits: ['out'] } }),
    locationFilter: listed({ filters: { location: 'Safe' } }),
    lentSearch: listed({ query: 'lent' }),
    locationCheck: idsOf(app.select(selectExpectedAt, 'Safe').expected),
    planOut: idsOf(forPlan.out),
    planGone: idsOf(forPlan.gone),
    soldReport: idsOf(app.select(selectSales)),
    giftsReport: idsOf(app.select(GIFT_SIDES.given)),
    ownedCount: app.select(selectStatistics).owned,
    packedButGone: idsOf(app.select(selectTravelList)).filter(id => gone.includes(id)),
  }).toEqual({
    ownedFilter: owned,
    outFilter: out,
    locationFilter: owned,
    lentSearch: where(({ stay }) => stay?.reason === 'lent'),
    locationCheck: atHome,
    planOut: out,
    planGone: gone,
    soldReport: where(({ status }) => status === 'sold'),
    giftsReport: where(({ status }) => status === 'given'),
    ownedCount: owned.length,
    packedButGone: [],
  });
};

const expectPageToAgree = (app, piece) => {
  const table = app.select(selectTable('jewelry'));
  const stayEvents = historyOf(piece).filter(event => event.stay);
  const { stay: stayNow } = whereaboutsOn(piece, TODAY, TODAY);
  expect(stayEvents.filter(({ endedBy }) => !endedBy).map(({ stay }) => stay)).toEqual(
    stayNow ? [stayNow] : []
  );
  // On a day within a period that History shows, the piece is not at home.
  const isWithin = day =>
    stayEvents.some(({ date, endDate = TODAY }) => `${date}~` < day && `${day}~` < endDate);
  DAYS.filter(isWithin).forEach(day =>
    expect(whereaboutsOn(piece, day, TODAY).state).not.toBe('atHome')
  );
  const made = remadeIntoOf(piece, table);
  expect(!!made).toBe(piece.status === 'remade');
  if (made) expect([made.madeDate, originalsOf(made, table)]).toEqual([piece.remadeDate, [piece]]);
};

const expectLooksToAgree = app =>
  app.select(selectLooks).forEach(look =>
    pieceIdsOf(look).forEach(id => {
      const { state } = whereaboutsByDatesOn(app.find('jewelry', id), look.dateWorn);
      expect({ id, day: look.dateWorn, state }).toMatchObject({ state: 'atHome' });
    })
  );

const play = async (seed, saysAnyway, played) => {
  const now = () => new Date(`${TODAY}T12:00`).getTime();
  const app = await startHeadlessApp({ device: { ...createNodeDevice(), now } });
  await app.put(
    aLabel('location', 'Safe'),
    ...['A', 'B', 'C'].map(id => aPiece(id, { locationId: 'Safe' }))
  );
  const numbers = fc.sample(fc.nat(), { seed, numRuns: STEPS_PER_RUN * 12, unbiased: true });
  const pick = items => items[numbers.pop() % items.length];
  const ask = async () => pick(saysAnyway ? ['back', 'leaveOut', 'anyway'] : ['back', 'leaveOut']);
  let changes;

  for (let at = 0; at < STEPS_PER_RUN; at += 1) {
    const name = pick(Object.keys(ACTIONS));
    const piece = pick(livePieces(app));
    const action = ACTIONS[name]({
      ...{ id: `new-${at}`, piece, pick, ask, changes },
      ...{ day: pick(DAYS), date: pick(DATES), otherDate: pick(DATES) },
      pieceOut: livePieces(app).find(openStayOf),
      stay: pick(piece.stays ?? []),
      look: pick(app.select(selectLooks)),
      plan: pick(app.select(selectPlans)),
      goesAhead: after =>
        saysAnyway || (after && !newConflictOf(piece, after, wornDaysOf(app, piece))),
    });
    if (action) {
      const result = await app.dispatch(action);
      changes = Array.isArray(result) ? result : result?.changes;
      if (changes?.length > 0) played.add(name);
      // No screen offers to undo an Undo.
      if (name === 'undo') changes = undefined;
      expectListsToAgree(app);
      livePieces(app).forEach(each => expectPageToAgree(app, each));
      if (!saysAnyway) expectLooksToAgree(app);
    }
  }
  await app.close();
};

test.each([
  ['goes ahead whenever asked', true],
  ['never goes ahead, so that no look has a piece that was away', false],
])('the screens agree about every piece when the user %s', async (_, saysAnyway) => {
  const played = new Set();
  for (let seed = 1; seed <= RUNS; seed += 1) await play(seed, saysAnyway, played);
  expect([...played].sort()).toEqual(Object.keys(ACTIONS).sort());
});
