import PropTypes from 'prop-types';
import { createContext, use, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * A function that says whether any shield above is up. Phones have no `inert`, so a keyboard can
 * still reach a control there, which must ask. It never changes, so asking costs no render.
 */
export const IsShieldedContext = createContext(() => false);

/** While `isUp`, its content stays mounted but out of reach of touch, keyboard and screen reader. */
export const Shield = ({ isUp, style = styles.fill, children }) => {
  const isShieldedAbove = use(IsShieldedContext);
  const isUpNow = useRef(isUp);
  useLayoutEffect(() => {
    isUpNow.current = isUp;
  }, [isUp]);
  const isShielded = useCallback(() => isUpNow.current || isShieldedAbove(), [isShieldedAbove]);

  return (
    <View
      inert={isUp}
      aria-hidden={isUp}
      collapsable={false}
      style={[style, isUp && styles.untouchable]}
    >
      <IsShieldedContext value={isShielded}>{children}</IsShieldedContext>
    </View>
  );
};

Shield.propTypes = {
  isUp: PropTypes.bool.isRequired,
  style: PropTypes.any,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
