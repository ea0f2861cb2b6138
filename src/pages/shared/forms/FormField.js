import PropTypes from 'prop-types';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { describeProblem, labelOf } from '../../../localization';
import { FieldFrame, Segments, TextField } from '../../../widgets';
import { DateField } from './DateField';
import { LabelField } from './LabelField';
import { MoneyField } from './MoneyField';
import { TextListField } from './TextListField';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARD_BY_KIND = {
  longText: { multiline: true },
  measure: { inputMode: 'decimal' },
  count: { inputMode: 'numeric', placeholder: '1' },
};

const DATE_PROPS_BY_KIND = {
  date: {},
  roughDate: { isRough: true },
  anyDate: { mayBeFuture: true },
};

/** The control that suits one field's kind. */
export const FormField = memo(
  ({ field, path, value, problem, isFirstProblem, isSuggesting, setValue, onFocus }) => {
    const { t } = useTranslation('fields');
    const input = useRef();
    useEffect(() => {
      if (problem && isFirstProblem) input.current?.focus();
      // eslint-disable-next-line react-hooks/exhaustive-deps -- mending one field must not jump to the next
    }, [problem]);

    const label = labelOf(field);
    const error = problem && describeProblem(problem);
    const onChange = next => setValue(field.key, next);

    if (field.labelType)
      return <LabelField {...{ label, value, error, onChange }} type={field.labelType} />;
    if (field.kind === 'choice') {
      const options = field.choices.map(choice => ({
        value: choice,
        label: t(`choices.${field.key}.${choice}`),
      }));
      return (
        <FieldFrame label={label} error={error}>
          <Segments {...{ label, options, value, onChange }} />
        </FieldFrame>
      );
    }

    const textProps = {
      ...{ ref: input, label, value, error, onChange },
      isRequired: field.isRequired && field.whenBlank === undefined,
      autoFocus: field.isRequired && field.kind === 'text' && path === field.key && !value,
      onFocus: () => onFocus(path),
    };
    if (field.kind === 'money') return <MoneyField {...textProps} />;
    if (field.kind in DATE_PROPS_BY_KIND) {
      return <DateField {...textProps} {...DATE_PROPS_BY_KIND[field.kind]} />;
    }
    if (field.kind === 'textList') {
      return <TextListField {...textProps} suggests={field.suggests} isSuggesting={isSuggesting} />;
    }
    return (
      <TextField
        {...textProps}
        hint={field.hint && t(`hints.${field.hint}`)}
        placeholder={field.placeholder && t(`placeholders.${field.placeholder}`)}
        {...KEYBOARD_BY_KIND[field.kind]}
        {...(field.isVerbatim && VERBATIM)}
      />
    );
  }
);

FormField.propTypes = {
  field: PropTypes.object.isRequired,
  path: PropTypes.string.isRequired,
  value: PropTypes.any,
  problem: PropTypes.object,
  isFirstProblem: PropTypes.bool,
  isSuggesting: PropTypes.bool,
  setValue: PropTypes.func.isRequired,
  onFocus: PropTypes.func.isRequired,
};
