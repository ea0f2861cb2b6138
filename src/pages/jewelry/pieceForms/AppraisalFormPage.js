import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { NEW_APPRAISAL_FIELDS } from '../../../records';
import { selectToday } from '../../../selectors';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { usePieces } from './usePieces';

const LAYOUT = NEW_APPRAISAL_FIELDS.map(({ key }) => [key]);

export const AppraisalFormPage = () => {
  const { t } = useTranslation('piece');
  const { id } = useRoute().params;
  const pieces = usePieces([id]);
  const form = useFormDraft(NEW_APPRAISAL_FIELDS, { appraisalDate: useSelector(selectToday) });
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;
  return (
    <FormPage
      title={t('addAppraisal')}
      form={form}
      save={input => JewelryActions.appraise(id, input)}
      savedMessage={t('appraisalAdded')}
    >
      <FormSubject pieces={pieces} hints={[t('appraisalHint')]} />
      <FormFields form={form} layout={LAYOUT} />
    </FormPage>
  );
};
