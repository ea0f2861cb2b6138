import { asDeleted } from '../merge/stamps';
import { isOwned } from './status';
import { findInTable } from '../table';

export const TRAVEL_ITEM_FIELDS = [
  { key: 'jewelryId', kind: 'reference', isRequired: true },
  { key: 'packed', kind: 'flag', isRequired: true },
  { key: 'addedAt', kind: 'instant', isRequired: true, isBookkeeping: true },
];

/** The item takes its piece's id, so a piece is on the list once even if two devices add it. */
export const newTravelItem = (jewelryId, addedAt) => ({
  type: 'travelItem',
  id: jewelryId,
  jewelryId,
  packed: false,
  addedAt,
});

/** A piece that is no longer owned leaves the travel list. */
export const travelItemsLeavingWith = (piece, tables) => {
  const item = !isOwned(piece) && findInTable(tables.travelItem, piece.id);
  return item && !item.deleted ? [asDeleted(item)] : [];
};
