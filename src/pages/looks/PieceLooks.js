import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { looksWithPiece, selectLooks, selectPlans } from '../../selectors';
import { SectionCard } from '../../widgets';
import { LatestLooks } from './LatestLooks';

const MOST_SHOWN = 3;

/** For a piece's page: the plans that include it, and its latest looks. */
export const PieceLooks = ({ pieceId }) => {
  const { t } = useTranslation('looks');
  const plans = looksWithPiece(useSelector(selectPlans), pieceId);
  const looks = looksWithPiece(useSelector(selectLooks), pieceId);

  return (
    <>
      {plans.length > 0 && (
        <SectionCard title={t('plan.heading')}>
          <LatestLooks looks={plans} most={MOST_SHOWN} params={{ pieceId }} />
        </SectionCard>
      )}
      {looks.length > 0 && (
        <SectionCard title={t('title')}>
          <LatestLooks looks={looks} most={MOST_SHOWN} params={{ pieceId }} />
        </SectionCard>
      )}
    </>
  );
};

PieceLooks.propTypes = { pieceId: PropTypes.string.isRequired };
