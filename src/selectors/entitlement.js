import { isRunning } from '../billing';
import { DAY_MS } from '../utilities';

const GRACE_MS = 3 * DAY_MS;

/** The last answer of the app store: `{ state, expiresAt, checkedAt }`. */
export const selectEntitlement = state => state.entitlement.cached;

/** The grace runs only while the latest check has failed or is still unanswered. */
export const selectCanEdit = (state, now) => {
  const { cached, check } = state.entitlement;
  const grace = check === 'answered' ? 0 : GRACE_MS;
  return isRunning(cached) && now < (cached.expiresAt ?? Infinity) + grace;
};

/**
 * The status that pages show, as of the latest check. It is the app store's `state`, except where
 * the end date has passed with no answer since: 'inGrace' and then 'unconfirmed'.
 */
export const selectSubscriptionStatus = state => {
  const { cached, check, askedAt } = state.entitlement;
  const isOverdue = isRunning(cached) && askedAt >= (cached.expiresAt ?? Infinity);
  if (!isOverdue || check === 'answered') return cached.state;
  return selectCanEdit(state, askedAt) ? 'inGrace' : 'unconfirmed';
};

export const selectEntitlementCheck = state => state.entitlement.check;

export const selectEntitlementTurn = state => state.entitlement.turn;

export const selectIsPaywallUp = state => state.entitlement.isPaywallUp;
