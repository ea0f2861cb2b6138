import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8 } from 'fflate';

import { createPicture, sizeOfPicture } from '../../../../test/setup/picture';
import { startSheetApp } from '../../../../test/support/spreadsheets';
import { workbookOf } from '../../../../test/support/workbooks';
import { CsvActions, RecordActions } from '../../../actions';
import { selectFileNamesInUse, selectPieces } from '../../../selectors';

/** One workbook, as LibreOffice Calc saved it in each format. */
const fixture = type =>
  readFileSync(join(__dirname, `../../../../test/fixtures/workbooks/box.${type}`));

const boxOf = (rows, pictures) => workbookOf([{ rows, pictures }]);
const pictureAt = (row, bytes = createPicture({ width: row, height: 10 })) => ({ row, bytes });

let app;
beforeEach(async () => {
  app = await startSheetApp();
});

describe.each(['xlsx', 'xls', 'ods'])('an .%s file', type => {
  test('gives typed values, formats’ currencies and formulas’ results from its likeliest sheet', async () => {
    const plan = await app.preview(fixture(type));
    expect([plan.problems, plan.columns.flatMap(({ guesses }) => guesses)]).toEqual([[], []]);
    expect(plan.placesOf('total')).toEqual([7]);
    expect(plan.pieces).toMatchObject([
      {
        name: 'Émeraude',
        purchasePrice: 125000,
        purchaseDate: '2020-04-03',
        weightGrams: 1.125,
        serialNumber: '0456789',
      },
      { categoryId: 'built-in-rings', purchasePrice: 3333, purchaseDate: '1998-06' },
      { purchasePriceForeign: { currency: 'EUR', amount: 240000 }, purchaseDate: '1927-11-14' },
      { purchasePriceForeign: { currency: 'CAD', amount: 8000 } },
      { purchasePrice: 500 },
    ]);
  });

  test('lets her choose several sheets, each with its own headings', async () => {
    const plan = await app.preview(fixture(type), { sheets: [1, 2] });
    expect(plan.added.at(-1)).toMatchObject({
      place: '2 (Watches)',
      piece: { name: 'Dress watch', purchasePrice: 78000 },
    });
  });
});

test('a row whose formula adds up the cells above it is a total', async () => {
  const rows = [
    ['Name', 'Price'],
    ['Band', 70],
    ['Pin', 30],
    ['My lot', { formula: 'B2+B3', value: 100 }],
  ];
  expect((await app.preview(boxOf(rows))).placesOf('total')).toEqual([4]);
});

test('of tables side by side, a picture goes to the one that it is over', async () => {
  const rows = [
    ['Name', 'Price', 'Name', 'Price'],
    ['Band', 70, 'Rope', 30],
  ];
  const { added } = await app.preview(boxOf(rows, [pictureAt(1)]));
  expect(added.map(({ pictures }) => pictures?.length)).toEqual([1, undefined]);
});

test('the same workbook in another format is already here', async () => {
  await app.importSheet(fixture('xls'));
  expect((await app.preview(fixture('xlsx'))).placesOf('known')).toHaveLength(5);
});

test('links and comments go to Notes', async () => {
  const rows = [
    ['Name', 'Price'],
    ['Cuff', 40],
  ];
  const extras = { links: { A2: 'https://example.com/cuff' }, comments: { B2: 'On sale' } };
  const { pieces } = await app.preview(workbookOf([{ rows, ...extras }]));
  expect(pieces[0].notes).toBe('Name: https://example.com/cuff\nPrice: On sale');
});

test('a name merged over several rows is one piece, with all of their stones and pictures', async () => {
  const rows = [
    ['Name', 'Stone', 'Carat', 'Setting'],
    ['Halo', 'Ruby', 0.8, 'Claw'],
    [undefined, 'Diamond', 0.2, 'Pavé'],
    ['Pin', 'Opal'],
  ];
  await app.importSheet(workbookOf([{ rows, merges: ['A2:A3'], pictures: [pictureAt(2)] }]));
  expect(app.select(selectPieces)).toMatchObject([
    {
      gemstones: [
        { type: 'Ruby', carat: 0.8 },
        { type: 'Diamond', carat: 0.2 },
      ],
      notes: 'Setting: Claw\nSetting: Pavé',
      photos: [{}],
    },
    { name: 'Pin' },
  ]);
});

