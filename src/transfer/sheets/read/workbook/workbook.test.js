import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';

import { createPicture, sizeOfPicture } from '../../../../../test/setup/picture';
import { startSheetApp } from '../../../../../test/support/spreadsheets';
import { CsvActions } from '../../../../actions';
import { selectPieces } from '../../../../selectors';
import { textOfCell } from './cellText';

/** One workbook, as LibreOffice Calc saved it in each format. */
const fixture = type =>
  readFileSync(join(__dirname, `../../../../../test/fixtures/workbooks/box.${type}`));

const workbookOf = (rows, sheet) => writeXlsx({ sheets: [{ name: 'Box', rows, ...sheet }] });
const pictureAt = (row, data = createPicture({ width: row, height: 10 })) => ({
  data: new Uint8Array(data),
  type: 'jpeg',
  anchor: { from: { row, col: 1 }, to: { row: row + 1, col: 2 } },
  height: 60,
});
/** The workbook with its parts changed by `edit(parts)`. */
const repacked = (bytes, edit) => {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, ...edit(parts) });
};
const replacing = (path, from, to) => parts => ({
  [path]: strToU8(Buffer.from(parts[path]).toString().replace(from, to)),
});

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

test('pictures in an .xls file are remarked on', async () => {
  const withPicture = Buffer.concat([fixture('xls'), Buffer.from('89504e47', 'hex')]);
  expect((await app.preview(fixture('xls'))).hasUnreadPictures).toBe(false);
  expect((await app.preview(withPicture)).hasUnreadPictures).toBe(true);
});

test('a row whose formula adds up the cells above it is a total', async () => {
  const rows = [
    ['Name', 'Price'],
    ['Band', 70],
    ['Pin', 30],
    ['My lot', 100],
  ];
  const bytes = repacked(
    await workbookOf(rows),
    replacing('xl/worksheets/sheet1.xml', '<v>100</v>', '<f>B2+B3</f><v>100</v>')
  );
  expect((await app.preview(bytes)).placesOf('total')).toEqual([4]);
});

test('of tables side by side, a picture goes to the one that it is over', async () => {
  const rows = [
    ['Name', 'Price', 'Name', 'Price'],
    ['Band', 70, 'Rope', 30],
  ];
  const { added } = await app.preview(await workbookOf(rows, { images: [pictureAt(1)] }));
  expect(added.map(({ pictures }) => pictures?.length)).toEqual([1, undefined]);
});

test('the same workbook in another format is already here', async () => {
  await app.importSheet(fixture('xls'));
  expect((await app.preview(fixture('xlsx'))).placesOf('known')).toHaveLength(5);
});

test.each([
  [120, '"£"#,##0.00', '£120'],
  [120, '#,##0.00\\ [$CHF-807]', '120 CHF'],
  [120, '[$$-en-AU]#,##0.00;[Red]-[$$-en-AU]#,##0.00', '120 AUD'],
  [120, '_-* #,##0.00\\ "kr."_-;\\-* #,##0.00\\ "kr."_-', '120 kr.'],
  [0, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)', ''],
  [3.2, '0.0" g"', '3.2 g'],
  [0.1 + 0.2, 'General', '0.3'],
  [0.25, '0%', '25%'],
  [1.2e46, '0.00E+00', '1.20000E+46'],
  [new Date('2021-03-14T23:30Z'), 'm/d/yy h:mm', '2021-03-14'],
  [new Date('2021-03-14'), 'yyyy', '2021'],
])('%s in the format %s is %j', (value, numFmt, text) => {
  expect(textOfCell(value, { style: { numFmt } })).toBe(text);
});

