import { createAction } from '@reduxjs/toolkit';

import { describeError } from '../localization';
import { asDeleted } from '../records';
import {
  selectDeviceId,
  selectHasUnsentChanges,
  selectIsSyncPaused,
  selectRecord,
  selectSettledIds,
} from '../selectors';
import { ACCOUNT_CHANGED } from '../sync';
import { createQueue, memoizeByObject } from '../utilities';
import { commitEdits, storeBatch, storeLocal } from './commitEdits';
import { runCycle } from './syncCycle';

export { cycleStarted, photosArrived, stateSent } from './syncCycle';

export const cycleEnded = createAction('Sync/ended');

const OUTCOME_BY_ERROR = { [ACCOUNT_CHANGED]: 'accountChanged', 'sync:problems.signedOut': 'off' };

const turnsOf = memoizeByObject(() => ({ inTurn: createQueue(), waiting: null }));

const reportOf = error => ({
  outcome: OUTCOME_BY_ERROR[error?.key] ?? 'failed',
  problem: describeError(error),
});

/** Runs one cycle after any that is running, and never rejects. Calls that wait share a cycle. */
const run =
  () =>
  (dispatch, getState, { database, device }) => {
    const turns = turnsOf(database);
    turns.waiting ??= turns.inTurn(async () => {
      turns.waiting = null;
      const deviceId = selectDeviceId(getState());
      const report = selectIsSyncPaused(getState())
        ? {}
        : await dispatch(runCycle()).catch(reportOf);
      const isWiped = selectDeviceId(getState()) !== deviceId;
      dispatch(cycleEnded({ ...(isWiped ? {} : report), provider: device.cloud.provider }));
    });
    return turns.waiting;
  };

/** Syncs on each return to the app, and on leaving it with unsent changes. Returns a stopper. */
const followPresence =
  () =>
  (dispatch, getState, { device }) =>
    device.presence.subscribe(presence => {
      if (presence === 'foreground' || selectHasUnsentChanges(getState())) dispatch(run());
    });

/** Asks for the owner's Google account, between cycles so that none spans two accounts. */
const connect =
  () =>
  async (dispatch, getState, { database, device }) => {
    await turnsOf(database).inTurn(device.cloud.connect);
    await dispatch(run());
  };

const runAfterStoring = local => async dispatch => {
  await dispatch(storeLocal(local));
  await dispatch(run());
};

const resume = () => runAfterStoring({ isSyncPaused: null });

/** Forgets the earlier cloud account, so that the collection joins the one now signed in. */
const acceptAccount = () =>
  runAfterStoring({ syncMarker: null, syncCursor: null, syncSweep: null, lastSyncedAt: null });

/** The id is remembered and synced, so that the copy leaves every device and stays away. */
const dismissConflict = ({ id }) =>
  storeBatch(state => ({
    droppedConflictIds: [id],
    local: { settledIds: [...new Set([...selectSettledIds(state), id])] },
  }));

/** Saves the copy as a new edit. A delete is done anew, as its tombstone may have been purged. */
const restoreConflict = conflict => async dispatch => {
  const { record } = conflict;
  await dispatch(
    commitEdits(state => [
      record.deleted ? asDeleted(selectRecord(state, record.type, record.id)) : record,
    ])
  );
  await dispatch(dismissConflict(conflict));
};

export const SyncActions = {
  acceptAccount,
  connect,
  dismissConflict,
  followPresence,
  restoreConflict,
  resume,
  run,
};
