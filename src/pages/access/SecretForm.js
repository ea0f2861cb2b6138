import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTask } from '../../hooks';
import { ActionButton, AppText, TextField } from '../../widgets';
import { Failure } from './Failure';
import { useWaitSeconds } from './useWaitSeconds';

const BLANK = { current: '', password: '', repeat: '', confirmation: '' };

/**
 * The lock's forms. `fields` are keys of `BLANK`, and `action(values)` resolves to their problems,
 * or to null when it is done. What is typed here is never kept as a draft.
 */
export const SecretForm = ({
  fields,
  action,
  submitTitle,
  variant = 'filled',
  takesFocus = true,
  onDone,
}) => {
  const { t } = useTranslation('lock');
  const { run, isBusy, error } = useTask();
  const [values, setValues] = useState(BLANK);
  const [problems, setProblems] = useState({});
  const inputs = useRef({});
  const waitSeconds = useWaitSeconds();
  // The fifth try starts the wait before it is checked, so the wait is not shown during the check.
  const mustWait = waitSeconds > 0 && fields.includes('current') && !isBusy;

  const [first] = fields;
  useEffect(() => {
    if (takesFocus) inputs.current[first].focus();
  }, [first, takesFocus]);

  const submit = async () => {
    if (mustWait) return;
    const { isDone, value: found } = await run(action(values), { isQuiet: true });
    if (!isDone) return;
    setProblems(found ?? {});
    if (!found) onDone?.();
    if (found?.current === 'wrong') setValues(typed => ({ ...typed, current: '' }));
    inputs.current[fields.find(key => found?.[key])]?.focus();
  };

  const labelOf = key => (key === 'current' && fields.length === 1 ? 'onlyPassword' : key);
  return (
    <>
      {fields.map((key, index) => (
        <TextField
          key={key}
          ref={input => {
            inputs.current[key] = input;
          }}
          label={t(`fields.${labelOf(key)}`)}
          hint={key === 'password' ? t('passwordHint') : undefined}
          error={problems[key] && t(`problems.${problems[key]}`)}
          value={values[key]}
          onChange={text => {
            setValues(typed => ({ ...typed, [key]: text }));
            setProblems({});
          }}
          secureTextEntry={key !== 'confirmation'}
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint={fields[index + 1] ? 'next' : 'go'}
          onSubmitEditing={
            fields[index + 1] ? () => inputs.current[fields[index + 1]].focus() : submit
          }
        />
      ))}
      {mustWait && (
        <AppText role="timer" tone="bad">
          {t('wait', { count: waitSeconds })}
        </AppText>
      )}
      <Failure message={error} />
      <ActionButton
        title={submitTitle}
        variant={variant}
        isDisabled={isBusy || mustWait}
        onPress={submit}
      />
    </>
  );
};

SecretForm.propTypes = {
  fields: PropTypes.arrayOf(PropTypes.oneOf(Object.keys(BLANK))).isRequired,
  action: PropTypes.func.isRequired,
  submitTitle: PropTypes.string.isRequired,
  variant: PropTypes.string,
  takesFocus: PropTypes.bool,
  onDone: PropTypes.func,
};
