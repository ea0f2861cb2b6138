import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { EntitlementActions } from '../../actions';
import { selectSubscriptionStatus } from '../../selectors';
import { ActionButton, EmptyState, PageFrame, ScrollBody, useBackButton } from '../../widgets';
import { Offer } from './Offer';

const WORDS_BY_STATUS = { none: 'welcome', inGrace: 'unconfirmed', unconfirmed: 'unconfirmed' };

export const PaywallPage = ({ onGranted }) => {
  const { t } = useTranslation('entitlement');
  const dispatch = useDispatch();
  const words = WORDS_BY_STATUS[useSelector(selectSubscriptionStatus)] ?? 'lapsed';
  const dismiss = () => dispatch(EntitlementActions.dismissPaywall());
  useBackButton(dismiss);

  return (
    <PageFrame
      title={t('lock:appName')}
      footer={<ActionButton title={t('notNow')} variant="plain" onPress={dismiss} />}
    >
      <ScrollBody
        top={
          <EmptyState
            icon="diamond-stone"
            title={t(`${words}.title`)}
            message={t(`${words}.message`)}
          />
        }
      >
        <Offer onGranted={onGranted} />
      </ScrollBody>
    </PageFrame>
  );
};

PaywallPage.propTypes = { onGranted: PropTypes.func };