describe('pictures', () => {
  const widthsOf = piece =>
    Promise.all(
      (piece.photos ?? []).map(
        async ({ fileName }) => sizeOfPicture(await app.device.photos.readBytes(fileName)).width
      )
    );

  test('each of 300 rows gets the picture that is over it, once', async () => {
    const numbers = Array.from({ length: 300 }, (_, at) => at + 1);
    const workbook = await workbookOf([['Name'], ...numbers.map(number => [`Ring ${number}`])], {
      images: numbers.map(number => pictureAt(number)),
    });
    await app.importSheet(workbook);
    const pieces = app.select(selectPieces);
    expect(await Promise.all(pieces.map(widthsOf))).toEqual(numbers.map(number => [number]));
    expect((await app.importSheet(workbook, { updatesAll: true })).changes).toEqual([]);
    expect(await app.device.photos.list()).toHaveLength(300);
  });

  test('one that starts at the foot of the row above belongs to the row that it covers', async () => {
    const workbook = repacked(
      await workbookOf([['Name'], ['Ring'], ['Pin']], { images: [pictureAt(1)] }),
      replacing('xl/drawings/drawing1.xml', '<xdr:rowOff>0<', '<xdr:rowOff>180000<')
    );
    expect((await app.preview(workbook)).added.map(row => row.pictures?.length)).toEqual([
      undefined,
      1,
    ]);
  });

  test('an unreadable one is named, a logo is counted, and a piece without a photo can gain one', async () => {
    await app.importSheet('Name\nPin');
    const workbook = await workbookOf([['Name'], ['Ring'], ['Pin']], {
      images: [pictureAt(0), pictureAt(1, strToU8('a drawing')), pictureAt(2)],
    });
    const result = await app.importSheet(workbook, { updatesAll: true });
    expect(result).toMatchObject({ unreadablePictures: [2], picturesOffRows: 1 });
    expect(await Promise.all(app.select(selectPieces).map(widthsOf))).toEqual([[2], []]);
  });

  test('those placed in cells are counted, and leave no error in the piece', async () => {
    const workbook = repacked(
      await workbookOf([
        ['Name', 'Photo'],
        ['Ring', '#VALUE!'],
      ]),
      () => ({ 'xl/richData/richValueRel.xml': strToU8('<richValueRels/>') })
    );
    const plan = await app.preview(workbook);
    expect([plan.picturesInCells, plan.problems, plan.pieces[0].notes]).toEqual([1, [], undefined]);
  });

  test('a cancelled import leaves no piece and no file', async () => {
    const plan = await app.preview(
      await workbookOf([['Name'], ['Ring'], ['Pin']], { images: [pictureAt(1), pictureAt(2)] })
    );
    const controller = new AbortController();
    const task = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(app.dispatch(CsvActions.importPlan(plan, task))).rejects.toThrow();
    expect([app.select(selectPieces), await app.device.photos.list()]).toEqual([[], []]);
  });
});

test('hidden sheets and chart sheets are passed over', async () => {
  const rows = [['Name'], ['Ring']];
  const workbook = repacked(
    await writeXlsx({
      sheets: [
        { name: 'Chart', rows },
        { name: 'Old', rows, hidden: true },
        { name: 'Box', rows },
      ],
    }),
    replacing('xl/_rels/workbook.xml.rels', '/worksheet"', '/chartsheet"')
  );
  expect((await app.pick(workbook)).sheets.map(({ name }) => name)).toEqual(['Box']);
});

describe('refusals', () => {
  const lockedXls = () => {
    // The record that follows the start of a locked workbook.
    const bytes = fixture('xls');
    bytes.writeUInt16LE(0x2f, bytes.indexOf(Buffer.from('0908100000060500', 'hex')) + 20);
    return bytes;
  };
  const lockedOds = () =>
    repacked(
      fixture('ods'),
      replacing('META-INF/manifest.xml', '/>', '><manifest:encryption-data/></manifest:file-entry>')
    );

  test.each([
    ['an .xls file with a password', lockedXls, 'password'],
    ['an .ods file with a password', lockedOds, 'password'],
    ['a Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('x') }), 'numbers'],
    ['another zip', () => zipSync({ 'letter.txt': strToU8('x') }), 'notText'],
    ['half a workbook', () => fixture('xlsx').subarray(0, 3000), 'notText'],
    [
      'one that unpacks past the limit',
      () => zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
      'unpacksTooLarge',
    ],
  ])('%s', async (_, bytesOf, reason) => {
    await expect(app.pick(bytesOf())).rejects.toMatchObject({ key: `csv:refusals.${reason}` });
  });
});
