import { DAY_MS } from '../utilities';

const GRACE_MS = 3 * DAY_MS;

/** The last answer of the store: `{ state, expiresAt, checkedAt }`. */
export const selectEntitlement = state => state.entitlement.cached;

/** The grace runs only while the latest check has failed or is still unanswered. */
export const selectCanEdit = (state, now) => {
  const { cached, isConfirmed } = state.entitlement;
  if (cached.state !== 'trial' && cached.state !== 'active') return false;
  return now < (cached.expiresAt ?? Infinity) + (isConfirmed ? 0 : GRACE_MS);
};

export const selectEntitlementTurn = state => state.entitlement.turn;

export const selectIsPaywallUp = state => state.entitlement.isPaywallUp;
