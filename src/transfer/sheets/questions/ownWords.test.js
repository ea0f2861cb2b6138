import { startSheetApp } from '../../../../test/support/spreadsheets';
import { appraisedValueOf } from '../../../records';
import { aboutYear } from '../../../utilities';

let app;
beforeEach(async () => {
  app = await startSheetApp();
});
afterEach(() => app.close());

const preview = (lines, choices) => app.preview(lines.join('\n'), choices);
const valuesOf = (plan, key) => plan.pieces.map(piece => piece[key]);
const statusesOf = plan => valuesOf(plan, 'status').join(' ');
const openIn = plan => plan.questions.filter(({ isSettled }) => !isSettled);
const kindsIn = plan => openIn(plan).map(({ kind }) => kind);

describe('a figure among words', () => {
  const LINES = [
    'Item,Price,Bought on,Value',
    'Beads,about $45,Xmas 2015,$200-300',
    'Band,~18,2019-03-14,$400-500',
    'Cuff,$100,2020-01-20,$150-200',
    'Total,about $163,,',
  ];

  test('is asked about, and changes no total meanwhile', async () => {
    const plan = await preview(LINES);
    expect(plan.questions.map(({ cells }) => cells)).toEqual([
      ['about $45', '~18'],
      ['Xmas 2015'],
      ['$200-300', '$400-500', '$150-200'],
    ]);
    expect(valuesOf(plan, 'purchasePrice')).toEqual([undefined, undefined, 10000]);
  });

  test('fills its field once chosen, and its words stay in Notes', async () => {
    const plan = await preview(LINES, { takesProposals: true, say: { Value: 'second' } });
    expect(valuesOf(plan, 'purchasePrice')).toEqual([4500, 1800, 10000]);
    expect(plan.pieces.map(appraisedValueOf)).toEqual([30000, 50000, 20000]);
    expect(plan.problems).toEqual([]);
    expect(plan.pieces[0]).toMatchObject({
      purchaseDate: '2015',
      notes: 'Price: about $45\nBought on: Xmas 2015\nValue: $200-300',
    });
  });

  test.each([
    ['28k', 2800000, 'first'],
    ['2,5k', 250000, 'first'],
    ['approx - $300', 30000, 'first'],
    ['18k', 1800000, undefined],
    ['450ish', 45000, undefined],
  ])('such as "%s" is asked about among amounts', async (cell, price, proposal) => {
    const plan = await preview(['Item,Price', 'Band,$90', `Cuff,"${cell}"`], {
      say: { Price: 'first' },
    });
    expect(plan.questions).toMatchObject([{ kind: 'amountInWords', proposal }]);
    expect(valuesOf(plan, 'purchasePrice')).toEqual([9000, price]);
  });

  test('makes a column of thousands a question, but not one of karats or remarks', async () => {
    const plan = await preview([
      'Item,Price,Maker,Mkt,Stamp,Occasion worn',
      'Band,90,Ola,28k,18k,Party (40th)',
      'Cuff,40,Ola,1.5k,14k,Get-together 2021',
    ]);
    expect(plan.questions.map(({ heading }) => heading)).toEqual(['Mkt']);
  });

  test('may be what a sold piece went for', async () => {
    const lines = [
      'Item,Status,Notes',
      'Watch,Sold,"Auction, June 2021, got $2,750"',
      'Chain,Sold,"cost $100, went for $260"',
      'Band,Owned,Resized for $40',
    ];
    const none = [undefined, undefined, undefined];
    expect(valuesOf(await preview(lines), 'soldAmount')).toEqual(none);
    const plan = await preview(lines, { say: { Watch: 'first', Chain: 'second' } });
    expect(valuesOf(plan, 'soldAmount')).toEqual([275000, 26000, undefined]);
  });

  test('is read with any sign from a confirmed sale, unless it has a rival', async () => {
    const lines = ['Item,Kept in', 'Kada,"sold 2023 - USD 1,400"', 'Band,Sold $60 paid $90'];
    const plan = await preview(lines, { takesProposals: true });
    expect(valuesOf(plan, 'soldAmount')).toEqual([140000, undefined]);
    expect(kindsIn(plan)).toEqual(['value', 'sale']);
  });
});

