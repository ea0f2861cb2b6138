import { useCallback, useState } from 'react';

/** A set of ids, in the order that they were chosen; null while nothing is being chosen. */
export const useIdSelection = (initialIds = null) => {
  const [selected, setSelected] = useState(() => initialIds && new Set(initialIds));
  const toggle = useCallback(
    id =>
      setSelected(current => {
        const next = new Set(current);
        if (!next.delete(id)) next.add(id);
        return next;
      }),
    []
  );
  return { selected, setSelected, toggle };
};
