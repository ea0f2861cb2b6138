import { isUndone } from '../../../records';
import { inChunks, letScreenDraw } from '../../../utilities';
import { headingOf, LEFT_OUT, ROWS_PER_SLICE, SHEET_FIELDS, TO_NOTES } from '../columns/columns';
import { currenciesOfTitles, currencyOfTables } from '../columns/currencies';
import { decideRows } from './decideRows';
import { findKnownPieces } from './findKnownPieces';
import { isNameHeading } from '../columns/headings';
import { createLabelIds } from './labelIds';
import { changesFor, fieldsChangedBy } from './pieceChanges';
import { readRows } from './readRows';
import { createRowIds, nextIdAfter } from './rowIds';
import { describeColumn, interpretTable } from '../columns/interpretTable';
import { createTitles } from '../tables/titles';

const TARGETS = {
  toNotes: TO_NOTES,
  leftOut: LEFT_OUT,
  fields: SHEET_FIELDS.map(field => ({ key: field.key, label: headingOf(field) })),
};

// More than a table can have, so that a column keeps its id whichever sheets are chosen.
const COLUMN_IDS_PER_TABLE = 1000;

/** The first sheet with a column of names and other headings that we know, or the nearest to it. */
const likeliestSheetIn = sheets => {
  const scores = sheets.map(
    ({ tables: [{ headings, knownHeadings }] }) =>
      Math.min(knownHeadings, 3) + (headings.some(isNameHeading) ? 3 : 0)
  );
  return scores.indexOf(Math.max(...scores));
};

const tablesOf = (sheets, currency) =>
  sheets
    .flatMap(({ tables, otherRows, name, numberTexts }, sheetIndex) => {
      const titleCurrencies = currenciesOfTitles(otherRows, currency);
      return tables.map(table => ({
        ...table,
        sheetIndex,
        sheetName: name,
        numberTexts,
        titleCurrencies,
      }));
    })
    .map((table, at) => ({ ...table, firstColumnId: at * COLUMN_IDS_PER_TABLE }));

const hasNameColumn = ({ columns }) => columns.some(({ target }) => target === 'name');

/** A row whose piece was deleted becomes a new piece. An id whose import was undone is free again. */
const livingIdFor = (id, context) => {
  const stored = context.findPiece(id);
  return stored?.deleted && !isUndone(stored)
    ? livingIdFor(nextIdAfter(id, context.sha256), context)
    : id;
};

/* eslint-disable no-param-reassign -- Rows are completed in place: there may be 50,000 of them. */

/** Gives each row that is a piece its `kind`: `new`, or `known` or `changed` with its `stored` piece. */
const compareWithCollection = async (rows, context) => {
  const named = rows.filter(({ piece }) => piece);
  named.forEach(({ piece }, at) => {
    piece.id = livingIdFor(piece.id, context);
    // Newest first is then the file's order.
    piece.createdAt = context.now - at;
  });
  const pieceRows = named.filter(({ kind }) => !kind);
  const known = await findKnownPieces(pieceRows, context);
  for (const slice of inChunks(pieceRows, ROWS_PER_SLICE)) {
    slice.forEach(row => {
      row.stored = known.get(row);
      row.kind = 'new';
      if (!row.stored) return;
      row.changes = changesFor(row.stored, row, context);
      row.changedFields = Object.keys(row.changes).length > 0 ? fieldsChangedBy(row.changes) : [];
      if (row.stored.photos) row.pictures = undefined;
      row.kind = row.changedFields.length > 0 || row.pictures ? 'changed' : 'known';
    });
    if (known.size > ROWS_PER_SLICE) await letScreenDraw();
  }
};

/** The rows of the chosen sheets in their order, each with an `id` and the `place` that people see. */
const arrangeRows = (rows, sheets, chosen) => {
  const others = chosen.flatMap(sheetIndex =>
    sheets[sheetIndex].otherRows.map(row => ({ ...row, kind: 'title', table: { sheetIndex } }))
  );
  const all = [...others, ...rows].sort(
    (a, b) => a.table.sheetIndex - b.table.sheetIndex || a.number - b.number
  );
  all.forEach(row => {
    const { sheetIndex, firstColumnId } = row.table;
    row.id = `${sheetIndex}.${firstColumnId}.${row.number}`;
    row.place = chosen.length > 1 ? `${row.number} (${sheets[sheetIndex].name})` : row.number;
  });
  return all;
};

/* eslint-enable no-param-reassign */

/**
 * Works out what importing a file would store, and stores nothing. `answers` holds the user's
 * corrections: the `sheets` to read, `targets` by column id and `flips` by a guess's id. Resolves to
 * null once `context.isStale()` says that nobody is waiting any more.
 */
export const planImport = async ({ fileName, sheets }, answers, context) => {
  const chosenSheets = answers.sheets ?? [likeliestSheetIn(sheets)];
  const tables = [];
  for (const table of tablesOf(sheets, context.currency).filter(({ sheetIndex }) =>
    chosenSheets.includes(sheetIndex)
  )) {
    tables.push(await interpretTable(table, answers, context));
  }
  const currency = context.canChangeCurrency
    ? currencyOfTables(tables, context.currency)
    : context.currency;

  const { labelIdOf, created } = createLabelIds(context.labels, context.newId);
  const rowContext = { ...context, currency, labelIdOf, rowIdOf: createRowIds(context.sha256) };
  const findings = new Map();
  const titles = createTitles(answers.flips);
  let rows = [];
  for (const table of tables.filter(hasNameColumn)) {
    const read = await readRows(table, rowContext, findings, titles.meaningOf);
    if (!read) return null;
    rows = rows.concat(read);
  }
  const picturesOnRows = rows.reduce(
    (sum, row) => sum + ((row.piece && row.pictures?.length) || 0),
    0
  );
  await compareWithCollection(rows, context);

  const sumOf = key => chosenSheets.reduce((sum, at) => sum + (sheets[at][key] ?? 0), 0);
  return decideRows({
    fileName,
    currency,
    chosenSheets,
    targets: TARGETS,
    tables: tables.map(table => ({
      id: table.firstColumnId,
      sheetName: table.sheetName,
      headingRow: table.headingRow,
      hasKnownHeading: table.knownHeadings > 0,
      hasNameColumn: hasNameColumn(table),
      columns: table.columns.map(column => describeColumn(column, findings.get(column.id))),
    })),
    titleGuesses: titles.guesses(),
    rows: arrangeRows(rows, sheets, chosenSheets),
    newLabels: created(),
    hasUnreadPictures: !!sheets[0].hasUnreadPictures,
    picturesInCells: sumOf('picturesInCells'),
    picturesOffRows: sumOf('pictureCount') - picturesOnRows,
  });
};
