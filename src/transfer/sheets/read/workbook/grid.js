// A picture is placed by measuring it against its sheet's rows and columns, in points.

const MOST_LINES = 1048576;

/** The rows or the columns of a sheet. `sizes` has those that differ from `usualSize`, by index. */
export const createAxis = (sizes, usualSize) => {
  const starts = [0];
  const startOf = index => {
    const line = Math.min(index, MOST_LINES);
    while (starts.length <= line) {
      starts.push(starts.at(-1) + (sizes.get(starts.length - 1) ?? usualSize));
    }
    return starts[line];
  };

  /** The line that holds most of the stretch between two distances; of equal ones, the first. */
  const lineHoldingMostOf = (start, end, firstLine = 0) => {
    let best = { line: firstLine, share: 0 };
    for (let line = firstLine; line < MOST_LINES && startOf(line) < end; line += 1) {
      const share = Math.min(end, startOf(line + 1)) - Math.max(start, startOf(line));
      // Sizes are rounded in the file, so a line must hold clearly more to win.
      if (share > best.share + 0.01) best = { line, share };
    }
    return best.line;
  };

  return { startOf, lineHoldingMostOf };
};
