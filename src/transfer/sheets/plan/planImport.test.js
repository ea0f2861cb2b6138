import fc from 'fast-check';

import { startSheetApp } from '../../../../test/support/spreadsheets';
import { i18n } from '../../../localization';
import { isWellFormed, stampRecord } from '../../../records';
import { UserError } from '../../../utilities';

let app;
beforeAll(async () => {
  app = await startSheetApp();
});
afterAll(() => app.close());

/** Previews one column beside a column of names. */
const previewColumn = (heading, cells, answers) =>
  app.preview([`Name|${heading}`, ...cells.map(cell => `Ring|${cell}`)].join('\n'), answers);
const valuesOf = (plan, key) => plan.pieces.map(piece => piece[key]);
const targetsOf = plan => plan.columns.map(column => column.target).join(' ');
const guessesOf = plan => plan.questions;
const pieceOf = async content => (await app.preview(content)).pieces[0];

describe('matching columns', () => {
  test.each([
    [
      'Item,Brand,Type,Cost,Bought on,Purchased from,Given by,Value\na,b,c,1,2020,d,e,2',
      'name designer categoryId purchasePrice purchaseDate purchaseStore giftFrom appraisedValue',
    ],
    [
      'id,title,maker,object_name,medium,credit_line,accession_date\n3,a,b,c,d,e,1976-01-01',
      'toNotes name designer categoryId material giftFrom giftDate',
    ],
    [
      'Handle,Title,Body (HTML),Vendor,Variant Price,Variant Compare At Price\na,b,c,d,1,2',
      'toNotes name details designer purchasePrice toNotes',
    ],
    ['ITEM_NAME,PricePaid (USD),Date of purchase\na,1,2020', 'name purchasePrice purchaseDate'],
    ['Item,Description,Serial #\n1,Ring,X9', 'toNotes name serialNumber'],
    ['Name,Brand,Vendor\na,b,c', 'name designer purchaseStore'],
    ['Name,Price,Price\na,1,2', 'name purchasePrice toNotes'],
    ['Name,Sold\na,yes', 'name isSold'],
    ['Name,Sold\na,2020-01-02', 'name soldDate'],
    ['Name,Sold,Purchased\na,2019,120.00', 'name toNotes purchasePrice'],
    ['Name,Sold\na,$40', 'name soldAmount'],
    ['Name,Occasion,Sale price,Color\na,Evening,5,Gold', 'name toNotes toNotes toNotes'],
    ['Name,Given by,Date given,Occasion\na,b,2020,c', 'name giftFrom giftDate giftOccasion'],
  ])('%j', async (content, targets) => {
    expect(targetsOf(await app.preview(content))).toBe(targets);
  });

  test('a sheet without names waits for the owner to pick a column', async () => {
    const content = 'carat,cut,price\n0.23,Ideal,326';
    expect(await app.preview(content)).toMatchObject({
      tables: [{ hasNameColumn: false }],
      pieces: [],
    });
    const { pieces } = await app.preview(content, { targets: { carat: 'leftOut', cut: 'name' } });
    expect(pieces).toMatchObject([{ name: 'Ideal', purchasePrice: 32600 }]);
    expect(pieces[0].notes).toBeUndefined();
  });
});

