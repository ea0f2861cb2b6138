import PropTypes from 'prop-types';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

const TONE_BY_VARIANT = {
  outlined: 'accent',
  filled: 'onAccent',
  destructive: 'onAccent',
  plain: 'accent',
};

/** Buttons are outlined, but for the one main action of a page. */
export const ActionButton = ({ title, icon, variant = 'outlined', style, ...props }) => {
  const styles = useStyles();
  const tone = TONE_BY_VARIANT[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Glyph name={icon} size={20} tone={tone} />}
      <AppText variant="control" tone={tone} isCentered style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
};

ActionButton.propTypes = {
  title: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(TONE_BY_VARIANT)),
  style: PropTypes.any,
};

const useStyles = themedStyles(colors => ({
  button: {
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: CORNER_RADIUS,
  },
  title: { flexShrink: 1 },
  outlined: { borderWidth: 1, borderColor: colors.accent, backgroundColor: colors.card },
  filled: { backgroundColor: colors.accent },
  destructive: { backgroundColor: colors.bad },
  plain: {},
}));
