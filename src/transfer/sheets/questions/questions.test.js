import { startSheetApp } from '../../../../test/support/spreadsheets';
import { appraisedValueOf, isGift, isOwned } from '../../../records';
import { selectLabels } from '../../../selectors';
import { totalOf } from '../../../utilities';

let app;
beforeAll(async () => {
  app = await startSheetApp();
});
afterAll(() => app.close());

const preview = (lines, choices) => app.preview(lines.join('\n'), choices);
const confirmed = (lines, say) => preview(lines, { say, takesProposals: true });
const valuesOf = (plan, key) => plan.pieces.map(piece => piece[key]);
const statusesOf = plan => valuesOf(plan, 'status').join(' ');
const askedIn = plan =>
  plan.questions.map(({ kind, heading, cells }) => (kind === 'column' ? heading : cells.join('|')));
const paidIn = plan => totalOf(plan.pieces, piece => piece.purchasePrice).total / 100;
const appraisedIn = plan => totalOf(plan.pieces.filter(isOwned), appraisedValueOf).total / 100;

test('a tidy sheet has no question', async () => {
  const plan = await preview([
    'No.,Name,Type,Price,Bought,Store,Status,Insured,Qty,Notes',
    '1,Lost wax cuff,Bracelet,120,2021-03-14,Museum gift shop,Owned,Yes,1,Lost a stone in May',
    '2,Opal pin,Brooch,80,2019-12-25,Fair,Sold,No,1,Sold to a dealer',
    '3,Hoops,Earrings,45,2020-01-20,Fair,Owned,No,2,Never sold as a pair',
  ]);
  expect([askedIn(plan), statusesOf(plan)]).toEqual([[], 'owned sold owned']);
});

describe('a column that has no field', () => {
  const LINES = [
    'Item,Bill total,Policy valuation,Day,Net wt (gms),Kept at,Metal,Size',
    'Kada,"1,100","2,000",2017-06-03,12.5,Locker,Gold,M',
    'Nath,340,500,2022-10-24,3.1,Home,Gold,S',
  ];

  test('is asked about if it holds amounts or dates, and changes no total meanwhile', async () => {
    const plan = await preview(LINES);
    expect(askedIn(plan)).toEqual(['Bill total', 'Policy valuation', 'Day']);
    expect([paidIn(plan), plan.questions[0].cells]).toEqual([0, ['1,100', '340']]);
  });

  test('takes its answer, and its question stays', async () => {
    const plan = await confirmed(LINES, { 'Bill total': 'purchasePrice', Day: 'purchaseDate' });
    expect([paidIn(plan), appraisedIn(plan), plan.questions.length]).toEqual([1440, 2500, 3]);
    expect(valuesOf(plan, 'purchaseDate')).toEqual(['2017-06-03', '2022-10-24']);
  });

  test('in another language, each is asked about, and then each value of the status', async () => {
    const lines = [
      'Nro;Koru;Hinta;Ostettu;Tila',
      '1;Sormus;1.250,00 €;13.05.1998;tallessa',
      '2;Rintaneula;39,90 €;01.02.2020;kadonnut',
      '3;Ketju;200,00 €;15.08.2015;myyty',
      ';Yhteensä;1.489,90 €;;',
    ];
    expect((await preview(lines)).pieces).toEqual([]);
    const say = { Hinta: 'purchasePrice', Tila: 'status', kadonnut: 'lost', myyty: 'sold' };
    const plan = await confirmed(lines, say);
    expect([statusesOf(plan), paidIn(plan), plan.currency]).toEqual([
      'owned lost sold',
      1489.9,
      'EUR',
    ]);
    expect(askedIn(plan)).toEqual(expect.arrayContaining(['Ostettu', 'Yhteensä · 1.489,90 €']));
  });

  test('every Photo column counts, in order', async () => {
    const plan = await preview(['Item,Photo 1,Photo 2', 'Cuff,b.jpg,a.jpg', 'Pin,,c.jpg']);
    expect(valuesOf(plan, 'sheetPhotoName')).toEqual(['b.jpg; a.jpg', 'c.jpg']);
  });
});

