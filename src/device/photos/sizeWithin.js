/** The largest size within the limits that keeps the shape and does not enlarge. */
export const sizeWithin = ({ width, height }, { longestSide, shortestSide = Infinity }) => {
  const scale = Math.min(
    1,
    longestSide / Math.max(width, height),
    shortestSide / Math.min(width, height)
  );
  const scaled = side => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
};
