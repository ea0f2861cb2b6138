import PropTypes from 'prop-types';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EntitlementActions } from '../../actions';
import { selectEntitlement } from '../../selectors';
import { ActionButton, AppText, MenuRow, SectionCard } from '../../widgets';
import { Failure } from './Failure';
import { useRequest } from './useRequest';

/** The trial, the plans and Restore. `onGranted` follows whichever of them allows editing. */
export const Offer = ({ onGranted }) => {
  const { t } = useTranslation('entitlement');
  const dispatch = useDispatch();
  const { state } = useSelector(selectEntitlement);
  const { send, isBusy, failure } = useRequest();
  const [chargesNothing] = useState(() => dispatch(EntitlementActions.chargesNothing()));
  // Undefined while the store is asked, and null when that failed.
  const [plans, setPlans] = useState();

  const askStore = useCallback(() => {
    // A subscription may have renewed, or a trial ended, since the last check.
    dispatch(EntitlementActions.check());
    dispatch(EntitlementActions.listPlans()).then(setPlans, () => setPlans(null));
  }, [dispatch]);
  useEffect(askStore, [askStore]);

  const request = action => ({
    isDisabled: isBusy,
    onPress: () => send(action, canEdit => canEdit && onGranted?.()),
  });

  return (
    <>
      <Failure message={failure} />
      {state === 'none' && (
        <ActionButton
          title={t('startTrial')}
          variant="filled"
          {...request(EntitlementActions.startTrial())}
        />
      )}
      {state !== 'active' && (
        <SectionCard title={t('plansTitle')} isPadded={!plans}>
          {plans?.map(({ id, title, price }) => (
            <MenuRow
              key={id}
              label={t('planLabel', { title, price })}
              title={title}
              value={price}
              endIcon="chevron-right"
              {...request(EntitlementActions.purchase(id))}
            />
          ))}
          {!plans && <AppText tone="quiet">{t(plans === null ? 'noPlans' : 'asking')}</AppText>}
          {plans === null && <ActionButton title={t('retry')} onPress={askStore} />}
        </SectionCard>
      )}
      <ActionButton title={t('restore')} {...request(EntitlementActions.restore())} />
      {chargesNothing && (
        <AppText variant="small" tone="quiet" isCentered>
          {t('chargesNothing')}
        </AppText>
      )}
    </>
  );
};

Offer.propTypes = { onGranted: PropTypes.func };
