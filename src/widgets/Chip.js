import PropTypes from 'prop-types';
import { createContext, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Chip as PaperChip } from 'react-native-paper';

import { CORNER_RADIUS, SMALL_TOUCH_SIZE, themedStyles, TYPE_SCALE } from '../globalStyles';
import { Glyph } from './Glyph';
import { isolateRightToLeft } from './isolateRightToLeft';
import { memoWithHandlers } from './memoWithHandlers';
import { usePress } from './usePress';
import { useWebAria } from './useWebAria';

// A chip looks lower than it is to the touch.
const UNSEEN_MARGIN = 5;
export const CHIP_GAP = 8;
const NARROW_PHONE_WIDTH = 350;

const IsCompactContext = createContext(false);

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
    const isCompact = use(IsCompactContext);
    const hasCaret = hasMenu && !onClear && !isCompact;
    const isCheckable = role !== 'button';
    const view = useWebAria(isCheckable ? [{ role, 'aria-checked': !!isActive }] : []);
    const tone = isActive ? 'accent' : 'text';
    const renderCross = () => (
      <View style={styles.cross}>
        <Glyph name="close" size={16} tone={tone} />
      </View>
    );
    return (
      // Without a view of its own around it, Android measures the cross against a whole wrapped row.
      <View ref={view} collapsable={false} style={styles.target}>
        <View style={[styles.face, isActive && styles.activeFace]} />
        <PaperChip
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
          style={styles.chip}
          textStyle={[
            styles.title,
            isActive && styles.activeTitle,
            isCompact && styles.compactTitle,
            onClear && styles.beforeCross,
            hasCaret && styles.withCaret,
          ]}
        >
          {isolateRightToLeft(title)}
          {hasCaret && <Glyph name="menu-down" size={14} tone={tone} />}
        </PaperChip>
      </View>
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

/** A row of filters. On a narrow phone its chips lose their carets, and so keep to one line. */
export const FilterRow = props => (
  <IsCompactContext value={useWindowDimensions().width < NARROW_PHONE_WIDTH}>
    <ChipRow {...props} />
  </IsCompactContext>
);

const useStyles = themedStyles(colors => ({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: CHIP_GAP,
  },
  target: { maxWidth: '100%' },
  face: {
    position: 'absolute',
    top: UNSEEN_MARGIN,
    bottom: UNSEEN_MARGIN,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderColor: colors.edge,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
  activeFace: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  chip: { borderWidth: 0, borderRadius: CORNER_RADIUS, backgroundColor: 'transparent' },
  title: {
    ...TYPE_SCALE.small,
    flexShrink: 1,
    marginVertical: 13,
    marginLeft: 10,
    marginRight: 10,
    color: colors.text,
  },
  activeTitle: { color: colors.accent },
  compactTitle: { marginLeft: 8, marginRight: 8 },
  beforeCross: { marginRight: 0 },
  withCaret: { marginRight: 5 },
  cross: {
    width: 34,
    height: SMALL_TOUCH_SIZE,
    marginRight: -8,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
