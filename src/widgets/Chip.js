import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** A small button for a filter or a suggestion. With `onClear` it gains a cross of its own. */
export const Chip = ({ title, isActive, hasMenu, onClear, clearLabel, ...props }) => {
  const styles = useStyles();
  const Main = props.onPress ? Touchable : View;
  const tone = isActive ? 'accent' : 'text';
  return (
    <View style={[styles.chip, isActive && styles.active]}>
      <Main style={[styles.main, (hasMenu || onClear) && styles.beforeIcon]} {...props}>
        <AppText variant="small" tone={tone} lines={1} style={styles.title}>
          {title}
        </AppText>
        {hasMenu && !onClear && <Glyph name="menu-down" size={16} tone={tone} />}
      </Main>
      {onClear && (
        <Touchable label={clearLabel} onPress={onClear} hitSlop={SPACE.small} style={styles.clear}>
          <Glyph name="close" size={16} tone={tone} />
        </Touchable>
      )}
    </View>
  );
};

Chip.propTypes = {
  title: PropTypes.string.isRequired,
  isActive: PropTypes.bool,
  hasMenu: PropTypes.bool,
  onClear: PropTypes.func,
  clearLabel: PropTypes.string,
  onPress: PropTypes.func,
};

export const ChipRow = props => <View style={useStyles().row} {...props} />;

const useStyles = themedStyles(colors => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.small,
  },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  main: {
    flexShrink: 1,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 9,
  },
  beforeIcon: { paddingLeft: 8, paddingRight: 0 },
  title: { flexShrink: 1 },
  clear: { width: 30, alignItems: 'center', justifyContent: 'center' },
}));
