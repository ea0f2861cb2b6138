import { createSelector } from '@reduxjs/toolkit';

import { fileNamesOfAll } from '../records';
import { LOCAL_KEYS } from '../store/localKeys';
import { selectAllRecords, selectConflicts, selectLocal } from './records';

const AFTER_SAVE_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LONGEST_WAIT_MS = 5 * 60 * 1000;
const NO_IDS = [];

/** A count that grows whenever photo files arrive from the cloud or a backup. */
export const selectPhotoArrivals = state => state.sync.photoArrivals;

export const selectChangeCount = state => state.sync.changeCount;

export const selectHasUnsentChanges = state => state.sync.changeCount !== state.sync.sentCount;

export const selectHasUntriedChanges = state => state.sync.changeCount !== state.sync.triedCount;

export const selectIsSyncPaused = state => selectLocal(state, LOCAL_KEYS.isSyncPaused) === true;

export const selectLastSyncedAt = state => selectLocal(state, LOCAL_KEYS.lastSyncedAt);

/** The ids of the settled conflict copies: those that were restored or dismissed on any device. */
export const selectSettledIds = state => selectLocal(state, LOCAL_KEYS.settledIds) ?? NO_IDS;

/** The photos and papers to sync. Those of an unsaved form stay on the phone. */
export const selectSyncedFileNames = createSelector(
  [selectAllRecords, selectConflicts],
  fileNamesOfAll
);

/** What the last cycle found, with the cloud's `provider`. */
export const selectSyncReport = state => state.sync.report;

export const selectSyncProvider = state => state.sync.report.provider;

/** One of: off, paused, running, accountChanged, currencyClash, failed, waiting and done. */
export const selectSyncPhase = state => {
  const { report, isRunning } = state.sync;
  if (selectIsSyncPaused(state) && report.provider !== 'none') return 'paused';
  if (isRunning) return 'running';
  if (report.outcome !== 'done') return report.outcome ?? 'off';
  const isWaiting = report.needsUpdate || report.isFileWaiting || report.photosWaiting > 0;
  return isWaiting || selectHasUnsentChanges(state) ? 'waiting' : 'done';
};

/** `{ delay }` until the next cycle, as a new object whenever the wait should start again. */
export const selectNextCycle = createSelector(
  [
    selectSyncReport,
    state => state.sync.isRunning,
    state => state.sync.retries,
    state => state.sync.changeCount - state.sync.triedCount,
  ],
  (report, isRunning, retries, untriedChanges) => {
    if (isRunning) return null;
    if (report.hasMore) return { delay: 0 };
    if (untriedChanges > 0) return { delay: AFTER_SAVE_MS };
    const backoff = retries > 0 ? FIRST_RETRY_MS * 2 ** (retries - 1) : Infinity;
    return { delay: Math.min(backoff, LONGEST_WAIT_MS) };
  }
);
