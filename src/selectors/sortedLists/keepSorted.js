import { memoizeByObject } from '../../utilities';
import { withItemsChanged } from './indexedLists';

const MOST_INSERTIONS = 50;

/** Where two versions of a table differ. It stops at one more than is worth moving. */
const changedPositions = (rows, lastRows) => {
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
  const itemsOf = records =>
    records
      .filter(record => record && !record.deleted)
      .map(itemOf)
      .filter(Boolean);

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
