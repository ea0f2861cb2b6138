const SMALLEST_SIDE = 0.08;

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/**
 * A crop frame after a drag by `[x, y]`, all in fractions of the picture. `edges` names those that
 * move: two for a corner, and all four for the frame itself.
 */
export const dragFrame = (frame, edges, [x, y]) => {
  const along = (start, end, distance) => {
    const [movesStart, movesEnd] = [edges.includes(start), edges.includes(end)];
    const least = movesStart ? -frame[start] : frame[start] + SMALLEST_SIDE - frame[end];
    const most = movesEnd ? 1 - frame[end] : frame[end] - SMALLEST_SIDE - frame[start];
    const shift = clamp(distance, least, most);
    return {
      [start]: frame[start] + (movesStart ? shift : 0),
      [end]: frame[end] + (movesEnd ? shift : 0),
    };
  };
  return { ...along('left', 'right', x), ...along('top', 'bottom', y) };
};
