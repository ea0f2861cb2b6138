import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft, useAmount, useRecord } from '../../../hooks';
import { currentLocale, formatDate } from '../../../localization';
import {
  DESCRIPTION_FIELDS,
  NEW_APPRAISAL_FIELDS,
  PIECE_FORM_FIELDS,
  readForm,
} from '../../../records';
import { selectCurrency, selectToday } from '../../../selectors';
import { joinParts, pickKeys } from '../../../utilities';
import { BelowFold, SectionCard } from '../../../widgets';
import {
  FormFields,
  FormPage,
  GiftFormSection,
  OptionalSection,
  PhotosField,
  RowsField,
} from '../../shared';
import { useConfirmEarlyDeparture } from './useConfirmEarlyDeparture';

const LAYOUTS = {
  basics: [['name'], ['categoryId', 'locationId'], ['material', 'designer']],
  purchase: [['purchasePrice', 'purchaseDate'], ['purchaseStore']],
  story: [['story'], ['meantFor']],
  gemstone: [['type'], ['count', 'carat'], ['color', 'cut', 'clarity']],
  appraisal: [['appraisedValue', 'appraisalDate'], ['appraiser']],
  description: [
    ['size', 'weightGrams'],
    ['lengthValue', 'lengthUnit'],
    ...DESCRIPTION_FIELDS.map(({ key }) => [key]),
    ['collectionId'],
    ['details'],
    ['notes'],
  ],
};

const ARRIVAL_KEYS = ['purchaseDate', 'giftDate'];

/** Edits the piece `id`, or adds one, from `prefill` if given. Saving fulfils the wish `wishId`. */
export const PieceFormPage = () => {
  const { t } = useTranslation('piece');
  const { id, prefill, wishId } = useRoute().params ?? {};
  const amount = useAmount();
  const currency = useSelector(selectCurrency);
  const confirmEarly = useConfirmEarlyDeparture();
  const today = useSelector(selectToday);
  const piece = useRecord('jewelry', id);
  const { lengthUnit } = currentLocale();
  const start = piece ?? prefill;
  const form = useFormDraft(PIECE_FORM_FIELDS, {
    ...start,
    lengthUnit: start?.lengthUnit ?? lengthUnit,
  });

  const nextRecord = () => ({
    lengthUnit: form.values.lengthUnit,
    locationId: form.values.locationId,
    purchaseStore: form.values.purchaseStore,
  });
  // The row holds typed text, which a resumed draft may have left unreadable.
  const summarizeAppraisal = values => {
    const context = { ...currentLocale(), currency, today };
    const { changes: appraisal } = readForm(NEW_APPRAISAL_FIELDS, { values }, context);
    if (!appraisal) return t('form.unfinished');
    return joinParts(
      amount(appraisal, 'appraisedValue'),
      appraisal.appraisalDate && formatDate(appraisal.appraisalDate),
      appraisal.appraiser
    );
  };
  const confirmSave = () => {
    const retyped = ARRIVAL_KEYS.some(key => form.values[key] !== form.opened[key]);
    return !piece || !retyped || confirmEarly([piece], pickKeys(form.values, ARRIVAL_KEYS));
  };

  return (
    <FormPage
      title={t(id ? 'form.edit' : 'form.new')}
      form={form}
      save={input => JewelryActions.save(input, wishId)}
      confirmSave={confirmSave}
      savedMessage={t('common:saved')}
      nextRecord={id || wishId ? undefined : nextRecord}
    >
      <PhotosField form={form} />
      <FormFields form={form} layout={LAYOUTS.basics} />
      <OptionalSection
        title={t('form.purchase')}
        clearQuestion={t('form.clearPurchase')}
        form={form}
        layout={LAYOUTS.purchase}
      />
      <GiftFormSection form={form} />
      <OptionalSection
        title={t('form.story')}
        hint={t('form.storyHint')}
        clearQuestion={t('form.clearStory')}
        form={form}
        layout={LAYOUTS.story}
      />
      <BelowFold>
        <RowsField
          form={form}
          fieldKey="gemstones"
          layout={LAYOUTS.gemstone}
          nameOf={number => t('form.gemstone', { number })}
          addLabel={t('form.addGemstone')}
        />
        <RowsField
          form={form}
          fieldKey="appraisals"
          layout={LAYOUTS.appraisal}
          nameOf={number => t('form.appraisal', { number })}
          addLabel={t('addAppraisal')}
          summaryOf={summarizeAppraisal}
          newRow={form.values.appraisals.length > 0 ? { appraisalDate: today } : undefined}
        />
        <SectionCard isPadded title={t('description')}>
          <FormFields form={form} layout={LAYOUTS.description} />
        </SectionCard>
      </BelowFold>
    </FormPage>
  );
};
