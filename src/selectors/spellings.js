import { foldText } from '../utilities';

export const countUse = (uses, text, times = 1) => uses.set(text, (uses.get(text) ?? 0) + times);

const isCapitalized = text =>
  text.charAt(0) !== text.charAt(0).toLowerCase() && text !== text.toUpperCase();

/**
 * From how often each spelling is used, `{ key, name, uses }` by folded text, where `name` is the
 * commonest spelling. In a tie, "Mom" comes before "MOM" and "mom".
 */
export const mergeSpellings = uses => {
  const merged = new Map();
  [...uses]
    .sort(
      (a, b) => b[1] - a[1] || isCapitalized(b[0]) - isCapitalized(a[0]) || (a[0] < b[0] ? -1 : 1)
    )
    .forEach(([name, count]) => {
      const key = foldText(name);
      if (merged.has(key)) merged.get(key).uses += count;
      else merged.set(key, { key, name, uses: count });
    });
  return merged;
};
