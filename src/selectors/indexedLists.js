import { groupInto, memoizeByObject } from '../utilities';

const indexesOf = memoizeByObject(() => new Map());

/**
 * A list's items by their value of `field`, each group in the list's order. Like a database's
 * index it is built once, and `withItemsChanged` keeps it up. Callers must not alter the groups.
 */
export const indexBy = (list, field) => {
  const indexes = indexesOf(list);
  if (!indexes.has(field)) {
    indexes.set(
      field,
      groupInto(list, item => item[field])
    );
  }
  return indexes.get(field);
};

const placeOf = (sorted, item, compare) => {
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sorted[middle], item) <= 0) low = middle + 1;
    else high = middle;
  }
  return low;
};

const patched = (sorted, removed, added, compare) => {
  const next = sorted.slice();
  removed.forEach(item => next.splice(next.indexOf(item), 1));
  added.forEach(item => next.splice(placeOf(next, item, compare), 0, item));
  return next;
};

/** A sorted list with a few items taken out and put in. It inherits the indexes of the old one. */
export const withItemsChanged = (sorted, removed, added, compare) => {
  if (removed.length + added.length === 0) return sorted;
  const next = patched(sorted, removed, added, compare);
  indexesOf(sorted).forEach((oldIndex, field) => {
    const index = new Map(oldIndex);
    new Set([...removed, ...added].map(item => item[field])).forEach(value => {
      const own = items => items.filter(item => item[field] === value);
      const group = patched(index.get(value) ?? [], own(removed), own(added), compare);
      if (group.length > 0) index.set(value, group);
      else index.delete(value);
    });
    indexesOf(next).set(field, index);
  });
  return next;
};
