import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { openStayOf, STATUS_FIELDS, withStatus, wouldLoseDetails } from '../../../records';
import { selectToday } from '../../../selectors';
import { foldText } from '../../../utilities';
import { useDialogs } from '../../../widgets';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { useConfirmHistory } from './useConfirmHistory';
import { usePieces } from './usePieces';

/** The name that `nameOf` gives for every one of these pieces, if that is one person. */
const sharedNameOf = (pieces, nameOf) => {
  const [first, ...others] = pieces.map(piece => nameOf(piece) ?? '');
  return others.every(name => foldText(name) === foldText(first)) ? first : undefined;
};

const dealerOf = piece => {
  const stay = openStayOf(piece);
  return stay?.reason === 'consignment' ? stay.withWhom : undefined;
};

const StatusForm = ({ pieces, status }) => {
  const { t } = useTranslation('piece');
  const { confirm } = useDialogs();
  const confirmHistory = useConfirmHistory();
  const today = useSelector(selectToday);

  const [isCorrection] = useState(pieces.length === 1 && pieces[0].status === status);
  const marked = isCorrection ? pieces : pieces.filter(piece => piece.status !== status);
  const count = marked.length;
  const fields = STATUS_FIELDS[status];
  const dateKey = `${status}Date`;
  const form = useFormDraft(
    fields,
    isCorrection
      ? pieces[0]
      : {
          [dateKey]: today,
          givenTo: sharedNameOf(pieces, piece => piece.meantFor),
          soldTo: sharedNameOf(pieces, dealerOf),
        }
  );

  const confirmClearing = () => {
    const clearing = marked.filter(piece => wouldLoseDetails(piece, status)).length;
    return (
      clearing === 0 ||
      confirm({
        title: t('status.replaceTitle'),
        message: t('status.replaceMessage', { count: clearing }),
        confirmLabel: t('status.replace'),
        isDestructive: true,
      })
    );
  };
  const confirmSave = async () => {
    const { changes } = form.read();
    if (!changes) return true;
    const isSure = await confirmHistory(marked, piece => withStatus(piece, status, changes));
    return isSure && confirmClearing();
  };

  return (
    <FormPage
      title={t(isCorrection ? `status.edit.${status}` : `mark.${status}`)}
      form={form}
      save={input =>
        isCorrection
          ? JewelryActions.correctDeparture(status, input)
          : JewelryActions.markGone(
              marked.map(piece => piece.id),
              status,
              { values: input.values }
            )
      }
      confirmSave={confirmSave}
      savedMessage={t(isCorrection ? 'form.saved' : `status.done.${status}`, {
        count,
        name: marked[0]?.name,
      })}
    >
      <FormSubject
        pieces={marked}
        hints={[
          count > 0 && t(`status.hint.${status}`, { count }),
          count < pieces.length && t('status.keptAsIs', { count: pieces.length - count }),
        ]}
      />
      <FormFields
        form={form}
        layout={fields.filter(field => !field.isLink).map(({ key }) => [key])}
      />
    </FormPage>
  );
};

StatusForm.propTypes = { pieces: PropTypes.array.isRequired, status: PropTypes.string.isRequired };

/** Marks the pieces `ids` with a `status` other than owned, or corrects how one of them left. */
export const StatusFormPage = () => {
  const { t } = useTranslation('piece');
  const { ids, status } = useRoute().params;
  const pieces = usePieces(ids);
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;
  return <StatusForm pieces={pieces} status={status} />;
};
