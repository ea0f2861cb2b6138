import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';

import { selectPiecesThatGoWith } from '../../../selectors';

const NO_REASONS = new Map();

/**
 * The pieces that stand first in the picker, as `{ ids, reasons, reorders }`: those chosen when it
 * opened, then `firstIds`. With `isSuggesting`, what goes with the chosen comes between the two.
 *
 * Tiles move as little as they can. Only a piece from further down that brings new suggestions
 * reorders them; any other tick adds behind the leading pieces, or changes nothing.
 */
export const useLeadingPieces = (selected, firstIds, isSuggesting) => {
  const store = useStore();
  const reasons = useMemo(
    () => (isSuggesting ? selectPiecesThatGoWith(store.getState(), selected) : NO_REASONS),
    [isSuggesting, store, selected]
  );
  const inFullOrder = () => new Set([...selected, ...reasons.keys(), ...firstIds]);
  const [leading, setLeading] = useState(() => ({ ids: inFullOrder(), reorders: 0, selected }));

  if (isSuggesting && selected !== leading.selected) {
    const ticked = [...selected].find(id => !leading.selected.has(id));
    const isNew = id => !leading.ids.has(id);
    const fresh = ticked ? [...reasons.keys()].filter(isNew) : [];
    if (fresh.length === 0) setLeading({ ...leading, selected });
    else if (isNew(ticked)) {
      setLeading({ ids: inFullOrder(), reorders: leading.reorders + 1, selected });
    } else setLeading({ ...leading, ids: new Set([...leading.ids, ...fresh]), selected });
  }
  return { ids: leading.ids, reorders: leading.reorders, reasons };
};
