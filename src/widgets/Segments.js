import PropTypes from 'prop-types';
import { View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { CORNER_RADIUS, themedStyles, TYPE_SCALE, useColors } from '../globalStyles';
import { usePress } from './usePress';
import { useWebAria } from './useWebAria';

const ignore = () => {};

/** One of a few options. The page's own views are `isPrimary` tabs; the rest are radio buttons. */
export const Segments = ({ label, options, value, onChange, isPrimary }) => {
  const styles = useStyles();
  const colors = useColors();
  const press = usePress();
  const [role, state] = isPrimary ? ['tab', 'aria-selected'] : ['radio', 'aria-checked'];
  const view = useWebAria(options.map(option => ({ role, [state]: option.value === value })));
  const fill = isPrimary ? colors.accent : colors.strong;

  const buttons = options.map(option => ({
    ...option,
    checkedColor: isPrimary ? colors.onAccent : colors.onStrong,
    uncheckedColor: isPrimary ? colors.accent : colors.text,
    style: [styles.segment, option.value === value && { backgroundColor: fill }],
    labelStyle: styles.label,
    onPress: press(() => onChange(option.value)),
  }));
  return (
    <View ref={view} role={isPrimary ? 'tablist' : 'radiogroup'} aria-label={label}>
      <SegmentedButtons
        {...{ value, buttons }}
        onValueChange={ignore}
        style={[styles.bar, isPrimary && { borderColor: fill }]}
      />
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
    flexWrap: 'wrap',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  // As wide as its words, so that segments wrap rather than clip.
  segment: {
    flex: 0,
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 44,
    maxWidth: '100%',
    borderWidth: 0,
    borderEndWidth: 0,
    borderRadius: 0,
  },
  // Paper's own padding is too wide for four segments on a small phone.
  label: { ...TYPE_SCALE.control, marginHorizontal: -11, marginVertical: 4, maxWidth: '200%' },
}));
