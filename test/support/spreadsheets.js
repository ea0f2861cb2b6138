import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CsvActions, decideRows } from '../../src/actions';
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
  /** `fates` is by row number, and `updatesAll` takes every changed row. */
  const preview = async (content, { fates, updatesAll, ...answers } = {}) => {
    const plan = await app.dispatch(CsvActions.previewSheet(await pick(content), answers));
    const fateOf = row => fates?.[row.number] ?? (updatesAll && 'update');
    return {
      ...decideRows(plan, Object.fromEntries(plan.rows.map(row => [row.id, fateOf(row)]))),
      columns: plan.tables.flatMap(table => table.columns),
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
