import './globalTextDecoder';

import { unzipSync } from 'fflate';
import { readOds } from 'hucre/ods';
import { readXls, readXlsx } from 'hucre/xlsx';

import { letScreenDraw, UserError } from '../../../../utilities';
import { rowsOfWorksheet } from './worksheetRows';

const MEGABYTE = 1024 * 1024;
const MAX_UNPACKED_MEGABYTES = 50;
const ZIP_START = [0x50, 0x4b, 0x03, 0x04];
// An .xls file, and also any workbook that Excel has locked with a password.
const COMPOUND_FILE_START = [0xd0, 0xcf, 0x11, 0xe0];
// An .xls file holds its PNG and JPEG pictures as they are.
const PICTURE_STARTS = [
  [0x89, 0x50, 0x4e, 0x47],
  ...[0xe0, 0xe1, 0xdb].map(marker => [0xff, 0xd8, 0xff, marker]),
];
const PICTURE_PATH = /^(?:xl\/media|Pictures|Thumbnails)\//;
const PICTURES_IN_CELLS_PATH = /^xl\/(?:richData\/richValueRel|cellimages)\.xml$/i;

const refusal = (reason, params) => new UserError(`csv:refusals.${reason}`, params);

const startsWith = (bytes, start, from = 0) => start.every((byte, at) => bytes[from + at] === byte);

const holds = (bytes, start) => {
  let at = bytes.indexOf(start[0]);
  while (at >= 0 && !startsWith(bytes, start, at)) at = bytes.indexOf(start[0], at + 1);
  return at >= 0;
};

export const isWorkbook = firstBytes =>
  startsWith(firstBytes, ZIP_START) || startsWith(firstBytes, COMPOUND_FILE_START);

/** A zip's entries as `{ name, size, originalSize }`, with none of them unpacked. */
const entriesOf = bytes => {
  const entries = [];
  unzipSync(bytes, { filter: entry => !entries.push(entry) });
  return entries;
};

/** The library unpacks no entry past its declared size, and takes a size of 0 for no limit. */
const checkUnpackedSize = entries => {
  const sizeOf = ({ size, originalSize }) => (originalSize === 0 ? size * 1000 : originalSize);
  const limit = MAX_UNPACKED_MEGABYTES * MEGABYTE;
  const ofCells = entries
    .filter(({ name }) => !PICTURE_PATH.test(name))
    .reduce((sum, entry) => sum + sizeOf(entry), 0);
  if (ofCells > limit || entries.some(entry => sizeOf(entry) > limit)) {
    throw refusal('unpacksTooLarge', { megabytes: MAX_UNPACKED_MEGABYTES });
  }
};

const hasOdsPassword = bytes => {
  const path = 'META-INF/manifest.xml';
  const manifest = unzipSync(bytes, { filter: ({ name }) => name === path })[path];
  return new globalThis.TextDecoder().decode(manifest).includes(':encryption-data');
};

const openWorkbook = async bytes => {
  if (startsWith(bytes, COMPOUND_FILE_START)) {
    const hasUnreadPictures = PICTURE_STARTS.some(start => holds(bytes, start));
    return { ...(await readXls(bytes)), hasUnreadPictures };
  }
  const entries = entriesOf(bytes);
  const has = pattern => entries.some(({ name }) => pattern.test(name));
  if (has(/\.iwa$|(?:^|\/)Index\.zip$/)) throw refusal('numbers');
  checkUnpackedSize(entries);
  if (has(/^mimetype$/)) {
    if (hasOdsPassword(bytes)) throw refusal('password');
    const workbook = await readOds(bytes, { readStyles: true });
    return { ...workbook, hasUnreadPictures: has(/^Pictures\/./) };
  }
  const workbook = await readXlsx(bytes, { readStyles: true });
  return { ...workbook, hasPicturesInCells: has(PICTURES_IN_CELLS_PATH) };
};

const asRefusal = error => {
  if (error instanceof UserError) return error;
  return refusal(error.name === 'EncryptedFileError' ? 'password' : 'notText');
};

/** The visible sheets of an .xlsx, .xls or .ods file, as `rowsOfWorksheet` gives them. */
export const readWorkbook = async bytes => {
  await letScreenDraw();
  const workbook = await openWorkbook(bytes).catch(error => {
    throw asRefusal(error);
  });
  const sheets = [];
  for (const worksheet of workbook.sheets.filter(
    ({ hidden, veryHidden }) => !hidden && !veryHidden
  )) {
    await letScreenDraw();
    sheets.push({
      name: worksheet.name,
      hasUnreadPictures: workbook.hasUnreadPictures,
      ...rowsOfWorksheet(worksheet, workbook),
    });
  }
  return sheets;
};
