import { strToU8, zipSync } from 'fflate';

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const MAIN = `xmlns="http://schemas.openxmlformats.org/spreadsheetml/2006/main" xmlns:r="${OFFICE}"`;
const TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const FIRST_OWN_FORMAT = 164;

const escape = text => String(text).replace(/[&<>"]/g, mark => `&#${mark.charCodeAt(0)};`);
const joinAll = (items, write) => items.map(write).join('');
const lettersOf = column =>
  (column < 26 ? '' : lettersOf(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** `targets` lists `[type, path]`, and each gets the id `r<index>`. */
export const relationshipsOf = targets =>
  `<Relationships>${joinAll(
    targets,
    ([type, path], at) =>
      `<Relationship Id="r${at}" Type="${OFFICE}/${type}" Target="${escape(path)}"/>`
  )}</Relationships>`;

/** A corner of a picture: a row, a column, and how many points below the row's top. */
export const cornerOf = (name, row, column = 1, points = 0) =>
  `<${name}><col>${column}</col><colOff>0</colOff><row>${row}</row><rowOff>${points * 12700}</rowOff></${name}>`;

const cellOf = (given, address, formats) => {
  if (given === undefined) return '';
  const { value, format, formula, xml } = typeof given === 'object' ? given : { value: given };
  if (xml) return `<c r="${address}" ${xml}</c>`;
  if (format && !formats.includes(format)) formats.push(format);
  const start = `<c r="${address}" s="${formats.indexOf(format) + 1}"`;
  if (typeof value === 'string')
    return `${start} t="inlineStr"><is><t>${escape(value)}</t></is></c>`;
  return `${start}>${formula ? `<f>${escape(formula)}</f>` : ''}<v>${value ?? ''}</v></c>`;
};

const partsOfSheet = (
  { rows, heights = {}, usualHeight = 15, merges = [], pictures = [], links = {}, comments = {} },
  number,
  formats
) => {
  const rowOf = (cells, at) =>
    `<row r="${at + 1}"${heights[at] ? ` ht="${heights[at]}"` : ''}>${joinAll(
      cells,
      (cell, column) => cellOf(cell, lettersOf(column) + (at + 1), formats)
    )}</row>`;
  const pathOfPicture = at => `media/image${number}-${at}.png`;
  const anchorOf = ({ row, column, kind = 'twoCell', place }, at) =>
    `<${kind}Anchor>${place ?? cornerOf('from', row, column) + cornerOf('to', row + 1, column)}<pic><a:blip r:embed="r${at}"/></pic></${kind}Anchor>`;
  return {
    [`xl/worksheets/sheet${number}.xml`]: `<worksheet ${MAIN}><sheetFormatPr defaultRowHeight="${usualHeight}"/><sheetData>${joinAll(rows, rowOf)}</sheetData><mergeCells>${joinAll(merges, range => `<mergeCell ref="${range}"/>`)}</mergeCells><hyperlinks>${joinAll(Object.keys(links), (address, at) => `<hyperlink ref="${address}" r:id="r${at + 2}"/>`)}</hyperlinks><drawing r:id="r0"/></worksheet>`,
    [`xl/worksheets/_rels/sheet${number}.xml.rels`]: relationshipsOf([
      ['drawing', `../drawings/drawing${number}.xml`],
      ['comments', `../comments${number}.xml`],
      ...Object.values(links).map(address => ['hyperlink', address]),
    ]),
    [`xl/comments${number}.xml`]: `<comments><commentList>${joinAll(Object.entries(comments), ([address, text]) => `<comment ref="${address}"><text><t>${escape(text)}</t></text></comment>`)}</commentList></comments>`,
    [`xl/drawings/drawing${number}.xml`]: `<wsDr>${joinAll(pictures, anchorOf)}</wsDr>`,
    [`xl/drawings/_rels/drawing${number}.xml.rels`]: relationshipsOf(
      pictures.map((_, at) => ['image', `../${pathOfPicture(at)}`])
    ),
    ...Object.fromEntries(pictures.map(({ bytes }, at) => [`xl/${pathOfPicture(at)}`, bytes])),
  };
};

/**
 * The bytes of an .xlsx file. A sheet is `{ name, rows }`, and may have `isHidden`, `isChart`,
 * `heights` by row index, `usualHeight`, `merges`, `links` and `comments` by address, and `pictures`
 * of `{ bytes, row, column }`. A cell is a value, or `{ value, format, formula }`.
 */
export const workbookOf = (sheets, otherParts = {}) => {
  const formats = [];
  const parts = Object.assign(
    {},
    ...sheets.map((sheet, at) => partsOfSheet(sheet, at + 1, formats)),
    {
      '[Content_Types].xml': `<Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types"><Override PartName="/xl/workbook.xml" ContentType="${TYPE}.sheet.main+xml"/><Override PartName="/xl/styles.xml" ContentType="${TYPE}.styles+xml"/></Types>`,
      'xl/workbook.xml': `<workbook ${MAIN}><sheets>${joinAll(sheets, ({ name = 'Box', isHidden }, at) => `<sheet name="${escape(name)}" sheetId="${at + 1}" state="${isHidden ? 'hidden' : 'visible'}" r:id="r${at}"/>`)}</sheets></workbook>`,
      'xl/_rels/workbook.xml.rels': relationshipsOf(
        sheets.map(({ isChart }, at) => [
          isChart ? 'chartsheet' : 'worksheet',
          `worksheets/sheet${at + 1}.xml`,
        ])
      ),
      'xl/styles.xml': `<styleSheet><numFmts>${joinAll(formats, (format, at) => `<numFmt numFmtId="${FIRST_OWN_FORMAT + at}" formatCode="${escape(format)}"/>`)}</numFmts><cellXfs><xf numFmtId="0"/>${joinAll(formats, (_, at) => `<xf numFmtId="${FIRST_OWN_FORMAT + at}"/>`)}</cellXfs></styleSheet>`,
    },
    otherParts
  );
  const asBytes = ([path, part]) => [
    path,
    typeof part === 'string' ? strToU8(part) : new Uint8Array(part),
  ];
  return zipSync(Object.fromEntries(Object.entries(parts).map(asBytes)));
};
