import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { LookActions } from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { pieceIdsOf } from '../../../records';
import {
  piecesOfLook,
  selectLooksByDay,
  selectPlansByDay,
  selectTable,
  selectToday,
} from '../../../selectors';
import { useDialogs } from '../../../widgets';
import { namesOfPieces } from '../lookText';
import { useOpenLook } from '../useOpenLook';

/**
 * Logs a piece as worn today. The user may add it to one of today's looks, or confirm today's plan
 * that has it. If the piece is already in a look of today, that look is opened instead.
 */
export const useWearToday = piece => {
  const { t } = useTranslation('looks');
  const store = useStore();
  const openLook = useOpenLook();
  const { menu } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const holdsPiece = look => pieceIdsOf(look).includes(piece.id);
  const looks = useSelector(selectLooksByDay).get(today) ?? [];
  const plans = useSelector(selectPlansByDay).get(today)?.filter(holdsPiece) ?? [];
  const wornIn = looks.find(holdsPiece);

  const startLook = () => run(LookActions.wearToday(piece.id), { notice: t('logged') });
  const detailOf = look =>
    namesOfPieces(piecesOfLook(look, selectTable('jewelry')(store.getState())));
  const offerChoices = () =>
    menu(t('wearToday'), [
      ...plans.map(plan => ({
        label: t('plan.woreNamed', { name: plan.name }),
        detail: detailOf(plan),
        icon: 'calendar-check-outline',
        onPress: () => run(LookActions.confirmPlan(plan.id), { notice: t('logged') }),
      })),
      ...looks.map(look => ({
        label: t('join', { name: look.name }),
        detail: detailOf(look),
        icon: 'hanger',
        onPress: () =>
          run(LookActions.addAndRemovePieces(look.id, { added: [piece.id] }), {
            notice: t('joined', { name: look.name }),
          }),
      })),
      { label: t('startAnother'), icon: 'plus', onPress: startLook },
    ]);

  return {
    isWornToday: !!wornIn,
    wearToday: wornIn
      ? () => openLook(wornIn)
      : guard(looks.length + plans.length > 0 ? offerChoices : startLook),
  };
};
