import { startSheetApp } from '../../../../test/support/spreadsheets';

let app;
beforeAll(async () => {
  app = await startSheetApp();
});
afterAll(() => app.close());

const linesOf = lines => lines.join('\n');
const withoutIds = value =>
  JSON.parse(JSON.stringify(value, (key, inner) => (key === 'id' ? undefined : inner)));

/** Each piece's fields, without those that every piece has. An owned one shows no status. */
const fieldsOf = plan =>
  withoutIds(plan.pieces).map(({ type, createdAt, name, status, ...fields }) =>
    status === 'owned' ? fields : { status, ...fields }
  );
const read = async (...lines) => fieldsOf(await app.preview(linesOf(lines)));
const answering = async (lines, answer) => {
  const [{ kind }] = (await app.preview(linesOf(lines))).questions;
  return fieldsOf(await app.preview(linesOf(lines), { say: { [kind]: answer } }));
};
const readIn = async (locale, ...lines) => {
  const abroad = await startSheetApp(locale);
  const plan = await abroad.preview(linesOf(lines));
  await abroad.close();
  return plan;
};

describe('the cells must agree with the heading', () => {
  test('a year is no value', async () => {
    expect(await read('Item,Appraised,Value', 'Cuff,2018,650')).toEqual([
      { appraisals: [{ appraisedValue: 65000, appraisalDate: '2018' }] },
    ]);
  });

  test('an amount is no year', async () => {
    expect(await read('Item,Bought', 'Cuff,1250', 'Pin,1980')).toEqual([
      { purchasePrice: 125000 },
      { purchasePrice: 198000 },
    ]);
  });

  test('where both fit she is asked, and no total changes meanwhile', async () => {
    const lines = ['Item,Bought', 'Cuff,2000'];
    expect(await read(...lines)).toEqual([{ notes: 'Bought: 2000' }]);
    expect(await answering(lines, 'purchasePrice')).toEqual([{ purchasePrice: 200000 }]);
    expect(await answering(lines, 'purchaseDate')).toEqual([{ purchaseDate: '2000' }]);
  });

  test('yes and no fill no field', async () => {
    expect(await read('Item,Box,Certificate,Purchased,Paid,Price', 'Cuff,Yes,No,Y,Yes,95')).toEqual(
      [{ purchasePrice: 9500, notes: 'Box: Yes\nCertificate: No\nPurchased: Y\nPaid: Yes' }]
    );
  });

  test('but N is a ring size, and 2 a quantity', async () => {
    expect(await read('Item,Size,Amount', 'Ring,N,2')).toEqual([{ size: 'N', notes: 'Amount: 2' }]);
  });

  test('the later of two years’ values is taken, and plain thousands need no question', async () => {
    const plan = await app.preview('Item,Value 2019,Value 2024\nCuff,"1,000","1,500"');
    expect(fieldsOf(plan)).toEqual([
      { appraisals: [{ appraisedValue: 150000 }], notes: 'Value 2019: 1,000' },
    ]);
    expect(plan.questions).toEqual([]);
  });

  test('headings may be put as she would say them', async () => {
    expect(
      await read(
        "Item,Where I got it,What I paid,What it's worth,Who gets it",
        'Cuff,Fair,20,50,Ann'
      )
    ).toEqual([
      {
        purchaseStore: 'Fair',
        purchasePrice: 2000,
        appraisals: [{ appraisedValue: 5000 }],
        meantFor: 'Ann',
      },
    ]);
  });

  test('a heading keeps its meaning beside a sign or a unit, and "Made" is no material', async () => {
    expect(
      await read('Item,Cost (US$),Weight (troy oz),Made,Made of', 'Coin,90,1,1950,Gold')
    ).toEqual([
      { purchasePrice: 9000, weightGrams: 31.103, material: 'Gold', notes: 'Made: 1950' },
    ]);
  });

  test('a stock number is a name only where there is no better one', async () => {
    const namesIn = async text => (await app.preview(text)).pieces.map(({ name }) => name);
    expect(await namesIn('Item,Description\nR-001,Opal ring')).toEqual(['Opal ring']);
    expect(await namesIn('Item,Price\nR-001,5')).toEqual(['R-001']);
  });

  test('the year of an antique may be its age', async () => {
    const lines = ['Item,Year,Price', 'Brooch,1860,120'];
    expect(await read(...lines)).toEqual([{ purchasePrice: 12000, notes: 'Year: 1860' }]);
    expect(await answering(lines, 'purchaseDate')).toMatchObject([{ purchaseDate: '1860' }]);
  });

  test('an earlier valuation is no problem', async () => {
    const plan = await app.preview('Item,Valuation 2015,Valuation 2022\nCuff,120,180');
    expect(plan.problems).toEqual([]);
  });

  test.each(['18ct diamond ring', '"Diamond, 9ct"', 'diamonds 0.10-0.15ct'])(
    '%s gives no stone a carat',
    async cell => {
      const [piece] = await read('Item,Stones', `Ring,${cell}`);
      expect(piece).toEqual({ notes: `Stones: ${cell.replace(/"/g, '')}` });
    }
  );

  test('a column that does not fit is one problem', async () => {
    const plan = await app.preview('Item,Value\nCuff,sentimental\nPin,priceless');
    expect(plan.problems).toMatchObject([{ row: 2, problem: 'otherColumn' }]);
    expect(plan.pieces[1].notes).toBe('Value: priceless');
  });

  test('the carat of gold is not that of its stone', async () => {
    const top = 'Item,Metal,Carat,Stone';
    expect(await read(top, 'Ring,Gold,18ct,Diamond', 'Band,Rose gold,9,')).toEqual([
      { material: '18ct gold', gemstones: [{ type: 'Diamond', count: 1 }] },
      { material: '9k rose gold' },
    ]);
    const mixed = await read(top, 'Ring,Gold,18ct,Diamond', 'Stud,Gold,0.5,Ruby');
    expect(mixed).toMatchObject([{ notes: 'Carat: 18ct' }, { gemstones: [{ carat: 0.5 }] }]);
  });

  test.each([
    'Name,Purchase From,Purchased Price,Purchased Time,Sold To,Sold Price,Sold Time',
    'HB.name,HB.purchase_from,HB.purchase_price,HB.purchase_time,HB.sold_to,HB.sold_price,HB.sold_time',
  ])('HomeBox’s %s', async headings => {
    expect(await read(headings, 'Cuff,Fair,42.50,10/13/2021,,0,0001-01-01')).toEqual([
      { purchaseStore: 'Fair', purchasePrice: 4250, purchaseDate: '2021-10-13' },
    ]);
  });
});

