import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EntitlementActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectEntitlementCheck, selectSubscriptionStatus } from '../../selectors';

/**
 * What the store offers, with the props of the buttons that ask it for the `trial`, a `plan(id)` or
 * to `restore`. `onGranted` follows whichever of them allows editing.
 */
export const useOffer = onGranted => {
  const { t } = useTranslation('entitlement');
  const dispatch = useDispatch();
  const status = useSelector(selectSubscriptionStatus);
  const check = useSelector(selectEntitlementCheck);
  const request = useTask();
  const { run: askForPlans, value: plans, error: plansError } = useTask();
  const [chargesNothing] = useState(() => dispatch(EntitlementActions.chargesNothing()));

  const listPlans = useCallback(
    () => askForPlans(EntitlementActions.listPlans(), { isQuiet: true }),
    [askForPlans]
  );
  useEffect(() => {
    // A subscription may have renewed, or a trial ended, since the last check.
    dispatch(EntitlementActions.check());
    listPlans();
  }, [dispatch, listPlans]);

  // The paywall covers the notices, so a failure shows here.
  const send = async (action, message) => {
    const notice = canEdit => canEdit && message;
    if ((await request.run(action, { isQuiet: true, notice })).value) onGranted?.();
  };
  const sending = (action, message = t('granted')) => ({
    isDisabled: request.isBusy,
    onPress: () => send(action, message),
  });
  const retry = () => {
    listPlans();
    send(EntitlementActions.check(), status === 'unconfirmed' && t('granted'));
  };

  const isAsking = request.isBusy || !(plans || plansError);
  const isUnreachable = !isAsking && (!!plansError || check === 'failed');
  return {
    ...{ status, plans, chargesNothing, isAsking, isUnreachable, retry },
    failure: request.error ?? (isUnreachable ? t('unreachable') : undefined),
    trial: sending(EntitlementActions.startTrial(), null),
    plan: id => sending(EntitlementActions.purchase(id)),
    restore: sending(EntitlementActions.restore()),
  };
};
