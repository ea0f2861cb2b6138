import {
  isKeptPassword,
  lockMoved,
  readKeptPassword,
  triesAt,
  withOneMoreTry,
} from '../authentication';
import { selectPasswordTries, selectWaitSeconds } from '../selectors';
import { storeBatch } from '../store';

/** Reads the password's hash. If it is missing or unreadable, the lock closes and says why. */
const fetchKept =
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

/** Stores what is left of the wait, so that it outlasts a relaunch. A failed write is ignored. */
const countWaitDown =
  () =>
  (dispatch, getState, { uptime }) =>
    dispatch(
      storeBatch(
        state =>
          selectWaitSeconds(state) > 0 && {
            local: { passwordTries: triesAt(selectPasswordTries(state), uptime()) },
          },
        { mayDefer: true }
      )
    ).catch(() => {});

const forgetTries = () =>
  storeBatch(state => selectPasswordTries(state) && { local: { passwordTries: null } }, {
    mayDefer: true,
  });

/** Resolves to a falsy value during a wait. */
const recordTry = uptime =>
  storeBatch(
    state => {
      const tries = triesAt(selectPasswordTries(state), uptime());
      return tries.waitMs === 0 && { local: { passwordTries: withOneMoreTry(tries) } };
    },
    { mayDefer: true }
  );

/**
 * Resolves to null for the right password, or to `{ current }` with the key of the problem. The try
 * is stored before it is checked, so that killing the app does not make a wrong guess free. On a
 * full disk it is counted in memory.
 */
const prove =
  current =>
  async (dispatch, getState, { device, uptime }) => {
    if (current === '') return { current: 'missing' };
    const kept = await dispatch(fetchKept());
    if (!kept) return { current: 'unchecked' };
    if (!(await dispatch(recordTry(uptime)))) return { current: 'unchecked' };
    if (!(await isKeptPassword(device, kept, current))) return { current: 'wrong' };
    await dispatch(forgetTries());
    return null;
  };

export const PasswordActions = { fetchKept, prove, countWaitDown, forgetTries };
