import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It dims while pressed, and calls `onPress` with no event. */
export const Touchable = ({ role = 'button', label, isDisabled, onPress, style, ...props }) => {
  // A browser presses only real buttons with the space bar.
  const onKeyDown = event => {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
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
  onPress: PropTypes.func.isRequired,
  style: PropTypes.any,
};

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });
