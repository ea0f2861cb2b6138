import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft, useRecord } from '../../../hooks';
import { NEW_APPRAISAL_FIELDS } from '../../../records';
import { selectToday } from '../../../selectors';
import { AppText } from '../../../widgets';
import { FormFields, FormPage } from '../../shared';

const LAYOUT = NEW_APPRAISAL_FIELDS.map(({ key }) => [key]);

export const AppraisalFormPage = () => {
  const { t } = useTranslation('piece');
  const { id } = useRoute().params;
  const piece = useRecord('jewelry', id);
  const form = useFormDraft(NEW_APPRAISAL_FIELDS, { appraisalDate: useSelector(selectToday) });
  return (
    <FormPage
      title={t('addAppraisal')}
      form={form}
      save={input => JewelryActions.appraise(id, input)}
      savedMessage={t('appraisalAdded')}
      isUndoable
    >
      <AppText variant="figure">{piece.name}</AppText>
      <AppText tone="quiet">{t('appraisalHint')}</AppText>
      <FormFields form={form} layout={LAYOUT} />
    </FormPage>
  );
};
