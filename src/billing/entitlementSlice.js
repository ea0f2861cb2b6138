import { createSlice } from '@reduxjs/toolkit';

export const isRunning = ({ state }) => state === 'trial' || state === 'active';

export const entitlementSlice = createSlice({
  name: 'Entitlement',
  initialState: {
    cached: { state: 'none', expiresAt: null, checkedAt: null },
    // Of the latest check: 'pending', 'answered' or 'failed', and when it began.
    check: 'pending',
    askedAt: 0,
    // Counts questions and answers, so that a late answer can be told from a current one.
    turn: 0,
    isPaywallUp: false,
    wasPaywallDismissed: false,
  },
  reducers: {
    cacheLoaded: (state, { payload }) => ({ ...state, cached: payload }),
    checkStarted: (state, { payload }) => ({
      ...state,
      check: 'pending',
      askedAt: payload,
      turn: state.turn + 1,
    }),
    checkFailed: (state, { payload: isInGrace }) => ({
      ...state,
      check: 'failed',
      isPaywallUp: state.isPaywallUp && !isInGrace,
    }),
    // Once dismissed, the paywall rises again only for an edit, a new lapse or a new launch.
    answered: (state, { payload }) => ({
      ...state,
      cached: payload,
      check: 'answered',
      turn: state.turn + 1,
      isPaywallUp: !isRunning(payload) && (state.isPaywallUp || !state.wasPaywallDismissed),
      wasPaywallDismissed: !isRunning(payload) && state.wasPaywallDismissed,
    }),
    editRefused: state => ({ ...state, isPaywallUp: true }),
    paywallDismissed: state => ({ ...state, isPaywallUp: false, wasPaywallDismissed: true }),
  },
});
