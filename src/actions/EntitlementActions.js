import { createAction } from '@reduxjs/toolkit';

import { selectCanEdit, selectEntitlementTurn } from '../selectors';
import { UserError } from '../utilities';
import { editRefused } from './commitEdits';

export const entitlementRecalled = createAction('Entitlement/recalled');
export const entitlementAsked = createAction('Entitlement/asked');
export const entitlementAnswered = createAction('Entitlement/answered');
export const graceGranted = createAction('Entitlement/graceGranted');
export const paywallDismissed = createAction('Entitlement/paywallDismissed');

const CACHE_FLAG = 'entitlement';

const canEditNow =
  () =>
  (dispatch, getState, { device }) =>
    selectCanEdit(getState(), device.now());

/** Takes the store's answer, and resolves to whether it allows editing. */
const accept =
  ({ state, expiresAt, checkedAt }) =>
  async (dispatch, getState, { device }) => {
    const entitlement = { state, expiresAt, checkedAt };
    dispatch(entitlementAnswered(entitlement));
    // A full disk must not turn a purchase into a failure; the next check writes the cache again.
    await device.flags.write(CACHE_FLAG, entitlement).catch(() => {});
    return dispatch(canEditNow());
  };

/** Asks the store. Never rejects: until an answer comes, the cached one stands. */
const check =
  () =>
  async (dispatch, getState, { entitlementService }) => {
    dispatch(entitlementAsked());
    const turn = selectEntitlementTurn(getState());
    const answer = await entitlementService.getEntitlement().catch(() => null);
    // A purchase or a later check has overtaken this one.
    if (turn !== selectEntitlementTurn(getState())) return;
    if (answer) await dispatch(accept(answer));
    else if (dispatch(canEditNow())) dispatch(graceGranted());
  };

/** Resolves once the cache is read; the check goes on behind it. */
const load =
  () =>
  async (dispatch, getState, { device }) => {
    const cached = await device.flags.read(CACHE_FLAG).catch(() => null);
    if (cached) dispatch(entitlementRecalled(cached));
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
