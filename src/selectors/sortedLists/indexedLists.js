import { memoizeByObject } from '../../utilities';

const indexesOf = memoizeByObject(() => new Map());

const buildIndex = (list, field) => {
  const index = new Map();
  const isComputed = typeof field === 'function';
  const add = (value, item) => {
    const group = index.get(value);
    if (!group) index.set(value, [item]);
    else if (group[group.length - 1] !== item) group.push(item);
  };
  list.forEach(item => {
    const value = isComputed ? field(item) : item[field];
    if (Array.isArray(value)) value.forEach(one => add(one, item));
    else add(value, item);
  });
  return index;
};

/**
 * A list's items by their value of `field`, a key or a lasting function, each group in the list's
 * order. An item whose value is an array stands under each of its elements. The index is built once,
 * and follows `keepSorted`.
 */
export const indexBy = (list, field) => {
  const indexes = indexesOf(list);
  if (!indexes.has(field)) indexes.set(field, buildIndex(list, field));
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

const patched = (compare, sorted = [], removed = [], added = []) => {
  const next = sorted.slice();
  removed.forEach(item => next.splice(next.indexOf(item), 1));
  added.forEach(item => next.splice(placeOf(next, item, compare), 0, item));
  return next;
};

/** A sorted list with a few items taken out and put in. It inherits the indexes of the old one. */
export const withItemsChanged = (sorted, removed, added, compare) => {
  if (removed.length + added.length === 0) return sorted;
  const next = patched(compare, sorted, removed, added);
  indexesOf(sorted).forEach((oldIndex, field) => {
    const index = new Map(oldIndex);
    const gone = buildIndex(removed, field);
    const come = buildIndex(added, field);
    new Set([...gone.keys(), ...come.keys()]).forEach(value => {
      const group = patched(compare, index.get(value), gone.get(value), come.get(value));
      if (group.length > 0) index.set(value, group);
      else index.delete(value);
    });
    indexesOf(next).set(field, index);
  });
  return next;
};