describe('no guess takes a piece out of the collection', () => {
  test.each(['1/0/1900', '00/01/1900', '0000-00-00', '12/30/1899', '0', 'dd/mm/yyyy', 'not sold'])(
    'a sold date of %s is empty',
    async cell => {
      const plan = await app.preview(`Item,Sold date\nCuff,${cell}`);
      expect([fieldsOf(plan), plan.problems]).toEqual([[{}], []]);
    }
  );

  test('a recipient may be an heir', async () => {
    const lines = ['Item,Recipient', 'Cuff,Niece'];
    expect(await read(...lines)).toEqual([{ notes: 'Recipient: Niece' }]);
    expect(await answering(lines, 'meantFor')).toEqual([{ meantFor: 'Niece' }]);
    expect(await answering(lines, 'givenTo')).toEqual([{ status: 'given', givenTo: 'Niece' }]);
    expect(await read('Item,Given to', 'Cuff,Niece (in my will)', 'Pin,Will')).toEqual([
      { notes: 'Given to: Niece (in my will)' },
      { status: 'given', givenTo: 'Will' },
    ]);
  });

  test('a doubt is no sale and no gift', async () => {
    const plan = await app.preview('Item,Given to,Sold to\nA,TBD,\nB,Sara?,\nC,,pending');
    expect(plan.pieces.map(({ status }) => status).join()).toBe('owned,owned,owned');
  });

  test.each([
    ['Given to', 'Me by Dad'],
    ['Given to', 'Mom by her aunt'],
    ['Given to', 'Jeweler for repair'],
    ['Given to', 'Sara to borrow'],
    ['Gift from', 'I bought it'],
    ['Status', 'Lost?'],
  ])('%s of "%s" only goes to Notes', async (heading, cell) => {
    expect(await read(`Item,${heading}`, `Cuff,${cell}`)).toEqual([
      { notes: `${heading}: ${cell}` },
    ]);
  });

  test('a status with a year is asked about, and then keeps its year', async () => {
    const lines = ['Item,Status', 'Cuff,Sold 2019'];
    expect(await read(...lines)).toEqual([{ notes: 'Status: Sold 2019' }]);
    expect(await answering(lines, 'sold')).toMatchObject([{ status: 'sold', soldDate: '2019' }]);
  });

  test('a title such as "Sold items" is asked about, and a row’s own cell outranks it', async () => {
    const text = 'Item,Size,Status\nA,5,\nSold items,,\nB,6,\nC,7,Owned\nRings,,\nD,8,';
    const plan = await app.preview(text);
    expect(plan.pieces.map(({ status }) => status).join()).toBe('owned,owned,owned,owned');
    expect(plan.pieces[1].notes).toBe('Listed under: Sold items');
    const answered = await app.preview(text, { say: { 'Sold items': 'sold' } });
    expect(answered.pieces.map(({ status }) => status).join()).toBe('owned,sold,owned,owned');
    expect((await app.preview('SOLD\nItem,Sold for\nA,40')).questions).toEqual([]);
  });

  test('a buyer may be whoever bought it for her', async () => {
    expect(await read('Item,Buyer,Sold on', 'Cuff,Tom,', 'Pin,Ann,2020-02-03')).toEqual([
      { notes: 'Buyer: Tom' },
      { status: 'sold', soldTo: 'Ann', soldDate: '2020-02-03' },
    ]);
  });

  test.each([undefined, { 'Selling price': 'soldAmount' }])(
    '"No" outranks a selling price',
    async targets => {
      const plan = await app.preview('Item,Sold?,Selling price\nCuff,No,$90\nPin,Yes,$40', {
        targets,
      });
      expect(fieldsOf(plan)).toEqual([
        { notes: 'Selling price: $90' },
        { status: 'sold', soldAmount: 4000 },
      ]);
    }
  );

  test('nobody is called No or self, but someone is called Nan', async () => {
    expect(
      await read('Item,Gift from,Sold to', 'A,No,not sold', 'B,self,No', 'C,Nan,NaN', 'D,,eBay')
    ).toEqual([
      {},
      { notes: 'Gift from: self' },
      { giftFrom: 'Nan' },
      { status: 'sold', soldTo: 'eBay' },
    ]);
  });

  test('a status that is not understood, or is contradicted, leaves it owned', async () => {
    const plan = await app.preview(
      'Item,Status,Sold?,Sold for\nA,For sale,,40\nB,Pending,,40\nC,Owned,Yes,\nD,Sold,No,\nE,Sold,,'
    );
    expect(plan.pieces.map(({ status }) => status).join()).toBe('owned,owned,owned,owned,sold');
    expect([...new Set(plan.problems.map(({ row }) => row))]).toEqual([2, 3, 4, 5]);
  });

  test.each([
    ['Status', 'Gifted', 'gift', 'given'],
    ['Gifted?', 'Yes', 'isGift', 'isGiven'],
  ])('%s of %s may be to her or by her', async (heading, cell, toHer, byHer) => {
    const lines = [`Item,${heading}`, `Cuff,${cell}`];
    expect(await read(...lines)).toEqual([{ notes: `${heading}: ${cell}` }]);
    expect(await answering(lines, toHer)).toMatchObject([{ giftKind: 'gift' }]);
    expect(await answering(lines, byHer)).toMatchObject([{ status: 'given' }]);
  });
});

