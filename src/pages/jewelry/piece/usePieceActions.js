import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { JewelryActions, TravelActions } from '../../../actions';
import { useEditGuard, useFeedback } from '../../../hooks';
import { duplicateOf, wouldLoseDetails } from '../../../records';
import { useDialogs } from '../../../widgets';
import { ROUTES } from '../../routes';
import { useDeleteRecord, useLabelChooser } from '../../shared';

/** Everything that can be done to one piece from its page, each behind the edit guard. */
export const usePieceActions = piece => {
  const { t } = useTranslation('piece');
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { attempt } = useFeedback();
  const chooseLabel = useLabelChooser();
  const deleteRecord = useDeleteRecord();
  const guard = useEditGuard();
  const { id, name } = piece;

  const move = async () => {
    const label = await chooseLabel('location', piece.locationId);
    if (!label) return;
    attempt(
      JewelryActions.setLabel([id], 'location', label.id),
      t('jewelry:selection.done.location', { count: 1 })
    );
  };

  const markOwned = async () => {
    const question = {
      title: t('status.ownedTitle'),
      message: t(`status.ownedMessage.${piece.status}`),
      confirmLabel: t('mark.owned'),
    };
    if (wouldLoseDetails(piece, 'owned') && !(await confirm(question))) return;
    attempt(JewelryActions.markOwned(id), t('status.done.owned'));
  };

  return {
    edit: guard(() => navigation.push(ROUTES.pieceForm, { id })),
    duplicate: guard(() => navigation.push(ROUTES.pieceForm, { prefill: duplicateOf(piece) })),
    appraise: guard(() => navigation.push(ROUTES.appraisalForm, { id })),
    mark: guard(status => navigation.push(ROUTES.statusForm, { ids: [id], status })),
    markOwned: guard(markOwned),
    move: guard(move),
    pack: guard(() => attempt(TravelActions.add([id]), t('lists:travel.added', { count: 1 }))),
    unpack: guard(() => attempt(TravelActions.remove(id), t('lists:travel.removed', { name }))),
    restore: guard(() =>
      attempt(JewelryActions.restore([id]), t('more:deleted.restored', { name }))
    ),
    remove: () =>
      deleteRecord({
        name,
        message: t('jewelry:deleteHint', { count: 1 }),
        action: JewelryActions.remove([id]),
        onDeleted: navigation.goBack,
      }),
  };
};
