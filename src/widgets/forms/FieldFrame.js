import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../globalStyles';
import { AppText } from '../AppText';

/** A label above a control, and its error or hint below. `isBoxed` draws the control's outline. */
export const FieldFrame = ({ label, isRequired, error, hint, isBoxed, isFocused, children }) => {
  const styles = useStyles();
  const focusRing = error ? styles.focusedWrong : styles.focused;
  const box = [styles.box, !!error && styles.wrong, isFocused && focusRing];
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="small" tone="quiet">
        {label}
        {isRequired && (
          <AppText variant="small" tone="accent">
            {' *'}
          </AppText>
        )}
      </AppText>
      {isBoxed ? <View style={box}>{children}</View> : children}
      {!!error && (
        <AppText role="alert" variant="small" tone="bad">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="small" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
};

FieldFrame.propTypes = {
  label: PropTypes.string.isRequired,
  isRequired: PropTypes.bool,
  error: PropTypes.string,
  hint: PropTypes.string,
  isBoxed: PropTypes.bool,
  isFocused: PropTypes.bool,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  field: { gap: SPACE.small / 2 },
  box: {
    minHeight: TOUCH_SIZE + 2,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  // Not the accent, which is too near the colour of an error.
  focused: { borderColor: colors.strong, boxShadow: `0 0 0 1px ${colors.strong}` },
  focusedWrong: { boxShadow: `0 0 0 1px ${colors.bad}` },
  wrong: { borderColor: colors.bad },
}));
