import PropTypes from 'prop-types';
import { View } from 'react-native';
import { SegmentedButtons } from 'react-native-paper';

import { CORNER_RADIUS, themedStyles, TYPE_SCALE, useColors } from '../globalStyles';
import { usePress } from './usePress';
import { useWebAria } from './useWebAria';

// Paper squares each inner corner by name.
const CORNERS = ['', 'TopLeft', 'TopRight', 'BottomLeft', 'BottomRight'];

const ignore = () => {};

/** One of a few options. The page's own views are `isPrimary` tabs; the rest are radio buttons. */
export const Segments = ({ label, options, value, onChange, isPrimary }) => {
  const styles = useStyles();
  const colors = useColors();
  const press = usePress();
  const [role, state] = isPrimary ? ['tab', 'aria-selected'] : ['radio', 'aria-checked'];
  const view = useWebAria(options.map(option => ({ role, [state]: option.value === value })));

  const buttons = options.map(option => ({
    ...option,
    checkedColor: colors.accent,
    uncheckedColor: colors.text,
    style: [styles.segment, option.value === value && styles.chosen],
    labelStyle: styles.label,
    onPress: press(() => onChange(option.value)),
  }));
  return (
    <View ref={view} role={isPrimary ? 'tablist' : 'radiogroup'} aria-label={label}>
      <SegmentedButtons {...{ value, buttons }} onValueChange={ignore} style={styles.bar} />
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
    borderColor: colors.edge,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  // As wide as its words, so that segments wrap rather than clip.
  segment: {
    flex: 0,
    flexGrow: 1,
    flexBasis: 'auto',
    minWidth: 44,
    maxWidth: '100%',
    // The chosen segment's border lies over the bar's.
    margin: -1,
    borderWidth: 1,
    borderEndWidth: 1,
    borderColor: 'transparent',
    ...Object.fromEntries(CORNERS.map(corner => [`border${corner}Radius`, CORNER_RADIUS])),
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  // Paper's own padding is too wide for four segments on a small phone.
  label: { ...TYPE_SCALE.control, marginHorizontal: -11, marginVertical: 3, maxWidth: '200%' },
}));
