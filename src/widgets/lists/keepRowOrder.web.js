const AFTER_REST_MS = 80;

const indexes = new WeakMap();
const timers = new WeakMap();

/** The row that has the focus stays where it is, as moving it would drop the focus. */
const sortRows = parent => {
  const rows = [...parent.children].sort((a, b) => indexes.get(a) - indexes.get(b));
  if (rows.every((row, at) => row === parent.children[at])) return;
  const at = Math.max(
    rows.findIndex(row => row.contains(document.activeElement)),
    0
  );
  rows[at].before(...rows.slice(0, at));
  rows[at].after(...rows.slice(at + 1));
};

/**
 * FlashList reuses row views and places them by coordinates, but Tab and screen readers follow the
 * document. So once the list is at rest, the views are put in the order drawn.
 */
export const keepRowOrder = (row, index) => {
  const parent = row.parentElement;
  indexes.set(row, index);
  clearTimeout(timers.get(parent));
  timers.set(parent, setTimeout(sortRows, AFTER_REST_MS, parent));
};
