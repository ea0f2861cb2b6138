import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { cornerOf, relationshipsOf, workbookOf } from '../../../../../test/support/workbooks';
import { translate } from '../../../../localization';
import { readSheet } from '../readSheet';
import { textOfCell } from './cellText';
import { readWorkbook } from '.';

const fixture = type =>
  readFileSync(join(__dirname, `../../../../../test/fixtures/workbooks/box.${type}`));
const repacked = (bytes, edit) => {
  const parts = unzipSync(bytes);
  return zipSync({ ...parts, ...edit(parts) });
};
const replacing = (path, from, to) => parts => ({
  [path]: strToU8(strFromU8(parts[path]).replace(from, to)),
});

const firstSheetOf = async (bytes, currency) => (await readWorkbook(bytes, currency)).sheets[0];
const cellsOf = async (...args) => (await firstSheetOf(...args)).rows.map(row => row.cells);
const sentencesOf = ({ notices }) => notices.map(({ key, params }) => translate(key, params));

const NAMES = [['Name'], ['Red'], ['Green'], ['Blue']];
const picture = (text, place) => ({ bytes: strToU8(text), ...place });
/** Each row's pictures, which in these tests are words. */
const picturesOf = async bytes =>
  Promise.all(
    (await firstSheetOf(bytes)).rows.map(async ({ pictures = [] }) =>
      (await Promise.all(pictures.map(({ read }) => read()))).map(each => strFromU8(each)).join()
    )
  );

test.each([
  [120, '"£"#,##0.00', '£120'],
  [120, '#,##0.00\\ [$CHF-807]', '120 CHF'],
  [120, '_-* #,##0.00\\ "kr."_-;\\-* #,##0.00\\ "kr."_-', '120 kr.'],
  [350000, '[>=100000]"₹"\\ ##\\,##\\,##0;"₹"\\ ##,##0', '350000 ₹'],
  [0, '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)', ''],
  [3.2, '0.0" g"', '3.2 g'],
  [0.1 + 0.2, 'General', '0.3'],
  [0.25, '0%', '25%'],
  [1.2e46, '0.00E+00', '1.20000E+46'],
  [7, '"JW-"0000', 'JW-0007'],
  [214381, '00\\-00\\-00', '21-43-81'],
  [44269.98, 'm/d/yy h:mm', '2021-03-14'],
  [44269, 'yyyy', '2021'],
  [1987, 'm/d/yyyy', '1987'],
  [0.5, 'hh:mm', '12:00'],
])('%s in the format %s is %j', (v, z, text) => expect(textOfCell({ t: 'n', v, z })).toBe(text));

test('any day in a date cell is read as that day, in both of Excel’s calendars', () => {
  fc.assert(
    fc.property(fc.integer({ min: 4000, max: 50000 }), fc.boolean(), (days, isFrom1904) => {
      const cell = { t: 'n', v: days - (isFrom1904 ? 1462 : 0), z: 'dd/mm/yyyy' };
      const day = new Date(Date.UTC(1899, 11, 30 + days)).toISOString().slice(0, 10);
      expect(textOfCell(cell, { isFrom1904 })).toBe(day);
    }),
    { seed: 1904 }
  );
});

test.each([
  ['USD', ['[$¥-804]0', '0\\ [$kr.-406]'], ['5 CNY', '5 DKK']],
  ['JPY', ['[$¥-804]0', '[$$-en-AU]0'], ['¥5', '5 AUD']],
  ['CAD', ['[$$-409]0', '[$$-409]0.00'], ['$5', '$5']],
  ['CAD', ['[$$-409]0', '[$$-1009]0'], ['5 USD', '5 CAD']],
])('in a %s collection the formats %j give %j', async (currency, formats, texts) => {
  const rows = [formats.map(format => ({ value: 5, format }))];
  expect(await cellsOf(workbookOf([{ rows }]), currency)).toEqual([texts]);
});

test('a text that is partly bold is read whole', async () => {
  const xml = 't="inlineStr"><is><t>Garnet </t><r><rPr><b/></rPr><t>cluster &amp; é</t></r></is>';
  const shared = workbookOf([{ rows: [[{ xml: 't="s"><v>0</v>' }, { xml }]] }], {
    'xl/SharedStrings.xml': `<sst><si><t>Opal </t><r><t>pin</t></r></si></sst>`,
  });
  const type = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sharedStrings+xml';
  const listed = `<Override PartName="/xl/sharedStrings.xml" ContentType="${type}"/></Types>`;
  expect(
    await cellsOf(repacked(shared, replacing('[Content_Types].xml', '</Types>', listed)))
  ).toEqual([['Opal pin', 'Garnet cluster & é']]);
});