test('tabs named after categories are all read, and offered as categories', async () => {
  const tabOf = (name, piece) => ({
    name,
    rows: [
      ['Name', 'Price'],
      [piece, 5],
    ],
  });
  const plan = await app.preview(workbookOf([tabOf('Rings', 'Halo'), tabOf('Watches', 'Tank')]));
  expect(plan.pieces.map(piece => piece.categoryId)).toEqual([
    'built-in-rings',
    'built-in-watches',
  ]);
  expect(plan.questions.map(({ cells }) => cells[0])).toEqual(['Rings', 'Watches']);
});

describe('tabs in unknown words', () => {
  const book = workbookOf([
    {
      name: 'Hemma',
      rows: [
        ['Smycke', 'Pris'],
        ['Armband', 50],
      ],
    },
    {
      name: 'Sålt',
      rows: [
        ['Smycke', 'Fick'],
        ['Brosch', 30],
      ],
    },
  ]);

  test('are named while they are left out', async () => {
    expect((await app.preview(book)).sheetsLeftOut).toEqual(['Sålt']);
    expect((await app.preview(book, { sheets: [0, 1] })).sheetsLeftOut).toEqual([]);
  });

  test('share one question about their names', async () => {
    const plan = await app.preview(book, { sheets: [0, 1], takesProposals: true });
    expect(plan.questions.filter(({ kind }) => kind === 'name')).toHaveLength(1);
    expect(plan.pieces.map(({ name }) => name)).toEqual(['Armband', 'Brosch']);
  });
});

describe('pictures', () => {
  test('one that was replaced in the sheet is replaced in its piece, and a late Undo restores it', async () => {
    const withWidth = width =>
      boxOf([['Name'], ['Pin']], [pictureAt(1, createPicture({ width, height: 10 }))]);
    const photosNow = () => app.select(selectPieces)[0].photos;
    await app.importSheet(withWidth(20));
    const [first] = photosNow();
    expect((await app.importSheet(withWidth(30))).updatedCount).toBe(1);
    expect(photosNow().map(({ fileName }) => fileName === first.fileName)).toEqual([false]);

    app = await app.relaunch();
    expect(app.select(selectFileNamesInUse)).toContain(first.fileName);
    await app.dispatch(RecordActions.undoKept());
    expect(photosNow()).toEqual([first]);
  });

  const widthsOf = piece =>
    Promise.all(
      (piece.photos ?? []).map(
        async ({ fileName }) => sizeOfPicture(await app.device.photos.readBytes(fileName)).width
      )
    );

  test('each of 300 rows gets the picture that is over it, once', async () => {
    const numbers = Array.from({ length: 300 }, (_, at) => at + 1);
    const workbook = boxOf(
      [['Name'], ...numbers.map(number => [`Ring ${number}`])],
      numbers.map(number => pictureAt(number))
    );
    await app.importSheet(workbook);
    const pieces = app.select(selectPieces);
    expect(await Promise.all(pieces.map(widthsOf))).toEqual(numbers.map(number => [number]));
    expect((await app.importSheet(workbook, { updatesAll: true })).changes).toEqual([]);
    expect(await app.device.photos.list()).toHaveLength(300);
  });

  test('an unreadable one is named, a logo is counted, and a piece without a photo can gain one', async () => {
    await app.importSheet('Name\nPin');
    const workbook = boxOf(
      [['Name'], ['Ring'], ['Pin']],
      [pictureAt(0), pictureAt(1, strToU8('a drawing')), pictureAt(2)]
    );
    const result = await app.importSheet(workbook, { updatesAll: true });
    expect(result).toMatchObject({ unreadablePictures: [2], picturesOffRows: 1 });
    expect(await Promise.all(app.select(selectPieces).map(widthsOf))).toEqual([[2], []]);
  });

  test('a cancelled import leaves no piece and no file', async () => {
    const plan = await app.preview(
      boxOf([['Name'], ['Ring'], ['Pin']], [pictureAt(1), pictureAt(2)])
    );
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(app.dispatch(CsvActions.importPlan(plan, task))).rejects.toThrow();
    expect([app.select(selectPieces), await app.device.photos.list()]).toEqual([[], []]);
  });
});
