import { useLayoutEffect, useState } from 'react';

const createTicks = initial => {
  const listeners = new Set();
  let selected = initial;
  return {
    has: id => selected?.has(id),
    set: next => {
      selected = next;
      listeners.forEach(listener => listener());
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};

/**
 * The set `selected` as a store for `useSyncExternalStore`, so that a tick renders only its own tile.
 * Without a set, `has` gives undefined.
 */
export const useTicks = selected => {
  const [ticks] = useState(() => createTicks(selected));
  useLayoutEffect(() => ticks.set(selected), [ticks, selected]);
  return ticks;
};
