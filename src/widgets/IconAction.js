import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { TOUCH_SIZE } from '../globalStyles';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

export const IconAction = ({ icon, label, tone, color, ...props }) => (
  <Touchable label={label} style={styles.target} {...props}>
    <Glyph name={icon} tone={tone} color={color} />
  </Touchable>
);

IconAction.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  tone: PropTypes.string,
  color: PropTypes.string,
};

const styles = StyleSheet.create({
  target: { width: 44, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
