const TRIES_BEFORE_WAIT = 5;
const WAIT_MS = 30 * 1000;
const AWAY_LIMIT_MS = 60 * 1000;

/**
 * The time that has surely passed between two readings of the uptime. A smaller second reading
 * means that the count began again in between.
 */
const surelyPassed = (before, after) => (after >= before ? after - before : after);

/** Tries are `{ count, waitMs, uptime }`: `waitMs` was left to wait at that reading. */
export const triesAt = (tries, uptime) => ({
  count: tries?.count ?? 0,
  waitMs: tries ? Math.max(0, tries.waitMs - surelyPassed(tries.uptime, uptime)) : 0,
  uptime,
});

export const withOneMoreTry = ({ count, uptime }) => ({
  count: count + 1,
  waitMs: (count + 1) % TRIES_BEFORE_WAIT === 0 ? WAIT_MS : 0,
  uptime,
});

/**
 * Compares two `{ now, uptime }`. Neither clock is enough alone: the wall clock can be set back,
 * and Android's uptime stands still while the phone sleeps.
 */
export const wasAwayTooLong = (left, back) =>
  back.now < left.now || Math.max(back.now - left.now, back.uptime - left.uptime) >= AWAY_LIMIT_MS;
