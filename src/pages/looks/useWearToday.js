import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions } from '../../actions';
import { useEditGuard, useFeedback } from '../../hooks';
import { pieceIdsOf } from '../../records';
import { selectLooksByDay, selectToday } from '../../selectors';
import { useDialogs } from '../../widgets';
import { ROUTES } from '../routes';
import { readyMadeName } from './lookName';

/** Logs a piece for today, in today's look if she agrees. Once worn, it opens that look instead. */
export const useWearToday = piece => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const { menu } = useDialogs();
  const { attempt } = useFeedback();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const todaysLooks = useSelector(selectLooksByDay).get(today) ?? [];
  const wornIn = todaysLooks.find(look => pieceIdsOf(look).includes(piece.id));

  const startLook = () =>
    attempt(LookActions.wearToday(piece.id, readyMadeName(today)), t('logged'));
  const offerToJoin = () =>
    menu(t('wearToday'), [
      ...todaysLooks.map(({ id, name }) => ({
        label: t('join', { name }),
        icon: 'hanger',
        onPress: () => attempt(LookActions.addPiece(id, piece.id), t('joined', { name })),
      })),
      { label: t('startAnother'), icon: 'plus', onPress: startLook },
    ]);

  return {
    isWornToday: !!wornIn,
    wearToday: wornIn
      ? () => navigation.push(ROUTES.look, { id: wornIn.id })
      : guard(todaysLooks.length > 0 ? offerToJoin : startLook),
  };
};
