import { entitlementSlice } from '../billing';
import { selectCanEdit, selectEntitlementTurn } from '../selectors';
import { UserError } from '../utilities';

const { answered, cacheLoaded, checkFailed, checkStarted, editRefused, paywallDismissed } =
  entitlementSlice.actions;

const CACHE_FLAG = 'entitlement';

const canEditNow =
  () =>
  (dispatch, getState, { device }) =>
    selectCanEdit(getState(), device.now());

/** Takes the app store's answer, and resolves to whether it allows editing. */
const accept =
  ({ state, expiresAt, checkedAt }) =>
  async (dispatch, getState, { device }) => {
    const entitlement = { state, expiresAt, checkedAt };
    dispatch(answered(entitlement));
    // A full disk must not turn a purchase into a failure; the next check writes the cache again.
    await device.flags.write(CACHE_FLAG, entitlement).catch(() => {});
    return dispatch(canEditNow());
  };

/**
 * Asks the app store, and resolves to whether it answered that editing is allowed. Never rejects:
 * until an answer comes, the cached one stands.
 */
const check =
  () =>
  async (dispatch, getState, { device, entitlementService }) => {
    dispatch(checkStarted(device.now()));
    const turn = selectEntitlementTurn(getState());
    const answer = await entitlementService.getEntitlement().catch(() => null);
    // A purchase or a later check has overtaken this one.
    if (turn !== selectEntitlementTurn(getState())) return false;
    if (answer) return dispatch(accept(answer));
    dispatch(checkFailed(dispatch(canEditNow())));
    return false;
  };

/** Resolves once the cache is read; the check goes on behind it. */
const load =
  () =>
  async (dispatch, getState, { device }) => {
    const cached = await device.flags.read(CACHE_FLAG).catch(() => null);
    if (cached) dispatch(cacheLoaded(cached));
    dispatch(check());
  };

const listPlans =
  () =>
  (dispatch, getState, { entitlementService }) =>
    entitlementService.getPlans();

const chargesNothing =
  () =>
  (dispatch, getState, { entitlementService }) =>
    !!entitlementService.chargesNothing;

const startTrial =
  () =>
  async (dispatch, getState, { entitlementService }) =>
    dispatch(accept(await entitlementService.startTrial()));

const purchase =
  planId =>
  async (dispatch, getState, { entitlementService }) =>
    dispatch(accept(await entitlementService.purchase(planId)));

const restore =
  () =>
  async (dispatch, getState, { entitlementService }) => {
    if (await dispatch(accept(await entitlementService.restore()))) return true;
    throw new UserError('entitlement:nothingToRestore');
  };

/** Whether an edit may begin. Raises the paywall where it may not. */
const askToEdit = () => dispatch => {
  const canEdit = dispatch(canEditNow());
  if (!canEdit) dispatch(editRefused());
  return canEdit;
};

export const EntitlementActions = {
  load,
  check,
  listPlans,
  chargesNothing,
  startTrial,
  purchase,
  restore,
  askToEdit,
  dismissPaywall: paywallDismissed,
};
