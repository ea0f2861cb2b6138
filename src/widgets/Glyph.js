import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import PropTypes from 'prop-types';
import { memo } from 'react';

import { useColors } from '../globalStyles';

/** An icon that screen readers skip: the control around it carries the name. */
export const Glyph = memo(({ name, size = 24, tone = 'text', color }) => {
  const colors = useColors();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
});

Glyph.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  tone: PropTypes.string,
  color: PropTypes.string,
};
