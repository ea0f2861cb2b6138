import { headingOf, LEFT_OUT, SHEET_FIELDS, TO_NOTES } from '../columns/columns';
import { currenciesOfTitles, currencyOfTables } from '../columns/currencies';
import { describeColumns, interpretTable } from '../columns/interpretTable';
import { createTableMemory } from '../memory/sheetMemory';
import { createQuestions } from '../questions/questions';
import { chooseSheets, sheetAnswerIdOf } from './chooseSheets';
import { compareRows, namePictures } from './compareRows';
import { decideRows } from './decideRows';
import { createLabelIds } from './labelIds';
import { readRows } from './readRows';
import { createRowIds } from './rowIds';

const TARGETS = {
  toNotes: TO_NOTES,
  leftOut: LEFT_OUT,
  fields: SHEET_FIELDS.map(field => ({ key: field.key, label: headingOf(field) })),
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
    .map((table, at) => ({ ...table, id: at }));

const hasNameColumn = ({ columns }) => columns.some(({ target }) => target === 'name');

/* eslint-disable no-param-reassign -- Rows are completed in place: there may be 50,000 of them. */

/** The rows of the chosen sheets in their order, each with an `id` and the `place` that people see. */
const arrangeRows = (rows, sheets, chosen) => {
  const others = chosen.flatMap(sheetIndex =>
    sheets[sheetIndex].otherRows.map(row => ({ ...row, kind: 'title', table: { sheetIndex } }))
  );
  const all = [...others, ...rows].sort(
    (a, b) => a.table.sheetIndex - b.table.sheetIndex || a.number - b.number
  );
  all.forEach(row => {
    const { sheetIndex, id } = row.table;
    row.id = `${sheetIndex}.${id}.${row.number}`;
    row.place = chosen.length > 1 ? `${row.number} (${sheets[sheetIndex].name})` : row.number;
  });
  return all;
};

/* eslint-enable no-param-reassign */

const headingsIdOf = ({ columns }) => `headings/${columns.map(({ id }) => id).sort()}`;

/** Answers go by heading, so tables that share the heading of their names need one question. */
const repeatsNameQuestion = ({ kind, value, proposal }, at, all) =>
  kind === 'name' &&
  !!(value ?? proposal) &&
  all.findIndex(one => one.kind === kind && (one.value ?? one.proposal) === (value ?? proposal)) <
    at;

/** Earlier answers are settled for the sheet that they were about. For another they are only defaults. */
const questionsToShow = (questions, tables, rows) => {
  const isSameSheet =
    rows.some(({ stored }) => stored) ||
    tables.every(table => questions.answerOf(headingsIdOf(table)));
  return questions
    .list()
    .filter((...each) => !repeatsNameQuestion(...each))
    .map(one => ({ ...one, isSettled: one.isRemembered && isSameSheet }));
};

const answersToRemember = (questions, tables, sheets, chosenSheets) => {
  const answers = [
    ...[...questions.answersToRemember()].filter(([id]) => !id.startsWith('match/')),
    ...(sheets.length > 1 ? sheets : []).map((sheet, at) => [
      sheetAnswerIdOf(sheet),
      chosenSheets.includes(at) ? 'yes' : 'no',
    ]),
  ];
  return answers.length > 0
    ? answers.concat(tables.map(table => [headingsIdOf(table), 'yes']))
    : [];
};

/**
 * Works out what importing a file would store, and stores nothing. `choices` holds the `sheets` that
 * the user chose and the `answers` by question id. Resolves to null once `isStale()` says that nobody
 * is waiting any more.
 */
export const planImport = async ({ fileName, sheets }, choices, given) => {
  const questions = createQuestions(choices.answers ?? {}, given.storedAnswers);
  const chosenSheets = choices.sheets ?? chooseSheets(sheets, { ...given, questions });
  const { labelIdOf, labelNameOf, created } = createLabelIds(given.labels, given.newId);
  const chosenTables = tablesOf(sheets, given.currency).filter(({ sheetIndex }) =>
    chosenSheets.includes(sheetIndex)
  );
  // A row with pictures counts twice, since its pictures are read in a pass of their own.
  const steps = chosenTables.reduce(
    (sum, { rows }) => sum + rows.length + rows.filter(row => row.pictures).length,
    0
  );
  let stepsDone = 0;
  const onRowsRead = count => {
    stepsDone += count;
    given.onProgress?.(stepsDone / steps);
  };
  const context = { ...given, questions, chosenSheets, labelIdOf, onRowsRead };
  context.rowIdOf = createRowIds(context.sha256);

  const tables = [];
  for (const table of chosenTables) {
    const interpreted = await interpretTable(table, context);
    tables.push({
      ...interpreted,
      memory: createTableMemory(interpreted, labelNameOf, given.currency),
    });
  }
  if (context.canChangeCurrency) context.currency = currencyOfTables(tables, context);

  let readRowsSoFar = [];
  for (const table of tables.filter(hasNameColumn)) {
    const read = await readRows(table, context);
    if (!read) return null;
    readRowsSoFar = readRowsSoFar.concat(read);
  }
  const rows = arrangeRows(readRowsSoFar, sheets, chosenSheets);
  const picturesByName = await namePictures(rows, context);
  await compareRows(rows, context);

  const sumOf = (items, countOf) => items.reduce((sum, item) => sum + (countOf(item) ?? 0), 0);
  return decideRows({
    ...{ fileName, chosenSheets, rows, picturesByName },
    sheetsLeftOut: sheets.filter((_, at) => !chosenSheets.includes(at)).map(({ name }) => name),
    currency: context.currency,
    targets: TARGETS,
    tables: tables.map(table => ({
      id: table.id,
      sheetName: table.sheetName,
      headingRow: table.headingRow,
      hasKnownHeading: table.knownHeadings > 0,
      hasNameColumn: hasNameColumn(table),
      columns: describeColumns(table, questions),
    })),
    questions: questionsToShow(questions, tables, rows),
    answersToRemember: answersToRemember(questions, tables, sheets, chosenSheets),
    newLabels: created(),
    picturesOffRows:
      sumOf(chosenSheets, at => sheets[at].pictureCount) -
      sumOf(rows, row => row.piece && row.pictures?.length),
  });
};
