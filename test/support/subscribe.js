import { EntitlementActions } from '../../src/actions';

/** Sets what the local entitlement service knows, without telling the app. */
export const configureEntitlement = (store, settings) =>
  store.dispatch((dispatch, getState, { entitlementService }) =>
    entitlementService.configure(settings)
  );

/** Gives a store the right to edit for good, whatever its clock says. */
export const subscribe = async store => {
  await configureEntitlement(store, { state: 'active', expiresAt: null });
  await store.dispatch(EntitlementActions.check());
};
