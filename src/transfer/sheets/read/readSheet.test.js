import fc from 'fast-check';
import Papa from 'papaparse';

import { readSheet } from './readSheet';
import { splitRows } from './splitRows';

/** The first table of a file. */
const read = async content => {
  const bytes = new Uint8Array(Buffer.from(content));
  const { sheets } = await readSheet({
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
  });
  const [{ tables, otherRows }] = sheets;
  return {
    ...tables[0],
    rows: tables[0].rows.map(row => row.cells),
    rowNumbers: tables[0].rows.map(row => row.number),
    otherRows: otherRows.map(row => row.number),
  };
};

describe('the same two pieces', () => {
  const plain = 'Name,Price\nÉmeraude,5\n"Pin, gold",6\n';
  test.each([
    ['plain', plain],
    ['with a byte-order mark', `\ufeff${plain}`],
    [
      'as UTF-16 with tabs',
      Buffer.from('\ufeffName\tPrice\r\nÉmeraude\t5\r\nPin, gold\t6', 'utf16le'),
    ],
    ['with mixed line ends', 'Name,Price\r\nÉmeraude,"5"\r\n"Pin, gold",6\r'],
    ['with semicolons', 'Name;Price\nÉmeraude;5\nPin, gold;6'],
    ['with a sep= line', 'sep=|\nName|Price\nÉmeraude|5\nPin, gold|6'],
    ['with spaces after commas', '"Name", "Price"\n"Émeraude", "5"\n"Pin, gold", "6"'],
    ['under a title', `Jewelry\nKept at home, mostly\n,\n${plain}`],
    ['among empty rows', 'Name,Price\n\nÉmeraude,5\n , \n"Pin, gold",6\n\n\n'],
    ['above a ruled line', `${plain}-----,---\n`],
    ['with repeated headings', 'Name,Price\nÉmeraude,5\n\ufeffName,Price\n"Pin, gold",6'],
  ])('%s', async (_, content) => {
    expect(await read(content)).toMatchObject({
      headings: ['Name', 'Price'],
      rows: [
        ['Émeraude', '5'],
        ['Pin, gold', '6'],
      ],
    });
  });
});

test('rows are numbered as a spreadsheet shows them, and those left out are listed', async () => {
  const sheet = await read('My box\n\nName,Notes\nA,"two\nlines"\n\nPin,\n---,---');
  expect(sheet).toMatchObject({ headingRow: 3, rowNumbers: [4, 6], otherRows: [1, 7] });
});

test('a row of units joins the headings', async () => {
  const sheet = await read('Name,Price,Weight,Notes\n,€,(oz),-\nRing,5,1,');
  expect(sheet.headings).toEqual(['Name', 'Price (€)', 'Weight (oz)', 'Notes']);
  expect(sheet.rowNumbers).toEqual([3]);
});

test('in a plain list of names a comma is part of the name', async () => {
  expect((await read('Name\nPin, gold\nRing')).rows).toEqual([['Pin, gold'], ['Ring']]);
});

test.each([',', ';', '\t'])('a cell may open with a quotation, between %j', async mark => {
  const lines = ['Name|Notes', '"Love" bangle|"a|""b"" c"', 'Pin|"Mizpah" on the "back"'];
  expect((await read(lines.join('\n').replaceAll('|', mark))).rows).toEqual([
    ['"Love" bangle', `a${mark}"b" c`],
    ['Pin', '"Mizpah" on the "back"'],
  ]);
});

test('a file without headings keeps its first piece', async () => {
  const sheet = await read('Ring,120\nPin,80');
  expect(sheet).toMatchObject({ headings: ['Column A', 'Column B'], rowNumbers: [1, 2] });
});

describe('refusals', () => {
  test.each([
    ['a damaged workbook', Buffer.from('504b030414000600e9ff', 'hex'), 'notText'],
    ['UTF-16 with no mark', Buffer.from('Name\nRing', 'utf16le'), 'notText'],
    ['a legacy encoding', Buffer.from('Name\nÉmeraude', 'latin1'), 'notDecoded'],
    ['an empty file', ' \n', 'empty'],
    ['headings alone', 'Name,Price\n', 'empty'],
    ['50,001 rows', `Name\n${'a\n'.repeat(50001)}`, 'tooManyRows'],
    ['102 tables', 'Name,Price\nA,1\nItem,Cost\nB,2\n'.repeat(51), 'tooManyTables'],
    ['201 columns', `Name,Price\n${'a,'.repeat(201)}`, 'tooManyColumns'],
    ['an endless line of commas', `Name,Price\n${','.repeat(3e6)}`, 'tooManyColumns'],
    ['an endless line of quotes', `Name,Price\n${'"a'.repeat(3e6)}`, 'strayQuote'],
    ['an endless word', `Name,Price\n${'a'.repeat(3e6)}`, 'rowTooLong'],
  ])('%s', async (_, content, reason) => {
    await expect(read(content)).rejects.toMatchObject({ key: `csv:refusals.${reason}` });
  });

  test('a file over 50 MB is refused by its first bytes', async () => {
    await expect(
      readSheet({ size: 50 * 1024 * 1024 + 1, read: async () => Buffer.from('Name') })
    ).rejects.toMatchObject({
      key: 'csv:refusals.tooLarge',
    });
  });

  test('an unclosed quote is named with its row', async () => {
    const content = `Name,Price\n${'Pin,1\n'.repeat(1500)}"Ring,5\nCuff,6\n`;
    await expect(read(content)).rejects.toMatchObject({
      key: 'csv:refusals.strayQuote',
      params: { row: 1502 },
    });
  });

  test('50,000 rows are within the limit', async () => {
    expect((await read(`Name\n${'a\n'.repeat(50000)}`)).rows).toHaveLength(50000);
  });
});

test('any table that follows RFC 4180 splits back into its cells', async () => {
  const cell = fc.string({ unit: fc.constantFrom(...'aé1,;\t"\n '), maxLength: 6 });
  const tables = fc.array(fc.tuple(cell, cell), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(tables, fc.constantFrom(',', ';', '\t'), async (table, delimiter) => {
      const rows = [['Name', 'Notes'], ...table];
      const split = await splitRows(Papa.unparse(rows, { delimiter }));
      const trimmed = rows.map(cells => cells.map(text => text.trim()));
      expect(split.map(row => row.cells)).toEqual(trimmed.filter(cells => cells.some(Boolean)));
    }),
    { seed: 4180, numRuns: 300 }
  );
});

test('rows are the same wherever a slice of a long file ends', async () => {
  const tail = `,"a ""b""" ,"two\r\nlines"\r\n,\r"c",d\r"${'y'.repeat(250000)}"\r\n`;
  for (let length = 99950; length < 100000; length += 1) {
    const split = await splitRows(`sep=,\nName\n${'x'.repeat(length)}${tail}`);
    expect(split.map(({ cells }) => cells.map(cell => (cell[99] ? cell.length : cell)))).toEqual([
      ['Name'],
      [length, 'a "b"', 'two\r\nlines'],
      ['c', 'd'],
      [250000],
    ]);
    expect(split.map(row => row.number)).toEqual([1, 2, 4, 5]);
  }
});

test('empty rows and columns that a spreadsheet saved count towards no limit', async () => {
  const padding = ','.repeat(16382);
  const sheet = await read(`Name,Price${padding}\n${',,\n'.repeat(1e5)}Ring,5${padding}\n`);
  expect(sheet).toMatchObject({ headings: ['Name', 'Price'], rowNumbers: [100002] });
});
