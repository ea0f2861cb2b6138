import { createSelector } from '@reduxjs/toolkit';

import { findInTable, isOwned } from '../records';
import { selectLive, selectTable } from './records';

/** `{ id, packed, piece }` in the order added. Another device may have sold a piece meanwhile. */
export const selectTravelList = createSelector(
  [selectLive('travelItem'), selectTable('jewelry')],
  (items, pieces) =>
    items
      .map(item => ({ ...item, piece: findInTable(pieces, item.jewelryId) }))
      .filter(({ piece }) => piece && isOwned(piece))
      .sort((a, b) => a.addedAt - b.addedAt)
);

export const selectWishList = createSelector([selectLive('wishItem')], wishes =>
  wishes.slice().sort((a, b) => a.priority - b.priority || b.createdAt - a.createdAt)
);
