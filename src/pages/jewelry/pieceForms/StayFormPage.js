import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { StayActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { isOwned, problemsOfStay, STAY_FIELDS, STAYS_FIELD, withRow } from '../../../records';
import { selectToday } from '../../../selectors';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { useConfirmHistory } from './useConfirmHistory';
import { usePieces } from './usePieces';

const SENDING = [['reason'], ['withWhom'], ['sentDate', 'dueDate']];
const LAYOUTS = {
  one: [...SENDING, ['backDate', 'cost'], ['note']],
  several: [...SENDING, ['backDate'], ['note']],
  back: [['backDate', 'cost'], ['note']],
};

const layoutFor = (count, isBack, problems) => {
  if (count > 1) return LAYOUTS.several;
  // A date that is refused may be one that the short layout does not show.
  return isBack && !problems.sentDate && !problems.dueDate ? LAYOUTS.back : LAYOUTS.one;
};

const StayForm = ({ pieces, stay, isBack, isPastRepair }) => {
  const { t } = useTranslation('piece');
  const today = useSelector(selectToday);
  const confirmHistory = useConfirmHistory();
  const [{ id, name }] = pieces;
  const count = pieces.length;
  const isPast = isPastRepair || !pieces.some(isOwned);
  const blank = isPast ? { reason: 'repair' } : { reason: 'lent', sentDate: today };
  const form = useFormDraft(STAY_FIELDS, isBack ? { ...stay, backDate: today } : (stay ?? blank));
  const { reason, sentDate, backDate } = form.values;

  // A piece that is already back was not sent today, so the day that the form proposed goes.
  const setValue = (key, value) => {
    if (!stay && key === 'backDate' && !backDate && sentDate === form.opened.sentDate) {
      form.setValue('sentDate', '');
    }
    form.setValue(key, value);
  };

  const confirmSave = () => {
    const { changes } = form.read();
    if (!changes || problemsOfStay(changes)) return true;
    return confirmHistory(pieces, piece =>
      withRow(piece, STAYS_FIELD, { ...changes, id: form.id })
    );
  };

  const save = input =>
    stay
      ? StayActions.edit(id, stay, input)
      : StayActions.sendOut(
          pieces.map(piece => piece.id),
          input
        );

  const savedKey = () => {
    if (stay) return isBack ? 'stay.isBack' : 'form.saved';
    return isPast || backDate.trim() ? 'history.added' : `stay.sent.${reason}`;
  };

  return (
    <FormPage
      title={t(isBack ? 'stay.back' : 'stay.sendOut')}
      form={form}
      save={save}
      confirmSave={confirmSave}
      savedMessage={t(savedKey(), { name, count })}
    >
      <FormSubject
        pieces={pieces}
        hints={[isBack ? t('stay.costHint') : !isPast && t('stay.hint', { count })]}
      />
      <FormFields form={{ ...form, setValue }} layout={layoutFor(count, isBack, form.problems)} />
    </FormPage>
  );
};

StayForm.propTypes = {
  pieces: PropTypes.array.isRequired,
  stay: PropTypes.object,
  isBack: PropTypes.bool,
  isPastRepair: PropTypes.bool,
};

/**
 * Adds a loan, repair or consignment to the pieces `ids`. With `stay` it edits that one, as ended
 * today if `isBack`. Only a draft that version 2.0.0 stored has `isPastRepair`.
 */
export const StayFormPage = () => {
  const { t } = useTranslation('piece');
  const { ids, stay, isBack, isPastRepair } = useRoute().params;
  const pieces = usePieces(ids);
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;
  return <StayForm {...{ pieces, stay, isBack, isPastRepair }} />;
};
