import PropTypes from 'prop-types';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { usePress } from './usePress';

// iOS has no trait for a tab, and would read one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// Phones have no `aria-current`, and call such a control selected.
const CURRENT = Platform.OS === 'web' ? 'aria-current' : 'aria-selected';

/**
 * Anything that can be tapped. It dims while pressed, and calls `onPress` with no event. A double
 * tap counts once, unless the control `isRepeatable`, as a stepper is.
 */
export const Touchable = ({
  role = 'button',
  label,
  isDisabled,
  isRepeatable,
  'aria-current': isCurrent,
  onPress,
  onLongPress,
  style,
  ...props
}) => {
  const press = usePress();
  // A browser presses only real buttons with the space bar.
  const onKeyDown = event => {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    press(onPress, true)();
  };
  return (
    <Pressable
      role={role === 'tab' ? TAB_ROLE : role}
      aria-label={label}
      {...{ [CURRENT]: isCurrent }}
      disabled={isDisabled}
      onPress={press(onPress, isRepeatable)}
      onLongPress={press(onLongPress, true)}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed, isDisabled && styles.disabled]}
      {...props}
    />
  );
};

Touchable.propTypes = {
  role: PropTypes.string,
  label: PropTypes.string,
  isDisabled: PropTypes.bool,
  isRepeatable: PropTypes.bool,
  'aria-current': PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  onLongPress: PropTypes.func,
  style: PropTypes.any,
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
