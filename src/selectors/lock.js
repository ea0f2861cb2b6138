import { LOCAL_KEYS } from '../store/localKeys';
import { selectLocal } from './records';

/**
 * `open`, or what the lock asks for: `password`, `keychain` (a read failed), `owner` (a restored
 * phone) or `newPassword` (its owner is confirmed).
 */
export const selectLockStage = state => state.lock.stage;

export const selectIsLocked = state => selectLockStage(state) !== 'open';

/** Counts the times that the lock has closed, so that a proof given for one cannot open the next. */
export const selectLockRound = state => state.lock.round;

/** False until the first unlocking after a launch or a Reset. */
export const selectHasOpened = state => state.lock.hasOpened;

/** `{ now, uptime }` as the app was left, or null while it is in front. */
export const selectLeftAt = state => state.lock.leftAt;

export const selectHasPassword = state => !!selectLocal(state, LOCAL_KEYS.hasPassword);

export const selectMayLockOnReturn = state => selectHasPassword(state) && !!selectLeftAt(state);

export const selectUsesBiometrics = state => !!selectLocal(state, LOCAL_KEYS.usesBiometrics);

export const selectPasswordTries = state => selectLocal(state, LOCAL_KEYS.passwordTries);

export const selectWaitSeconds = state =>
  Math.ceil((selectPasswordTries(state)?.waitMs ?? 0) / 1000);
