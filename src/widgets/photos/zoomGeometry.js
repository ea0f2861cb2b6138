const MAX_ZOOM = 5;
export const AT_REST = { scale: 1, x: 0, y: 0 };

const clamp = (value, low, high) => {
  'worklet';

  return Math.min(high, Math.max(low, value));
};

/**
 * Keeps a view `{ scale, x, y }` from showing past the picture's edge. `frame` is the stage's
 * `width` and `height` and the picture's `ratio`.
 */
export const holdWithin = ({ scale, x, y }, { width, height, ratio }) => {
  'worklet';

  const fittedWidth = Math.min(width, height * ratio);
  const spareX = Math.max(0, (fittedWidth * scale - width) / 2);
  const spareY = Math.max(0, ((fittedWidth / ratio) * scale - height) / 2);
  // Adding 0 turns -0 into 0.
  return { scale, x: clamp(x, -spareX, spareX) + 0, y: clamp(y, -spareY, spareY) + 0 };
};

/** Zooms so that what is under `point`, measured from the stage's corner, stays under it. */
export const zoomAround = (view, wantedScale, point, frame) => {
  'worklet';

  const scale = clamp(wantedScale, 1, MAX_ZOOM);
  const growth = scale / view.scale;
  const fromCenterX = point.x - frame.width / 2;
  const fromCenterY = point.y - frame.height / 2;
  const x = fromCenterX - (fromCenterX - view.x) * growth;
  const y = fromCenterY - (fromCenterY - view.y) * growth;
  return holdWithin({ scale, x, y }, frame);
};
