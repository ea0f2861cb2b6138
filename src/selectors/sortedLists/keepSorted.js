import { positionsWrittenSince } from '../../records';
import { memoizeByObject } from '../../utilities';
import { withItemsChanged } from './indexedLists';

const MOST_INSERTIONS = 50;

/** Where two versions of a table differ. A search stops at one more than is worth moving. */
const changedPositions = (rows, lastRows) => {
  const written = positionsWrittenSince(lastRows, rows);
  if (written) return written.length > MOST_INSERTIONS ? written : [...new Set(written)];
  const changed = [];
  for (let at = rows.length - 1; at >= 0; at -= 1) {
    if (rows[at] !== lastRows[at] && changed.push(at) > MOST_INSERTIONS) break;
  }
  return changed;
};

/**
 * Returns a function from a table to the `itemOf` each of its live records, in order; a falsy item
 * is left out. It remembers its last answer, so that one save moves one item instead of sorting
 * 10,000 again. `itemOf` must give the same object for the same record.
 */
export const keepSorted = (itemOf, compare) => {
  let lastRows = [];
  let sorted = [];
  const itemsOf = records => {
    const items = [];
    for (let at = 0; at < records.length; at += 1) {
      const item = records[at] && !records[at].deleted && itemOf(records[at]);
      if (item) items[items.length] = item;
    }
    return items;
  };

  const sort = memoizeByObject(rows => {
    const changed = changedPositions(rows, lastRows);
    if (changed.length > MOST_INSERTIONS || rows.length < lastRows.length) {
      sorted = itemsOf(rows).sort(compare);
    } else {
      const changedIn = records => itemsOf(changed.map(at => records[at]));
      sorted = withItemsChanged(sorted, changedIn(lastRows), changedIn(rows), compare);
    }
    lastRows = rows;
    return sorted;
  });
  return table => sort(table.rows);
};
