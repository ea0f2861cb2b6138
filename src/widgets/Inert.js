import PropTypes from 'prop-types';
import { createContext, use, useCallback, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Provides a function that says whether any view above is inert. Phones have no `inert`, so a
 * keyboard can still reach a control there, and the control must check. The function never changes,
 * so checking causes no render.
 */
export const IsInertContext = createContext(() => false);

/** While `isInert`, its content stays mounted but out of reach of touch, keyboard and screen reader. */
export const Inert = ({ isInert, style = styles.fill, onFocus, children }) => {
  const isAncestorInert = use(IsInertContext);
  const isInertNow = useRef(isInert);
  useLayoutEffect(() => {
    isInertNow.current = isInert;
  }, [isInert]);
  const getIsInert = useCallback(() => isInertNow.current || isAncestorInert(), [isAncestorInert]);

  return (
    <View
      inert={isInert}
      aria-hidden={isInert}
      onFocus={onFocus}
      collapsable={false}
      style={[style, isInert && styles.untouchable]}
    >
      <IsInertContext value={getIsInert}>{children}</IsInertContext>
    </View>
  );
};

Inert.propTypes = {
  isInert: PropTypes.bool.isRequired,
  style: PropTypes.any,
  onFocus: PropTypes.func,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ fill: { flex: 1 }, untouchable: { pointerEvents: 'none' } });
