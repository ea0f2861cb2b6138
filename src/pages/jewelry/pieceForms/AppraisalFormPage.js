import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { APPRAISAL_FIELDS, NEW_APPRAISAL_FIELDS, undatedLatestOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { usePieces } from './usePieces';

const LAYOUT = APPRAISAL_FIELDS.map(({ key }) => [key]);

/** Adds an appraisal to the piece `id`, or edits its `appraisal`. */
export const AppraisalFormPage = () => {
  const { t } = useTranslation('piece');
  const { id, appraisal } = useRoute().params;
  const pieces = usePieces([id]);
  const today = useSelector(selectToday);
  const fields = appraisal ? APPRAISAL_FIELDS : NEW_APPRAISAL_FIELDS;
  const form = useFormDraft(fields, appraisal ?? { appraisalDate: today });
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;

  const describeSave = ({ changes: [change] }) => {
    const undated = change && undatedLatestOf(change.after);
    const added = undated && undated.id !== form.id ? 'appraisal.addedBehind' : 'appraisal.added';
    return t(appraisal ? 'form.saved' : added, { name: pieces[0].name });
  };

  return (
    <FormPage
      title={t(appraisal ? 'appraisal.edit' : 'addAppraisal')}
      form={form}
      save={input =>
        appraisal
          ? JewelryActions.editAppraisal(id, appraisal, input)
          : JewelryActions.appraise(id, input)
      }
      savedMessage={describeSave}
    >
      <FormSubject pieces={pieces} hints={[t('appraisal.hint')]} />
      <FormFields form={form} layout={LAYOUT} />
    </FormPage>
  );
};
