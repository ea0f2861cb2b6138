import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StayActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import {
  isOwned,
  openStayOf,
  PAST_REPAIR_FIELDS,
  SENDING_FIELDS,
  STAY_FIELDS,
} from '../../../records';
import { selectToday } from '../../../selectors';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { usePieces } from './usePieces';

const LAYOUTS = {
  sending: [['reason'], ['withWhom'], ['sentDate', 'dueDate'], ['note']],
  pastRepair: [['backDate', 'cost'], ['withWhom'], ['note']],
  editing: [['backDate', 'cost'], ['note'], ['reason'], ['withWhom'], ['sentDate', 'dueDate']],
};

const SendOutForm = ({ pieces }) => {
  const { t } = useTranslation('piece');
  const form = useFormDraft(SENDING_FIELDS, { reason: 'lent', sentDate: useSelector(selectToday) });
  const owned = pieces.filter(isOwned);
  const count = owned.length;
  const ids = owned.map(piece => piece.id);
  const alreadyOut = owned.filter(openStayOf).length;
  return (
    <FormPage
      title={t('stay.sendOut')}
      form={form}
      save={input => StayActions.sendOut(ids, input)}
      savedMessage={t('stay.sent', { count })}
    >
      <FormSubject
        pieces={owned}
        hints={[
          count > 0 && t('stay.hint', { count }),
          alreadyOut > 0 && t('stay.alreadyOut', { count: alreadyOut }),
          count < pieces.length && t('stay.notOwned', { count: pieces.length - count }),
        ]}
      />
      <FormFields form={form} layout={LAYOUTS.sending} />
    </FormPage>
  );
};

SendOutForm.propTypes = { pieces: PropTypes.array.isRequired };

const PastRepairForm = ({ piece }) => {
  const { t } = useTranslation('piece');
  const form = useFormDraft(PAST_REPAIR_FIELDS, {});
  return (
    <FormPage
      title={t('stay.pastRepair')}
      form={form}
      save={input => StayActions.addPastRepair(piece.id, input)}
      savedMessage={t('stay.repairAdded')}
    >
      <FormSubject pieces={[piece]} hints={[t('stay.repairHint')]} />
      <FormFields form={form} layout={LAYOUTS.pastRepair} />
    </FormPage>
  );
};

PastRepairForm.propTypes = { piece: PropTypes.object.isRequired };

const EditStayForm = ({ piece, stay, isBack }) => {
  const { t } = useTranslation('piece');
  const today = useSelector(selectToday);
  const form = useFormDraft(STAY_FIELDS, isBack ? { ...stay, backDate: today } : stay);
  return (
    <FormPage
      title={t(isBack ? 'stay.back' : 'stay.edit')}
      form={form}
      save={input => StayActions.edit(piece.id, stay, input)}
      savedMessage={t(isBack ? 'stay.isBack' : 'common:saved')}
    >
      <FormSubject pieces={[piece]} hints={[!isBack && isOwned(piece) && t('stay.editHint')]} />
      <FormFields form={form} layout={LAYOUTS.editing} />
    </FormPage>
  );
};

EditStayForm.propTypes = {
  piece: PropTypes.object.isRequired,
  stay: PropTypes.object.isRequired,
  isBack: PropTypes.bool,
};

/**
 * Sends the pieces `ids` out. With `isPastRepair` it adds a repair to one's history, and with `stay`
 * it edits that stay, as ended today if `isBack`.
 */
export const StayFormPage = () => {
  const { t } = useTranslation('piece');
  const { ids, stay, isBack, isPastRepair } = useRoute().params;
  const pieces = usePieces(ids);
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;
  if (stay) return <EditStayForm piece={pieces[0]} stay={stay} isBack={isBack} />;
  return isPastRepair ? <PastRepairForm piece={pieces[0]} /> : <SendOutForm pieces={pieces} />;
};
