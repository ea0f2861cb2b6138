const AFTER_REST_MS = 80;

const indexes = new WeakMap();
const timers = new WeakMap();

/** The cell that has the focus stays where it is, as moving it would drop the focus. */
const sortCells = parent => {
  const cells = [...parent.children].sort((a, b) => indexes.get(a) - indexes.get(b));
  if (cells.every((cell, at) => cell === parent.children[at])) return;
  const at = Math.max(
    cells.findIndex(cell => cell.contains(document.activeElement)),
    0
  );
  cells[at].before(...cells.slice(0, at));
  cells[at].after(...cells.slice(at + 1));
};

/**
 * FlashList reuses cells and places them by coordinates, but Tab and screen readers follow the
 * document. So once the list is at rest, its cells are put in the order drawn.
 */
export const keepCellOrder = (cell, index) => {
  const parent = cell.parentElement;
  indexes.set(cell, index);
  clearTimeout(timers.get(parent));
  timers.set(parent, setTimeout(sortCells, AFTER_REST_MS, parent));
};
