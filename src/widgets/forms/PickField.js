import PropTypes from 'prop-types';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';

/** A field that shows `text`, and opens a chooser when tapped. */
export const PickField = ({ label, text, placeholder, error, hint, onPress }) => {
  const styles = useStyles();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touchable
        label={`${label}: ${text ?? placeholder}`}
        onPress={onPress}
        style={[styles.control, !!error && styles.wrong]}
      >
        <AppText variant="input" tone={text ? 'text' : 'quiet'} lines={1} style={styles.text}>
          {text ?? placeholder}
        </AppText>
        <Glyph name="menu-down" />
      </Touchable>
    </FieldFrame>
  );
};

PickField.propTypes = {
  label: PropTypes.string.isRequired,
  text: PropTypes.string,
  placeholder: PropTypes.string,
  error: PropTypes.string,
  hint: PropTypes.string,
  onPress: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  control: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.medium,
    paddingRight: SPACE.small,
    paddingVertical: SPACE.small,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.bad },
  text: { flex: 1 },
}));
