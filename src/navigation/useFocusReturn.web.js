import { useEffect, useRef } from 'react';

const isFocusLost = () =>
  document.activeElement === document.body || !!document.activeElement?.closest('[inert]');

const wouldRaiseKeyboard = element =>
  element.matches('input, textarea') && window.matchMedia('(pointer: coarse)').matches;

/**
 * Gives a page's `onFocus`. When the page is shown again, the keyboard's focus returns to the control
 * that last had it there, unless the user has put it elsewhere.
 */
export const useFocusReturn = isShown => {
  const lastFocused = useRef();
  useEffect(() => {
    const element = lastFocused.current;
    if (!isShown || !element) return undefined;
    // Focusing lays the page out, so it waits until the page has caught up with the store.
    const timer = setTimeout(() => {
      if (isFocusLost() && !wouldRaiseKeyboard(element)) element.focus({ preventScroll: true });
    });
    return () => clearTimeout(timer);
  }, [isShown]);
  return event => {
    lastFocused.current = event.target;
  };
};
