import { historyOf } from './history';
import { newConflictOf } from './historyConflicts';
import { foreignGainOf } from './jewelry';
import { openStayOf, stayAtDepartureOf, stayPeriodsOf, withStayEndedOn } from './stays';
import { asOwnedAgain, whereaboutsOn } from './whereabouts';

const TODAY = '2027-01-06';
const stay = (id, sentDate, backDate, reason = 'lent') => ({ id, reason, sentDate, backDate });
const owned = fields => ({ status: 'owned', ...fields });
const statesOn = (piece, ...days) => days.map(day => whereaboutsOn(piece, day, TODAY).state);

describe('where a piece was on a day', () => {
  test('runs from before its purchase to after its sale, and is at home on each turning day', () => {
    const piece = {
      status: 'sold',
      purchaseDate: '2020-03-01',
      stays: [stay('a', '2021-01-10', '2021-01-20')],
      soldDate: '2022-05-05',
    };
    const expected = {
      1985: 'notYetOwned',
      '2020-02-29': 'notYetOwned',
      '2020-03-01': 'atHome',
      '2021-01-10': 'atHome',
      '2021-01-11': 'out',
      '2021-01': 'atHome',
      '2021-01-20': 'atHome',
      '2022-05-05': 'atHome',
      '2022-05-06': 'gone',
      '2023*': 'gone',
    };
    expect(statesOn(piece, ...Object.keys(expected))).toEqual(Object.values(expected));
  });

  test('is where it is now from today on, whatever its dates', () => {
    const days = ['2027-01-05', TODAY, '2027-02-01'];
    expect(statesOn({ status: 'lost' }, ...days)).toEqual(['atHome', 'gone', 'gone']);
    expect(statesOn(owned({ stays: [stay('a', TODAY)] }), ...days)).toEqual([
      'atHome',
      'out',
      'out',
    ]);
  });

  test('reads facts that cannot both hold in one way', () => {
    const soldFirst = { status: 'sold', soldDate: '2019', purchaseDate: '2022' };
    expect(statesOn(soldFirst, '2018', '2020', '2023')).toEqual(['notYetOwned', 'gone', 'gone']);

    const lentSince = { status: 'sold', soldDate: '2026-01-01', stays: [stay('a', '2026-02-01')] };
    expect(statesOn(lentSince, '2026-03-01')).toEqual(['gone']);
    expect(stayAtDepartureOf(lentSince)).toBeUndefined();

    const twice = owned({ stays: [stay('late', '2026-06-01'), stay('early', '2026-02-01')] });
    const stayOn = (piece, day) => whereaboutsOn(piece, day, TODAY).stay?.id;
    expect(['2026-03-01', '2026-07-01', TODAY].map(day => stayOn(twice, day))).toEqual([
      'early',
      'late',
      'late',
    ]);
    const earlyIsBack = withStayEndedOn(twice, 'early', '2026-02-10');
    expect([stayOn(earlyIsBack, '2026-03-01'), openStayOf(earlyIsBack).id]).toEqual([
      undefined,
      'late',
    ]);
  });
});

test('a piece that is lost at repair was never repaired, and is at home once it is found', () => {
  const repair = stay('a', '2026-11-01', undefined, 'repair');
  const piece = { status: 'lost', lostDate: '2026-12-01', stays: [repair] };
  expect(historyOf(piece)).toMatchObject([
    { kind: 'repair', endedBy: 'departure', endDate: '2026-12-01' },
    { kind: 'lost', lostDuring: repair },
  ]);
  expect(statesOn({ ...piece, lostDate: undefined }, '2026-12-15')).toEqual(['out']);
  expect(statesOn(asOwnedAgain(piece, TODAY), '2026-11-15', TODAY)).toEqual(['out', 'atHome']);
});

test('a stored day back that is later than the sale gives way to the sale', () => {
  const piece = {
    status: 'sold',
    soldDate: '2026-04-01',
    stays: [stay('a', '2026-03', '2026-05')],
  };
  expect(stayPeriodsOf(piece)).toMatchObject([{ endedBy: 'departure', endDate: '2026-04-01' }]);
});

describe('an edit that goes against the history', () => {
  const earlier = stay('earlier', '2026-03-01', '2026-03-20');
  const before = owned({ purchaseDate: '2020-06', stays: [earlier] });
  const adding = added => ({ stays: [earlier, added] });
  const kindOf = (from, change) =>
    newConflictOf(from, { ...from, ...change }, ['2026-08-08', TODAY])?.kind;

  test.each([
    ['overlap', adding(stay('new', '2026-03-10', '2026-04-01'))],
    ['overlap', adding(stay('new', undefined, '2026-03-10'))],
    [undefined, adding(stay('new', '2026-03-20', '2026-04-01'))],
    [undefined, adding(stay('new', undefined, '2026'))],
    [undefined, adding(stay('new', TODAY))],
    ['outBeforeArrival', adding(stay('new', '2019', '2019'))],
    ['worn.out', adding(stay('new', '2026-08-01'))],
    ['outBeforeArrival', { purchaseDate: '2026-04' }],
    ['leftBeforeArrival', { status: 'sold', soldDate: '2019*' }],
    ['outAfterDeparture', { status: 'given', givenDate: '2025' }],
    ['worn.gone', { status: 'lost', lostDate: '2026-07' }],
    [undefined, { status: 'sold', soldDate: TODAY }],
  ])('is %s for %j', (kind, change) => expect(kindOf(before, change)).toBe(kind));

  test('names the stay that was there first, and is not asked about twice', () => {
    const open = stay('open', '2026-12-01');
    const after = owned({ stays: [stay('new', TODAY), open] });
    expect(newConflictOf(owned({ stays: [open] }), after, [])).toMatchObject({
      kind: 'alreadyOut',
      stay: open,
    });
    expect(kindOf(after, { name: 'Renamed' })).toBeUndefined();
  });
});

test('a gain in a foreign currency needs the price, the sale and any fees in that one', () => {
  const inEuros = amount => ({ currency: 'EUR', amount });
  const sale = { purchasePriceForeign: inEuros(240000), soldAmountForeign: inEuros(300000) };
  expect(foreignGainOf(sale)).toEqual(inEuros(60000));
  expect(foreignGainOf({ ...sale, soldFeesForeign: inEuros(70000) })).toEqual(inEuros(-10000));
  expect(foreignGainOf({ ...sale, soldFees: 500 })).toBeUndefined();
  expect(
    foreignGainOf({ ...sale, soldAmountForeign: { currency: 'GBP', amount: 1 } })
  ).toBeUndefined();
  expect(foreignGainOf({ purchasePrice: 1, soldAmount: 2 })).toBeUndefined();
});
