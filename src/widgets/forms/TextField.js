import PropTypes from 'prop-types';

import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

/** A labelled input. Other props, `ref` among them, go to the `InputBox`. */
export const TextField = ({ label, isRequired, error, hint, ...props }) => (
  <FieldFrame {...{ label, error, hint }}>
    <InputBox
      aria-label={label}
      aria-invalid={!!error}
      aria-required={isRequired}
      accessibilityHint={error ?? hint}
      error={!!error}
      {...props}
    />
  </FieldFrame>
);

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  isRequired: PropTypes.bool,
  error: PropTypes.string,
  hint: PropTypes.string,
};
