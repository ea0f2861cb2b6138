export const compareAscending = (a, b) => {
  if (a === b) return 0;
  return a < b ? -1 : 1;
};

/** Largest first, with unknown values last. */
export const compareDescending = (a, b) => {
  if (a === b) return 0;
  return a === undefined || a < b ? 1 : -1;
};

export const groupInto = (items, keyOf) => {
  const groups = new Map();
  items.forEach(item => {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
};

/** The first item with each key, in their order. */
export const distinctBy = (items, keyOf) =>
  [...groupInto(items, keyOf).values()].map(([first]) => first);

export const inChunks = (items, size) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size)
  );

/** Deep equality for JSON-like values, in which an undefined field equals an absent one. */
export const isSameValue = (a, b) => {
  if (a === b) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return false;
  return (
    Object.keys(a).every(key => isSameValue(a[key], b[key])) &&
    Object.keys(b).every(key => b[key] === undefined || a[key] !== undefined)
  );
};

export const pickKeys = (object, keys) => Object.fromEntries(keys.map(key => [key, object[key]]));

/** Remembers one answer per object, for as long as that object lives. */
export const memoizeByObject = compute => {
  const answers = new WeakMap();
  return object => {
    let answer = answers.get(object);
    if (answer === undefined) {
      answer = compute(object);
      answers.set(object, answer);
    }
    return answer;
  };
};

/** Remembers one answer per value. Nothing is ever forgotten, so the values must be few. */
export const memoizeByValue = compute => {
  const answers = new Map();
  return value => {
    let answer = answers.get(value);
    if (answer === undefined) {
      answer = compute(value);
      answers.set(value, answer);
    }
    return answer;
  };
};