describe('one question about several cells', () => {
  test('can be answered cell by cell', async () => {
    const lines = ['Item,Notes', 'Studs,Stolen in May', 'Hoops,Stolen in June and replaced'];
    const plan = await preview(lines, { oneByOne: true, say: { 'Stolen in May': 'lost' } });
    expect([statusesOf(plan), plan.questions.length]).toEqual(['lost owned', 1]);
  });

  const LINES = ['Item,Still have,Price', 'Band,No,10', 'Anklet,No,25', 'Cuff,Yes,40'];
  const BY_ROW = { oneByOne: true, say: { Band: 'sold', Anklet: 'lost' } };

  test('can be answered row by row, where one value stands for different things', async () => {
    expect(statusesOf(await preview(LINES, BY_ROW))).toBe('sold lost owned');
  });

  test('leaves out a row whose other cell has been answered', async () => {
    const lines = ['Item,Still have,Notes', 'Band,No,sold to Ann', 'Anklet,No,'];
    const { questions } = await preview(lines, { takesProposals: true });
    expect(questions.find(({ heading }) => heading === 'Still have').listParts).toBeUndefined();
  });

  test('is then asked again only about another row', async () => {
    await app.importSheet(LINES.join('\n'), BY_ROW);
    const edited = LINES.map(line => line.replace('10', '12'));
    const again = await preview(edited);
    expect(openIn(again)).toEqual([]);
    expect(again.updated.map(({ changes }) => changes.map(({ fact }) => fact))).toEqual([
      ['purchasePrice'],
    ]);
    expect(kindsIn(await preview([...edited, 'Pin,No,5']))).toEqual(['value']);
  });
});

describe('a sheet in another language', () => {
  const targets = { Koru: 'name', Hinta: 'purchasePrice' };

  test('has every remark offered in one question, and none leaves its field unasked', async () => {
    const lines = ['Koru;Hinta;Liike;Huom', 'Sormus;120;Tori;annettu Liisalle', 'Ketju;;lahja;'];
    const choices = { targets: { ...targets, Liike: 'purchaseStore' } };
    const plan = await preview(lines, choices);
    const parts = plan.questions.find(({ kind }) => kind === 'otherWords').listParts();
    expect(parts.map(({ cells }) => cells[0])).toEqual(['annettu Liisalle', 'lahja', 'Tori']);
    expect(valuesOf(plan, 'purchaseStore')).toEqual(['Tori', 'lahja']);

    const say = { 'annettu Liisalle': 'given', lahja: 'gift' };
    expect((await preview(lines, { ...choices, oneByOne: true, say })).pieces).toMatchObject([
      { status: 'given', purchaseStore: 'Tori' },
      { status: 'owned', giftKind: 'gift' },
    ]);
  });

  test('has its second table found, and its title asked about', async () => {
    const lines = [
      'Koru;Hinta;Arvo',
      'Sormus;120;300',
      ';;',
      'Myyty;;',
      'Koru;Hinta;Saatu',
      'Ketju;80;55',
    ];
    const say = { Arvo: 'appraisedValue', Saatu: 'soldAmount', Myyty: 'sold' };
    const plan = await preview(lines, { targets, say });
    expect(plan.pieces.map(appraisedValueOf)).toEqual([30000, undefined]);
    expect(plan.pieces[1]).toMatchObject({ status: 'sold', soldAmount: 5500 });
  });
});