test('links and comments go with their row, but not a link that is only its own text', async () => {
  const rows = [
    ['Name', 'Paper'],
    ['Ring', 'Certificate'],
    ['Pin', 'example.com/2'],
  ];
  const links = { B2: 'https://example.com/1?a=1&b=2', B3: 'https://example.com/2' };
  const sheet = await firstSheetOf(workbookOf([{ rows, links, comments: { A3: 'New clasp' } }]));
  expect(sheet.rows.map(row => row.notes)).toEqual([
    undefined,
    [{ column: 1, text: links.B2 }],
    [{ column: 0, text: 'New clasp' }],
  ]);
});

test('formulas with no saved result are named, with the fix', async () => {
  const rows = [
    ['Name', 'Price'],
    ['Ring', { formula: '1*2' }],
    ['Pin', { formula: '2*2', value: 4 }],
  ];
  const sheet = await firstSheetOf(workbookOf([{ rows }]));
  expect(sentencesOf(sheet)).toEqual([expect.stringMatching(/^Cell B2 of Box .* save it/)]);
});

test('hidden and very wide sheets are left out and named, and charts passed over', async () => {
  const file = await readWorkbook(
    workbookOf([
      { name: 'Old', rows: NAMES, isHidden: true },
      { name: 'Chart', rows: NAMES, isChart: true },
      { name: 'Box', rows: NAMES },
      { name: 'Diary', rows: [Array(365).fill('x')] },
    ])
  );
  expect(file.sheets.map(({ name }) => name)).toEqual(['Box']);
  expect(sentencesOf(file)).toEqual([
    expect.stringContaining('hidden sheet Old'),
    expect.stringContaining('Diary is left out'),
  ]);
});

test('an .ods file’s hidden sheet is left out too', async () => {
  const hide = replacing('content.xml', 'table:display="true"', 'table:display="false"');
  const file = await readWorkbook(repacked(fixture('ods'), hide));
  expect(file.sheets.map(({ name }) => name)).not.toContain('About');
  expect(sentencesOf(file)[0]).toContain('About');
});

test('an empty, formatted cell in the last row of a sheet does no harm', async () => {
  const far = '<row r="1048576"><c r="XFD1048576" s="0"/></row></sheetData>';
  const bytes = repacked(
    workbookOf([{ rows: NAMES }]),
    replacing('xl/worksheets/sheet1.xml', '</sheetData>', far)
  );
  expect(await cellsOf(bytes)).toEqual(NAMES);
});

test('a web page that is called .xls is read as its table, with its text unchanged', async () => {
  const bytes = strToU8(
    '<html><body><table><tr><th>Name</th><th>Price</th></tr><tr><td>Bague dorée</td><td>1.900,50</td></tr></table></body></html>'
  );
  const read = async (from, length) => bytes.slice(from, from + length);
  const { sheets } = await readSheet({ name: 'box.xls', size: bytes.length, read });
  expect(sheets[0].tables[0].rows.map(row => row.cells)).toEqual([['Bague dorée', '1.900,50']]);
});

describe('a picture goes to the row that most of it covers', () => {
  const size = points => `<ext cx="9000" cy="${points * 12700}"/>`;

  test.each([
    [
      'from the middle of a low row',
      { heights: { 2: 60 } },
      'twoCell',
      cornerOf('from', 1, 1, 6) + cornerOf('to', 2, 1, 36),
    ],
    [
      'under a sheet’s own row height',
      { usualHeight: 75 },
      'oneCell',
      cornerOf('from', 2, 1, 15) + size(45),
    ],
    [
      'when it is measured from the top',
      { usualHeight: 50 },
      'absolute',
      `<pos x="0" y="${95 * 12700}"/>${size(45)}`,
    ],
    ['and to the first of several alike', {}, 'oneCell', cornerOf('from', 2) + size(45)],
  ])('%s', async (_, layout, kind, place) => {
    const pictures = [picture('green', { kind, place })];
    expect(await picturesOf(workbookOf([{ rows: NAMES, ...layout, pictures }]))).toEqual([
      '',
      '',
      'green',
      '',
    ]);
  });

  test('or to the first row of a merged cell', async () => {
    const rows = [['Name', 'Stone'], ['Ring', 'Ruby'], [undefined, 'Opal'], [], ['Pin']];
    const pictures = [picture('low', { row: 3, column: 3 }), picture('on', { row: 2, column: 0 })];
    const bytes = workbookOf([{ rows, merges: ['A2:A4'], pictures }]);
    expect(await picturesOf(bytes)).toEqual(['', 'on,low', '', '']);
    expect((await firstSheetOf(bytes)).rows[2].fromAbove).toEqual({ 0: 'Ring' });
  });

  test('in an .ods file', async () => {
    const frame = `<draw:frame svg:y="0.4cm" svg:height="0.4cm" svg:x="0cm" svg:width="1cm"><draw:image xlink:href="Pictures/a.png"/></draw:frame>$&`;
    const bytes = repacked(fixture('ods'), parts => ({
      ...replacing('content.xml', '<text:p>Kept since 2019</text:p>', frame)(parts),
      'Pictures/a.png': strToU8('below'),
    }));
    expect(await picturesOf(bytes)).toEqual(['', 'below']);
  });
});

