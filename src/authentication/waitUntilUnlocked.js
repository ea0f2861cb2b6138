import { selectIsLocked, selectLeftAt } from '../selectors';
import { wait } from '../utilities';

const LOOK_AGAIN_MS = 200;

/**
 * Waits until the app is in front and unlocked, and says whether the work is still wanted. Long
 * work can end after the user has left, and a share sheet would open on top of the lock.
 */
export const waitUntilUnlocked = async (getState, signal) => {
  const isAway = () => selectIsLocked(getState()) || !!selectLeftAt(getState());
  while (isAway() && !signal?.aborted) await wait(LOOK_AGAIN_MS);
  return !signal?.aborted;
};