test('a sheet that says "gift" in passing has its other remarks offered too', async () => {
  const lines = [
    'Item,Price,Where,Story',
    'Cross,gift,Desk,',
    'Jade,from Mrs. Chen,Desk,',
    'Chain,500,cash for gold $150,',
    'Band,75,,not seen since the move',
  ];
  const say = { 'cash for gold $150': 'sold', 'not seen since the move': 'lost' };
  expect(
    (await preview(lines, { takesProposals: true, oneByOne: true, say })).pieces
  ).toMatchObject([
    { giftKind: 'gift' },
    { giftKind: 'gift', giftFrom: 'Mrs. Chen' },
    { status: 'sold', soldAmount: 15000 },
    { status: 'lost' },
  ]);
});

test('a piece whose cells repeat their headings starts no table', async () => {
  const plan = await preview(['Item,Gift,Sold', 'Band,,', 'Cuff,Gift,Sold', 'Pin,,']);
  expect(statusesOf(plan)).toBe('owned sold owned');
});

test('row numbers with a heading among them are not proposed as the names', async () => {
  const plan = await preview(['N.;Oggetto', 'CASSAFORTE;', '1;Anello', '2;Spilla', '3;Fede']);
  expect(plan.questions[0]).toMatchObject({ kind: 'name', proposal: 'oggetto' });
});

test('a heading in any words can be a location, or say that its pieces have left', async () => {
  const lines = ['Item,Price', 'Bank vault,', 'Kada,90', 'Hoops,20', 'Not with us now,', 'Nath,35'];
  const plan = await preview(lines, {
    say: { 'Bank vault': 'location', 'Not with us now': 'given' },
  });
  expect(statusesOf(plan)).toBe('owned owned given');
  const [vault] = plan.labels;
  expect([vault.name, ...valuesOf(plan, 'locationId')]).toEqual([
    'Bank vault',
    vault.id,
    vault.id,
    undefined,
  ]);
});

test('a lone remark under a total is left out until the user says otherwise', async () => {
  const plan = await preview([
    'Item,Price',
    'Kada,90',
    'Nath,35',
    'Total,125',
    'The key is in the desk,',
  ]);
  expect([valuesOf(plan, 'name'), kindsIn(plan)]).toEqual([['Kada', 'Nath'], ['footer']]);
});

test('a bare "Date" right after the amount of a sale is asked about', async () => {
  const lines = ['Item,Paid,Sold for,Date', 'Cuff,90,120,2022-04-20'];
  expect(valuesOf(await preview(lines), 'purchaseDate')).toEqual([undefined]);
  const plan = await preview(lines, { say: { Date: 'soldDate' } });
  expect(valuesOf(plan, 'soldDate')).toEqual(['2022-04-20']);
});

test('"Where it came from" is not proposed as a location', async () => {
  const plan = await preview(['What it is,Where it came from', 'Band,High Street', 'Cuff,Fair']);
  expect(plan.questions.find(({ kind }) => kind === 'column').proposal).toBeUndefined();
});

describe('a heading', () => {
  test.each(['FALSE', '$0.00'])('is found beside a %s that fills its column', async filler => {
    const lines = ['Item,Price,Tax', 'Hoops,40,', 'WISHLIST 🛒,,', 'Love bangle,9000,'];
    const plan = await preview(lines.map((line, at) => (at > 0 ? line + filler : line)));
    expect([valuesOf(plan, 'name'), plan.placesOf('wish')]).toEqual([['Hoops'], [4]]);
  });

  test('is not assumed of a category’s name with a price of 0', async () => {
    const plan = await preview(['Item,Price', 'Earrings,0', 'Cuff,90']);
    expect(valuesOf(plan, 'name')).toEqual(['Earrings', 'Cuff']);
  });

  test.each([
    ['a row', ['One day,']],
    ['a table’s title', [',', 'One day,', 'Item,Cost']],
  ])('in any words can start a wish list, as %s', async (_, heading) => {
    const lines = ['Item,Price', 'Hoops,40', ...heading, 'Love bangle,9000'];
    const plan = await preview(lines, { say: { 'One day': 'wishes' } });
    expect(valuesOf(plan, 'name')).toEqual(['Hoops']);
    expect(plan.questions.map(({ value }) => value)).toEqual(['wishes']);
  });
});