describe('gifts', () => {
  test('yes and no say which are gifts, sold and given away', async () => {
    expect(
      await read(
        'Item,Cost,Gift?,From,Sold?,Given away (Y/N)',
        ...['A,20,No,Fair,No,N', 'B,,No,,Yes,N', 'C,,Yes,Aunt,No,Y', 'D,,Yes,,No,N']
      )
    ).toEqual([
      { purchasePrice: 2000, purchaseStore: 'Fair' },
      { status: 'sold' },
      { status: 'given', giftKind: 'gift', giftFrom: 'Aunt' },
      { giftKind: 'gift' },
    ]);
  });

  test('"Date given" is when she got a gift, or when she gave a piece away', async () => {
    const top = 'Item,Gift,From,Given to,Date given';
    expect(await read(top, 'A,Yes,Aunt,,12/25/2015', 'B,No,,Niece,6/14/1998')).toEqual([
      { giftKind: 'gift', giftFrom: 'Aunt', giftDate: '2015-12-25' },
      { status: 'given', givenTo: 'Niece', givenDate: '1998-06-14' },
    ]);
  });

  test('"Inherited from" says so', async () => {
    expect(await read('Item,Inherited from', 'Cuff,Oma')).toEqual([
      { giftKind: 'inherited', giftFrom: 'Oma' },
    ]);
  });
});

