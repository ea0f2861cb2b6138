import { createSelector } from '@reduxjs/toolkit';

import {
  CURRENCY_SETTING_ID,
  fileNamesInUndo,
  fileNamesOfAll,
  finderOf,
  findInTable,
} from '../records';
import { LOCAL_KEYS } from '../store/localKeys';

export const selectTables = state => state.records;

export const selectTable = type => state => state.records[type];

/** A record by id, even a deleted one. */
export const selectRecord = (state, type, id) => findInTable(state.records[type], id);

export const selectLive = type =>
  createSelector([selectTable(type)], table => table.rows.filter(record => !record.deleted));

export const selectPieces = selectLive('jewelry');

/** Every record of every type, tombstones included. */
export const selectAllRecords = createSelector([selectTables], tables =>
  [].concat(...Object.values(tables).map(table => table.rows))
);

/** Conflict copies: each is `{ id, cell, stamp, record }`, where `record` holds the value that lost. */
export const selectConflicts = state => state.conflicts;

/** Every record and conflict copy. */
export const selectCollection = state => ({
  records: selectAllRecords(state),
  conflicts: selectConflicts(state),
});

export const selectLocal = (state, key) => state.local[key] ?? undefined;

export const selectDeviceId = state => selectLocal(state, LOCAL_KEYS.deviceId);

export const selectDraft = state => selectLocal(state, LOCAL_KEYS.draft);

/** The Undo that `commitEdits` was asked to keep, with the details that it was given. */
export const selectKeptUndo = state => selectLocal(state, LOCAL_KEYS.keptUndo);

export const selectAreAmountsHidden = state =>
  selectLocal(state, LOCAL_KEYS.areAmountsHidden) === true;

export const selectLastBackupAt = state => selectLocal(state, LOCAL_KEYS.lastBackupAt);

export const selectToday = state => state.today;

export const selectCurrencySetting = state => selectRecord(state, 'setting', CURRENCY_SETTING_ID);

export const selectCurrency = state => selectCurrencySetting(state).currency;

/** What `showValue` needs. */
export const selectShowContext = createSelector(
  [selectTables, selectCurrency],
  (tables, currency) => ({ currency, find: finderOf(tables) })
);

/** The values of a draft, and of the records that its form has set aside and not yet saved. */
const valuesInDraft = draft =>
  [draft, ...(draft?.setAside ?? [])].flatMap(one => one?.values ?? []);

/** The files that a record, a tombstone, a conflict copy, a draft, the photo queue or an Undo names. */
export const selectFileNamesInUse = createSelector(
  [
    selectAllRecords,
    selectConflicts,
    selectDraft,
    state => selectLocal(state, LOCAL_KEYS.photoQueue),
    selectKeptUndo,
  ],
  (records, conflicts, draft, queue, undo) =>
    new Set([
      ...fileNamesOfAll(records.concat(valuesInDraft(draft), queue ?? []), conflicts),
      ...(undo ? fileNamesInUndo(undo) : []),
    ])
);
