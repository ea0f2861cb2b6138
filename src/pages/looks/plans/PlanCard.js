import PropTypes from 'prop-types';
import { memo } from 'react';

import { translate } from '../../../localization';
import { isPlanDue } from '../../../records';
import { joinParts } from '../../../utilities';
import { CardFrame } from '../CardFrame';
import { describeCompany, describeWhereabouts, headingOfLook } from '../lookText';
import { usePiecesOf } from '../usePiecesOf';
import { PlanQuestion } from './PlanQuestion';
import { useWhereabouts } from './useWhereabouts';

export const PlanCard = memo(({ plan, today, onOpen }) => {
  const pieces = usePiecesOf(plan);
  const { places, out } = useWhereabouts(pieces);
  const { title, date } = headingOfLook(plan, today);
  const isAhead = plan.plannedFor >= today;
  const todo =
    pieces.length > 0 ? describeWhereabouts({ places }) : translate('looks:plan.noPieces');

  return (
    <CardFrame
      {...{ pieces, title, onOpen }}
      look={plan}
      facts={joinParts(date, isAhead && todo, plan.occasion, describeCompany(plan))}
      warning={isAhead ? describeWhereabouts({ out }) : undefined}
      footer={isPlanDue(plan, today) && <PlanQuestion plan={plan} />}
    />
  );
});

PlanCard.propTypes = {
  plan: PropTypes.object.isRequired,
  today: PropTypes.string.isRequired,
  onOpen: PropTypes.func.isRequired,
};
