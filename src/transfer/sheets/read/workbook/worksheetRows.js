import { MAX_COLUMNS, tooManyColumns } from '../splitRows';
import { textOfCell } from './cellText';

const EMU_PER_POINT = 12700;
const EMU_PER_PIXEL = 9525;
const USUAL_ROW_POINTS = 15;
const PICTURE_FORMULA = /^(?:_xlfn\.)?(?:DISPIMG|IMAGE)\(/i;
// SUM(D2:D9), SUBTOTAL(9,D2:D9) and D2+D3.
const SUM_DOWN_A_COLUMN = /^(?:SUM\(|SUBTOTAL\(\d+[,;])?\$?([A-Z]+)\$?\d+(?:[:+]\$?\1\$?\d+)+\)?$/i;

/** A picture that was dropped a little high still belongs to the row that it mostly covers. */
const rowOfPicture = ({ anchor, rowOffset, height }, rowDefs) => {
  const { row } = anchor.from;
  const rowHeight = (rowDefs?.get(row)?.height ?? USUAL_ROW_POINTS) * EMU_PER_POINT;
  const isMostlyBelow = height
    ? rowOffset + (height * EMU_PER_PIXEL) / 2 > rowHeight
    : anchor.to?.row > row;
  return isMostlyBelow && rowOffset > rowHeight / 2 ? row + 1 : row;
};

/**
 * A worksheet's `rows` that are not empty, as `splitRows` gives those of a CSV file. A row may have:
 * - `pictures`, each with its `column` and a `read()` that resolves to its bytes;
 * - `fromAbove`, the text of cells merged down into it, by column;
 * - `sumColumns`, those in which its formula adds up the column.
 * `numberTexts` holds the texts that stand for numbers, which no decimal mark can put in doubt.
 */
export const rowsOfWorksheet = (worksheet, { hasPicturesInCells }) => {
  const numberTexts = new Set();
  const rowsByIndex = new Map();
  let picturesInCells = 0;

  worksheet.rows.forEach((values, index) => {
    const row = { number: index + 1, cells: [] };
    values.forEach((value, column) => {
      if (value === null) return;
      const details = worksheet.cells?.get(`${index},${column}`);
      if (PICTURE_FORMULA.test(details?.formula) || (hasPicturesInCells && value === '#VALUE!')) {
        picturesInCells += 1;
        return;
      }
      const text = textOfCell(value, details);
      if (!text) return;
      if (column >= MAX_COLUMNS) throw tooManyColumns();
      if (typeof value === 'number') numberTexts.add(text);
      if (SUM_DOWN_A_COLUMN.test(details?.formula))
        row.sumColumns = [...(row.sumColumns ?? []), column];
      while (row.cells.length < column) row.cells.push('');
      row.cells.push(text);
    });
    if (row.cells.length > 0) rowsByIndex.set(index, row);
  });

  const rows = [...rowsByIndex.values()];
  // As in a CSV file, a column without a heading is still inside the table.
  const width = rows.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  rows.forEach(({ cells }) => cells.push(...Array(width - cells.length).fill('')));

  worksheet.merges?.forEach(({ startRow, endRow, startCol }) => {
    const text = rowsByIndex.get(startRow)?.cells[startCol];
    for (let at = startRow + 1; text && at <= endRow && rowsByIndex.has(at); at += 1) {
      const row = rowsByIndex.get(at);
      row.fromAbove = { ...row.fromAbove, [startCol]: text };
    }
  });

  const images = [...(worksheet.images ?? [])].sort(
    (a, b) => a.anchor.from.col - b.anchor.from.col
  );
  images.forEach(image => {
    const row = rowsByIndex.get(rowOfPicture(image, worksheet.rowDefs));
    if (row)
      row.pictures = [...(row.pictures ?? []), { read: image.read, column: image.anchor.from.col }];
  });
  return { rows, numberTexts, picturesInCells, pictureCount: images.length };
};
