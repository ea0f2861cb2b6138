import { isSameValue } from '../utilities';
import { asPurged, contentKeysOf } from './stamps';

/** Takes back one change, sparing any field that has been edited again since. */
export const revertChange = (current, { before, after }) => {
  if (!before) return asPurged(current);
  const keys = new Set(['deleted', ...contentKeysOf(before), ...contentKeysOf(after)]);
  const reverted = [...keys]
    .filter(key => isSameValue(current[key], after[key]))
    .map(key => [key, before[key]]);
  return { ...current, ...Object.fromEntries(reverted) };
};
