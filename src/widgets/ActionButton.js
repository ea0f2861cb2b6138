import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Button } from 'react-native-paper';

import { CORNER_RADIUS, SMALL_TOUCH_SIZE, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { memoWithHandlers } from './memoWithHandlers';
import { Touchable } from './Touchable';
import { usePress } from './usePress';

const MODES = { outlined: 'outlined', filled: 'contained', destructive: 'contained' };

const FramedButton = memoWithHandlers(
  ({ title, label, icon, variant, isDisabled, isRepeatable, onPress, style, ...props }) => {
    const styles = useStyles();
    const press = usePress();
    // Paper cuts its own label to one line, so ours goes in the icon's slot, where large text can wrap.
    const renderFace = ({ color }) => (
      <View style={styles.face}>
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
        onPress={press(onPress, isRepeatable)}
        style={[styles.button, !isDisabled && styles[variant], style]}
        contentStyle={styles.content}
        labelStyle={styles.unusedLabel}
        {...props}
      />
    );
  }
);

/**
 * Buttons are outlined, but for the one main action of a page. A `plain` one is only its words, and
 * is light enough to stand in every row. With `isFlush` those words reach its sides. One that
 * `isInHeader` keeps its size with large text, as the title beside it does.
 */
export const ActionButton = ({
  title,
  label = title,
  icon,
  variant = 'outlined',
  isFlush,
  isInHeader,
  style,
  ...props
}) => {
  const styles = useStyles();
  if (variant !== 'plain') {
    return <FramedButton {...{ title, label, icon, variant, style }} {...props} />;
  }
  return (
    <Touchable label={label} style={[styles.plain, !isFlush && styles.padded, style]} {...props}>
      {icon && <Glyph name={icon} size={16} tone="accent" />}
      <AppText
        variant="name"
        tone="accent"
        isCentered
        allowFontScaling={!isInHeader}
        style={isInHeader ? styles.headerTitle : styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

ActionButton.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string,
  icon: PropTypes.string,
  variant: PropTypes.oneOf([...Object.keys(MODES), 'plain']),
  isDisabled: PropTypes.bool,
  isRepeatable: PropTypes.bool,
  isFlush: PropTypes.bool,
  isInHeader: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const CENTERED_ROW = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' };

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
  face: { ...CENTERED_ROW, gap: SPACE.small, marginRight: 8, marginVertical: SPACE.small },
  plain: {
    ...CENTERED_ROW,
    minHeight: SMALL_TOUCH_SIZE,
    minWidth: SMALL_TOUCH_SIZE,
    maxWidth: '100%',
    gap: 3,
  },
  padded: { paddingHorizontal: SPACE.medium },
  title: { flexShrink: 1 },
  headerTitle: { fontSize: 17, lineHeight: 22 },
  unusedLabel: { display: 'none' },
}));
