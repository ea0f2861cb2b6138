import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  DatedNoteActions,
  DeletedActions,
  JewelryActions,
  LocationCheckActions,
  RecordActions,
  StayActions,
  TravelActions,
} from '../../../actions';
import { useEditGuard, useTask } from '../../../hooks';
import { duplicateOf, wouldLoseDetails } from '../../../records';
import { foldText } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { ROUTES } from '../../routes';
import {
  useDeleteHint,
  useDeleteRecord,
  useLocationName,
  useMeantFor,
  useSetLabel,
} from '../../shared';
import { useAttachPaper } from './useAttachPaper';

/** Everything that can be done to one piece from its page, each behind the edit guard. */
export const usePieceActions = piece => {
  const { t } = useTranslation('piece');
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const { run } = useTask();
  const setLabel = useSetLabel();
  const deleteRecord = useDeleteRecord();
  const deleteHintOf = useDeleteHint();
  const guard = useEditGuard();
  const setMeantFor = useMeantFor();
  const attachPaper = useAttachPaper(piece.id);
  const location = useLocationName(piece);
  const { id, name } = piece;
  const removed = { notice: t('history.removed', { name }) };
  const opens = (route, params) => guard(more => navigation.push(route, { ...params, ...more }));

  const markOwned = async () => {
    const question = {
      title: t('status.ownedTitle'),
      message: t(`status.ownedMessage.${piece.status}`),
      confirmLabel: t('mark.owned'),
    };
    if (wouldLoseDetails(piece, 'owned') && !(await confirm(question))) return;
    run(JewelryActions.markOwned(id), { notice: t('status.done.owned', { name }) });
  };

  return {
    edit: opens(ROUTES.pieceForm, { id }),
    duplicate: guard(() =>
      navigation.push(ROUTES.pieceForm, { prefill: duplicateOf(piece), isCopy: true })
    ),
    remake: opens(ROUTES.pieceForm, { remakeIds: [id] }),
    editSet: opens(ROUTES.setPicker, { id }),
    editAppraisal: opens(ROUTES.appraisalForm, { id }),
    editNote: opens(ROUTES.datedNoteForm, { id }),
    editStay: opens(ROUTES.stayForm, { ids: [id] }),
    removeNote: guard(note => run(DatedNoteActions.remove(id, note.id), removed)),
    removeStay: guard(stay => run(StayActions.remove(id, stay.id), removed)),
    markReturned: guard(() =>
      run(StayActions.markReturned(id), {
        notice: t(location ? 'stay.isBackIn' : 'stay.isBack', { name, location }),
      })
    ),
    markFound: guard(() =>
      run(LocationCheckActions.markFound(id), { notice: t('found', { name }) })
    ),
    attachPaper: guard(attachPaper),
    setMeantFor: () => setMeantFor([id]),
    openPiece: otherId => navigation.push(ROUTES.piece, { id: otherId }),
    makeClaim: () => navigation.push(ROUTES.insuranceReport, { claimPieceId: id }),
    openPerson: person => navigation.push(ROUTES.person, { personKey: foldText(person) }),
    mark: guard(status => navigation.push(ROUTES.statusForm, { ids: [id], status })),
    markOwned: guard(markOwned),
    move: () => setLabel([piece], 'location'),
    pack: guard(() =>
      run(TravelActions.add([id]), { notice: t('lists:travel.added', { count: 1, name }) })
    ),
    unpack: guard(() =>
      run(TravelActions.remove(id), { notice: t('lists:travel.removed', { name }) })
    ),
    restore: guard(() =>
      run(DeletedActions.bringBack([{ type: 'jewelry', id }]), { notice: t('restored', { name }) })
    ),
    remove: () =>
      deleteRecord({
        name,
        message: deleteHintOf([id]),
        action: RecordActions.remove('jewelry', id),
        onDeleted: navigation.goBack,
      }),
  };
};
