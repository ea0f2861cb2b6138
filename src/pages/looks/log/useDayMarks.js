import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { coverOf } from '../../../records';
import { piecesOfLook, selectLooksByDay, selectPlansByDay, selectTable } from '../../../selectors';
import { LookPicture } from '../LookPicture';

/** `markOf` for a `MonthGrid`: a picture on each day with a look, or a tentative one for a plan. */
export const useDayMarks = () => {
  const { t } = useTranslation('looks');
  const looksByDay = useSelector(selectLooksByDay);
  const plansByDay = useSelector(selectPlansByDay);
  const pieceTable = useSelector(selectTable('jewelry'));

  return day => {
    const looks = looksByDay.get(day);
    const plans = plansByDay.get(day);
    if (!looks && !plans) return undefined;
    const shown = (looks ?? plans).find(coverOf) ?? (looks ?? plans)[0];
    const counts = [
      looks && t('count', { count: looks.length }),
      plans && t('plan.count', { count: plans.length }),
    ];
    return {
      label: counts.filter(Boolean).join(', '),
      isTentative: !looks,
      picture: (
        <LookPicture look={shown} pieces={piecesOfLook(shown, pieceTable)} most={1} iconSize={22} />
      ),
    };
  };
};
