import { foldText } from '../utilities';

export const countUse = (uses, text, times = 1) => uses.set(text, (uses.get(text) ?? 0) + times);

/**
 * From how often each spelling is used, `{ key, name, uses }` by folded text, where `name` is the
 * commonest spelling.
 */
export const mergeSpellings = uses => {
  const merged = new Map();
  [...uses]
    .sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1))
    .forEach(([name, count]) => {
      const key = foldText(name);
      if (merged.has(key)) merged.get(key).uses += count;
      else merged.set(key, { key, name, uses: count });
    });
  return merged;
};
