import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { isPlanDue } from '../../../records';
import { selectToday } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { AppText } from '../../../widgets';
import { CardFrame } from '../CardFrame';
import { describeCompany, describePlannedDay, describeWhereabouts } from '../lookText';
import { PlanQuestion } from './PlanQuestion';
import { usePiecesOf } from '../usePiecesOf';
import { useWhereabouts } from './useWhereabouts';

export const PlanCard = memo(({ plan }) => {
  const { t } = useTranslation('looks');
  const today = useSelector(selectToday);
  const pieces = usePiecesOf(plan);
  const { places, out, gone } = useWhereabouts(pieces);
  const line = (text, tone = 'quiet') =>
    !!text && (
      <AppText variant="small" tone={tone} lines={3}>
        {text}
      </AppText>
    );

  return (
    <CardFrame
      look={plan}
      pieces={pieces}
      footer={isPlanDue(plan, today) && <PlanQuestion plan={plan} />}
    >
      {line(describePlannedDay(plan.plannedFor, today), 'accent')}
      {line(joinParts(plan.occasion, describeCompany(plan)))}
      {line(describeWhereabouts({ out, gone }), 'bad')}
      {line(pieces.length > 0 ? describeWhereabouts({ places }) : t('plan.noPieces'))}
    </CardFrame>
  );
});

PlanCard.propTypes = { plan: PropTypes.object.isRequired };