describe('dates', () => {
  test('one date decides the order of its column, and an impossible one is named', async () => {
    const plan = await previewColumn('Purchase date', ['25/12/2021', '03/04/2020', '31/02/2020']);
    expect(valuesOf(plan, 'purchaseDate')).toEqual(['2021-12-25', '2020-04-03', undefined]);
    expect(plan.problems).toEqual([
      { row: 4, column: 1, heading: 'Purchase date', cell: '31/02/2020', problem: 'notDate' },
    ]);
    expect(plan.pieces[2].notes).toBe('Purchase date: 31/02/2020');
    expect(guessesOf(plan)).toEqual([]);
  });

  test('under "Acquired", the date of a gift is its gift date', async () => {
    const plan = await previewColumn('Acquired|Given by|Cost', ['1987|Aunt|', '2020||5']);
    expect(valuesOf(plan, 'giftDate')).toEqual(['1987', undefined]);
    expect(valuesOf(plan, 'purchaseDate')).toEqual([undefined, '2020']);
  });

  test('an impossible date decides nothing', async () => {
    const plan = await previewColumn('Bought', ['31/02/2020', '03/04/2020']);
    expect(guessesOf(plan)).toMatchObject([{ value: 'MDY', cells: ['03/04/2020'] }]);
  });

  test('where both orders fit, the choice is shown and can be flipped', async () => {
    const plan = await previewColumn('Bought', ['03/04/2020']);
    expect(valuesOf(plan, 'purchaseDate')).toEqual(['2020-03-04']);
    const [guess] = guessesOf(plan);
    expect(guess).toMatchObject({ value: 'MDY', cells: ['03/04/2020'], options: ['DMY', 'MDY'] });
    const flipped = await previewColumn('Bought', ['03/04/2020'], {
      answers: guess.answersFor('DMY'),
    });
    expect(valuesOf(flipped, 'purchaseDate')).toEqual(['2020-04-03']);
  });

  test.each([
    'Name,Bought (dd/mm/yyyy)\nRing,03/04/2020',
    'Name,Bought,Sold on\nRing,03/04/2020,25/12/2021',
    'Name,Bought\nRing,03.04.2020',
  ])('the guess follows the hint in %j', async content => {
    expect((await pieceOf(content)).purchaseDate).toBe('2020-04-03');
  });

  test.each([
    ...['44269', '44269.5', '20210314', '2021-03-14T23:30:00-08:00', '2021-03-14 00:00:00'],
    ...['3/14/2021 12:00 AM', 'Sunday, March 14, 2021', '14-Mar-21'],
  ])('%s is 14 March 2021', async cell => {
    expect(valuesOf(await previewColumn('Date', [cell]), 'purchaseDate')).toEqual(['2021-03-14']);
  });
});

describe('numbers', () => {
  test.each([
    [['1.234', '12,50'], [123400, 1250], 0],
    [['1,234', '12.50'], [123400, 1250], 0],
    [['1.234', '12.50'], [undefined, 1250], 0],
    [['1.234', '80'], [123400, 8000], 1],
    [['$1,250.00', '2.4E+02', '36.980000000000004', '120,-'], [125000, 24000, 3698, 12000], 0],
    [['0', 'n/a', '?', '', '-5'], [0, undefined, undefined, undefined, undefined], 0],
  ])('the prices %j are %j, with %i guesses', async (cells, prices, guesses) => {
    const plan = await previewColumn('Price', cells);
    expect(valuesOf(plan, 'purchasePrice')).toEqual(prices);
    expect(guessesOf(plan)).toHaveLength(guesses);
  });

  test.each([
    ['Length (in)', '18', { lengthValue: 18, lengthUnit: 'in' }],
    ['Length in cm', '45,5', { lengthValue: 45.5, lengthUnit: 'cm' }],
    ['Length (in)', '45 cm', { lengthValue: 45, lengthUnit: 'cm' }],
    ['Length', '7½"', { lengthValue: 7.5, lengthUnit: 'in' }],
    ['Unit|Length', 'mm|450', { lengthValue: 45, lengthUnit: 'cm' }],
    ['Weight', '3.2 g', { weightGrams: 3.2 }],
    ['Weight', '1.125', { weightGrams: 1.125 }],
    ['Weight (dwt)', '2', { weightGrams: 3.11 }],
    ['Weight|Weight unit', '1|oz', { weightGrams: 28.35 }],
    ['Weight', '2 ct', { notes: 'Weight: 2 ct' }],
  ])('%s of %s is %j', async (heading, cell, fields) => {
    expect((await previewColumn(heading, [cell])).pieces).toMatchObject([fields]);
  });

  test('a weight of 0 is no weight and no problem', async () => {
    const plan = await previewColumn('Variant Grams', ['0', '28']);
    expect([valuesOf(plan, 'weightGrams'), plan.problems]).toEqual([[undefined, 28], []]);
  });

  test('an amount split by its own comma is not read as a small one', async () => {
    const { pieces, problems } = await app.preview('Name,Price\nRing,1,250.00\nPin');
    expect(pieces[0].purchasePrice).toBeUndefined();
    expect(pieces[0].notes).toBe('Price: 1\nColumn C: 250.00');
    expect(problems.map(({ problem }) => problem)).toEqual(['extraCell', 'splitAmount']);
  });
});

