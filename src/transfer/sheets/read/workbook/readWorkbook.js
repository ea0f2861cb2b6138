import { read } from '@e965/xlsx';

import { letScreenDraw, UserError } from '../../../../utilities';
import { isZip, startsWith } from '../fileSignatures';
import { MAX_COLUMNS, tooManyColumns } from '../splitRows';
import { readOdsDetails } from './odsDetails';
import { rowsOfWorksheet } from './worksheetRows';
import { readXlsxPictures } from './xlsxPictures';
import { openZipParts } from './zipParts';

const OPTIONS = { dense: true, cellNF: true, cellText: false, cellHTML: false };
const MOST_LISTED = 8;
// An .xls file holds its PNG and JPEG pictures as they are.
const PICTURE_STARTS = [
  [0x89, 0x50, 0x4e, 0x47],
  ...[0xe0, 0xe1, 0xdb].map(marker => [0xff, 0xd8, 0xff, marker]),
];
// A Numbers file holds the user's pictures among those of its template.
const OWN_PICTURE_IN_NUMBERS = /^Data\/(?!PresetImageFill|bullet_|st-|mt-)/;

const refusal = reason => new UserError(`csv:refusals.${reason}`);

const contains = (bytes, start) => {
  let at = bytes.indexOf(start[0]);
  while (at >= 0 && !startsWith(bytes, start, at)) at = bytes.indexOf(start[0], at + 1);
  return at >= 0;
};

/** Gives the library's `workbook`, and `detailsOf(sheetName)` with what it does not read. */
const openZipped = async bytes => {
  const parts = openZipParts(bytes);
  const isXlsx = parts.has('[Content_Types].xml');
  const isOds = parts.has('content.xml');
  if (parts.has('.iwph') || parts.textOf('META-INF/manifest.xml')?.includes(':encryption-data')) {
    throw refusal('password');
  }
  await letScreenDraw();
  // Without stubs, a formula that has no saved result would be passed over.
  const workbook = read(parts.zipWithoutPictures(), { ...OPTIONS, sheetStubs: isXlsx });
  await letScreenDraw();
  if (!isXlsx && !isOds) {
    const hasUnreadPictures = parts.picturePaths.some(path => OWN_PICTURE_IN_NUMBERS.test(path));
    return { workbook, hasUnreadPictures };
  }
  const detailsOf = (isOds ? readOdsDetails : readXlsxPictures)(parts);
  return { workbook, detailsOf, pictureReaderOf: parts.pictureReaderOf };
};

const openXls = async bytes => ({
  workbook: read(bytes, OPTIONS),
  hasUnreadPictures: PICTURE_STARTS.some(start => contains(bytes, start)),
});

const asRefusal = error => {
  if (error instanceof UserError) return error;
  return refusal(/password|encrypt/i.test(error.message) ? 'password' : 'notText');
};

/** A sentence for the preview about these sheets or cells, if there are any. */
const noticeOn = (key, names, params) => {
  const list = names.slice(0, MOST_LISTED).join(', ') + (names.length > MOST_LISTED ? '…' : '');
  return names.length > 0
    ? [{ key: `workbook:${key}`, params: { count: names.length, list, ...params } }]
    : [];
};

const sheetsOf = async (
  { workbook, detailsOf, pictureReaderOf, hasUnreadPictures },
  ownCurrency
) => {
  const { Sheets: states = [], WBProps: { date1904: isFrom1904 } = {} } = workbook.Workbook ?? {};
  const [sheets, hidden, tooWide] = [[], [], []];
  for (const [at, name] of workbook.SheetNames.entries()) {
    const worksheet = workbook.Sheets[name];
    const details = { ...detailsOf?.(name), pictureReaderOf, ownCurrency, isFrom1904 };
    // A chart's sheet repeats the cells that it plots.
    const hasOwnCells = !!worksheet?.['!ref'] && worksheet['!type'] !== 'chart';
    if (states[at]?.Hidden || details.isHidden) {
      if (hasOwnCells) hidden.push(name);
    } else if (hasOwnCells || details.pictures?.length > 0) {
      const { isTooWide, uncalculated, unreadPictures, ...sheet } = await rowsOfWorksheet(
        worksheet,
        details
      );
      const notices = [
        ...noticeOn('uncalculated', uncalculated, { name }),
        ...noticeOn('picturesElsewhere', unreadPictures, { name }),
      ];
      if (isTooWide) tooWide.push(name);
      else sheets.push({ name, ...sheet, notices });
    }
  }
  if (tooWide.length > 0 && !sheets.some(({ rows }) => rows.length > 1)) throw tooManyColumns();
  const notices = [
    ...noticeOn('hidden', hidden),
    ...noticeOn('tooWide', tooWide, { limit: MAX_COLUMNS }),
    ...(hasUnreadPictures ? [{ key: 'workbook:picturesInOtherFormat' }] : []),
  ];
  return { sheets, notices };
};

/**
 * Reads an .xlsx, .xls, .ods or Numbers file into its visible `sheets`, as `rowsOfWorksheet` gives
 * them. The file and each sheet have `notices` of what was not read, each as `{ key, params }`.
 */
export const readWorkbook = async (bytes, ownCurrency) => {
  await letScreenDraw();
  const opened = await (isZip(bytes) ? openZipped : openXls)(bytes).catch(error => {
    throw asRefusal(error);
  });
  return sheetsOf(opened, ownCurrency);
};

/** The same for the tables of a web page or of Excel 2003 XML. A page's cells stay text. */
export const readMarkupTables = async (text, ownCurrency) => {
  let workbook;
  try {
    workbook = read(text.trimStart(), { ...OPTIONS, type: 'string', raw: true });
  } catch (error) {
    throw asRefusal(error);
  }
  return sheetsOf({ workbook }, ownCurrency);
};