test.each([
  ['after an empty row', ['Item,Value', 'Kada,900', 'Nath,350', ',', 'Gold rate,72']],
  [
    'under fuller rows',
    ['Item,Value,Metal,Box', 'Kada,900,Gold,Tin', 'Nath,350,Gold,Tin', 'Gold rate,72,,'],
  ],
])('a small amount at the end is asked about, %s', async (_, lines) => {
  expect(kindsIn(await preview(lines))).toEqual(['footer']);
  const plan = await preview(lines, { say: { 'Gold rate': 'leftOut' } });
  expect(valuesOf(plan, 'name')).toEqual(['Kada', 'Nath']);
});

describe('a column that the user has matched', () => {
  const LEDGER = [
    'Item,Price,Out,To,Sold for',
    'Pin,40,2021-06-18,Auction,69',
    'Locket,150,2022-07-16,Harriet,',
    'Clip,90,2023-01-20,Dealer,',
  ];
  const targets = { Out: 'soldDate', To: 'soldTo' };
  const ANSWERED = { targets, oneByOne: true, say: { Locket: 'given' } };

  test('is asked about in the rows where nothing else says how the piece left', async () => {
    const plan = await preview(LEDGER, ANSWERED);
    expect(plan.questions.filter(({ kind }) => kind === 'value')).toMatchObject([
      { cells: ['Locket · Harriet', 'Clip · Dealer'] },
    ]);
    expect([statusesOf(plan), plan.problems]).toEqual(['sold given sold', []]);
    expect(plan.pieces[1]).toMatchObject({ givenTo: 'Harriet', givenDate: '2022-07-16' });
  });

  test('is asked about beside a loose heading, which follows the answer', async () => {
    const plan = await preview(LEDGER, { ...ANSWERED, targets: { Out: 'soldDate' } });
    expect(plan.pieces[1]).toMatchObject({ status: 'given', givenTo: 'Harriet' });
  });

  test('is not asked about a second time', async () => {
    await app.importSheet(LEDGER.join('\n'), ANSWERED);
    const again = await preview(LEDGER);
    expect([openIn(again), again.placesOf('known')]).toEqual([[], [2, 3, 4]]);
  });

  test('may name others than givers', async () => {
    const plan = await preview(['Item,Kimden', 'Bangle,Annem', 'Hoops,kendim', 'Pin,Ninem'], {
      targets: { Kimden: 'giftFrom' },
      oneByOne: true,
      say: { kendim: 'toNotes', Ninem: 'inherited' },
    });
    expect(valuesOf(plan, 'giftFrom')).toEqual(['Annem', undefined, 'Ninem']);
    expect(valuesOf(plan, 'giftKind')).toEqual([undefined, undefined, 'inherited']);
    expect(plan.pieces[1].notes).toBe('Kimden: kendim');
  });
});

test('a sale that the Status column lacks is offered from another column, in any words', async () => {
  const lines = [
    'Item,Status,Where,Notes',
    'Band,Sold,,',
    'Chain,Owned,cash for gold $150,',
    'Cuff,,,Meg bought it off me',
    'Pin,Owned,Desk,Needs a clasp',
  ];
  const say = { 'Meg bought it off me': 'sold', 'cash for gold $150': 'sold' };
  const plan = await preview(lines);
  expect(plan.questions.map(({ cells }) => cells)).toEqual([Object.keys(say)]);
  expect(statusesOf(plan)).toBe('sold owned owned owned');
  const answered = await preview(lines, { oneByOne: true, say });
  expect(statusesOf(answered)).toBe('sold sold sold owned');
  expect(answered.pieces[1].soldAmount).toBe(15000);
});

