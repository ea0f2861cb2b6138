import PropTypes from 'prop-types';

import { Glyph } from '../Glyph';

export const CheckMark = ({ isChecked }) => (
  <Glyph
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    tone={isChecked ? 'accent' : 'quiet'}
  />
);

CheckMark.propTypes = { isChecked: PropTypes.bool.isRequired };

/** Makes a row or tile a checkbox, unless `isChecked` is undefined. */
export const checkboxRole = isChecked =>
  isChecked === undefined
    ? {}
    : { role: 'checkbox', 'aria-checked': isChecked, isRepeatable: true };
