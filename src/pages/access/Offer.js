import PropTypes from 'prop-types';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EntitlementActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectEntitlementCheck, selectSubscriptionStatus } from '../../selectors';
import { ActionButton, AppText, MenuRow, Progress, SectionCard } from '../../widgets';
import { Failure } from './Failure';

/** The trial, the plans and Restore. `onGranted` follows whichever of them allows editing. */
export const Offer = ({ onGranted }) => {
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
  return (
    <>
      {isAsking && <Progress label={t('asking')} />}
      <Failure message={request.error ?? (isUnreachable ? t('unreachable') : undefined)} />
      {isUnreachable && <ActionButton title={t('retry')} onPress={retry} />}
      {status === 'none' && (
        <ActionButton
          title={t('startTrial')}
          variant="filled"
          {...sending(EntitlementActions.startTrial(), null)}
        />
      )}
      {status !== 'active' && !!plans && (
        <SectionCard title={t('plansTitle')}>
          {plans.map(({ id, title, price }) => (
            <MenuRow
              key={id}
              label={t('planLabel', { title, price })}
              title={title}
              value={price}
              endIcon="chevron-right"
              {...sending(EntitlementActions.purchase(id))}
            />
          ))}
        </SectionCard>
      )}
      <ActionButton title={t('restore')} {...sending(EntitlementActions.restore())} />
      {chargesNothing && (
        <AppText variant="small" tone="quiet" isCentered>
          {t('chargesNothing')}
        </AppText>
      )}
    </>
  );
};

Offer.propTypes = { onGranted: PropTypes.func };