test('pictures placed in cells are read, and one that is only a link is named', async () => {
  const rows = [
    ['Name', 'Photo'],
    ['Red', { xml: 't="e" vm="1"><v>#VALUE!</v>' }],
    ['Green', { formula: '_xlfn.DISPIMG("ID_1",1)', value: 0 }],
    ['Blue', { formula: '_xlfn.IMAGE("https://example.com/b.png")', value: 0 }],
  ];
  const bytes = workbookOf([{ rows }], {
    'xl/metadata.xml':
      '<metadata><rvb i="0"/><valueMetadata><bk><rc t="1" v="0"/></bk></valueMetadata></metadata>',
    'xl/richData/rdrichvalue.xml': '<rvData><rv s="0"><v>5</v><v>0</v></rv></rvData>',
    'xl/richData/rdrichvaluestructure.xml':
      '<all><s><k n="CalcOrigin"/><k n="_rvRel:LocalImageIdentifier"/></s></all>',
    'xl/richData/richValueRel.xml': '<rels><rel r:id="r0"/></rels>',
    'xl/richData/_rels/richValueRel.xml.rels': relationshipsOf([['image', '../media/red.png']]),
    'xl/cellimages.xml': '<all><pic><cNvPr name="ID_1"/><a:blip r:embed="r0"/></pic></all>',
    'xl/_rels/cellimages.xml.rels': relationshipsOf([['image', 'media/green.png']]),
    'xl/media/red.png': 'red',
    'xl/media/green.png': 'green',
  });
  expect(await picturesOf(bytes)).toEqual(['', 'red', 'green', '']);
  const sheet = await firstSheetOf(bytes);
  expect(sheet.rows.map(row => row.cells[1])).toEqual(['Photo', '', '', '']);
  expect(sheet.rows[3].notes).toEqual([{ column: 1, text: 'https://example.com/b.png' }]);
  expect(sentencesOf(sheet)).toEqual([expect.stringContaining('picture at B4')]);
});

test('pictures in an .xls file are remarked on', async () => {
  const withPicture = Buffer.concat([fixture('xls'), Buffer.from('89504e47', 'hex')]);
  expect(sentencesOf(await readWorkbook(fixture('xls')))).toEqual([]);
  expect(sentencesOf(await readWorkbook(withPicture))).toEqual([expect.stringContaining('.xlsx')]);
});

test('a Numbers file is read', async () => {
  const { utils, write } = await import('@e965/xlsx');
  const { default: template } = await import('@e965/xlsx/dist/xlsx.zahl');
  const rows = [
    ['Name', 'Price', 'Bought'],
    ['Bague dorée', 12.5, new Date('2021-03-14')],
  ];
  const workbook = utils.book_new(utils.aoa_to_sheet(rows, { cellDates: true, UTC: true }), 'Box');
  const bytes = write(workbook, { bookType: 'numbers', numbers: template, type: 'buffer' });
  expect(await cellsOf(bytes)).toEqual([rows[0], ['Bague dorée', '12.5', '2021-03-14']]);
});

describe('refusals', () => {
  const lockedXls = () => {
    // The record that follows the start of a locked workbook.
    const bytes = fixture('xls');
    bytes.write('2f000600000012345678', bytes.indexOf('0908100000060500', 'hex') + 20, 'hex');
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
    ['a Numbers file with a password', () => zipSync({ '.iwph': strToU8('hint') }), 'password'],
    ['a broken Numbers file', () => zipSync({ 'Index/Document.iwa': strToU8('x') }), 'notText'],
    ['another zip', () => zipSync({ 'letter.txt': strToU8('x') }), 'notText'],
    ['half a workbook', () => fixture('xlsx').subarray(0, 3000), 'notText'],
    [
      'one whose only sheet is too wide',
      () => workbookOf([{ rows: [Array(201).fill('x')] }]),
      'tooManyColumns',
    ],
    [
      'one that unpacks past the limit',
      () => zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(51 * 2 ** 20) }, { level: 1 }),
      'unpacksTooLarge',
    ],
  ])('%s', async (_, bytesOf, reason) => {
    await expect(readWorkbook(bytesOf())).rejects.toMatchObject({ key: `csv:refusals.${reason}` });
  });
});
