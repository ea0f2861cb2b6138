import { ITEMS_PER_SLICE, letScreenDrawIfDue, memoizeByValue } from '../../../utilities';
import { FIELD_BY_KEY, headingOf } from '../columns/columns';
import { createPieceReader } from './pieceReader';
import { isPieceId } from './rowIds';
import { createRowJudge } from '../questions/rowQuestions';
import { isWishList, meaningOfTitle } from '../questions/titleQuestions';
import { joinContinuedRows } from '../tables/continuedRows';
import { wordsIn } from '../words';

// Spelt out in each case, as every cell is looked up.
const DITTOS = new Set(
  wordsIn('ditto').flatMap(word => [
    word,
    word.toUpperCase(),
    word[0].toUpperCase() + word.slice(1),
  ])
);

/** A category merged down several rows is that of each. A name or an amount is not. */
const withMergedCells = ({ cells, fromAbove }, columns) => {
  if (!fromAbove) return cells;
  const isShared = ({ field }) => field !== FIELD_BY_KEY.name && field?.kind !== 'money';
  const filled = [...cells];
  columns.filter(isShared).forEach(({ index }) => {
    filled[index] ||= fromAbove[index] ?? '';
  });
  return filled;
};

const holdsRemarks = ({ field, holdsYesOrNo }) =>
  field ? field.kind === 'longText' : !holdsYesOrNo;

const withoutDittos = (cells, above) =>
  above && cells.some(DITTOS.has, DITTOS)
    ? cells.map((cell, index) => (DITTOS.has(cell) && above[index]) || cell)
    : cells;

/**
 * Reads each of an interpreted table's rows. One that is no piece has the `kind` of `total`, `section`,
 * `wish`, `nameless` or `copy`. Resolves to undefined once `context.isStale()`.
 */
export const readRows = async (table, planContext) => {
  const { columns, width, isOwnExport, unguard, numberTexts, titleCurrencies } = table;
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const [nameIndex, idIndex, statusIndex] = ['name', 'id', 'status'].map(indexOf);
  const rows = joinContinuedRows(table, nameIndex);
  const context = {
    ...planContext,
    headings: table.headings,
    remarkIndexes: columns.filter(holdsRemarks).map(({ index }) => index),
    ...{ width, isOwnExport, unguard, numberTexts, titleCurrencies },
    labelIdOf: (type, name) => planContext.labelIdOf(type, name, { allowsSingular: !isOwnExport }),
  };
  const readPiece = createPieceReader(columns, context);
  const judgeRow = createRowJudge({ ...table, rows }, nameIndex, context);
  const misfits = new Map(
    columns.filter(({ misfit }) => misfit).map(({ index, misfit }) => [index, misfit])
  );

  const hasOtherTitles = table.isOneOfSeveral || rows.some(row => row.isAboveHeadings);
  const sheetTitle = meaningOfTitle(table.sheetName, context.chosenSheets.length > 1, context);
  const isWishStatus = memoizeByValue(isWishList);
  let tableTitle = meaningOfTitle(table.title, hasOtherTitles, context);
  let titles = [tableTitle, sheetTitle].filter(Boolean);
  let above;

  const kindOf = (row, piece, next) => {
    const { kind, title } = judgeRow(row, piece, next);
    // A title over repeated headings takes the place of the one over the first.
    if (title && row.isAboveHeadings) tableTitle = undefined;
    if (title) titles = [title, tableTitle, sheetTitle].filter(Boolean);
    const wishList = titles.find(one => one.isWish);
    wishList?.ask?.();
    const isWish = !!wishList || isWishStatus(row.cells[statusIndex] ?? '');
    return kind ?? (isWish ? 'wish' : undefined);
  };

  const readRow = (row, next) => {
    const { cells } = row;
    const isExported = isPieceId(cells[idIndex]);
    above = isExported ? cells : withoutDittos(withMergedCells(row, columns), above);
    const read = readPiece(above, titles, row.notes);
    const summaryKind = isExported ? undefined : kindOf(row, read.piece, next);
    if (!read.piece.name) return { ...row, table, kind: summaryKind ?? 'nameless' };
    if (!summaryKind) read.doubts?.forEach(({ ask }) => ask());

    const { id, isCopy } = context.rowIdOf(row.firstCells ?? cells, cells[idIndex]);
    read.piece.id = id;
    read.hasOwnId = isExported && id === cells[idIndex].toLowerCase();
    if (cells[width])
      read.problems.unshift({ column: width, cell: cells[width], problem: 'extraCell' });
    // A column that did not fit is one problem, named at its first cell.
    misfits.forEach((field, column) => {
      if (!cells[column]) return;
      const params = { field: headingOf(field) };
      read.problems.push({ column, cell: cells[column], problem: 'otherColumn', params });
      misfits.delete(column);
    });
    return Object.assign(read, row, { table, kind: summaryKind ?? (isCopy ? 'copy' : undefined) });
  };

  const result = [];
  for (let at = 0; at < rows.length; at += 1) {
    if (at > 0 && at % ITEMS_PER_SLICE === 0) {
      context.onRowsRead(ITEMS_PER_SLICE);
      await letScreenDrawIfDue();
      if (context.isStale?.()) return undefined;
    }
    result.push(readRow(rows[at], rows[at + 1]));
  }
  return result;
};
