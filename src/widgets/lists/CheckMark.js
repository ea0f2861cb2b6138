import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, themedStyles } from '../../globalStyles';
import { Glyph } from '../Glyph';

export const CheckMark = ({ isChecked }) => (
  <Glyph
    name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    tone={isChecked ? 'accent' : 'quiet'}
  />
);

CheckMark.propTypes = { isChecked: PropTypes.bool.isRequired };

/** The tick that lies over a picture, at the corner that `style` gives. */
export const CheckBadge = ({ style }) => (
  <View style={[useStyles().badge, style]}>
    <Glyph name="check" size={20} tone="onAccent" />
  </View>
);

CheckBadge.propTypes = { style: PropTypes.any };

/** Makes a row or tile a checkbox, unless `isChecked` is undefined. */
export const checkboxRole = isChecked =>
  isChecked === undefined
    ? {}
    : { role: 'checkbox', 'aria-checked': isChecked, isRepeatable: true };

const useStyles = themedStyles(colors => ({
  badge: {
    position: 'absolute',
    padding: 2,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.accent,
  },
}));