test('the cells under a loose heading can be answered one by one', async () => {
  const plan = await preview(['Item,To', 'Pin,Auction', 'Locket,Harriet'], {
    oneByOne: true,
    say: { Auction: 'soldTo', Harriet: 'givenTo' },
  });
  expect(statusesOf(plan)).toBe('sold given');
});

describe('a heading below another', () => {
  test.each([
    ['given', 'sold given'],
    ['owned', 'sold owned'],
    ['category', 'sold sold'],
  ])('answered as %s leaves the pieces %s', async (answer, statuses) => {
    const lines = ['Sold in May', 'Item,Price', 'Band,90', 'THE REST', 'Cuff,40'];
    const plan = await preview(lines, { say: { 'Sold in May': 'sold', 'THE REST': answer } });
    expect(statusesOf(plan)).toBe(statuses);
  });

  test('ends the first where the columns’ headings repeat, and both are asked about', async () => {
    const lines = ['Let go', 'Item,Price', 'Band,90', '', 'Safe', 'Item,Price', 'Cuff,40'];
    const plan = await preview(lines, { say: { 'Let go': 'sold', Safe: 'location' } });
    expect(statusesOf(plan)).toBe('sold owned');
  });
});

describe('headings in unknown words', () => {
  const headingsOf = plan => plan.columns.map(({ heading }) => heading).join();

  test('may hold a year, and take the row above where it tells repeats apart', async () => {
    const plan = await preview([
      ';Zugang;;Wert;Abgang;',
      'Stück;Datum;Betrag;2024;Datum;Betrag',
      'Reif;01.02.2010;290;540;03.04.2025;600',
    ]);
    expect(headingsOf(plan)).toBe(
      'Stück,Zugang Datum,Zugang Betrag,Wert 2024,Abgang Datum,Abgang Betrag'
    );
  });

  test('are asked about where they could be a piece', async () => {
    const lines = ['Stück;2015;2024', 'Reif;290;540', 'Kette;120;180'];
    const targets = { 'Column A': 'name', 'Column C': 'appraisedValue' };
    const plan = await preview(lines, { targets, say: { headings: 'leftOut' } });
    expect(plan.pieces.map(appraisedValueOf)).toEqual([54000, 18000]);
  });

  test.each(['anel;;R$ 980', 'anel;2009;ganhei'])('are not found in %s', async first => {
    const plan = await preview([first, 'colar;2016;R$ 350'], { targets: { 'Column A': 'name' } });
    expect(valuesOf(plan, 'name')).toEqual(['anel', 'colar']);
  });
});

test.each([
  ['G', 6],
  ['R', 17],
])('the letter of column %s, which has no heading, is no unit or currency', async (letter, at) => {
  const lines = [`Item,Maker${','.repeat(at)}Notes`, `Band${','.repeat(at)}250,`];
  const plan = await preview(lines, { say: { [`Column ${letter}`]: 'purchasePrice' } });
  expect([plan.currency, ...valuesOf(plan, 'purchasePrice')]).toEqual(['USD', 25000]);
});

describe('what a question shows', () => {
  test('of many remarks is the longest', async () => {
    const notes = ['Dresser', 'Resized', 'Sold', 'Safe', 'Emma has these now'];
    const plan = await preview(['Item,Notes', ...notes.map(note => `Band,${note}`)]);
    const { cells } = plan.questions.find(({ kind }) => kind === 'otherWords');
    expect(cells).toEqual(['Emma has these now', 'Dresser', 'Resized']);
  });

  test('of a row is its name and its remarks', async () => {
    const [question] = openIn(
      await preview([
        'Item,Bought on,Still have,Fate',
        'Cuff,2016-06-01,No,op shop',
        'Band,2018-02-03,No,',
      ])
    );
    expect(question.listParts().map(({ rowText }) => rowText)).toEqual(['Cuff · op shop', 'Band']);
  });

  test('for a last row is no choice of heading', async () => {
    const plan = await preview(['Item,Price', 'Band,90', 'Cuff,40', 'The key is in the desk']);
    expect(plan.questions).toMatchObject([{ kind: 'footer', options: ['piece', 'leftOut'] }]);
  });
});

