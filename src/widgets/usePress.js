import { createContext, use } from 'react';

import { IsInertContext } from './Inert';

const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

export const AT_ONCE = action => action();

/** Runs a press at once or, while the app is still opening, as soon as it can be acted on. */
export const WhenReadyContext = createContext(AT_ONCE);

let lastTap = {};

const isSecondTap = ({ detail, pageX, pageY, timestamp } = {}) => {
  // A browser counts clicks itself.
  if (detail !== undefined) return detail > 1;
  const previous = lastTap;
  lastTap = { pageX, pageY, timestamp };
  return (
    timestamp - previous.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < DOUBLE_TAP_DISTANCE
  );
};

/**
 * Returns `press(onPress, isRepeatable)`, which makes a control's press handler. It ignores the
 * second tap of a double tap, as the first has often put another control under the finger, such as
 * Undo or the next row's cross.
 */
export const usePress = () => {
  const getIsInert = use(IsInertContext);
  const whenReady = use(WhenReadyContext);
  return (onPress, isRepeatable) =>
    onPress &&
    (event => {
      const isAccident = isSecondTap(event?.nativeEvent) && !isRepeatable;
      if (!isAccident) whenReady(() => getIsInert() || onPress());
    });
};
