export const TRAVEL_ITEM_FIELDS = [
  { key: 'jewelryId', kind: 'reference', isRequired: true },
  { key: 'packed', kind: 'flag', isRequired: true },
  { key: 'addedAt', kind: 'instant', isRequired: true },
];

/** The item takes its piece's id, so a piece is on the list once even if two devices add it. */
export const newTravelItem = (jewelryId, addedAt) => ({
  type: 'travelItem',
  id: jewelryId,
  jewelryId,
  packed: false,
  addedAt,
});
