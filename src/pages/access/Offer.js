import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { ActionButton, AppText, EqualColumns, FigureCard, Progress } from '../../widgets';
import { Failure } from './Failure';

/** The trial and the plans of an `offer` from `useOffer`. */
export const Offer = ({ offer }) => {
  const { t } = useTranslation('entitlement');
  const { status, plans } = offer;
  return (
    <>
      {status === 'none' && (
        <ActionButton title={t('startTrial')} variant="filled" {...offer.trial} />
      )}
      {status !== 'active' && !!plans && (
        <EqualColumns minWidth={120}>
          {plans.map(({ id, title, price }) => (
            <FigureCard
              key={id}
              aria-label={t('planLabel', { title, price })}
              label={title}
              value={price}
              tone="accent"
              {...offer.plan(id)}
            />
          ))}
        </EqualColumns>
      )}
      {offer.isAsking && <Progress label={t('asking')} />}
      <Failure message={offer.failure} />
      {offer.isUnreachable && <ActionButton title={t('retry')} onPress={offer.retry} />}
      {offer.chargesNothing && (
        <AppText variant="small" tone="quiet" isCentered>
          {t('chargesNothing')}
        </AppText>
      )}
    </>
  );
};

Offer.propTypes = { offer: PropTypes.object.isRequired };
