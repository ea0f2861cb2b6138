import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { UserError } from '../../../utilities';
import { findTables } from '../tables/findTables';
import { withHeadingsOnTop } from '../tables/sidewaysSheets';
import { isMarkupWithTable, isWorkbook } from './fileSignatures';
import { MAX_ROWS, splitRows, tooManyRows } from './splitRows';

const MEGABYTE = 1024 * 1024;
const MAX_TEXT_MEGABYTES = 50;
const MAX_WORKBOOK_MEGABYTES = 200;
const MAX_TABLES = 100;
// A phone reads through base64, which takes several times the room of the bytes.
const READ_STEP = 4 * MEGABYTE;

const textOf = bytes => {
  let text;
  try {
    text = new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(`csv:refusals.${bytes.includes(0) ? 'notText' : 'notDecoded'}`);
  }
  if (/^[^\r\n]{0,100}\0/.test(text)) throw new UserError('csv:refusals.notText');
  return text;
};

const bytesOf = async (file, megabytes) => {
  if (file.size > megabytes * MEGABYTE) throw new UserError('csv:refusals.tooLarge', { megabytes });
  const bytes = new Uint8Array(file.size);
  for (let at = 0; at < file.size; at += READ_STEP) bytes.set(await file.read(at, READ_STEP), at);
  return bytes;
};

// The reader of workbooks is a megabyte of code, so it is loaded only when one is chosen.
const loadWorkbookReader = () => import('./workbook');

const contentsOf = async (file, currency) => {
  if (isWorkbook(await file.read(0, 4))) {
    const bytes = await bytesOf(file, MAX_WORKBOOK_MEGABYTES);
    return (await loadWorkbookReader()).readWorkbook(bytes, currency);
  }
  const text = textOf(await bytesOf(file, MAX_TEXT_MEGABYTES));
  if (isMarkupWithTable(text)) return (await loadWorkbookReader()).readMarkupTables(text, currency);
  return { sheets: [{ rows: await splitRows(text), notices: [] }], notices: [] };
};

/**
 * Reads a picked CSV file or workbook into `{ fileName, sheets, notices }`, or refuses it with a
 * `UserError` that names the fix. Each sheet has at least one of the `tables` that `findTables` gives.
 * `currency` is the collection's.
 */
export const readSheet = async (file, { currency } = {}) => {
  const { sheets: allSheets, notices } = await contentsOf(file, currency);
  const sheets = allSheets
    .map(({ rows, ...sheet }) => {
      const { tables, otherRows } = findTables(withHeadingsOnTop(rows));
      const rowCount = tables.reduce((sum, table) => sum + table.rows.length, 0);
      return { ...sheet, tables, otherRows, rowCount };
    })
    .filter(({ rowCount }) => rowCount > 0);
  if (sheets.length === 0) {
    const hasPictures = allSheets.some(sheet => sheet.pictureCount);
    throw new UserError(`csv:refusals.${hasPictures ? 'onlyPictures' : 'empty'}`);
  }
  if (sheets.reduce((sum, { rowCount }) => sum + rowCount, 0) > MAX_ROWS) throw tooManyRows();
  if (sheets.flatMap(({ tables }) => tables).length > MAX_TABLES) {
    throw new UserError('csv:refusals.tooManyTables', { count: MAX_TABLES });
  }
  return { fileName: file.name, sheets, notices };
};
