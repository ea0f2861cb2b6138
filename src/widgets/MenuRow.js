import PropTypes from 'prop-types';

import { lineAbove, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Box } from './bareViews';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** A row of a card or, if it `isBare` of a line above it, of a menu. `actionText` says what a tap does. */
export const MenuRow = ({
  icon,
  title,
  detail,
  value,
  actionText,
  tone,
  endIcon,
  isBare,
  children,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.row, !isBare && styles.lined]} {...props}>
      {icon && <Glyph name={icon} tone={tone ?? 'accent'} />}
      <Box style={styles.words}>
        <AppText variant="name" tone={tone} style={styles.title}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
      </Box>
      {!!value && <AppText tone="quiet">{value}</AppText>}
      {!!actionText && (
        <AppText variant="name" tone="accent">
          {actionText}
        </AppText>
      )}
      {endIcon && <Glyph name={endIcon} size={20} tone={tone ?? 'quiet'} />}
      {children}
    </Touchable>
  );
};

MenuRow.propTypes = {
  icon: PropTypes.string,
  title: PropTypes.string.isRequired,
  detail: PropTypes.string,
  value: PropTypes.string,
  actionText: PropTypes.string,
  isBare: PropTypes.bool,
  tone: PropTypes.string,
  endIcon: PropTypes.string,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: TOUCH_SIZE + SPACE.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.regular,
    paddingHorizontal: SPACE.regular,
    paddingVertical: SPACE.medium,
  },
  lined: lineAbove(colors),
  words: { flex: 1 },
  title: { textAlign: 'left' },
}));