describe('rows that are no pieces', () => {
  const kindsOf = async (...lines) =>
    (await app.preview(linesOf(lines))).rows.map(({ kind }) => kind).join(' ');

  test('sections and their totals', async () => {
    expect(
      await kindsOf(
        ...['Item,Price', 'Rings,', 'Signet,70', 'Band,30', 'Rings total,100', ''],
        ...['Earrings,', 'Studs,15', 'Hoops,25', 'Subtotal,40', 'Grand total,140']
      )
    ).toBe('section new new total section new new total total');
    expect(await kindsOf('Item,Price', 'Signet,70', 'Band,30', 'All rings,100')).toBe(
      'new new total'
    );
  });

  test('sums under any name, other figures and footnotes', async () => {
    expect(
      await kindsOf(
        ...[
          'Item,Price',
          'Signet,70',
          'Band,20',
          'Pin,10',
          'Summe,100',
          '',
          'Average,50',
          'Sales tax,8',
        ],
        ...['Total insured value,900', 'Last updated 5/1/2024,']
      )
    ).toBe('new new new total total section total section');
  });

  test('wishes', async () => {
    expect(await kindsOf('Item,Price', 'Band,30', '', 'Wish list', 'Item,Cost', 'Tiara,900')).toBe(
      'new title wish'
    );
    expect(await kindsOf('Item,Status', 'Band,Owned', 'Tiara,Wishlist')).toBe('new wish');
  });

  test('tables side by side are each read', async () => {
    const plan = await app.preview('Item,Price,,Item,Price\nBand,30,,Rope,200\nPin,5,,,');
    expect(
      plan.pieces.map(({ name, purchasePrice, notes }) => [name, purchasePrice, notes])
    ).toEqual([
      ['Band', 3000, undefined],
      ['Rope', 20000, undefined],
      ['Pin', 500, undefined],
    ]);
    expect(new Set(plan.rows.map(({ id }) => id)).size).toBe(3);
  });

  test('pieces that only look like them', async () => {
    expect(
      await kindsOf(
        ...['Item,Price', 'Signet,70', 'Band,30', 'Pearl ring,100', 'Pearl earrings,'],
        ...['Total eclipse pin,5', 'Studs 1ct total,300', 'Gold ring,']
      )
    ).toBe('new new new new new new new');
    expect(await kindsOf('Item,Price', 'Pearls,', 'Band,30', 'Studs,', 'Pin,5')).toBe(
      'new new new new'
    );
  });

  test('she can take one after all, and leave out any other', async () => {
    const ticks = { 2: true, 3: false };
    const plan = await app.preview('Item,Price,Box\nRings,,\nBand,lots,Tin\nPin,5,', { ticks });
    expect(plan.pieces.map(({ name }) => name)).toEqual(['Rings', 'Pin']);
    expect([plan.labels, plan.problems]).toEqual([[], []]);
  });

  test('a second table has its own headings', async () => {
    expect(
      await read('Name,Size,Price', 'Band,6,95', '', 'Chains', 'Item,Cost,Length', 'Rope,210,45 cm')
    ).toEqual([
      { size: '6', purchasePrice: 9500 },
      { purchasePrice: 21000, lengthValue: 45, lengthUnit: 'cm' },
    ]);
  });

  test.each([
    [',Appraisal,,Purchase,', 'Item,Date,Value,Date,Price'],
    ['Item,Appraisal,,Purchase,', ',Date,Value,Date,Price'],
    ['Item,Appraisal,Appraisal,Purchase,Purchase', ',Date,Value,Date,Price'],
  ])('headings may take two rows: %s', async (upper, lower) => {
    const plan = await app.preview(linesOf([upper, lower, 'Band,5/20/2024,300,3/14/2019,95']));
    expect(plan.rows).toHaveLength(1);
    expect(fieldsOf(plan)).toEqual([
      {
        purchaseDate: '2019-03-14',
        purchasePrice: 9500,
        appraisals: [{ appraisedValue: 30000, appraisalDate: '2024-05-20' }],
      },
    ]);
  });

  test('of two columns headed Date, neither is guessed', async () => {
    const plan = await app.preview('Item,Date,Value,Date,Price\nBand,2024-05-20,300,2019-03-14,95');
    expect([plan.pieces[0].purchaseDate, plan.questions.length]).toEqual([undefined, 2]);
  });
});

