import { describeError } from '../localization';
import { alignCurrencies } from '../records';
import {
  selectCollection,
  selectDeviceId,
  selectHasUnsentChanges,
  selectHasUntriedChanges,
  selectIsSyncPaused,
  selectSyncReport,
} from '../selectors';
import { storeBatch } from '../store';
import { ACCOUNT_CHANGED, cycleEnded, runCycle, syncStopped } from '../sync';
import { createQueue, memoizeByObject } from '../utilities';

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
    const cycle = async () => {
      turns.waiting = null;
      const deviceId = selectDeviceId(getState());
      const report = selectIsSyncPaused(getState())
        ? {}
        : await dispatch(runCycle()).catch(reportOf);
      const wasReset = selectDeviceId(getState()) !== deviceId;
      dispatch(cycleEnded({ ...(wasReset ? {} : report), provider: device.cloud.provider }));
    };
    // Background time is asked for before waiting, as a phone freezes an app that is off screen.
    turns.waiting ??= device.presence.keepRunning(() => turns.inTurn(cycle));
    return turns.waiting;
  };

/** Syncs on each return to the app, and on leaving it with unsent changes. Returns a stopper. */
const followPresence =
  () =>
  (dispatch, getState, { device }) =>
    device.presence.subscribe(presence => {
      if (presence === 'foreground' || selectHasUnsentChanges(getState())) dispatch(run());
    });

/** Resolves once the cycles under way have ended, and an edit that they missed has had its own. */
const finish =
  () =>
  async (dispatch, getState, { database }) => {
    await turnsOf(database).inTurn(() => {});
    if (selectHasUntriedChanges(getState())) await dispatch(run());
  };

/** Ends a running cycle at its next step, and lets no other begin. */
const stop = () => syncStopped();

/** Asks for the owner's Google account, between cycles so that none spans two accounts. */
const connect =
  () =>
  async (dispatch, getState, { database, device }) => {
    await turnsOf(database).inTurn(device.cloud.connect);
    await dispatch(run());
  };

const runAfterStoring = local => async dispatch => {
  await dispatch(storeBatch({ local }));
  await dispatch(run());
};

const resume = () => runAfterStoring({ isSyncPaused: null });

/** Forgets the earlier cloud account, so that the collection joins the one now signed in. */
const acceptAccount = () =>
  runAfterStoring({
    syncMarker: null,
    syncCursor: null,
    syncSweep: null,
    syncUncheckedFiles: null,
    lastSyncedAt: null,
  });

/**
 * Stores the user's `{ currency, isMislabelled }`, which lets the other device's file be merged.
 */
const answerCurrency =
  answer =>
  async (dispatch, getState, { device }) => {
    const { setting } = selectSyncReport(getState()).currencyClash ?? {};
    const theirs = { records: setting ? [setting] : [], conflicts: [] };
    await dispatch(
      storeBatch(state => {
        const stamp = { now: device.now(), deviceId: selectDeviceId(state) };
        return alignCurrencies(selectCollection(state), theirs, { stamp, answer }).batch;
      })
    );
    await dispatch(run());
  };

export const SyncActions = {
  acceptAccount,
  answerCurrency,
  connect,
  finish,
  followPresence,
  resume,
  run,
  stop,
};
