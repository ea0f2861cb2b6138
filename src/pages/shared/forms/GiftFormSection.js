import PropTypes from 'prop-types';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../../globalStyles';
import { GIFT_FIELDS, isFormBlank, toFormValues } from '../../../records';
import { ActionButton, Segments, SwitchRow, useDialogs } from '../../../widgets';
import { FormFields } from './FormFields';
import { memoFormPart } from './memoFormPart';
import { SectionFields } from './SectionFields';

const [KIND_FIELD, ...DETAIL_FIELDS] = GIFT_FIELDS;
const GIFT_KEYS = GIFT_FIELDS.map(({ key }) => key);
const INHERITED_LABELS = { giftFrom: 'inheritedFrom', giftDate: 'when', giftOccasion: 'occasion' };
const INHERITED_FIELDS = GIFT_FIELDS.map(field => ({
  ...field,
  label: INHERITED_LABELS[field.key],
}));
const LAYOUTS = {
  giver: [['giftFrom']],
  otherGivers: [['otherGivers']],
  occasion: [['giftDate', 'giftOccasion']],
};

/** The Gift part of a piece's form. Its switch is stored, so a gift needs no other field. */
export const GiftFormSection = memoFormPart(
  () => GIFT_KEYS,
  ({ form }) => {
    const { t } = useTranslation('gifts');
    const { confirm } = useDialogs();
    const { giftFrom, otherGivers } = form.values;
    const [isAddingGivers, setIsAddingGivers] = useState(otherGivers.length > 0);
    const hasSeveralGivers = isAddingGivers || otherGivers.length > 0;
    const giftKind = form.values.giftKind || 'gift';
    const isOn = !isFormBlank(GIFT_FIELDS, form.values);

    // A gift from an older release has no kind. Editing sets one, so that the piece stays a gift when
    // its last detail is cleared.
    const { setValue: setOwnValue } = form;
    const setValue = useCallback(
      (key, value) => {
        setOwnValue('giftKind', giftKind);
        setOwnValue(key, value);
      },
      [setOwnValue, giftKind]
    );
    const fields = giftKind === 'inherited' ? INHERITED_FIELDS : GIFT_FIELDS;
    const giftForm = { ...form, fields, setValue };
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
      <>
        <SwitchRow
          title={t('piece:form.gift')}
          isOn={isOn}
          onChange={next => (next ? form.setValue('giftKind', 'gift') : switchOff())}
        />
        {isOn && (
          <SectionFields>
            <Segments
              label={t('piece:form.giftKind')}
              options={kinds}
              value={giftKind}
              onChange={kind => form.setValue('giftKind', kind)}
            />
            <FormFields form={giftForm} layout={LAYOUTS.giver} />
            {hasSeveralGivers && <FormFields form={giftForm} layout={LAYOUTS.otherGivers} />}
            {!hasSeveralGivers && !!giftFrom.trim() && (
              <ActionButton
                isFlush
                variant="plain"
                icon="plus"
                title={t('form.addGiver')}
                style={styles.add}
                onPress={() => setIsAddingGivers(true)}
              />
            )}
            <FormFields form={giftForm} layout={LAYOUTS.occasion} />
          </SectionFields>
        )}
      </>
    );
  }
);

GiftFormSection.propTypes = { form: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  add: { alignSelf: 'flex-start', marginVertical: -SPACE.small },
});
