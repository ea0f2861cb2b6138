import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../../globalStyles';
import { ActionButton, AppText, Glyph, Touchable } from '../../../widgets';

/**
 * A fact about a piece's current state, beside the `action` that changes it. The first of its
 * `details` stands out if it `isUrgent`. A line that `isSecond` is not tinted like the one above it.
 */
export const StatusLine = ({
  icon,
  title,
  details = [],
  isUrgent,
  isSecond,
  onPress,
  action,
  onAction,
}) => {
  const styles = useStyles();
  const Facts = onPress ? Touchable : View;
  return (
    <View style={[styles.line, isSecond && styles.second]}>
      <Facts accessible style={styles.facts} {...(onPress && { onPress })}>
        <Glyph name={icon} size={22} tone={isUrgent ? 'bad' : undefined} />
        <View style={styles.words}>
          <AppText tone={onPress ? 'accent' : undefined}>{title}</AppText>
          {details.map(
            (detail, at) =>
              !!detail && (
                <AppText key={detail} variant="small" tone={isUrgent && at === 0 ? 'bad' : 'quiet'}>
                  {detail}
                </AppText>
              )
          )}
        </View>
      </Facts>
      {!!action && <ActionButton variant="plain" title={action} onPress={onAction} />}
    </View>
  );
};

StatusLine.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  details: PropTypes.array,
  isUrgent: PropTypes.bool,
  isSecond: PropTypes.bool,
  onPress: PropTypes.func,
  action: PropTypes.string,
  onAction: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACE.regular - SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  second: { marginBottom: -SPACE.medium, backgroundColor: 'transparent' },
  facts: {
    flexGrow: 1,
    flexBasis: '55%',
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingLeft: SPACE.regular,
    paddingVertical: SPACE.medium,
  },
  words: { flex: 1 },
}));
