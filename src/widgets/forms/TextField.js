import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput } from 'react-native';

import { NO_OUTLINE, SPACE, themedStyles, TYPE_SCALE, useColors } from '../../globalStyles';
import { FieldFrame } from './FieldFrame';

/** A labelled input. Other props, `ref` among them, go to the TextInput. */
export const TextField = ({
  label,
  isRequired,
  error,
  hint,
  accessory,
  onChange,
  onFocus,
  onBlur,
  multiline,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...{ label, isRequired, error, hint, isFocused }} isBoxed>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        aria-required={isRequired}
        accessibilityHint={error ?? hint}
        autoComplete="off"
        multiline={multiline}
        placeholderTextColor={colors.quiet}
        onChangeText={onChange}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, multiline && styles.multiline, accessory && styles.beforeAccessory]}
        {...props}
      />
      {accessory}
    </FieldFrame>
  );
};

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  isRequired: PropTypes.bool,
  error: PropTypes.string,
  hint: PropTypes.string,
  accessory: PropTypes.node,
  onChange: PropTypes.func.isRequired,
  onFocus: PropTypes.func,
  onBlur: PropTypes.func,
  multiline: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  input: {
    ...TYPE_SCALE.input,
    flex: 1,
    minWidth: 0,
    padding: SPACE.medium,
    ...NO_OUTLINE,
    color: colors.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  beforeAccessory: { paddingRight: 0 },
}));
