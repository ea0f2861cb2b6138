import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';

import { LookActions } from '../../../actions';
import { useEditGuard } from '../../../hooks';
import { pieceIdsOf } from '../../../records';
import {
  piecesOfLook,
  selectLooksOfToday,
  selectPlansByDay,
  selectTable,
  selectToday,
} from '../../../selectors';
import { useDialogs } from '../../../widgets';
import { namesOfPieces } from '../lookText';
import { useOpenLook } from '../useOpenLook';
import { useLookTask } from './useLookTask';

/**
 * Logs a piece as worn today. The user may add it to one of today's looks, or confirm today's plan
 * that has it. If the piece is already in a look of today, that look is opened instead.
 */
export const useWearToday = piece => {
  const { t } = useTranslation('looks');
  const store = useStore();
  const openLook = useOpenLook();
  const { menu } = useDialogs();
  const runAsking = useLookTask();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const holdsPiece = look => pieceIdsOf(look).includes(piece.id);
  const looks = useSelector(selectLooksOfToday);
  const plans = useSelector(selectPlansByDay).get(today)?.filter(holdsPiece) ?? [];
  const wornIn = looks.find(holdsPiece);

  const log = (actionFor, notice) => runAsking(actionFor, stored => stored.length > 0 && notice);
  const wornNotice = t('wornNamed', { name: piece.name });
  const startLook = () => log(ask => LookActions.wearToday(piece.id, ask), wornNotice);
  const detailOf = look =>
    namesOfPieces(piecesOfLook(look, selectTable('jewelry')(store.getState())));
  const offerChoices = () =>
    menu(t('wearToday'), [
      ...plans.map(plan => ({
        label: t('plan.woreNamed', { name: plan.name }),
        detail: detailOf(plan),
        icon: 'calendar-check-outline',
        onPress: () => log(ask => LookActions.confirmPlan(plan.id, ask), t('logged')),
      })),
      ...looks.map(look => ({
        label: t('join', { name: look.name }),
        detail: detailOf(look),
        icon: 'hanger',
        onPress: () =>
          log(
            ask => LookActions.addAndRemovePieces(look.id, { added: [piece.id] }, ask),
            t('joined', { piece: piece.name, name: look.name })
          ),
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
