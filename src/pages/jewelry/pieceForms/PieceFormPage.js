import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft, useMoney, useRecord } from '../../../hooks';
import { currentLocale, formatDate } from '../../../localization';
import { PIECE_FORM_FIELDS } from '../../../records';
import { selectToday } from '../../../selectors';
import { joinParts, parseMoney } from '../../../utilities';
import { SectionCard } from '../../../widgets';
import { FormFields, FormPage, OptionalSection, PhotosField, RowsField } from '../../shared';

const LAYOUTS = {
  basics: [['name'], ['designer'], ['categoryId', 'locationId']],
  purchase: [['purchasePrice', 'purchaseDate'], ['purchaseStore']],
  gift: [['giftFrom'], ['giftDate', 'giftOccasion']],
  gemstone: [['type'], ['count', 'carat'], ['color', 'cut', 'clarity']],
  appraisal: [['appraisedValue', 'appraisalDate'], ['appraiser']],
  description: [
    ['material'],
    ['size', 'weightGrams'],
    ['lengthValue', 'lengthUnit'],
    ['serialNumber'],
    ['collectionId'],
    ['details'],
    ['notes'],
  ],
};

/** Edits the piece `id`, or adds one, from `prefill` if given. Saving fulfils the wish `wishId`. */
export const PieceFormPage = () => {
  const { t } = useTranslation('piece');
  const { id, prefill, wishId } = useRoute().params ?? {};
  const money = useMoney();
  const today = useSelector(selectToday);
  const piece = useRecord('jewelry', id);
  const { lengthUnit, decimalMark } = currentLocale();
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
  const summarizeAppraisal = ({ appraisedValue, appraisalDate, appraiser }) =>
    joinParts(
      money(parseMoney(appraisedValue, decimalMark).value),
      appraisalDate && formatDate(appraisalDate),
      appraiser
    );

  return (
    <FormPage
      title={t(id ? 'form.edit' : 'form.new')}
      form={form}
      save={input => JewelryActions.save(input, wishId)}
      savedMessage={t('common:saved')}
      nextRecord={id || wishId ? undefined : nextRecord}
    >
      <PhotosField form={form} />
      <FormFields form={form} layout={LAYOUTS.basics} />
      {['purchase', 'gift'].map(section => (
        <OptionalSection
          key={section}
          title={t(`form.${section}`)}
          hint={section === 'gift' ? t('form.giftHint') : undefined}
          clearQuestion={t(`form.clear.${section}`)}
          form={form}
          layout={LAYOUTS[section]}
        />
      ))}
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
    </FormPage>
  );
};
