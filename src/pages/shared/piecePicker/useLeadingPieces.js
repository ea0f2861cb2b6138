import { useState } from 'react';
import { useStore } from 'react-redux';

import { selectPiecesThatGoWith } from '../../../selectors';

/**
 * The pieces that come first in the picker, as `{ ids, reasons, reorders }`: those chosen when it
 * opened, then `firstIds`. With `isSuggesting`, pieces that go with the chosen ones come between
 * the two. So that tiles move little, they are reordered only when a piece from outside this group
 * is ticked and brings new suggestions. Any other tick adds its suggestions at the group's end.
 */
export const useLeadingPieces = (selected, firstIds, isSuggesting) => {
  const store = useStore();
  const suggest = () =>
    isSuggesting ? selectPiecesThatGoWith(store.getState(), selected) : new Map();
  const ordered = (reasons, reorders) => ({
    ids: new Set([...selected, ...reasons.keys(), ...firstIds]),
    reasons,
    reorders,
    selected,
  });
  const [leading, setLeading] = useState(() => ordered(suggest(), 0));
  if (!isSuggesting || selected === leading.selected) return leading;

  const reasons = suggest();
  const isNew = id => !leading.ids.has(id);
  const ticked = [...selected].find(id => !leading.selected.has(id));
  const added = ticked ? [...reasons.keys()].filter(isNew) : [];
  // A ticked piece keeps its reason, or its row would change height.
  const keptReasons = [...leading.reasons].filter(([id]) => selected.has(id));
  const next =
    added.length > 0 && isNew(ticked)
      ? ordered(reasons, leading.reorders + 1)
      : {
          ids: added.length > 0 ? new Set([...leading.ids, ...added]) : leading.ids,
          reasons: new Map([...keptReasons, ...reasons]),
          reorders: leading.reorders,
          selected,
        };
  setLeading(next);
  return next;
};
