import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { ActionButton } from '../ActionButton';
import { TextField } from '../forms';
import { DialogFrame } from './DialogFrame';

/**
 * Asks for one line of text. `submit(text)` resolves to a task's outcome, whose `value` is the
 * answer and whose `error` shows at the field. `input` holds props for the TextField.
 */
export const PromptDialog = ({
  label,
  initialText = '',
  confirmLabel,
  input,
  submit,
  onAnswer,
  onDismiss,
  ...props
}) => {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState();

  const onSubmit = async () => {
    const outcome = await submit(text);
    if (outcome.error) setError(outcome.error);
    else if ('value' in outcome) onAnswer(outcome.value);
  };

  return (
    <DialogFrame
      {...props}
      onDismiss={onDismiss}
      buttons={[
        <ActionButton key="no" title={t('cancel')} onPress={onDismiss} />,
        <ActionButton
          key="yes"
          title={confirmLabel ?? t('save')}
          variant="filled"
          onPress={onSubmit}
        />,
      ]}
    >
      <View style={styles.field}>
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          error={error}
          onChange={next => {
            setText(next);
            setError(undefined);
          }}
          onSubmitEditing={onSubmit}
          {...input}
        />
      </View>
    </DialogFrame>
  );
};

PromptDialog.propTypes = {
  label: PropTypes.string.isRequired,
  initialText: PropTypes.string,
  confirmLabel: PropTypes.string,
  input: PropTypes.object,
  submit: PropTypes.func.isRequired,
  onAnswer: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({ field: { padding: SPACE.regular } });
