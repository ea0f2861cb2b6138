import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../globalStyles';
import { GIFT_FIELDS, isFormBlank, toFormValues } from '../../../records';
import { ActionButton, SectionCard, Segments, SwitchRow, useDialogs } from '../../../widgets';
import { FormFields } from './FormFields';

const [KIND_FIELD, ...DETAIL_FIELDS] = GIFT_FIELDS;

/** The Gift part of a piece's form. Its switch is stored, so a gift needs no other field. */
export const GiftFormSection = ({ form }) => {
  const { t } = useTranslation('gifts');
  const { confirm } = useDialogs();
  const { giftFrom, otherGivers } = form.values;
  const [isAddingGivers, setIsAddingGivers] = useState(otherGivers.length > 0);
  const hasSeveralGivers = isAddingGivers || otherGivers.length > 0;
  const giftKind = form.values.giftKind || 'gift';
  const isOn = !isFormBlank(GIFT_FIELDS, form.values);

  // A gift from an older release has no kind. Editing sets one, so that the piece stays a gift when
  // its last detail is cleared.
  const setValue = (key, value) => {
    form.setValue('giftKind', giftKind);
    form.setValue(key, value);
  };
  const giftForm = { ...form, setValue };
  const kinds = KIND_FIELD.choices.map(value => ({ value, label: t(`origin.${value}.alone`) }));

  const switchOff = async () => {
    const question = {
      title: t('form.clear'),
      confirmLabel: t('common:clear'),
      isDestructive: true,
    };
    if (!isFormBlank(DETAIL_FIELDS, form.values) && !(await confirm(question))) return;
    Object.entries(toFormValues(GIFT_FIELDS, {})).forEach(entry => form.setValue(...entry));
  };

  return (
    <SectionCard
      isPadded
      header={
        <SwitchRow
          title={t('form.title')}
          detail={isOn ? undefined : t('form.hint')}
          isOn={isOn}
          onChange={next => (next ? form.setValue('giftKind', 'gift') : switchOff())}
        />
      }
    >
      {isOn && (
        <>
          <Segments
            label={t('fields:labels.giftKind')}
            options={kinds}
            value={giftKind}
            onChange={kind => form.setValue('giftKind', kind)}
          />
          <FormFields form={giftForm} layout={[['giftFrom']]} />
          {hasSeveralGivers && <FormFields form={giftForm} layout={[['otherGivers']]} />}
          {!hasSeveralGivers && !!giftFrom.trim() && (
            <ActionButton
              variant="plain"
              icon="plus"
              title={t('form.addGiver')}
              style={styles.add}
              onPress={() => setIsAddingGivers(true)}
            />
          )}
          <FormFields form={giftForm} layout={[['giftDate', 'giftOccasion']]} />
        </>
      )}
    </SectionCard>
  );
};

GiftFormSection.propTypes = { form: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginVertical: -SPACE.small },
});
