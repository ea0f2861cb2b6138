import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isFormBlank, toFormValues } from '../../../records';
import { SwitchRow, useDialogs } from '../../../widgets';
import { FormFields } from './FormFields';
import { memoFormPart } from './memoFormPart';
import { SectionFields } from './SectionFields';

/** Fields behind a switch. Switching off clears them, so that nothing hidden ever counts. */
export const OptionalSection = memoFormPart(
  ({ layout }) => layout.flat(),
  ({ title, clearQuestion, form, layout }) => {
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
        Object.entries(toFormValues(fields, {})).forEach(([key, blank]) =>
          form.setValue(key, blank)
        );
      }
      setIsOn(next);
    };

    return (
      <>
        <SwitchRow title={title} isOn={isOn} onChange={onChange} />
        {isOn && (
          <SectionFields>
            <FormFields form={form} layout={layout} />
          </SectionFields>
        )}
      </>
    );
  }
);

OptionalSection.propTypes = {
  title: PropTypes.string.isRequired,
  clearQuestion: PropTypes.string.isRequired,
  form: PropTypes.object.isRequired,
  layout: PropTypes.array.isRequired,
};
