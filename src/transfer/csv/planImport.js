import { letScreenDraw, tidyLine } from '../../utilities';
import { headingOf, LEFT_OUT, ROWS_PER_SLICE, SHEET_FIELDS, TO_NOTES } from './columns';
import { currencyOfSheet } from './currencies';
import { unguardText } from './textGuard';
import { createLabelIds } from './labelIds';
import { matchColumns } from './matchColumns';
import { settleNotation } from './notation';
import { createPieceReader } from './pieceReader';
import { createRowIds } from './rowIds';

const TARGETS = {
  toNotes: TO_NOTES,
  leftOut: LEFT_OUT,
  fields: SHEET_FIELDS.map(field => ({ key: field.key, label: headingOf(field) })),
};

const hasName = cell => !!cell && (/^\w/.test(cell) || !!tidyLine(unguardText(cell)));

/** Adds each column's `notation`, and as `guesses` the parts of it that the owner may flip. */
const settleColumns = async (sheet, answers, locale) => {
  const matched = matchColumns(sheet, answers.targets);
  const columns = [];
  for (const column of matched) {
    const notation = {};
    const guesses = [];
    const settled = Object.entries(settleNotation(sheet.rows, column, matched, locale));
    settled.forEach(([name, { value, example, options }]) => {
      const id = `${column.index}.${name}`;
      notation[name] = (options && answers.flips?.[id]) ?? value;
      if (options) guesses.push({ id, name, value: notation[name], example, options });
    });
    columns.push({ ...column, notation, guesses });
    if (settled.length > 0 && sheet.rows.length > ROWS_PER_SLICE) await letScreenDraw();
  }
  return columns;
};

/**
 * Works out what importing a sheet would store, and stores nothing. `answers` holds the owner's
 * corrections: `targets` by column index and `flips` by a guess's id. Resolves to null once
 * `context.isStale()` says that nobody is waiting any more.
 */
export const planImport = async (sheet, answers, context) => {
  const columns = await settleColumns(sheet, answers, context.locale);
  const columnFor = key => columns.find(({ target }) => target === key);
  const nameIndex = columnFor('name')?.index;
  const idIndex = columnFor('id')?.index;
  const plan = {
    columns,
    targets: TARGETS,
    hasNameColumn: nameIndex !== undefined,
    currency: context.canChangeCurrency
      ? currencyOfSheet(sheet.rows, columns, context.currency)
      : context.currency,
    pieces: [],
    labels: [],
    problems: [],
    namelessRows: [],
    knownRows: [],
  };
  if (!plan.hasNameColumn) return plan;

  const isOwnExport = idIndex !== undefined && !!columnFor('currency');
  const { labelIdOf, created } = createLabelIds(context.labels, {
    newId: context.newId,
    allowsSingular: !isOwnExport,
  });
  const rowIdOf = createRowIds(context.sha256);
  let row;
  const report = (column, cell, { problem, params }) =>
    plan.problems.push({ row, column, heading: sheet.headings[column], cell, problem, params });
  const readPiece = createPieceReader(
    columns,
    { today: context.today, currency: plan.currency, width: sheet.width, isOwnExport, labelIdOf },
    report
  );

  const addRow = (cells, at) => {
    row = sheet.rowNumbers[at];
    if (!hasName(cells[nameIndex])) return plan.namelessRows.push(row);
    const { id, isCopy } = rowIdOf(cells, cells[idIndex]);
    if (isCopy || context.isAlreadyHere(id)) return plan.knownRows.push(row);
    if (cells[sheet.width]) {
      report(sheet.width, cells[sheet.width], { problem: 'extraCell' });
    }
    // Newest first is then the file's order.
    return plan.pieces.push(readPiece(cells, id, context.now - at));
  };
  for (let at = 0; at < sheet.rows.length; at += 1) {
    if (at > 0 && at % ROWS_PER_SLICE === 0) {
      await letScreenDraw();
      if (context.isStale?.()) return null;
    }
    addRow(sheet.rows[at], at);
  }
  return { ...plan, labels: created() };
};
