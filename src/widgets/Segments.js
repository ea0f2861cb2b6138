import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** One of a few options. The page's own views are `isPrimary` tabs; the rest are radio buttons. */
export const Segments = ({ label, options, value, onChange, isPrimary }) => {
  const styles = useStyles();
  const [onTone, offTone] = isPrimary ? ['onAccent', 'accent'] : ['onStrong', 'text'];
  return (
    <View
      role={isPrimary ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.bar, isPrimary && styles.primaryBar]}
    >
      {options.map(option => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            {...(isPrimary
              ? { role: 'tab', 'aria-selected': isOn }
              : { role: 'radio', 'aria-checked': isOn })}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isOn && (isPrimary ? styles.primaryOn : styles.on)]}
          >
            <AppText variant="control" tone={isOn ? onTone : offTone} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

Segments.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(PropTypes.shape({ value: PropTypes.any, label: PropTypes.string }))
    .isRequired,
  value: PropTypes.any,
  onChange: PropTypes.func.isRequired,
  isPrimary: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  primaryBar: { borderColor: colors.accent },
  segment: {
    flexGrow: 1,
    minWidth: 44,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE - 2,
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
  },
  on: { backgroundColor: colors.strong },
  primaryOn: { backgroundColor: colors.accent },
}));
