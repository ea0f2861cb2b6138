import {
  isKeptPassword,
  lockMoved,
  readKeptPassword,
  triesAt,
  withOneMoreTry,
} from '../authentication';
import { selectPasswordTries, selectWaitSeconds } from '../selectors';
import { storeWhenPossible } from './storeWhenPossible';

/** The kept password. Where there is none to be had, the lock closes and says why. */
export const fetchKeptPassword =
  () =>
  async (dispatch, getState, { device }) => {
    try {
      const kept = await readKeptPassword(device);
      if (!kept) dispatch(lockMoved('owner'));
      return kept;
    } catch {
      dispatch(lockMoved('keychain'));
      return null;
    }
  };

/** Writes down what is left of the wait, for a relaunch. The next call makes up for a failed one. */
export const countWaitDown =
  () =>
  (dispatch, getState, { uptime }) =>
    dispatch(
      storeWhenPossible(
        state =>
          selectWaitSeconds(state) > 0 && {
            local: { passwordTries: triesAt(selectPasswordTries(state), uptime()) },
          }
      )
    ).catch(() => {});

export const forgetTries = () =>
  storeWhenPossible(state => selectPasswordTries(state) && { local: { passwordTries: null } });

/** Resolves to a falsy value during a wait. */
const recordTry = uptime =>
  storeWhenPossible(state => {
    const tries = triesAt(selectPasswordTries(state), uptime());
    return tries.waitMs === 0 && { local: { passwordTries: withOneMoreTry(tries) } };
  });

/**
 * Resolves to null for the right password, or to `{ current }` with the key of the problem. The try
 * is stored before it is checked, so that killing the app does not make a wrong guess free. On a
 * full disk it is counted in memory.
 */
export const provePassword =
  current =>
  async (dispatch, getState, { device, uptime }) => {
    if (current === '') return { current: 'missing' };
    const kept = await dispatch(fetchKeptPassword());
    if (!kept) return { current: 'unchecked' };
    if (!(await dispatch(recordTry(uptime)))) return { current: 'unchecked' };
    if (!(await isKeptPassword(device, kept, current))) return { current: 'wrong' };
    await dispatch(forgetTries());
    return null;
  };