describe('"Gift" as a status', () => {
  const LINES = ['Item,Status', 'Band,Gift', 'Cuff,Gift'];

  test('is asked about, and is a gift to her meanwhile', async () => {
    const plan = await preview(LINES);
    expect(plan.questions).toMatchObject([{ options: ['gift', 'given'], value: 'gift' }]);
    expect(plan.pieces[0]).toMatchObject({ status: 'owned', giftKind: 'gift' });
  });

  test('can mean given away in one row', async () => {
    const plan = await preview(LINES, { oneByOne: true, say: { Cuff: 'given' } });
    expect([statusesOf(plan), ...valuesOf(plan, 'giftKind')]).toEqual([
      'owned given',
      'gift',
      undefined,
    ]);
  });

  test('needs no question beside a giver', async () => {
    expect(openIn(await preview(['Item,Status,Gift from', 'Band,Gift,Ola']))).toEqual([]);
  });

  test('changes nothing when it is imported again', async () => {
    await app.importSheet(LINES.join('\n'));
    const plan = await preview(LINES);
    expect([plan.placesOf('known'), openIn(plan)]).toEqual([[2, 3], []]);
  });
});

test.each([
  ['left in Notes', {}],
  ['matched to Status', { 'With me': 'status' }],
])('a no among yes and other words is asked about in a column %s', async (_, targets) => {
  const lines = ['Item,Price,With me', 'Band,10,Yes', 'Cuff,25,No', 'Chain,40,At the bank'];
  const plan = await preview(lines, { targets, say: { No: 'lost' } });
  expect(statusesOf(plan)).toBe('owned lost owned');
});

describe('a decade', () => {
  test.each([
    ['1980s', aboutYear('1985')],
    ["Late 1970's", aboutYear('1978')],
    ['early 2000s', aboutYear('2002')],
    ['1900s', undefined],
  ])('such as "%s" gives the date %s, and stays in Notes', async (cell, date) => {
    const { pieces } = await preview(['Item,Bought on', `Band,${cell}`, 'Cuff,2019-03-14']);
    expect([pieces[0].purchaseDate, pieces[0].notes]).toEqual([date, `Bought on: ${cell}`]);
  });

  test('under a bare "Date" is asked about, since it may be the age of its piece', async () => {
    const plan = await preview(['Item,Price,Date', 'Band,90,1950s']);
    expect([...kindsIn(plan), ...valuesOf(plan, 'purchaseDate')]).toEqual(['column', undefined]);
  });
});

describe('words that say that a piece left in another way than its row implies', () => {
  const HEADINGS = 'Item,Date sold,Sold for,Notes';

  test.each([
    ['gift,', 'gift', 'given'],
    ['stolen,', 'stolen', 'lost'],
    [',gave to Ann', 'gave to Ann', 'given'],
  ])('are asked about in "%s"', async (cells, cell, status) => {
    const lines = [HEADINGS, `Pin,2021-07-10,${cells}`, 'Band,2020-01-20,170,'];
    const { pieces } = await preview(lines, { say: { [cell]: status } });
    expect(pieces).toMatchObject([{ status }, { status: 'sold' }]);
  });

  test('need no question beside the amount of a sale', async () => {
    expect(openIn(await preview([HEADINGS, 'Studs,2021-07-10,40,One was lost']))).toEqual([]);
  });
});

test('a column that tells what became of each piece is not taken for amounts', async () => {
  const plan = await preview([
    'Item,Price,Outcome',
    'Band,90,Sold Aug 2022',
    'Cuff,40,Lost at sea',
    'Pin,10,Restrung 2023',
  ]);
  expect(kindsIn(plan)).toEqual(['value', 'value', 'value']);
});
