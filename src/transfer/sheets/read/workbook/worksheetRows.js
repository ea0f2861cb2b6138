import { utils } from '@e965/xlsx';

import {
  currenciesOfMark,
  groupInto,
  ITEMS_PER_SLICE,
  letScreenDrawIfDue,
} from '../../../../utilities';
import { MAX_COLUMNS } from '../splitRows';
import { textOfCell } from './cellText';
import { describeFormat } from './numberFormats';

const MOST_MERGED_ROWS = 500;
const NAMED_PICTURE = /^(?:_xlfn\.)?DISPIMG\("([^"]*)"/i;
const LINK_FORMULA = /^(?:_xlfn\.)?(?:HYPERLINK|IMAGE)\("([^"]+)"/i;
const PICTURE_FORMULA = /^(?:_xlfn\.)?(?:DISPIMG|IMAGE)\(/i;
// SUM(D2:D9), SUBTOTAL(9,D2:D9) and D2+D3.
const SUM_DOWN_A_COLUMN = /^(?:SUM\(|SUBTOTAL\(\d+[,;])?\$?([A-Z]+)\$?\d+(?:[:+]\$?\1\$?\d+)+\)?$/i;

const appended = (list, item) => [...(list ?? []), item];

/**
 * Returns a function from a number format to the currency that it names. A shared sign such as `$` is
 * left as it is where the collection's currency has it, unless the sheet uses it for two currencies.
 */
const currencyFinderFor = (data, ownCurrency) => {
  const formats = new Set();
  data.forEach(cells => cells?.forEach(cell => cell?.z && formats.add(String(cell.z))));
  const named = [...formats].map(describeFormat).filter(format => format.namedCurrency);
  const bySign = groupInto(named, ({ mark }) => currenciesOfMark(mark));
  return text => {
    const { mark, namedCurrency } = describeFormat(String(text ?? ''));
    if (!namedCurrency) return undefined;
    const sharing = currenciesOfMark(mark);
    const isOnlyUse = bySign.get(sharing).every(other => other.namedCurrency === namedCurrency);
    return isOnlyUse && sharing.includes(ownCurrency) ? undefined : namedCurrency;
  };
};

/** What a cell holds out of sight: the address of its link, and its comments. */
const hiddenTextsOf = (cell, shownText) => {
  const address = cell.l?.Target ?? LINK_FORMULA.exec(cell.f)?.[1];
  const isNews = address && !address.startsWith('#') && !address.endsWith(shownText || '\0');
  return [...(isNews ? [address] : []), ...(cell.c ?? []).map(({ t }) => t?.trim())].filter(
    Boolean
  );
};

const addTextFromAbove = (rowsByIndex, merges) =>
  merges.forEach(({ s: start, e: end }) => {
    const text = rowsByIndex.get(start.r)?.cells[start.c];
    const last = text ? Math.min(end.r, start.r + MOST_MERGED_ROWS) : start.r;
    for (let at = start.r + 1; at <= last; at += 1) {
      const row = rowsByIndex.get(at);
      if (row) row.fromAbove = { ...row.fromAbove, [start.c]: text };
    }
  });

/** A picture in or beside a merged cell belongs to the row that has the cell's text. */
const rowIndexOfPicture = ({ row, column }, rowsByIndex, merges) => {
  const across = merges.filter(({ s, e }) => s.r <= row && row <= e.r);
  const under = across.find(({ s, e }) => s.c <= column && column <= e.c);
  return [under?.s.r, row, across[0]?.s.r].find(index => rowsByIndex.has(index));
};

/**
 * A worksheet's `rows` that are not empty, as `splitRows` gives those of a CSV file. A row may have:
 * - `pictures`, each with its `column` and a `read()` that resolves to its bytes;
 * - `notes`, each a link's address or a comment as `{ column, text }`;
 * - `fromAbove`, the text of cells merged down into it, by column;
 * - `sumColumns`, those in which its formula adds up the column.
 * `numberTexts` holds the texts that stand for numbers, which no decimal mark can put in doubt.
 * `uncalculated` and `unreadPictures` hold addresses of cells, and `isTooWide` is past the limit.
 */
export const rowsOfWorksheet = async (worksheet, details) => {
  const { currencies, ownCurrency, isFrom1904, pathOfNamedPicture, pictureReaderOf } = details;
  const { '!data': data = [], '!merges': merges = [] } = worksheet;
  const pictures = [...(details.pictures ?? [])];
  const placeOf = (row, column) => `${row},${column}`;
  const inCells = new Set(pictures.map(one => one.isInCell && placeOf(one.row, one.column)));
  const currencyOfFormat = currencyFinderFor(data, ownCurrency);
  const found = { numberTexts: new Set(), uncalculated: [], unreadPictures: [], isTooWide: false };
  const rowsByIndex = new Map();

  const readRow = index => {
    const row = { number: index + 1, cells: [] };
    data[index]?.forEach((cell, column) => {
      if (!cell || (cell.t === 'e' && inCells.has(placeOf(index, column)))) return;
      const isPicture = !!cell.f && PICTURE_FORMULA.test(cell.f);
      const name = isPicture && NAMED_PICTURE.exec(cell.f)?.[1];
      if (isPicture) pictures.push({ row: index, column, path: pathOfNamedPicture?.(name) });
      else if (cell.f && (cell.t === 'z' || cell.v === undefined)) {
        found.uncalculated.push(utils.encode_cell({ r: index, c: column }));
      }
      const currency = currencies?.get(placeOf(index, column)) ?? currencyOfFormat(cell.z);
      const text = isPicture || cell.t === 'z' ? '' : textOfCell(cell, { currency, isFrom1904 });
      if (cell.l || cell.c || cell.f) {
        hiddenTextsOf(cell, text).forEach(note => {
          row.notes = appended(row.notes, { column, text: note });
        });
        if (SUM_DOWN_A_COLUMN.test(cell.f)) row.sumColumns = appended(row.sumColumns, column);
      }
      if (!text) return;
      found.isTooWide ||= column >= MAX_COLUMNS;
      if (found.isTooWide) return;
      if (cell.t === 'n') found.numberTexts.add(text);
      while (row.cells.length < column) row.cells.push('');
      row.cells.push(text);
    });
    if (row.cells.length > 0) rowsByIndex.set(index, row);
  };
  // The array has holes, up to a million of them.
  const indexes = Object.keys(data).map(Number);
  for (let at = 0; at < indexes.length && !found.isTooWide; at += 1) {
    if (at % ITEMS_PER_SLICE === 0) await letScreenDrawIfDue();
    readRow(indexes[at]);
  }

  const rows = [...rowsByIndex.values()];
  // As in a CSV file, a column without a heading is still inside the table.
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  rows.forEach(({ cells }) => cells.push(...Array(width - cells.length).fill('')));
  addTextFromAbove(rowsByIndex, merges);

  pictures.sort((a, b) => a.column - b.column);
  const readable = pictures.filter(picture => {
    const read = pictureReaderOf?.(picture.path);
    const row = rowsByIndex.get(rowIndexOfPicture(picture, rowsByIndex, merges));
    if (!read) found.unreadPictures.push(utils.encode_cell({ r: picture.row, c: picture.column }));
    else if (row) row.pictures = appended(row.pictures, { read, column: picture.column });
    return read;
  });
  return { ...found, rows, pictureCount: readable.length };
};
