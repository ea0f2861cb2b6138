import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** A field that shows `text`, and opens a chooser when tapped. */
export const PickField = ({ label, text, placeholder, error, hint, onPress }) => (
  <FieldFrame label={label} error={error} hint={hint} isBoxed>
    <Touchable label={`${label}: ${text ?? placeholder}`} onPress={onPress} style={styles.control}>
      <AppText variant="input" tone={text ? 'text' : 'quiet'} lines={1} style={styles.text}>
        {text ?? placeholder}
      </AppText>
      <Glyph name="menu-down" />
    </Touchable>
  </FieldFrame>
);

PickField.propTypes = {
  label: PropTypes.string.isRequired,
  text: PropTypes.string,
  placeholder: PropTypes.string,
  error: PropTypes.string,
  hint: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
    paddingVertical: SPACE.small,
  },
  text: { flex: 1 },
});
