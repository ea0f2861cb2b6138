const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_DISTANCE = 24;

let last = {};

/**
 * Whether a press is the second half of a double tap. The first half has often put another control
 * under the finger by then, such as Undo or the next row's cross.
 */
export const isSecondTap = ({ detail, pageX, pageY, timestamp } = {}) => {
  // A browser counts clicks itself.
  if (detail !== undefined) return detail > 1;
  const previous = last;
  last = { pageX, pageY, timestamp };
  return (
    timestamp - previous.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(pageX - previous.pageX, pageY - previous.pageY) < DOUBLE_TAP_DISTANCE
  );
};