describe('values as people and programs write them', () => {
  test('an amount in another currency stays in it', async () => {
    expect(await read('Name,Price', 'A,$10.00', 'B,$70.00 CAD', 'C,$ -', 'D,$5')).toEqual([
      { purchasePrice: 1000 },
      { purchasePriceForeign: { currency: 'CAD', amount: 7000 } },
      {},
      { purchasePrice: 500 },
    ]);
  });

  test.each([
    ['ZAR', '"R 2 350,00"', 235000],
    ['INR', '"Rs. 1,45,000/-"', 14500000],
  ])('%s is written %s', async (currency, cell, purchasePrice) => {
    const plan = await readIn({ currency }, 'Name,Price', `Cuff,${cell}`);
    expect([plan.currency, fieldsOf(plan)]).toEqual([currency, [{ purchasePrice }]]);
  });

  test('a currency counts wherever the sheet names it, and an unknown one is not hers', async () => {
    expect((await app.preview('All prices in euros\nName,Price\nA,10')).currency).toBe('EUR');
    expect((await app.preview('Name,Cost (C$),Value (US$)\nA,10,13')).currency).toBe('USD');
    expect(await read('Name,Price (GBP),Price (USD)', 'A,10,13')).toEqual([
      { purchasePrice: 1300, notes: 'Price (GBP): 10' },
    ]);
    expect(await read('Name,Price,Currency', 'A,10,USD', 'B,200,pesos')).toEqual([
      { purchasePrice: 1000 },
      { notes: 'Price: 200\nCurrency: pesos' },
    ]);
  });

  test('a full stop makes no new category', async () => {
    expect(await read('Name,Type', 'A,Ring.')).toEqual([{ categoryId: 'built-in-rings' }]);
  });

  test('a ditto repeats the cell above', async () => {
    const pieces = await read('Name,Store', 'A,Fair', 'B,""""', 'C,Ditto');
    expect(pieces.map(piece => piece.purchaseStore)).toEqual(['Fair', 'Fair', 'Fair']);
  });

  test('Excel’s months', async () => {
    const pieces = await read('Name,Purchase date', 'A,Apr-22', 'B,Nov-97', 'C,21-Mar');
    expect(pieces.map(piece => piece.purchaseDate)).toEqual(['2022-04', '1997-11', undefined]);
  });

  test('where years come first, the only order that fits is taken', async () => {
    const plan = await readIn(
      { dateOrder: 'YMD' },
      'Name,Purchase date',
      'A,04/15/22',
      'B,11/28/18'
    );
    expect(fieldsOf(plan)).toEqual([
      { purchaseDate: '2022-04-15' },
      { purchaseDate: '2018-11-28' },
    ]);
    expect(plan.questions).toEqual([]);
  });

  test('a serial number that a spreadsheet has shortened is a problem', async () => {
    const plan = await app.preview('Name,Serial\nA,9.87654E+11\nB,12E45');
    expect(plan.problems).toMatchObject([{ row: 2, problem: 'shortened' }]);
    expect(plan.pieces.map(piece => piece.serialNumber)).toEqual([undefined, '12E45']);
  });

  test('entities become their letters, with or without tags', async () => {
    expect(
      await read('Name,Maker,Details', 'A,Ash &amp; Co,"<p>Pav&eacute;, &frac14; ct</p>"')
    ).toEqual([{ designer: 'Ash & Co', details: 'Pavé, ¼ ct' }]);
  });

  test('"No" stones are none, and a Photo cell is kept for matching', async () => {
    const pieces = await read('Name,Stones,Photo', 'A,No,IMG_1.jpg', 'B,Ruby,');
    expect(pieces[0]).toEqual({ sheetPhotoName: 'IMG_1.jpg' });
  });
});

test('a sheet whose headings run down its side reads as one that has them on top', async () => {
  const plan = await app.preview(linesOf(['Name,Cuff,Pin', 'Price,120,45', 'Material,Silver,']));
  expect(plan.pieces.map(piece => [piece.name, piece.purchasePrice, piece.material])).toEqual([
    ['Cuff', 12000, 'Silver'],
    ['Pin', 4500, undefined],
  ]);
});

test('a template’s example row is left out and listed', async () => {
  const rows = ['Example: gold ring,500', 'e.g. Pearls,90', 'Sample sale cuff,20'];
  const plan = await app.preview(linesOf(['Name,Price', ...rows]));
  expect(plan.pieces.map(piece => piece.name)).toEqual(['Sample sale cuff']);
  expect(plan.placesOf('section')).toHaveLength(2);
});
