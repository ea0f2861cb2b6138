import { createSelector } from '@reduxjs/toolkit';

import { CURRENCY_SETTING_ID, findInTable, photoNamesOfAll } from '../records';

export const selectTable = type => state => state.records[type];

/** A record by id, even a deleted one. */
export const selectRecord = (state, type, id) => findInTable(state.records[type], id);

export const selectLive = type =>
  createSelector([selectTable(type)], table => table.rows.filter(record => !record.deleted));

export const selectPieces = selectLive('jewelry');

/** Every record of every type, tombstones included. */
export const selectAllRecords = createSelector([state => state.records], tables =>
  [].concat(...Object.values(tables).map(table => table.rows))
);

/** Conflict copies: each is `{ id, record }`, where `record` is the version that lost. */
export const selectConflicts = state => state.conflicts;

export const selectLocal = (state, key) => state.local[key] ?? undefined;

export const selectDeviceId = state => selectLocal(state, 'deviceId');

export const selectDraft = state => selectLocal(state, 'draft');

export const selectToday = state => state.today;

export const selectCurrencySetting = state => selectRecord(state, 'setting', CURRENCY_SETTING_ID);

export const selectCurrency = state => selectCurrencySetting(state).currency;

/** The photos that a record, a tombstone, a conflict copy or an unsaved form still names. */
export const selectPhotoNamesInUse = createSelector(
  [selectAllRecords, selectConflicts, selectDraft],
  (records, conflicts, draft) =>
    new Set(photoNamesOfAll(records.concat(draft?.values ?? []), conflicts))
);