describe('status', () => {
  test('is read from its words', async () => {
    const plan = await previewColumn('Status', ['SOLD', 'Gave away', 'stolen', '', 'At repair']);
    expect(valuesOf(plan, 'status')).toEqual(['sold', 'given', 'lost', 'owned', 'owned']);
    expect(plan.pieces[4].notes).toBe('Status: At repair');
  });

  test('follows from the sold, given and lost columns', async () => {
    const rows = ['40|||', '|2019||', '||Niece|', '|||AB-1', '0|||', 'n/a|no|-|'];
    const plan = await previewColumn('Sold for|Sold on|Given to|Police report', rows);
    expect(valuesOf(plan, 'status')).toEqual(['sold', 'sold', 'given', 'lost', 'owned', 'owned']);
  });

  test('a sale for 0 to a buyer is a sale for 0', async () => {
    const piece = await pieceOf('Name,Sold for,Sold to\nRing,0,Niece');
    expect(piece).toMatchObject({ status: 'sold', soldAmount: 0 });
  });

  test('outranks them, and their cells go to Notes', async () => {
    const piece = await pieceOf('Name,Sold for,Status\nRing,40,Owned');
    expect(piece).toMatchObject({ status: 'owned', notes: 'Sold for: 40' });
    expect(piece.soldAmount).toBeUndefined();
  });
});

describe('no cell is dropped', () => {
  test('an unmatched column joins the Notes', async () => {
    expect((await pieceOf('Name,Era,Notes\nRing,Deco,Loose')).notes).toBe('Loose\nEra: Deco');
  });

  test('a name over 80 characters is kept whole in Details', async () => {
    const name = 'r'.repeat(81);
    expect(await pieceOf(`Name,Details\n${name},Old`)).toMatchObject({
      name: `${'r'.repeat(79)}…`,
      details: `${name}\nOld`,
    });
  });

  test('rows without a name are listed', async () => {
    const plan = await app.preview('Name,Price\n,1\nRing,2\n\u200b,3');
    expect([plan.pieces.length, plan.placesOf('nameless')]).toEqual([1, [2, 4]]);
  });

  test('carat and cut go to their stones, or to Notes where they do not pair', async () => {
    const { pieces } = await previewColumn('Carat|Cut|Stone', [
      '1,5 ct|Oval|Ruby',
      '2||Ruby, Opal',
    ]);
    expect(pieces[0].gemstones).toMatchObject([
      { type: 'Ruby', count: 1, carat: 1.5, cut: 'Oval' },
    ]);
    expect(pieces[1].notes).toBe('Carat: 2');
  });

  test('HTML becomes text, and other angle brackets stay', async () => {
    const html = '<p>Gold &amp; jet&#33;</p><ul><li>14k</li></ul>';
    const plan = await previewColumn('Description', [html, 'worn <3 times, a<b']);
    expect(valuesOf(plan, 'details')).toEqual(['Gold & jet!\n• 14k', 'worn <3 times, a<b']);
  });

  test('"n/a" as a giver does not make a gift', async () => {
    const plan = await previewColumn('Given by', ['N/A', '-', 'Unknown']);
    expect(valuesOf(plan, 'giftFrom')).toEqual([undefined, undefined, 'Unknown']);
  });
});

test('any text is refused with a reason, or gives sound pieces and worded problems', async () => {
  const headings = fc.shuffledSubarray(
    ['Price', 'Date', 'Stones', 'Carat', 'Length', 'Unit', 'Weight', 'Status', 'Sold on'].concat([
      'Sold for',
      'Type',
      'Value',
      'Currency',
      'ID',
      'Body',
      'Other',
    ]),
    { minLength: 1, maxLength: 6 }
  );
  const unit = fc.constantFrom(
    ...', , , , , \n \n " ; 0 1 25 2020 44269 . / - € cm × sold n/a = \' </p> \u200b constructor'.split(
      ' '
    )
  );
  await fc.assert(
    fc.asyncProperty(
      headings,
      fc.string({ unit, maxLength: 40, size: 'max' }),
      async (top, body) => {
        const plan = await app.preview(`Name,${top}\n${body}`).catch(error => error);
        if (plan instanceof Error) return plan instanceof UserError;
        plan.problems.forEach(({ problem }) => {
          expect(i18n.exists([`csv:problems.${problem}`, `fields:problems.${problem}`])).toBe(true);
        });
        return [...plan.pieces, ...plan.labels].every(record =>
          isWellFormed(stampRecord(record, undefined, { now: 1, deviceId: 'a' }))
        );
      }
    ),
    { seed: 11, numRuns: 600 }
  );
});
