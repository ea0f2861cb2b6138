import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/** A ref for a view that takes a browser's key presses from the moment it appears. */
export const useKeyboardFocus = () => {
  const view = useRef();
  useEffect(() => {
    if (Platform.OS === 'web' && !view.current.matches(':focus-within')) view.current.focus();
  }, []);
  return view;
};
