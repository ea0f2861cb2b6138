import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Button } from 'react-native-paper';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { memoWithHandlers } from './memoWithHandlers';
import { usePress } from './usePress';

const MODES = {
  outlined: 'outlined',
  filled: 'contained',
  destructive: 'contained',
  plain: 'text',
};

/** Buttons are outlined, but for the one main action of a page. */
export const ActionButton = memoWithHandlers(
  ({ title, label = title, icon, variant = 'outlined', isDisabled, onPress, style, ...props }) => {
    const styles = useStyles();
    const press = usePress();
    // Paper cuts its own label to one line, so ours goes in the icon's slot, where large text can wrap.
    const renderFace = ({ color }) => (
      <View style={[styles.face, variant === 'plain' && styles.plainFace]}>
        {icon && <Glyph name={icon} size={20} color={color} />}
        <AppText variant="control" isCentered style={[styles.title, { color }]}>
          {title}
        </AppText>
      </View>
    );
    return (
      <Button
        compact
        mode={MODES[variant]}
        icon={renderFace}
        accessibilityLabel={label}
        disabled={isDisabled}
        onPress={press(onPress)}
        style={[styles.button, !isDisabled && styles[variant], style]}
        contentStyle={styles.content}
        labelStyle={styles.unusedLabel}
        {...props}
      />
    );
  }
);

ActionButton.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(MODES)),
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS,
  },
  outlined: { borderColor: colors.accent, backgroundColor: colors.card },
  destructive: { backgroundColor: colors.bad },
  content: { minHeight: TOUCH_SIZE - 2, flexDirection: 'column', alignItems: 'stretch' },
  // The right margin matches the one that Paper gives the slot on its left.
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    marginRight: 8,
    marginVertical: SPACE.small,
  },
  plainFace: { marginLeft: 2 },
  title: { flexShrink: 1 },
  unusedLabel: { display: 'none' },
}));