describe('a value that may mean that a piece has left, or was a gift', () => {
  test('makes no place, and no piece leaves until it is confirmed', async () => {
    const lines = ['Item,Value,Box', 'A,400,Tin', 'B,70,sold', 'C,30,LOST', 'D,20,Given to Bea'];
    const plan = await preview(lines);
    expect([statusesOf(plan), plan.labels.map(({ name }) => name)]).toEqual([
      'owned owned owned owned',
      ['Tin'],
    ]);
    const answered = await confirmed(lines);
    expect([statusesOf(answered), appraisedIn(answered)]).toEqual(['owned sold lost given', 400]);
    expect(answered.pieces[3].givenTo).toBe('Bea');
  });

  test('makes no store, unless the user says that it is one', async () => {
    const lines = ['Item,Shop', 'A,Inherited from Nonna', 'B,Present from Dad', 'C,Lost & Found'];
    expect(valuesOf(await preview(lines), 'purchaseStore')).toEqual(Array(3).fill(undefined));
    expect((await confirmed(lines, { 'Lost & Found': 'asWritten' })).pieces).toMatchObject([
      { giftKind: 'inherited', giftFrom: 'Nonna' },
      { giftKind: 'gift', giftFrom: 'Dad' },
      { status: 'owned', purchaseStore: 'Lost & Found' },
    ]);
  });

  test.each([
    ['Status', 'Sold to Bea', { status: 'sold', soldTo: 'Bea' }],
    ['Status', 'SOLD - Etsy', { status: 'sold', soldTo: 'Etsy' }],
    ['Status', 'Gave to Jo in 2004', { status: 'given', givenTo: 'Jo', givenDate: '2004' }],
    ['Status', 'Lost one', { status: 'lost' }],
    ['Status', 'Melted down 2011', { status: 'remade', remadeDate: '2011' }],
    ['Sold?', 'Yes - $180 (2022)', { status: 'sold', soldAmount: 18000, soldDate: '2022' }],
    ['Sold?', 'Sold 5/14/2022', { status: 'sold', soldDate: '2022-05-14' }],
    ['Sold', '○', { status: 'sold' }],
    ['Gift?', 'Yes - from Dad', { giftKind: 'gift', giftFrom: 'Dad' }],
    ['Price', 'Gift', { giftKind: 'gift' }],
    ['Jeweller', 'From Appa', { giftKind: 'gift', giftFrom: 'Appa' }],
    [
      'Notes',
      'Sold on Depop Feb 2023 $25',
      { soldTo: 'Depop', soldDate: '2023-02', soldAmount: 2500 },
    ],
  ])('%s of "%s" proposes %j, and is kept in Notes', async (heading, cell, fields) => {
    const lines = [`Item,${heading}`, `Cuff,${cell}`];
    const plan = await preview(lines);
    expect([askedIn(plan), statusesOf(plan), plan.pieces.some(isGift)]).toEqual([
      [cell],
      'owned',
      false,
    ]);
    const { pieces } = await confirmed(lines);
    expect(pieces).toMatchObject([{ ...fields, notes: expect.stringContaining(cell) }]);
  });

  test('an amount or a name among yes and no is a detail', async () => {
    const plan = await confirmed([
      'Item,Gift?,Sold?',
      'A,No,$45',
      'B,Nonna,Not yet',
      'C,Yes,Yes',
      'D,,×',
    ]);
    expect(plan.pieces).toMatchObject([
      { status: 'sold', soldAmount: 4500 },
      { status: 'owned', giftFrom: 'Nonna' },
      { status: 'sold', giftKind: 'gift' },
      { status: 'owned' },
    ]);
  });

  test('values with one proposal are one question', async () => {
    const plan = await preview(['Item,Status', 'A,Sold to Bea', 'B,Sold to Cy', 'C,Away']);
    expect(askedIn(plan)).toEqual(['Sold to Bea|Sold to Cy', 'Away']);
  });

  test('under a heading that goes two ways, it also settles the columns beside it', async () => {
    const plan = await confirmed([
      'Item,Price,Bought/Gift,From,Date,Sold/Given,To,When',
      'A,90,Bought,Fair,4/15/2016,Sold,Bea,8/23/2020',
      'B,,Gift,Dad,12/24/2003,Given,Jo,6/21/2019',
    ]);
    expect(plan.pieces).toMatchObject([
      { purchaseStore: 'Fair', purchaseDate: '2016-04-15', soldTo: 'Bea', soldDate: '2020-08-23' },
      { giftFrom: 'Dad', giftDate: '2003-12-24', givenTo: 'Jo', givenDate: '2019-06-21' },
    ]);
  });

  test('a yes under an unknown heading is asked about', async () => {
    const lines = ['Item,Price,Out', 'A,5,x', 'B,6,'];
    expect(statusesOf(await preview(lines, { say: { x: 'sold' } }))).toBe('sold owned');
  });

  test('and so is a no', async () => {
    const lines = ['Item,Price,In my possession', 'A,5,Yes', 'B,6,No'];
    expect(statusesOf(await preview(lines, { say: { No: 'lost' } }))).toBe('owned lost');
  });

  test('any column of few values can be given meanings unasked', async () => {
    const lines = ['Item,Price,Colour code', 'A,5,red', 'B,6,green'];
    const { questions, columns } = await preview(lines);
    const answers = { [columns[2].values[0].id]: 'sold' };
    expect([questions, statusesOf(await preview(lines, { answers }))]).toEqual([[], 'sold owned']);
  });
});

