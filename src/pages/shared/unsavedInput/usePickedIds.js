import { useCallback, useMemo } from 'react';

import { useUnsavedInput } from './useUnsavedInput';

/** A picker's ticks as unsaved input: `selected` is a set of ids, in the order that they were chosen. */
export const usePickedIds = (initialIds = []) => {
  const { input, setInput, isDirty, leave } = useUnsavedInput({ ids: initialIds });
  const selected = useMemo(() => new Set(input.ids), [input]);
  const toggle = useCallback(
    id =>
      setInput(({ ids }) => ({
        ids: ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id],
      })),
    [setInput]
  );
  return { selected, toggle, isDirty, leave };
};
