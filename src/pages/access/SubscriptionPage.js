import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatInstant } from '../../localization';
import { selectEntitlement } from '../../selectors';
import { ActionButton, AppText, FactRow, ScrollBody, SectionCard } from '../../widgets';
import { Page } from '../shared';
import { Offer } from './Offer';
import { useOffer } from './useOffer';

const BY_STATUS = {
  none: { explanation: 'common:readOnly' },
  trial: { endLabel: 'runsUntil' },
  active: { endLabel: 'runsUntil' },
  inGrace: { endLabel: 'ranUntil', explanation: 'inGrace' },
  unconfirmed: { endLabel: 'ranUntil', explanation: 'unconfirmed.message' },
  expired: { explanation: 'common:readOnly' },
};

export const SubscriptionPage = () => {
  const { t } = useTranslation('entitlement');
  const { expiresAt, checkedAt } = useSelector(selectEntitlement);
  const offer = useOffer();
  const { status } = offer;
  const { endLabel, explanation } = BY_STATUS[status];

  return (
    <Page title={t('title')}>
      <ScrollBody>
        <SectionCard title={t(`states.${status}`)}>
          {!!endLabel && !!expiresAt && (
            <FactRow label={t(endLabel)} value={formatInstant(expiresAt)} />
          )}
          {!!checkedAt && <FactRow label={t('lastChecked')} value={formatInstant(checkedAt)} />}
        </SectionCard>
        {!!explanation && <AppText tone="quiet">{t(explanation)}</AppText>}
        <Offer offer={offer} />
        <ActionButton variant="plain" title={t('restore')} {...offer.restore} />
      </ScrollBody>
    </Page>
  );
};
