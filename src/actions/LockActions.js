import {
  appLeft,
  appReturned,
  discardKeptPassword,
  findPasswordProblems,
  keepPassword,
  lockMoved,
  resetBegan,
  wasAwayTooLong,
} from '../authentication';
import { translate } from '../localization';
import {
  selectHasPassword,
  selectLeftAt,
  selectLockRound,
  selectLockStage,
  selectUsesBiometrics,
  selectWaitSeconds,
} from '../selectors';
import { storeBatch } from '../store';
import { foldText, UserError } from '../utilities';
import { PasswordActions } from './PasswordActions';
import { ResetActions } from './ResetActions';

/**
 * The database alone says whether there is a password, so the records and their lock come and go
 * in one transaction. A hash in the keychain without `hasPassword` is left over from an uninstall
 * or a Reset.
 */
const load =
  () =>
  async (dispatch, getState, { device }) => {
    if (selectHasPassword(getState())) {
      await dispatch(PasswordActions.countWaitDown());
      if (await dispatch(PasswordActions.fetchKept())) dispatch(lockMoved('password'));
      return;
    }
    await discardKeptPassword(device).catch(() => {});
    dispatch(lockMoved('open'));
  };

const noticePresence =
  place =>
  (dispatch, getState, { device, uptime }) => {
    const moment = { now: device.now(), uptime: uptime() };
    const leftAt = selectLeftAt(getState());
    if (place === 'background') dispatch(appLeft(leftAt ?? moment));
    else if (leftAt) {
      const mustLock = selectHasPassword(getState()) && wasAwayTooLong(leftAt, moment);
      if (mustLock) device.presence.dismissSheets();
      dispatch(appReturned({ mustLock }));
    }
  };

/** A proof counts only if the lock has not closed again while it was being given. */
const moveIfSameRound = (round, stage) => (dispatch, getState) => {
  if (round === selectLockRound(getState())) dispatch(lockMoved(stage));
};

const unlock =
  ({ current }) =>
  async (dispatch, getState) => {
    const round = selectLockRound(getState());
    const problems = await dispatch(PasswordActions.prove(current));
    if (!problems) dispatch(moveIfSameRound(round, 'open'));
    return problems;
  };

/** Whatever else the prompt ends in, the password is still asked for and no try is counted. */
const unlockByBiometrics =
  () =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    const isOffered = selectLockStage(state) === 'password' && selectUsesBiometrics(state);
    if (!isOffered || selectWaitSeconds(state) > 0) return;
    if ((await device.biometrics.prompt(translate('lock:biometrics.prompt'))) !== 'passed') return;
    // A failed write must not keep the owner out; the count merely stays.
    await dispatch(PasswordActions.forgetTries()).catch(() => {});
    dispatch(moveIfSameRound(selectLockRound(state), 'open'));
  };

/** Resolves to false on cancel. The browser has no owner to ask. */
const isOwner = async (device, message) => {
  const outcome = await device.biometrics.checkOwner(translate(message));
  if (outcome === 'impossible') throw new UserError('lock:owner.impossible');
  if (outcome === 'failed') throw new UserError('lock:owner.failed');
  return outcome === 'passed' || outcome === 'absent';
};

/** A phone's backup leaves out the password, so on a restored phone its own unlock is asked for. */
const confirmOwner =
  () =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    if (selectLockStage(state) === 'owner' && (await isOwner(device, 'lock:owner.prompt'))) {
      dispatch(moveIfSameRound(selectLockRound(state), 'newPassword'));
    }
  };

const replaceLostPassword =
  form =>
  async (dispatch, getState, { device }) => {
    const state = getState();
    if (selectLockStage(state) !== 'newPassword') throw new UserError('lock:owner.failed');
    const problems = findPasswordProblems(form);
    if (problems) return problems;
    await dispatch(
      storeBatch({ local: { usesBiometrics: null, passwordTries: null } }, { mayDefer: true })
    );
    await keepPassword(device, form.password);
    dispatch(
      lockMoved(selectLockRound(state) === selectLockRound(getState()) ? 'open' : 'password')
    );
    return null;
  };

/** Erases this device's collection, and with it the password. The trial is not touched. */
const reset =
  ({ confirmation }) =>
  async (dispatch, getState, { device }) => {
    if (foldText(confirmation) !== foldText(translate('lock:reset.word'))) {
      return { confirmation: 'unconfirmed' };
    }
    if (!(await isOwner(device, 'lock:reset.prompt'))) return {};
    dispatch(resetBegan());
    try {
      await dispatch(ResetActions.wipe({ isSyncPaused: true }));
    } finally {
      await dispatch(load());
    }
    return null;
  };

export const LockActions = {
  load,
  noticePresence,
  unlock,
  unlockByBiometrics,
  confirmOwner,
  replaceLostPassword,
  reset,
};