describe('a row that may be no piece', () => {
  test('the rows below a total are asked about as one', async () => {
    const lines = [
      'Item,Value',
      'Rope chain,700',
      'Band,200',
      'Total listed,900',
      'Excess,100',
      'Limit,1200',
    ];
    const plan = await preview(lines);
    expect([appraisedIn(plan), askedIn(plan)]).toEqual([
      900,
      ['Total listed · 900', 'Excess · 100|Limit · 1200'],
    ]);
    expect((await preview(lines, { say: { belowTotal: 'piece' } })).pieces).toHaveLength(4);
  });

  test('a last price that is the sum of the others is asked about, unless it is plainly a jewel’s', async () => {
    const top = ['Item,Price', 'A,100', 'B,200', 'C,300'];
    const plan = await preview([...top, 'Jade bangle,600']);
    expect([paidIn(plan), askedIn(plan)]).toEqual([1200, []]);
    expect(paidIn(await preview([...top, 'Omega,600']))).toBe(600);
    expect(paidIn(await preview([...top, 'Omega,600'], { say: { total: 'piece' } }))).toBe(1200);
  });

  test('headings are offered as categories, and a lone name is asked about', async () => {
    const lines = [
      'Item,Metal,Price',
      'RINGS,,',
      'Signet,9ct,200',
      'TIARAS,,',
      'Meander,Silver,40',
    ].concat(['Corals,,', 'Halo,Gold,10', 'Gifts from Cy,,', 'Heart,Silver,5']);
    const plan = await confirmed(lines, { TIARAS: 'category' });
    const nameOf = id =>
      (app.select(selectLabels).category.byId.get(id) ?? plan.labels.find(one => one.id === id))
        ?.name;
    expect(askedIn(plan)).toEqual(['RINGS', 'TIARAS', 'Corals', 'Gifts from Cy']);
    expect(
      plan.pieces.map(piece => [piece.name, nameOf(piece.categoryId), piece.giftFrom])
    ).toEqual([
      ['Signet', 'Rings', undefined],
      ['Meander', 'Tiaras', undefined],
      ['Corals', 'Tiaras', undefined],
      ['Halo', 'Tiaras', undefined],
      ['Heart', undefined, 'Cy'],
    ]);
  });

  test('a heading may stand outside the column of names', async () => {
    const lines = ['Ref,Item,Price', 'a,Halo,5', 'SOLD,,', 'b,Heart,6'];
    expect([await preview(lines), await confirmed(lines)].map(statusesOf)).toEqual([
      'owned owned',
      'owned sold',
    ]);
  });

  test('a dealer’s ledger has its sales once two columns are named', async () => {
    const plan = await confirmed(
      [
        'Item,Date In,Cost,Asking,Date Out,Sale $,Fees',
        'Bar pin,1/17/24,5.00,40,2/20/24,35.00,4.00',
        'Dress clip,1/21/24,9.00,NFS,,,',
        'YTD,,14.00,,,35.00,4.00',
      ],
      { 'Date Out': 'soldDate', 'Sale $': 'soldAmount' }
    );
    expect(plan.pieces).toMatchObject([
      { status: 'sold', soldAmount: 3500, soldFees: 400, soldDate: '2024-02-20' },
      { status: 'owned' },
    ]);
  });
});

describe('numbers', () => {
  test('one amount in another currency does not change how the rest are read', async () => {
    const plan = await preview(['Name,Price', 'A,"$1,350"', 'B,"€79,90"', 'C,$55', 'D,$2.5k']);
    expect([paidIn(plan), plan.pieces[1].purchasePriceForeign]).toEqual([
      3905,
      { currency: 'EUR', amount: 7990 },
    ]);
  });

  test('a sign that several currencies share is asked about', async () => {
    const lines = ['Name,Price', 'A,$5', 'B,$6', 'C,800 kr'];
    const plan = await preview(lines, { say: { kr: 'DKK' } });
    expect(plan.pieces[2].purchasePriceForeign).toEqual({ currency: 'DKK', amount: 80000 });
  });

  test('an exported weight survives a spreadsheet that writes decimals with a comma', async () => {
    const saved = (...weights) => [
      'Name;Weight (g);Currency;ID',
      ...weights.map((one, at) => `A;${one};USD;0000000${at}-0000-4000-8000-000000000000`),
    ];
    expect(valuesOf(await preview(saved('3.125', '4,2')), 'weightGrams')).toEqual([3.125, 4.2]);
    const answered = await preview(saved('3125', '12'), { say: { lostMark: 'thousandths' } });
    expect([askedIn(answered), valuesOf(answered, 'weightGrams')]).toEqual([['3125'], [3.125, 12]]);
  });
});
