import { letScreenDraw } from '../../utilities';
import { FIELD_BY_KEY, headingOf, ROWS_PER_SLICE } from './columns';
import { createPieceReader } from './pieceReader';
import { isPieceId } from './rowIds';
import { createSummaryTest } from './summaryRows';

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

/**
 * Reads each of a settled table's rows. One that is no piece has the `kind` of `total`, `section`,
 * `nameless` or `copy`. Resolves to undefined once `context.isStale()`.
 */
export const readRows = async (table, context, findings) => {
  const { columns, rows, width, isOwnExport, unguard, numberTexts } = table;
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const [nameIndex, idIndex] = [indexOf('name'), indexOf('id')];
  const labelIdOf = (type, name) => context.labelIdOf(type, name, { allowsSingular: !isOwnExport });
  const readPiece = createPieceReader(
    columns,
    {
      today: context.today,
      currency: context.currency,
      width,
      isOwnExport,
      unguard,
      numberTexts,
      labelIdOf,
    },
    findings
  );
  const summaryKindOf = createSummaryTest(table, nameIndex);
  const misfits = new Map(
    columns.filter(({ misfit }) => misfit).map(({ index, misfit }) => [index, misfit])
  );

  const readRow = row => {
    const { cells } = row;
    const read = readPiece(withMergedCells(row, columns));
    const summaryKind = isPieceId(cells[idIndex]) ? undefined : summaryKindOf(row, read.piece);
    if (!read.piece.name) return { ...row, table, kind: summaryKind ?? 'nameless' };

    const { id, isCopy } = context.rowIdOf(cells, cells[idIndex]);
    read.piece.id = id;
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
    if (at > 0 && at % ROWS_PER_SLICE === 0) {
      await letScreenDraw();
      if (context.isStale?.()) return undefined;
    }
    result.push(readRow(rows[at]));
  }
  return result;
};
