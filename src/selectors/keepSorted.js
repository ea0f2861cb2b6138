const MOST_INSERTIONS = 50;

const insertInOrder = (sorted, item, compare) => {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle], item) <= 0) low = middle + 1;
    else high = middle;
  }
  sorted.splice(low, 0, item);
};

/**
 * Returns a function from a table to the `itemOf` each of its live records, in order; a falsy item
 * is left out. It remembers its last answer, so that one save moves one item instead of sorting
 * 10,000 again. `itemOf` must give the same object for the same record.
 */
export const keepSorted = (itemOf, compare) => {
  let lastRows = [];
  let sorted = [];
  const itemsOf = records =>
    records
      .filter(record => record && !record.deleted)
      .map(itemOf)
      .filter(Boolean);

  return ({ rows }) => {
    if (rows === lastRows) return sorted;
    const changed = [];
    for (let at = 0; at < rows.length && changed.length <= MOST_INSERTIONS; at += 1) {
      if (rows[at] !== lastRows[at]) changed.push(at);
    }
    if (changed.length > MOST_INSERTIONS || rows.length < lastRows.length) {
      sorted = itemsOf(rows).sort(compare);
    } else {
      sorted = sorted.slice();
      itemsOf(changed.map(at => lastRows[at])).forEach(item =>
        sorted.splice(sorted.indexOf(item), 1)
      );
      itemsOf(changed.map(at => rows[at])).forEach(item => insertInOrder(sorted, item, compare));
    }
    lastRows = rows;
    return sorted;
  };
};
