import {
  editRefused,
  entitlementAnswered,
  entitlementAsked,
  entitlementRecalled,
  graceGranted,
  paywallDismissed,
} from '../actions';

const INITIAL = {
  cached: { state: 'none', expiresAt: null, checkedAt: null },
  isConfirmed: false,
  // Counts questions and answers, so that a late answer can be told from a current one.
  turn: 0,
  isPaywallUp: false,
  wasPaywallDismissed: false,
};

/** Once dismissed, the paywall rises again only for an edit, a new lapse or a new launch. */
const paywallAfter = (state, answer) =>
  answer.state === 'trial' || answer.state === 'active'
    ? { isPaywallUp: false, wasPaywallDismissed: false }
    : { isPaywallUp: state.isPaywallUp || !state.wasPaywallDismissed };

export const EntitlementReducer = (state = INITIAL, { type, payload } = {}) => {
  switch (type) {
    case entitlementRecalled.type:
      return { ...state, cached: payload };
    case entitlementAsked.type:
      return { ...state, isConfirmed: false, turn: state.turn + 1 };
    case entitlementAnswered.type:
      return {
        ...state,
        ...paywallAfter(state, payload),
        cached: payload,
        isConfirmed: true,
        turn: state.turn + 1,
      };
    case editRefused.type:
      return { ...state, isPaywallUp: true };
    case graceGranted.type:
      return { ...state, isPaywallUp: false };
    case paywallDismissed.type:
      return { ...state, isPaywallUp: false, wasPaywallDismissed: true };
    default:
      return state;
  }
};
