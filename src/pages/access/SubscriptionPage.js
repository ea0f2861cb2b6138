import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFeedback } from '../../hooks';
import { formatInstant } from '../../localization';
import { selectEntitlement } from '../../selectors';
import { AppText, FactRow, ScrollBody, SectionCard } from '../../widgets';
import { Page } from '../shared';
import { Offer } from './Offer';

export const SubscriptionPage = () => {
  const { t } = useTranslation('entitlement');
  const { notify } = useFeedback();
  const { state, expiresAt, checkedAt } = useSelector(selectEntitlement);
  const isRunning = state === 'trial' || state === 'active';

  return (
    <Page title={t('title')}>
      <ScrollBody>
        <SectionCard title={t(`states.${state}`)}>
          {isRunning && !!expiresAt && (
            <FactRow label={t('runsUntil')} value={formatInstant(expiresAt)} />
          )}
          {!!checkedAt && <FactRow label={t('lastChecked')} value={formatInstant(checkedAt)} />}
        </SectionCard>
        {!isRunning && <AppText tone="quiet">{t('common:readOnly')}</AppText>}
        <Offer onGranted={() => notify(t('granted'))} />
      </ScrollBody>
    </Page>
  );
};
