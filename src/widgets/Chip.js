import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { CORNER_RADIUS, SPACE, themedStyles, TYPE_SCALE } from '../globalStyles';
import { Glyph } from './Glyph';
import { memoWithHandlers } from './memoWithHandlers';
import { usePress } from './usePress';
import { useWebAria } from './useWebAria';

/**
 * A small button for a filter or a suggestion. With `onClear` it gains a cross of its own. As a radio
 * button, checkbox or switch (its `role`), it is checked while it `isActive`.
 */
export const Chip = memoWithHandlers(
  ({
    title,
    label = title,
    role = 'button',
    isActive,
    hasMenu,
    isDisabled,
    onPress,
    onClear,
    clearLabel,
  }) => {
    const styles = useStyles();
    const press = usePress();
    const isCheckable = role !== 'button';
    const view = useWebAria(isCheckable ? [{ role, 'aria-checked': !!isActive }] : []);
    const tone = isActive ? 'accent' : 'text';
    const renderCross = () => (
      <View style={styles.cross}>
        <Glyph name="close" size={16} tone={tone} />
      </View>
    );
    return (
      <PaperChip
        ref={view}
        mode="outlined"
        accessibilityLabel={onPress && label}
        accessibilityRole={onPress ? 'button' : 'text'}
        selected={isCheckable && !!isActive}
        showSelectedCheck={false}
        disabled={isDisabled}
        onPress={press(onPress)}
        onClose={press(onClear)}
        closeIcon={renderCross}
        closeIconAccessibilityLabel={clearLabel}
        style={[styles.chip, isActive && styles.active]}
        textStyle={[
          styles.title,
          isActive && styles.activeTitle,
          onClear ? styles.beforeCross : hasMenu && styles.withCaret,
        ]}
      >
        {title}
        {hasMenu && !onClear && <Glyph name="menu-down" size={14} tone={tone} />}
      </PaperChip>
    );
  }
);

Chip.propTypes = {
  title: PropTypes.string.isRequired,
  label: PropTypes.string,
  role: PropTypes.string,
  isActive: PropTypes.bool,
  hasMenu: PropTypes.bool,
  isDisabled: PropTypes.bool,
  onPress: PropTypes.func,
  onClear: PropTypes.func,
  clearLabel: PropTypes.string,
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
    borderColor: colors.outline,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  title: {
    ...TYPE_SCALE.small,
    flexShrink: 1,
    marginVertical: 13,
    marginLeft: 9,
    marginRight: 9,
    color: colors.text,
  },
  activeTitle: { color: colors.accent },
  beforeCross: { marginLeft: 7, marginRight: 0 },
  withCaret: { marginLeft: 7, marginRight: 4 },
  cross: { width: 34, height: 44, marginRight: -8, alignItems: 'center', justifyContent: 'center' },
}));
