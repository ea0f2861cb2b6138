import { useLayoutEffect, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * A ref for a view around Paper's controls, which sets `attributes[n]` on the nth of them in a
 * browser. Paper reports their state through `accessibilityState`, which react-native-web drops.
 */
export const useWebAria = attributes => {
  const view = useRef();
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    const controls = view.current.querySelectorAll('[tabindex]');
    attributes.forEach((own, at) =>
      Object.entries(own).forEach(([name, value]) => controls[at]?.setAttribute(name, value))
    );
  });
  return view;
};
