import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFormBlank, toFormValues } from '../../../records';
import { SectionCard, SwitchRow, useDialogs } from '../../../widgets';
import { FormFields } from './FormFields';

/** Fields behind a switch. Switching off clears them, so that nothing hidden ever counts. */
export const OptionalSection = ({ title, hint, clearQuestion, form, layout }) => {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const keys = layout.flat();
  const fields = form.fields.filter(({ key }) => keys.includes(key));
  const isFilled = !isFormBlank(fields, form.values);
  const [isOn, setIsOn] = useState(isFilled);

  const onChange = async next => {
    if (!next && isFilled) {
      const question = { title: clearQuestion, confirmLabel: t('clear'), isDestructive: true };
      if (!(await confirm(question))) return;
      Object.entries(toFormValues(fields, {})).forEach(([key, blank]) => form.setValue(key, blank));
    }
    setIsOn(next);
  };

  return (
    <SectionCard
      isPadded
      header={
        <SwitchRow title={title} detail={isOn ? hint : undefined} isOn={isOn} onChange={onChange} />
      }
    >
      {isOn && <FormFields form={form} layout={layout} />}
    </SectionCard>
  );
};

OptionalSection.propTypes = {
  title: PropTypes.string.isRequired,
  hint: PropTypes.string,
  clearQuestion: PropTypes.string.isRequired,
  form: PropTypes.object.isRequired,
  layout: PropTypes.array.isRequired,
};
