import PropTypes from 'prop-types';

import { Chip, ChipRow } from './Chip';

/** One of several options, as chips that wrap: for more or longer options than `Segments` holds. */
export const ChipChoice = ({ label, options, value, onChange }) => (
  <ChipRow role="radiogroup" aria-label={label}>
    {options.map(option => (
      <Chip
        key={option.value}
        role="radio"
        isActive={option.value === value}
        title={option.label}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipRow>
);

ChipChoice.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.array.isRequired,
  value: PropTypes.string.isRequired,
  onChange: PropTypes.func.isRequired,
};
