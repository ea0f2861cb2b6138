import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CsvActions, decideRows } from '../../src/actions';
import { foldText } from '../../src/utilities';
import { startHeadlessApp } from './headlessApp';
import { createNodeDevice } from './nodeDevice';

/** Adds to a headless app shortcuts for spreadsheets given as text or bytes. */
export const withSheets = app => {
  const { device } = app;
  const pick = content => {
    device.nextPick = join(device.folder, 'sheet.csv');
    writeFileSync(device.nextPick, content);
    return app.dispatch(CsvActions.pickSheet());
  };
  const planFor = async (file, { sheets, answers: byId, say = {}, takesProposals, oneByOne }) => {
    let answers = { ...byId };
    for (;;) {
      const plan = await app.dispatch(CsvActions.previewSheet(file, { sheets, answers }));
      const namesPart = ({ cells, rowText }) => say[(rowText ?? cells[0]).split(' · ')[0]];
      const answerTo = ({ kind, heading, cells, row, proposal, rowText }) =>
        say[rowText?.split(' · ')[0]] ??
        (kind === 'value' ? undefined : say[heading]) ??
        say[cells[0]?.split(' · ')[0]] ??
        say[row?.number] ??
        say[kind] ??
        (takesProposals ? proposal : undefined);
      const columns = plan.tables.flatMap(table => table.columns);
      const next = Object.assign(
        {},
        ...plan.questions
          .flatMap(one => (oneByOne && one.listParts?.().some(namesPart) ? one.listParts() : one))
          .filter(question => question.options.includes(answerTo(question)))
          .map(question => question.answersFor(answerTo(question))),
        answers
      );
      if (Object.keys(next).length === Object.keys(answers).length) return { ...plan, columns };
      answers = next;
    }
  };
  /**
   * `say` answers the questions about a heading, a cell, a row's number or a kind, and `targets` sets
   * columns by heading. With `oneByOne` it answers a question's parts, by cell or by a piece's name.
   * `ticks` is by row number, and `updatesAll` ticks every change.
   */
  const preview = async (content, { ticks = {}, updatesAll, targets = {}, ...choices } = {}) => {
    const chosen = Object.entries(targets).map(([heading, to]) => [
      `column/${foldText(heading)}`,
      to,
    ]);
    const answers = { ...Object.fromEntries(chosen), ...choices.answers };
    const plan = await planFor(await pick(content), { ...choices, answers });
    const ticked = plan.rows.flatMap(row => [
      [row.id, ticks[row.number]],
      ...(row.changes ?? []).map(({ id }) => [id, ticks[row.number] ?? updatesAll]),
    ]);
    return {
      ...decideRows(plan, Object.fromEntries(ticked)),
      placesOf: kind => plan.rows.filter(row => row.kind === kind).map(row => row.place),
    };
  };
  return {
    ...app,
    pick,
    preview,
    importSheet: async (content, answers) => {
      const plan = await preview(content, answers);
      return { ...plan, ...(await app.dispatch(CsvActions.importPlan(plan))) };
    },
    exportText: async () => {
      await app.dispatch(CsvActions.exportPieces());
      return readFileSync(device.shared.at(-1).path, 'utf8');
    },
  };
};

/** The app without screens on 15 June 2026, with those shortcuts. */
export const startSheetApp = async locale => {
  const device = createNodeDevice();
  device.time = new Date(2026, 5, 15, 12).getTime();
  device.locale = { ...device.locale, ...locale };
  return withSheets(await startHeadlessApp({ device }));
};
